import type { CSSAnimationProperties } from 'react-native-reanimated';
import { useSpringInStyle } from '../../ui/useSpringInStyle';

const RISE_DISTANCE = 64;
const RISE_IN = { from: { opacity: 0, transform: [{ translateY: RISE_DISTANCE }] } };

/** Returns the style with which a panel appears. */
export function useEntranceStyle(): CSSAnimationProperties {
  return useSpringInStyle(RISE_IN);
}
