import { useEffect, useState } from 'react';
import { MS_PER_MINUTE } from '../domain/weekTime';
import { useServices } from '../services/ServicesContext';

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
        MS_PER_MINUTE - (clock.getTime() % MS_PER_MINUTE),
      );
    }
    scheduleUpdate();
    return () => cancelTimer();
  }, [clock]);
  return currentTime;
}
