import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '../../../ui/BottomSheet';
import { Button } from '../../../ui/Button';
import { FieldError } from '../../../ui/FieldError';
import { TimePicker } from '../../../ui/TimePicker';
import { useDiscardGuard } from '../../../ui/useDiscardGuard';
import { useSheet } from '../../../ui/useSheet';
import { BOUND_LABELS, TimeRangeFields, type TimeBound, type TimeRange } from './TimeRangeFields';

interface TimeRangeSheetProps {
  initialRange: TimeRange;
  initialBound: TimeBound;
  /** Receives a range whose times differ. */
  onSave: (range: TimeRange) => void;
  onClose: () => void;
}

export function TimeRangeSheet({
  initialRange,
  initialBound,
  onSave,
  onClose,
}: TimeRangeSheetProps): ReactElement {
  const { sheetRef, closeSheet } = useSheet();
  const [range, setRange] = useState(initialRange);
  const [bound, setBound] = useState(initialBound);
  const hasEqualTimes = range.start === range.end;
  const { onCloseRequest, discardDialog } = useDiscardGuard({
    hasChanges: range.start !== initialRange.start || range.end !== initialRange.end,
    title: 'Discard these times?',
    message: 'They haven’t been saved.',
    onDiscard: closeSheet,
  });

  function saveRange(): void {
    onSave(range);
    closeSheet();
  }

  return (
    <BottomSheet
      ref={sheetRef}
      title="Show this page"
      footer={<Button label="Save times" isDisabled={hasEqualTimes} onPress={saveRange} />}
      onClose={onClose}
      onCloseRequest={onCloseRequest}
    >
      <View>
        <TimeRangeFields range={range} activeBound={bound} onSelectBound={setBound} />
        <FieldError message={hasEqualTimes ? 'Choose different start and end times.' : null} />
      </View>
      <TimePicker
        key={bound}
        accessibilityLabel={BOUND_LABELS[bound]}
        time={range[bound]}
        onChange={time => setRange({ ...range, [bound]: time })}
      />
      {discardDialog}
    </BottomSheet>
  );
}
