import { createStore, type Content, type Store, type Tables as StoreTables } from 'tinybase/store';
import type { Settings } from '../domain/settings';
import { createEmitter } from '../services/createEmitter';
import { createTable, type Table } from './createTable';
import type { LibraryData } from './libraryData';

type TableId = Exclude<keyof LibraryData, 'settings'>;
type Tables = { [Id in TableId]: Table<LibraryData[Id][number]> };

/** The tinybase store. A menu is one row, with its pages and items in one cell, as it is edited and sent whole. */
export interface Database {
  store: Store;
  tables: Tables;
  getSettings(): Settings;
  setSettings(settings: Settings): void;
  /** Every write goes through this. Listeners are notified once, afterwards, if anything changed. */
  runTransaction(write: () => void): void;
  /** Returns a number that increases with every change. */
  getRevision(): number;
  subscribe(listener: () => void): () => void;
  exportData(): LibraryData;
  replaceData(data: LibraryData): void;
}

export function toStoreContent({ settings, ...rowLists }: LibraryData): Content {
  const tableEntries = Object.entries(rowLists)
    .filter(([, rows]) => rows.length > 0)
    .map(([tableId, rows]) => [tableId, Object.fromEntries(rows.map(row => [row.id, { ...row }]))]);
  return [Object.fromEntries(tableEntries) as StoreTables, { ...settings }];
}

export function createDatabase(): Database {
  const store = createStore();
  const emitter = createEmitter();
  let settingsCache: Settings | null = null;
  let revision = 0;
  // A tables listener would make tinybase decode the old and the new JSON of every changed cell.
  const countChange = (): void => void revision++;
  const tables: Tables = {
    images: createTable(store, 'images', countChange),
    menus: createTable(store, 'menus', countChange),
    screens: createTable(store, 'screens', countChange),
    schedules: createTable(store, 'schedules', countChange),
    snapshots: createTable(store, 'snapshots', countChange),
    publishJobs: createTable(store, 'publishJobs', countChange),
  };

  store.addValuesListener(() => {
    countChange();
    settingsCache = null;
  });

  function clearCaches(): void {
    Object.values(tables).forEach(table => table.resetCache());
  }

  function getSettings(): Settings {
    return (settingsCache ??= { ...store.getValues() } as Settings);
  }

  function runTransaction(write: () => void): void {
    const previousRevision = revision;
    try {
      store.transaction(write);
    } catch (error) {
      // tinybase has rolled back, so the caches hold rows that the store does not.
      clearCaches();
      revision = previousRevision;
      throw error;
    }
    // tinybase ignores a write made inside its own listeners, so ours run after the transaction.
    if (revision !== previousRevision) emitter.notifyListeners();
  }

  return {
    store,
    tables,
    getSettings,
    setSettings: settings => void store.setValues({ ...settings }),
    runTransaction,
    getRevision: () => revision,
    subscribe: emitter.subscribe,
    exportData: () => ({
      images: tables.images.listRows(),
      settings: getSettings(),
      menus: tables.menus.listRows(),
      screens: tables.screens.listRows(),
      schedules: tables.schedules.listRows(),
      snapshots: tables.snapshots.listRows(),
      publishJobs: tables.publishJobs.listRows(),
    }),
    replaceData: data =>
      runTransaction(() => {
        store.delTables().setContent(toStoreContent(data));
        clearCaches();
        countChange();
      }),
  };
}
