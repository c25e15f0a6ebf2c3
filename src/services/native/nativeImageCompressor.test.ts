import { Image } from 'react-native-compressor';
import { nativeImageCompressor } from './nativeImageCompressor';

jest.mock('react-native-compressor', () => ({ Image: { compress: jest.fn() } }));

const OPTIONS = { maxDimension: 1920, quality: 0.75 };

test.each([
  ['iOS', 'file:///tmp/result.jpg', '/tmp/result.jpg'],
  ['Android', 'file:/cache/result.jpg', '/cache/result.jpg'],
  ['Android, for an input that is smaller', 'file:///cache/source.png', '/cache/source.png'],
])('the result URI of %s becomes a path', async (_platform, resultUri, expectedPath) => {
  Image.compress.mockResolvedValue(resultUri);

  expect(await nativeImageCompressor.compressImage('/cache/source.png', OPTIONS)).toBe(expectedPath);
});

test('the empty result of a failed write on Android rejects', async () => {
  Image.compress.mockResolvedValue('');

  await expect(nativeImageCompressor.compressImage('/cache/source.png', OPTIONS)).rejects.toThrow();
});

test('the library receives a file URI and the method that never enlarges', async () => {
  Image.compress.mockResolvedValue('file:///tmp/result.jpg');

  await nativeImageCompressor.compressImage('/cache/source.png', OPTIONS);

  expect(Image.compress).toHaveBeenLastCalledWith('file:///cache/source.png', {
    compressionMethod: 'auto',
    maxWidth: 1920,
    maxHeight: 1920,
    quality: 0.75,
    output: 'jpg',
  });
});
