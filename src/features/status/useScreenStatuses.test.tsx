import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createMenuDraft } from '../../../test/factories/menus';
import { createFakePlayers } from '../../../test/fakes/createFakePlayers';
import { CELLULAR_STATE, createFakeServices } from '../../../test/fakes/fakeServices';
import { createTestApp } from '../../../test/renderApp';
import { OFFLINE_TIMEOUT_MS } from '../../network/presence/createPlayerRegistry';
import { POLL_INTERVAL_MS } from '../../network/presence/createPresenceMonitor';
import { useMenuStatus } from './useMenuStatus';
import { useScreenStatus } from './useScreenStatuses';

/** The fake clock starts on a Sunday, so these hours mean closed. */
const MONDAY_HOURS = { days: [{ weekday: 1, open: '09:00', close: '17:00' }], timezone: 'Europe/London' };

/** The published hours say closed, and the TV reports open. */
async function renderStatus() {
  const services = createFakeServices();
  const { addPlayer } = createFakePlayers(services);
  const app = await createTestApp(services);
  const tv = addPlayer({ state: 'open' }).saveTo(app.library);
  const menuId = app.library.createMenu(createMenuDraft());
  app.library.setSchedule(tv.id, MONDAY_HOURS);
  await app.network.publishMenu(menuId, [tv.id]);
  const onRender = jest.fn();

  function MenuStatus() {
    onRender(useMenuStatus(menuId));
    return null;
  }

  function ScreenStatus() {
    const { connection, scheduleState } = useScreenStatus(tv.id);
    return <Text>{`${connection} ${scheduleState}`}</Text>;
  }

  await app.renderElement(
    <>
      <MenuStatus />
      <ScreenStatus />
    </>,
  );
  return { ...app, tv, menuId, onRender };
}

test('an online TV supplies its own open or closed state', async () => {
  await renderStatus();

  expect(screen.getByText('online open')).toBeOnTheScreen();
});

test('an offline TV follows its published schedule', async () => {
  const { tv, advanceTime } = await renderStatus();

  tv.isOn = false;
  await advanceTime(OFFLINE_TIMEOUT_MS);

  expect(screen.getByText('offline closed')).toBeOnTheScreen();
});

test('without a local network the connection is unknown', async () => {
  const { services } = await renderStatus();

  act(() => services.networkStatus.setState(CELLULAR_STATE));

  expect(screen.getByText('unknown closed')).toBeOnTheScreen();
});

test('of many edits, only the first causes a render', async () => {
  const { library, menuId, onRender } = await renderStatus();
  const itemId = library.getMenu(menuId).pages[0].items[0].id;
  onRender.mockClear();

  for (const name of ['R', 'Ri', 'Rib']) act(() => library.updateItem(menuId, itemId, { name }));

  expect(onRender.mock.calls).toEqual([[expect.objectContaining({ isOutOfDate: true })]]);
});

test('a TV that closes does not render the status of its menu again', async () => {
  const { advanceTime, onRender, tv } = await renderStatus();
  onRender.mockClear();

  tv.state = 'closed';
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('online closed')).toBeOnTheScreen();
  expect(onRender).not.toHaveBeenCalled();
});
