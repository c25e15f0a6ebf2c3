import { bytesToHex } from '@noble/hashes/utils.js';
import type { FileSystem } from '../../../src/services/FileSystem';
import { device } from '../device';

declare global {
  interface FileSystemFileHandle {
    move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

const FREE_BYTE_COUNT = 8e9;

async function openDirectory(path: string, shouldCreate = false): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, { create: shouldCreate });
  }
  return directory;
}

async function openParent(path: string): Promise<[parent: FileSystemDirectoryHandle, name: string]> {
  const separatorIndex = path.lastIndexOf('/');
  return [await openDirectory(path.slice(0, separatorIndex)), path.slice(separatorIndex + 1)];
}

async function openFile(path: string, shouldCreate = false): Promise<FileSystemFileHandle> {
  const [parent, name] = await openParent(path);
  return parent.getFileHandle(name, { create: shouldCreate });
}

export async function readBlob(path: string): Promise<Blob> {
  return (await openFile(path)).getFile();
}

/** Writes from `position` and keeps the bytes before it. */
async function writeContent(path: string, content: Blob | BufferSource, position = 0): Promise<void> {
  if (device.getState().isStorageFull) throw new Error(`ENOSPC: ${path}`);
  const stream = await (await openFile(path, true)).createWritable({ keepExistingData: position > 0 });
  await stream.write({ type: 'write', position, data: content });
  await stream.close();
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

function getFileSize(path: string): Promise<number | null> {
  return readBlob(path).then(blob => blob.size, ignoreNotFound);
}

async function requireAbsent(path: string): Promise<void> {
  if ((await getFileSize(path)) !== null) throw new Error(`EEXIST: ${path}`);
}

const readBlobBytes = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());

/** Files in the origin private file system, which survives a reload. */
export const browserFileSystem: FileSystem = {
  documentsDirectory: '/documents',
  cacheDirectory: '/cache',
  readText: async path => (await readBlob(path)).text(),
  writeText: (path, text) => writeContent(path, new TextEncoder().encode(text)),
  readBytes: async path => readBlobBytes(await readBlob(path)),
  readByteRange: async (path, start, end) => readBlobBytes((await readBlob(path)).slice(start, end)),
  writeBytes: (path, bytes) => writeContent(path, bytes.slice()),
  appendBytes: async (path, bytes) => writeContent(path, bytes.slice(), (await readBlob(path)).size),
  async copyFile(sourcePath, destinationPath) {
    await requireAbsent(destinationPath);
    await writeContent(destinationPath, await readBlob(sourcePath));
  },
  async moveFile(sourcePath, destinationPath) {
    await requireAbsent(destinationPath);
    await (await openFile(sourcePath)).move(...(await openParent(destinationPath)));
  },
  async deletePath(path) {
    await openParent(path)
      .then(([parent, name]) => parent.removeEntry(name, { recursive: true }))
      .catch(ignoreNotFound);
  },
  createDirectory: async path => void (await openDirectory(path, true)),
  async listDirectory(path) {
    const names: string[] = [];
    for await (const name of (await openDirectory(path)).keys()) names.push(name);
    return names;
  },
  getFileSize,
  async hashFile(path) {
    const content = await (await readBlob(path)).arrayBuffer();
    return bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', content)));
  },
  getFileUri: async path => URL.createObjectURL(await readBlob(path)),
  getFreeByteCount: async () => (device.getState().isStorageFull ? 0 : FREE_BYTE_COUNT),
};

/** Creates the two directories that a phone gives every installed app. */
export async function createAppDirectories(): Promise<void> {
  await browserFileSystem.createDirectory(browserFileSystem.documentsDirectory);
  await browserFileSystem.createDirectory(browserFileSystem.cacheDirectory);
}

/** Stores `content` under a new name in the cache directory and returns its path. */
export async function writeTemporaryFile(content: Blob): Promise<string> {
  const path = `${browserFileSystem.cacheDirectory}/${crypto.randomUUID()}`;
  await writeContent(path, content);
  return path;
}
