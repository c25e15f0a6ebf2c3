import { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';
import { DURATION_MS } from './tokens';

type TransitionProperty = 'opacity' | 'backgroundColor' | 'borderColor' | 'transform' | 'width';

const MOVING_PROPERTIES: TransitionProperty[] = ['transform', 'width'];

/** Returns the style that animates `properties` on a Reanimated view. Reduce Motion keeps only the fades. */
export function useTransitionStyle(
  properties: TransitionProperty[],
  durationMs: number = DURATION_MS.control,
): CSSTransitionProperties | undefined {
  if (!useReducedMotion()) return { transitionProperty: properties, transitionDuration: durationMs };

  const fadingProperties = properties.filter(property => !MOVING_PROPERTIES.includes(property));
  if (fadingProperties.length === 0) return undefined;
  return { transitionProperty: fadingProperties, transitionDuration: DURATION_MS.reducedMotion };
}
