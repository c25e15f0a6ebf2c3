import { DateTime } from 'luxon';
import { useEffect, useState, type ReactElement } from 'react';
import type { DeviceState } from '../deviceState';

const REFRESH_INTERVAL_MS = 20_000;

export function StatusBar({ state }: { state: DeviceState }): ReactElement {
  const [time, setTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTime(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const { timezone, is24HourClock } = state.deviceLocale;
  const localTime = DateTime.fromMillis(time + state.clockOffsetMs, { zone: timezone });

  return (
    <div className="status-bar" data-time={localTime.toFormat(is24HourClock ? 'HH:mm' : 'h:mm')}>
      <svg width="76" height="13" viewBox="0 0 76 13" fill="currentColor" stroke="currentColor">
        <path
          d="M1.5 11.5V9M6.5 11.5V7M11.5 11.5V4.5M16.5 11.5V2"
          strokeWidth="3"
          strokeLinecap="round"
          opacity={state.connectionType === 'none' ? 0.3 : 1}
        />
        {state.connectionType === 'wifi' && (
          <path
            d="M26 4.6a11 11 0 0 1 15 0M29 8a6.6 6.6 0 0 1 9 0M32.5 11.2h2"
            fill="none"
            strokeWidth="2.2"
            strokeLinecap="round"
          />
        )}
        <path d="M75 5v3" strokeLinecap="round" opacity="0.5" />
        <rect x="49.5" y="0.5" width="23" height="12" rx="3.5" fill="none" opacity="0.5" />
        <rect x="51.5" y="2.5" width="16" height="8" rx="2" stroke="none" />
      </svg>
    </div>
  );
}
