import type { StoredImage } from '../../domain/image';
import { listImageIds } from '../../domain/menuDocument';
import type { LibraryData } from '../../store/libraryData';

/** Lists the images of the menus and of what the TVs show, leaving out those that only undo refers to. */
export function listUsedImages({ images, menus, snapshots }: LibraryData): StoredImage[] {
  const publishedMenus = snapshots.map(snapshot => snapshot.payload.menu);
  const usedIds = new Set([...menus, ...publishedMenus].flatMap(listImageIds));
  return images.filter(image => usedIds.has(image.id));
}

export function sumImageBytes(images: StoredImage[]): number {
  return images.reduce((sum, image) => sum + image.bytes, 0);
}
