import type { Clock } from '../../services/Clock';

/** The pause between two tasks, in which the interface can draw a frame and handle touches. */
export const TASK_INTERVAL_MS = 20;

/** How long a task may block the thread before `yieldThread` pauses it. */
export const TIME_SLICE_MS = 12;

/** How long the queue stays still after an edit. */
export const QUIET_PERIOD_MS = 350;

/**
 * Runs tasks that block the JavaScript thread, one at a time. Tasks that arrive together run in order, ahead of
 * older ones: they belong to whatever the owner has just opened or scrolled to.
 */
export interface IdleQueue {
  /** Resolves to the task's result, or to null if `signal` aborts before the task starts. */
  runTask<Result>(task: () => Promise<Result>, signal: AbortSignal): Promise<Result | null>;
  /** A long task awaits this between its steps. It resolves at once until the task has used its time slice. */
  yieldThread(): Promise<void>;
  /** Holds back the next task or time slice, because the owner is editing. */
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
  let sliceStartMs = 0;

  function waitForDuration(durationMs: number): Promise<void> {
    return new Promise(resolve => clock.startTimer(resolve, durationMs));
  }

  async function waitUntilIdle(minDelayMs: number): Promise<void> {
    await waitForDuration(minDelayMs);
    while (isPostponed) {
      isPostponed = false;
      await waitForDuration(QUIET_PERIOD_MS);
    }
    sliceStartMs = clock.getTime();
  }

  function takeNextTask(): QueuedTask | undefined {
    queuedTasks.unshift(...arrivedTasks.splice(0));
    while (queuedTasks[0]?.signal.aborted) queuedTasks.shift()?.skip();
    return queuedTasks.shift();
  }

  async function drainTasks(): Promise<void> {
    isDraining = true;
    while (queuedTasks.length + arrivedTasks.length > 0) {
      await waitUntilIdle(TASK_INTERVAL_MS);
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
    async yieldThread() {
      if (clock.getTime() - sliceStartMs >= TIME_SLICE_MS) await waitUntilIdle(0);
    },
    postponeTasks() {
      isPostponed = true;
    },
  };
}
