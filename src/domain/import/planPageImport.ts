import { MAX_PAGES_PER_MENU } from '../menu';
import { MAX_ITEMS_PER_PAGE } from '../page';
import type { ImportedItem, ImportedPage } from './importResult';

interface ImportTarget {
  pageTitle: string;
  itemCount: number;
  /** The number of pages in the target page's menu. */
  pageCount: number;
}

export interface PageImportPlan {
  /** The target page's title afterwards. An untitled page takes the first heading. */
  title: string;
  items: ImportedItem[];
  /** Follow the target page. */
  newPages: ImportedPage[];
  /** Exceed the menu's page limit. */
  extraPages: ImportedPage[];
}

/** Puts the first imported page's items on the target page, as far as they fit, and the rest on new pages. */
export function planPageImport(pages: ImportedPage[], target: ImportTarget): PageImportPlan {
  const [firstPage = { title: '', items: [] }, ...laterPages] = pages;
  const freeItemCount = MAX_ITEMS_PER_PAGE - target.itemCount;
  const title = target.pageTitle || (freeItemCount > 0 ? firstPage.title : '');
  const overflowItems = firstPage.items.slice(freeItemCount);
  const overflowPages =
    overflowItems.length > 0 ? [{ title: firstPage.title || title, items: overflowItems }] : [];
  const otherPages = [...overflowPages, ...laterPages];
  const freePageCount = MAX_PAGES_PER_MENU - target.pageCount;
  return {
    title,
    items: firstPage.items.slice(0, freeItemCount),
    newPages: otherPages.slice(0, freePageCount),
    extraPages: otherPages.slice(freePageCount),
  };
}
