import { createFakeClock, flushPromises } from '../../../test/fakes/fakeClock';
import { createMemoryFileSystem } from '../../../test/fakes/createMemoryFileSystem';
import { createIdleQueue, QUIET_PERIOD_MS, TASK_INTERVAL_MS } from './createIdleQueue';
import { createThumbnailCache, MAX_THUMBNAIL_COUNT } from './createThumbnailCache';

function createTestCache(fileSystem = createMemoryFileSystem()) {
  const clock = createFakeClock();
  const idleQueue = createIdleQueue(clock);
  const encodeScene = jest.fn(async scene => Buffer.from(scene.contentKey));
  const cache = createThumbnailCache({ encodeScene }, fileSystem, idleQueue);

  async function requestThumbnail(contentKey, { scale = 0.2, signal = new AbortController().signal } = {}) {
    const result = cache.loadUri({ scene: { contentKey }, scale }, signal).catch(error => error);
    await flushPromises();
    return { result };
  }

  async function loadThumbnail(contentKey, options) {
    const { result } = await requestThumbnail(contentKey, options);
    await clock.advanceTime(1000);
    return result;
  }

  return { clock, idleQueue, encodeScene, fileSystem, requestThumbnail, loadThumbnail };
}

test('two requests for one content render once', async () => {
  const { encodeScene, requestThumbnail, loadThumbnail } = createTestCache();
  await requestThumbnail('dinner');

  await loadThumbnail('dinner');

  expect(encodeScene).toHaveBeenCalledTimes(1);
});

test('a larger thumbnail serves a request for a smaller one', async () => {
  const { encodeScene, loadThumbnail } = createTestCache();
  await loadThumbnail('dinner', { scale: 0.4 });

  await loadThumbnail('dinner', { scale: 0.2 });

  expect(encodeScene).toHaveBeenCalledTimes(1);
});

test('the newest requests render before older ones that still wait', async () => {
  const { clock, encodeScene, requestThumbnail, loadThumbnail } = createTestCache();
  await Promise.all(['card 1', 'card 2'].map(contentKey => requestThumbnail(contentKey)));
  await clock.advanceTime(TASK_INTERVAL_MS);
  await requestThumbnail('sheet 1');

  await loadThumbnail('sheet 2');

  expect(encodeScene.mock.calls.map(([scene]) => scene.contentKey)).toEqual([
    'card 1',
    'sheet 1',
    'sheet 2',
    'card 2',
  ]);
});

test('a thumbnail from an earlier launch is not rendered again', async () => {
  const earlierLaunch = createTestCache();
  await earlierLaunch.loadThumbnail('dinner');
  const { encodeScene, loadThumbnail } = createTestCache(earlierLaunch.fileSystem);

  await loadThumbnail('dinner');

  expect(encodeScene).not.toHaveBeenCalled();
});

test('a thumbnail that the system deleted is rendered again', async () => {
  const { fileSystem, loadThumbnail } = createTestCache();
  await loadThumbnail('dinner');
  await fileSystem.deletePath('/cache/thumbnails');

  await loadThumbnail('dinner');

  expect(fileSystem.files.size).toBe(1);
});

test('a request that is aborted while it waits renders nothing', async () => {
  const { clock, encodeScene, requestThumbnail } = createTestCache();
  const controller = new AbortController();
  await requestThumbnail('dinner', { signal: controller.signal });

  controller.abort();
  await clock.advanceTime(1000);

  expect(encodeScene).not.toHaveBeenCalled();
});

test('nothing renders while the owner keeps editing', async () => {
  const { clock, idleQueue, encodeScene, requestThumbnail } = createTestCache();
  await requestThumbnail('dinner');

  for (let editCount = 0; editCount < 10; editCount++) {
    idleQueue.postponeTasks();
    await clock.advanceTime(QUIET_PERIOD_MS / 2);
  }

  expect(encodeScene).not.toHaveBeenCalled();
});

test('a failed render does not block the next', async () => {
  const { encodeScene, loadThumbnail } = createTestCache();
  encodeScene.mockRejectedValueOnce(new Error('Out of memory'));
  await loadThumbnail('dinner');

  expect(await loadThumbnail('lunch')).toMatch(/^data:image/);
});

test('a thumbnail that cannot be written resolves to a data URI', async () => {
  const { fileSystem, loadThumbnail } = createTestCache();
  jest.spyOn(fileSystem, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));

  expect(await loadThumbnail('dinner')).toBe(`data:image/jpeg;base64,${btoa('dinner')}`);
});

test('the oldest thumbnail is deleted when the cache is full', async () => {
  const { fileSystem, loadThumbnail } = createTestCache();
  const contentKeys = Array.from({ length: MAX_THUMBNAIL_COUNT + 1 }, (_key, index) => `menu ${index}`);

  for (const contentKey of contentKeys) await loadThumbnail(contentKey);

  expect([...fileSystem.files.values()].map(String)).toEqual(contentKeys.slice(1));
});
