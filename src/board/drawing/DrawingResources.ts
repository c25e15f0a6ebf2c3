import type { SkImage, SkPaint, SkPath, SkRuntimeEffect } from '@shopify/react-native-skia';
import type { ImageAssetName } from '../assets/bundledAssets';
import type { Typesetter } from '../text/createTypesetters';
import type { PaintSpec, PhotoSource } from './Painter';
import type { SkiaApi } from './skiaEnums';

/** Each result stays valid until the next call of the same function, which may evict it. */
export interface ShapeCache {
  getPaint(spec: PaintSpec): SkPaint;
  getPath(pathData: string): SkPath;
}

/** The loaded objects that a painter draws with. They outlive the drawing. */
export interface DrawingResources {
  skia: SkiaApi;
  typesetter: Typesetter;
  shapes: ShapeCache;
  getAssetImage(asset: ImageAssetName): SkImage;
  /** Returns null if the photo's file is missing or cannot be decoded. */
  getPhoto(photo: PhotoSource): SkImage | null;
  getScrimEffect(): SkRuntimeEffect;
}
