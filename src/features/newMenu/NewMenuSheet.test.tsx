import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createMenuDraft } from '../../../test/factories/menus';
import { pressButton, pressControl } from '../../../test/pressControl';
import { createTestApp, flushUpdates, pressBackInSheet } from '../../../test/renderApp';
import { createSectionsText, enterMenuText, reviewMenuText } from '../../../test/support/importControls';
import { provideDocument } from '../../../test/support/provideDocument';
import { NewMenuSheet } from './NewMenuSheet';

async function openSheet(initialMode, arrange = _library => {}) {
  const app = await createTestApp();
  arrange(app.library);
  const callbacks = { onClose: jest.fn(), onCreated: jest.fn() };
  await app.renderElement(<NewMenuSheet initialMode={initialMode} {...callbacks} />);
  return { ...app, ...callbacks };
}

function enterName(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

describe('a blank menu', () => {
  test('has one empty page in the default style', async () => {
    const { library, onCreated } = await openSheet('blank', library =>
      library.updateSettings({ defaultStyleId: 'paper' }),
    );

    enterName(' Dinner ');
    await pressButton('Create menu');

    expect(library.getMenu(onCreated.mock.calls[0][0])).toMatchObject({
      name: 'Dinner',
      styleId: 'paper',
      pages: [{ title: '', items: [] }],
    });
  });

  test.each([
    ['', 'Give this menu a name.'],
    ['dinner', 'You already have a menu called dinner.'],
  ])('named "%s" is refused with "%s"', async (name, expectedMessage) => {
    const { onCreated } = await openSheet('blank', library => library.createMenu(createMenuDraft()));

    enterName(name);
    await pressButton('Create menu');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(onCreated).not.toHaveBeenCalled();
  });
});

describe('the style carousel', () => {
  test('a tap on a neighbor chooses its style', async () => {
    const { library } = await openSheet('starter');

    await pressControl('radio', 'Slate style');
    await pressButton('Create menu');

    expect(library.listMenus()).toMatchObject([{ styleId: 'slate' }]);
  });

  test('a fast swipe moves by one style', async () => {
    await openSheet('blank');

    await act(async () =>
      fireGestureHandler(getByGestureTestId('style-carousel'), [{ translationX: -200, velocityX: -5000 }]),
    );
    await flushUpdates();

    expect(screen.getByRole('radio', { name: 'Linen style' })).toBeChecked();
  });
});

describe('a starter', () => {
  test('brings its name, style and prices in the owner’s currency', async () => {
    const { library } = await openSheet('starter', library => library.updateSettings({ currency: 'JPY' }));

    await pressControl('radio', 'Bakery');
    await pressButton('Create menu');

    const [menu] = library.listMenus();
    expect([menu.name, menu.styleId, menu.pages[0].items[0].priceCents]).toEqual(['Bakery', 'paper', 72000]);
  });

  test('does not replace a typed name', async () => {
    await openSheet('starter');

    enterName('The Swan');
    await pressControl('radio', 'Pub');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('The Swan');
  });

  test('suggests a name that is not taken', async () => {
    await openSheet('starter', library => library.createMenu(createMenuDraft({ name: 'Cafe' })));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cafe 2');
  });
});

describe('an import', () => {
  test('stores nothing during its review', async () => {
    const { library } = await openSheet('import');

    await reviewMenuText('MAINS\nPie 9');

    expect(screen.getByRole('heading', { name: '1 item on 1 page' })).toBeOnTheScreen();
    expect(library.listMenus()).toEqual([]);
  });

  test('from a file is named after the file', async () => {
    const { library, services } = await openSheet('import');
    await provideDocument(services, 'Summer_drinks.csv', 'Name,Price\r\nCola,3');

    await pressButton('Choose a file');
    await pressButton('Review 1 item');
    await pressButton('Create menu');

    expect(library.listMenus()).toMatchObject([
      { name: 'Summer drinks', pages: [{ items: [{ name: 'Cola', priceCents: 300 }] }] },
    ]);
  });

  test('without items cannot be created', async () => {
    await openSheet('import');

    await reviewMenuText('www.example.com');

    expect(screen.getByRole('button', { name: 'Create menu' })).toBeDisabled();
  });

  test('puts the pages past the twelfth in a second menu', async () => {
    const { library } = await openSheet('import');

    await reviewMenuText(createSectionsText(14));
    await pressButton('Create menu');

    expect(library.listMenus().map(menu => [menu.name, menu.pages.length])).toEqual([
      ['My menu', 12],
      ['My menu 2', 2],
    ]);
  });

  test('says what is left out without a second menu', async () => {
    await openSheet('import');
    await reviewMenuText(createSectionsText(14));

    await pressControl('switch', 'Create a second menu');
    expect(screen.getByText('2 items on 2 pages will be left out.')).toBeOnTheScreen();
  });

  test('creates one menu when the second is declined', async () => {
    const { library } = await openSheet('import');
    await reviewMenuText(createSectionsText(14));

    await pressControl('switch', 'Create a second menu');
    await pressButton('Create menu');

    expect(library.listMenus()).toHaveLength(1);
  });
});

describe('entered text', () => {
  test('survives Back when the owner keeps editing', async () => {
    const { onClose } = await openSheet('import');
    enterMenuText('Pie 9');

    await pressBackInSheet();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Menu text')).toHaveDisplayValue('Pie 9');
    expect(onClose).not.toHaveBeenCalled();
  });

  test('is discarded after a confirmation', async () => {
    const { onClose } = await openSheet('blank');
    enterName('Dinner');

    await pressButton('Close');
    await pressButton('Discard');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('is not dropped unasked by creating a starter', async () => {
    const { onCreated } = await openSheet('import');
    enterMenuText('Pie 9');

    await pressControl('radio', 'Starter menu');
    await pressButton('Create menu');

    expect(screen.getByRole('heading', { name: 'Discard what you entered?' })).toBeOnTheScreen();
    expect(onCreated).not.toHaveBeenCalled();
  });

  test('an untouched sheet closes without a question', async () => {
    const { onClose } = await openSheet('starter');

    await pressButton('Close');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
