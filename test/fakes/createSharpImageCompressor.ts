import sharp from 'sharp';

/**
 * An `ImageCompressor` with the native library's faults: it keeps EXIF, paints transparency black, and,
 * as on Android, returns its input when the result would be larger.
 */
export function createSharpImageCompressor(fileSystem) {
  let outputCount = 0;
  return {
    compressImage: jest.fn(async (sourcePath, { maxDimension, quality }) => {
      const input = Buffer.from(await fileSystem.readBytes(sourcePath));
      const output = await sharp(input)
        .rotate()
        .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'black' })
        .keepExif()
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer();
      if (output.length > input.length) return sourcePath;

      const outputPath = `${fileSystem.cacheDirectory}/compressed-${++outputCount}.jpg`;
      await fileSystem.writeBytes(outputPath, output);
      return outputPath;
    }),
  };
}
