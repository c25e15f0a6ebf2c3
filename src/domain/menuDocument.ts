import * as v from 'valibot';
import { MAX_PAGES_PER_MENU, menuSchema } from './menu';
import { menuItemSchema, type MenuItem } from './menuItem';
import { MAX_ITEMS_PER_PAGE, pageSchema } from './page';

/** The rules for a page's items as a list, shared by the stored form and the payload. */
export function createItemListSchema<Input, Item extends { fullScreen: boolean }>(
  itemSchema: v.GenericSchema<Input, Item>,
): v.GenericSchema<Input[], Item[]> {
  return v.pipe(
    v.array(itemSchema),
    v.maxLength(MAX_ITEMS_PER_PAGE),
    v.check(
      items => items.filter(item => item.fullScreen).length <= 1,
      'At most one item may have fullScreen set',
    ),
  );
}

const pageDocumentSchema = v.object({
  ...pageSchema.entries,
  items: createItemListSchema(menuItemSchema),
});

export const menuDocumentSchema = v.object({
  ...menuSchema.entries,
  pages: v.pipe(v.array(pageDocumentSchema), v.maxLength(MAX_PAGES_PER_MENU)),
});

export type PageDocument = v.InferOutput<typeof pageDocumentSchema>;

/** A menu with its pages and items, in order. */
export type MenuDocument = v.InferOutput<typeof menuDocumentSchema>;

export function findPage(menu: MenuDocument, pageId: string): PageDocument | undefined {
  return menu.pages.find(page => page.id === pageId);
}

export function findItem(menu: MenuDocument, itemId: string): MenuItem | undefined {
  return menu.pages.flatMap(page => page.items).find(item => item.id === itemId);
}

/** A page with no title, items or photo is not published. */
export function isPageEmpty(page: PageDocument): boolean {
  return page.title === '' && page.items.length === 0 && page.backgroundImageId === null;
}

export function hasContent(menu: MenuDocument): boolean {
  return !menu.pages.every(isPageEmpty);
}

type PageImages = Pick<PageDocument, 'backgroundImageId'> & { items: Pick<MenuItem, 'imageId'>[] };

/** Returns each image id that the menu uses, once, in page order. */
export function listImageIds(menu: { pages: PageImages[] }): string[] {
  const imageIds = new Set<string>();
  for (const { backgroundImageId, items } of menu.pages) {
    if (backgroundImageId !== null) imageIds.add(backgroundImageId);
    for (const { imageId } of items) if (imageId !== null) imageIds.add(imageId);
  }
  return [...imageIds];
}
