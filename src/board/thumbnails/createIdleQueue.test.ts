import { createFakeClock, flushPromises } from '../../../test/fakes/fakeClock';
import { createIdleQueue, QUIET_PERIOD_MS, TASK_INTERVAL_MS, TIME_SLICE_MS } from './createIdleQueue';

/** Returns a queue whose running task started `durationMs` ago. */
async function startLongTask(durationMs) {
  const clock = createFakeClock();
  const queue = createIdleQueue(clock);
  void queue.runTask(() => new Promise(() => {}), new AbortController().signal);
  await clock.advanceTime(TASK_INTERVAL_MS + durationMs);
  return { clock, queue, resumeTask: jest.fn() };
}

test('a task continues at once within its time slice', async () => {
  const { queue, resumeTask } = await startLongTask(TIME_SLICE_MS - 1);

  void queue.yieldThread().then(resumeTask);
  await flushPromises();

  expect(resumeTask).toHaveBeenCalled();
});

test('a task that has used its time slice continues in a timer', async () => {
  const { clock, queue, resumeTask } = await startLongTask(TIME_SLICE_MS);

  void queue.yieldThread().then(resumeTask);
  await flushPromises();
  expect(resumeTask).not.toHaveBeenCalled();

  await clock.advanceTime(0);
  expect(resumeTask).toHaveBeenCalled();
});

test('an edit suspends a running task for the quiet period', async () => {
  const { clock, queue, resumeTask } = await startLongTask(TIME_SLICE_MS);

  queue.postponeTasks();
  void queue.yieldThread().then(resumeTask);
  await clock.advanceTime(QUIET_PERIOD_MS - 1);
  expect(resumeTask).not.toHaveBeenCalled();

  await clock.advanceTime(1);
  expect(resumeTask).toHaveBeenCalled();
});
