import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { createMenuDraft } from '../../../../test/factories/menus';
import { createTestApp, flushUpdates } from '../../../../test/renderApp';

const IDLE_DURATION_MS = 2000;

let app;

/** The second render reads the thumbnails from their files, so its engine has loaded nothing. */
beforeEach(async () => {
  app = await createTestApp();
  app.library.createMenu(createMenuDraft({ name: 'Lunch', styleId: 'paper' }));
  await app.advanceTime(IDLE_DURATION_MS);
  app.library.createMenu(createMenuDraft({ name: 'Dinner', styleId: 'slate' }));
  await app.renderRoute('MenuList');
  await app.advanceTime(IDLE_DURATION_MS);
  screen.unmount();
  await app.renderRoute('MenuList');
});

/** Opens the editor, and returns whether its board was drawn before any promise resolved. */
async function isBoardInFirstFrame(menuName) {
  fireEvent.press(screen.getByRole('button', { name: `Edit ${menuName}` }));
  const drawnBoard = screen.queryByRole('img', { name: /^Preview of/, busy: false });
  await flushUpdates();
  return drawnBoard !== null;
}

function reportCardsAsViewable() {
  const { data, onViewableItemsChanged } = screen.UNSAFE_getByType(FlatList).props;
  act(() => onViewableItemsChanged({ viewableItems: data.map(item => ({ item })) }));
}

test('the featured menu has its board in the first frame of the editor', async () => {
  await app.advanceTime(IDLE_DURATION_MS);

  expect(await isBoardInFirstFrame('Dinner')).toBe(true);
});

test('a menu whose card is in view has its board in the first frame of the editor', async () => {
  reportCardsAsViewable();
  await app.advanceTime(IDLE_DURATION_MS);

  expect(await isBoardInFirstFrame('Lunch')).toBe(true);
});

test('a menu whose card is out of view is not preloaded', async () => {
  await app.advanceTime(IDLE_DURATION_MS);

  expect(await isBoardInFirstFrame('Lunch')).toBe(false);
});
