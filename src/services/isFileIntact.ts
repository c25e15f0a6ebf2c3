import type { FileSystem } from './FileSystem';

/** Returns whether the file exists and has the SHA-256 `expectedHash`. */
export async function isFileIntact(
  fileSystem: FileSystem,
  path: string,
  expectedHash: string,
): Promise<boolean> {
  return (await fileSystem.getFileSize(path)) !== null && (await fileSystem.hashFile(path)) === expectedHash;
}
