import {
  linear,
  useReducedMotion,
  type CSSAnimationKeyframes,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import { SPRING_CURVE, SPRING_DURATION_MS } from './springCurve';
import { DURATION_MS } from './tokens';

const SPRING_EASING = linear(...SPRING_CURVE);
const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: DURATION_MS.reducedMotion };

/** Returns the style that plays `keyframes` on the default spring at mount, or a fade with Reduce Motion. */
export function useSpringInStyle(keyframes: CSSAnimationKeyframes): CSSAnimationProperties {
  if (useReducedMotion()) return FADE_IN;
  return {
    animationName: keyframes,
    animationDuration: SPRING_DURATION_MS,
    animationTimingFunction: SPRING_EASING,
  };
}
