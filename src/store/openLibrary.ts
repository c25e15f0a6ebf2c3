import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { formatTimestamp } from '../domain/primitives';
import { INTERRUPTED_JOB_ERROR } from '../domain/publishJob';
import { settingsSchema } from '../domain/settings';
import { createTaskQueue } from '../services/createTaskQueue';
import type { Services } from '../services/Services';
import type { ActionDependencies } from './ActionDependencies';
import { createDatabase } from './createDatabase';
import { createEditActions } from './createEditActions';
import { createImageStore } from './createImageStore';
import { createMenuActions } from './createMenuActions';
import { createQueries } from './createQueries';
import { createScreenActions } from './createScreenActions';
import { createUndoHistory } from './createUndoHistory';
import type { Library } from './Library';
import type { LibraryData } from './libraryData';
import { createAutosave } from './persistence/createAutosave';
import { createFilePersister } from './persistence/createFilePersister';
import { createSaveArchive } from './persistence/createSaveArchive';
import { loadLibraryData, type LoadFailure, type LoadOptions } from './persistence/loadLibraryData';

type LibraryServices = Pick<Services, 'fileSystem' | 'clock' | 'appLifecycle'>;
type OpenLibraryResult = { status: 'ready'; library: Library; isRecovered: boolean } | LoadFailure;

function failInterruptedJobs(data: LibraryData): LibraryData {
  const publishJobs = data.publishJobs.map(job =>
    ['queued', 'sending'].includes(job.state)
      ? { ...job, state: 'failed' as const, error: INTERRUPTED_JOB_ERROR }
      : job,
  );
  return { ...data, publishJobs };
}

async function createLibrary(
  services: LibraryServices,
  data: LibraryData,
  isRecovered: boolean,
): Promise<Library> {
  const { fileSystem, clock, appLifecycle } = services;
  const database = createDatabase();
  const history = createUndoHistory();
  const dependencies: ActionDependencies = {
    database,
    history,
    getDraftContext: () => ({
      createId: createUuid,
      timestamp: formatTimestamp(clock.getTime()),
      dwellSeconds: database.getSettings().defaultDwellSeconds,
    }),
  };
  const enqueueTask = createTaskQueue();
  const imageStore = createImageStore(dependencies, fileSystem, enqueueTask);
  const archive = createSaveArchive(fileSystem);
  const persister = await createFilePersister(database, failInterruptedJobs(data), () =>
    archive.writeData(database.exportData()),
  );

  async function deleteExpiredFiles(): Promise<void> {
    const savedImageIds = await archive.pruneSaves();
    // The unreadable save may refer to images that no readable one does.
    if (!isRecovered) await imageStore.deleteUnusedFiles(savedImageIds);
  }

  async function writeDatabase(): Promise<number | null> {
    imageStore.deleteUnusedRows();
    const revision = database.getRevision();
    if (!(await persister.saveDatabase())) return null;
    // A failed clean-up loses nothing, and the next save repeats it.
    enqueueTask(deleteExpiredFiles).catch(() => undefined);
    return revision;
  }

  const autosave = createAutosave({ database, clock, appLifecycle, enqueueTask, writeDatabase });

  return {
    ...createQueries(dependencies),
    ...createMenuActions(dependencies),
    ...createEditActions(dependencies),
    ...createScreenActions(dependencies),
    ...imageStore.actions,
    updateSettings(changes) {
      const settings = v.parse(settingsSchema, { ...database.getSettings(), ...changes });
      database.runTransaction(() => database.setSettings(settings));
    },
    getRevision: database.getRevision,
    subscribe: database.subscribe,
    getSaveStatus: autosave.getStatus,
    subscribeToSaveStatus(listener) {
      const unsubscribeFunctions = [database.subscribe(listener), autosave.subscribe(listener)];
      return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    },
    flushChanges: autosave.flushChanges,
    exportData: database.exportData,
    replaceData: newData =>
      enqueueTask(async () => {
        await archive.writeData(newData);
        history.clearSteps();
        database.replaceData(failInterruptedJobs(newData));
      }),
    async closeLibrary() {
      autosave.stopAutosave();
      await autosave.flushChanges();
      // Waits for the clean-up that the save has queued.
      await enqueueTask(async () => {});
    },
  };
}

/** Loads the library. After a failed load no library exists, so nothing can overwrite the files. */
export async function openLibrary(
  services: LibraryServices,
  options?: LoadOptions,
): Promise<OpenLibraryResult> {
  const result = await loadLibraryData(services.fileSystem, options);
  if (result.status !== 'loaded') return result;

  const { data, isRecovered } = result;
  return { status: 'ready', library: await createLibrary(services, data, isRecovered), isRecovered };
}
