import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { createThemedStyles } from './theme';
import { RADIUS } from './tokens';

const PULSE: CSSAnimationProperties = {
  animationName: { '0%': { transform: [{ scale: 0.5 }] }, '60%': { opacity: 1 }, '100%': { opacity: 0 } },
  animationDuration: 1600,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
};

export function ScanIndicator({ size = 24 }: { size?: number }): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Animated.View style={[styles.rings, !isMotionReduced && PULSE]}>
        <View style={[styles.circle, { inset: 0, opacity: 0.12 }]} />
      </Animated.View>
      <View style={[styles.circle, { inset: size / 6, opacity: 0.2 }]} />
      <View style={[styles.circle, { inset: size / 3 }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  rings: { flex: 1 },
  circle: { position: 'absolute', borderRadius: RADIUS.round, backgroundColor: colors.success },
}));
