import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { runInScope } from '../drawing/DisposalScope';
import type { SkiaApi } from '../drawing/skiaEnums';
import type { Size } from '../layout/geometry';

/** Draws into main memory, in units of `size`, at `scale` pixels per unit. The caller disposes of the image. */
export function rasterizeDrawing(
  skia: SkiaApi,
  size: Size,
  scale: number,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const width = Math.max(1, Math.round(size.width * scale));
  const height = Math.max(1, Math.round(size.height * scale));
  return runInScope(scope => {
    const surface = skia.Surface.Make(width, height);
    if (!surface) throw new Error(`Could not create a surface of ${width} by ${height} pixels`);
    const canvas = scope.add(surface).getCanvas();
    canvas.scale(width / size.width, height / size.height);
    draw(canvas);
    return surface.makeImageSnapshot();
  });
}
