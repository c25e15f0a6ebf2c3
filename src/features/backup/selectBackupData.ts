import { listImageIds, type MenuDocument } from '../../domain/menuDocument';
import type { LibraryData } from '../../store/libraryData';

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

/** Returns `data` with no reference to an image outside `imageIds`, so that a missing photo blocks no backup. */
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
