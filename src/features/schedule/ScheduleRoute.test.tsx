import { fireEvent, screen } from '@testing-library/react-native';
import { createScreenTestApp } from '../../../test/createScreenTestApp';
import { CELLULAR_STATE } from '../../../test/fakes/fakeServices';
import { performAccessibilityAction, pressButton, pressControl } from '../../../test/pressControl';
import { pressBackInSheet } from '../../../test/renderApp';

const WEEK = [1, 2, 3, 4, 5, 6, 7].map(weekday => ({ weekday, open: '09:00', close: '17:00' }));

async function renderSchedule(arrange = _app => {}) {
  const app = await createScreenTestApp();
  app.library.setSchedule(app.tv.id, { days: WEEK, timezone: 'Europe/London' });
  arrange(app);
  await app.renderRoute('Schedule', { screenId: app.tv.id });
  return { ...app, getSchedule: () => app.library.exportData().schedules.find(row => row.id === app.tv.id) };
}

function adjustWheel(name, stepCount) {
  const actionName = stepCount > 0 ? 'increment' : 'decrement';
  for (let step = 0; step < Math.abs(stepCount); step++) {
    performAccessibilityAction(screen.getByRole('adjustable', { name }), actionName);
  }
}

async function closeMonday() {
  await pressButton(/^Monday/);
  await pressControl('radio', 'Closed all day');
  await pressButton('Set Monday');
}

const queryRouteTitle = () => screen.queryByRole('heading', { name: 'Opening hours' });

describe('a day', () => {
  test('can be closed all day', async () => {
    const { tv } = await renderSchedule();

    await closeMonday();
    await pressButton('Save and publish');

    expect(tv.payload.schedule).toEqual([{ weekday: 1, open: null, close: null }, ...WEEK.slice(1)]);
  });

  test('copies its hours to the chosen days', async () => {
    await renderSchedule();
    await pressButton(/^Friday/);

    adjustWheel('Opens hour', 1);
    await pressControl('checkbox', 'Saturday');
    await pressButton('Set Friday and Saturday');

    const changedRows = screen.getAllByRole('button', { name: /10 am – 5 pm/ });
    expect(changedRows.map(row => row.props.accessibilityLabel)).toEqual([
      'Friday, 10 am – 5 pm',
      'Saturday, 10 am – 5 pm',
    ]);
  });

  test('that closes before it opens is explained as overnight', async () => {
    await renderSchedule();
    await pressButton(/^Friday/);
    await pressButton(/^Closes/);

    adjustWheel('Closes am or pm', -1);

    expect(screen.getByText('Overnight: closes on Saturday morning.')).toBeOnTheScreen();
  });

  test('with equal times is refused', async () => {
    await renderSchedule();
    await pressButton(/^Tuesday/);

    adjustWheel('Opens am or pm', 1);
    adjustWheel('Opens hour', -4);

    expect(screen.getByRole('alert')).toHaveTextContent('Opening and closing times can’t be the same.');
    expect(screen.getByRole('button', { name: 'Set Tuesday' })).toBeDisabled();
  });

  test('with changes asks before Back closes its sheet', async () => {
    await renderSchedule();
    await pressButton(/^Tuesday/);
    adjustWheel('Opens minute', 1);

    await pressBackInSheet();
    await pressButton('Keep editing');

    expect(screen.getByRole('button', { name: 'Opens, 9:01 am' })).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('with the switch off sends no schedule', async () => {
    const { getSchedule } = await renderSchedule();

    await pressControl('switch', 'Open and close automatically');
    await pressButton('Save and publish');

    expect(getSchedule().days).toEqual([]);
  });

  test('sends the closed mode', async () => {
    const { tv } = await renderSchedule();

    await pressControl('radio', 'Blank screen');
    await pressButton('Save and publish');

    expect(tv.payload.closedMode).toBe('blank');
  });

  test('sends a time zone found by search', async () => {
    const { tv } = await renderSchedule();

    await pressButton(/^Time zone/);
    fireEvent.changeText(screen.getByLabelText('Search cities and countries'), 'sydney');
    await pressControl('radio', /^Sydney/);
    await pressButton('Save and publish');

    expect(tv.payload.timezone).toBe('Australia/Sydney');
  });

  test('without Wi-Fi stores the hours and leaves the editor', async () => {
    const { getSchedule } = await renderSchedule(app => app.services.networkStatus.setState(CELLULAR_STATE));
    await closeMonday();

    await pressButton('Save');

    expect(getSchedule().days[0].open).toBeNull();
    expect(queryRouteTitle()).toBeNull();
  });

  test.each([
    ['Send only the hours', 'Steak'],
    ['Send hours and changes', 'Ribeye'],
  ])('with unpublished edits, "%s" sends the hours with the item %s', async (choice, expectedItemName) => {
    const { tv } = await renderSchedule(app => app.editMenu());

    await pressButton('Save and publish');
    await pressButton(choice);

    expect(tv.payload).toMatchObject({
      schedule: WEEK,
      menu: { pages: [{ items: [{ name: expectedItemName }] }] },
    });
  });
});

describe('leaving', () => {
  test('without changes asks nothing', async () => {
    await renderSchedule();

    await pressButton('Back');

    expect(queryRouteTitle()).toBeNull();
  });

  test.each([
    ['Save hours', null],
    ['Discard changes', '09:00'],
  ])('with "%s" leaves Monday’s stored opening as %s', async (choice, expectedOpen) => {
    const { getSchedule } = await renderSchedule();
    await closeMonday();

    await pressButton('Back');
    await pressButton(choice);

    expect(getSchedule().days[0].open).toBe(expectedOpen);
    expect(queryRouteTitle()).toBeNull();
  });

  test('can be cancelled with the changes intact', async () => {
    await renderSchedule();
    await closeMonday();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByRole('button', { name: 'Monday, Closed all day' })).toBeOnTheScreen();
  });
});

test('a time zone that the phone rejects is kept and explained', async () => {
  await renderSchedule(({ library, tv }) =>
    library.setSchedule(tv.id, { days: WEEK, timezone: 'Asia/Unknown_City' }),
  );

  expect(screen.getByRole('button', { name: /can’t tell the time there.*Unknown City/ })).toBeOnTheScreen();
});
