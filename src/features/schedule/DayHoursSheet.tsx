import { useState, type ReactElement } from 'react';
import type { ScheduleDay } from '../../domain/schedule';
import { WEEKDAYS } from '../../domain/weekTime';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { SectionLabel } from '../../ui/SectionLabel';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { getWeekdayName } from '../../ui/timeText';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { useSheet } from '../../ui/useSheet';
import { WeekdayChips } from '../../ui/WeekdayChips';
import { OpenHoursFields } from './OpenHoursFields';
import { CLOSED_ALL_DAY, DEFAULT_HOURS, type DayHours } from './scheduleDraft';
import { formatWeekdays } from './scheduleText';

const STATE_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed all day' },
];

interface DayHoursSheetProps {
  day: ScheduleDay;
  onApply: (weekdays: number[], hours: DayHours) => void;
  onClose: () => void;
}

export function DayHoursSheet({ day, onApply, onClose }: DayHoursSheetProps): ReactElement {
  const { sheetRef, closeSheet } = useSheet();
  const [isOpen, setIsOpen] = useState(day.open !== null);
  const [times, setTimes] = useState({
    open: day.open ?? DEFAULT_HOURS.open,
    close: day.close ?? DEFAULT_HOURS.close,
  });
  const [copyWeekdays, setCopyWeekdays] = useState<number[]>([]);

  const dayName = getWeekdayName(day.weekday);
  const hours = isOpen ? times : CLOSED_ALL_DAY;
  const weekdays = WEEKDAYS.filter(weekday => weekday === day.weekday || copyWeekdays.includes(weekday));
  const { onCloseRequest, discardDialog } = useDiscardGuard({
    hasChanges: hours.open !== day.open || hours.close !== day.close || copyWeekdays.length > 0,
    title: `Discard changes to ${dayName}?`,
    message: 'These hours haven’t been set yet.',
    onDiscard: closeSheet,
  });

  function applyHours(): void {
    onApply(weekdays, hours);
    closeSheet();
  }

  return (
    <BottomSheet
      ref={sheetRef}
      title={dayName}
      footer={
        <Button
          label={`Set ${formatWeekdays(weekdays)}`}
          isDisabled={isOpen && times.open === times.close}
          onPress={applyHours}
        />
      }
      onClose={onClose}
      onCloseRequest={onCloseRequest}
    >
      <SegmentedControl
        accessibilityLabel={`${dayName} is`}
        options={STATE_OPTIONS}
        value={isOpen ? 'open' : 'closed'}
        onChange={state => setIsOpen(state === 'open')}
      />
      {isOpen && <OpenHoursFields weekday={day.weekday} times={times} onChange={setTimes} />}
      <SectionLabel>Copy to other days</SectionLabel>
      <WeekdayChips selectedWeekdays={copyWeekdays} fixedWeekday={day.weekday} onChange={setCopyWeekdays} />
      {discardDialog}
    </BottomSheet>
  );
}
