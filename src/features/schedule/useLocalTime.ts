import { DateTime } from 'luxon';
import { useCurrentTime } from '../../ui/useCurrentTime';

/** Returns the current time in `timezone`, or null if the phone's Intl rejects that zone. */
export function useLocalTime(timezone: string): DateTime | null {
  const localTime = DateTime.fromMillis(useCurrentTime(), { zone: timezone });
  return localTime.isValid ? localTime : null;
}
