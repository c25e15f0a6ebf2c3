import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTestLibrary } from '../../../../test/factories/library';
import { pressButton } from '../../../../test/pressControl';
import { flushUpdates } from '../../../../test/renderApp';
import { blurField, getPreviewLabel, renderEditor, typeText } from '../../../../test/renderEditor';

const RESTORED_MESSAGE = 'That price couldn’t be used, so it’s back to £24.50.';

test.each([
  ['ja-JP', 'JPY', '1400', 140_000, '￥1,400'],
  ['en-GB', 'JPY', '1400', 140_000, '¥1,400'],
  ['de-DE', 'EUR', '3,50', 350, '3,50\u00a0€'],
  ['de-DE', 'EUR', '3.50', 350, '3,50\u00a0€'],
  ['en-GB', 'GBP', '0', 0, '£0.00'],
])(
  'in %s and %s the price "%s" is stored as %i and shown as %s',
  async (locale, currency, text, priceCents, priceText) => {
    const { getItem } = await renderEditor({ deviceLocale: { locale, currency } });
    await pressButton(/^Steak/);

    typeText('Price', text);

    expect(getItem().priceCents).toBe(priceCents);
    expect(getPreviewLabel()).toContain(`Steak ${priceText},`);
  },
);

describe('"1.250", an ambiguous price with a valid prefix', () => {
  let app;

  beforeEach(async () => {
    app = await renderEditor();
    await pressButton(/^Steak/);
    typeText('Price', '1.250');
  });

  async function readSavedPrice() {
    const library = await openTestLibrary(app.services);
    return library.getMenu(app.menuId).pages[0].items[0].priceCents;
  }

  test('gets its message at the field', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('That could mean two amounts. Enter it like 4.10.');
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('1.250');
  });

  test('leaves the last valid value on the board', () => {
    expect(getPreviewLabel()).toContain('Steak £1.25');
  });

  test('disables Add next item', () => {
    expect(screen.getByRole('button', { name: 'Add next item' })).toBeDisabled();
  });

  test('is accepted once corrected', () => {
    fireEvent.changeText(screen.getByLabelText('Price'), '12.50');

    expect(app.getItem().priceCents).toBe(1250);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('gives way to the earlier price on blur, and the field says so', () => {
    blurField('Price');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('£24.50');
    expect(getPreviewLabel()).toContain('Steak £24.50');
    expect(screen.getByRole('alert')).toHaveTextContent(RESTORED_MESSAGE);
  });

  test('gives way to the earlier price on Done, and the snackbar says so', async () => {
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Steak, £24.50' })).toBeOnTheScreen();
    expect(screen.getByText(RESTORED_MESSAGE)).toBeOnTheScreen();
  });

  test('leaves no undo step', () => {
    expect(app.library.hasUndoStep(app.menuId)).toBe(false);
  });

  test('has no prefix in the autosave', async () => {
    await app.advanceTime(500);

    expect(await readSavedPrice()).toBe(2450);
  });

  test('has no prefix in the save on leaving the foreground', async () => {
    act(() => app.services.appLifecycle.setForeground(false));
    await flushUpdates();

    expect(await readSavedPrice()).toBe(2450);
  });

  test('has no prefix in the library after the route unmounts', () => {
    screen.unmount();

    expect(app.getItem().priceCents).toBe(2450);
  });
});

test('an emptied name is restored on blur', async () => {
  const { getItem } = await renderEditor();
  await pressButton(/^Steak/);
  ['Stea', 'S', ''].forEach(text => fireEvent.changeText(screen.getByLabelText('Item name'), text));

  blurField('Item name');

  expect(getItem().name).toBe('Steak');
  expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Steak');
});

test('a trailing space stays in the field while the stored name is trimmed', async () => {
  const { getItem } = await renderEditor();
  await pressButton(/^Steak/);

  typeText('Item name', 'Rib ');

  expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Rib ', { normalizer: text => text });
  expect(getItem().name).toBe('Rib');
});
