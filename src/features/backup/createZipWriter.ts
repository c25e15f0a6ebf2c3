import { concatBytes } from '@noble/hashes/utils.js';
import { Zip, ZipPassThrough } from 'fflate';
import type { FileSystem } from '../../services/FileSystem';

/** Calls must not overlap. */
interface ZipWriter {
  /** Stores `bytes` without compression, and resolves once they are on disk. */
  addEntry(name: string, bytes: Uint8Array): Promise<void>;
  /** Writes the central directory, without which the file is not a zip. */
  finishZip(): Promise<void>;
}

export async function createZipWriter(fileSystem: FileSystem, path: string): Promise<ZipWriter> {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  const flushChunks = (): Promise<void> =>
    fileSystem.appendBytes(path, concatBytes(...pendingChunks.splice(0)));

  await fileSystem.writeText(path, '');
  return {
    addEntry(name, bytes) {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      entry.push(bytes, true);
      return flushChunks();
    },
    finishZip() {
      zip.end();
      return flushChunks();
    },
  };
}
