import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MINUTES_PER_DAY } from '../../domain/weekTime';
import { Icon, ICON_SIZE } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/typography';
import { useLayout } from '../../ui/useLayout';
import { positionBarLabel } from './positionBarLabel';
import { getAxisFraction, type MinuteSpan } from './weekAxis';

const BAR_HEIGHT = 38;
const BAR_RADIUS = 11;
const MIN_BAR_WIDTH = 6;
const MIN_MOON_WIDTH = 16;

interface ScheduleBarProps {
  span: MinuteSpan;
  axis: MinuteSpan;
  trackWidth: number;
  label: string;
  isToday: boolean;
}

/** One day's opening hours on the axis. */
export function ScheduleBar({ span, axis, trackWidth, label, isToday }: ScheduleBarProps): ReactElement {
  const styles = useStyles();
  const { compactFontScale } = useLayout();
  const getX = (minute: number): number => getAxisFraction(axis, minute) * trackWidth;

  const left = getX(span.start);
  const width = Math.max(MIN_BAR_WIDTH, getX(span.end) - left);
  const overnightWidth = Math.max(0, getX(span.end) - getX(MINUTES_PER_DAY));
  const { lines, isInside, position } = positionBarLabel(
    label,
    { trackWidth, left, width, overnightWidth },
    compactFontScale,
  );

  return (
    <View style={styles.track}>
      <View style={[styles.bar, isToday && styles.todayBar, { left, width }]}>
        <View style={[styles.overnight, { width: overnightWidth }]}>
          {overnightWidth >= MIN_MOON_WIDTH && <Icon icon={Moon} size={ICON_SIZE.tiny} color="onPrimary" />}
        </View>
      </View>
      <Text
        variant="footnote"
        weight="semibold"
        color={isToday && isInside ? 'onStatus' : 'textPrimary'}
        numberOfLines={lines.length}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.label, !isInside && styles.outsideLabel, position]}
      >
        {lines.join('\n')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { height: BAR_HEIGHT, justifyContent: 'center' },
  bar: {
    height: BAR_HEIGHT,
    alignItems: 'flex-end',
    overflow: 'hidden',
    borderRadius: BAR_RADIUS,
    backgroundColor: colors.successSubtle,
  },
  todayBar: { backgroundColor: colors.success },
  overnight: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primary },
  label: { position: 'absolute' },
  outsideLabel: { backgroundColor: colors.surface },
}));
