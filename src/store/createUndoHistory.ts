import isEqual from 'fast-deep-equal';
import type { MenuDocument } from '../domain/menuDocument';

export const MAX_UNDO_STEP_COUNT = 100;

export type HistoryDirection = 'undo' | 'redo';

/** The undo steps of the most recently edited menu. Editing another menu starts a new history. */
export interface UndoHistory {
  /** Consecutive edits with the same `undoGroup` are one step. */
  recordEdit(previousMenu: MenuDocument, editedMenu: MenuDocument, undoGroup?: string): void;
  hasStep(menuId: string, direction: HistoryDirection): boolean;
  /** Returns the state to restore, and records `currentMenu` for the opposite direction. */
  takeStep(currentMenu: MenuDocument, direction: HistoryDirection): MenuDocument | undefined;
  listStates(): MenuDocument[];
  clearSteps(): void;
}

/** Returns `menu` with the undoable fields of `source`. The name is left out, as it must stay unique. */
export function copyUndoableFields(menu: MenuDocument, source: MenuDocument): MenuDocument {
  return { ...source, name: menu.name, version: menu.version, updatedAt: menu.updatedAt };
}

export function createUndoHistory(): UndoHistory {
  let steps: Record<HistoryDirection, MenuDocument[]> = { undo: [], redo: [] };
  let openGroup: string | undefined;

  function hasStep(menuId: string, direction: HistoryDirection): boolean {
    return steps[direction].at(-1)?.id === menuId;
  }

  return {
    hasStep,
    recordEdit(previousMenu, editedMenu, undoGroup) {
      const undoSteps = hasStep(previousMenu.id, 'undo') ? steps.undo : [];
      const groupStart = undoGroup !== undefined && undoGroup === openGroup ? undoSteps.pop() : undefined;
      const stepStart = groupStart ?? previousMenu;
      const hasNoEffect = isEqual(copyUndoableFields(editedMenu, stepStart), editedMenu);

      steps = {
        undo: hasNoEffect ? undoSteps : [...undoSteps, stepStart].slice(-MAX_UNDO_STEP_COUNT),
        redo: [],
      };
      openGroup = hasNoEffect ? undefined : undoGroup;
    },
    takeStep(currentMenu, direction) {
      if (!hasStep(currentMenu.id, direction)) return undefined;
      openGroup = undefined;
      steps[direction === 'undo' ? 'redo' : 'undo'].push(currentMenu);
      return steps[direction].pop();
    },
    listStates: () => [...steps.undo, ...steps.redo],
    clearSteps() {
      steps = { undo: [], redo: [] };
    },
  };
}
