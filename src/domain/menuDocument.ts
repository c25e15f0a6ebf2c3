import type { Menu } from './menu';
import type { MenuItem } from './menuItem';
import type { Page } from './page';

export type PageDocument = Page & { items: MenuItem[] };

/** A menu with its pages and items, in order. */
export type MenuDocument = Menu & { pages: PageDocument[] };

/** A page with no title, items or photo is not published. */
export function isPageEmpty(page: PageDocument): boolean {
  return page.title === '' && page.items.length === 0 && page.backgroundImageId === null;
}

export function hasContent(menu: MenuDocument): boolean {
  return !menu.pages.every(isPageEmpty);
}

/** Returns each image id that the menu uses, once, in page order. */
export function listImageIds(menu: MenuDocument): string[] {
  const imageIds = menu.pages.flatMap(page => [
    page.backgroundImageId,
    ...page.items.map(item => item.imageId),
  ]);
  return [...new Set(imageIds.filter(imageId => imageId !== null))];
}
