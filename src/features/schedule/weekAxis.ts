import type { ScheduleDay } from '../../domain/schedule';
import { getDurationMinutes } from '../../domain/timeWindow';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, parseTimeOfDay } from '../../domain/weekTime';

const DEFAULT_AXIS_START = 5 * MINUTES_PER_HOUR;

/** Minutes since the midnight that starts the day. An overnight period ends after 1440. */
export interface MinuteSpan {
  start: number;
  end: number;
}

export function getOpenSpan({ open, close }: ScheduleDay): MinuteSpan | null {
  if (open === null || close === null) return null;
  const start = parseTimeOfDay(open);
  return { start, end: start + getDurationMinutes(open, close) };
}

/** Returns the axis that all days share: 5 am to midnight, extended to fit the week. */
export function getWeekAxis(days: ScheduleDay[]): MinuteSpan {
  const spans = days.map(getOpenSpan).filter(span => span !== null);
  return {
    start: Math.min(DEFAULT_AXIS_START, ...spans.map(span => span.start)),
    end: Math.max(MINUTES_PER_DAY, ...spans.map(span => span.end)),
  };
}

/** Returns the position of `minute` on the axis, from 0 to 1. */
export function getAxisFraction(axis: MinuteSpan, minute: number): number {
  return (minute - axis.start) / (axis.end - axis.start);
}
