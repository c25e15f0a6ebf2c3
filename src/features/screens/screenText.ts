import { MAX_SCREEN_NAME_LENGTH } from '../../domain/screen';
import { isWithinLength } from '../../domain/text';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../domain/weekTime';
import { formatRelativeTime } from '../../ui/timeText';
import { formatCount } from '../../ui/wording';
import { formatLengthLimit } from '../limitWording';
import type { ScreenStatus } from '../status/ScreenStatus';

export const CONNECTION_LABELS = { online: 'Online', offline: 'Offline', unknown: 'No Wi-Fi' };

/** Returns "Open", "Closed" or "Offline", or null without a network, when the state is unknown. */
export function getStateLabel({ connection, scheduleState }: ScreenStatus): string | null {
  if (connection === 'unknown') return null;
  if (connection === 'offline') return CONNECTION_LABELS.offline;
  return scheduleState === 'open' ? 'Open' : 'Closed';
}

export function describeLastPublish({ lastPublishedAt }: ScreenStatus, currentTimeMs: number): string {
  return lastPublishedAt
    ? `Published ${formatRelativeTime(lastPublishedAt, currentTimeMs)}`
    : 'Not published yet';
}

/** Returns the most serious of the screen's problems. */
export function getScreenBadge(screen: ScreenStatus): { label: string; tone: 'warning' | 'error' } | null {
  if (!screen.isCompatible) return { label: 'Update the TV app', tone: 'error' };
  if (screen.duplicateAddress) return { label: 'Two TVs answer', tone: 'error' };
  if (screen.failedJob) return { label: 'Publish failed', tone: 'error' };
  if (screen.isOutOfDate) return { label: 'Out of date', tone: 'warning' };
  return null;
}

/** Returns "5 minutes ahead" or "3 days behind". */
export function describeClockOffset(offsetMinutes: number): string {
  const direction = offsetMinutes > 0 ? 'ahead' : 'behind';
  const minutes = Math.round(Math.abs(offsetMinutes));
  if (minutes < MINUTES_PER_HOUR) return `${formatCount(minutes, 'minute')} ${direction}`;
  if (minutes < MINUTES_PER_DAY)
    return `${formatCount(Math.round(minutes / MINUTES_PER_HOUR), 'hour')} ${direction}`;
  return `${formatCount(Math.round(minutes / MINUTES_PER_DAY), 'day')} ${direction}`;
}

/** `name` is normalized text. */
export function getScreenNameError(name: string): string | null {
  if (name === '') return 'Give this screen a name.';
  return isWithinLength(name, MAX_SCREEN_NAME_LENGTH)
    ? null
    : formatLengthLimit('name', MAX_SCREEN_NAME_LENGTH);
}
