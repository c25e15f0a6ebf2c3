import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { DateTime } from 'luxon';
import type { StoredImage } from '../../domain/image';
import { formatTimestamp } from '../../domain/primitives';
import { deleteTemporaryPath } from '../../services/deleteTemporaryPath';
import type { FileSystem } from '../../services/FileSystem';
import { isFileIntact } from '../../services/isFileIntact';
import type { Services } from '../../services/Services';
import type { Library } from '../../store/Library';
import { serializeLibraryData, type LibraryData } from '../../store/libraryData';
import { BackupError } from './BackupError';
import {
  BACKUP_FORMAT,
  BACKUP_MIME_TYPE,
  BACKUP_VERSION,
  hashBytes,
  LIBRARY_ENTRY_NAME,
  MANIFEST_ENTRY_NAME,
  MAX_BACKUP_BYTES,
  MAX_LIBRARY_BYTES,
  MAX_MANIFEST_BYTES,
  type BackupManifest,
} from './backupFormat';
import { listUsedImages, sumImageBytes } from './backupImages';
import { createWorkingDirectory } from './createWorkingDirectory';
import { createZipWriter } from './createZipWriter';
import { processInSequence, type ProgressOptions } from './processInSequence';
import { selectBackupData } from './selectBackupData';

/** An upper bound on a photo's two headers and its data descriptor. */
const ENTRY_OVERHEAD_BYTES = 300;

type BackupServices = Pick<Services, 'clock' | 'documentPicker' | 'fileSystem'>;

/** Leaves out a photo whose file is missing or altered, because a restore would refuse the whole backup. */
async function findIntactImageIds(
  fileSystem: FileSystem,
  library: Library,
  images: StoredImage[],
): Promise<Set<string>> {
  const intactIds = new Set<string>();
  for (const { id } of images) {
    if (await isFileIntact(fileSystem, library.getImagePath(id), id)) intactIds.add(id);
  }
  return intactIds;
}

async function exportBackupFile(
  { documentPicker, fileSystem }: BackupServices,
  library: Library,
  { data, createdAt }: { data: LibraryData; createdAt: string },
  options: ProgressOptions,
): Promise<void> {
  const libraryBytes = utf8fromStringLoose(serializeLibraryData(data));
  const manifest: BackupManifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    librarySha256: hashBytes(libraryBytes),
  };
  const imageByteCount = sumImageBytes(data.images) + data.images.length * ENTRY_OVERHEAD_BYTES;
  const byteCount = MAX_MANIFEST_BYTES + libraryBytes.length + imageByteCount;
  if (byteCount > MAX_BACKUP_BYTES || libraryBytes.length > MAX_LIBRARY_BYTES) {
    throw new BackupError(
      'tooLarge',
      `The backup needs ${byteCount} bytes, ${libraryBytes.length} for the library`,
    );
  }

  const directory = await createWorkingDirectory(fileSystem, 'backup-output', byteCount);
  const path = `${directory}/menu-board-backup-${DateTime.fromISO(createdAt).toISODate()}.zip`;
  try {
    const zip = await createZipWriter(fileSystem, path);
    await zip.addEntry(MANIFEST_ENTRY_NAME, utf8fromStringLoose(JSON.stringify(manifest)));
    await zip.addEntry(LIBRARY_ENTRY_NAME, libraryBytes);
    await processInSequence(data.images, options, async ({ id, localPath }) =>
      zip.addEntry(localPath, await fileSystem.readBytes(library.getImagePath(id))),
    );
    await zip.finishZip();

    const result = await documentPicker.saveDocument(path, BACKUP_MIME_TYPE);
    if (result === 'cancelled') throw new BackupError('cancelled', 'The save dialog was dismissed');
    if (result === 'failed') throw new Error(`saveDocument failed for ${path}`);
  } finally {
    await deleteTemporaryPath(fileSystem, directory);
  }
}

/** Writes the backup and lets the owner choose where it goes. Resolves with the number of omitted photos. */
export async function saveBackup(
  services: BackupServices,
  library: Library,
  options: ProgressOptions = {},
): Promise<{ omittedImageCount: number }> {
  const createdAt = formatTimestamp(services.clock.getTime());
  const libraryData = library.exportData();
  const images = listUsedImages(libraryData);
  const releaseImages = library.retainImages(images.map(image => image.id));
  try {
    const imageIds = await findIntactImageIds(services.fileSystem, library, images);
    const settings = { ...libraryData.settings, lastBackupAt: createdAt };
    const data = selectBackupData({ ...libraryData, settings }, imageIds);
    await exportBackupFile(services, library, { data, createdAt }, options);
    library.updateSettings({ lastBackupAt: createdAt });
    return { omittedImageCount: images.length - imageIds.size };
  } finally {
    releaseImages();
  }
}
