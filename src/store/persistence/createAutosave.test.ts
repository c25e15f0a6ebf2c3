import { openLibraryWithMenu, openTestLibrary } from '../../../test/factories/library';
import { AUTOSAVE_DELAY_MS, RETRY_DELAY_MS } from './createAutosave';

async function listSavedMenuNames(services) {
  return (await openTestLibrary(services)).listMenus().map(menu => menu.name);
}

test('nothing is written before the delay has passed', async () => {
  const { services } = await openLibraryWithMenu();

  await services.clock.advanceTime(AUTOSAVE_DELAY_MS - 1);

  expect(await listSavedMenuNames(services)).toEqual([]);
});

test('a change is saved 500 ms later', async () => {
  const { services } = await openLibraryWithMenu();

  await services.clock.advanceTime(500);

  expect(await listSavedMenuNames(services)).toEqual(['Dinner']);
});

test('uninterrupted typing is saved within five seconds', async () => {
  const { services, library, menuId, itemId } = await openLibraryWithMenu();

  for (let keystrokeCount = 1; keystrokeCount <= 25; keystrokeCount++) {
    library.updateItem(menuId, itemId, { description: 'x'.repeat(keystrokeCount) });
    await services.clock.advanceTime(200);
  }

  expect(await listSavedMenuNames(services)).toEqual(['Dinner']);
});

test('leaving the foreground saves at once', async () => {
  const { services } = await openLibraryWithMenu();

  services.appLifecycle.setForeground(false);
  await services.clock.advanceTime(0);

  expect(await listSavedMenuNames(services)).toEqual(['Dinner']);
});

test('a change made in the background is saved at once', async () => {
  const { services, library, menuId } = await openLibraryWithMenu();
  services.appLifecycle.setForeground(false);
  await services.clock.advanceTime(0);

  library.renameMenu(menuId, 'Supper');
  await services.clock.advanceTime(0);

  expect(await listSavedMenuNames(services)).toEqual(['Supper']);
});

test('a change made during a write is not reported as saved', async () => {
  const { services, library, menuId } = await openLibraryWithMenu();
  const { writeText } = services.fileSystem;
  jest.spyOn(services.fileSystem, 'writeText').mockImplementationOnce((path, text) => {
    library.renameMenu(menuId, 'Supper');
    return writeText(path, text);
  });

  await library.flushChanges();

  expect(library.getSaveStatus()).toBe('saving');
});

describe('after a write error', () => {
  async function failFirstSave() {
    const fixture = await openLibraryWithMenu();
    jest.spyOn(fixture.services.fileSystem, 'writeText').mockRejectedValueOnce(new Error('ENOSPC'));
    await fixture.services.clock.advanceTime(AUTOSAVE_DELAY_MS);
    return fixture;
  }

  test('the status is failed', async () => {
    const { library } = await failFirstSave();

    expect(library.getSaveStatus()).toBe('failed');
  });

  test('the save is retried', async () => {
    const { services } = await failFirstSave();

    await services.clock.advanceTime(RETRY_DELAY_MS);

    expect(await listSavedMenuNames(services)).toEqual(['Dinner']);
  });
});
