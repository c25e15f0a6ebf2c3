import { strFromU8 } from 'fflate';

// Offsets and signatures are those of the zip specification (PKWARE APPNOTE, section 4.3).
const END_RECORD = { signature: 0x06054b50, length: 22, directoryByteCount: 12, directoryOffset: 16 };
const DIRECTORY_RECORD = {
  signature: 0x02014b50,
  length: 46,
  method: 10,
  storedByteCount: 20,
  byteCount: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};
const LOCAL_HEADER = { signature: 0x04034b50, length: 30, nameLength: 26, extraLength: 28 };

export const END_RECORD_LENGTH = END_RECORD.length;
export const LOCAL_HEADER_LENGTH = LOCAL_HEADER.length;

export interface ZipEntry {
  name: string;
  method: number;
  storedByteCount: number;
  /** The size after inflation, as the file claims it. */
  byteCount: number;
  headerOffset: number;
}

interface RecordReader {
  readUint16(offset: number): number;
  readUint32(offset: number): number;
}

/** Returns null unless `bytes` starts with a whole record of this kind. */
function openRecord(bytes: Uint8Array, kind: { signature: number; length: number }): RecordReader | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length < kind.length || view.getUint32(0, true) !== kind.signature) return null;
  return {
    readUint16: offset => view.getUint16(offset, true),
    readUint32: offset => view.getUint32(offset, true),
  };
}

/** Returns the range of the central directory, or null if `bytes` is not an end record. */
export function parseEndRecord(bytes: Uint8Array): { offset: number; byteCount: number } | null {
  const record = openRecord(bytes, END_RECORD);
  if (!record) return null;
  return {
    offset: record.readUint32(END_RECORD.directoryOffset),
    byteCount: record.readUint32(END_RECORD.directoryByteCount),
  };
}

/** Returns the entries of a central directory, or null if it is malformed. */
export function parseDirectory(bytes: Uint8Array): ZipEntry[] | null {
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < bytes.length;) {
    const record = openRecord(bytes.subarray(offset), DIRECTORY_RECORD);
    if (!record) return null;
    const nameStart = offset + DIRECTORY_RECORD.length;
    const nameEnd = nameStart + record.readUint16(DIRECTORY_RECORD.nameLength);
    entries.push({
      name: strFromU8(bytes.subarray(nameStart, nameEnd), true),
      method: record.readUint16(DIRECTORY_RECORD.method),
      storedByteCount: record.readUint32(DIRECTORY_RECORD.storedByteCount),
      byteCount: record.readUint32(DIRECTORY_RECORD.byteCount),
      headerOffset: record.readUint32(DIRECTORY_RECORD.headerOffset),
    });
    offset =
      nameEnd +
      record.readUint16(DIRECTORY_RECORD.extraLength) +
      record.readUint16(DIRECTORY_RECORD.commentLength);
  }
  return entries;
}

/** Returns the distance from an entry's header to its data, or null if `bytes` is not a local header. */
export function parseLocalHeader(bytes: Uint8Array): number | null {
  const record = openRecord(bytes, LOCAL_HEADER);
  if (!record) return null;
  return (
    LOCAL_HEADER.length +
    record.readUint16(LOCAL_HEADER.nameLength) +
    record.readUint16(LOCAL_HEADER.extraLength)
  );
}
