import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '../FileSystem';
import { convertPathToUri } from './fileUri';

const { fs } = ReactNativeBlobUtil;

async function readFile(path: string, encoding: 'utf8' | 'base64'): Promise<string> {
  const content: unknown = await fs.readFile(path, encoding);
  // iOS resolves with no value when the read fails or the bytes are not UTF-8.
  if (typeof content !== 'string') throw new Error(`Cannot read ${path} as ${encoding}`);
  return content;
}

async function readBytes(path: string): Promise<Uint8Array> {
  return fromBase64(await readFile(path, 'base64'));
}

/** The library reads no range directly, but it copies one to another file. */
async function readByteRange(path: string, start: number, end: number): Promise<Uint8Array> {
  const slicePath = `${fs.dirs.CacheDir}/slice-${createUuid()}`;
  try {
    await fs.slice(path, slicePath, start, end);
    const bytes = await readBytes(slicePath);
    // iOS ignores a failed write, so a full disk yields a short slice.
    if (bytes.length !== end - start) {
      throw new Error(`Expected bytes ${start} to ${end} of ${path}, read ${bytes.length} bytes`);
    }
    return bytes;
  } finally {
    await deletePath(slicePath);
  }
}

async function deletePath(path: string): Promise<void> {
  try {
    await fs.unlink(path);
  } catch (error) {
    // Android rejects a path that does not exist.
    if (await fs.exists(path)) throw error;
  }
}

async function createDirectory(path: string): Promise<void> {
  try {
    await fs.mkdir(path);
  } catch (error) {
    // Both platforms reject a directory that exists.
    if (!(await fs.isDir(path))) throw error;
  }
}

async function getFileSize(path: string): Promise<number | null> {
  return (await fs.exists(path)) ? (await fs.stat(path)).size : null;
}

async function getFileUri(path: string): Promise<string> {
  // On Android, Skia.Data.fromURI never settles for a missing file.
  if (!(await fs.exists(path))) throw new Error(`No such file: ${path}`);
  return convertPathToUri(path);
}

async function getFreeByteCount(): Promise<number> {
  // iOS reports `free` as a number, and Android `internal_free` as a string.
  const usage = await fs.df();
  return Number(usage.free ?? usage.internal_free);
}

export const nativeFileSystem: FileSystem = {
  documentsDirectory: fs.dirs.DocumentDir,
  cacheDirectory: fs.dirs.CacheDir,
  readText: path => readFile(path, 'utf8'),
  async writeText(path, text) {
    await fs.writeFile(path, text, 'utf8');
  },
  readBytes,
  readByteRange,
  async writeBytes(path, bytes) {
    await fs.writeFile(path, toBase64(bytes), 'base64');
  },
  async appendBytes(path, bytes) {
    await fs.appendFile(path, toBase64(bytes), 'base64');
  },
  async copyFile(sourcePath, destinationPath) {
    await fs.cp(sourcePath, destinationPath);
  },
  async moveFile(sourcePath, destinationPath) {
    await fs.mv(sourcePath, destinationPath);
  },
  deletePath,
  createDirectory,
  listDirectory: path => fs.ls(path),
  getFileSize,
  hashFile: path => fs.hash(path, 'sha256'),
  getFileUri,
  getFreeByteCount,
};
