import { randomFillSync } from 'node:crypto';
import sharp from 'sharp';

const GPS_EXIF = {
  IFD0: { Make: 'TestCamera' },
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
};

/** Red on the left half and blue on the right half. */
function drawHalves(width, height) {
  const leftHalf = { create: { width: width / 2, height, channels: 3, background: 'red' } };
  return sharp({ create: { width, height, channels: 3, background: 'blue' } }).composite([
    { input: leftHalf, left: 0, top: 0 },
  ]);
}

export function createJpeg(width = 400, height = 300, jpegOptions = {}) {
  return drawHalves(width, height).jpeg(jpegOptions).toBuffer();
}

/** A camera file with EXIF orientation 6 and a GPS position. Shown upright, its top half is red. */
export function createRotatedJpeg(width = 4032, height = 3024) {
  return drawHalves(width, height).withExif(GPS_EXIF).withMetadata({ orientation: 6 }).jpeg().toBuffer();
}

/** Noise is the content that compresses worst. */
export function createNoisyJpeg(width, height) {
  const pixels = randomFillSync(Buffer.alloc(width * height * 3));
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 95 })
    .toBuffer();
}

/** A black 100 px square in the middle of a transparent 300 px square. */
export function createTransparentPng() {
  const logo = { create: { width: 100, height: 100, channels: 4, background: 'black' } };
  return sharp({ create: { width: 300, height: 300, channels: 4, background: '#00000000' } })
    .composite([{ input: logo }])
    .png()
    .toBuffer();
}

/** The `ftyp` box that starts every HEIC file, followed by filler. */
export function createHeicBytes() {
  return Buffer.concat([Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), Buffer.alloc(2000, 7)]);
}

export async function readPixel(bytes, left, top) {
  const pixel = await sharp(Buffer.from(bytes)).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel];
}
