import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScheduleDay } from '../../domain/schedule';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { getWeekdayName } from '../../ui/timeText';
import { SPACING } from '../../ui/tokens';
import { listWeekDays } from './scheduleDraft';
import { getAxisFraction, getOpenSpan, getWeekAxis } from './weekAxis';

const BAR_WIDTH = 14;
const BAR_RADIUS = 5;
const AREA_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;

interface WeekSummaryProps {
  days: ScheduleDay[];
  currentWeekday: number | undefined;
}

/** The week as seven small vertical bars. Decorative: the text beside it states the hours. */
export function WeekSummary({ days, currentWeekday }: WeekSummaryProps): ReactElement {
  const styles = useStyles();
  const axis = getWeekAxis(days);
  const getY = (minute: number): number => getAxisFraction(axis, minute) * AREA_HEIGHT;
  return (
    <View aria-hidden style={styles.summary}>
      {listWeekDays(days).map(day => {
        const span = getOpenSpan(day);
        const isToday = day.weekday === currentWeekday;
        const position = span && { top: getY(span.start), height: getY(span.end) - getY(span.start) };
        return (
          <View key={day.weekday}>
            <View style={styles.area}>
              <View
                style={position ? [styles.bar, isToday && styles.todayBar, position] : styles.closedMark}
              />
            </View>
            <Text
              variant="caption"
              color={isToday ? 'success' : 'textSecondary'}
              align="center"
              allowFontScaling={false}
            >
              {getWeekdayName(day.weekday).charAt(0)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: { flexDirection: 'row', gap: SPACING.small },
  area: { width: BAR_WIDTH, height: AREA_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  bar: {
    position: 'absolute',
    width: BAR_WIDTH,
    minHeight: MIN_BAR_HEIGHT,
    borderRadius: BAR_RADIUS,
    backgroundColor: colors.successSubtle,
  },
  todayBar: { backgroundColor: colors.success },
  closedMark: { width: SPACING.control, height: 1, backgroundColor: colors.borderStrong },
}));
