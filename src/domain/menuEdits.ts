// Pure edits of a menu. Each keeps the identity of the pages and items that it does not change, which lets the
// editor skip their rows. An id that the menu lacks changes nothing, so a late callback cannot revive a record.
import { DEFAULT_GLOW, type MenuAppearance } from './menu';
import { findItem, findPage, type MenuDocument, type PageDocument } from './menuDocument';
import type { ItemFields, MenuItem } from './menuItem';
import type { PageFields } from './page';
import { normalizeText } from './text';

function renumberRecords<Ordered extends { order: number }>(records: Ordered[]): Ordered[] {
  return records.map((record, order) => (record.order === order ? record : { ...record, order }));
}

function insertRecords<Entry>(records: Entry[], newRecords: Entry[], index = records.length): Entry[] {
  return [...records.slice(0, index), ...newRecords, ...records.slice(index)];
}

function replacePages(menu: MenuDocument, pages: PageDocument[]): MenuDocument {
  return { ...menu, pages: renumberRecords(pages) };
}

function mapPage(
  menu: MenuDocument,
  pageId: string,
  transform: (page: PageDocument) => PageDocument,
): MenuDocument {
  return { ...menu, pages: menu.pages.map(page => (page.id === pageId ? transform(page) : page)) };
}

function mapItems(
  menu: MenuDocument,
  pageId: string,
  transform: (items: MenuItem[]) => MenuItem[],
): MenuDocument {
  return mapPage(menu, pageId, page => ({ ...page, items: renumberRecords(transform(page.items)) }));
}

export function normalizeItem(item: MenuItem): MenuItem {
  return {
    ...item,
    name: normalizeText(item.name),
    description: normalizeText(item.description),
    sizes: item.sizes.map(size => ({ label: normalizeText(size.label), priceCents: size.priceCents })),
    fullScreen: item.fullScreen && item.imageId !== null,
  };
}

/** A glow that the owner has not adjusted follows the style's default. */
export function updateAppearance(menu: MenuDocument, changes: Partial<MenuAppearance>): MenuDocument {
  const hasDefaultGlow = menu.glow === DEFAULT_GLOW[menu.styleId];
  const glow = hasDefaultGlow ? DEFAULT_GLOW[changes.styleId ?? menu.styleId] : menu.glow;
  return { ...menu, glow, ...changes };
}

export function insertPages(menu: MenuDocument, pages: PageDocument[], index?: number): MenuDocument {
  return replacePages(menu, insertRecords(menu.pages, pages, index));
}

export function updatePage(menu: MenuDocument, pageId: string, changes: Partial<PageFields>): MenuDocument {
  return mapPage(menu, pageId, page => ({
    ...page,
    ...changes,
    title: normalizeText(changes.title ?? page.title),
  }));
}

export function deletePage(menu: MenuDocument, pageId: string): MenuDocument {
  return replacePages(
    menu,
    menu.pages.filter(page => page.id !== pageId),
  );
}

export function movePage(menu: MenuDocument, pageId: string, index: number): MenuDocument {
  const page = findPage(menu, pageId);
  if (!page) return menu;
  const otherPages = menu.pages.filter(other => other !== page);
  return replacePages(menu, insertRecords(otherPages, [page], index));
}

export function insertItems(
  menu: MenuDocument,
  pageId: string,
  newItems: MenuItem[],
  index?: number,
): MenuDocument {
  return mapItems(menu, pageId, items => insertRecords(items, newItems, index));
}

/** Turning `fullScreen` on turns it off for the page's other item. Removing the photo turns it off. */
export function updateItem(menu: MenuDocument, itemId: string, changes: Partial<ItemFields>): MenuDocument {
  const item = findItem(menu, itemId);
  if (!item) return menu;

  const updatedItem = normalizeItem({ ...item, ...changes });
  return mapItems(menu, item.pageId, items =>
    items.map(other => {
      if (other === item) return updatedItem;
      return updatedItem.fullScreen && other.fullScreen ? { ...other, fullScreen: false } : other;
    }),
  );
}

export function deleteItem(menu: MenuDocument, itemId: string): MenuDocument {
  const item = findItem(menu, itemId);
  return item ? mapItems(menu, item.pageId, items => items.filter(other => other !== item)) : menu;
}

/** A moved item gives up `fullScreen` when its new page already has a full-screen item. */
export function moveItem(menu: MenuDocument, itemId: string, pageId: string, index?: number): MenuDocument {
  const item = findItem(menu, itemId);
  const page = findPage(menu, pageId);
  if (!item || !page) return menu;

  const fullScreen = item.fullScreen && !page.items.some(other => other !== item && other.fullScreen);
  return insertItems(deleteItem(menu, itemId), pageId, [{ ...item, pageId, fullScreen }], index);
}
