import type { ImageCompressor } from '../../../src/services/ImageCompressor';
import { readBlob, writeTemporaryFile } from './browserFileSystem';
import { scaleImage } from './scaleImage';

/** Transparency turns black, as on Android. */
export const browserImageCompressor: ImageCompressor = {
  async compressImage(sourcePath, { maxDimension, quality }) {
    const { canvas } = await scaleImage(await readBlob(sourcePath), maxDimension);
    return writeTemporaryFile(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
  },
};
