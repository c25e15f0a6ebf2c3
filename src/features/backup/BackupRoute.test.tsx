import { act, screen } from '@testing-library/react-native';
import { changeManifest, createBackupBytes, openPublishedLibrary } from '../../../test/factories/backups';
import { addTestImage } from '../../../test/factories/library';
import { createMenuDraft } from '../../../test/factories/menus';
import { createFakePlayers } from '../../../test/fakes/createFakePlayers';
import { pressButton } from '../../../test/pressControl';
import { createTestApp, flushUpdates, pressBackInSheet } from '../../../test/renderApp';
import { provideDocument } from '../../../test/support/provideDocument';

let backup;

beforeAll(async () => {
  const { services, library } = await openPublishedLibrary();
  backup = await createBackupBytes(services, library);
});

/** Renders the page with one menu, "Lunch", which has `photoCount` background photos. */
async function renderBackupPage(photoCount = 0) {
  const app = await createTestApp();
  const { library, services } = app;
  const pages = [1, 2].map(() => ({ title: 'Mains', items: [] }));
  const menuId = library.createMenu(createMenuDraft({ name: 'Lunch', pages }));
  for (const page of library.getMenu(menuId).pages.slice(0, photoCount)) {
    await addTestImage(library, services.fileSystem, page.id, backgroundImageId =>
      library.updatePage(menuId, page.id, { backgroundImageId }),
    );
  }
  await app.renderRoute('Backup');
  return { ...app, listMenuNames: () => library.listMenus().map(menu => menu.name) };
}

/** Makes the method's call number `callNumber` wait until the returned function is called. */
function deferCall(object, method, callNumber = 1) {
  const operation = object[method];
  let callCount = 0;
  let resume;
  object[method] = async (...parameters) => {
    if (++callCount === callNumber) await new Promise(resolve => (resume = resolve));
    return operation(...parameters);
  };
  return async () => {
    await act(async () => resume());
    await flushUpdates();
  };
}

test('the page says what a backup would hold', async () => {
  await renderBackupPage(2);

  expect(screen.getByText('1 menu, 0 screens')).toBeOnTheScreen();
  expect(screen.getByText('2 (0.1 MB)')).toBeOnTheScreen();
});

describe('saving', () => {
  test('a saved backup is confirmed', async () => {
    const { services } = await renderBackupPage();
    services.documentPicker.saveDocument.mockResolvedValue('saved');

    await pressButton('Save a backup');

    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  test('a saved backup shows as the last backup', async () => {
    const { services } = await renderBackupPage();
    services.documentPicker.saveDocument.mockResolvedValue('saved');

    await pressButton('Save a backup');

    expect(screen.getByText(/^\d+ Jan, \d+:\d\d [ap]m$/)).toBeOnTheScreen();
  });

  test('a dismissed save dialog leaves the page as it was', async () => {
    await renderBackupPage();

    await pressButton('Save a backup');

    expect(screen.getByText('Never')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  test('a failed save is reported', async () => {
    const { services } = await renderBackupPage();
    services.documentPicker.saveDocument.mockResolvedValue('failed');

    await pressButton('Save a backup');

    expect(screen.getByText('Couldn’t save the backup')).toBeOnTheScreen();
  });

  test('a missing photo is reported', async () => {
    const { services, library } = await renderBackupPage(1);
    await services.fileSystem.deletePath(library.getImagePath(library.exportData().images[0].id));
    services.documentPicker.saveDocument.mockResolvedValue('saved');

    await pressButton('Save a backup');

    expect(screen.getByText('Saved without 1 photo')).toBeOnTheScreen();
  });

  test('progress counts the photos', async () => {
    const { services } = await renderBackupPage(2);
    deferCall(services.fileSystem, 'readBytes', 2);

    await pressButton('Save a backup');

    expect(screen.getByText('Photo 1 of 2')).toBeOnTheScreen();
  });

  test('Cancel stops before the save dialog', async () => {
    const { services } = await renderBackupPage(2);
    const resumeBackup = deferCall(services.fileSystem, 'readBytes');
    await pressButton('Save a backup');

    await pressButton('Cancel');
    await resumeBackup();

    expect(services.documentPicker.saveDocument).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Save a backup' })).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  async function chooseBackup(bytes = backup) {
    const app = await renderBackupPage();
    await provideDocument(app.services, 'backup.zip', bytes);
    await pressButton('Restore from a backup');
    return app;
  }

  test('nothing changes before the confirmation', async () => {
    const { listMenuNames } = await chooseBackup();

    expect(screen.getByText(/^Restore \d+ Jan backup\?$/)).toBeOnTheScreen();
    expect(listMenuNames()).toEqual(['Lunch']);
  });

  test('confirming replaces the library', async () => {
    const { listMenuNames } = await chooseBackup();

    await pressButton('Replace and restore');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(listMenuNames()).toEqual(['Dinner']);
  });

  test('a publish that is still running cannot change the restored screen', async () => {
    const { services, library, network } = await chooseBackup();
    const tv = createFakePlayers(services).addPlayer({ id: 'tv-1', isAdvertised: false });
    const releaseRequests = tv.holdRequests('/menu');
    await act(async () => void network.publishMenu(library.listMenus()[0].id, [tv.saveTo(library).id]));

    await pressButton('Replace and restore');
    await act(async () => releaseRequests());

    expect(library.getSnapshot('tv-1').payload.menu.name).toBe('Dinner');
  });

  test.each([
    ['Cancel', () => pressButton('Cancel')],
    ['Back', pressBackInSheet],
  ])('%s discards the backup', async (_name, dismissDialog) => {
    const { services, listMenuNames } = await chooseBackup();

    await dismissDialog();

    expect(listMenuNames()).toEqual(['Lunch']);
    expect(await services.fileSystem.listDirectory('/cache')).not.toContain('backup-staging');
  });

  test('the page cannot be left while the library is being replaced', async () => {
    const { services } = await chooseBackup();
    const resumeRestore = deferCall(services.fileSystem, 'copyFile');
    await pressButton('Replace and restore');

    await pressButton('Back');

    expect(screen.getByText('Restoring…')).toBeOnTheScreen();
    await resumeRestore();
  });

  test.each([
    ['That isn’t a backup', () => Uint8Array.of(1, 2, 3)],
    ['That backup is damaged', () => backup.subarray(0, -100)],
    ['Update Menu Board first', () => changeManifest(backup, { version: 2 })],
  ])('a refused file gets the message "%s"', async (expectedTitle, createBytes) => {
    await chooseBackup(createBytes());

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('a file over the limit gets a message that states the limit', async () => {
    const { services } = await renderBackupPage();
    services.documentPicker.pickDocument.mockResolvedValue({ status: 'tooLarge' });

    await pressButton('Restore from a backup');

    expect(screen.getByText(/never more than 1 GB/)).toBeOnTheScreen();
  });
});
