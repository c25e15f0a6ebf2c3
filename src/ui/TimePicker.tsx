import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatTimeOfDay, MINUTES_PER_HOUR, parseTimeOfDay } from '../domain/weekTime';
import { PickerWheel, type WheelOption } from './PickerWheel';
import { WHEEL_ROW_HEIGHT } from './PickerWheelRow';
import { createThemedStyles } from './theme';
import { HOURS_PER_HALF_DAY } from './timeText';
import { RADIUS } from './tokens';
import { useDeviceLocale } from './useDeviceLocale';

function createOptions(count: number, formatLabel: (value: number) => string): WheelOption[] {
  return Array.from({ length: count }, (_, value) => ({ value, label: formatLabel(value) }));
}

const formatTwoDigits = (value: number): string => String(value).padStart(2, '0');

const HOURS_PER_DAY = 2 * HOURS_PER_HALF_DAY;
const FULL_DAY_HOURS = createOptions(HOURS_PER_DAY, formatTwoDigits);
const HALF_DAY_HOURS = createOptions(HOURS_PER_HALF_DAY, hour => String(hour || HOURS_PER_HALF_DAY));
const MINUTES = createOptions(MINUTES_PER_HOUR, formatTwoDigits);
/** Each value is the period's first hour. */
const PERIODS = [
  { value: 0, label: 'am' },
  { value: HOURS_PER_HALF_DAY, label: 'pm' },
];

interface TimePickerProps {
  /** Prefixes the wheels' labels: "Opens" gives "Opens hour" and "Opens minute". */
  accessibilityLabel: string;
  /** "HH:mm". */
  time: string;
  onChange: (time: string) => void;
}

export function TimePicker({ accessibilityLabel, time, onChange }: TimePickerProps): ReactElement {
  const styles = useStyles();
  const { is24HourClock } = useDeviceLocale();
  const minuteOfDay = parseTimeOfDay(time);
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const minute = minuteOfDay % MINUTES_PER_HOUR;
  const periodStart = is24HourClock || hour < HOURS_PER_HALF_DAY ? 0 : HOURS_PER_HALF_DAY;

  function changeTime(newHour: number, newMinute: number): void {
    onChange(formatTimeOfDay(newHour * MINUTES_PER_HOUR + newMinute));
  }

  /** On a 12-hour clock, passing 12 also switches between am and pm. */
  function stepHour(stepCount: number): void {
    changeTime((hour + (stepCount % HOURS_PER_DAY) + HOURS_PER_DAY) % HOURS_PER_DAY, minute);
  }

  return (
    <View style={styles.picker}>
      <View style={styles.selection} />
      <PickerWheel
        accessibilityLabel={`${accessibilityLabel} hour`}
        options={is24HourClock ? FULL_DAY_HOURS : HALF_DAY_HOURS}
        value={hour - periodStart}
        isCircular
        onChange={(_hour, stepCount) => stepHour(stepCount)}
      />
      <PickerWheel
        accessibilityLabel={`${accessibilityLabel} minute`}
        options={MINUTES}
        value={minute}
        isCircular
        onChange={newMinute => changeTime(hour, newMinute)}
      />
      {!is24HourClock && (
        <PickerWheel
          accessibilityLabel={`${accessibilityLabel} am or pm`}
          options={PERIODS}
          value={periodStart}
          onChange={newPeriodStart => changeTime(newPeriodStart + hour - periodStart, minute)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  picker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  selection: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: WHEEL_ROW_HEIGHT,
    borderRadius: RADIUS.field,
    backgroundColor: colors.fill,
  },
}));
