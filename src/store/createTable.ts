import isEqual from 'fast-deep-equal';
import type { Row, Store } from 'tinybase/store';

export interface Table<Entry extends { id: string }> {
  getRow(id: string): Entry | undefined;
  listRows(): Entry[];
  setRow(row: Entry): void;
  deleteRow(id: string): void;
  /** Call after the store changed other than through this table. `storedRows` spares decoding them again. */
  resetCache(storedRows?: Entry[]): void;
}

/**
 * A typed view of one tinybase table. tinybase builds new objects on every read; this view returns the same
 * objects until a row changes, so that React can compare them by identity. Callers must not mutate them.
 */
export function createTable<Entry extends { id: string }>(
  store: Store,
  tableId: string,
  onChange: () => void,
): Table<Entry> {
  const rowCache = new Map<string, Entry>();
  let listCache: Entry[] | null = null;

  function getRow(id: string): Entry | undefined {
    if (!rowCache.has(id) && store.hasRow(tableId, id)) {
      // tinybase's objects have no prototype, which `isEqual` requires.
      rowCache.set(id, { ...store.getRow(tableId, id) } as Entry);
    }
    return rowCache.get(id);
  }

  return {
    getRow,
    listRows: () => (listCache ??= store.getRowIds(tableId).flatMap(id => getRow(id) ?? [])),
    setRow(row) {
      if (isEqual(row, getRow(row.id))) return;
      rowCache.set(row.id, row);
      listCache = null;
      store.setRow(tableId, row.id, { ...row } as Row);
      onChange();
    },
    deleteRow(id) {
      if (!store.hasRow(tableId, id)) return;
      rowCache.delete(id);
      listCache = null;
      store.delRow(tableId, id);
      onChange();
    },
    resetCache(storedRows = []) {
      rowCache.clear();
      for (const row of storedRows) rowCache.set(row.id, row);
      listCache = null;
    },
  };
}
