import { DateTime } from 'luxon';
import { getBoardStrings, hasBoardStrings } from './getBoardStrings';

/** A 24-hour clock reads correctly wherever the board falls back to English. */
const FALLBACK_TIME_LOCALE = 'en-GB';

/** Formats through UTC, because iOS rejects some valid zone names. */
function formatClockTime({ hour, minute }: DateTime, locale: string): string {
  const options = { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' } as const;
  const formatter = new Intl.DateTimeFormat(hasBoardStrings(locale) ? locale : FALLBACK_TIME_LOCALE, options);
  // ICU versions differ in the space before "am", and most board fonts lack U+202F.
  return formatter.format(Date.UTC(2000, 0, 1, hour, minute)).replace(/\s/g, ' ');
}

function countCalendarDays(time: DateTime, currentTimeMs: number): number {
  const currentTime = DateTime.fromMillis(currentTimeMs, { zone: time.zone });
  return Math.round(time.startOf('day').diff(currentTime.startOf('day'), 'days').days);
}

/** Returns "Today at 17:00", "Tomorrow at 8:00 am" or "Monday at 9:00", in the zone of `time`. */
export function formatDayAndTime(time: DateTime, currentTimeMs: number, locale: string): string {
  const { today, tomorrow, weekdays, dayAtTime } = getBoardStrings(locale);
  const day = [today, tomorrow][countCalendarDays(time, currentTimeMs)] ?? weekdays[time.weekday - 1] ?? '';
  return dayAtTime.replace('{day}', day).replace('{time}', formatClockTime(time, locale));
}

/** Returns "from 11:30" for a page that starts today, and the day and time for a later one. */
export function formatStartTime(time: DateTime, currentTimeMs: number, locale: string): string {
  if (countCalendarDays(time, currentTimeMs) > 0) return formatDayAndTime(time, currentTimeMs, locale);
  return getBoardStrings(locale).fromTime.replace('{time}', formatClockTime(time, locale));
}
