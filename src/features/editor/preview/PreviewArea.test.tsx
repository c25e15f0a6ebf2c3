import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createNewScreen } from '../../../../test/factories/library';
import { pressButton, pressControl } from '../../../../test/pressControl';
import { pressBackInSheet } from '../../../../test/renderApp';
import { DESSERTS, getPreviewLabel, MAINS, renderEditor } from '../../../../test/renderEditor';

const EMPTY_PAGE = { title: '', items: [] };

function swipeBoard(translationX) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map(state => ({ state, translationX }));
  act(() => fireGestureHandler(getByGestureTestId('preview-swipe'), events));
}

test('playing shows each page for its own time, then starts again', async () => {
  const { advanceTime } = await renderEditor({
    pages: [
      { ...MAINS, dwellSeconds: 5 },
      { ...DESSERTS, dwellSeconds: 20 },
    ],
  });
  const titles = [];

  await pressButton('Play');
  for (const durationMs of [4999, 1, 19_999, 1]) {
    await advanceTime(durationMs);
    titles.push(/^Preview of (\w+)/.exec(getPreviewLabel())[1]);
  }

  expect(titles).toEqual(['Mains', 'Desserts', 'Desserts', 'Mains']);
});

test('playing skips an empty page', async () => {
  const { advanceTime } = await renderEditor({ pages: [MAINS, EMPTY_PAGE, DESSERTS] });

  await pressButton('Play');
  await advanceTime(15_000);

  expect(getPreviewLabel()).toContain('Desserts');
});

test('a single slide cannot be played', async () => {
  await renderEditor({ pages: [MAINS, EMPTY_PAGE] });

  expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
});

test('an edit pauses the rotation', async () => {
  const { advanceTime } = await renderEditor();
  await pressButton('Play');

  await pressControl('switch', 'Sold out: Pie');
  await advanceTime(15_000);

  expect(getPreviewLabel()).toContain('Mains');
});

test.each([
  [-80, 'Desserts'],
  [80, 'Drinks'],
])('a swipe of %i points selects %s', async (translationX, expectedTitle) => {
  await renderEditor({ pages: [MAINS, DESSERTS, { title: 'Drinks', items: [] }] });

  swipeBoard(translationX);

  expect(screen.getByRole('tab', { name: expectedTitle })).toBeSelected();
});

test('the full-screen preview steps through the slides', async () => {
  await renderEditor();
  await pressButton('Full-screen preview');

  await pressButton('Next slide');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(getPreviewLabel()).toContain('Desserts');
});

test('Back closes the full-screen preview and pauses it', async () => {
  await renderEditor();
  await pressButton('Full-screen preview');

  await pressBackInSheet();

  expect(screen.queryByRole('button', { name: 'Next slide' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('the preview leaves out sold-out items when the only assigned TV is a basic player', async () => {
  await renderEditor({
    arrange({ library, menuId }) {
      library.addScreen(createNewScreen({ hasExtendedMenu: false }));
      library.updateScreen('tv-1', { assignedMenuId: menuId });
    },
  });

  await pressControl('switch', 'Sold out: Pie');

  expect(getPreviewLabel()).toBe('Preview of Mains in Woodgrain, Steak £24.50, Soup £6.00');
});
