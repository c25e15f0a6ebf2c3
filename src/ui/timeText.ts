import { DateTime } from 'luxon';
import { getBoardStrings } from '../domain/boardStrings/getBoardStrings';
import { MINUTES_PER_HOUR, parseTimeOfDay } from '../domain/weekTime';

// Hermes lacks Intl.RelativeTimeFormat, and returns wrong month and weekday names on iOS.
const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const WEEKDAY_NAMES = getBoardStrings('en').weekdays;

export const HOURS_PER_HALF_DAY = 12;

/** Returns the name of an ISO weekday, from 1 for "Monday". */
export function getWeekdayName(weekday: number): string {
  const name = WEEKDAY_NAMES[weekday - 1];
  if (!name) throw new RangeError(`weekday must be between 1 and 7, received ${weekday}`);
  return name;
}

/** Formats an "HH:mm" time as "9:00 pm", or unchanged for a 24-hour clock. */
export function formatClockTime(time: string, is24HourClock: boolean): string {
  if (is24HourClock) return time;
  const hour = Math.floor(parseTimeOfDay(time) / MINUTES_PER_HOUR);
  const period = hour < HOURS_PER_HALF_DAY ? 'am' : 'pm';
  return `${hour % HOURS_PER_HALF_DAY || HOURS_PER_HALF_DAY}:${time.slice(3)} ${period}`;
}

/** Like `formatClockTime`, but a whole hour on a 12-hour clock is "9 pm". */
export function formatShortClockTime(time: string, is24HourClock: boolean): string {
  return formatClockTime(time, is24HourClock).replace(':00 ', ' ');
}

/** Formats an ISO instant in the device's zone as "2 Jan", with the year if it is not the current one. */
export function formatDate(timestamp: string, currentTimeMs: number): string {
  const { day, month, year } = DateTime.fromISO(timestamp);
  const dayAndMonth = `${day} ${MONTH_NAMES[month - 1]}`;
  return year === DateTime.fromMillis(currentTimeMs).year ? dayAndMonth : `${dayAndMonth} ${year}`;
}

/** Formats an ISO instant as "just now", "5 min ago", "2 h ago", "yesterday" or a date. */
export function formatRelativeTime(timestamp: string, currentTimeMs: number): string {
  const time = DateTime.fromISO(timestamp);
  const currentTime = DateTime.fromMillis(currentTimeMs);
  const elapsedMinutes = Math.floor(currentTime.diff(time).as('minutes'));
  if (elapsedMinutes < 1) return 'just now';
  if (elapsedMinutes < MINUTES_PER_HOUR) return `${elapsedMinutes} min ago`;
  if (time.hasSame(currentTime, 'day')) return `${Math.floor(elapsedMinutes / MINUTES_PER_HOUR)} h ago`;
  if (time.hasSame(currentTime.minus({ days: 1 }), 'day')) return 'yesterday';
  return formatDate(timestamp, currentTimeMs);
}
