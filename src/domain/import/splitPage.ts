import { MAX_ITEMS_PER_PAGE } from '../page';
import type { ImportedPage } from './importResult';

/** Splits a page over the item limit into pages with the same title and nearly equal item counts. */
export function splitPage({ title, items }: ImportedPage): ImportedPage[] {
  const pageCount = Math.max(1, Math.ceil(items.length / MAX_ITEMS_PER_PAGE));
  const getStartIndex = (pageIndex: number): number => Math.ceil((pageIndex * items.length) / pageCount);
  return Array.from({ length: pageCount }, (_, pageIndex) => ({
    title,
    items: items.slice(getStartIndex(pageIndex), getStartIndex(pageIndex + 1)),
  }));
}
