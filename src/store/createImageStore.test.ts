import {
  addTestImage,
  createNewScreen,
  createSnapshot,
  openLibraryWithMenu,
  openTestLibrary,
} from '../../test/factories/library';

async function openLibraryWithPhoto() {
  const fixture = await openLibraryWithMenu();
  const { library, services, menuId, itemId } = fixture;
  const imageId = await addTestImage(library, services.fileSystem, 1, id =>
    library.updateItem(menuId, itemId, { imageId: id }),
  );
  await library.flushChanges();
  const listImageFiles = () => services.fileSystem.listDirectory('/documents/images');
  return { ...fixture, imageId, listImageFiles };
}

/** Saves until no earlier save file is retained. */
async function expireSaves(library, services) {
  for (const defaultDwellSeconds of [20, 25, 30]) {
    library.updateSettings({ defaultDwellSeconds });
    await services.clock.advanceTime(500);
  }
}

test('a photo used twice is stored once', async () => {
  const { library, services, menuId, pageId, imageId, listImageFiles } = await openLibraryWithPhoto();

  await addTestImage(library, services.fileSystem, 1, id =>
    library.updatePage(menuId, pageId, { backgroundImageId: id }),
  );

  expect(await listImageFiles()).toEqual([`${imageId}.jpg`]);
});

test('a damaged file is replaced when the photo is added again', async () => {
  const { library, services, imageId } = await openLibraryWithPhoto();
  await services.fileSystem.writeText(library.getImagePath(imageId), '');

  await addTestImage(library, services.fileSystem, 1, () => {});

  expect(await services.fileSystem.hashFile(library.getImagePath(imageId))).toBe(imageId);
});

test('a photo that nothing refers to is deleted', async () => {
  const { library, services, menuId, listImageFiles } = await openLibraryWithPhoto();
  library.deleteMenu(menuId);

  await expireSaves(library, services);

  expect(await listImageFiles()).toEqual([]);
});

test.each([
  ['an undo step', ({ library, menuId, itemId }) => library.deleteItem(menuId, itemId)],
  [
    'a running publish',
    ({ library, menuId, imageId }) => {
      library.retainImages([imageId]);
      library.deleteMenu(menuId);
    },
  ],
  [
    'a published snapshot',
    ({ library, menuId }) => {
      library.addScreen(createNewScreen());
      library.recordPublish('tv-1', createSnapshot(library.getMenu(menuId)));
      library.updateScreen('tv-1', { assignedMenuId: null });
      library.deleteMenu(menuId);
    },
  ],
])('a photo that only %s refers to is kept', async (_description, removeFromMenu) => {
  const fixture = await openLibraryWithPhoto();
  removeFromMenu(fixture);

  await expireSaves(fixture.library, fixture.services);

  expect(await fixture.listImageFiles()).toHaveLength(1);
});

test('a photo that only a save from an earlier launch refers to is kept', async () => {
  const { library, services, menuId, listImageFiles } = await openLibraryWithPhoto();
  await library.closeLibrary();
  const restartedLibrary = await openTestLibrary(services);

  restartedLibrary.deleteMenu(menuId);
  await services.clock.advanceTime(500);

  expect(await listImageFiles()).toHaveLength(1);
});

test('no photo is deleted after a recovery', async () => {
  const { library, services, listImageFiles } = await openLibraryWithPhoto();
  await library.closeLibrary();
  await services.fileSystem.writeText('/documents/images/unknown.jpg', 'photo');
  await services.fileSystem.writeText('/documents/library/library-2.json', '');

  await expireSaves(await openTestLibrary(services), services);

  expect(await listImageFiles()).toHaveLength(2);
});
