import { flushPromises } from '../../../test/fakes/fakeClock';
import { loadWithNativeModules, PLATFORMS } from '../../../test/native/loadWithNativeModules';

const CHANGE_EVENT = 'netInfo.networkStatusDidChange';

afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)('on %s', platform => {
  const missingAddressDetails = platform === 'ios' ? { ipAddress: '0.0.0.0' } : {};

  /** Only Android reports internet reachability itself. Without that field, NetInfo requests a URL. */
  function createState(type, details = {}) {
    return { type, isConnected: true, details, ...(platform === 'android' && { isInternetReachable: true }) };
  }

  function loadNetworkStatus(type, wifiDetails) {
    const network = { type };
    const getCurrentState = async name => createState(name ?? network.type, name ? wifiDetails : {});
    const { createNativeNetworkStatus, emitEvent } = loadWithNativeModules(
      platform,
      () => ({ RNCNetInfo: { configure: jest.fn(), getCurrentState } }),
      () => require('./createNativeNetworkStatus'),
    );
    return { networkStatus: createNativeNetworkStatus(), network, emitEvent };
  }

  test.each([
    ['wifi', 'wifi'],
    ['ethernet', 'ethernet'],
    ['cellular', 'cellular'],
    ['none', 'none'],
    ['vpn', 'other'],
  ])('the type %s is %s', async (type, connectionType) => {
    const { networkStatus } = loadNetworkStatus(type, missingAddressDetails);

    expect(await networkStatus.getState()).toEqual({ connectionType, wifiAddress: null });
  });

  test('the Wi-Fi address is reported while cellular is the default route', async () => {
    const { networkStatus } = loadNetworkStatus('cellular', { ipAddress: '192.168.1.20' });

    expect(await networkStatus.getState()).toEqual({
      connectionType: 'cellular',
      wifiAddress: '192.168.1.20',
    });
  });

  test('a change that sent no event is in the next state', async () => {
    const { networkStatus, network } = loadNetworkStatus('wifi', missingAddressDetails);
    await networkStatus.getState();

    network.type = 'cellular';

    expect((await networkStatus.getState()).connectionType).toBe('cellular');
  });

  test('a subscriber receives a change', async () => {
    const { networkStatus, emitEvent } = loadNetworkStatus('wifi', missingAddressDetails);
    const listener = jest.fn();
    networkStatus.subscribe(listener);
    await flushPromises();

    emitEvent(CHANGE_EVENT, createState('none'));
    await flushPromises();

    expect(listener).toHaveBeenLastCalledWith({ connectionType: 'none', wifiAddress: null });
  });

  test('a change in progress does not reach a former subscriber', async () => {
    const { networkStatus, emitEvent } = loadNetworkStatus('wifi', missingAddressDetails);
    const listener = jest.fn();
    const unsubscribe = networkStatus.subscribe(listener);

    emitEvent(CHANGE_EVENT, createState('none'));
    unsubscribe();
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });

  test('reading the state sends no request to the internet', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
    const { networkStatus } = loadNetworkStatus('wifi', { ipAddress: '192.168.1.20' });

    await networkStatus.getState();

    expect(fetchSpy).not.toHaveBeenCalled();
  });
});
