import { subtle } from 'node:crypto';
import { constants, existsSync, mkdirSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FileSystem } from '../../src/services/FileSystem';

async function readByteRange(path: string, start: number, end: number): Promise<Uint8Array> {
  const file = await fs.open(path);
  try {
    const bytes = new Uint8Array(end - start);
    await file.read(bytes, 0, bytes.length, start);
    return bytes;
  } finally {
    await file.close();
  }
}

/** Creates a `FileSystem` whose documents and cache directories lie in `rootDirectory`. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const documentsDirectory = join(rootDirectory, 'documents');
  const cacheDirectory = join(rootDirectory, 'cache');
  mkdirSync(documentsDirectory, { recursive: true });
  mkdirSync(cacheDirectory, { recursive: true });

  return {
    documentsDirectory,
    cacheDirectory,
    readText: path => fs.readFile(path, 'utf8'),
    writeText: (path, text) => fs.writeFile(path, text),
    readBytes: path => fs.readFile(path),
    readByteRange,
    writeBytes: (path, bytes) => fs.writeFile(path, bytes),
    appendBytes: (path, bytes) => fs.appendFile(path, bytes),
    copyFile: (sourcePath, destinationPath) =>
      fs.copyFile(sourcePath, destinationPath, constants.COPYFILE_EXCL),
    async moveFile(sourcePath, destinationPath) {
      if (existsSync(destinationPath)) throw new Error(`destinationPath exists: ${destinationPath}`);
      await fs.rename(sourcePath, destinationPath);
    },
    deletePath: path => fs.rm(path, { recursive: true, force: true }),
    async createDirectory(path) {
      await fs.mkdir(path, { recursive: true });
    },
    listDirectory: path => fs.readdir(path),
    getFileSize: async path => (existsSync(path) ? (await fs.stat(path)).size : null),
    async hashFile(path) {
      // `subtle` hashes off the JavaScript thread, as the native adapter does.
      return Buffer.from(await subtle.digest('SHA-256', await fs.readFile(path))).toString('hex');
    },
    getFileUri: async path => pathToFileURL(path).href,
    async getFreeByteCount() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
