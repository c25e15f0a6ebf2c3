import { createMenuDraft } from './factories/menus';
import { flushPromises } from './fakes/fakeClock';
import { createFakePlayers } from './fakes/createFakePlayers';
import { createTestApp } from './renderApp';

/** A test app with the menu "Dinner" published to the saved screen "Front Bar", whose TV is `tv`. */
export async function createScreenTestApp(playerOptions = {}) {
  const app = await createTestApp();
  const { addPlayer } = createFakePlayers(app.services);
  const tv = addPlayer({ name: 'Front Bar', ...playerOptions }).saveTo(app.library);
  const menuId = app.library.createMenu(createMenuDraft());
  await flushPromises();
  await app.network.publishMenu(menuId, [tv.id]);
  await flushPromises();

  function editMenu() {
    app.library.updateItem(menuId, app.library.getMenu(menuId).pages[0].items[0].id, { name: 'Ribeye' });
  }

  return { ...app, addPlayer, tv, menuId, editMenu };
}
