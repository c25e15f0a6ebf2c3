import WheelPicker, { type RenderItemContainer } from '@quidone/react-native-wheel-picker';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Adjustable } from './Adjustable';
import { PickerWheelRow, WHEEL_ROW_HEIGHT } from './PickerWheelRow';
import { useHaptics } from './useHaptics';

const WHEEL_WIDTH = 72;
const VISIBLE_ROW_COUNT = 3;

/** The library sizes itself for rows on a cylinder, which needs two more to hold the visible flat ones. */
const LIBRARY_ROW_COUNT = VISIBLE_ROW_COUNT + 2;

/** The library has no endless list, so a circular wheel repeats its options and starts in the middle cycle. */
const CIRCULAR_CYCLE_COUNT = 3;

export interface WheelOption {
  value: number;
  label: string;
}

interface PickerWheelProps {
  accessibilityLabel: string;
  options: readonly WheelOption[];
  value: number;
  /** Whether the first option follows the last. */
  isCircular?: boolean;
  /** `stepCount` is the signed number of rows by which the wheel moved. */
  onChange: (value: number, stepCount: number) => void;
}

/** Repeats `options`. Each row's value is its index, because the library finds a row by its value. */
function createRows(options: readonly WheelOption[], cycleCount: number): WheelOption[] {
  const labels = Array.from({ length: cycleCount }, () => options.map(option => option.label)).flat();
  return labels.map((label, index) => ({ value: index, label }));
}

/** One column of a picker. Screen readers adjust it one option at a time. */
export function PickerWheel({
  accessibilityLabel,
  options,
  value,
  isCircular = false,
  onChange,
}: PickerWheelProps): ReactElement {
  const triggerHaptic = useHaptics();
  const cycleCount = isCircular ? CIRCULAR_CYCLE_COUNT : 1;
  const rows = useMemo(() => createRows(options, cycleCount), [options, cycleCount]);
  const [cycleIndex, setCycleIndex] = useState(Math.floor(cycleCount / 2));
  const optionIndex = options.findIndex(option => option.value === value);
  const rowIndex = cycleIndex * options.length + optionIndex;
  const [initialIndex] = useState(rowIndex);

  function moveWheel(stepCount: number): void {
    const unwrappedIndex = optionIndex + stepCount;
    const option = isCircular ? options.at(unwrappedIndex % options.length) : options[unwrappedIndex];
    if (!option) return;
    const newCycleIndex = Math.floor((rowIndex + stepCount) / options.length);
    // A screen reader can step past either end of the rows.
    setCycleIndex((newCycleIndex + cycleCount) % cycleCount);
    onChange(option.value, stepCount);
  }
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
      valueText={options[optionIndex]?.label}
      onAdjust={moveWheel}
      style={styles.viewport}
    >
      <WheelPicker
        data={rows}
        value={rowIndex}
        width={WHEEL_WIDTH}
        itemHeight={WHEEL_ROW_HEIGHT}
        visibleItemCount={LIBRARY_ROW_COUNT}
        renderItemContainer={renderRow}
        renderOverlay={null}
        onValueChanging={() => triggerHaptic('selection')}
        onValueChanged={({ index }) => moveWheel(index - rowIndex)}
      />
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  viewport: { height: VISIBLE_ROW_COUNT * WHEEL_ROW_HEIGHT, justifyContent: 'center', overflow: 'hidden' },
});
