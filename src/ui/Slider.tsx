import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useColors } from './theme';
import { SPACING, TOUCH_TARGET_SIZE } from './tokens';

const ROW_HEIGHT = 52;
const THUMB_SIZE = 28;
const LABEL_WIDTH = 76;
const VALUE_WIDTH = 42;

interface SliderProps {
  label: string;
  /** In percent, like `min`, `max` and `step`. */
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
  onChangeEnd?: () => void;
}

/** A row with a label, a slider and its value in percent. */
export function Slider({ label, value, min, max, step, onChange, onChangeEnd }: SliderProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <Text aria-hidden weight="medium" style={styles.label}>
        {label}
      </Text>
      <NativeSlider
        aria-label={label}
        aria-valuetext={`${value}%`}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        thumbSize={THUMB_SIZE}
        thumbTintColor={colors.primary}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.track}
        onValueChange={newValue => onChange(Math.round(newValue / step) * step)}
        onSlidingComplete={() => onChangeEnd?.()}
        style={styles.slider}
      />
      <Text aria-hidden variant="callout" color="textSecondary" align="right" isTabular style={styles.value}>
        {value}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.group },
  label: { minWidth: LABEL_WIDTH },
  slider: { flex: 1, height: TOUCH_TARGET_SIZE },
  value: { minWidth: VALUE_WIDTH },
});
