import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { performAccessibilityAction, pressButton, pressControl } from '../../../test/pressControl';
import {
  createItems,
  defineAndroidTest,
  getPreviewLabel,
  pressAndroidBack,
  renderEditor,
  typeText,
} from '../../../test/renderEditor';
import { Switch } from '../../ui/Switch';
import { ItemRow } from './pages/ItemRow';

test('a keystroke re-renders no other item row', async () => {
  await renderEditor({ pages: [{ title: 'Mains', items: createItems(30) }] });
  await pressButton(/^Dish 2$/);
  // Each render of a row creates a new props object for its switch.
  const listSwitchProps = () => screen.UNSAFE_getAllByType(ItemRow).map(row => row.findByType(Switch).props);
  const renderCounts = listSwitchProps().map(() => 0);

  for (const text of ['a', 'ab', 'abc']) {
    const previousProps = listSwitchProps();
    fireEvent.changeText(screen.getByLabelText('Description'), text);
    listSwitchProps().forEach(
      (props, index) => (renderCounts[index] += Number(props !== previousProps[index])),
    );
  }

  expect(renderCounts).toEqual([0, 3, 0, 0, 0, 0, 0]);
});

test('the header says Saving until the autosave has finished', async () => {
  const { advanceTime } = await renderEditor();

  await pressControl('switch', 'Sold out: Pie');
  expect(screen.getByText('Saving…')).toBeOnTheScreen();
  await advanceTime(500);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('the sold-out switch marks the item on the board', async () => {
  await renderEditor();

  await pressControl('switch', 'Sold out: Pie');

  expect(getPreviewLabel()).toContain('Pie sold out');
});

test('Redo repeats an undone edit', async () => {
  const { getItem } = await renderEditor();
  await pressControl('switch', 'Sold out: Steak');
  await pressButton('Undo');

  await pressButton('Redo');

  expect(getItem().soldOut).toBe(true);
});

test('Undo shows the page that it changed', async () => {
  await renderEditor();
  await pressControl('switch', 'Sold out: Steak');
  await pressControl('tab', 'Desserts');

  await pressButton('Undo');

  expect(screen.getByRole('tab', { name: 'Mains' })).toBeSelected();
});

test('a later edit withdraws the offer to undo a deletion', async () => {
  await renderEditor();
  await pressButton(/^Pie/);
  await pressButton('Delete item');
  expect(screen.getByText('Deleted Pie.')).toBeOnTheScreen();

  await pressControl('switch', 'Sold out: Steak');

  expect(screen.queryByText('Deleted Pie.')).toBeNull();
});

test.each([
  ['Pie', 'moveEarlier', ['Pie', 'Steak', 'Soup']],
  ['Pie', 'moveLater', ['Steak', 'Soup', 'Pie']],
  ['Steak', 'moveEarlier', ['Steak', 'Pie', 'Soup']],
])('on the row %s the action %s gives %j', async (name, actionName, expectedNames) => {
  const { listItemNames } = await renderEditor();

  performAccessibilityAction(screen.getByRole('button', { name: new RegExp(`^${name}`) }), actionName);

  expect(listItemNames()).toEqual(expectedNames);
});

test('a move action reorders the pages', async () => {
  const { listPageTitles } = await renderEditor();

  performAccessibilityAction(screen.getByRole('tab', { name: 'Mains' }), 'moveLater');

  expect(listPageTitles()).toEqual(['Desserts', 'Mains']);
});

test('a new page opens its settings, and is empty once titled', async () => {
  await renderEditor();

  await pressButton('Add page');
  typeText('Page title', 'Specials');
  await pressButton('Done');

  expect(screen.getByRole('heading', { name: 'Nothing on Specials yet' })).toBeOnTheScreen();
});

test('the thirteenth page is refused with the limit', async () => {
  await renderEditor({ pages: Array(12).fill({ title: 'Mains', items: [] }) });

  await pressButton('Add page');

  expect(screen.getByText('A menu holds up to 12 pages.')).toBeOnTheScreen();
});

test('Add item on a full page is refused with the limit', async () => {
  await renderEditor({ pages: [{ title: 'Mains', items: createItems(30) }] });

  await pressButton('Add item');

  expect(screen.getByText('A page holds up to 30 items.')).toBeOnTheScreen();
});

test('an empty page takes a pasted list', async () => {
  const { listItemNames } = await renderEditor({ pages: [{ title: 'Mains', items: [] }] });

  await pressButton('Paste a list');
  fireEvent.changeText(screen.getByLabelText('Menu text'), 'Fish 9.50\nChips 3.00');
  await pressButton(/^Review/);
  await pressButton('Add 2 items');

  expect(listItemNames()).toEqual(['Fish', 'Chips']);
});

test('a pasted list follows the items that a page already has', async () => {
  const { listItemNames } = await renderEditor();

  await pressButton('Paste a list');
  fireEvent.changeText(screen.getByLabelText('Menu text'), 'Fish 9.50\nChips 3.00');
  await pressButton(/^Review/);
  await pressButton('Add 2 items');

  expect(listItemNames()).toEqual(['Steak', 'Pie', 'Soup', 'Fish', 'Chips']);
});

test('Publish opens the Publish sheet for the menu', async () => {
  await renderEditor();

  await pressButton('Publish');

  expect(screen.getByText('Set up a TV to show Dinner on.')).toBeOnTheScreen();
});

// The navigator has no back swipe on Android.
if (Platform.OS === 'ios') {
  const isBackSwipeEnabled = () => screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.gestureEnabled;

  test('the back swipe is off while the item form is open', async () => {
    await renderEditor();

    await pressButton('Add item');

    expect(isBackSwipeEnabled()).toBe(false);
  });

  test('the back swipe returns when the item form closes', async () => {
    await renderEditor();
    await pressButton('Add item');

    await pressButton('Done');

    expect(isBackSwipeEnabled()).toBe(true);
  });
}

for (const buttonName of ['Style', /^Page settings/]) {
  defineAndroidTest(`Android’s Back closes the panel of ${buttonName} and stays in the editor`, async () => {
    await renderEditor();
    await pressButton(buttonName);

    await pressAndroidBack();

    expect(screen.getByRole('button', { name: 'Add item' })).toBeOnTheScreen();
  });
}
