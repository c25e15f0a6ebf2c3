import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../ui/FieldError';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { TimeField } from '../../ui/TimeField';
import { TimePicker } from '../../ui/TimePicker';
import { SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { describeOvernight } from './scheduleText';

const FIELD_LABELS = { open: 'Opens', close: 'Closes' };
const FIELD_NAMES = ['open', 'close'] as const;
const NOTE_ICON_SIZE = 16;

/** Reserved for the note or the error, so that the wheels do not move under the owner's finger. */
const NOTE_HEIGHT = 26;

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
      <View style={styles.noteArea}>
        <FieldError message={hasEqualTimes ? 'Opening and closing times can’t be the same.' : null} />
        {overnightNote && (
          <View style={styles.note}>
            <Icon icon={Moon} size={NOTE_ICON_SIZE} />
            <Text variant="footnote" style={styles.noteText}>
              {overnightNote}
            </Text>
          </View>
        )}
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
  noteArea: { minHeight: NOTE_HEIGHT },
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small, marginTop: SPACING.control },
  noteText: { flex: 1 },
});
