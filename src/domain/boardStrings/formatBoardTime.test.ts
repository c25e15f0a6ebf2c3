import { DateTime } from 'luxon';
import { formatDayAndTime, formatStartTime } from './formatBoardTime';

const createTime = isoTime => DateTime.fromISO(isoTime, { zone: 'Australia/Sydney' });
/** Monday in Sydney, and still Sunday in UTC. */
const CURRENT_TIME_MS = createTime('2027-01-11T07:00').toMillis();

test.each([
  ['2027-01-11T17:00', 'en-GB', 'Today at 17:00'],
  ['2027-01-12T08:00', 'en-AU', 'Tomorrow at 8:00 am'],
  ['2027-01-13T17:00', 'en-US', 'Wednesday at 5:00 PM'],
  ['2027-01-18T11:00', 'en-GB', 'Monday at 11:00'],
  ['2027-01-12T11:00', 'de-AT', 'Morgen um 11:00 Uhr'],
  ['2027-01-13T11:00', 'ru-RU', 'В среду в 11:00'],
  ['2027-01-12T11:00', 'ja-JP', '明日 11:00から'],
  ['2027-01-12T17:00', 'bn-BD', 'Tomorrow at 17:00'],
])('%s in %s is "%s"', (isoTime, locale, expectedText) => {
  expect(formatDayAndTime(createTime(isoTime), CURRENT_TIME_MS, locale)).toBe(expectedText);
});

test.each([
  ['2027-01-11T11:30', 'from 11:30'],
  ['2027-01-12T11:30', 'Tomorrow at 11:30'],
])('a page that starts at %s is announced as "%s"', (isoTime, expectedText) => {
  expect(formatStartTime(createTime(isoTime), CURRENT_TIME_MS, 'en-GB')).toBe(expectedText);
});
