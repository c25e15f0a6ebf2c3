import { DateTime } from 'luxon';
import { describeClosedDays, describeCurrentState, describeOvernight, formatWeekdays } from './scheduleText';

const timezone = 'Europe/London';
const createDay = (weekday, open, close) => ({ weekday, open, close });
const createOpenDays = weekdays => weekdays.map(weekday => createDay(weekday, '09:00', '17:00'));

// 15 January 2027 is a Friday.
test.each([
  ['during opening hours', [createDay(5, '09:00', '21:00')], '15T12:00', 'Open now, until 9 pm'],
  [
    'after midnight in an overnight period',
    [createDay(5, '18:00', '02:30')],
    '16T01:00',
    'Open now, until 2:30 am',
  ],
  ['before opening', [createDay(5, '09:00', '21:00')], '15T08:00', 'Closed, opens 9 am'],
  ['after closing', [createDay(2, '09:00', '21:00')], '15T22:00', 'Closed, opens Tue 9 am'],
  ['when no day is open', [createDay(5, null, null)], '15T12:00', 'Closed now'],
  [
    'across overlapping periods',
    [createDay(5, '18:00', '10:00'), createDay(6, '09:00', '23:00')],
    '15T19:00',
    'Open now, until Sat 11 pm',
  ],
])('the current state is described %s', (_case, days, time, expectedText) => {
  const localTime = DateTime.fromISO(`2027-01-${time}`, { zone: timezone });

  expect(describeCurrentState({ days, timezone }, localTime, false)).toBe(expectedText);
});

test.each([
  [[1, 2, 3, 4, 5, 6, 7], 'Open every day'],
  [[2, 3, 4, 5, 6, 7], 'Closed Mondays'],
  [[1, 2, 3, 4, 5], 'Closed Sat and Sun'],
  [[], 'Closed every day'],
])('opening on weekdays %j reads "%s"', (weekdays, expectedText) => {
  expect(describeClosedDays(createOpenDays(weekdays))).toBe(expectedText);
});

test.each([
  [5, '09:00', '02:00', 'Overnight: closes on Saturday morning.'],
  [7, '20:00', '13:00', 'Overnight: closes on Monday.'],
  [5, '09:00', '00:00', null],
  [5, '09:00', '17:00', null],
])('weekday %i from %s to %s has the overnight note %j', (weekday, open, close, expectedNote) => {
  expect(describeOvernight(weekday, open, close)).toBe(expectedNote);
});

test.each([
  [[5, 6], 'Friday and Saturday'],
  [[1, 2, 3], '3 days'],
  [[1, 2, 3, 4, 5, 6, 7], 'every day'],
])('weekdays %j read "%s"', (weekdays, expectedText) => {
  expect(formatWeekdays(weekdays)).toBe(expectedText);
});
