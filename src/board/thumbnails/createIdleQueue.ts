import type { Clock } from '../../services/Clock';

/** The pause between two tasks, in which the interface can draw a frame and handle touches. */
export const TASK_INTERVAL_MS = 20;

/** How long the queue stays still after an edit. */
export const QUIET_PERIOD_MS = 350;

/**
 * Runs tasks that block the JavaScript thread, one at a time. Tasks that arrive together run in order, ahead of
 * older ones: they belong to whatever the owner has just opened or scrolled to.
 */
export interface IdleQueue {
  /** Resolves to the task's result, or to null if `signal` aborts before the task starts. */
  runTask<Result>(task: () => Promise<Result>, signal: AbortSignal): Promise<Result | null>;
  /** Holds back the next task, because the owner is editing. */
  postponeTasks(): void;
}

interface QueuedTask {
  signal: AbortSignal;
  run(): Promise<void>;
  skip(): void;
}

export function createIdleQueue(clock: Clock): IdleQueue {
  const queuedTasks: QueuedTask[] = [];
  const arrivedTasks: QueuedTask[] = [];
  let isDraining = false;
  let isPostponed = false;

  function delay(durationMs: number): Promise<void> {
    return new Promise(resolve => clock.startTimer(resolve, durationMs));
  }

  async function waitUntilIdle(): Promise<void> {
    await delay(TASK_INTERVAL_MS);
    while (isPostponed) {
      isPostponed = false;
      await delay(QUIET_PERIOD_MS);
    }
  }

  function takeNextTask(): QueuedTask | undefined {
    queuedTasks.unshift(...arrivedTasks.splice(0));
    while (queuedTasks[0]?.signal.aborted) queuedTasks.shift()?.skip();
    return queuedTasks.shift();
  }

  async function drainTasks(): Promise<void> {
    isDraining = true;
    while (queuedTasks.length + arrivedTasks.length > 0) {
      await waitUntilIdle();
      await takeNextTask()?.run();
    }
    isDraining = false;
  }

  return {
    runTask: (task, signal) =>
      new Promise((resolve, reject) => {
        arrivedTasks.push({ signal, run: () => task().then(resolve, reject), skip: () => resolve(null) });
        if (!isDraining) void drainTasks();
      }),
    postponeTasks() {
      isPostponed = true;
    },
  };
}
