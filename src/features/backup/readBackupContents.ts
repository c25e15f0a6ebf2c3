import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import { IMAGE_DIRECTORY } from '../../domain/image';
import { listImageIds } from '../../domain/menuDocument';
import { parseLibraryData, type LibraryData } from '../../store/libraryData';
import { BackupError } from './BackupError';
import {
  BACKUP_VERSION,
  hashBytes,
  LIBRARY_ENTRY_NAME,
  MANIFEST_ENTRY_NAME,
  manifestHeaderSchema,
  manifestSchema,
  MAX_LIBRARY_BYTES,
  MAX_MANIFEST_BYTES,
  type BackupManifest,
} from './backupFormat';
import type { ZipReader } from './openZipReader';

export interface BackupContents {
  createdAt: string;
  data: LibraryData;
}

async function readManifest(zip: ZipReader): Promise<BackupManifest> {
  const text = zip.entryNames.includes(MANIFEST_ENTRY_NAME)
    ? utf8toStringLoose(await zip.readEntry(MANIFEST_ENTRY_NAME, MAX_MANIFEST_BYTES))
    : '';
  const header = v.safeParse(v.pipe(v.string(), v.parseJson(), manifestHeaderSchema), text);
  if (!header.success)
    throw new BackupError('foreign', `${MANIFEST_ENTRY_NAME} is missing or of another format`);
  if (header.output.version > BACKUP_VERSION) {
    throw new BackupError('newerVersion', `version ${header.output.version} is above ${BACKUP_VERSION}`);
  }
  const manifest = v.safeParse(manifestSchema, header.output);
  if (!manifest.success) throw new BackupError('damaged', v.summarize(manifest.issues));
  return manifest.output;
}

async function readLibraryData(zip: ZipReader, expectedSha256: string): Promise<LibraryData> {
  const bytes = await zip.readEntry(LIBRARY_ENTRY_NAME, MAX_LIBRARY_BYTES);
  if (hashBytes(bytes) !== expectedSha256) {
    throw new BackupError('damaged', `${LIBRARY_ENTRY_NAME} does not have the SHA-256 ${expectedSha256}`);
  }
  const result = parseLibraryData(utf8toStringLoose(bytes));
  if (result.status === 'valid') return result.data;
  const failure = result.status === 'newerVersion' ? 'newerVersion' : 'damaged';
  throw new BackupError(failure, `${LIBRARY_ENTRY_NAME} has the status ${result.status}`);
}

/** The zip must hold the two JSON entries and the library's images, each once, and nothing else. */
function checkEntryNames(zip: ZipReader, { images }: LibraryData): void {
  const expectedNames = [
    MANIFEST_ENTRY_NAME,
    LIBRARY_ENTRY_NAME,
    ...images.map(image => image.localPath),
  ].sort();
  // A zip tool that repacks the files adds an entry for their directory.
  const names = zip.entryNames.filter(name => name !== `${IMAGE_DIRECTORY}/`).sort();
  if (names.length !== expectedNames.length || names.some((name, index) => name !== expectedNames[index])) {
    throw new BackupError('damaged', `The entries are not those of a library with ${images.length} images`);
  }
}

/** The library's own schema checks the images of menus, but not those of published snapshots. */
function checkSnapshotImages({ images, snapshots }: LibraryData): void {
  const imageIds = new Set(images.map(image => image.id));
  const missingId = snapshots
    .flatMap(({ payload }) => listImageIds(payload.menu))
    .find(id => !imageIds.has(id));
  if (missingId) throw new BackupError('damaged', `A snapshot refers to the missing image ${missingId}`);
}

/** Reads and validates everything in a backup apart from the bytes of its images. */
export async function readBackupContents(zip: ZipReader): Promise<BackupContents> {
  const { createdAt, librarySha256 } = await readManifest(zip);
  const data = await readLibraryData(zip, librarySha256);
  checkEntryNames(zip, data);
  checkSnapshotImages(data);
  return { createdAt, data };
}
