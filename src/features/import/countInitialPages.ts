import type { ImportedPage } from '../../domain/import/importResult';

/** Several screens of rows. Most menus have fewer, so their review is complete at once. */
const INITIAL_ITEM_COUNT = 60;

/** Returns how many pages the review shows at first: whole pages, up to the one with the 60th item. */
export function countInitialPages(pages: ImportedPage[]): number {
  let itemCount = 0;
  for (const [index, page] of pages.entries()) {
    // An empty page takes a row too.
    itemCount += Math.max(1, page.items.length);
    if (itemCount >= INITIAL_ITEM_COUNT) return index + 1;
  }
  return pages.length;
}
