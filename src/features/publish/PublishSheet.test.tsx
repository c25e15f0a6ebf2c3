import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createPublishSheetScenario } from '../../../test/createPublishSheetScenario';
import { createMenuDraft } from '../../../test/factories/menus';
import { CELLULAR_STATE } from '../../../test/fakes/fakeServices';
import { pressButton, pressControl } from '../../../test/pressControl';
import { flushUpdates } from '../../../test/renderApp';
import { STOP_DELAY_MS } from './usePublishSession';

const getRow = name => screen.getByRole('checkbox', { name: new RegExp(`^${name},`) });

describe('the checklist', () => {
  test('preselects the screen that the owner came from', async () => {
    const { library, menuId, addScreen, openSheet } = await createPublishSheetScenario();
    library.updateScreen(addScreen('Front Bar').id, { assignedMenuId: menuId });

    await openSheet({ screenId: addScreen('Window').id });

    expect(getRow('Window')).toBeChecked();
    expect(getRow('Front Bar')).not.toBeChecked();
  });

  test('otherwise preselects the screens assigned to the menu', async () => {
    const { library, menuId, addScreen, openSheet } = await createPublishSheetScenario();
    library.updateScreen(addScreen('Front Bar').id, { assignedMenuId: menuId });
    addScreen('Window');

    await openSheet();

    expect(getRow('Front Bar')).toBeChecked();
    expect(getRow('Window')).not.toBeChecked();
  });

  test('disables Publish until a screen is selected', async () => {
    const { addScreen, openSheet } = await createPublishSheetScenario();
    ['Front Bar', 'Window'].forEach(name => addScreen(name));

    await openSheet();

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  test('names the menu that a selected screen would lose', async () => {
    const { library, network, addScreen, openSheet } = await createPublishSheetScenario();
    const tv = addScreen('Window');
    await network.publishMenu(library.createMenu(createMenuDraft({ name: 'Brunch' })), [tv.id]);

    await openSheet();

    expect(screen.getByText('Replaces Brunch')).toBeOnTheScreen();
  });

  test('does not offer a TV of another protocol', async () => {
    const { addScreen, openSheet } = await createPublishSheetScenario();
    addScreen('Back Bar', { proto: 2 });

    await openSheet();

    expect(screen.getByRole('checkbox', { name: /Update the TV app first/ })).toBeDisabled();
    expect(getRow('Back Bar')).not.toBeChecked();
  });

  test('names what a basic player cannot show', async () => {
    const { addScreen, openSheet } = await createPublishSheetScenario({ orientation: 'portrait' });
    addScreen('Front Bar', { hasExtendedMenu: false });

    await openSheet();

    expect(screen.getByText('Can’t show portrait')).toBeOnTheScreen();
  });

  test('preselects a screen whose last publish of the menu failed', async () => {
    const { network, menuId, addScreen, openSheet } = await createPublishSheetScenario();
    addScreen('Front Bar');
    await network.publishMenu(menuId, [addScreen('Window', { isOn: false }).id]);

    await openSheet();

    expect(screen.getByRole('checkbox', { name: /Window.*Last publish didn’t finish/ })).toBeChecked();
  });

  test('keeps a newly found TV in its position when publishing saves it', async () => {
    const { addPlayer, openSheet } = await createPublishSheetScenario();
    addPlayer({ name: 'First TV' });
    addPlayer({ name: 'Second TV' }).holdRequests('/menu');
    await openSheet();
    await pressControl('checkbox', /^Second TV,/);

    await pressButton('Publish to 1 screen');

    expect(screen.getAllByText(/ TV$/).map(text => text.props.children)).toEqual(['First TV', 'Second TV']);
  });
});

describe('when publishing is not possible', () => {
  test('without Wi-Fi, Publish is disabled', async () => {
    const { services, addScreen, openSheet } = await createPublishSheetScenario();
    addScreen('Front Bar', { isOn: false });
    services.networkStatus.setState(CELLULAR_STATE);

    await openSheet();

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  test('without Wi-Fi, the banner opens the settings', async () => {
    const { services, addScreen, openSheet } = await createPublishSheetScenario();
    addScreen('Front Bar', { isOn: false });
    services.networkStatus.setState(CELLULAR_STATE);
    await openSheet();

    await pressButton('Open Wi-Fi settings');

    expect(services.systemSettings.openWifiSettings).toHaveBeenCalled();
  });

  test('a denied local network permission links to the app’s settings', async () => {
    const { services, openSheet } = await createPublishSheetScenario();
    services.discovery.checkLocalNetworkAccess.mockResolvedValue('denied');
    await openSheet();

    await pressButton('Open phone settings');

    expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
  });

  test('without screens, the sheet offers to find a TV', async () => {
    const { openSheet } = await createPublishSheetScenario();

    await openSheet();

    expect(screen.getByText('Set up a TV to show Dinner on.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Find my TV' })).toBeEnabled();
  });

  test('an empty menu says what to add', async () => {
    const { addScreen, openSheet } = await createPublishSheetScenario({ pages: [{ title: '', items: [] }] });
    addScreen('Front Bar');

    await openSheet();

    expect(screen.getByRole('heading', { name: 'Nothing to show yet' })).toBeOnTheScreen();
  });
});

describe('sending', () => {
  test('a lone newly found TV goes live in one tap', async () => {
    const { addPlayer, openSheet } = await createPublishSheetScenario();
    const tv = addPlayer();
    await openSheet();

    await pressButton('Publish to 1 screen');

    expect(tv.payload.menu.name).toBe('Dinner');
    expect(screen.getByRole('heading', { name: 'Dinner is live' })).toBeOnTheScreen();
  });

  test('a successful publish triggers the success haptic', async () => {
    const { services, addPlayer, openSheet } = await createPublishSheetScenario();
    addPlayer();
    await openSheet();

    await pressButton('Publish to 1 screen');

    expect(services.haptics.triggerFeedback).toHaveBeenLastCalledWith('success');
  });

  test('a TV on the phone’s hotspot can be published to', async () => {
    const { services, addScreen, openSheet } = await createPublishSheetScenario();
    const tv = addScreen('Truck', { isAdvertised: false });
    services.networkStatus.setState(CELLULAR_STATE);

    await openSheet({ screenId: tv.id, autoStart: 'menu' });

    expect(tv.payload.menu.name).toBe('Dinner');
  });

  test('new hours can be sent without the menu’s later edits', async () => {
    const { library, network, menuId, addScreen, openSheet } = await createPublishSheetScenario();
    const tv = addScreen('Front Bar');
    await network.publishMenu(menuId, [tv.id]);
    library.renameMenu(menuId, 'Supper');
    library.updateScreen(tv.id, { closedMode: 'blank' });

    await openSheet({ screenId: tv.id, autoStart: 'displaySettings' });

    expect(tv.payload).toMatchObject({ closedMode: 'blank', menu: { name: 'Dinner' } });
    expect(screen.getByRole('heading', { name: 'New hours are live' })).toBeOnTheScreen();
  });

  async function startStalledPublish() {
    const scenario = await createPublishSheetScenario();
    await scenario.addPhoto();
    const tv = scenario.addScreen('Front Bar');
    const releaseRequests = tv.holdRequests('/images');
    scenario.addScreen('Window');
    await scenario.openSheet({ screenId: tv.id });
    await pressButton('Publish to 1 screen');
    return { ...scenario, tv, releaseRequests };
  }

  test('each row shows its own progress', async () => {
    await startStalledPublish();

    expect(screen.getByText('Sending photo 1 of 1')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Sending to Front Bar' })).toBeOnTheScreen();
    expect(screen.getByText('Not included')).toBeOnTheScreen();
  });

  test('Stop sending ends the job and offers a retry', async () => {
    const { advanceTime } = await startStalledPublish();
    await advanceTime(STOP_DELAY_MS);

    await pressButton('Stop sending');

    expect(screen.getByText('Stopped')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry Front Bar' })).toBeEnabled();
  });

  test('the second tap of a double tap does not stop the publish', async () => {
    await startStalledPublish();

    await pressButton('Stop sending');

    expect(screen.getByRole('heading', { name: 'Sending Dinner…' })).toBeOnTheScreen();
  });

  test('reopening the sheet shows a publish that is still running', async () => {
    const { openSheet, releaseRequests } = await startStalledPublish();
    screen.unmount();
    await openSheet();

    await act(async () => releaseRequests());
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Dinner is live' })).toBeOnTheScreen();
  });
});

describe('results', () => {
  async function publishWithOneTvOff() {
    const scenario = await createPublishSheetScenario();
    const frontBar = scenario.addScreen('Front Bar');
    const garden = scenario.addScreen('Beer Garden', { isOn: false });
    await scenario.openSheet({ screenId: frontBar.id });
    await pressControl('checkbox', /^Beer Garden,/);
    await pressButton('Publish to 2 screens');
    return { ...scenario, frontBar, garden };
  }

  test('a partial result is announced with the reason for each failure', async () => {
    await publishWithOneTvOff();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Live on 1 of 2 screens\nBeer Garden: Unreachable. Is it on?\nNothing changed on Beer Garden.',
    );
  });

  test('a partial result triggers the error haptic', async () => {
    const { services } = await publishWithOneTvOff();

    expect(services.haptics.triggerFeedback).toHaveBeenLastCalledWith('error');
  });

  test('a retry sends to the failed screen alone', async () => {
    const { frontBar, garden } = await publishWithOneTvOff();
    garden.isOn = true;

    await pressButton('Try again');

    expect(screen.getByText(/showing on Front Bar and Beer Garden/)).toBeOnTheScreen();
    expect(frontBar.requests.filter(request => request === 'PUT /menu')).toHaveLength(1);
  });

  test('a missing photo is named by its item', async () => {
    const { library, services, addPhoto, addScreen, openSheet } = await createPublishSheetScenario();
    await services.fileSystem.deletePath(library.getImagePath(await addPhoto()));

    await openSheet({ screenId: addScreen('Front Bar').id, autoStart: 'menu' });

    expect(screen.getByText('The photo for Steak is missing. Add it again.')).toBeOnTheScreen();
  });

  test('a lost reply does not claim that the TV kept its menu', async () => {
    const { addScreen, openSheet } = await createPublishSheetScenario();
    const intercept = ({ path }) => (path === '/menu' ? Promise.reject(new Error('ECONNRESET')) : undefined);

    await openSheet({ screenId: addScreen('Front Bar', { intercept }).id, autoStart: 'menu' });

    expect(screen.getByText('Retry to be sure that it reached Front Bar.')).toBeOnTheScreen();
  });
});
