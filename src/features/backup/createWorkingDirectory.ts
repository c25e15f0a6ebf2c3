import type { FileSystem } from '../../services/FileSystem';
import { BackupError } from './BackupError';

/** Creates an empty cache directory, once the disk has room for `requiredByteCount`, and returns its path. */
export async function createWorkingDirectory(
  fileSystem: FileSystem,
  name: string,
  requiredByteCount: number,
): Promise<string> {
  const directory = `${fileSystem.cacheDirectory}/${name}`;
  // Removes what an operation left behind when the app was killed.
  await fileSystem.deletePath(directory);
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new BackupError('noSpace', `requiredByteCount is ${requiredByteCount}, free: ${freeByteCount}`);
  }
  await fileSystem.createDirectory(directory);
  return directory;
}
