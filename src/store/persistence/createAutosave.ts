import type { AppLifecycle } from '../../services/AppLifecycle';
import type { Clock } from '../../services/Clock';
import { createEmitter } from '../../services/createEmitter';
import type { EnqueueTask } from '../../services/createTaskQueue';
import type { Database } from '../createDatabase';

export const AUTOSAVE_DELAY_MS = 500;
export const RETRY_DELAY_MS = 5000;

/** Bounds the delay while edits keep arriving. */
const MAX_AUTOSAVE_DELAY_MS = 5000;

/** `saving` covers the delay before the write too. `failed` lasts until a save succeeds. */
export type SaveStatus = 'saved' | 'saving' | 'failed';

interface Autosave {
  getStatus(): SaveStatus;
  subscribe(listener: () => void): () => void;
  /** Saves at once. Resolves with whether every change made before the call is on disk. */
  flushChanges(): Promise<boolean>;
  stopAutosave(): void;
}

interface AutosaveOptions {
  database: Database;
  clock: Clock;
  appLifecycle: AppLifecycle;
  enqueueTask: EnqueueTask;
  /** Resolves with the revision that it wrote, or null after a failure. */
  writeDatabase(): Promise<number | null>;
}

export function createAutosave({
  database,
  clock,
  appLifecycle,
  enqueueTask,
  writeDatabase,
}: AutosaveOptions): Autosave {
  const emitter = createEmitter();
  let savedRevision = database.getRevision();
  let hasFailed = false;
  let isStopped = false;
  let deadline: number | null = null;
  let cancelTimer = (): void => {};

  function scheduleSave(delayMs: number): void {
    cancelTimer();
    if (!isStopped) cancelTimer = clock.startTimer(() => void flushChanges(), delayMs);
  }

  async function saveChanges(): Promise<boolean> {
    if (savedRevision === database.getRevision()) return true;

    const writtenRevision = await writeDatabase();
    hasFailed = writtenRevision === null;
    savedRevision = writtenRevision ?? savedRevision;
    if (hasFailed) scheduleSave(RETRY_DELAY_MS);
    emitter.notifyListeners();
    return !hasFailed;
  }

  function flushChanges(): Promise<boolean> {
    cancelTimer();
    deadline = null;
    return enqueueTask(saveChanges);
  }

  const unsubscribeFromDatabase = database.subscribe(() => {
    deadline ??= clock.getTime() + MAX_AUTOSAVE_DELAY_MS;
    scheduleSave(Math.min(AUTOSAVE_DELAY_MS, deadline - clock.getTime()));
    // Timers do not run in the background, and the system may end the app there.
    if (!appLifecycle.isInForeground()) void flushChanges();
  });
  const unsubscribeFromLifecycle = appLifecycle.subscribe(isInForeground => {
    if (!isInForeground) void flushChanges();
  });

  return {
    getStatus() {
      if (hasFailed) return 'failed';
      return savedRevision === database.getRevision() ? 'saved' : 'saving';
    },
    subscribe: emitter.subscribe,
    flushChanges,
    stopAutosave() {
      isStopped = true;
      cancelTimer();
      unsubscribeFromDatabase();
      unsubscribeFromLifecycle();
    },
  };
}
