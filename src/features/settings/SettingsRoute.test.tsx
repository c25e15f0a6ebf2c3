import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../test/pressControl';
import { createTestApp, pressBackInSheet } from '../../../test/renderApp';

async function renderSettings(settings = {}) {
  const app = await createTestApp();
  app.library.updateSettings(settings);
  await app.renderRoute('Settings');
  return app;
}

test('choosing a style makes it the default', async () => {
  const { library } = await renderSettings();

  await pressControl('radio', 'Neon');

  expect(library.getSettings().defaultStyleId).toBe('neon');
  expect(screen.getByRole('radio', { name: 'Neon' })).toBeChecked();
});

test('a typed time per page becomes the default', async () => {
  const { library } = await renderSettings();

  fireEvent.changeText(screen.getByLabelText('Time per page'), '42');

  expect(library.getSettings().defaultDwellSeconds).toBe(42);
});

test('a time per page out of range is refused at the field', async () => {
  const { library } = await renderSettings();

  fireEvent.changeText(screen.getByLabelText('Time per page'), '301');
  fireEvent(screen.getByLabelText('Time per page'), 'blur');

  expect(screen.getByText(/Show each page for 5 to 300 seconds/)).toBeOnTheScreen();
  expect(library.getSettings().defaultDwellSeconds).toBe(15);
});

test.each([
  [null, 'No backup yet'],
  ['2027-01-03T12:00:00.000Z', 'Last backup 3 Jan'],
])('the last backup %s is shown as "%s"', async (lastBackupAt, expectedText) => {
  await renderSettings({ lastBackupAt });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('currency', () => {
  test("the phone's currency is selected at first", async () => {
    await renderSettings();

    await pressButton('Currency, British pound (£)');

    expect(screen.getByRole('radio', { name: 'Same as this phone, British pound' })).toBeChecked();
  });

  test('a currency found by search is pinned', async () => {
    await renderSettings();
    await pressButton(/^Currency/);

    fireEvent.changeText(screen.getByLabelText('Search currencies'), 'thai');
    await pressControl('radio', 'Thai baht');

    expect(screen.getByRole('button', { name: 'Currency, Thai baht (฿)' })).toBeOnTheScreen();
  });

  test('a pinned currency can follow the phone again', async () => {
    const { library } = await renderSettings({ currency: 'EUR' });
    await pressButton(/^Currency/);

    await pressControl('radio', /^Same as this phone/);

    expect(library.getSettings().currency).toBeNull();
  });

  test('a search with no match says what to try', async () => {
    await renderSettings();
    await pressButton(/^Currency/);

    fireEvent.changeText(screen.getByLabelText('Search currencies'), 'doubloon');

    expect(screen.getByText(/No currency matches/)).toBeOnTheScreen();
  });

  test('Back closes the sheet', async () => {
    await renderSettings();
    await pressButton(/^Currency/);

    await pressBackInSheet();

    expect(screen.queryByLabelText('Search currencies')).toBeNull();
  });
});
