import { hasJpegSignature } from '../../domain/image';
import type { FileSystem } from '../../services/FileSystem';
import { PhotoError } from './PhotoError';
import { readImageSize } from './skiaImages';
import { isCompleteJpeg } from './stripJpegMetadata';

/** The picker has already scaled most photos down, so only an unusual file comes near these limits. */
export const MAX_SOURCE_BYTE_COUNT = 40_000_000;
const MAX_SOURCE_PIXEL_COUNT = 64_000_000;

const PNG_NAME_OFFSET = 1;
/** HEIC and AVIF files start with a four-byte length and the box type `ftyp`. */
const BOX_TYPE_OFFSET = 4;

function hasTextAt(bytes: Uint8Array, offset: number, text: string): boolean {
  return String.fromCharCode(...bytes.subarray(offset, offset + text.length)) === text;
}

function hasPngEndChunk(bytes: Uint8Array): boolean {
  const firstByte = 'I'.charCodeAt(0);
  return bytes.findLastIndex((byte, index) => byte === firstByte && hasTextAt(bytes, index, 'IEND')) !== -1;
}

/** Decoders fill the missing part of a truncated file with gray and report no error. */
function isTruncated(bytes: Uint8Array): boolean {
  if (hasJpegSignature(bytes)) return !isCompleteJpeg(bytes);
  return hasTextAt(bytes, PNG_NAME_OFFSET, 'PNG') && !hasPngEndChunk(bytes);
}

/**
 * Returns the bytes of a file that is safe to compress, and throws a `PhotoError` for any other.
 * On iOS the compressor crashes the app on input that it cannot decode.
 */
export async function readPickedPhoto(fileSystem: FileSystem, path: string): Promise<Uint8Array> {
  const byteCount = (await fileSystem.getFileSize(path)) ?? 0;
  if (byteCount === 0) throw new PhotoError('unreadable', `${path} is missing or empty`);
  if (byteCount > MAX_SOURCE_BYTE_COUNT) throw new PhotoError('tooLarge', `${path} has ${byteCount} bytes`);

  const bytes = await fileSystem.readBytes(path);
  if (hasTextAt(bytes, BOX_TYPE_OFFSET, 'ftyp')) {
    throw new PhotoError('unsupportedFormat', `${path} is an ISO base media file, such as HEIC`);
  }
  if (isTruncated(bytes)) throw new PhotoError('unreadable', `${path} is truncated`);

  const { width, height } = readImageSize(bytes);
  if (width * height > MAX_SOURCE_PIXEL_COUNT) {
    throw new PhotoError('tooLarge', `${path} has ${width} x ${height} pixels`);
  }
  return bytes;
}
