import type { SkSurface } from '@shopify/react-native-skia';
import type { SkiaApi } from '../drawing/skiaEnums';
import type { Size } from '../layout/geometry';

/** Creates a surface in main memory whose canvas has units of `size`, at `scale` pixels per unit. */
export function createScaledSurface(skia: SkiaApi, size: Size, scale: number): SkSurface {
  const width = Math.max(1, Math.round(size.width * scale));
  const height = Math.max(1, Math.round(size.height * scale));
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Could not create a surface of ${width} by ${height} pixels`);
  surface.getCanvas().scale(width / size.width, height / size.height);
  return surface;
}
