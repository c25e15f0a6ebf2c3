import isEqual from 'fast-deep-equal';
import { createMenuItem, createPageDocument } from '../domain/createMenuDocument';
import type { MenuAppearance } from '../domain/menu';
import type { MenuDocument } from '../domain/menuDocument';
import * as edits from '../domain/menuEdits';
import type { ItemDraft, ItemFields } from '../domain/menuItem';
import type { PageDraft, PageFields } from '../domain/page';
import type { ActionDependencies } from './ActionDependencies';
import { copyUndoableFields, type HistoryDirection } from './createUndoHistory';
import { assertValidEdit } from './menuAssertions';
import { writeMenuChange } from './writeMenuChange';

export interface EditOptions {
  /** Consecutive edits with the same value are one undo step. Use a new value for each gesture or focus. */
  undoGroup?: string;
}

interface InsertOptions extends EditOptions {
  /** Defaults to the end of the list. */
  index?: number;
}

/**
 * Undoable edits. An edit that breaks a limit throws and changes nothing. An edit that alters nothing, or that
 * names a deleted record, is ignored. The `add` actions return the new ids.
 */
export interface EditActions {
  updateAppearance(menuId: string, changes: Partial<MenuAppearance>, options?: EditOptions): void;
  addPages(menuId: string, drafts: PageDraft[], options?: InsertOptions): string[];
  updatePage(menuId: string, pageId: string, changes: Partial<PageFields>, options?: EditOptions): void;
  movePage(menuId: string, pageId: string, index: number): void;
  deletePage(menuId: string, pageId: string, options?: EditOptions): void;
  addItems(menuId: string, pageId: string, drafts: ItemDraft[], options?: InsertOptions): string[];
  updateItem(menuId: string, itemId: string, changes: Partial<ItemFields>, options?: EditOptions): void;
  moveItem(menuId: string, itemId: string, pageId: string, index?: number): void;
  deleteItem(menuId: string, itemId: string, options?: EditOptions): void;
  undoEdit(menuId: string): void;
  redoEdit(menuId: string): void;
}

export function createEditActions(dependencies: ActionDependencies): EditActions {
  const { database, history, getDraftContext } = dependencies;

  function editMenu(
    menuId: string,
    applyEdit: (menu: MenuDocument) => MenuDocument,
    options?: EditOptions,
  ): void {
    const menu = database.tables.menus.getRow(menuId);
    if (!menu) return;
    const editedMenu = applyEdit(menu);
    if (isEqual(editedMenu, menu)) return;

    assertValidEdit(database, menu, editedMenu);
    history.recordEdit(menu, editedMenu, options?.undoGroup);
    writeMenuChange(dependencies, editedMenu);
  }

  function restoreStep(menuId: string, direction: HistoryDirection): void {
    const menu = database.tables.menus.getRow(menuId);
    const state = menu && history.takeStep(menu, direction);
    if (state) writeMenuChange(dependencies, copyUndoableFields(menu, state));
  }

  return {
    updateAppearance: (menuId, changes, options) =>
      editMenu(menuId, menu => edits.updateAppearance(menu, changes), options),
    addPages(menuId, drafts, options) {
      const pages = drafts.map((draft, order) => createPageDocument(draft, menuId, order, getDraftContext()));
      editMenu(menuId, menu => edits.insertPages(menu, pages, options?.index), options);
      return pages.map(page => page.id);
    },
    updatePage: (menuId, pageId, changes, options) =>
      editMenu(menuId, menu => edits.updatePage(menu, pageId, changes), options),
    movePage: (menuId, pageId, index) => editMenu(menuId, menu => edits.movePage(menu, pageId, index)),
    deletePage: (menuId, pageId, options) =>
      editMenu(menuId, menu => edits.deletePage(menu, pageId), options),
    addItems(menuId, pageId, drafts, options) {
      const items = drafts.map((draft, order) =>
        createMenuItem(draft, pageId, order, getDraftContext().createId()),
      );
      editMenu(menuId, menu => edits.insertItems(menu, pageId, items, options?.index), options);
      return items.map(item => item.id);
    },
    updateItem: (menuId, itemId, changes, options) =>
      editMenu(menuId, menu => edits.updateItem(menu, itemId, changes), options),
    moveItem: (menuId, itemId, pageId, index) =>
      editMenu(menuId, menu => edits.moveItem(menu, itemId, pageId, index)),
    deleteItem: (menuId, itemId, options) =>
      editMenu(menuId, menu => edits.deleteItem(menu, itemId), options),
    undoEdit: menuId => restoreStep(menuId, 'undo'),
    redoEdit: menuId => restoreStep(menuId, 'redo'),
  };
}
