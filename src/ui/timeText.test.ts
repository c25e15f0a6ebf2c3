import { DateTime } from 'luxon';
import { formatClockTime, formatRelativeTime, formatShortClockTime } from './timeText';

test.each([
  ['00:05', false, '12:05 am'],
  ['12:00', false, '12:00 pm'],
  ['21:30', false, '9:30 pm'],
  ['09:00', true, '09:00'],
])('%s with is24HourClock %s reads "%s"', (time, is24HourClock, expectedText) => {
  expect(formatClockTime(time, is24HourClock)).toBe(expectedText);
});

test.each([
  [false, '9 pm'],
  [true, '21:00'],
])('the short form of a whole hour with is24HourClock %s is "%s"', (is24HourClock, expectedText) => {
  expect(formatShortClockTime('21:00', is24HourClock)).toBe(expectedText);
});

test.each([
  ['2027-01-10T09:45', 'just now'],
  ['2027-01-10T09:36', '5 min ago'],
  ['2027-01-10T07:30', '2 h ago'],
  ['2027-01-09T23:00', 'yesterday'],
  ['2027-01-02T12:00', '2 Jan'],
  ['2026-12-24T12:00', '24 Dec 2026'],
])('%s reads "%s" at 9:41 on 10 January 2027', (localTime, expectedText) => {
  const currentTimeMs = DateTime.fromISO('2027-01-10T09:41').toMillis();

  expect(formatRelativeTime(DateTime.fromISO(localTime).toUTC().toISO(), currentTimeMs)).toBe(expectedText);
});
