import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { runInScope } from '../drawing/DisposalScope';
import type { SkiaApi } from '../drawing/skiaEnums';
import type { Size } from '../layout/geometry';
import { createScaledSurface } from './createScaledSurface';

/** Draws into main memory, in units of `size`, at `scale` pixels per unit. The caller disposes of the image. */
export function rasterizeDrawing(
  skia: SkiaApi,
  size: Size,
  scale: number,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  return runInScope(scope => {
    const surface = scope.add(createScaledSurface(skia, size, scale));
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  });
}
