import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TimeField } from '../../../ui/TimeField';
import { SPACING } from '../../../ui/tokens';

export type TimeBound = 'start' | 'end';
export type TimeRange = Record<TimeBound, string>;

export const BOUND_LABELS: Record<TimeBound, string> = { start: 'From', end: 'Until' };

interface TimeRangeFieldsProps {
  range: TimeRange;
  activeBound?: TimeBound;
  onSelectBound: (bound: TimeBound) => void;
}

export function TimeRangeFields({ range, activeBound, onSelectBound }: TimeRangeFieldsProps): ReactElement {
  const isOvernight = range.end < range.start;
  return (
    <View style={styles.row}>
      {(['start', 'end'] as const).map(bound => (
        <TimeField
          key={bound}
          variant="headline"
          label={bound === 'end' && isOvernight ? `${BOUND_LABELS.end}, next day` : BOUND_LABELS[bound]}
          time={range[bound]}
          isActive={bound === activeBound}
          isInvalid={bound === activeBound && range.start === range.end}
          onPress={() => onSelectBound(bound)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.control } });
