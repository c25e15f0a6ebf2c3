import { createHash } from 'node:crypto';
import { posix } from 'node:path';

/** A `FileSystem` as strict as a phone's: parents must exist, and copy and move never replace a file. */
export function createMemoryFileSystem() {
  const files = new Map<string, Buffer>();
  const directories = new Set(['/', '/documents', '/cache']);

  function readFile(path) {
    if (!files.has(path)) throw new Error(`ENOENT: ${path}`);
    return files.get(path);
  }

  function requireDirectory(path) {
    if (!directories.has(path)) throw new Error(`ENOENT: ${path}`);
  }

  function writeFile(path, content) {
    requireDirectory(posix.dirname(path));
    files.set(path, Buffer.from(content));
  }

  function copyFile(sourcePath, destinationPath) {
    if (files.has(destinationPath)) throw new Error(`EEXIST: ${destinationPath}`);
    writeFile(destinationPath, readFile(sourcePath));
  }

  const listAllPaths = () => [...files.keys(), ...directories];

  return {
    files,
    documentsDirectory: '/documents',
    cacheDirectory: '/cache',
    readText: async path => readFile(path).toString('utf8'),
    writeText: async (path, text) => writeFile(path, text),
    readBytes: async path => new Uint8Array(readFile(path)),
    readByteRange: async (path, start, end) => new Uint8Array(readFile(path).subarray(start, end)),
    writeBytes: async (path, bytes) => writeFile(path, bytes),
    appendBytes: async (path, bytes) => writeFile(path, Buffer.concat([readFile(path), bytes])),
    copyFile: async (sourcePath, destinationPath) => copyFile(sourcePath, destinationPath),
    async moveFile(sourcePath, destinationPath) {
      copyFile(sourcePath, destinationPath);
      files.delete(sourcePath);
    },
    async deletePath(path) {
      for (const entry of listAllPaths().filter(entry => entry === path || entry.startsWith(`${path}/`))) {
        files.delete(entry);
        directories.delete(entry);
      }
    },
    async createDirectory(path) {
      for (let entry = path; !directories.has(entry); entry = posix.dirname(entry)) directories.add(entry);
    },
    async listDirectory(path) {
      requireDirectory(path);
      return listAllPaths()
        .filter(entry => posix.dirname(entry) === path)
        .map(entry => posix.basename(entry));
    },
    getFileSize: async path => files.get(path)?.length ?? null,
    hashFile: async path => createHash('sha256').update(readFile(path)).digest('hex'),
    getFileUri: async path => `data:image/jpeg;base64,${readFile(path).toString('base64')}`,
    getFreeByteCount: async () => 10 ** 10,
  };
}
