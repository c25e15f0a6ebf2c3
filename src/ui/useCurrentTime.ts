import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';

const MINUTE_MS = 60_000;

/** Returns the clock's time in milliseconds, updated at the start of each minute. */
export function useCurrentTime(): number {
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(() => clock.getTime());
  useEffect(() => {
    let cancelTimer: () => void;
    function scheduleUpdate(): void {
      cancelTimer = clock.startTimer(
        () => {
          setCurrentTime(clock.getTime());
          scheduleUpdate();
        },
        MINUTE_MS - (clock.getTime() % MINUTE_MS),
      );
    }
    scheduleUpdate();
    return () => cancelTimer();
  }, [clock]);
  return currentTime;
}
