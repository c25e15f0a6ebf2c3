import { strFromU8 } from 'fflate';
import { hasJpegSignature, type StoredImage } from '../../domain/image';
import { deleteTemporaryPath } from '../../services/deleteTemporaryPath';
import type { FileSystem } from '../../services/FileSystem';
import { BackupError } from './BackupError';
import { MANIFEST_ENTRY_NAME, MAX_BACKUP_BYTES, MAX_IMAGE_BYTES } from './backupFormat';
import { sumImageBytes } from './backupImages';
import { createWorkingDirectory } from './createWorkingDirectory';
import { openZipReader, type ZipReader } from './openZipReader';
import { processInSequence, type ProgressOptions } from './processInSequence';
import { readBackupContents, type BackupContents } from './readBackupContents';
import { LOCAL_HEADER_LENGTH } from './zipRecords';

/** A backup that has passed every check. Its images wait in `directory`, each named by its id. */
export interface StagedBackup extends BackupContents {
  directory: string;
}

/** The manifest is written first, so its name identifies a backup whose end is missing. */
async function startsWithManifest(fileSystem: FileSystem, path: string, fileSize: number): Promise<boolean> {
  const nameEnd = LOCAL_HEADER_LENGTH + MANIFEST_ENTRY_NAME.length;
  if (fileSize < nameEnd) return false;
  const nameBytes = await fileSystem.readByteRange(path, LOCAL_HEADER_LENGTH, nameEnd);
  return strFromU8(nameBytes, true) === MANIFEST_ENTRY_NAME;
}

async function openBackupFile(fileSystem: FileSystem, path: string): Promise<ZipReader> {
  const fileSize = (await fileSystem.getFileSize(path)) ?? 0;
  if (fileSize > MAX_BACKUP_BYTES) throw new BackupError('tooLarge', `${path} is ${fileSize} bytes long`);
  const zip = await openZipReader(fileSystem, path, fileSize);
  if (zip) return zip;
  const failure = (await startsWithManifest(fileSystem, path, fileSize)) ? 'damaged' : 'foreign';
  throw new BackupError(failure, `${path} has no valid central directory`);
}

async function extractImage(
  fileSystem: FileSystem,
  zip: ZipReader,
  image: StoredImage,
  outputPath: string,
): Promise<void> {
  const bytes = await zip.readEntry(image.localPath, MAX_IMAGE_BYTES);
  if (bytes.length !== image.bytes || !hasJpegSignature(bytes)) {
    throw new BackupError('damaged', `${image.localPath} is not a JPEG of ${image.bytes} bytes`);
  }
  await fileSystem.writeBytes(outputPath, bytes);
  if ((await fileSystem.hashFile(outputPath)) !== image.id) {
    throw new BackupError('damaged', `${image.localPath} does not have the SHA-256 of its name`);
  }
}

/** Validates the whole file at `path` and changes nothing outside the cache directory. */
export async function stageBackup(
  fileSystem: FileSystem,
  path: string,
  options: ProgressOptions = {},
): Promise<StagedBackup> {
  const zip = await openBackupFile(fileSystem, path);
  const contents = await readBackupContents(zip);
  const byteCount = sumImageBytes(contents.data.images);
  if (byteCount > MAX_BACKUP_BYTES) throw new BackupError('tooLarge', `The images total ${byteCount} bytes`);

  const directory = await createWorkingDirectory(fileSystem, 'backup-staging', byteCount);
  try {
    await processInSequence(contents.data.images, options, image =>
      extractImage(fileSystem, zip, image, `${directory}/${image.id}`),
    );
    return { ...contents, directory };
  } catch (error) {
    await deleteTemporaryPath(fileSystem, directory);
    throw error;
  }
}
