import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../ui/FieldError';
import { IconNote, NOTE_LINE_HEIGHT } from '../../ui/IconNote';
import { TimeField } from '../../ui/TimeField';
import { TimePicker } from '../../ui/TimePicker';
import { SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useHasNarrowRows } from '../../ui/useHasNarrowRows';
import { useLayout } from '../../ui/useLayout';
import { describeOvernight } from './scheduleText';

const FIELD_LABELS = { open: 'Opens', close: 'Closes' };
const FIELD_NAMES = ['open', 'close'] as const;

type FieldName = keyof typeof FIELD_LABELS;

interface OpenHoursFieldsProps {
  weekday: number;
  times: Record<FieldName, string>;
  onChange: (times: Record<FieldName, string>) => void;
}

export function OpenHoursFields({ weekday, times, onChange }: OpenHoursFieldsProps): ReactElement {
  const [activeField, setActiveField] = useState<FieldName>('open');
  const hasEqualTimes = times.open === times.close;
  const overnightNote = describeOvernight(weekday, times.open, times.close);
  useAnnouncement(overnightNote);

  // The height of the note or the error is reserved, so that the wheels do not move during a scroll.
  const noteLineCount = useHasNarrowRows() ? 2 : 1;
  const noteHeight = SPACING.control + noteLineCount * NOTE_LINE_HEIGHT * useLayout().fontScale;

  return (
    <View>
      <View style={styles.fields}>
        {FIELD_NAMES.map(field => (
          <TimeField
            key={field}
            label={FIELD_LABELS[field]}
            time={times[field]}
            isActive={field === activeField}
            isInvalid={field === activeField && hasEqualTimes}
            onPress={() => setActiveField(field)}
          />
        ))}
      </View>
      <View style={{ minHeight: noteHeight }}>
        <FieldError message={hasEqualTimes ? 'Opening and closing times can’t be the same.' : null} />
        {overnightNote && <IconNote icon={Moon}>{overnightNote}</IconNote>}
      </View>
      <TimePicker
        key={activeField}
        accessibilityLabel={FIELD_LABELS[activeField]}
        time={times[activeField]}
        onChange={time => onChange({ ...times, [activeField]: time })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.control },
});
