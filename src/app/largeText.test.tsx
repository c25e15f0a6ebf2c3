import { screen } from '@testing-library/react-native';
import { createScreenTestApp } from '../../test/createScreenTestApp';
import { pressButton } from '../../test/pressControl';
import { setFontScale } from '../../test/support/setFontScale';

async function renderWithLargeText(routeName) {
  setFontScale(2);
  const app = await createScreenTestApp();
  await app.renderRoute(routeName, { menuId: app.menuId, screenId: app.tv.id });
}

test.each([
  ['MenuList', 'Publish Dinner'],
  ['MenuEditor', 'Steak, £24.50'],
  ['ScreenList', /^Front Bar/],
  ['ScreenDetail', /^Change menu/],
  ['Schedule', /^Time zone/],
  ['Settings', 'Increase Time per page'],
])('with large text, %s keeps the button %s', async (routeName, name) => {
  await renderWithLargeText(routeName);

  expect(screen.getByRole('button', { name })).toBeEnabled();
});

test('with large text, the item form keeps its price field', async () => {
  await renderWithLargeText('MenuEditor');

  await pressButton(/^Steak/);

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('£24.50');
});

test('with large text, a menu can be published', async () => {
  await renderWithLargeText('MenuList');

  await pressButton('Publish Dinner');
  await pressButton('Publish to 1 screen');

  expect(screen.getByRole('heading', { name: 'Dinner is live' })).toBeOnTheScreen();
});
