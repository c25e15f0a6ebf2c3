import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ViewToken } from 'react-native';
import type { MenuDocument } from '../../domain/menuDocument';
import { useTabBarPadding } from '../../ui/TabBar';
import { SPACING } from '../../ui/tokens';
import { useLayout } from '../../ui/useLayout';
import { PreviewPreloader } from '../editor/preview/PreviewPreloader';
import { FeaturedMenuCard } from './FeaturedMenuCard';
import { MenuCard } from './MenuCard';
import type { MenuCardProps } from './MenuCardProps';

const COLUMN_GAP = 14;
const MIN_THREE_COLUMN_WIDTH = 540;

/** The rows that show under the featured card on a phone. */
const INITIAL_ROW_COUNT = 2;

/** Keeps one viewport of cards mounted above the visible ones, and one below. */
const WINDOW_SIZE = 3;

/** Cards that only pass by during a scroll are not preloaded. */
const VIEWABILITY_CONFIG = { minimumViewTime: 300, itemVisiblePercentThreshold: 10 };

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
  const [viewableMenuIds, setViewableMenuIds] = useState<string[]>([]);
  const updateViewableMenuIds = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<MenuDocument>[] }) =>
      setViewableMenuIds(viewableItems.map(({ item }) => item.id)),
    [],
  );
  const preloadedMenus = menus.filter(menu => menu === featuredMenu || viewableMenuIds.includes(menu.id));

  // A menu that was just edited, renamed or duplicated moves to the top, so the list follows it.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [featuredMenu?.id]);

  return (
    <>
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
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={updateViewableMenuIds}
        columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
      {preloadedMenus.map(menu => (
        <PreviewPreloader key={menu.id} menu={menu} />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.margin, paddingTop: SPACING.tiny },
  row: { gap: COLUMN_GAP },
});
