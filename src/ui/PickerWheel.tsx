import WheelPicker from '@quidone/react-native-wheel-picker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { TOUCH_TARGET_SIZE } from './tokens';
import { MAX_COMPACT_FONT_SCALE } from './typography';
import { useHaptics } from './useHaptics';

export const WHEEL_ROW_HEIGHT = TOUCH_TARGET_SIZE;
const WHEEL_WIDTH = 72;
const VISIBLE_ROW_COUNT = 3;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface WheelOption {
  value: number;
  label: string;
}

interface PickerWheelProps {
  accessibilityLabel: string;
  options: readonly WheelOption[];
  value: number;
  onChange: (value: number) => void;
}

function renderOption({ item }: { item: WheelOption }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="headline" isTabular maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.label}>
        {item.label}
      </Text>
    </View>
  );
}

/** One column of a picker. Screen readers adjust it one option at a time. */
export function PickerWheel({
  accessibilityLabel,
  options,
  value,
  onChange,
}: PickerWheelProps): ReactElement {
  const triggerHaptic = useHaptics();
  const selectedIndex = options.findIndex(option => option.value === value);
  return (
    <View
      accessible
      role="slider"
      aria-label={accessibilityLabel}
      aria-valuetext={options[selectedIndex]?.label}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const option = options[selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
        if (option) onChange(option.value);
      }}
    >
      <WheelPicker
        data={options}
        value={value}
        width={WHEEL_WIDTH}
        itemHeight={WHEEL_ROW_HEIGHT}
        visibleItemCount={VISIBLE_ROW_COUNT}
        enableScrollByTapOnItem
        renderItem={renderOption}
        renderOverlay={null}
        onValueChanging={() => triggerHaptic('selection')}
        onValueChanged={({ item }) => onChange(item.value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: WHEEL_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 20, lineHeight: 26 },
});
