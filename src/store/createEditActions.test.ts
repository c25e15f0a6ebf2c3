import { openLibraryWithMenu } from '../../test/factories/library';
import { createMenuDraft } from '../../test/factories/menus';

test('an edit increments the version', async () => {
  const { library, menuId, itemId } = await openLibraryWithMenu();

  library.updateItem(menuId, itemId, { soldOut: true });

  expect(library.getMenu(menuId).version).toBe(2);
});

test('an edit that alters nothing keeps the version', async () => {
  const { library, menuId, itemId } = await openLibraryWithMenu();

  library.updateItem(menuId, itemId, { name: ' Steak ' });

  expect(library.getMenu(menuId).version).toBe(1);
});

test('an edit of a deleted item does not revive it', async () => {
  const { library, menuId, itemId, getItem } = await openLibraryWithMenu();
  library.deleteItem(menuId, itemId);

  library.updateItem(menuId, itemId, { name: 'Pie' });

  expect(getItem()).toBeUndefined();
});

test.each([
  ['an empty name', ({ library, menuId, itemId }) => library.updateItem(menuId, itemId, { name: ' ' })],
  [
    'a fractional price',
    ({ library, menuId, itemId }) => library.updateItem(menuId, itemId, { priceCents: 1.5 }),
  ],
  [
    'an unknown image',
    ({ library, menuId, itemId }) => library.updateItem(menuId, itemId, { imageId: 'a'.repeat(64) }),
  ],
  [
    'a 31st item',
    ({ library, menuId, pageId }) => library.addItems(menuId, pageId, Array(30).fill({ name: 'Pie' })),
  ],
  [
    'a 13th page',
    ({ library, menuId }) => library.addPages(menuId, Array(12).fill({ title: '', items: [] })),
  ],
  ['a text scale of 2', ({ library, menuId }) => library.updateAppearance(menuId, { textScale: 2 })],
])('%s throws and changes nothing', async (_description, applyEdit) => {
  const fixture = await openLibraryWithMenu();
  const expectedMenu = fixture.library.getMenu(fixture.menuId);

  expect(() => applyEdit(fixture)).toThrow();
  expect(fixture.library.getMenu(fixture.menuId)).toBe(expectedMenu);
});

describe('undo', () => {
  test('restores a deleted page with its items', async () => {
    const { library, menuId, pageId } = await openLibraryWithMenu();
    const expectedPages = library.getMenu(menuId).pages;
    library.deletePage(menuId, pageId);

    library.undoEdit(menuId);

    expect(library.getMenu(menuId).pages).toEqual(expectedPages);
  });

  test('increments the version', async () => {
    const { library, menuId, itemId } = await openLibraryWithMenu();
    library.deleteItem(menuId, itemId);

    library.undoEdit(menuId);

    expect(library.getMenu(menuId).version).toBe(3);
  });

  test('is reversed by redo', async () => {
    const { library, menuId, itemId, getItem } = await openLibraryWithMenu();
    library.updateItem(menuId, itemId, { name: 'Pie' });
    library.undoEdit(menuId);

    library.redoEdit(menuId);

    expect(getItem().name).toBe('Pie');
  });

  test('reverts the edits of one group together', async () => {
    const { library, menuId, itemId, getItem } = await openLibraryWithMenu();
    for (const name of ['P', 'Pi', 'Pie'])
      library.updateItem(menuId, itemId, { name }, { undoGroup: 'focus-1' });

    library.undoEdit(menuId);

    expect(getItem().name).toBe('Steak');
  });

  test('has no step for a group that ends where it began', async () => {
    const { library, menuId, itemId } = await openLibraryWithMenu();

    for (const name of ['Stea', 'Steak'])
      library.updateItem(menuId, itemId, { name }, { undoGroup: 'focus-1' });

    expect(library.hasUndoStep(menuId)).toBe(false);
  });

  test('keeps a later rename', async () => {
    const { library, menuId, itemId } = await openLibraryWithMenu();
    library.deleteItem(menuId, itemId);
    library.renameMenu(menuId, 'Supper');

    library.undoEdit(menuId);

    expect(library.getMenu(menuId).name).toBe('Supper');
  });

  test("never applies another menu's step", async () => {
    const { library, menuId, itemId } = await openLibraryWithMenu();
    const lunchId = library.createMenu(createMenuDraft({ name: 'Lunch' }));
    const expectedMenu = library.getMenu(lunchId);
    library.deleteItem(menuId, itemId);

    library.undoEdit(lunchId);

    expect(library.getMenu(lunchId)).toBe(expectedMenu);
  });

  test('cannot be redone after a new edit', async () => {
    const { library, menuId, itemId } = await openLibraryWithMenu();
    library.updateItem(menuId, itemId, { name: 'Pie' });
    library.undoEdit(menuId);

    library.updateItem(menuId, itemId, { name: 'Fish' });

    expect(library.hasRedoStep(menuId)).toBe(false);
  });
});
