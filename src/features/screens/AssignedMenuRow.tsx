import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Icon, ICON_SIZE } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useCurrentTime } from '../../ui/useCurrentTime';
import { useHasNarrowRows } from '../../ui/useHasNarrowRows';
import { useLayout } from '../../ui/useLayout';
import { MenuThumbnail } from '../menus/MenuThumbnail';
import type { ScreenStatus } from '../status/ScreenStatus';
import { describeLastPublish } from './screenText';

const THUMBNAIL_WIDTH_FRACTION = 0.32;
const MAX_THUMBNAIL_WIDTH = 140;

interface AssignedMenuRowProps {
  screen: ScreenStatus;
  onPress: () => void;
}

export function AssignedMenuRow({ screen, onPress }: AssignedMenuRowProps): ReactElement {
  const currentTime = useCurrentTime();
  const { contentWidth } = useLayout();
  const hasNarrowRows = useHasNarrowRows();
  const { assignedMenu, publishedMenu, isOutOfDate } = screen;
  if (!assignedMenu) {
    const subtitle = publishedMenu ? `The TV keeps playing ${publishedMenu.name}` : undefined;
    return <ListRow title="Menu" subtitle={subtitle} value="No menu" onPress={onPress} />;
  }

  const publishText =
    publishedMenu?.id === assignedMenu.id ? describeLastPublish(screen, currentTime) : 'Not published yet';
  const thumbnailWidth = Math.min(MAX_THUMBNAIL_WIDTH, Math.round(contentWidth * THUMBNAIL_WIDTH_FRACTION));
  return (
    <Touchable
      role="button"
      aria-label={['Change menu', assignedMenu.name, publishText, isOutOfDate && 'Out of date']
        .filter(Boolean)
        .join(', ')}
      feedback="dim"
      onPress={onPress}
      style={styles.row}
    >
      {!hasNarrowRows && <MenuThumbnail menuId={assignedMenu.id} width={thumbnailWidth} />}
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <Text variant="title3" numberOfLines={2} style={styles.name}>
            {assignedMenu.name}
          </Text>
          <Text variant="label" color="textSecondary">
            Change
          </Text>
          <Icon icon={ChevronRight} size={ICON_SIZE.small} color="textSecondary" />
        </View>
        <Text variant="footnote" color="textSecondary">
          {publishText}
        </Text>
        {isOutOfDate && <Badge label="Out of date" tone="warning" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.group, padding: SPACING.padding },
  text: { flex: 1, gap: SPACING.hairline },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.hairline },
  name: { flex: 1, marginRight: SPACING.small },
});
