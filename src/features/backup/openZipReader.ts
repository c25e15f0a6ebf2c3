// fflate's streaming `Unzip` finds the end of a streamed entry by searching its data for a zip signature. About
// one in 3,000 photos of 500 KB contains such bytes, so this reader takes the sizes from the central directory.
import { concatBytes } from '@noble/hashes/utils.js';
import { Inflate } from 'fflate';
import type { FileSystem } from '../../services/FileSystem';
import { BackupError } from './BackupError';
import {
  END_RECORD_LENGTH,
  LOCAL_HEADER_LENGTH,
  parseDirectory,
  parseEndRecord,
  parseLocalHeader,
  type ZipEntry,
} from './zipRecords';

const STORED_METHOD = 0;
const MAX_DIRECTORY_BYTES = 8_000_000;

/** Deflate expands at most about 1,000 times, so one chunk overshoots a declared size by 4 MB at most. */
const INFLATE_CHUNK_BYTES = 4096;

export interface ZipReader {
  entryNames: string[];
  /** Rejects, without reading or inflating the rest, an entry that is longer than `maxByteCount`. */
  readEntry(name: string, maxByteCount: number): Promise<Uint8Array>;
}

/** Stops as soon as the output exceeds the declared size. Returns null for invalid data. */
function inflateEntry(storedBytes: Uint8Array, declaredByteCount: number): Uint8Array | null {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const inflater = new Inflate(chunk => {
    chunks.push(chunk);
    byteCount += chunk.length;
  });
  try {
    for (let start = 0; start < storedBytes.length; start += INFLATE_CHUNK_BYTES) {
      const end = start + INFLATE_CHUNK_BYTES;
      inflater.push(storedBytes.subarray(start, end), end >= storedBytes.length);
      if (byteCount > declaredByteCount) return null;
    }
  } catch {
    return null;
  }
  return concatBytes(...chunks);
}

/** Returns null if the file does not end with a central directory. */
export async function openZipReader(
  fileSystem: FileSystem,
  path: string,
  fileSize: number,
): Promise<ZipReader | null> {
  function readRange(start: number, byteCount: number): Promise<Uint8Array> {
    if (start + byteCount > fileSize) {
      throw new BackupError(
        'damaged',
        `${byteCount} bytes at ${start} lie outside the ${fileSize}-byte file`,
      );
    }
    return fileSystem.readByteRange(path, start, start + byteCount);
  }

  async function readEntries(): Promise<ZipEntry[] | null> {
    if (fileSize < END_RECORD_LENGTH) return null;
    const directory = parseEndRecord(await readRange(fileSize - END_RECORD_LENGTH, END_RECORD_LENGTH));
    if (!directory || directory.byteCount > MAX_DIRECTORY_BYTES) return null;
    return parseDirectory(await readRange(directory.offset, directory.byteCount));
  }

  const entries = await readEntries();
  if (!entries) return null;
  const entriesByName = new Map(entries.map(entry => [entry.name, entry]));

  async function readEntry(name: string, maxByteCount: number): Promise<Uint8Array> {
    const entry = entriesByName.get(name);
    if (!entry) throw new BackupError('damaged', `${path} has no entry ${name}`);
    const { method, storedByteCount, byteCount, headerOffset } = entry;
    if (Math.max(byteCount, storedByteCount) > maxByteCount) {
      throw new BackupError('damaged', `${name} is longer than maxByteCount ${maxByteCount}`);
    }
    const headerLength = parseLocalHeader(await readRange(headerOffset, LOCAL_HEADER_LENGTH));
    if (headerLength === null) throw new BackupError('damaged', `${name} has no header at ${headerOffset}`);
    const storedBytes = await readRange(headerOffset + headerLength, storedByteCount);
    const bytes = method === STORED_METHOD ? storedBytes : inflateEntry(storedBytes, byteCount);
    if (bytes?.length !== byteCount)
      throw new BackupError('damaged', `${name} is not ${byteCount} bytes long`);
    return bytes;
  }

  return { entryNames: entries.map(entry => entry.name), readEntry };
}
