import WheelPicker, { type RenderItemContainer } from '@quidone/react-native-wheel-picker';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Adjustable } from './Adjustable';
import { PickerWheelRow, WHEEL_ROW_HEIGHT } from './PickerWheelRow';
import { useHaptics } from './useHaptics';

const WHEEL_WIDTH = 72;
const VISIBLE_ROW_COUNT = 3;

/** The library sizes itself for rows on a cylinder, which needs two more to hold the visible flat ones. */
const LIBRARY_ROW_COUNT = VISIBLE_ROW_COUNT + 2;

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

/** One column of a picker. Screen readers adjust it one option at a time. */
export function PickerWheel({
  accessibilityLabel,
  options,
  value,
  onChange,
}: PickerWheelProps): ReactElement {
  const triggerHaptic = useHaptics();
  const selectedIndex = options.findIndex(option => option.value === value);
  const [initialIndex] = useState(selectedIndex);
  const renderRow = useCallback<RenderItemContainer<WheelOption>>(
    ({ key, item, index, listRef }) => (
      <PickerWheelRow
        key={key}
        label={item.label}
        index={index}
        isInitial={index === initialIndex}
        scrollToRow={animated => listRef.current?.scrollToIndex({ index, animated })}
      />
    ),
    [initialIndex],
  );

  return (
    <Adjustable
      accessibilityLabel={accessibilityLabel}
      valueText={options[selectedIndex]?.label}
      onAdjust={direction => {
        const option = options[selectedIndex + direction];
        if (option) onChange(option.value);
      }}
      style={styles.viewport}
    >
      <WheelPicker
        data={options}
        value={value}
        width={WHEEL_WIDTH}
        itemHeight={WHEEL_ROW_HEIGHT}
        visibleItemCount={LIBRARY_ROW_COUNT}
        renderItemContainer={renderRow}
        renderOverlay={null}
        onValueChanging={() => triggerHaptic('selection')}
        onValueChanged={({ item }) => onChange(item.value)}
      />
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  viewport: { height: VISIBLE_ROW_COUNT * WHEEL_ROW_HEIGHT, justifyContent: 'center', overflow: 'hidden' },
});
