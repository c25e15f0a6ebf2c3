import { loadWithNativeModules, PLATFORMS } from '../../../test/native/loadWithNativeModules';

const RECORD = { name: 'Front Bar', host: 'tv.local.', port: 7420, addresses: ['::1', '127.0.0.1'] };

function loadDiscovery(platform) {
  const nativeModule = { scan: jest.fn(), stop: jest.fn(), checkLocalNetworkAccess: jest.fn() };
  const { createNativeDiscovery, emitEvent } = loadWithNativeModules(
    platform,
    () => ({ RNZeroconf: nativeModule }),
    () => require('./createNativeDiscovery'),
  );
  const discovery = createNativeDiscovery('menuboard');

  function startScan(engine = 'system') {
    const listener = { onResolved: jest.fn(), onRemoved: jest.fn(), onError: jest.fn() };
    const stopScan = discovery.startScan(engine, listener);
    const [scanId] = nativeModule.scan.mock.lastCall;
    return { listener, stopScan, scanId, emit: (name, payload) => emitEvent(name, { ...payload, scanId }) };
  }

  return { discovery, nativeModule, startScan };
}

describe.each(PLATFORMS)('on %s', platform => {
  test('a scan browses for the service type over TCP', () => {
    const { nativeModule, startScan } = loadDiscovery(platform);

    startScan();

    expect(nativeModule.scan.mock.lastCall.slice(1, 4)).toEqual(['menuboard', 'tcp', 'local.']);
  });

  test('a resolved record lists its IPv4 addresses only', () => {
    const { listener, emit } = loadDiscovery(platform).startScan();

    emit('RNZeroconfResolved', { ...RECORD, txt: { id: 'tv-1' } });

    expect(listener.onResolved).toHaveBeenCalledWith({
      instanceName: 'Front Bar',
      ipv4Addresses: ['127.0.0.1'],
      port: 7420,
      txt: { id: 'tv-1' },
    });
  });

  test('a record without TXT has an empty txt', () => {
    const { listener, emit } = loadDiscovery(platform).startScan();

    emit('RNZeroconfResolved', RECORD);

    expect(listener.onResolved.mock.lastCall[0].txt).toEqual({});
  });

  test('a removed record is reported by its instance name', () => {
    const { listener, emit } = loadDiscovery(platform).startScan();

    emit('RNZeroconfRemove', { name: 'Front Bar' });

    expect(listener.onRemoved).toHaveBeenCalledWith('Front Bar');
  });

  test.each([
    [{ code: platform === 'ios' ? -65570 : 7 }, [['permissionDenied']]],
    [{ code: 'EXCEPTION' }, [['failed']]],
    [{ code: 'TIMEOUT', serviceName: 'rnzeroconf-1a2b3c4d' }, []],
  ])('the error %j is reported as %j', (error, expectedCalls) => {
    const { listener, emit } = loadDiscovery(platform).startScan();

    emit('RNZeroconfError', error);

    expect(listener.onError.mock.calls).toEqual(expectedCalls);
  });

  test('stopping ends the native scan', () => {
    const { nativeModule, startScan } = loadDiscovery(platform);
    const { stopScan, scanId } = startScan();

    stopScan();

    expect(nativeModule.stop.mock.lastCall[0]).toBe(scanId);
  });

  test('a late event of a stopped scan reaches no listener', () => {
    const { startScan } = loadDiscovery(platform);
    const firstScan = startScan();
    firstScan.stopScan();
    const secondScan = startScan();

    firstScan.emit('RNZeroconfResolved', RECORD);

    expect(firstScan.listener.onResolved).not.toHaveBeenCalled();
    expect(secondScan.listener.onResolved).not.toHaveBeenCalled();
  });

  test('the access check returns the answer of the system', async () => {
    const { discovery, nativeModule } = loadDiscovery(platform);
    nativeModule.checkLocalNetworkAccess.mockResolvedValue('granted');

    expect(await discovery.checkLocalNetworkAccess()).toBe('granted');
  });

  test('a failed access check is unknown', async () => {
    const { discovery, nativeModule } = loadDiscovery(platform);
    nativeModule.checkLocalNetworkAccess.mockRejectedValue(new Error('mDNSResponder is not running'));

    expect(await discovery.checkLocalNetworkAccess()).toBe('unknown');
  });
});

test.each([
  ['system', 'NSD'],
  ['embedded', 'DNSSD'],
])('on Android, the %s engine starts and stops %s', (engine, implementation) => {
  const { nativeModule, startScan } = loadDiscovery('android');

  startScan(engine).stopScan();

  expect([nativeModule.scan.mock.lastCall[4], nativeModule.stop.mock.lastCall[1]]).toEqual([
    implementation,
    implementation,
  ]);
});
