import { memo, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import type { TimeWindow } from '../../../domain/timeWindow';
import { WEEKDAYS } from '../../../domain/weekTime';
import { FieldError } from '../../../ui/FieldError';
import { Switch } from '../../../ui/Switch';
import { WeekdayChips } from '../../../ui/WeekdayChips';
import { SettingRow } from './SettingRow';
import { TimeRangeFields, type TimeBound } from './TimeRangeFields';
import { TimeRangeSheet } from './TimeRangeSheet';
import type { UpdatePage } from './UpdatePage';

const DEFAULT_TIME_WINDOW: TimeWindow = { weekdays: [...WEEKDAYS], start: '11:00', end: '15:00' };

interface TimeWindowSettingProps {
  timeWindow: TimeWindow | null;
  updatePage: UpdatePage;
}

export const TimeWindowSetting = memo(function TimeWindowSetting({
  timeWindow,
  updatePage,
}: TimeWindowSettingProps): ReactElement {
  const [lastTimeWindow, setLastTimeWindow] = useState(DEFAULT_TIME_WINDOW);
  const [editedBound, setEditedBound] = useState<TimeBound | null>(null);
  const [hasWeekdayError, setHasWeekdayError] = useState(false);

  function toggleTimeWindow(isOn: boolean): void {
    if (timeWindow) setLastTimeWindow(timeWindow);
    setHasWeekdayError(false);
    updatePage({ timeWindow: isOn ? lastTimeWindow : null });
  }

  return (
    <>
      <SettingRow label="Only at certain times">
        <Switch
          accessibilityLabel="Only at certain times"
          isOn={timeWindow !== null}
          onChange={toggleTimeWindow}
        />
      </SettingRow>
      {timeWindow && (
        <>
          <TimeRangeFields
            range={timeWindow}
            onSelectBound={bound => {
              Keyboard.dismiss();
              setEditedBound(bound);
            }}
          />
          <View>
            <WeekdayChips
              selectedWeekdays={timeWindow.weekdays}
              onChange={weekdays => {
                setHasWeekdayError(weekdays.length === 0);
                if (weekdays.length > 0) updatePage({ timeWindow: { ...timeWindow, weekdays } });
              }}
            />
            <FieldError message={hasWeekdayError ? 'Keep at least one day.' : null} />
          </View>
          {editedBound && (
            <TimeRangeSheet
              initialRange={timeWindow}
              initialBound={editedBound}
              onSave={({ start, end }) => updatePage({ timeWindow: { ...timeWindow, start, end } })}
              onClose={() => setEditedBound(null)}
            />
          )}
        </>
      )}
    </>
  );
});
