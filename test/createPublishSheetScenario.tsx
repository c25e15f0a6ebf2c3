import { addTestImage } from './factories/library';
import { createMenuDraft } from './factories/menus';
import { createFakePlayers } from './fakes/createFakePlayers';
import { createFakeServices } from './fakes/fakeServices';
import { createTestApp } from './renderApp';
import { PublishSheet } from '../src/features/publish/PublishSheet';

/** A test app with the menu "Dinner" and no TV. `openSheet` renders the Publish sheet for that menu. */
export async function createPublishSheetScenario(draftOverrides = {}) {
  const services = createFakeServices();
  const { addPlayer } = createFakePlayers(services);
  const app = await createTestApp(services);
  const { library } = app;
  const menuId = library.createMenu(createMenuDraft(draftOverrides));
  const itemId = library.getMenu(menuId).pages[0].items[0]?.id;
  return {
    ...app,
    menuId,
    addPlayer,
    addScreen: (name, overrides = {}) => addPlayer({ name, ...overrides }).saveTo(library),
    addPhoto: () =>
      addTestImage(library, services.fileSystem, 1, imageId =>
        library.updateItem(menuId, itemId, { imageId }),
      ),
    openSheet: (props = {}) =>
      app.renderElement(<PublishSheet menuId={menuId} onClose={jest.fn()} {...props} />),
  };
}
