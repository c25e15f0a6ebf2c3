import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import {
  changeLibrary,
  changeManifest,
  createBackupBytes,
  openPublishedLibrary,
  replaceEntries,
} from '../../../test/factories/backups';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { provideDocument } from '../../../test/support/provideDocument';
import { BackupError } from './BackupError';
import { hashBytes, MAX_BACKUP_BYTES, MAX_IMAGE_BYTES } from './backupFormat';
import { pickBackup } from './pickBackup';

let backup;
let libraryData;
let imageName;

beforeAll(async () => {
  const { services, library, imageId } = await openPublishedLibrary();
  backup = await createBackupBytes(services, library);
  libraryData = library.exportData();
  imageName = `images/${imageId}.jpg`;
});

async function pickBytes(bytes, services = createFakeServices()) {
  await provideDocument(services, 'backup.zip', bytes);
  return pickBackup(services);
}

function addImage(content, byteCount = content.length) {
  const id = hashBytes(content);
  const image = { id, sha256: id, localPath: `images/${id}.jpg`, width: 4, height: 3, bytes: byteCount };
  const bytes = changeLibrary(backup, { images: [...libraryData.images, image] });
  return replaceEntries(bytes, { [image.localPath]: content });
}

function createJpegBytes(byteCount) {
  const bytes = new Uint8Array(byteCount);
  bytes.set([0xff, 0xd8, 0xff]);
  return bytes;
}

/** Overwrites the inflated size that the central directory declares for the last entry. */
function declareLastEntrySize(bytes, byteCount) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(byteCount, buffer.lastIndexOf('PK\x01\x02') + 24);
  return buffer;
}

test('a backup that a zip tool has repacked is accepted', async () => {
  const { data } = await pickBytes(replaceEntries(backup, { 'images/': new Uint8Array() }));

  expect(data).toEqual(libraryData);
});

test.each([
  ['an empty file', () => new Uint8Array()],
  ['a text file', () => strToU8('Flat white 3.50\n'.repeat(20))],
  ['an empty zip', () => zipSync({})],
  ['a zip of other files', () => zipSync({ 'word/document.xml': strToU8('<xml/>') })],
  ["a zip with another app's manifest", () => zipSync({ 'manifest.json': strToU8('{"version":2}') })],
])('%s is foreign', async (_name, createBytes) => {
  await expect(pickBytes(createBytes())).rejects.toMatchObject({ failure: 'foreign' });
});

test.each([
  ['backup format', () => changeManifest(backup, { version: 2, librarySha256: undefined })],
  ['library format', () => changeLibrary(backup, { formatVersion: 99 })],
])('a newer %s is refused as newer', async (_name, createBytes) => {
  await expect(pickBytes(createBytes())).rejects.toMatchObject({ failure: 'newerVersion' });
});

test.each([
  ['lacks its last byte', () => backup.subarray(0, -1)],
  ['lacks its second half', () => backup.subarray(0, backup.length / 2)],
  ['has no valid date', () => changeManifest(backup, { createdAt: 'Sunday' })],
  ['lacks the library', () => replaceEntries(backup, { 'library.json': undefined })],
  ['has a library with another hash', () => changeManifest(backup, { librarySha256: '0'.repeat(64) })],
  ['has an invalid library', () => changeLibrary(backup, { menus: [{ name: 'Dinner' }] })],
  ['lacks a photo', () => replaceEntries(backup, { [imageName]: undefined })],
  [
    'has an altered photo',
    () => replaceEntries(backup, { [imageName]: unzipSync(backup)[imageName].fill(0, 3) }),
  ],
  ['has a photo that is not a JPEG', () => addImage(strToU8('<html>'))],
  ['has a photo over the size limit', () => addImage(createJpegBytes(MAX_IMAGE_BYTES + 1))],
  ['understates the size of a photo', () => addImage(createJpegBytes(1000), 10)],
  [
    'has an entry that inflates past its size',
    () => declareLastEntrySize(addImage(createJpegBytes(9e6), 10), 10),
  ],
  [
    'has an entry outside its directory',
    () => replaceEntries(backup, { '../library/library-9.json': strToU8('{}') }),
  ],
  [
    "lacks a snapshot's photo",
    () =>
      replaceEntries(changeLibrary(backup, { images: [], menus: [], screens: [] }), {
        [imageName]: undefined,
      }),
  ],
])('a backup that %s is damaged', async (_fault, createBytes) => {
  await expect(pickBytes(createBytes())).rejects.toMatchObject({ failure: 'damaged' });
});

test('a backup whose photos total more than the limit is too large', async () => {
  const bytes = addImage(createJpegBytes(10), MAX_BACKUP_BYTES);

  await expect(pickBytes(bytes)).rejects.toMatchObject({ failure: 'tooLarge' });
});

test('a file over the limit whose size the picker did not know is too large', async () => {
  const services = createFakeServices();
  services.fileSystem.getFileSize = async () => MAX_BACKUP_BYTES + 1;

  await expect(pickBytes(backup, services)).rejects.toMatchObject({ failure: 'tooLarge' });
});

test('a backup that does not fit on the disk is refused', async () => {
  const services = createFakeServices();
  services.fileSystem.getFreeByteCount = async () => 1;

  await expect(pickBytes(backup, services)).rejects.toMatchObject({ failure: 'noSpace' });
});

test('a refused backup leaves no file', async () => {
  const services = createFakeServices();

  await expect(pickBytes(addImage(strToU8('<html>')), services)).rejects.toThrow();

  expect([...services.fileSystem.files.keys()]).toEqual([]);
});

test('a backup with any one byte changed is refused, or still holds the same library', async () => {
  const property = fc.asyncProperty(
    fc.nat(backup.length - 1),
    fc.integer({ min: 1, max: 255 }),
    async (index, mask) => {
      const bytes = backup.with(index, backup[index] ^ mask);

      const result = await pickBytes(bytes).catch(error => error);

      if (!(result instanceof BackupError)) expect(result.data).toEqual(libraryData);
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 1000 });
});
