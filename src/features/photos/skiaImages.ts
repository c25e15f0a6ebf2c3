import { FilterMode, ImageFormat, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia';
import type { CompressionOptions } from '../../services/ImageCompressor';
import { PhotoError } from './PhotoError';

const MAX_SKIA_QUALITY = 100;

interface ImageSize {
  width: number;
  height: number;
}

function withDecodedImage<Result>(bytes: Uint8Array, readImage: (image: SkImage) => Result): Result {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  try {
    if (image === null) throw new PhotoError('unreadable', `Skia cannot decode these ${bytes.length} bytes`);
    return readImage(image);
  } finally {
    image?.dispose();
    data.dispose();
  }
}

/** Returns the upright size of an encoded image. Throws a `PhotoError` if Skia cannot decode `bytes`. */
export function readImageSize(bytes: Uint8Array): ImageSize {
  return withDecodedImage(bytes, image => ({ width: image.width(), height: image.height() }));
}

/** Returns an upright JPEG without metadata, drawn on white and never upscaled. Blocks the JS thread. */
export function redrawAsJpeg(bytes: Uint8Array, { maxDimension, quality }: CompressionOptions): Uint8Array {
  return withDecodedImage(bytes, image => {
    const sourceRect = Skia.XYWHRect(0, 0, image.width(), image.height());
    const scale = Math.min(1, maxDimension / Math.max(sourceRect.width, sourceRect.height));
    const width = Math.max(1, Math.round(sourceRect.width * scale));
    const height = Math.max(1, Math.round(sourceRect.height * scale));
    const surface = Skia.Surface.Make(width, height);
    if (surface === null) throw new Error(`Skia cannot allocate a surface of ${width} x ${height}`);

    const canvas = surface.getCanvas();
    const targetRect = Skia.XYWHRect(0, 0, width, height);
    canvas.clear(Skia.Color('white'));
    canvas.drawImageRectOptions(image, sourceRect, targetRect, FilterMode.Linear, MipmapMode.Linear);
    const snapshot = surface.makeImageSnapshot();
    const jpegBytes = snapshot.encodeToBytes(ImageFormat.JPEG, Math.round(quality * MAX_SKIA_QUALITY));
    snapshot.dispose();
    surface.dispose();
    return jpegBytes;
  });
}
