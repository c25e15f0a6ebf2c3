import type { SkImage, SkRuntimeEffect } from '@shopify/react-native-skia';
import type { ImageAssetName } from '../assets/bundledAssets';
import type { Typesetter } from '../text/createTypesetters';
import type { PhotoSource } from './Painter';
import type { SkiaApi } from './skiaEnums';

/** The loaded objects that a painter draws with. They outlive the drawing. */
export interface DrawingResources {
  skia: SkiaApi;
  typesetter: Typesetter;
  getAssetImage(asset: ImageAssetName): SkImage;
  /** Returns null if the photo's file is missing or cannot be decoded. */
  getPhoto(photo: PhotoSource): SkImage | null;
  getScrimEffect(): SkRuntimeEffect;
}
