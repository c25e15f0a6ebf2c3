import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useMenuStatus } from '../status/useMenuStatus';
import { MenuCardBoard } from './MenuCardBoard';
import { MenuCardButtons } from './MenuCardButtons';
import type { MenuCardProps } from './MenuCardProps';
import { MenuMetadata } from './MenuMetadata';
import { MenuStatusLine } from './MenuStatusLine';

export const MenuCard = memo(function MenuCard(props: MenuCardProps): ReactElement {
  const { menu, width, onOpen } = props;
  const status = useMenuStatus(menu.id);
  return (
    <View style={[styles.card, { width }]}>
      <MenuCardBoard {...props} />
      <Pressable accessible={false} tabIndex={-1} style={styles.details} onPress={() => onOpen(menu.id)}>
        <Text role="heading" variant="title3" numberOfLines={1}>
          {menu.name}
        </Text>
        <MenuMetadata menu={menu} isCompact />
        <MenuStatusLine status={status} />
      </Pressable>
      <MenuCardButtons {...props} isOutOfDate={status.isOutOfDate} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.control, marginTop: SPACING.section },
  // Growing keeps the buttons of a row level when only one of its cards has a badge.
  details: { flexGrow: 1, gap: SPACING.hairline, paddingVertical: SPACING.hairline },
});
