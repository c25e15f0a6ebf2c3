import { DateTime } from 'luxon';
import * as v from 'valibot';
import { findNextWindowStart, isInTimeWindow, type TimeWindow } from './timeWindow';
import { timeOfDaySchema, weekdaySchema } from './weekTime';

export const scheduleDaySchema = v.pipe(
  v.object({ weekday: weekdaySchema, open: v.nullable(timeOfDaySchema), close: v.nullable(timeOfDaySchema) }),
  v.check(
    day => (day.open === null) === (day.close === null),
    'open and close must both be set or both be null',
  ),
  v.check(day => day.open === null || day.open !== day.close, 'open must differ from close'),
);

/** Empty means always open. Otherwise a weekday with null times, or without a row, is closed. */
export const scheduleDaysSchema = v.pipe(
  v.array(scheduleDaySchema),
  v.check(days => new Set(days.map(day => day.weekday)).size === days.length, 'weekday must be unique'),
);

/** Checks the form only: iOS rejects some valid IANA names, and stored data must open on every phone. */
export const timezoneSchema = v.pipe(v.string(), v.regex(/^[\w+\-/:]{1,64}$/));

export type ScheduleDay = v.InferOutput<typeof scheduleDaySchema>;

export interface Schedule {
  days: ScheduleDay[];
  timezone: string;
}

export type ScheduleState = 'open' | 'closed';

function listOpenWindows(days: ScheduleDay[]): TimeWindow[] {
  return days.flatMap(({ weekday, open, close }) =>
    open === null || close === null ? [] : [{ weekdays: [weekday], start: open, end: close }],
  );
}

export function getScheduleState({ days, timezone }: Schedule, time: DateTime): ScheduleState {
  const localTime = time.setZone(timezone);
  const isOpen = days.length === 0 || listOpenWindows(days).some(period => isInTimeWindow(period, localTime));
  return isOpen ? 'open' : 'closed';
}

/** Returns the first opening time after `time`, in the schedule's zone, or null if no day has one. */
export function findNextOpening({ days, timezone }: Schedule, time: DateTime): DateTime | null {
  const localTime = time.setZone(timezone);
  return DateTime.min(...listOpenWindows(days).map(period => findNextWindowStart(period, localTime))) ?? null;
}
