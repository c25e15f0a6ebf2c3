import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScheduleDay } from '../../domain/schedule';
import { Icon, ICON_SIZE } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { getWeekdayName } from '../../ui/timeText';
import { Touchable } from '../../ui/Touchable';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/typography';
import { ScheduleBar } from './ScheduleBar';
import { formatDayHours, getShortWeekdayName } from './scheduleText';
import { getOpenSpan, type MinuteSpan } from './weekAxis';

export const DAY_COLUMN_WIDTH = 48;
export const CHEVRON_COLUMN_WIDTH = 20;
const ROW_HEIGHT = 46;

interface ScheduleRowProps {
  day: ScheduleDay;
  axis: MinuteSpan;
  trackWidth: number;
  isToday: boolean;
  is24HourClock: boolean;
  onPress: () => void;
}

export function ScheduleRow({
  day,
  axis,
  trackWidth,
  isToday,
  is24HourClock,
  onPress,
}: ScheduleRowProps): ReactElement {
  const styles = useStyles();
  const span = getOpenSpan(day);
  const hoursText = formatDayHours(day, is24HourClock);
  const otherDayColor = span ? 'textPrimary' : 'textSecondary';
  return (
    <Touchable
      role="button"
      aria-label={`${getWeekdayName(day.weekday)}, ${hoursText}${isToday ? ', today' : ''}`}
      feedback="dim"
      onPress={onPress}
      style={styles.row}
    >
      <Text
        variant="label"
        weight={isToday ? 'bold' : 'semibold'}
        color={isToday ? 'success' : otherDayColor}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.dayName}
      >
        {getShortWeekdayName(day.weekday)}
      </Text>
      <View style={{ width: trackWidth }}>
        {span ? (
          <ScheduleBar span={span} axis={axis} trackWidth={trackWidth} label={hoursText} isToday={isToday} />
        ) : (
          <Text
            variant="footnote"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.closedLabel}
          >
            {hoursText}
          </Text>
        )}
      </View>
      <View style={styles.chevron}>
        <Icon icon={ChevronRight} size={ICON_SIZE.small} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  dayName: { width: DAY_COLUMN_WIDTH },
  closedLabel: { alignSelf: 'center', backgroundColor: colors.surface },
  chevron: { width: CHEVRON_COLUMN_WIDTH, alignItems: 'flex-end' },
}));
