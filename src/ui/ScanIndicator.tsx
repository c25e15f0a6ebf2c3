import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { createThemedStyles } from './theme';
import { RADIUS } from './tokens';

const DEFAULT_SIZE = 24;
const OUTER_OPACITY = 0.12;
const MIDDLE_OPACITY = 0.2;
const PULSE_DURATION_MS = 1600;

const PULSE: CSSAnimationProperties = {
  animationName: { '0%': { transform: [{ scale: 0.5 }] }, '60%': { opacity: 1 }, '100%': { opacity: 0 } },
  animationDuration: PULSE_DURATION_MS,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
};

export function ScanIndicator({ size = DEFAULT_SIZE }: { size?: number }): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Animated.View style={[styles.rings, !isMotionReduced && PULSE]}>
        <View style={[styles.circle, { inset: 0, opacity: OUTER_OPACITY }]} />
      </Animated.View>
      <View style={[styles.circle, { inset: size / 6, opacity: MIDDLE_OPACITY }]} />
      <View style={[styles.circle, { inset: size / 3 }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  rings: { flex: 1 },
  circle: { position: 'absolute', borderRadius: RADIUS.round, backgroundColor: colors.success },
}));
