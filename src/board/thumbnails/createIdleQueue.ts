import type { Clock } from '../../services/Clock';

/** The pause between two tasks, in which the interface can draw a frame and handle touches. */
const TASK_INTERVAL_MS = 20;

/** How long the queue stays still after an edit. */
export const QUIET_PERIOD_MS = 350;

/** Runs tasks that block the JavaScript thread, one at a time and in order. */
export interface IdleQueue {
  /** Resolves to the task's result, or to null if `signal` aborts before the task starts. */
  runTask<Result>(task: () => Promise<Result>, signal: AbortSignal): Promise<Result | null>;
  /** Holds back the next task, because the owner is editing. */
  postponeTasks(): void;
}

export function createIdleQueue(clock: Clock): IdleQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  let postponeCount = 0;
  let observedPostponeCount = 0;

  function delay(durationMs: number): Promise<void> {
    return new Promise(resolve => clock.startTimer(resolve, durationMs));
  }

  async function waitUntilIdle(): Promise<void> {
    await delay(TASK_INTERVAL_MS);
    while (observedPostponeCount !== postponeCount) {
      observedPostponeCount = postponeCount;
      await delay(QUIET_PERIOD_MS);
    }
  }

  return {
    runTask(task, signal) {
      const result = lastTask.then(async () => {
        if (!signal.aborted) await waitUntilIdle();
        return signal.aborted ? null : task();
      });
      // The caller receives the failure. The queue goes on.
      lastTask = result.catch(() => {});
      return result;
    },
    postponeTasks() {
      postponeCount++;
    },
  };
}
