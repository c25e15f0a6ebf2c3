import * as v from 'valibot';
import { createMenuDocument, type MenuDraft } from '../domain/createMenuDocument';
import { menuDocumentSchema, type MenuDocument } from '../domain/menuDocument';
import { createCopyName, findMenuNameError } from '../domain/menuName';
import type { Screen } from '../domain/screen';
import { normalizeText } from '../domain/text';
import type { ActionDependencies } from './ActionDependencies';
import { assertImagesExist } from './menuAssertions';
import { writeMenuChange } from './writeMenuChange';

type DeleteMenuResult = { status: 'deleted' } | { status: 'assigned'; screens: Screen[] };

export interface MenuActions {
  /** Returns the names that a new name for `menuId`, or for a new menu, must differ from. */
  listOtherMenuNames(menuId?: string): string[];
  /** Returns the new menu's id. A draft without pages gets one empty page. */
  createMenu(draft: MenuDraft): string;
  /** Returns the copy's id. */
  duplicateMenu(menuId: string): string;
  renameMenu(menuId: string, name: string): void;
  /** Refuses while the menu is assigned to a screen. */
  deleteMenu(menuId: string): DeleteMenuResult;
}

export function createMenuActions(dependencies: ActionDependencies): MenuActions {
  const { database, history, getDraftContext } = dependencies;
  const { menus, screens } = database.tables;

  function listOtherMenuNames(menuId?: string): string[] {
    return menus.listRows().flatMap(menu => (menu.id === menuId ? [] : [menu.name]));
  }

  function assertValidName(name: string, menuId?: string): void {
    const error = findMenuNameError(name, listOtherMenuNames(menuId));
    if (error) throw new RangeError(`Menu name is ${error}, received "${name}"`);
  }

  function getExistingMenu(menuId: string): MenuDocument {
    const menu = menus.getRow(menuId);
    if (!menu) throw new RangeError(`menuId must name a stored menu, received "${menuId}"`);
    return menu;
  }

  function createMenu(draft: MenuDraft): string {
    assertValidName(draft.name);
    const pages = draft.pages.length > 0 ? draft.pages : [{ title: '', items: [] }];
    const menu = v.parse(menuDocumentSchema, createMenuDocument({ ...draft, pages }, getDraftContext()));
    assertImagesExist(database, menu);
    database.runTransaction(() => menus.setRow(menu));
    return menu.id;
  }

  return {
    listOtherMenuNames,
    createMenu,
    duplicateMenu(menuId) {
      const menu = getExistingMenu(menuId);
      return createMenu({ ...menu, name: createCopyName(menu.name, listOtherMenuNames()) });
    },
    renameMenu(menuId, text) {
      assertValidName(text, menuId);
      const menu = getExistingMenu(menuId);
      const name = normalizeText(text);
      if (name !== menu.name) writeMenuChange(dependencies, { ...menu, name });
    },
    deleteMenu(menuId) {
      const assignedScreens = screens.listRows().filter(screen => screen.assignedMenuId === menuId);
      if (assignedScreens.length > 0) return { status: 'assigned', screens: assignedScreens };

      if (history.listStates().some(state => state.id === menuId)) history.clearSteps();
      database.runTransaction(() => menus.deleteRow(menuId));
      return { status: 'deleted' };
    },
  };
}
