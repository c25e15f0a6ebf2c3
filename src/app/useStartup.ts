import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import type { LoadOptions } from '../store/persistence/loadLibraryData';
import { createAppRuntime, type StartupResult } from './createAppRuntime';

interface StartupState {
  /** Null while the library is loading. */
  result: StartupResult | null;
  /** Whether the owner chose to set unreadable files aside. */
  hasStartedEmpty: boolean;
  retryStartup(options?: LoadOptions): void;
}

/** Creates the runtime on mount and stops it on unmount. */
export function useStartup(): StartupState {
  const services = useServices();
  const [attempt, setAttempt] = useState<{ options?: LoadOptions }>({});
  const [result, setResult] = useState<StartupResult | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const pendingResult = createAppRuntime(services, attempt.options);
    void pendingResult.then(newResult => isCurrent && setResult(newResult));
    return () => {
      isCurrent = false;
      void pendingResult.then(async oldResult => {
        if (oldResult.status === 'ready') await oldResult.runtime.stopRuntime();
      });
    };
  }, [services, attempt]);

  return {
    result,
    hasStartedEmpty: attempt.options?.shouldStartEmpty ?? false,
    retryStartup(options) {
      setResult(null);
      setAttempt({ options });
    },
  };
}
