import { fireEvent, screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { pressButton } from '../../../test/pressControl';
import { createTestApp, flushUpdates } from '../../../test/renderApp';

beforeEach(async () => {
  await (await createTestApp()).renderRoute('About');
});

test('the version is that of package.json', () => {
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test.each([
  ['How to set up a TV', 'Install the free player'],
  ['Privacy', 'Keep TVs off the guest Wi-Fi'],
])('"%s" opens its page', async (name, expectedText) => {
  await pressButton(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the TV set-up page leads to the Screens tab', async () => {
  await pressButton('How to set up a TV');

  await pressButton('Find my TV');

  expect(screen.getByRole('tab', { name: 'Screens' })).toBeSelected();
});

test.each([
  ['Young Serif, OFL-1.1', /The Young Serif Project Authors/],
  ['luxon, MIT', /Permission is hereby granted/],
  ['Folly, Apache-2.0', /Grant of Copyright License/],
])('the licence of "%s" shows its text', async (name, expectedText) => {
  await pressButton('Open-source licences');

  fireEvent.press(screen.getByLabelText(name));
  await flushUpdates();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
