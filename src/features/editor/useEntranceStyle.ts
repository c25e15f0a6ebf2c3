import { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { DURATION_MS } from '../../ui/tokens';

const RISE_DISTANCE = 24;

const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: DURATION_MS.reducedMotion };
const RISE_IN = {
  animationName: { from: { opacity: 0, transform: [{ translateY: RISE_DISTANCE }] } },
  animationDuration: DURATION_MS.scrim,
  animationTimingFunction: 'ease-out',
} as const;

/** Returns the style with which a panel appears. */
export function useEntranceStyle(): CSSAnimationProperties {
  return useReducedMotion() ? FADE_IN : RISE_IN;
}
