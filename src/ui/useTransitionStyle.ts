import { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';
import { DURATION_MS } from './tokens';

/** Returns the style that animates changes to `property` on a Reanimated view, or none with Reduce Motion. */
export function useTransitionStyle(
  property: CSSTransitionProperties['transitionProperty'],
  durationMs: number = DURATION_MS.control,
): CSSTransitionProperties | undefined {
  return useReducedMotion() ? undefined : { transitionProperty: property, transitionDuration: durationMs };
}
