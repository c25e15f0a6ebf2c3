import { readFileSync } from 'node:fs';
import { openLibraryWithMenu, openTestLibrary } from '../../test/factories/library';
import { createFakeServices } from '../../test/fakes/fakeServices';
import { EMPTY_LIBRARY_DATA, serializeLibraryData } from './libraryData';
import { openLibrary } from './openLibrary';

const FIRST_SAVE_PATH = '/documents/library/library-1.json';
const SECOND_SAVE_PATH = '/documents/library/library-2.json';
const TRUNCATED_TEXT = '{"formatVersion":1,"images":[';

/** The first save holds "Dinner", and the second holds it renamed to "Supper". */
async function createTwoSaves() {
  const { services, library, menuId } = await openLibraryWithMenu();
  await library.flushChanges();
  library.renameMenu(menuId, 'Supper');
  await library.closeLibrary();
  return services;
}

test('a format 1 file opens with every value', async () => {
  const services = createFakeServices();
  const text = readFileSync('test/fixtures/library-format-1.json', 'utf8');
  await services.fileSystem.createDirectory('/documents/library');
  await services.fileSystem.writeText(FIRST_SAVE_PATH, text);

  const library = await openTestLibrary(services);

  expect(JSON.parse(serializeLibraryData(library.exportData()))).toEqual(JSON.parse(text));
});

test.each([
  ['truncated', TRUNCATED_TEXT],
  ['empty', ''],
  ['outside the schema', '{"formatVersion":1,"menus":[{"id":"menu-1"}]}'],
])('when the newest save is %s, the previous one loads as recovered', async (_description, text) => {
  const services = await createTwoSaves();
  await services.fileSystem.writeText(SECOND_SAVE_PATH, text);

  const { library, isRecovered } = await openLibrary(services);

  expect([library.listMenus()[0].name, isRecovered]).toEqual(['Dinner', true]);
});

test('an unreadable save outlives later saves, unchanged', async () => {
  const services = await createTwoSaves();
  await services.fileSystem.writeText(SECOND_SAVE_PATH, TRUNCATED_TEXT);
  const library = await openTestLibrary(services);

  for (const defaultDwellSeconds of [20, 25, 30, 35, 40]) {
    library.updateSettings({ defaultDwellSeconds });
    await library.flushChanges();
  }

  expect(await services.fileSystem.readText(`${SECOND_SAVE_PATH}.unreadable`)).toBe(TRUNCATED_TEXT);
});

test('one read error does not discard the newest save', async () => {
  const services = await createTwoSaves();
  jest.spyOn(services.fileSystem, 'readText').mockRejectedValueOnce(new Error('EIO'));

  const library = await openTestLibrary(services);

  expect(library.listMenus()[0].name).toBe('Supper');
});

test.each([
  ['newerVersion', [SECOND_SAVE_PATH], '{"formatVersion":2}'],
  ['unreadable', [FIRST_SAVE_PATH, SECOND_SAVE_PATH], TRUNCATED_TEXT],
])('a load that ends as %s changes no file', async (expectedStatus, paths, text) => {
  const services = await createTwoSaves();
  for (const path of paths) await services.fileSystem.writeText(path, text);
  const expectedFiles = new Map(services.fileSystem.files);

  const { status } = await openLibrary(services);

  expect(status).toBe(expectedStatus);
  expect(services.fileSystem.files).toEqual(expectedFiles);
});

test('starting empty keeps the unreadable saves', async () => {
  const services = await createTwoSaves();
  for (const path of [FIRST_SAVE_PATH, SECOND_SAVE_PATH])
    await services.fileSystem.writeText(path, TRUNCATED_TEXT);

  await openLibrary(services, { shouldStartEmpty: true });

  expect([...services.fileSystem.files.keys()].sort()).toEqual([
    `${FIRST_SAVE_PATH}.unreadable`,
    `${SECOND_SAVE_PATH}.unreadable`,
  ]);
});

test('replaced data is on disk when the call resolves', async () => {
  const services = await createTwoSaves();
  const library = await openTestLibrary(services);

  await library.replaceData(EMPTY_LIBRARY_DATA);

  expect([library.listMenus(), (await openTestLibrary(services)).listMenus()]).toEqual([[], []]);
});

test('a replacement that cannot be written changes nothing', async () => {
  const services = await createTwoSaves();
  const library = await openTestLibrary(services);
  jest.spyOn(services.fileSystem, 'writeText').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(library.replaceData(EMPTY_LIBRARY_DATA)).rejects.toThrow('ENOSPC');

  expect(library.listMenus()).toHaveLength(1);
});
