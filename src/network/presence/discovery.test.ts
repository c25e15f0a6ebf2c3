import { createMenuDraft } from '../../../test/factories/menus';
import { flushPromises } from '../../../test/fakes/fakeClock';
import { startRuntimeWithFakePlayers } from '../../../test/support/startTestRuntime';
import { MAX_ADVERTISEMENT_COUNT } from './createAdvertisementList';
import { POLL_INTERVAL_MS } from './createPresenceMonitor';
import { SCAN_STEP_MS } from './createScanner';

async function startDiscovering() {
  const context = await startRuntimeWithFakePlayers();
  context.network.startDiscovery();
  await flushPromises();
  return { ...context, discovery: context.services.discovery };
}

const listEngines = discovery => discovery.startScan.mock.calls.map(([engine]) => engine);
const createService = (txt, ipv4Addresses = ['192.168.1.50']) => ({
  instanceName: txt.id ?? 'probe',
  ipv4Addresses,
  port: 7420,
  txt,
});

describe('scanning', () => {
  test('a fresh install does not scan until the owner looks for a TV', async () => {
    const { services } = await startRuntimeWithFakePlayers();

    expect(services.discovery.startScan).not.toHaveBeenCalled();
  });

  test('an advertised TV is listed as online before it answers', async () => {
    const { addPlayer, getPlayer } = await startDiscovering();

    const tv = addPlayer({ name: 'Fire TV Stick', intercept: () => new Promise(() => {}) });

    expect(getPlayer(tv.id)).toMatchObject({ name: 'Fire TV Stick', isOnline: true, isAdvertised: true });
  });

  test('an empty scan is retried with the embedded engine, then browses with the system engine', async () => {
    const { discovery, clock, network } = await startDiscovering();

    await clock.advanceTime(2 * SCAN_STEP_MS);

    expect(listEngines(discovery)).toEqual(['system', 'embedded', 'system']);
    expect(network.isScanning.getValue()).toBe(false);
  });

  test('a scan that finds a TV keeps its engine', async () => {
    const { discovery, clock, addPlayer } = await startDiscovering();

    addPlayer();
    await clock.advanceTime(2 * SCAN_STEP_MS);

    expect(listEngines(discovery)).toEqual(['system']);
  });

  test('nothing is discovered in the background', async () => {
    const { services, addPlayer, getPlayer } = await startDiscovering();
    services.appLifecycle.setForeground(false);

    const tv = addPlayer();

    expect(getPlayer(tv.id)).toBeUndefined();
  });

  test('a TV that appears in the background is found on return to the foreground', async () => {
    const { services, addPlayer, getPlayer } = await startDiscovering();
    services.appLifecycle.setForeground(false);
    const tv = addPlayer();

    services.appLifecycle.setForeground(true);
    await flushPromises();

    expect(getPlayer(tv.id).isOnline).toBe(true);
  });

  test('a goodbye ends the advertisement', async () => {
    const { discovery, addPlayer, getPlayer } = await startDiscovering();
    const tv = addPlayer();

    discovery.removeService(tv.instanceName);

    expect(getPlayer(tv.id).isAdvertised).toBe(false);
  });
});

describe('untrusted records', () => {
  test.each([
    ['a public address', createService({ id: 'tv-9' }, ['203.0.113.7'])],
    ['no IPv4 address', createService({ id: 'tv-9' }, [])],
    ['an invalid port', { ...createService({ id: 'tv-9' }), port: 0 }],
    ['no id', createService({})],
    ['an oversized id', createService({ id: 'x'.repeat(500) })],
  ])('a record with %s is neither listed nor contacted', async (_name, service) => {
    const { discovery, network, services, clock } = await startDiscovering();

    discovery.advertiseService(service);
    await clock.advanceTime(POLL_INTERVAL_MS);

    expect(network.players.getValue().size).toBe(0);
    expect(services.playerTransport.sendRequest).not.toHaveBeenCalled();
  });

  test.each([
    [undefined, 'TV'],
    [' Bar\nTV ', 'Bar TV'],
    ['🍺'.repeat(40), '🍺'.repeat(30)],
  ])('the name %j is listed as %j', async (name, expectedName) => {
    const { discovery, getPlayer } = await startDiscovering();

    discovery.advertiseService(createService({ id: 'tv-9', name }));

    expect(getPlayer('tv-9').name).toBe(expectedName);
  });

  test('a record of another protocol is listed as incompatible', async () => {
    const { discovery, getPlayer } = await startDiscovering();

    discovery.advertiseService(createService({ id: 'tv-9', proto: '2' }));

    expect(getPlayer('tv-9').isCompatible).toBe(false);
  });

  test('a flood of records is capped', async () => {
    const { discovery, network } = await startDiscovering();

    for (let index = 0; index < 500; index++)
      discovery.advertiseService(createService({ id: `tv-${index}` }));

    expect(network.players.getValue().size).toBe(MAX_ADVERTISEMENT_COUNT);
  });
});

describe('local network permission', () => {
  test('a denial reported by the scan is exposed', async () => {
    const { discovery, network } = await startDiscovering();

    discovery.reportError('permissionDenied');

    expect(network.isAccessDenied.getValue()).toBe(true);
  });

  test('the permission is checked again on return to the foreground', async () => {
    const { discovery, network, services } = await startDiscovering();
    discovery.reportError('permissionDenied');

    services.appLifecycle.setForeground(false);
    services.appLifecycle.setForeground(true);
    await flushPromises();

    expect(network.isAccessDenied.getValue()).toBe(false);
  });

  test('a late denial is ignored once a TV has been found', async () => {
    const { services, network, addPlayer } = await startRuntimeWithFakePlayers();
    services.discovery.checkLocalNetworkAccess.mockImplementation(() => flushPromises().then(() => 'denied'));
    addPlayer();

    network.startDiscovery();
    await flushPromises();

    expect(network.isAccessDenied.getValue()).toBe(false);
  });
});

describe('addresses', () => {
  test('a new address for a known id updates the host', async () => {
    const { library, addPlayer } = await startDiscovering();
    const tv = addPlayer().saveTo(library);
    await flushPromises();

    tv.host = '192.168.1.99';
    tv.advertise();
    await flushPromises();

    expect(library.getScreen(tv.id).host).toBe('192.168.1.99');
  });

  test('a record that /info does not confirm leaves the host unchanged', async () => {
    const { library, discovery, addPlayer } = await startDiscovering();
    const tv = addPlayer({ isOn: false }).saveTo(library);
    const otherTv = addPlayer();

    discovery.advertiseService(createService({ id: tv.id, proto: '1' }, [otherTv.host]));
    await flushPromises();

    expect(library.getScreen(tv.id).host).toBe(tv.host);
  });

  test('a TV with two interfaces keeps its saved address', async () => {
    const { library, discovery, addPlayer, getPlayer } = await startDiscovering();
    const tv = addPlayer({ isAdvertised: false }).saveTo(library);
    const secondInterface = addPlayer({ id: tv.id, name: tv.name, isAdvertised: false });

    discovery.advertiseService(createService({ id: tv.id, proto: '1' }, [secondInterface.host, tv.host]));
    await flushPromises();

    expect(getPlayer(tv.id)).toMatchObject({ address: { host: tv.host }, duplicateAddress: null });
  });

  async function startWithSwappedAddresses() {
    const context = await startDiscovering();
    const [first, second] = [1, 2].map(() =>
      context.addPlayer({ isAdvertised: false }).saveTo(context.library),
    );
    [first.host, second.host] = [second.host, first.host];
    return { ...context, first, second, menuId: context.library.createMenu(createMenuDraft()) };
  }

  test('after two TVs swap addresses, a publish before the next scan sends nothing', async () => {
    const { network, menuId, first, second } = await startWithSwappedAddresses();

    const outcomes = await network.publishMenu(menuId, [first.id]);

    expect(outcomes).toMatchObject([{ status: 'failed', reason: 'unreachable' }]);
    expect(second.requests.filter(request => request !== 'GET /info')).toEqual([]);
  });

  test('after two TVs swap addresses, the retry reaches the right one', async () => {
    const { network, menuId, first, second } = await startWithSwappedAddresses();
    await network.publishMenu(menuId, [first.id]);
    await flushPromises();

    await network.publishMenu(menuId, [first.id]);

    expect([first.payload?.menu.name, second.payload]).toEqual(['Dinner', null]);
  });

  async function startWithDuplicateId() {
    const context = await startDiscovering();
    const tv = context.addPlayer().saveTo(context.library);
    const clone = context.addPlayer({ id: tv.id });
    await flushPromises();
    return { ...context, tv, clone };
  }

  test('two hosts with one id are reported', async () => {
    const { tv, clone, getPlayer } = await startWithDuplicateId();

    expect(getPlayer(tv.id).duplicateAddress).toEqual({ host: clone.host, port: clone.port });
  });

  test('with two hosts of one id, the saved host does not alternate when the first misses a poll', async () => {
    const { library, clock, tv } = await startWithDuplicateId();
    const savedHosts = new Set([library.getScreen(tv.id).host]);
    library.subscribe(() => savedHosts.add(library.getScreen(tv.id).host));

    for (const isOn of [true, false, true]) {
      tv.isOn = isOn;
      await clock.advanceTime(POLL_INTERVAL_MS);
    }

    expect([...savedHosts]).toEqual([tv.host]);
  });

  test('the duplicate report ends when the second host stops answering', async () => {
    const { clock, tv, clone, getPlayer } = await startWithDuplicateId();

    clone.isOn = false;
    await clock.advanceTime(POLL_INTERVAL_MS);

    expect(getPlayer(tv.id).duplicateAddress).toBeNull();
  });
});
