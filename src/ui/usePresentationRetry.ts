import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../services/ServicesContext';

/** Longer than a system picker's dismissal, and than any presentation that succeeds. */
export const PRESENTATION_TIMEOUT_MS = 1000;

interface PresentationRetry {
  /** The modal's `key`. */
  attemptIndex: number;
  /** The modal's `onShow`. */
  confirmPresentation: () => void;
}

/**
 * Remounts a modal until iOS presents it. UIKit refuses while a sibling modal is open or a system picker is still
 * closing, and React Native neither reports the refusal nor tries again.
 */
export function usePresentationRetry(isVisible: boolean): PresentationRetry {
  const { clock } = useServices();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const isPresentedRef = useRef(false);
  const confirmPresentation = useCallback(() => {
    isPresentedRef.current = true;
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'ios' || !isVisible) return;
    return clock.startTimer(() => {
      if (!isPresentedRef.current) setAttemptIndex(attemptIndex + 1);
    }, PRESENTATION_TIMEOUT_MS);
  }, [attemptIndex, clock, isVisible]);

  return { attemptIndex, confirmPresentation };
}
