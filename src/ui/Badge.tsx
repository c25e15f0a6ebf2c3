import ArrowUp from 'lucide-react-native/icons/arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';

const BADGE_HEIGHT = 22;
const BADGE_ICON_SIZE = 13;

const TONES = {
  warning: { icon: ArrowUp, background: 'accentSubtle', content: 'accentText' },
  error: { icon: TriangleAlert, background: 'dangerSubtle', content: 'danger' },
} as const;

interface BadgeProps {
  label: string;
  tone: keyof typeof TONES;
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  const colors = useColors();
  const { icon, background, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={BADGE_ICON_SIZE} strokeWidth={2.4} color={content} />
      <Text variant="caption" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: BADGE_HEIGHT,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingLeft: SPACING.small,
    paddingRight: SPACING.control,
    borderRadius: RADIUS.badge,
  },
  label: { flexShrink: 1 },
});
