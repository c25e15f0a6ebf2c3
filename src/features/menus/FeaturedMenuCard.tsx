import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useLayout } from '../../ui/useLayout';
import { useMenuStatus } from '../status/useMenuStatus';
import { MenuCardBoard } from './MenuCardBoard';
import { MenuCardButtons } from './MenuCardButtons';
import type { MenuCardProps } from './MenuCardProps';
import { MenuMetadata } from './MenuMetadata';
import { MenuStatusLine } from './MenuStatusLine';

const STATUS_LINE_HEIGHT = 22;

/** Moves the overflow button's dots, which are narrower than its touch target, to the board's edge. */
const OVERFLOW_BUTTON_OFFSET = -10;

export const FeaturedMenuCard = memo(function FeaturedMenuCard(props: MenuCardProps): ReactElement {
  const { menu, onOpen } = props;
  const status = useMenuStatus(menu.id);
  const { isLargeText } = useLayout();
  return (
    <View style={styles.card}>
      <View style={styles.status}>
        <MenuStatusLine status={status} />
      </View>
      <MenuCardBoard {...props} />
      <View style={[styles.footer, !isLargeText && styles.footerRow]}>
        <Pressable accessible={false} tabIndex={-1} style={styles.details} onPress={() => onOpen(menu.id)}>
          <Text role="heading" variant="title2" numberOfLines={1}>
            {menu.name}
          </Text>
          <MenuMetadata menu={menu} />
        </Pressable>
        <MenuCardButtons {...props} isOutOfDate={status.isOutOfDate} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.control },
  status: { minHeight: STATUS_LINE_HEIGHT, justifyContent: 'center', marginBottom: SPACING.hairline },
  footer: { gap: SPACING.control, marginTop: SPACING.control },
  footerRow: { flexDirection: 'row', alignItems: 'center', marginEnd: OVERFLOW_BUTTON_OFFSET },
  details: { flexGrow: 1, flexShrink: 1 },
});
