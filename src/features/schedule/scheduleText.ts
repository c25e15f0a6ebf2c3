import type { DateTime } from 'luxon';
import { findNextOpening, getScheduleState, type Schedule, type ScheduleDay } from '../../domain/schedule';
import { findNextWindowStart } from '../../domain/timeWindow';
import { formatTimeOfDay, MINUTES_PER_HOUR, parseTimeOfDay, WEEKDAYS } from '../../domain/weekTime';
import { formatShortClockTime, getWeekdayName } from '../../ui/timeText';
import { formatList } from '../../ui/wording';
import { listWeekDays } from './scheduleDraft';

const NOON = 12 * MINUTES_PER_HOUR;
const MAX_NAMED_DAY_COUNT = 2;

function getNextWeekday(weekday: number): number {
  return (weekday % WEEKDAYS.length) + 1;
}

export function getShortWeekdayName(weekday: number): string {
  return getWeekdayName(weekday).slice(0, 3);
}

export function formatDayHours({ open, close }: ScheduleDay, is24HourClock: boolean): string {
  if (open === null || close === null) return 'Closed all day';
  return [open, close].map(time => formatShortClockTime(time, is24HourClock)).join(' – ');
}

/** Returns null unless the period runs past midnight. */
export function describeOvernight(weekday: number, open: string, close: string): string | null {
  if (close >= open || close === '00:00') return null;
  const dayName = getWeekdayName(getNextWeekday(weekday));
  return `Overnight: closes on ${dayName}${parseTimeOfDay(close) < NOON ? ' morning' : ''}.`;
}

/** Returns "Friday", "Friday and Saturday", "5 days" or "every day". */
export function formatWeekdays(weekdays: number[]): string {
  if (weekdays.length === WEEKDAYS.length) return 'every day';
  if (weekdays.length > MAX_NAMED_DAY_COUNT) return `${weekdays.length} days`;
  return formatList(weekdays.map(getWeekdayName));
}

export function describeClosedDays(days: ScheduleDay[]): string {
  const closedWeekdays = listWeekDays(days).flatMap(day => (day.open === null ? [day.weekday] : []));
  if (closedWeekdays.length === 0) return 'Open every day';
  if (closedWeekdays.length === WEEKDAYS.length) return 'Closed every day';
  const getName =
    closedWeekdays.length === 1 ? (day: number) => `${getWeekdayName(day)}s` : getShortWeekdayName;
  return `Closed ${formatList(closedWeekdays.map(getName))}`;
}

/** Skips a closing time that lies inside another period. Returns undefined if the periods leave no gap. */
function findNextClosing(schedule: Schedule, localTime: DateTime): DateTime | undefined {
  const closings = schedule.days.flatMap(({ weekday, open, close }) => {
    if (open === null || close === null) return [];
    const weekdays = [close < open ? getNextWeekday(weekday) : weekday];
    return [findNextWindowStart({ weekdays, start: close, end: open }, localTime)];
  });
  return closings
    .sort((a, b) => a.toMillis() - b.toMillis())
    .find(closing => getScheduleState(schedule, closing) === 'closed');
}

/** Returns "Open now, until 9 pm" or "Closed, opens Tue 9 am". `localTime` is in the schedule's zone. */
export function describeCurrentState(
  schedule: Schedule,
  localTime: DateTime,
  is24HourClock: boolean,
): string {
  const isOpen = getScheduleState(schedule, localTime) === 'open';
  const nextChange = isOpen ? findNextClosing(schedule, localTime) : findNextOpening(schedule, localTime);
  if (!nextChange) return isOpen ? 'Open now' : 'Closed now';

  const time = formatTimeOfDay(nextChange.hour * MINUTES_PER_HOUR + nextChange.minute);
  const isDayObvious = isOpen
    ? nextChange < localTime.plus({ days: 1 })
    : nextChange.hasSame(localTime, 'day');
  const dayPrefix = isDayObvious ? '' : `${getShortWeekdayName(nextChange.weekday)} `;
  const timeText = dayPrefix + formatShortClockTime(time, is24HourClock);
  return isOpen ? `Open now, until ${timeText}` : `Closed, opens ${timeText}`;
}
