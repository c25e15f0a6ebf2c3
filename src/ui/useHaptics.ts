import { useCallback } from 'react';
import type { HapticEvent } from '../services/Haptics';
import { useServices } from '../services/ServicesContext';

export function useHaptics(): (event: HapticEvent) => void {
  const { haptics } = useServices();
  return useCallback(event => haptics.triggerFeedback(event), [haptics]);
}
