import type { Schedule, ScheduleDay } from '../../domain/schedule';
import type { ClosedMode, DisplaySettings } from '../../domain/screen';
import { WEEKDAYS } from '../../domain/weekTime';

export type DayHours = Omit<ScheduleDay, 'weekday'>;

export const DEFAULT_HOURS = { open: '09:00', close: '17:00' };
export const CLOSED_ALL_DAY: DayHours = { open: null, close: null };

/** The editor's unsaved state. It keeps `days` while the switch is off, so that switching back restores them. */
export interface ScheduleDraft {
  isEnabled: boolean;
  /** Seven rows, from Monday. */
  days: ScheduleDay[];
  timezone: string;
  closedMode: ClosedMode;
}

/** Returns seven rows, from Monday. A weekday without a row is closed. */
export function listWeekDays(days: ScheduleDay[]): ScheduleDay[] {
  return WEEKDAYS.map(weekday => days.find(day => day.weekday === weekday) ?? { weekday, ...CLOSED_ALL_DAY });
}

export function createScheduleDraft({ schedule, closedMode }: DisplaySettings): ScheduleDraft {
  const isEnabled = schedule.days.length > 0;
  const days = isEnabled
    ? listWeekDays(schedule.days)
    : WEEKDAYS.map(weekday => ({ weekday, ...DEFAULT_HOURS }));
  return { isEnabled, days, timezone: schedule.timezone, closedMode };
}

export function getDraftSchedule({ isEnabled, days, timezone }: ScheduleDraft): Schedule {
  return { days: isEnabled ? days : [], timezone };
}

export function applyDayHours(days: ScheduleDay[], weekdays: number[], hours: DayHours): ScheduleDay[] {
  return days.map(day => (weekdays.includes(day.weekday) ? { ...day, ...hours } : day));
}
