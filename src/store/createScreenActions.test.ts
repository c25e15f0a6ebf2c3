import {
  createNewScreen,
  createSnapshot,
  openLibraryWithMenu,
  openTestLibrary,
} from '../../test/factories/library';

async function openLibraryWithScreen() {
  const fixture = await openLibraryWithMenu();
  const { library, menuId } = fixture;
  library.addScreen(createNewScreen());
  const job = {
    id: 'job-1',
    screenId: 'tv-1',
    menuId,
    menuVersion: 1,
    content: 'menu',
    state: 'sending',
    error: null,
  };
  return { ...fixture, job, snapshot: createSnapshot(library.getMenu(menuId)) };
}

test('a recorded publish assigns the menu and its version', async () => {
  const { library, menuId, snapshot } = await openLibraryWithScreen();

  library.recordPublish('tv-1', snapshot);

  expect(library.getScreen('tv-1')).toMatchObject({ assignedMenuId: menuId, publishedVersion: 1 });
});

test('a menu deleted during its publish is not assigned', async () => {
  const { library, menuId, snapshot } = await openLibraryWithScreen();
  library.deleteMenu(menuId);

  library.recordPublish('tv-1', snapshot);

  expect(library.getScreen('tv-1').assignedMenuId).toBeNull();
});

test('a publish that ends after the screen was forgotten leaves no record', async () => {
  const { library, snapshot, job } = await openLibraryWithScreen();
  library.setPublishJob(job);
  library.forgetScreen('tv-1');

  library.recordPublish('tv-1', snapshot);
  library.setPublishJob({ ...job, state: 'done' });

  expect(library.exportData()).toMatchObject({ screens: [], snapshots: [], publishJobs: [] });
});

test('a job that was sending at the last save is failed after a restart', async () => {
  const { library, services, job } = await openLibraryWithScreen();
  library.setPublishJob(job);
  await library.flushChanges();

  const restartedLibrary = await openTestLibrary(services);

  expect(restartedLibrary.listPublishJobs()).toMatchObject([{ state: 'failed', error: 'interrupted' }]);
});

test('a cleared assignment stays cleared after a restart', async () => {
  const { library, services, menuId } = await openLibraryWithScreen();
  library.updateScreen('tv-1', { assignedMenuId: menuId });
  library.updateScreen('tv-1', { assignedMenuId: null });
  await library.flushChanges();

  const restartedLibrary = await openTestLibrary(services);

  expect(restartedLibrary.getScreen('tv-1').assignedMenuId).toBeNull();
});
