import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createScreenTestApp } from '../../../test/createScreenTestApp';
import { createMenuDraft } from '../../../test/factories/menus';
import { createFakePlayers } from '../../../test/fakes/createFakePlayers';
import { CELLULAR_STATE } from '../../../test/fakes/fakeServices';
import { pressButton } from '../../../test/pressControl';
import { createTestApp, flushUpdates } from '../../../test/renderApp';

const OFFLINE_DELAY_MS = 130_000;

async function createEmptyApp() {
  const app = await createTestApp();
  return { ...app, ...createFakePlayers(app.services) };
}

const getFrontBarLabel = () => screen.getByRole('button', { name: /^Front Bar/ }).props.accessibilityLabel;

describe('without screens', () => {
  test('the install steps show while the app scans', async () => {
    const app = await createEmptyApp();

    await app.renderRoute('ScreenList');

    expect(screen.getByText('Install the free player')).toBeOnTheScreen();
    expect(screen.getByText('Scanning…')).toBeOnTheScreen();
  });

  test('a TV that starts advertising is listed as online', async () => {
    const app = await createEmptyApp();
    await app.renderRoute('ScreenList');

    await act(async () => void app.addPlayer({ name: 'Fire TV Stick' }));

    expect(screen.getByLabelText('New TV found, Fire TV Stick, online')).toBeOnTheScreen();
  });

  test('a TV that starts advertising triggers a haptic', async () => {
    const app = await createEmptyApp();
    await app.renderRoute('ScreenList');

    await act(async () => void app.addPlayer({ name: 'Fire TV Stick' }));

    expect(app.services.haptics.triggerFeedback).toHaveBeenCalledWith('lightImpact');
  });

  test('a denied local network permission links to the settings', async () => {
    const app = await createEmptyApp();
    app.services.discovery.checkLocalNetworkAccess.mockResolvedValue('denied');
    await app.renderRoute('ScreenList');

    await pressButton('Open phone settings');

    expect(app.services.systemSettings.openAppSettings).toHaveBeenCalled();
  });
});

describe('a saved screen', () => {
  test.each([
    ['that is current', () => {}, 'Front Bar, online, Dinner · Open, Published just now'],
    [
      'that is closed',
      ({ tv }) => (tv.state = 'closed'),
      'Front Bar, online, Dinner · Closed, Published just now',
    ],
    [
      'whose menu was edited',
      app => app.editMenu(),
      'Front Bar, online, Dinner · Open, Published just now, Out of date',
    ],
    [
      'without Wi-Fi',
      ({ services }) => services.networkStatus.setState(CELLULAR_STATE),
      'Front Bar, Dinner, Published just now',
    ],
  ])('%s states its status', async (_case, arrange, expectedLabel) => {
    const app = await createScreenTestApp();
    arrange(app);

    await app.renderRoute('ScreenList');

    expect(getFrontBarLabel()).toBe(expectedLabel);
  });

  test('shows "Update the TV app" in place of "Out of date"', async () => {
    const app = await createScreenTestApp();
    app.editMenu();
    app.tv.proto = 2;

    await app.renderRoute('ScreenList');

    expect(getFrontBarLabel()).toMatch(/just now, Update the TV app$/);
  });

  test('shows a publish that failed while no sheet was open', async () => {
    const app = await createScreenTestApp();
    await app.renderRoute('ScreenList');
    app.tv.isOn = false;

    await act(() => app.network.publishMenu(app.menuId, [app.tv.id]));

    expect(getFrontBarLabel()).toMatch(/Publish failed$/);
  });

  test('is offline two minutes after its TV last answered', async () => {
    const app = await createScreenTestApp();
    await app.renderRoute('ScreenList');
    app.tv.isOn = false;

    await app.advanceTime(OFFLINE_DELAY_MS);

    expect(getFrontBarLabel()).toBe('Front Bar, Dinner · Offline, Published 2 min ago');
  });

  test('is checked again on pull-to-refresh', async () => {
    const app = await createScreenTestApp();
    await app.renderRoute('ScreenList');
    app.tv.state = 'closed';

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await flushUpdates();

    expect(getFrontBarLabel()).toContain('Closed');
  });
});

describe('setting up a TV', () => {
  async function startSetup() {
    const app = await createEmptyApp();
    const tv = app.addPlayer({ name: 'Fire TV Stick' });
    app.library.createMenu(createMenuDraft());
    await app.renderRoute('ScreenList');
    await pressButton('Set up Fire TV Stick');
    return tv;
  }

  test('flashes it', async () => {
    const tv = await startSetup();

    expect(tv.identifiedNames).toEqual(['Fire TV Stick']);
  });

  test('names it and publishes a menu in three more taps', async () => {
    const tv = await startSetup();

    await pressButton('Counter');
    await pressButton('Save and choose a menu');
    await pressButton('Publish Dinner');

    expect(tv).toMatchObject({ name: 'Counter', payload: { menu: { name: 'Dinner' } } });
  });
});

describe('adding by address', () => {
  async function connectTo(host, port = '') {
    await pressButton('Add by address');
    fireEvent.changeText(screen.getByLabelText('Address'), host);
    fireEvent.changeText(screen.getByLabelText('Port'), port);
    await pressButton('Connect');
  }

  async function addUnadvertisedTv() {
    const app = await createEmptyApp();
    const tv = app.addPlayer({ isAdvertised: false });
    await app.renderRoute('ScreenList');
    await connectTo(tv.host);
    return { ...app, tv };
  }

  test('saves a TV that does not advertise', async () => {
    const { library, tv } = await addUnadvertisedTv();

    expect(library.getScreen(tv.id)).toMatchObject({ host: tv.host, port: 7420 });
  });

  test('asks for the name of the added TV', async () => {
    await addUnadvertisedTv();

    expect(screen.getByRole('heading', { name: 'Name this TV' })).toBeOnTheScreen();
  });

  test('opens a screen that is saved already', async () => {
    const app = await createScreenTestApp();
    await app.renderRoute('ScreenList');

    await connectTo(app.tv.host);

    expect(screen.getByRole('button', { name: 'Publish now' })).toBeOnTheScreen();
  });

  test.each([
    ['192.168.1', '', 'Enter an address like 192.168.1.57.'],
    ['203.0.113.9', '', 'That address isn’t on a local network. Check the numbers on the TV.'],
    ['192.168.1.57', '70000', 'Enter a port from 1 to 65535, or leave it empty.'],
    ['192.168.1.57', '', 'No TV answered at that address. Check the numbers and the Wi-Fi.'],
  ])('address "%s" with port "%s" gets a message', async (host, port, expectedMessage) => {
    const app = await createEmptyApp();
    await app.renderRoute('ScreenList');

    await connectTo(host, port);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});
