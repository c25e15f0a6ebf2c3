import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { StatusDot } from '../../ui/StatusDot';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useCurrentTime } from '../../ui/useCurrentTime';
import { useLayout } from '../../ui/useLayout';
import { ScreenThumbnail } from '../publish/ScreenThumbnail';
import type { ScreenStatus } from '../status/ScreenStatus';
import { describeLastPublish, getScreenBadge, getStateLabel } from './screenText';

const ROW_HEIGHT = 120;
const MIN_TEXT_WIDTH = 150;

interface ScreenRowProps {
  screen: ScreenStatus;
  onPress: () => void;
}

export function ScreenRow({ screen, onPress }: ScreenRowProps): ReactElement {
  const { contentWidth, isLargeText, isNarrow } = useLayout();
  const menuName = screen.assignedMenu?.name ?? 'No menu';
  const stateLabel = getStateLabel(screen);
  const stateSuffix = stateLabel ? ` · ${stateLabel}` : '';
  const publishText = describeLastPublish(screen, useCurrentTime());
  const badge = getScreenBadge(screen);
  const isOnline = screen.connection === 'online';
  const sideThumbnailWidth = Math.min(contentWidth / 2, contentWidth - MIN_TEXT_WIDTH - SPACING.padding);

  return (
    <Touchable
      role="button"
      aria-label={[screen.name, isOnline && 'online', menuName + stateSuffix, publishText, badge?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={isLargeText ? styles.stack : [styles.row, !isNarrow && styles.tallRow]}
    >
      <ScreenThumbnail screen={screen} width={isLargeText ? contentWidth : Math.floor(sideThumbnailWidth)} />
      <View style={[styles.text, !isLargeText && styles.sideText]}>
        <View style={styles.nameRow}>
          <Text variant="title3" numberOfLines={1} style={styles.name}>
            {screen.name}
          </Text>
          <StatusDot isOnline={isOnline} />
        </View>
        <View style={styles.stateRow}>
          <Text variant="callout" weight="medium" numberOfLines={1} style={styles.name}>
            {menuName}
          </Text>
          <Text variant="callout" weight="medium" style={styles.state}>
            {stateSuffix}
          </Text>
        </View>
        <Text variant="footnote" color="textSecondary">
          {publishText}
        </Text>
        {badge && (
          <View style={styles.badge}>
            <Badge {...badge} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.padding,
    paddingVertical: SPACING.small,
  },
  tallRow: { minHeight: ROW_HEIGHT },
  stack: { gap: SPACING.group, paddingVertical: SPACING.control },
  text: { gap: SPACING.hairline },
  sideText: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.control },
  stateRow: { flexDirection: 'row' },
  state: { flexShrink: 0 },
  name: { flexShrink: 1 },
  badge: { marginTop: SPACING.tiny },
});
