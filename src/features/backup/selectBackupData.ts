import type { StoredImage } from '../../domain/image';
import { listImageIds, type MenuDocument } from '../../domain/menuDocument';
import type { LibraryData } from '../../store/libraryData';

/** Lists the images of the menus and of what the TVs show, leaving out those that only undo refers to. */
export function listUsedImages({ images, menus, snapshots }: LibraryData): StoredImage[] {
  const publishedMenus = snapshots.map(snapshot => snapshot.payload.menu);
  const usedIds = new Set([...menus, ...publishedMenus].flatMap(listImageIds));
  return images.filter(image => usedIds.has(image.id));
}

function detachOtherImages(menu: MenuDocument, imageIds: Set<string>): MenuDocument {
  const isDetached = (imageId: string | null): boolean => imageId !== null && !imageIds.has(imageId);
  const pages = menu.pages.map(page => ({
    ...page,
    backgroundImageId: isDetached(page.backgroundImageId) ? null : page.backgroundImageId,
    items: page.items.map(item =>
      isDetached(item.imageId) ? { ...item, imageId: null, fullScreen: false } : item,
    ),
  }));
  return { ...menu, pages };
}

/** Returns `data` with no reference to an image outside `imageIds`, so that a lost photo blocks no backup. */
export function selectBackupData(data: LibraryData, imageIds: Set<string>): LibraryData {
  return {
    ...data,
    images: data.images.filter(image => imageIds.has(image.id)),
    menus: data.menus.map(menu => detachOtherImages(menu, imageIds)),
    snapshots: data.snapshots.filter(({ payload }) =>
      listImageIds(payload.menu).every(id => imageIds.has(id)),
    ),
  };
}

export function sumImageBytes(images: StoredImage[]): number {
  return images.reduce((sum, image) => sum + image.bytes, 0);
}
