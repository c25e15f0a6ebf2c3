import { Image } from 'react-native-compressor';
import type { ImageCompressor } from '../ImageCompressor';
import { convertPathToUri, convertUriToPath } from './fileUri';

export const nativeImageCompressor: ImageCompressor = {
  async compressImage(sourcePath, { maxDimension, quality }) {
    const resultUri = await Image.compress(convertPathToUri(sourcePath), {
      // The `manual` method enlarges a small image.
      compressionMethod: 'auto',
      maxWidth: maxDimension,
      maxHeight: maxDimension,
      quality,
      output: 'jpg',
    });
    // Android resolves with an empty string when it cannot write the result, and this call then throws.
    return convertUriToPath(resultUri);
  },
};
