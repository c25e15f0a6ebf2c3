import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createScreenTestApp } from '../../../test/createScreenTestApp';
import { createMenuDraft } from '../../../test/factories/menus';
import { CELLULAR_STATE } from '../../../test/fakes/fakeServices';
import { pressButton, pressControl } from '../../../test/pressControl';

const DAY_MS = 86_400_000;

async function renderDetail(arrange = _app => {}, playerOptions = {}) {
  const app = await createScreenTestApp(playerOptions);
  await arrange(app);
  await app.renderRoute('ScreenDetail', { screenId: app.tv.id });
  return { ...app, getScreen: () => app.library.getScreen(app.tv.id) };
}

async function renameScreen(name) {
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

const addBrunch = ({ library }) => library.createMenu(createMenuDraft({ name: 'Brunch' }));

describe('renaming', () => {
  test('saves the trimmed name and sends it to the TV', async () => {
    const { tv, getScreen } = await renderDetail();

    await renameScreen('  Window ');

    expect([getScreen().name, tv.name]).toEqual(['Window', 'Window']);
  });

  test.each([
    ['  ', 'Give this screen a name.'],
    ['W'.repeat(31), 'Keep the name to 30 characters.'],
  ])('to "%s" is refused', async (name, expectedMessage) => {
    const { getScreen } = await renderDetail();

    await renameScreen(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getScreen().name).toBe('Front Bar');
  });
});

describe('Identify', () => {
  test('flashes the name on the TV', async () => {
    const { tv } = await renderDetail();

    await pressButton('Identify');

    expect(tv.identifiedNames).toEqual(['Front Bar']);
  });

  test('says when the TV does not answer', async () => {
    await renderDetail(({ tv }) => (tv.isOn = false));

    await pressButton('Identify');

    expect(screen.getByText(/^Front Bar didn’t answer/)).toBeOnTheScreen();
  });
});

describe('the menu', () => {
  test('can be assigned without publishing', async () => {
    const { tv } = await renderDetail(addBrunch);

    await pressButton(/^Change menu/);
    await pressControl('radio', 'Brunch');
    await pressButton('Assign, publish later');

    expect(screen.getByLabelText('Change menu, Brunch, Not published yet, Out of date')).toBeOnTheScreen();
    expect(tv.payload.menu.name).toBe('Dinner');
  });

  test('can be replaced and published at once', async () => {
    const { tv } = await renderDetail(addBrunch);

    await pressButton(/^Change menu/);
    await pressControl('radio', 'Brunch');
    await pressButton('Publish Brunch');

    expect(tv.payload.menu.name).toBe('Brunch');
  });

  test('can be unassigned', async () => {
    const { getScreen } = await renderDetail();

    await pressButton(/^Change menu/);
    await pressControl('radio', 'No menu');
    await pressButton('Assign no menu');

    expect(getScreen().assignedMenuId).toBeNull();
  });
});

describe('Publish now', () => {
  test('sends the edits in one tap', async () => {
    const { tv } = await renderDetail(app => app.editMenu());

    await pressButton('Publish now');

    expect(tv.payload.menu.pages[0].items[0].name).toBe('Ribeye');
  });

  test('is disabled without Wi-Fi', async () => {
    await renderDetail(({ services }) => services.networkStatus.setState(CELLULAR_STATE));

    expect(screen.getByRole('button', { name: 'Publish now' })).toBeDisabled();
  });
});

test('a failed publish can be retried', async () => {
  const { tv } = await renderDetail(async app => {
    app.editMenu();
    app.tv.isOn = false;
    await app.network.publishMenu(app.menuId, [app.tv.id]);
    app.tv.isOn = true;
  });

  await pressButton('Try again');

  expect(tv.payload.menu.pages[0].items[0].name).toBe('Ribeye');
});

test('retrying hours that were sent alone does not send the menu’s unpublished edits', async () => {
  const { tv } = await renderDetail(async app => {
    app.editMenu();
    app.library.updateScreen(app.tv.id, { closedMode: 'blank' });
    app.tv.isOn = false;
    await app.network.publishDisplaySettings(app.tv.id);
    app.tv.isOn = true;
  });

  await pressButton('Try again');

  expect(tv.payload).toMatchObject({
    closedMode: 'blank',
    menu: { pages: [{ items: [{ name: 'Steak' }] }] },
  });
});

describe('Forget', () => {
  test('lists a TV that still advertises as newly found', async () => {
    await renderDetail();

    await pressButton('Forget');
    await pressButton('Forget screen');
    await pressControl('tab', 'Screens');

    expect(screen.getByRole('button', { name: 'Set up Front Bar' })).toBeOnTheScreen();
  });

  test('is announced', async () => {
    await renderDetail();
    await pressButton('Forget');

    await pressButton('Forget screen');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Removed Front Bar from this phone.',
    );
  });

  test('can be cancelled', async () => {
    const { getScreen } = await renderDetail();

    await pressButton('Forget');
    await pressButton('Keep Front Bar');

    expect(getScreen().name).toBe('Front Bar');
  });
});

describe('portrait rotation', () => {
  test('is not offered for a landscape menu', async () => {
    await renderDetail();

    expect(screen.queryByText('Portrait rotation')).toBeNull();
  });

  test('is stored for a portrait menu', async () => {
    const { getScreen } = await renderDetail(({ library, menuId }) =>
      library.updateAppearance(menuId, { orientation: 'portrait' }),
    );

    await pressControl('radio', 'Turn left');

    expect(getScreen().portraitRotation).toBe(270);
  });
});

test('a TV clock that was reset to an old date is reported', async () => {
  await renderDetail(undefined, { clockOffsetMs: -400 * DAY_MS });

  expect(screen.getByText(/^It’s 400 days behind/)).toBeOnTheScreen();
});

test('the opening hours summary states today’s closing time', async () => {
  const days = [{ weekday: 7, open: '08:00', close: '21:00' }];

  await renderDetail(({ library, tv }) => library.setSchedule(tv.id, { days, timezone: 'Europe/London' }));

  expect(screen.getByText('Open now, until 9 pm')).toBeOnTheScreen();
});
