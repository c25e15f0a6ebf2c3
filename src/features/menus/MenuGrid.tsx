import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { MenuDocument } from '../../domain/menuDocument';
import { useTabBarPadding } from '../../ui/TabBar';
import { SPACING } from '../../ui/tokens';
import { useLayout } from '../../ui/useLayout';
import { FeaturedMenuCard } from './FeaturedMenuCard';
import { MenuCard } from './MenuCard';
import type { MenuCardProps } from './MenuCardProps';

const COLUMN_GAP = 14;
const MIN_THREE_COLUMN_WIDTH = 540;

/** The rows that show under the featured card on a phone. */
const INITIAL_ROW_COUNT = 2;

/** Keeps one viewport of cards mounted above the visible ones, and one below. */
const WINDOW_SIZE = 3;

interface MenuGridProps extends Pick<MenuCardProps, 'onOpen' | 'onShowSheet'> {
  /** The first is featured. */
  menus: MenuDocument[];
}

export const MenuGrid = memo(function MenuGrid({ menus, ...callbacks }: MenuGridProps): ReactElement {
  const listRef = useRef<FlatList<MenuDocument>>(null);
  const paddingBottom = useTabBarPadding();
  const { contentWidth, isLargeText } = useLayout();
  const regularColumnCount = contentWidth >= MIN_THREE_COLUMN_WIDTH ? 3 : 2;
  const columnCount = isLargeText ? 1 : regularColumnCount;
  const cardWidth = (contentWidth - COLUMN_GAP * (columnCount - 1)) / columnCount;
  const [featuredMenu] = menus;
  const otherMenus = useMemo(() => menus.slice(1), [menus]);

  // A menu that was just edited, renamed or duplicated moves to the top, so the list follows it.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [featuredMenu?.id]);

  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      ref={listRef}
      data={otherMenus}
      numColumns={columnCount}
      keyExtractor={menu => menu.id}
      renderItem={({ item }) => <MenuCard menu={item} width={cardWidth} {...callbacks} />}
      ListHeaderComponent={
        featuredMenu && (
          <FeaturedMenuCard key={featuredMenu.id} menu={featuredMenu} width={contentWidth} {...callbacks} />
        )
      }
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.margin, paddingTop: SPACING.tiny },
  row: { gap: COLUMN_GAP },
});
