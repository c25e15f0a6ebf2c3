import { act, screen } from '@testing-library/react-native';
import { createMenuDraft } from '../../../test/factories/menus';
import { pressButton, pressControl } from '../../../test/pressControl';
import { createTestApp } from '../../../test/renderApp';
import { enterMenuText, reviewMenuText } from '../../../test/support/importControls';
import { provideDocument } from '../../../test/support/provideDocument';
import { MAX_IMPORT_BYTE_COUNT } from '../../domain/import/decodeImportFile';
import { ImportIntoPageSheet } from './ImportIntoPageSheet';
import { REFUSAL_MESSAGES } from './refusalMessages';

function createPage(title, itemCount = 0) {
  return { title, items: Array(itemCount).fill({ name: 'Steak' }) };
}

/** Opens the sheet on the first of `pages`. */
async function openSheet(pages = [createPage('Mains')]) {
  const app = await createTestApp();
  const menuId = app.library.createMenu(createMenuDraft({ pages }));
  await app.renderElement(
    <ImportIntoPageSheet pageId={app.library.getMenu(menuId).pages[0].id} onClose={jest.fn()} />,
  );
  const listPageSizes = () => app.library.getMenu(menuId).pages.map(page => [page.title, page.items.length]);
  return { ...app, menuId, listPageSizes };
}

describe('adding', () => {
  test('further sections become pages right after this one', async () => {
    const { listPageSizes } = await openSheet([createPage('Mains', 1), createPage('Drinks', 1)]);

    await reviewMenuText('Pie 9\nSIDES\nChips 3');
    await pressButton('Add 2 items');

    expect(listPageSizes()).toEqual([
      ['Mains', 2],
      ['SIDES', 1],
      ['Drinks', 1],
    ]);
  });

  test('one undo takes back the whole import', async () => {
    const { library, menuId, listPageSizes } = await openSheet([createPage('')]);
    await reviewMenuText('MAINS\nPie 9\nSIDES\nChips 3');
    await pressButton('Add 2 items');

    act(() => library.undoEdit(menuId));

    expect(listPageSizes()).toEqual([['', 0]]);
  });

  test('the review says how many items exceed the page', async () => {
    await openSheet([createPage('Mains', 29)]);

    await reviewMenuText('Pie 9\nTart 7\nFlan 6');
    expect(screen.getByText('This page has no room for the last 2 items.')).toBeOnTheScreen();
  });

  test('the review of a long menu shows its later pages on request', async () => {
    await openSheet([createPage('')]);
    await reviewMenuText(`${'Pie 9\n'.repeat(60)}SIDES\nChips 3`);
    expect(screen.queryByText('Chips')).not.toBeOnTheScreen();

    await pressButton('Show 1 more page');

    expect(screen.getByText('Chips')).toBeOnTheScreen();
  });

  test('items past the 30th go on a new page', async () => {
    const { listPageSizes } = await openSheet([createPage('Mains', 29)]);

    await reviewMenuText('Pie 9\nTart 7\nFlan 6');
    await pressButton('Add 3 items');

    expect(listPageSizes()).toEqual([
      ['Mains', 30],
      ['Mains', 2],
    ]);
  });

  test('a menu with 12 pages gets a second menu', async () => {
    const { library } = await openSheet(Array(12).fill(createPage('Mains')));

    await reviewMenuText('Pie 9\nSIDES\nChips 3');
    await pressButton('Add 2 items');

    expect(library.listMenus()[1]).toMatchObject({ name: 'Dinner 2', pages: [{ title: 'SIDES' }] });
  });
});

describe('the review', () => {
  test('Fix opens the text with that line selected', async () => {
    await openSheet();
    await reviewMenuText('Pie 9\n12 / 18\nTart 7');

    await pressButton('Fix line 2, 12 / 18');

    expect(screen.getByLabelText('Menu text')).toHaveProp('selection', { start: 6, end: 13 });
  });

  test('a description that could be an item can be fixed', async () => {
    await openSheet();

    await reviewMenuText('Tea 2\nFlat white\nLatte 3');

    expect(screen.getByRole('button', { name: 'Fix line 2, Flat white' })).toBeOnTheScreen();
  });

  test('every skipped line can be shown', async () => {
    await openSheet();
    await reviewMenuText(`Pie 9${'\nwww.example.com'.repeat(5)}`);

    await pressButton('Show 2 more');

    expect(screen.getAllByRole('button', { name: /^Fix line/ })).toHaveLength(5);
  });

  test('a column can be made the price', async () => {
    await openSheet();
    await reviewMenuText('Dish,Cost\nPie,9.50');

    await pressButton('Cost, 9.50, Not used');
    await pressControl('radio', 'Price');

    expect(screen.getByText('£9.50')).toBeOnTheScreen();
  });

  test('making a column the name takes that role from the other column', async () => {
    await openSheet();
    await reviewMenuText('Name,Kitchen,Price\nPie,Steak pie,9');

    await pressButton('Kitchen, Steak pie, Not used');
    await pressControl('radio', 'Name');

    expect(screen.getByRole('button', { name: 'Name, Pie, Not used' })).toBeOnTheScreen();
  });
});

describe('the source', () => {
  test('Paste appends to the text', async () => {
    const { services } = await openSheet();
    services.clipboard.readText.mockResolvedValue('Tart 7\r\nFlan 6');
    enterMenuText('Pie 9');

    await pressButton('Paste');

    expect(screen.getByLabelText('Menu text').props.value).toBe('Pie 9\nTart 7\nFlan 6');
  });

  test('an empty clipboard gets a message', async () => {
    await openSheet();

    await pressButton('Paste');

    expect(screen.getByText(REFUSAL_MESSAGES.emptyClipboard)).toBeOnTheScreen();
  });

  test('a file replaces typed text only after a question', async () => {
    const { services } = await openSheet();
    enterMenuText('Pie 9');

    await pressButton('Choose a file');

    expect(screen.getByRole('heading', { name: 'Replace your text?' })).toBeOnTheScreen();
    expect(services.documentPicker.pickDocument).not.toHaveBeenCalled();
  });

  test.each([
    ['pdf', '%PDF-1.7'],
    ['noItems', '\n'],
    ['tooLarge', 'a'.repeat(MAX_IMPORT_BYTE_COUNT + 1)],
  ])('a file is refused as %s', async (refusal, contents) => {
    const { services } = await openSheet();
    await provideDocument(services, 'menu.txt', contents);

    await pressButton('Choose a file');

    expect(screen.getByText(REFUSAL_MESSAGES[refusal])).toBeOnTheScreen();
  });

  test('a picker failure gets a message', async () => {
    const { services } = await openSheet();
    services.documentPicker.pickDocument.mockRejectedValue(new Error('EIO'));

    await pressButton('Choose a file');

    expect(screen.getByText(REFUSAL_MESSAGES.unreadable)).toBeOnTheScreen();
  });

  test('the picker’s temporary copy is deleted', async () => {
    const { services } = await openSheet();
    const path = await provideDocument(services, 'menu.txt', 'Pie 9');

    await pressButton('Choose a file');

    expect(await services.fileSystem.getFileSize(path)).toBeNull();
  });

  test('a very long file is shown by its name', async () => {
    const { services } = await openSheet();
    await provideDocument(services, 'catalog.csv', `Name,Body,Price\nPie,${'a'.repeat(70_000)},9`);

    await pressButton('Choose a file');

    expect(screen.getByText('catalog.csv')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Menu text')).toBeNull();
  });
});
