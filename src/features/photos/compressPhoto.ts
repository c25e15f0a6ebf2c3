import { deleteTemporaryPath } from '../../services/deleteTemporaryPath';
import type { CompressionOptions } from '../../services/ImageCompressor';
import type { Services } from '../../services/Services';
import { PhotoError } from './PhotoError';
import { redrawAsJpeg } from './skiaImages';
import { stripJpegMetadata } from './stripJpegMetadata';

export const MAX_PHOTO_DIMENSION = 1920;
export const MAX_PHOTO_BYTE_COUNT = 512_000;

/**
 * Tried in order, each from the same input. Every quality is exact in a 32-bit float, as iOS requires.
 * On iOS the size responds weakly to quality, so the dimension steps continue until any content fits.
 */
export const COMPRESSION_STEPS: readonly CompressionOptions[] = [
  { maxDimension: MAX_PHOTO_DIMENSION, quality: 0.875 },
  { maxDimension: MAX_PHOTO_DIMENSION, quality: 0.75 },
  { maxDimension: MAX_PHOTO_DIMENSION, quality: 0.625 },
  { maxDimension: MAX_PHOTO_DIMENSION, quality: 0.5 },
  { maxDimension: 1600, quality: 0.5 },
  { maxDimension: 1280, quality: 0.5 },
  { maxDimension: 960, quality: 0.5 },
  { maxDimension: 640, quality: 0.5 },
];

type CompressionServices = Pick<Services, 'fileSystem' | 'imageCompressor'>;

export interface JpegSource {
  path: string;
  bytes: Uint8Array;
}

async function runCompressionStep(
  { fileSystem, imageCompressor }: CompressionServices,
  source: JpegSource,
  options: CompressionOptions,
): Promise<Uint8Array> {
  const outputPath = await imageCompressor.compressImage(source.path, options);
  // A returned input is neither scaled nor upright, and stripping it would lose its orientation tag.
  if (outputPath === source.path) return redrawAsJpeg(source.bytes, options);
  try {
    return stripJpegMetadata(await fileSystem.readBytes(outputPath));
  } finally {
    await deleteTemporaryPath(fileSystem, outputPath);
  }
}

/** Returns the best upright JPEG without metadata that fits the limits. `onProgress` receives 0 to 1. */
export async function compressPhoto(
  services: CompressionServices,
  source: JpegSource,
  onProgress: (fraction: number) => void,
): Promise<Uint8Array> {
  for (const [index, options] of COMPRESSION_STEPS.entries()) {
    onProgress((index + 1) / (COMPRESSION_STEPS.length + 1));
    const bytes = await runCompressionStep(services, source, options);
    if (bytes.length <= MAX_PHOTO_BYTE_COUNT) return bytes;
  }
  throw new PhotoError('tooLarge', `No step brought ${source.path} under ${MAX_PHOTO_BYTE_COUNT} bytes`);
}
