import { createMenuDraft } from '../../../test/factories/menus';
import { flushPromises } from '../../../test/fakes/fakeClock';
import { CELLULAR_STATE, WIFI_STATE } from '../../../test/fakes/fakeServices';
import { startRuntimeWithFakePlayers, startTestRuntime } from '../../../test/support/startTestRuntime';
import { OFFLINE_TIMEOUT_MS } from './createPlayerRegistry';
import { POLL_INTERVAL_MS } from './createPresenceMonitor';

/** The TV does not advertise, as on a network that blocks multicast. */
async function startWithSavedScreen(playerOverrides = {}) {
  const context = await startRuntimeWithFakePlayers();
  const tv = context.addPlayer({ isAdvertised: false, ...playerOverrides }).saveTo(context.library);
  await context.clock.advanceTime(POLL_INTERVAL_MS);
  tv.requests.length = 0;
  return { ...context, tv, getScreen: () => context.library.getScreen(tv.id) };
}

describe('polling', () => {
  test('a saved TV stays online without mDNS', async () => {
    const { clock, getScreen } = await startWithSavedScreen();

    await clock.advanceTime(3 * OFFLINE_TIMEOUT_MS);

    expect(getScreen().online).toBe(true);
  });

  test.each([
    [OFFLINE_TIMEOUT_MS - 1, true],
    [OFFLINE_TIMEOUT_MS, false],
  ])('%i ms after the last answer, online is %s', async (elapsedMs, expectedOnline) => {
    const { clock, tv, getScreen } = await startWithSavedScreen();

    tv.isOn = false;
    await clock.advanceTime(elapsedMs);

    expect(getScreen().online).toBe(expectedOnline);
  });

  test('an offline TV is online again at its next answer', async () => {
    const { clock, tv, getScreen } = await startWithSavedScreen();
    tv.isOn = false;
    await clock.advanceTime(OFFLINE_TIMEOUT_MS);

    tv.isOn = true;
    await clock.advanceTime(POLL_INTERVAL_MS);

    expect(getScreen().online).toBe(true);
  });

  test('a cached record does not bring an offline TV back', async () => {
    const { clock, network, tv, getScreen } = await startWithSavedScreen({ isAdvertised: true });
    tv.isOn = false;
    await clock.advanceTime(OFFLINE_TIMEOUT_MS);

    await network.refreshPlayers();

    expect(getScreen().online).toBe(false);
  });

  test('a screen that was last seen long ago is offline at launch', async () => {
    const { services, clock, tv, stopRuntime } = await startWithSavedScreen();
    await stopRuntime();
    tv.isOn = false;
    await clock.advanceTime(OFFLINE_TIMEOUT_MS);

    const { library } = await startTestRuntime(services);

    expect(library.getScreen(tv.id).online).toBe(false);
  });

  test('an unchanged answer notifies neither the store nor the interface', async () => {
    const { clock, library, network } = await startWithSavedScreen();
    const listener = jest.fn();
    library.subscribe(listener);
    network.players.subscribe(listener);

    await clock.advanceTime(10 * POLL_INTERVAL_MS);

    expect(listener).not.toHaveBeenCalled();
  });

  test('leaving the foreground stores the time of the last answer', async () => {
    const { clock, services, getScreen } = await startWithSavedScreen();

    services.appLifecycle.setForeground(false);

    expect(Date.parse(getScreen().lastSeenAt)).toBe(clock.getTime());
  });

  test('nothing is polled in the background', async () => {
    const { clock, services, tv } = await startWithSavedScreen();

    services.appLifecycle.setForeground(false);
    await clock.advanceTime(10 * POLL_INTERVAL_MS);

    expect(tv.requests).toEqual([]);
  });

  test.each([
    [120_000, null],
    [121_000, 2],
    [-3_600_000, -60],
  ])('a clock that is %i ms ahead is reported as %s minutes', async (clockOffsetMs, expectedMinutes) => {
    const { tv, getPlayer } = await startWithSavedScreen({ clockOffsetMs });

    expect(getPlayer(tv.id).report.clockOffsetMinutes).toBe(expectedMinutes);
  });
});

describe('the phone’s network', () => {
  test.each([
    [WIFI_STATE, true],
    [{ connectionType: 'ethernet', wifiAddress: null }, true],
    [{ connectionType: 'cellular', wifiAddress: '192.168.1.2' }, true],
    [CELLULAR_STATE, false],
    [{ connectionType: 'none', wifiAddress: null }, false],
  ])('in the state %j, availability is %s', async (state, expectedAvailability) => {
    const { services, network } = await startRuntimeWithFakePlayers();

    services.networkStatus.setState(state);

    expect(network.isAvailable.getValue()).toBe(expectedAvailability);
  });

  test('nothing is probed on cellular unless the owner asks', async () => {
    const { services, network, clock, tv } = await startWithSavedScreen();

    services.networkStatus.setState(CELLULAR_STATE);
    network.startDiscovery();
    services.appLifecycle.setForeground(true);
    await clock.advanceTime(10 * POLL_INTERVAL_MS);

    expect(tv.requests).toEqual([]);
  });

  test('a TV that answers on the phone’s hotspot makes publishing available', async () => {
    const { services, network } = await startWithSavedScreen();
    services.networkStatus.setState(CELLULAR_STATE);

    await network.refreshPlayers();

    expect(network.isAvailable.getValue()).toBe(true);
  });

  test('a late reply from the previous network does not make publishing available', async () => {
    const { services, network, clock, tv } = await startWithSavedScreen();
    const releaseRequests = tv.holdRequests('/info');
    await clock.advanceTime(POLL_INTERVAL_MS);
    services.networkStatus.setState(CELLULAR_STATE);

    releaseRequests();
    await flushPromises();

    expect(network.isAvailable.getValue()).toBe(false);
  });

  test('a network change ends the availability that a hotspot TV’s answer gave', async () => {
    const { services, network } = await startWithSavedScreen();
    services.networkStatus.setState(CELLULAR_STATE);
    await network.refreshPlayers();

    services.networkStatus.setState({ connectionType: 'none', wifiAddress: null });

    expect(network.isAvailable.getValue()).toBe(false);
  });

  test.each([
    ['on Wi-Fi without internet, where only bound requests arrive', true],
    ['under a VPN, where only unbound requests arrive', false],
  ])('publishing works %s', async (_name, isBindingRequired) => {
    const { services, library, network, tv } = await startWithSavedScreen();
    services.networkStatus.setState({ connectionType: 'cellular', wifiAddress: '192.168.1.2' });
    tv.intercept = ({ shouldBindToWifi }) =>
      shouldBindToWifi === isBindingRequired ? undefined : Promise.reject(new Error('ENETUNREACH'));

    const outcomes = await network.publishMenu(library.createMenu(createMenuDraft()), [tv.id]);

    expect(outcomes).toEqual([{ status: 'done' }]);
  });

  test('a stored public address is never contacted', async () => {
    const { library, network, tv } = await startWithSavedScreen({ host: '203.0.113.7' });

    const outcomes = await network.publishMenu(library.createMenu(createMenuDraft()), [tv.id]);

    expect(outcomes).toMatchObject([{ status: 'failed', reason: 'unreachable' }]);
    expect(tv.requests).toEqual([]);
  });
});

describe('commands', () => {
  test('a rename reaches an online TV at once', async () => {
    const { network, tv } = await startWithSavedScreen();

    network.renameScreen(tv.id, 'Front Bar');
    await flushPromises();

    expect(tv.name).toBe('Front Bar');
  });

  test('a rename made while the TV is off is sent at the next contact', async () => {
    const { network, clock, tv } = await startWithSavedScreen({ isOn: false });
    network.renameScreen(tv.id, 'Front Bar');
    await flushPromises();

    tv.isOn = true;
    await clock.advanceTime(POLL_INTERVAL_MS);

    expect(tv.name).toBe('Front Bar');
  });

  test('naming a newly found TV saves it', async () => {
    const { network, library, addPlayer } = await startRuntimeWithFakePlayers();
    const tv = addPlayer();
    await network.refreshPlayers();

    network.renameScreen(tv.id, 'Front Bar');

    expect(library.listScreens()).toMatchObject([{ id: tv.id, name: 'Front Bar', host: tv.host }]);
  });

  test('identify sends a pending name first', async () => {
    const { network, library, tv } = await startWithSavedScreen();
    library.updateScreen(tv.id, { name: 'Front Bar' });

    await network.identifyScreen(tv.id);

    expect(tv.identifiedNames).toEqual(['Front Bar']);
  });

  test.each([
    [{ isOn: false }, 'unreachable'],
    [{ id: 'another-tv' }, 'unreachable'],
    [{ proto: 2 }, 'protocolMismatch'],
  ])('identify for a TV with %j is %s', async (changes, expectedResult) => {
    const { network, tv } = await startWithSavedScreen();
    const screenId = tv.id;
    Object.assign(tv, changes);

    expect(await network.identifyScreen(screenId)).toBe(expectedResult);
    expect(tv.identifiedNames).toEqual([]);
  });

  test.each([
    [{}, 'added', 1],
    [{ isOn: false }, 'unreachable', 0],
    [{ proto: 2 }, 'protocolMismatch', 0],
  ])('adding a TV with %j by address is %s', async (overrides, expectedStatus, expectedScreenCount) => {
    const { network, library, addPlayer } = await startRuntimeWithFakePlayers();
    const { host, port } = addPlayer({ isAdvertised: false, ...overrides });

    const result = await network.addScreenByAddress({ host, port });

    expect(result.status).toBe(expectedStatus);
    expect(library.listScreens()).toHaveLength(expectedScreenCount);
  });

  test('adding a saved TV by its new address updates the screen', async () => {
    const { network, tv, getScreen } = await startWithSavedScreen();
    tv.host = '192.168.1.99';

    const result = await network.addScreenByAddress({ host: tv.host, port: tv.port });

    expect(result.status).toBe('alreadySaved');
    expect(getScreen().host).toBe('192.168.1.99');
  });
});
