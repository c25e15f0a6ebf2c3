import type { MenuDraft } from '../../domain/createMenuDocument';
import type { ImportedPage } from '../../domain/import/importResult';
import { MAX_PAGES_PER_MENU } from '../../domain/menu';
import { createUniqueMenuName } from '../../domain/menuName';
import type { Library } from '../../store/Library';

/** Keeps a product catalog with thousands of rows from filling the library. */
const MAX_EXTRA_MENU_COUNT = 4;

/** Groups the pages that exceed a menu's limit into the page lists of further menus. */
export function groupExtraPages(extraPages: ImportedPage[]): ImportedPage[][] {
  const menuCount = Math.min(Math.ceil(extraPages.length / MAX_PAGES_PER_MENU), MAX_EXTRA_MENU_COUNT);
  return Array.from({ length: menuCount }, (_, index) =>
    extraPages.slice(index * MAX_PAGES_PER_MENU, (index + 1) * MAX_PAGES_PER_MENU),
  );
}

/** Creates "Dinner 2", "Dinner 3" and so on, in the style of `firstMenu`, which must be stored already. */
export function createExtraMenus(
  library: Library,
  firstMenu: Pick<MenuDraft, 'name' | 'styleId'>,
  extraPages: ImportedPage[],
): void {
  for (const pages of groupExtraPages(extraPages)) {
    const name = createUniqueMenuName(firstMenu.name, library.listOtherMenuNames());
    library.createMenu({ name, styleId: firstMenu.styleId, pages });
  }
}
