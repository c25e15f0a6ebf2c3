import * as v from 'valibot';
import { listImageIds, menuDocumentSchema, type MenuDocument } from '../domain/menuDocument';
import { MAX_PAGES_PER_MENU } from '../domain/menu';
import type { Database } from './createDatabase';

export function assertImagesExist(database: Database, menu: MenuDocument): void {
  const missingImageId = listImageIds(menu).find(imageId => !database.tables.images.getRow(imageId));
  if (missingImageId) throw new RangeError(`imageId must name a stored image, received "${missingImageId}"`);
}

/** Throws unless `editedMenu` would load again. Pages shared with `previousMenu` are valid already. */
export function assertValidEdit(
  database: Database,
  previousMenu: MenuDocument,
  editedMenu: MenuDocument,
): void {
  if (editedMenu.pages.length > MAX_PAGES_PER_MENU) {
    throw new RangeError(
      `pages must have at most ${MAX_PAGES_PER_MENU} entries, received ${editedMenu.pages.length}`,
    );
  }
  const changedPart = {
    ...editedMenu,
    pages: editedMenu.pages.filter(page => !previousMenu.pages.includes(page)),
  };
  v.assert(menuDocumentSchema, changedPart);
  assertImagesExist(database, changedPart);
}
