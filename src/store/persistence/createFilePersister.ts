import { createCustomPersister } from 'tinybase/persisters';
import { toStoreContent, type Database } from '../createDatabase';
import type { LibraryData } from '../libraryData';

interface FilePersister {
  /** Resolves with whether the write succeeded. Calls must not overlap. */
  saveDatabase(): Promise<boolean>;
}

/**
 * Fills the database with `loadedData` and connects it to `writeData`. tinybase's own auto-save stays off: it
 * writes on every transaction, and it overwrites a file that failed to load.
 */
export async function createFilePersister(
  database: Database,
  loadedData: LibraryData,
  writeData: () => Promise<void>,
): Promise<FilePersister> {
  let errors: unknown[] = [];
  const persister = createCustomPersister(
    database.store,
    async () => toStoreContent(loadedData),
    writeData,
    // No other process writes the files, so there is nothing to listen to.
    () => undefined,
    () => undefined,
    // `load` and `save` resolve after a failure, and report it only here.
    error => errors.push(error),
  );

  await persister.load();
  if (errors.length > 0) throw errors[0];
  database.tables.menus.resetCache(loadedData.menus);

  return {
    async saveDatabase() {
      errors = [];
      await persister.save();
      return errors.length === 0;
    },
  };
}
