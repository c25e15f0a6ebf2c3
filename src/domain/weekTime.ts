import * as v from 'valibot';
import { createIntegerSchema } from './primitives';

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const DAYS_PER_WEEK = 7;

/** ISO weekdays: 1 is Monday and 7 is Sunday. */
export const WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5, 6, 7];

export const weekdaySchema = createIntegerSchema(1, DAYS_PER_WEEK);

/** A wall-clock time, "HH:mm". */
export const timeOfDaySchema = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

/** Returns the minutes since midnight of an "HH:mm" time. */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

/** Returns "HH:mm" for `minuteOfDay`, from 0 to 1439. */
export function formatTimeOfDay(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR];
  return parts.map(part => String(part).padStart(2, '0')).join(':');
}
