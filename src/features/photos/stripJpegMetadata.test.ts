import fc from 'fast-check';
import sharp from 'sharp';
import { createJpeg, createRotatedJpeg } from '../../../test/factories/photos';
import { isCompleteJpeg, stripJpegMetadata } from './stripJpegMetadata';

const stripToBuffer = bytes => Buffer.from(stripJpegMetadata(bytes));

test('EXIF and XMP are removed', async () => {
  const xmp = '<x:xmpmeta xmlns:x="adobe:ns:meta/">GPSLatitude</x:xmpmeta>';
  const input = await sharp(await createRotatedJpeg(40, 30))
    .keepExif()
    .withXmp(xmp)
    .toBuffer();

  const metadata = await sharp(stripToBuffer(input)).metadata();

  expect([metadata.exif, metadata.xmp]).toEqual([undefined, undefined]);
});

test('a second image after the end marker is removed', async () => {
  const image = await createJpeg();

  expect(stripToBuffer(Buffer.concat([image, await createRotatedJpeg(40, 30)]))).toEqual(image);
});

test('the color profile is kept', async () => {
  const input = await sharp(await createJpeg())
    .withIccProfile('p3')
    .toBuffer();

  expect((await sharp(stripToBuffer(input)).metadata()).icc).toEqual((await sharp(input).metadata()).icc);
});

test('the pixels do not change', async () => {
  const input = await createRotatedJpeg(40, 30);

  const pixels = await sharp(stripToBuffer(input)).raw().toBuffer();

  expect(pixels).toEqual(await sharp(input).raw().toBuffer());
});

test('no proper prefix of a JPEG is complete', async () => {
  const bytes = await createJpeg(16, 16, { progressive: true });

  const completeLengths = [...bytes.keys()].filter(length => isCompleteJpeg(bytes.subarray(0, length)));

  expect(completeLengths).toEqual([]);
});

test('arbitrary bytes without an end marker are never complete', () => {
  const tails = fc.array(fc.constantFrom(0, 1, 2, 0xd0, 0xda, 0xe1, 0xff));

  fc.assert(
    fc.property(tails, tail => !isCompleteJpeg(Uint8Array.of(0xff, 0xd8, 0xff, ...tail))),
    { seed: 1, numRuns: 1000 },
  );
});
