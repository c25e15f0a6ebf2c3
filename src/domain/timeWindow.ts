import { DateTime } from 'luxon';
import * as v from 'valibot';
import {
  DAYS_PER_WEEK,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  parseTimeOfDay,
  timeOfDaySchema,
  weekdaySchema,
} from './weekTime';

const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;

/**
 * A weekly period in wall-clock time. `start` is inclusive and `end` exclusive. When `end` is earlier than
 * `start`, the period crosses midnight and belongs to the weekday on which it starts.
 */
export const timeWindowSchema = v.pipe(
  v.object({
    weekdays: v.pipe(v.array(weekdaySchema), v.nonEmpty(), v.maxLength(DAYS_PER_WEEK)),
    start: timeOfDaySchema,
    end: timeOfDaySchema,
  }),
  v.check(({ start, end }) => start !== end, 'start must differ from end'),
);

export type TimeWindow = v.InferOutput<typeof timeWindowSchema>;

export function getDurationMinutes(start: string, end: string): number {
  return (parseTimeOfDay(end) - parseTimeOfDay(start) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Returns whether the wall-clock time of `localTime`, in its own zone, lies in the window. */
export function isInTimeWindow({ weekdays, start, end }: TimeWindow, localTime: DateTime): boolean {
  const minuteOfWeek =
    localTime.weekday * MINUTES_PER_DAY + localTime.hour * MINUTES_PER_HOUR + localTime.minute;
  return weekdays.some(weekday => {
    const startMinute = weekday * MINUTES_PER_DAY + parseTimeOfDay(start);
    const elapsedMinutes = (minuteOfWeek - startMinute + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
    return elapsedMinutes < getDurationMinutes(start, end);
  });
}

/** Returns the window's first start after `localTime`, in the same zone. */
export function findNextWindowStart({ weekdays, start }: TimeWindow, localTime: DateTime): DateTime {
  const startMinute = parseTimeOfDay(start);
  const time = { hour: Math.floor(startMinute / MINUTES_PER_HOUR), minute: startMinute % MINUTES_PER_HOUR };
  const getStartAfterDays = (days: number): DateTime => localTime.startOf('day').plus({ days }).set(time);

  const starts = weekdays.map(weekday => {
    const dayCount = (weekday - localTime.weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    const candidate = getStartAfterDays(dayCount);
    return candidate > localTime ? candidate : getStartAfterDays(dayCount + DAYS_PER_WEEK);
  });
  return DateTime.min(...starts) ?? localTime;
}
