import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Adjustable } from './Adjustable';
import { PercentText } from './PercentText';
import { SliderTrack, THUMB_SIZE } from './SliderTrack';
import { Text } from './Text';
import { SPACING, TOUCH_TARGET_SIZE } from './tokens';
import { MAX_COMPACT_FONT_SCALE } from './typography';
import { useLayout } from './useLayout';

const ROW_HEIGHT = 52;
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
  const { compactFontScale } = useLayout();

  function adjustValue(direction: 1 | -1): void {
    onChange(Math.min(max, Math.max(min, value + direction * step)));
    onChangeEnd?.();
  }

  return (
    <View style={styles.row}>
      <Text
        aria-hidden
        weight="medium"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={{ minWidth: LABEL_WIDTH * compactFontScale }}
      >
        {label}
      </Text>
      <Adjustable
        accessibilityLabel={label}
        valueText={`${value}%`}
        onAdjust={adjustValue}
        style={styles.control}
      >
        {/* The native slider only handles touches: it has no setting for the track's height or the thumb's shadow. */}
        <View aria-hidden>
          <NativeSlider
            value={value}
            minimumValue={min}
            maximumValue={max}
            step={step}
            tapToSeek
            thumbSize={THUMB_SIZE}
            thumbTintColor="transparent"
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            onValueChange={newValue => onChange(Math.round(newValue / step) * step)}
            onSlidingComplete={() => onChangeEnd?.()}
            style={styles.slider}
          />
        </View>
        <SliderTrack fraction={(value - min) / (max - min)} />
      </Adjustable>
      <PercentText percent={value} minWidth={VALUE_WIDTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.group },
  control: { flex: 1 },
  slider: { height: TOUCH_TARGET_SIZE },
});
