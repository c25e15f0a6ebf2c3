import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createThemedStyles } from './theme';
import { RADIUS } from './tokens';
import { useTransitionStyle } from './useTransitionStyle';

const BAR_HEIGHT = 4;

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ accessibilityLabel, progress }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const transitionStyle = useTransitionStyle(['width']);
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.bar, transitionStyle, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { alignSelf: 'stretch', borderRadius: RADIUS.round, backgroundColor: colors.track },
  bar: { height: BAR_HEIGHT, borderRadius: RADIUS.round, backgroundColor: colors.primary },
}));
