import type { ReactElement } from 'react';
import { FieldOutline } from './FieldOutline';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { formatClockTime } from './timeText';
import { CONTROL_HEIGHT, RADIUS, SPACING } from './tokens';
import { Touchable } from './Touchable';
import { MAX_COMPACT_FONT_SCALE } from './typography';
import { useDeviceLocale } from './useDeviceLocale';

interface TimeFieldProps {
  label: string;
  /** "HH:mm". */
  time: string;
  onPress: () => void;
  /** Whether the time picker is editing this field. */
  isActive?: boolean;
  isInvalid?: boolean;
  variant?: 'title2' | 'headline';
}

/** Shows a time that a `TimePicker` edits. Fields in a row share its width. */
export function TimeField({
  label,
  time,
  onPress,
  isActive = false,
  isInvalid = false,
  variant = 'title2',
}: TimeFieldProps): ReactElement {
  const styles = useStyles();
  const timeText = formatClockTime(time, useDeviceLocale().is24HourClock);
  return (
    <Touchable
      role="button"
      aria-label={`${label}, ${timeText}`}
      aria-expanded={isActive}
      onPress={onPress}
      style={styles.box}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text
        variant={variant}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {timeText}
      </Text>
      <FieldOutline isFocused={isActive} isInvalid={isInvalid} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.padding,
    paddingVertical: SPACING.control,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
}));
