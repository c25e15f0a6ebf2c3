import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { INTERSECT_CLIP, type SkiaApi } from '../drawing/skiaEnums';
import type { Size } from '../layout/geometry';
import { createScaledSurface } from './createScaledSurface';

/** In pixels. A blur reads past its band, so lower bands repeat more work. */
const BAND_HEIGHT = 40;

/**
 * Like `rasterizeDrawing`, but calls `draw` once for each horizontal band, and awaits `yieldThread` before each.
 * The caller disposes of the image.
 */
export async function rasterizeInBands(
  skia: SkiaApi,
  size: Size,
  scale: number,
  draw: (canvas: SkCanvas) => void,
  yieldThread: () => Promise<void>,
): Promise<SkImage> {
  const surface = createScaledSurface(skia, size, scale);
  try {
    const canvas = surface.getCanvas();
    const bandHeight = (BAND_HEIGHT * size.height) / surface.height();
    for (let y = 0; y < size.height; y += bandHeight) {
      await yieldThread();
      canvas.save();
      // Without anti-aliasing the clip snaps to whole pixels, so adjacent bands leave no seam.
      canvas.clipRect({ x: 0, y, width: size.width, height: bandHeight }, INTERSECT_CLIP, false);
      draw(canvas);
      canvas.restore();
    }
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
