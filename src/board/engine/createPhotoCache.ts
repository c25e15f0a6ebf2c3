import type { SkData, SkImage } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import type { PhotoSource } from '../drawing/Painter';
import { LINEAR_FILTER, LINEAR_MIPMAP, type SkiaApi } from '../drawing/skiaEnums';
import { MAX_PHOTO_SIZE } from '../layout/createGrid';
import { rasterizeDrawing } from './rasterizeDrawing';

/** More than one slide can show. Each entry holds about 500 KB: an encoded photo or a small decoded one. */
const MAX_PHOTO_COUNT = 40;

/** The short side of a `small` photo, with a margin for tilted frames. */
const SMALL_PHOTO_SIZE = 1.25 * MAX_PHOTO_SIZE;

export interface PhotoCache {
  /** Returns undefined if the photo has not been loaded, and null if its file is missing or undecodable. */
  getPhoto(source: PhotoSource): SkImage | null | undefined;
  /** Looks again for a photo that was missing. */
  loadPhoto(source: PhotoSource): Promise<void>;
}

function getKey({ imageId, variant }: PhotoSource): string {
  return `${imageId} ${variant}`;
}

function shrinkPhoto(skia: SkiaApi, photo: SkImage): SkImage {
  const size = { width: photo.width(), height: photo.height() };
  const scale = Math.min(1, SMALL_PHOTO_SIZE / Math.min(size.width, size.height));
  const image = rasterizeDrawing(skia, size, scale, canvas =>
    canvas.drawImageOptions(photo, 0, 0, LINEAR_FILTER, LINEAR_MIPMAP),
  );
  photo.dispose();
  return image;
}

/** A recorded picture keeps its own reference to a photo, so eviction never affects what is on screen. */
export function createPhotoCache(
  skia: SkiaApi,
  loadData: (imageId: string) => Promise<SkData | null>,
): PhotoCache {
  const photos = new LRUCache<string, { image: SkImage | null }, PhotoSource>({
    max: MAX_PHOTO_COUNT,
    ignoreFetchAbort: true,
    dispose: ({ image }) => image?.dispose(),
    async fetchMethod(_key, _staleValue, { context: { imageId, variant } }) {
      // A photo that cannot be read must not keep the menu's text off the board.
      const data = await loadData(imageId).catch(() => null);
      const image = data && skia.Image.MakeImageFromEncoded(data);
      data?.dispose();
      return { image: image && variant === 'small' ? shrinkPhoto(skia, image) : image };
    },
  });

  return {
    getPhoto: source => photos.get(getKey(source))?.image,
    async loadPhoto(source) {
      const isKnownMissing = photos.get(getKey(source))?.image === null;
      await photos.fetch(getKey(source), { context: source, forceRefresh: isKnownMissing });
    },
  };
}
