import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';

const MINUTE_MS = 60_000;

/** Returns the clock's time in milliseconds, updated at the start of each minute. */
export function useCurrentTime(): number {
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(() => clock.getTime());
  useEffect(
    () => clock.startTimer(() => setCurrentTime(clock.getTime()), MINUTE_MS - (currentTime % MINUTE_MS)),
    [clock, currentTime],
  );
  return currentTime;
}
