import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../../test/pressControl';
import {
  blurField,
  createItems,
  defineAndroidTest,
  DESSERTS,
  getPreviewLabel,
  MAINS,
  pressAndroidBack,
  renderEditor,
  typeText,
} from '../../../../test/renderEditor';

describe('an existing item', () => {
  test('the preview follows each keystroke', async () => {
    await renderEditor();
    await pressButton(/^Steak/);

    typeText('Item name', 'Rump');

    expect(getPreviewLabel()).toContain('Rump £24.50');
  });

  test('the preview shows the slide that holds the item', async () => {
    await renderEditor({
      pages: [{ title: 'Mains', items: createItems(29, 'Served with chips. '.repeat(8)) }],
    });

    await pressButton('Add item');
    typeText('Item name', 'Last');

    expect(getPreviewLabel()).toContain('Last');
    expect(getPreviewLabel()).not.toContain('Dish 1,');
  });

  test('typing in one field is one undo step', async () => {
    const { getItem } = await renderEditor();
    await pressButton(/^Steak/);
    typeText('Item name', 'Rump');
    blurField('Item name');
    typeText('Price', '19.99');
    await pressButton('Done');

    await pressButton('Undo');

    expect(getItem()).toMatchObject({ name: 'Rump', priceCents: 2450 });
  });

  test('tags are stored in the legend’s order', async () => {
    const { getItem } = await renderEditor();
    await pressButton(/^Steak/);

    await pressControl('checkbox', 'Spicy');
    await pressControl('checkbox', 'Vegan');

    expect(getItem().tags).toEqual(['vegan', 'spicy']);
  });

  test('deleting offers Undo, which restores the item in its position', async () => {
    const { listItemNames } = await renderEditor();
    await pressButton(/^Pie/);
    await pressButton('Delete item');
    expect(listItemNames()).toEqual(['Steak', 'Soup']);

    fireEvent.press(screen.getByText('Undo'));

    expect(listItemNames()).toEqual(['Steak', 'Pie', 'Soup']);
  });

  test('it moves to the end of another page', async () => {
    const { listItemNames } = await renderEditor();
    await pressButton(/^Steak/);

    await pressButton('Move to another page');
    await pressButton('Desserts, 1 item');

    expect([listItemNames(0), listItemNames(1)]).toEqual([
      ['Pie', 'Soup'],
      ['Tart', 'Steak'],
    ]);
  });

  test('it cannot move to a full page', async () => {
    await renderEditor({ pages: [MAINS, { ...DESSERTS, items: createItems(30) }] });
    await pressButton(/^Steak/);

    await pressButton('Move to another page');

    expect(screen.getByText('A page holds up to 30 items.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Desserts/ })).toBeNull();
  });

  defineAndroidTest('Android’s Back closes the form and keeps the typed text', async () => {
    await renderEditor();
    await pressButton(/^Steak/);
    typeText('Description', 'Rare');

    await pressAndroidBack();

    expect(screen.getByRole('button', { name: 'Steak, £24.50, Rare' })).toBeOnTheScreen();
  });
});

describe('a new item', () => {
  async function startNewItem(options) {
    const app = await renderEditor(options);
    await pressButton('Add item');
    return app;
  }

  test('ten items are entered without replacing the name input, so the keyboard stays open', async () => {
    const { listItemNames } = await startNewItem({ pages: [{ title: 'Mains', items: [] }] });
    const nameInput = screen.getByLabelText('Item name');
    const expectedNames = createItems(10).map(item => item.name);

    for (const name of expectedNames) {
      fireEvent.changeText(nameInput, name);
      await pressButton('Add next item');
    }

    expect(listItemNames()).toEqual(expectedNames);
    expect(screen.getByLabelText('Item name') === nameInput).toBe(true);
  });

  test('the return key of the description starts the next item', async () => {
    await startNewItem();
    typeText('Item name', 'Fish');

    fireEvent(screen.getByLabelText('Description'), 'submitEditing');

    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('');
  });

  test('the next item follows the edited one', async () => {
    const { listItemNames } = await renderEditor();
    await pressButton(/^Steak/);

    await pressButton('Add next item');
    typeText('Item name', 'Fish');

    expect(listItemNames()).toEqual(['Steak', 'Fish', 'Pie', 'Soup']);
  });

  test('a price typed before the name is stored with it', async () => {
    const { getItem } = await startNewItem();

    typeText('Price', '9');
    typeText('Item name', 'Fish');

    expect(getItem(3)).toMatchObject({ name: 'Fish', priceCents: 900 });
  });

  test('deleting its whole name takes it off the board', async () => {
    const { listItemNames } = await startNewItem();
    typeText('Item name', 'Fi');

    fireEvent.changeText(screen.getByLabelText('Item name'), '');

    expect(listItemNames()).toEqual(['Steak', 'Pie', 'Soup']);
  });

  test('deleting its whole name leaves no undo step', async () => {
    const { library, menuId } = await startNewItem();
    typeText('Item name', 'Fi');

    fireEvent.changeText(screen.getByLabelText('Item name'), '');

    expect(library.hasUndoStep(menuId)).toBe(false);
  });

  test('Done closes an untouched form and changes nothing', async () => {
    const { getMenu } = await startNewItem();

    await pressButton('Done');

    expect(screen.queryByLabelText('Item name')).toBeNull();
    expect(getMenu().version).toBe(1);
  });

  test.each(['Done', 'Add next item'])(
    '%s asks for a missing name and keeps the other fields',
    async buttonName => {
      await startNewItem();
      typeText('Price', '9');

      await pressButton(buttonName);

      expect(screen.getByRole('alert')).toHaveTextContent('Give this item a name.');
      expect(screen.getByLabelText('Price')).toHaveDisplayValue('£9.00');
    },
  );

  test('the thirty-first item is refused with the limit', async () => {
    await startNewItem({ pages: [{ title: 'Mains', items: createItems(29) }] });
    typeText('Item name', 'Fish');

    await pressButton('Add next item');

    expect(screen.getByText('A page holds up to 30 items.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Fish');
  });

  defineAndroidTest('Android’s Back asks before it discards details without a name', async () => {
    await startNewItem();
    typeText('Description', 'Rare');

    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'Discard this item?' })).toBeOnTheScreen();
  });
});
