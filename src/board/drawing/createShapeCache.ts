import type { SkImage, SkPaint, SkPath } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import type { ImageAssetName } from '../assets/bundledAssets';
import { DisposalScope } from './DisposalScope';
import type { ShapeCache } from './DrawingResources';
import type { PaintSpec } from './Painter';
import { createShapePaint } from './paints';
import type { SkiaApi } from './skiaEnums';

/** Several slides' worth. A keystroke redraws a slide with nearly the same paints and paths. */
const MAX_PAINT_COUNT = 300;
const MAX_PATH_COUNT = 200;

export function createShapeCache(
  skia: SkiaApi,
  getAssetImage: (asset: ImageAssetName) => SkImage,
): ShapeCache {
  const paints = new LRUCache<string, { paint: SkPaint; scope: DisposalScope }, PaintSpec>({
    max: MAX_PAINT_COUNT,
    dispose: ({ scope }) => scope.dispose(),
    memoMethod(_key, _staleValue, { context: spec }) {
      const scope = new DisposalScope();
      return { paint: createShapePaint(spec, { skia, getAssetImage }, scope), scope };
    },
  });

  const paths = new LRUCache<string, SkPath>({
    max: MAX_PATH_COUNT,
    dispose: path => path.dispose(),
    memoMethod(pathData) {
      const path = skia.Path.MakeFromSVGString(pathData);
      if (!path) throw new SyntaxError(`pathData must be SVG path data, received "${pathData}"`);
      return path;
    },
  });

  return {
    getPaint: spec => paints.memo(JSON.stringify(spec), { context: spec }).paint,
    getPath: pathData => paths.memo(pathData),
  };
}
