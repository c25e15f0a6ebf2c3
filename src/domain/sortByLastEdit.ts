import type { MenuDocument } from './menuDocument';

/** Returns the most recently edited menu first. `menus` is in order of creation, and the later one wins a tie. */
export function sortByLastEdit(menus: MenuDocument[]): MenuDocument[] {
  return [...menus].reverse().sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
}
