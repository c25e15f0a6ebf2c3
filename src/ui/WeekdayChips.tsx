import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WEEKDAYS } from '../domain/weekTime';
import { Chip } from './Chip';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { getWeekdayName } from './timeText';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from './tokens';
import { MAX_COMPACT_FONT_SCALE } from './typography';
import { useLayout } from './useLayout';

interface WeekdayChipsProps {
  selectedWeekdays: readonly number[];
  /** Receives the new selection, from Monday to Sunday. */
  onChange: (weekdays: number[]) => void;
  /** A day that keeps its position in the row but cannot be toggled. */
  fixedWeekday?: number;
}

export function WeekdayChips({ selectedWeekdays, onChange, fixedWeekday }: WeekdayChipsProps): ReactElement {
  const styles = useStyles();
  const { contentWidth, isWide } = useLayout();
  const isOneRow = contentWidth >= WEEKDAYS.length * TOUCH_TARGET_SIZE;

  function toggleWeekday(toggledWeekday: number): void {
    onChange(WEEKDAYS.filter(weekday => selectedWeekdays.includes(weekday) !== (weekday === toggledWeekday)));
  }

  return (
    <View style={isOneRow ? [styles.row, isWide && styles.wideRow] : styles.wrappedRows}>
      {WEEKDAYS.map(weekday => {
        const name = getWeekdayName(weekday);
        const label = name.slice(0, isWide ? 3 : 2);
        return weekday === fixedWeekday ? (
          <View key={weekday} aria-hidden style={[styles.fixedDay, isWide && styles.wideDay]}>
            <Text variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {label}
            </Text>
          </View>
        ) : (
          <Chip
            key={weekday}
            label={label}
            accessibilityLabel={name}
            isSelected={selectedWeekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            maxFontScale={MAX_COMPACT_FONT_SCALE}
            style={[styles.chip, isWide && styles.wideDay]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  wideRow: { gap: SPACING.control },
  wrappedRows: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.control },
  chip: { paddingHorizontal: SPACING.small },
  wideDay: { flex: 1 },
  fixedDay: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
  },
}));
