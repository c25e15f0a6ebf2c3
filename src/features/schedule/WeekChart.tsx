import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScheduleDay } from '../../domain/schedule';
import { formatTimeOfDay, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../domain/weekTime';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { formatShortClockTime } from '../../ui/timeText';
import { SPACING } from '../../ui/tokens';
import { useDeviceLocale } from '../../ui/useDeviceLocale';
import { useLayout } from '../../ui/useLayout';
import { CHEVRON_COLUMN_WIDTH, DAY_COLUMN_WIDTH, ScheduleRow } from './ScheduleRow';
import { getAxisFraction, getWeekAxis, type MinuteSpan } from './weekAxis';

const AXIS_HEIGHT = 20;
const TICK_WIDTH = 60;
const MIN_TICK_SPACING = 46;
const TICK_INTERVAL = 6 * MINUTES_PER_HOUR;
const TIME_NAMES: Record<string, string> = { '00:00': 'Midnight', '12:00': 'Noon' };

/** Returns a tick every six hours, or every twelve where their labels would touch. */
function listTickMinutes(axis: MinuteSpan, trackWidth: number): number[] {
  const isCrowded = (TICK_INTERVAL / (axis.end - axis.start)) * trackWidth < MIN_TICK_SPACING;
  const interval = isCrowded ? 2 * TICK_INTERVAL : TICK_INTERVAL;
  const minutes = Array.from({ length: Math.floor(axis.end / interval) + 1 }, (_, index) => index * interval);
  return minutes.filter(minute => minute >= axis.start);
}

function formatTick(minute: number, is24HourClock: boolean): string {
  const time = formatTimeOfDay(minute % MINUTES_PER_DAY);
  return is24HourClock ? time : (TIME_NAMES[time] ?? formatShortClockTime(time, false));
}

interface WeekChartProps {
  days: ScheduleDay[];
  currentWeekday: number | undefined;
  onPressDay: (day: ScheduleDay) => void;
}

export function WeekChart({ days, currentWeekday, onPressDay }: WeekChartProps): ReactElement {
  const styles = useStyles();
  const { is24HourClock } = useDeviceLocale();
  const trackWidth = useLayout().contentWidth - 2 * SPACING.padding - DAY_COLUMN_WIDTH - CHEVRON_COLUMN_WIDTH;
  const axis = getWeekAxis(days);
  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {listTickMinutes(axis, trackWidth).map(minute => (
          <View key={minute} style={[styles.tick, { left: getAxisFraction(axis, minute) * trackWidth }]}>
            <Text variant="caption" color="textSecondary" allowFontScaling={false}>
              {formatTick(minute, is24HourClock)}
            </Text>
            <View style={styles.gridLine} />
          </View>
        ))}
      </View>
      {days.map(day => (
        <ScheduleRow
          key={day.weekday}
          day={day}
          axis={axis}
          trackWidth={trackWidth}
          isToday={day.weekday === currentWeekday}
          is24HourClock={is24HourClock}
          onPress={() => onPressDay(day)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: { marginHorizontal: SPACING.padding, marginVertical: SPACING.group, paddingTop: AXIS_HEIGHT },
  axis: { position: 'absolute', top: 0, bottom: 0, left: DAY_COLUMN_WIDTH - TICK_WIDTH / 2 },
  tick: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TICK_WIDTH,
    alignItems: 'center',
    gap: SPACING.tiny,
  },
  gridLine: { flex: 1, width: 1, backgroundColor: colors.border },
}));
