import { DateTime } from 'luxon';
import * as v from 'valibot';
import { findNextOpening, getScheduleState, scheduleDaySchema } from './schedule';

function createSchedule(weekday, open, close, timezone = 'UTC') {
  return { days: [{ weekday, open, close }], timezone };
}

const parseTime = text => DateTime.fromISO(text, { zone: 'UTC' });

test('a screen with no schedule is open', () => {
  expect(getScheduleState({ days: [], timezone: 'UTC' }, parseTime('2027-01-10T03:00'))).toBe('open');
});

test.each([
  ['2027-01-11T00:30', 'open'],
  ['2027-01-11T01:00', 'closed'],
  ['2027-01-10T00:30', 'closed'],
  ['2027-01-10T16:00', 'open'],
])('Sunday 16:00 to 01:00 at %s is %s', (time, expectedState) => {
  expect(getScheduleState(createSchedule(7, '16:00', '01:00'), parseTime(time))).toBe(expectedState);
});

test.each([
  ['2027-01-15T23:59', 'open'],
  ['2027-01-16T00:00', 'closed'],
])('Friday 09:00 to midnight at %s is %s', (time, expectedState) => {
  expect(getScheduleState(createSchedule(5, '09:00', '00:00'), parseTime(time))).toBe(expectedState);
});

test.each([
  ['2027-10-02T21:59Z', 'closed'],
  ['2027-10-02T22:00Z', 'open'],
])('on the day that Sydney clocks go forward, 09:00 to 17:00 at %s is %s', (time, expectedState) => {
  expect(getScheduleState(createSchedule(7, '09:00', '17:00', 'Australia/Sydney'), parseTime(time))).toBe(
    expectedState,
  );
});

test("the schedule's zone applies, not the clock's", () => {
  const schedule = createSchedule(1, '09:00', '17:00', 'Australia/Sydney');

  expect(getScheduleState(schedule, parseTime('2027-01-10T22:30Z'))).toBe('open');
});

test('the next opening after closing time is a week later when one day is open', () => {
  const nextOpening = findNextOpening(createSchedule(7, '09:00', '17:00'), parseTime('2027-01-10T18:00'));

  expect(nextOpening.toISO()).toBe('2027-01-17T09:00:00.000Z');
});

test('a schedule that is closed every day has no next opening', () => {
  expect(findNextOpening(createSchedule(1, null, null), parseTime('2027-01-10T18:00'))).toBeNull();
});

test('a day that opens and closes at the same time is invalid', () => {
  expect(v.is(scheduleDaySchema, { weekday: 1, open: '09:00', close: '09:00' })).toBe(false);
});
