import type { FileSystem } from './FileSystem';

/** Never rejects: a file left in the cache must not fail a finished operation, and the system clears it later. */
export function deleteTemporaryPath(fileSystem: FileSystem, path: string): Promise<void> {
  return fileSystem.deletePath(path).catch(() => undefined);
}
