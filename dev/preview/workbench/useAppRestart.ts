import { useState } from 'react';
import { flushSync } from 'react-dom';
import { device } from '../device';

/** The time that a backgrounded app gets to save before it is stopped. */
const SUSPEND_DELAY_MS = 400;

/** Stops the app, runs `changeFiles` while nothing else uses the phone's files, and starts the app again. */
export type RestartApp = (changeFiles?: () => Promise<void>) => Promise<void>;

export function useAppRestart(): { isAppRunning: boolean; restartApp: RestartApp } {
  const [isAppRunning, setIsAppRunning] = useState(true);

  const restartApp: RestartApp = async changeFiles => {
    device.updateState({ isInForeground: false });
    await new Promise(resolve => setTimeout(resolve, SUSPEND_DELAY_MS));
    flushSync(() => setIsAppRunning(false));
    try {
      await changeFiles?.();
    } finally {
      device.updateState({ isInForeground: true });
      setIsAppRunning(true);
    }
  };

  return { isAppRunning, restartApp };
}
