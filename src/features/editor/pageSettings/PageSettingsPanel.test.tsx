import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../../test/pressControl';
import {
  blurField,
  createItems,
  DESSERTS,
  getPreviewLabel,
  MAINS,
  renderEditor,
  typeText,
} from '../../../../test/renderEditor';
import { TimePicker } from '../../../ui/TimePicker';

const FRIDAY_LUNCH = { weekdays: [5], start: '11:00', end: '15:00' };

async function openPageSettings(pages = [MAINS, DESSERTS]) {
  const app = await renderEditor({ pages });
  await pressButton(/^Page settings/);
  return { ...app, getPage: () => app.getMenu().pages[0] };
}

function pickTime(time) {
  act(() => screen.UNSAFE_getByType(TimePicker).props.onChange(time));
}

test('the preview follows the title', async () => {
  await openPageSettings();

  typeText('Page title', 'Grill');

  expect(getPreviewLabel()).toContain('Preview of Grill');
});

test('a title over the limit gets its message and no part of it is stored', async () => {
  const { getPage } = await openPageSettings();

  ['a'.repeat(40), 'a'.repeat(41)].forEach(text =>
    fireEvent.changeText(screen.getByLabelText('Page title'), text),
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Keep the title to 40 characters. This has 41.');
  expect(getPage().title).toBe('Mains');
});

test('Show for stores a typed time', async () => {
  const { getPage } = await openPageSettings();

  typeText('Show for', '42');

  expect(getPage().dwellSeconds).toBe(42);
});

test('a time over the limit is restored, with the range', async () => {
  const { getPage } = await openPageSettings();

  typeText('Show for', '301');
  blurField('Show for');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Show each page for 5 to 300 seconds. It’s back to 15.',
  );
  expect(getPage().dwellSeconds).toBe(15);
});

describe.each(['Done', 'Back'])('leaving by %s', buttonName => {
  test.each([
    ['Page title', 'a'.repeat(41), 'That title couldn’t be used, so it’s back to Mains.'],
    ['Show for', '301', 'Show each page for 5 to 300 seconds. It’s back to 15.'],
  ])('says that an invalid "%s" was restored', async (label, text, expectedMessage) => {
    await openPageSettings();
    fireEvent(screen.getByLabelText(label), 'focus');
    fireEvent.changeText(screen.getByLabelText(label), text);

    await pressButton(buttonName);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

test('Back leaves the editor once an invalid time is corrected', async () => {
  await openPageSettings();
  typeText('Show for', '30');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Edit Dinner' })).toBeOnTheScreen();
});

test('a long page says how many slides it runs to', async () => {
  await openPageSettings([{ title: 'Mains', items: createItems(30, 'Served with chips. '.repeat(8)) }]);

  expect(screen.getByText(/^This page runs to \d+ slides/)).toBeOnTheScreen();
});

describe('the time window', () => {
  test('starts on every day', async () => {
    const { getPage } = await openPageSettings();

    await pressControl('switch', 'Only at certain times');

    expect(getPage().timeWindow.weekdays).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  test('comes back after the switch is turned off and on', async () => {
    const { getPage } = await openPageSettings([{ ...MAINS, timeWindow: FRIDAY_LUNCH }]);

    await pressControl('switch', 'Only at certain times');
    await pressControl('switch', 'Only at certain times');

    expect(getPage().timeWindow).toEqual(FRIDAY_LUNCH);
  });

  test('keeps its last day', async () => {
    const { getPage } = await openPageSettings([{ ...MAINS, timeWindow: FRIDAY_LUNCH }]);

    await pressControl('checkbox', 'Friday');

    expect(screen.getByRole('alert')).toHaveTextContent('Keep at least one day.');
    expect(getPage().timeWindow.weekdays).toEqual([5]);
  });

  test('can end on the next day', async () => {
    await openPageSettings([{ ...MAINS, timeWindow: FRIDAY_LUNCH }]);
    await pressButton(/^Until/);

    pickTime('01:00');
    await pressButton('Save times');

    expect(screen.getByRole('button', { name: 'Until, next day, 1:00 am' })).toBeOnTheScreen();
  });

  test('asks before closing with changed times', async () => {
    await openPageSettings([{ ...MAINS, timeWindow: FRIDAY_LUNCH }]);
    await pressButton(/^Until/);
    pickTime('16:00');

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Discard these times?' })).toBeOnTheScreen();
  });

  test('refuses equal times', async () => {
    await openPageSettings([{ ...MAINS, timeWindow: FRIDAY_LUNCH }]);
    await pressButton(/^Until/);

    pickTime('11:00');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose different start and end times.');
    expect(screen.getByRole('button', { name: 'Save times' })).toBeDisabled();
  });
});

describe('Delete page', () => {
  test('selects the next page', async () => {
    await openPageSettings();

    await pressButton('Delete page');

    expect(screen.getByRole('tab', { name: 'Desserts' })).toBeSelected();
  });

  test('leaves an empty page in place of the only one', async () => {
    const { getMenu } = await openPageSettings([MAINS]);

    await pressButton('Delete page');

    expect(getMenu().pages).toMatchObject([{ title: '', items: [] }]);
  });

  test.each([[[MAINS]], [[MAINS, DESSERTS]]])('is undone in one step (%#)', async pages => {
    const { getMenu } = await openPageSettings(pages);
    await pressButton('Delete page');

    fireEvent.press(screen.getByText('Undo'));

    expect(getMenu().pages).toMatchObject(pages);
  });
});
