import { useScrollContentOffset } from '@quidone/react-native-wheel-picker';
import type { ReactElement } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';
import { Text } from './Text';
import { TOUCH_TARGET_SIZE } from './tokens';
import { MAX_COMPACT_FONT_SCALE } from './typography';

export const WHEEL_ROW_HEIGHT = TOUCH_TARGET_SIZE;
const LABEL_FONT_SIZE = 20;
const LABEL_LINE_HEIGHT = 26;

/** The lowest opacity at which the text keeps a contrast of 4.5:1. */
const NEIGHBOR_OPACITY = 0.62;

interface PickerWheelRowProps {
  label: string;
  index: number;
  /** Scrolls to this row once it is laid out: a list's initial offset is not reliable before that. */
  isInitial: boolean;
  scrollToRow: (isAnimated: boolean) => void;
}

export function PickerWheelRow({ label, index, isInitial, scrollToRow }: PickerWheelRowProps): ReactElement {
  const opacity = useScrollContentOffset().interpolate({
    inputRange: [index - 1, index, index + 1].map(rowIndex => rowIndex * WHEEL_ROW_HEIGHT),
    outputRange: [NEIGHBOR_OPACITY, 1, NEIGHBOR_OPACITY],
    extrapolate: 'clamp',
  });
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="wheel-row"
      onLayout={isInitial ? () => scrollToRow(false) : undefined}
      onPress={() => scrollToRow(true)}
    >
      <Animated.View style={[styles.row, { opacity }]}>
        <Text
          variant="headline"
          isTabular
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { height: WHEEL_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: LABEL_FONT_SIZE, lineHeight: LABEL_LINE_HEIGHT },
});
