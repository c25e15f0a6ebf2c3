import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { hashBytes } from '../../src/features/backup/backupFormat';
import { saveBackup } from '../../src/features/backup/saveBackup';
import { addTestImage, createNewScreen, createSnapshot, openLibraryWithMenu } from './library';

/** "Dinner" with a full-screen dish photo, published to "Front Bar", which has opening hours. */
export async function openPublishedLibrary(services?) {
  const context = await openLibraryWithMenu(services);
  const { library, menuId, itemId } = context;
  const imageId = await addTestImage(library, context.services.fileSystem, 'steak', id =>
    library.updateItem(menuId, itemId, { imageId: id, fullScreen: true }),
  );
  await context.services.fileSystem.deletePath('/cache/photo-steak.jpg');
  library.addScreen(createNewScreen());
  const days = [1, 2, 3, 4, 5, 6, 7].map(weekday => ({ weekday, open: '18:00', close: '02:00' }));
  library.setSchedule('tv-1', { days, timezone: 'Europe/London' });
  library.recordPublish('tv-1', createSnapshot(library.getMenu(menuId)));
  library.updateSettings({ currency: 'EUR', defaultStyleId: 'neon' });
  return { ...context, imageId };
}

/** Saves a backup and returns the bytes that reached the save dialog. */
export async function createBackupBytes(services, library, options?) {
  let bytes;
  services.documentPicker.saveDocument.mockImplementationOnce(async path => {
    bytes = await services.fileSystem.readBytes(path);
    return 'saved';
  });
  await saveBackup(services, library, options);
  return bytes;
}

/** Repacks a zip, with compression. An entry whose new value is undefined is removed. */
export function replaceEntries(bytes, changes) {
  const entries = Object.entries({ ...unzipSync(bytes), ...changes });
  return zipSync(Object.fromEntries(entries.filter(([, content]) => content !== undefined)));
}

export function readJsonEntry(bytes, name) {
  return JSON.parse(strFromU8(unzipSync(bytes)[name]));
}

export function changeManifest(bytes, changes) {
  const manifest = { ...readJsonEntry(bytes, 'manifest.json'), ...changes };
  return replaceEntries(bytes, { 'manifest.json': strToU8(JSON.stringify(manifest)) });
}

/** Changes fields of library.json and updates its hash in the manifest. */
export function changeLibrary(bytes, changes) {
  const libraryBytes = strToU8(JSON.stringify({ ...readJsonEntry(bytes, 'library.json'), ...changes }));
  const changedBytes = replaceEntries(bytes, { 'library.json': libraryBytes });
  return changeManifest(changedBytes, { librarySha256: hashBytes(libraryBytes) });
}
