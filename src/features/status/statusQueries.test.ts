import { createMenuDraft } from '../../../test/factories/menus';
import { DEVICE_LOCALE } from '../../../test/fakes/fakeServices';
import { startRuntimeWithFakePlayers } from '../../../test/support/startTestRuntime';
import { getMenuStatus } from './getMenuStatus';
import { listScreenSummaries } from './statusQueries';

const HOURS = [{ weekday: 1, open: '09:00', close: '17:00' }];

/** "Dinner" is live on "Front Bar". */
async function startWithLiveMenu(playerOverrides = {}) {
  const context = await startRuntimeWithFakePlayers();
  const { library, network, addPlayer } = context;
  const tv = addPlayer({ name: 'Front Bar', ...playerOverrides }).saveTo(library);
  const menuId = library.createMenu(createMenuDraft());
  const lunchId = library.createMenu(createMenuDraft({ name: 'Lunch' }));
  library.renameMenu(menuId, 'Supper');
  library.renameMenu(menuId, 'Dinner');
  await network.publishMenu(menuId, [tv.id]);
  const getSources = () => ({
    queries: library,
    players: network.players.getValue(),
    deviceLocale: DEVICE_LOCALE,
  });
  return {
    ...context,
    tv,
    menuId,
    lunchId,
    getSources,
    getSummary: () => listScreenSummaries(getSources())[0],
  };
}

const CHANGES = {
  'the menu is edited': ({ library, menuId }) => library.renameMenu(menuId, 'Evening'),
  'a menu with a lower version is assigned': ({ library, tv, lunchId }) =>
    library.updateScreen(tv.id, { assignedMenuId: lunchId }),
  'the hours change': ({ library, tv }) =>
    library.setSchedule(tv.id, { days: HOURS, timezone: 'Europe/London' }),
  'the time zone changes': ({ library, tv }) =>
    library.setSchedule(tv.id, { days: [], timezone: 'Europe/Paris' }),
  'the closed mode changes': ({ library, tv }) => library.updateScreen(tv.id, { closedMode: 'blank' }),
  'the rotation changes': ({ library, tv }) => library.updateScreen(tv.id, { portraitRotation: 270 }),
  'the currency changes': ({ library }) => library.updateSettings({ currency: 'EUR' }),
  'the TV is reset': ({ tv }) => (tv.payload = null),
  'another phone publishes a menu of the same version': ({ tv }) => (tv.payload.menu.id = 'another-menu'),
};

describe.each(Object.entries(CHANGES))('when %s', (_name, applyChange) => {
  test('the screen is out of date', async () => {
    const context = await startWithLiveMenu();

    applyChange(context);
    await context.network.refreshPlayers();

    expect(context.getSummary().isOutOfDate).toBe(true);
  });

  test('publishing again makes the screen current', async () => {
    const context = await startWithLiveMenu();
    applyChange(context);
    await context.network.refreshPlayers();

    await context.network.publishMenu(context.getSummary().assignedMenu.id, [context.tv.id]);

    expect(context.getSummary().isOutOfDate).toBe(false);
  });
});

test.each([true, false])(
  'an unchanged screen with hasExtendedMenu %s stays current',
  async hasExtendedMenu => {
    const { network, getSummary } = await startWithLiveMenu({ hasExtendedMenu });

    await network.refreshPlayers();

    expect(getSummary().isOutOfDate).toBe(false);
  },
);

test('a screen without an assigned menu is not out of date', async () => {
  const { library, tv, getSummary } = await startWithLiveMenu();

  library.updateScreen(tv.id, { assignedMenuId: null, closedMode: 'blank' });

  expect(getSummary().isOutOfDate).toBe(false);
});

test.each([
  [true, [{ isSaved: false }]],
  [false, []],
])('a forgotten TV with isAdvertised %s is listed as %j', async (isAdvertised, expectedSummaries) => {
  const { library, network, tv, getSources } = await startWithLiveMenu({ isAdvertised });
  await network.refreshPlayers();

  library.forgetScreen(tv.id);

  expect(listScreenSummaries(getSources())).toMatchObject(expectedSummaries);
});

test('a publish that the owner stopped is not a failed job', async () => {
  const { network, tv, lunchId, getSummary } = await startWithLiveMenu();
  const pendingOutcomes = network.publishMenu(lunchId, [tv.id]);

  network.stopPublishing([tv.id]);
  await pendingOutcomes;

  expect(getSummary().failedJob).toBeNull();
});

test('a failed job is not reported once its menu is deleted', async () => {
  const { library, network, tv, lunchId, getSummary } = await startWithLiveMenu();
  tv.isOn = false;
  await network.publishMenu(lunchId, [tv.id]);

  library.deleteMenu(lunchId);

  expect(getSummary().failedJob).toBeNull();
});

test('a menu stays live on a screen until the newly assigned one is published', async () => {
  const { library, tv, menuId, lunchId, getSources } = await startWithLiveMenu();

  library.updateScreen(tv.id, { assignedMenuId: lunchId });

  expect(getMenuStatus(getSources(), menuId)).toMatchObject({
    liveScreenNames: ['Front Bar'],
    isOutOfDate: false,
  });
  expect(getMenuStatus(getSources(), lunchId)).toMatchObject({ liveScreenNames: [], isOutOfDate: true });
});

test.each([
  [false, 'basic'],
  [true, 'extended'],
])(
  'beside a basic player, a screen with hasExtendedMenu %s makes the preview %s',
  async (hasExtendedMenu, expectedForm) => {
    const { library, addPlayer, menuId, getSources } = await startWithLiveMenu({ hasExtendedMenu: false });

    library.updateScreen(addPlayer({ hasExtendedMenu }).saveTo(library).id, { assignedMenuId: menuId });

    expect(getMenuStatus(getSources(), menuId).previewForm).toBe(expectedForm);
  },
);
