import { useState, type ReactElement } from 'react';
import type { ScheduleDay } from '../../domain/schedule';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Switch } from '../../ui/Switch';
import { ClosedModeField } from './ClosedModeField';
import { DayHoursSheet } from './DayHoursSheet';
import { applyDayHours, type ScheduleDraft } from './scheduleDraft';
import { TimezoneSheet } from './TimezoneSheet';
import { getTimezoneCity } from './timezones';
import { useLocalTime } from './useLocalTime';
import { WeekChart } from './WeekChart';

const SWITCH_LABEL = 'Open and close automatically';

interface ScheduleFormProps {
  draft: ScheduleDraft;
  menuId: string | undefined;
  onChange: (draft: ScheduleDraft) => void;
}

export function ScheduleForm({ draft, menuId, onChange }: ScheduleFormProps): ReactElement {
  const localTime = useLocalTime(draft.timezone);
  const [editedDay, setEditedDay] = useState<ScheduleDay | null>(null);
  const [isChoosingTimezone, setIsChoosingTimezone] = useState(false);
  const changeDraft = (changes: Partial<ScheduleDraft>): void => onChange({ ...draft, ...changes });

  return (
    <>
      <ListGroup>
        <ListRow
          title={SWITCH_LABEL}
          trailing={
            <Switch
              accessibilityLabel={SWITCH_LABEL}
              isOn={draft.isEnabled}
              onChange={isEnabled => changeDraft({ isEnabled })}
            />
          }
        />
        {draft.isEnabled ? (
          <WeekChart days={draft.days} currentWeekday={localTime?.weekday} onPressDay={setEditedDay} />
        ) : (
          <ListRow title="Always open" subtitle="The TV shows its menu whenever it’s on." />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          title="Time zone"
          subtitle={localTime ? undefined : 'This phone can’t tell the time there. The TV still follows it.'}
          value={getTimezoneCity(draft.timezone)}
          onPress={() => setIsChoosingTimezone(true)}
        />
      </ListGroup>
      {draft.isEnabled && (
        <ClosedModeField
          closedMode={draft.closedMode}
          menuId={menuId}
          onChange={closedMode => changeDraft({ closedMode })}
        />
      )}
      {editedDay && (
        <DayHoursSheet
          day={editedDay}
          onApply={(weekdays, hours) => changeDraft({ days: applyDayHours(draft.days, weekdays, hours) })}
          onClose={() => setEditedDay(null)}
        />
      )}
      {isChoosingTimezone && (
        <TimezoneSheet
          timezone={draft.timezone}
          onSelect={timezone => changeDraft({ timezone })}
          onClose={() => setIsChoosingTimezone(false)}
        />
      )}
    </>
  );
}
