import { unzipSync } from 'fflate';
import { createBackupBytes, openPublishedLibrary, readJsonEntry } from '../../../test/factories/backups';
import { addTestImage } from '../../../test/factories/library';
import { MAX_BACKUP_BYTES } from './backupFormat';
import { saveBackup } from './saveBackup';

test('a backup is a standard zip of the manifest, the library and the photos', async () => {
  const { services, library, imageId } = await openPublishedLibrary();

  const bytes = await createBackupBytes(services, library);

  expect(Object.keys(unzipSync(bytes))).toEqual(['manifest.json', 'library.json', `images/${imageId}.jpg`]);
});

test('the file is named after the date', async () => {
  const { services, library } = await openPublishedLibrary();

  await createBackupBytes(services, library);

  expect(services.documentPicker.saveDocument.mock.lastCall[0]).toMatch(
    /\/menu-board-backup-2027-01-\d\d\.zip$/,
  );
});

test('a saved backup sets the time of the last backup', async () => {
  const { services, library } = await openPublishedLibrary();

  await createBackupBytes(services, library);

  expect(library.getSettings().lastBackupAt).toBe('2027-01-10T09:41:00.000Z');
});

test.each(['cancelled', 'failed'])('a save dialog that is %s does not count as a backup', async result => {
  const { services, library } = await openPublishedLibrary();
  services.documentPicker.saveDocument.mockResolvedValue(result);

  await expect(saveBackup(services, library)).rejects.toThrow();

  expect(library.getSettings().lastBackupAt).toBeNull();
});

test('no file stays in the cache', async () => {
  const { services, library } = await openPublishedLibrary();

  await createBackupBytes(services, library);

  expect(await services.fileSystem.listDirectory('/cache')).toEqual([]);
});

test('a photo that only undo refers to is left out', async () => {
  const { services, library, menuId, pageId } = await openPublishedLibrary();
  await addTestImage(library, services.fileSystem, 'removed', backgroundImageId =>
    library.updatePage(menuId, pageId, { backgroundImageId }),
  );
  library.updatePage(menuId, pageId, { backgroundImageId: null });

  const bytes = await createBackupBytes(services, library);

  expect(readJsonEntry(bytes, 'library.json').images).toHaveLength(1);
});

test.each([
  ['missing', (fileSystem, path) => fileSystem.deletePath(path)],
  ['altered', (fileSystem, path) => fileSystem.writeText(path, 'other bytes')],
])('a photo whose file is %s is counted as omitted', async (_state, breakFile) => {
  const { services, library, imageId } = await openPublishedLibrary();
  await breakFile(services.fileSystem, library.getImagePath(imageId));
  services.documentPicker.saveDocument.mockResolvedValue('saved');

  expect(await saveBackup(services, library)).toEqual({ omittedImageCount: 1 });
});

test('a full disk is reported before anything is written', async () => {
  const { services, library } = await openPublishedLibrary();
  services.fileSystem.getFreeByteCount = async () => 100;

  await expect(saveBackup(services, library)).rejects.toMatchObject({ failure: 'noSpace' });
});

test('a library that a restore would refuse as too large is not backed up', async () => {
  const { services, library } = await openPublishedLibrary();
  const data = library.exportData();
  await library.replaceData({ ...data, images: [{ ...data.images[0], bytes: MAX_BACKUP_BYTES }] });

  await expect(saveBackup(services, library)).rejects.toMatchObject({ failure: 'tooLarge' });
});

test('an aborted backup opens no save dialog', async () => {
  const { services, library } = await openPublishedLibrary();

  await expect(saveBackup(services, library, { signal: AbortSignal.abort() })).rejects.toThrow('aborted');

  expect(services.documentPicker.saveDocument).not.toHaveBeenCalled();
});
