import sharp from 'sharp';
import {
  createHeicBytes,
  createJpeg,
  createNoisyJpeg,
  createRotatedJpeg,
  createTransparentPng,
  readPixel,
} from '../../../test/factories/photos';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { createSharpImageCompressor } from '../../../test/fakes/createSharpImageCompressor';
import { COMPRESSION_STEPS, MAX_PHOTO_BYTE_COUNT } from './compressPhoto';
import { importPhoto } from './importPhoto';
import { MAX_SOURCE_BYTE_COUNT } from './readPickedPhoto';

const PICKED_PATH = '/cache/picked.jpg';

function createServices(pickedBytes) {
  const services = createFakeServices();
  services.fileSystem.files.set(PICKED_PATH, pickedBytes);
  services.photoPicker.pickPhoto.mockResolvedValue({ status: 'picked', path: PICKED_PATH });
  return { ...services, imageCompressor: createSharpImageCompressor(services.fileSystem) };
}

async function runImport(services) {
  const stored = {};
  const fractions = [];
  const result = await importPhoto(services, {
    onProgress: fraction => fractions.push(fraction),
    async storeJpeg({ path, ...size }) {
      Object.assign(stored, { bytes: services.fileSystem.files.get(path), size });
    },
  });
  return { result, fractions, ...stored };
}

const isRed = ([red, , blue]) => red > 200 && blue < 50;

describe('a 4032 x 3024 JPEG with EXIF orientation 6', () => {
  let bytes, size;

  beforeAll(async () => {
    ({ bytes, size } = await runImport(createServices(await createRotatedJpeg())));
  });

  test('is stored as a 1440 x 1920 JPEG', async () => {
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 1440, height: 1920 });
    expect(size).toEqual({ width: 1440, height: 1920 });
  });

  test('is upright', async () => {
    expect([await readPixel(bytes, 1400, 40), await readPixel(bytes, 40, 1880)].map(isRed)).toEqual([
      true,
      false,
    ]);
  });

  test('has no EXIF', async () => {
    expect((await sharp(bytes).metadata()).exif).toBeUndefined();
  });
});

describe('a rotated JPEG that the compressor returns unchanged', () => {
  let bytes, size;

  beforeAll(async () => {
    const services = createServices(await createRotatedJpeg(400, 300));
    services.imageCompressor.compressImage.mockResolvedValue(PICKED_PATH);

    ({ bytes, size } = await runImport(services));
  });

  test('is stored upright', async () => {
    expect(size).toEqual({ width: 300, height: 400 });
    expect([await readPixel(bytes, 290, 10), await readPixel(bytes, 10, 390)].map(isRed)).toEqual([
      true,
      false,
    ]);
  });

  test('has no EXIF', async () => {
    expect((await sharp(bytes).metadata()).exif).toBeUndefined();
  });
});

test('a black logo on a transparent PNG is flattened on white', async () => {
  const { bytes } = await runImport(createServices(await createTransparentPng()));

  expect(await readPixel(bytes, 10, 10)).toEqual([255, 255, 255]);
  expect(await readPixel(bytes, 150, 150)).toEqual([0, 0, 0]);
});

test('a small photo is not upscaled', async () => {
  const { size } = await runImport(createServices(await createJpeg(400, 300)));

  expect(size).toEqual({ width: 400, height: 300 });
});

test('a progressive JPEG is accepted', async () => {
  const { result } = await runImport(createServices(await createJpeg(400, 300, { progressive: true })));

  expect(result).toEqual({ status: 'stored' });
});

test('noise is scaled down until it fits the byte limit', async () => {
  const { bytes, size } = await runImport(createServices(await createNoisyJpeg(1920, 1440)));

  expect(bytes.length).toBeLessThanOrEqual(MAX_PHOTO_BYTE_COUNT);
  expect(size.width).toBeLessThan(1920);
});

test('every quality is exact in a 32-bit float', () => {
  const qualities = COMPRESSION_STEPS.map(step => step.quality);

  expect(qualities.map(Math.fround)).toEqual(qualities);
});

test('progress rises from 0 to 1', async () => {
  const { fractions } = await runImport(createServices(await createJpeg()));

  expect(fractions).toEqual([0, expect.any(Number), 1]);
});

const truncateBytes = bytes => bytes.subarray(0, bytes.length - 100);

test.each([
  ['HEIC bytes in a file named .jpg', createHeicBytes, 'unsupportedFormat'],
  ['a truncated JPEG', async () => truncateBytes(await createJpeg()), 'unreadable'],
  ['a truncated PNG', async () => truncateBytes(await createTransparentPng()), 'unreadable'],
  ['a JPEG without an image', () => Buffer.from([0xff, 0xd8, 0xff, 0xd9]), 'unreadable'],
  ['text', () => Buffer.from('Steak 24.50'), 'unreadable'],
  ['an empty file', () => Buffer.alloc(0), 'unreadable'],
  ['a file over the byte limit', () => Buffer.alloc(MAX_SOURCE_BYTE_COUNT + 1), 'tooLarge'],
])('%s is refused before it reaches the compressor', async (_description, createBytes, reason) => {
  const services = createServices(await createBytes());

  const { result } = await runImport(services);

  expect(result).toEqual({ status: 'failed', reason });
  expect(services.imageCompressor.compressImage).not.toHaveBeenCalled();
});

test('a full disk is reported before the compressor runs', async () => {
  const services = createServices(await createJpeg());
  services.fileSystem.getFreeByteCount = async () => 0;

  expect((await runImport(services)).result).toEqual({ status: 'failed', reason: 'diskFull' });
  expect(services.imageCompressor.compressImage).not.toHaveBeenCalled();
});

test('a temporary file that cannot be deleted does not fail the import', async () => {
  const services = createServices(await createJpeg());
  services.fileSystem.deletePath = () => Promise.reject(new Error('EBUSY'));
  services.imageCompressor.compressImage.mockResolvedValue('/cache/compressed.jpg');
  services.fileSystem.files.set('/cache/compressed.jpg', await createJpeg());

  expect((await runImport(services)).result).toEqual({ status: 'stored' });
});

test('a disk that fills during the import is reported as full', async () => {
  const services = createServices(await createJpeg());
  services.fileSystem.writeBytes = async () => {
    services.fileSystem.getFreeByteCount = async () => 0;
    throw new Error('ENOSPC');
  };

  expect((await runImport(services)).result).toEqual({ status: 'failed', reason: 'diskFull' });
});

test.each([
  ['cancelled', { status: 'cancelled' }],
  ['permissionDenied', { status: 'permissionDenied' }],
  ['failed', { status: 'failed', reason: 'unreadable' }],
])('a picker status of %s stores nothing and shows no progress', async (status, expectedResult) => {
  const services = createFakeServices({ photoPicker: { pickPhoto: async () => ({ status }) } });

  expect(await runImport(services)).toEqual({ result: expectedResult, fractions: [] });
});

test.each([
  ['success', createTransparentPng],
  ['failure', createHeicBytes],
])('no temporary file remains after %s', async (_outcome, createBytes) => {
  const services = createServices(await createBytes());

  await runImport(services);

  expect(await services.fileSystem.listDirectory('/cache')).toEqual([]);
});
