import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { createBackupBytes, openPublishedLibrary, readJsonEntry } from '../../../test/factories/backups';
import { addTestImage, openLibraryWithMenu, openTestLibrary } from '../../../test/factories/library';
import { createMenuDraft } from '../../../test/factories/menus';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { provideDocument } from '../../../test/support/provideDocument';
import { serializeLibraryData } from '../../store/libraryData';
import { pickBackup } from './pickBackup';
import { restoreBackup } from './restoreBackup';

const PHOTO_COUNT = 200;
const PHOTO_BYTE_COUNT = 20_000;
const ITEMS_PER_PAGE = 25;

async function restoreBytes(services, library, bytes, options?) {
  await provideDocument(services, 'backup.zip', bytes);
  await restoreBackup(services.fileSystem, library, await pickBackup(services), options);
}

async function restoreOnFreshInstall(bytes, options?, services = createFakeServices()) {
  const library = await openTestLibrary(services);
  await restoreBytes(services, library, bytes, options);
  await library.closeLibrary();
  return { services, library: await openTestLibrary(services) };
}

function listImageFiles({ files }) {
  return [...files].filter(([path]) => path.startsWith('/documents/images/')).sort();
}

/** Records the length of every byte array that crosses the file system interface. */
function recordTransferSizes(fileSystem) {
  const sizes = [];
  for (const method of ['readBytes', 'readByteRange', 'writeBytes', 'appendBytes']) {
    const operation = fileSystem[method];
    fileSystem[method] = async (...parameters) => {
      const result = await operation(...parameters);
      sizes.push((result ?? parameters[1]).length);
      return result;
    };
  }
  return sizes;
}

test('a fresh install gets the same menus, screens, hours and settings', async () => {
  const source = await openPublishedLibrary();

  const { library } = await restoreOnFreshInstall(await createBackupBytes(source.services, source.library));

  expect(library.exportData()).toEqual(source.library.exportData());
});

describe('a backup of format 1', () => {
  const bytes = new Uint8Array(readFileSync('test/fixtures/backup-format-1.zip'));

  test('restores every value', async () => {
    const { library } = await restoreOnFreshInstall(bytes);

    const restoredData = JSON.parse(serializeLibraryData(library.exportData()));
    expect(restoredData).toEqual(readJsonEntry(bytes, 'library.json'));
  });

  test('restores its photo', async () => {
    const { services, library } = await restoreOnFreshInstall(bytes);

    const [image] = library.exportData().images;
    const restoredBytes = await services.fileSystem.readBytes(library.getImagePath(image.id));
    expect([...restoredBytes]).toEqual([...unzipSync(bytes)[`images/${image.id}.jpg`]]);
  });
});

test('a restore replaces the menus that were on the phone', async () => {
  const source = await openPublishedLibrary();
  const { services, library } = await openLibraryWithMenu();
  library.createMenu(createMenuDraft({ name: 'Lunch' }));

  await restoreBytes(services, library, await createBackupBytes(source.services, source.library));

  expect(library.listMenus().map(menu => menu.id)).toEqual([source.menuId]);
});

test('a photo whose bytes contain zip signatures is restored', async () => {
  const { services, library, menuId, itemId } = await openLibraryWithMenu();
  await addTestImage(library, services.fileSystem, 'PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06', imageId =>
    library.updateItem(menuId, itemId, { imageId }),
  );

  const target = await restoreOnFreshInstall(await createBackupBytes(services, library));

  expect(listImageFiles(target.services.fileSystem)).toEqual(listImageFiles(services.fileSystem));
});

test('an item whose photo file is missing is restored without it', async () => {
  const source = await openPublishedLibrary();
  await source.services.fileSystem.deletePath(source.library.getImagePath(source.imageId));

  const { library } = await restoreOnFreshInstall(await createBackupBytes(source.services, source.library));

  expect(library.listMenus()[0].pages[0].items[0]).toMatchObject({
    name: 'Steak',
    imageId: null,
    fullScreen: false,
  });
});

test.each([
  ['copying a photo', 'copyFile'],
  ['writing the library', 'writeText'],
])('a failure while %s leaves the library unchanged', async (_step, method) => {
  const source = await openPublishedLibrary();
  const bytes = await createBackupBytes(source.services, source.library);
  const { services, library } = await openLibraryWithMenu();
  await library.flushChanges();
  const dataBefore = library.exportData();
  jest.spyOn(services.fileSystem, method).mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(restoreBytes(services, library, bytes)).rejects.toThrow('ENOSPC');

  expect(library.exportData()).toEqual(dataBefore);
  expect((await openTestLibrary(services)).exportData()).toEqual(dataBefore);
});

test('a restore leaves nothing in the cache', async () => {
  const source = await openPublishedLibrary();

  const { services } = await restoreOnFreshInstall(await createBackupBytes(source.services, source.library));

  expect(await services.fileSystem.listDirectory('/cache')).toEqual([]);
});

describe(`with ${PHOTO_COUNT} photos`, () => {
  const source = { services: createFakeServices() };
  const targetServices = createFakeServices();
  const onProgress = jest.fn();
  let target;
  let transferSizes;
  let backupByteCount;

  beforeAll(async () => {
    const library = (source.library = await openTestLibrary(source.services));
    const items = Array.from({ length: ITEMS_PER_PAGE }, (_, index) => ({ name: `Dish ${index}` }));
    const pages = Array.from({ length: PHOTO_COUNT / ITEMS_PER_PAGE }, () => ({ title: 'Mains', items }));
    const menuId = library.createMenu(createMenuDraft({ pages }));
    for (const item of library.getMenu(menuId).pages.flatMap(page => page.items)) {
      await addTestImage(library, source.services.fileSystem, item.id.padEnd(PHOTO_BYTE_COUNT), imageId =>
        library.updateItem(menuId, item.id, { imageId }),
      );
    }
    const sourceSizes = recordTransferSizes(source.services.fileSystem);
    const targetSizes = recordTransferSizes(targetServices.fileSystem);
    const bytes = await createBackupBytes(source.services, library);
    target = await restoreOnFreshInstall(bytes, { onProgress }, targetServices);
    backupByteCount = bytes.length;
    // The source's last transfer and the target's first are the system dialogs copying the whole file.
    transferSizes = [...sourceSizes.slice(0, -1), ...targetSizes.slice(1)];
  }, 60_000);

  test('a fresh install gets the same data', () => {
    expect(target.library.exportData()).toEqual(source.library.exportData());
  });

  test('a fresh install gets the same photo files', async () => {
    const imageIds = source.library.exportData().images.map(image => image.id);

    const hashes = await Promise.all(
      imageIds.map(id => targetServices.fileSystem.hashFile(target.library.getImagePath(id))),
    );

    expect(hashes).toEqual(imageIds);
  });

  test('no read or write holds more than a small part of the backup', () => {
    expect(Math.max(...transferSizes)).toBeLessThan(backupByteCount / 20);
  });

  test('progress is reported after each photo', () => {
    expect(onProgress.mock.calls).toEqual(
      Array.from({ length: PHOTO_COUNT }, (_, index) => [index + 1, PHOTO_COUNT]),
    );
  });
});
