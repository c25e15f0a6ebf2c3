import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getScheduleState } from '../../domain/schedule';
import { Icon, ICON_SIZE } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useDeviceLocale } from '../../ui/useDeviceLocale';
import { useHasNarrowRows } from '../../ui/useHasNarrowRows';
import { describeClosedDays, describeCurrentState } from './scheduleText';
import { useDisplaySettings } from './useDisplaySettings';
import { useLocalTime } from './useLocalTime';
import { WeekSummary } from './WeekSummary';

const TITLE = 'Opening hours';

interface OpeningHoursRowProps {
  screenId: string;
  onPress: () => void;
}

export function OpeningHoursRow({ screenId, onPress }: OpeningHoursRowProps): ReactElement {
  const { schedule } = useDisplaySettings(screenId);
  const localTime = useLocalTime(schedule.timezone);
  const { is24HourClock } = useDeviceLocale();
  const hasNarrowRows = useHasNarrowRows();
  if (schedule.days.length === 0) return <ListRow title={TITLE} value="Always open" onPress={onPress} />;

  const isOpen = localTime && getScheduleState(schedule, localTime) === 'open';
  const stateText = localTime && describeCurrentState(schedule, localTime, is24HourClock);
  const closedDaysText = describeClosedDays(schedule.days);
  return (
    <Touchable
      role="button"
      aria-label={[TITLE, stateText, closedDaysText].filter(Boolean).join(', ')}
      feedback="dim"
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text weight="medium">{TITLE}</Text>
        {stateText && (
          <Text variant="footnote" color={isOpen ? 'success' : 'textPrimary'}>
            {stateText}
          </Text>
        )}
        <Text variant="footnote" color="textSecondary">
          {closedDaysText}
        </Text>
      </View>
      {!hasNarrowRows && <WeekSummary days={schedule.days} currentWeekday={localTime?.weekday} />}
      <Icon icon={ChevronRight} size={ICON_SIZE.small} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.control, padding: SPACING.padding },
  text: { flex: 1 },
});
