import { concatBytes } from '@noble/hashes/utils.js';
import { hasJpegSignature } from '../../domain/image';

const MARKER_PREFIX = 0xff;
const MARKER_LENGTH = 2;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const FIRST_RESTART = 0xd0;
const LAST_RESTART = 0xd7;
const COMMENT = 0xfe;
const APP1 = 0xe1;
const APP2 = 0xe2;
const APP14 = 0xee;
const APP15 = 0xef;
const ICC_IDENTIFIER = 'ICC_PROFILE';
const IDENTIFIER_OFFSET = 4;

/** Returns the offset of the first marker after the entropy-coded data at `offset`, or -1. */
function findScanEnd(bytes: Uint8Array, offset: number): number {
  let index = bytes.indexOf(MARKER_PREFIX, offset);
  while (index !== -1) {
    const nextByte = bytes[index + 1] ?? 0;
    const isScanData = nextByte === 0 || (nextByte >= FIRST_RESTART && nextByte <= LAST_RESTART);
    if (!isScanData) return index;
    index = bytes.indexOf(MARKER_PREFIX, index + MARKER_LENGTH);
  }
  return -1;
}

/** Returns the segments up to the end-of-image marker, or null if `bytes` is truncated or malformed. */
function splitSegments(bytes: Uint8Array): Uint8Array[] | null {
  const segments = [bytes.subarray(0, MARKER_LENGTH)];
  let offset = MARKER_LENGTH;
  while (bytes[offset] === MARKER_PREFIX) {
    const marker = bytes[offset + 1];
    if (marker === END_OF_IMAGE) return [...segments, bytes.subarray(offset, offset + MARKER_LENGTH)];
    if (marker === MARKER_PREFIX) {
      // Any number of fill bytes may precede a marker.
      offset += 1;
      continue;
    }
    const payloadEnd = offset + MARKER_LENGTH + (bytes[offset + 2] ?? 0) * 0x100 + (bytes[offset + 3] ?? 0);
    const end = marker === START_OF_SCAN ? findScanEnd(bytes, payloadEnd) : payloadEnd;
    segments.push(bytes.subarray(offset, end));
    offset = end;
  }
  return null;
}

function isMetadata(segment: Uint8Array): boolean {
  const marker = segment[1] ?? 0;
  if (marker === APP2) {
    const identifier = segment.subarray(IDENTIFIER_OFFSET, IDENTIFIER_OFFSET + ICC_IDENTIFIER.length);
    return String.fromCharCode(...identifier) !== ICC_IDENTIFIER;
  }
  // APP14 holds the color transform, without which some files decode with wrong colors.
  return marker === COMMENT || (marker >= APP1 && marker <= APP15 && marker !== APP14);
}

export function isCompleteJpeg(bytes: Uint8Array): boolean {
  return hasJpegSignature(bytes) && splitSegments(bytes) !== null;
}

/**
 * Returns the JPEG without EXIF, XMP, comments and data after its end, and with its color profile.
 * The orientation tag goes too, so the pixels must be upright. Throws unless `bytes` is a complete JPEG.
 */
export function stripJpegMetadata(bytes: Uint8Array): Uint8Array {
  const segments = hasJpegSignature(bytes) ? splitSegments(bytes) : null;
  if (segments === null) throw new Error(`bytes must be a complete JPEG, received ${bytes.length} bytes`);

  return concatBytes(...segments.filter(segment => !isMetadata(segment)));
}
