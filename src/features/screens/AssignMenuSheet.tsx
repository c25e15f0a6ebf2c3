import Cast from 'lucide-react-native/icons/cast';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { sortByLastEdit } from '../../domain/sortByLastEdit';
import { useLibrary } from '../../store/LibraryContext';
import { useLibraryQuery } from '../../store/useLibraryQuery';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { SPACING } from '../../ui/tokens';
import { announceMessage } from '../../ui/useAnnouncement';
import { useLayout } from '../../ui/useLayout';
import { useSheet } from '../../ui/useSheet';
import { useNetworkStatus } from '../status/useNetworkStatus';
import { useScreenStatus } from '../status/useScreenStatuses';
import { MenuOption } from './MenuOption';

const COLUMN_COUNT = 2;
const WIDE_COLUMN_COUNT = 3;
const COLUMN_GAP = 14;
const INITIAL_ROW_COUNT = 4;
/** In viewports. Every mounted option renders a thumbnail. */
const WINDOW_SIZE = 3;

interface AssignMenuSheetProps {
  screenId: string;
  /** Runs after the sheet has closed. A successful publish assigns the menu. */
  onPublish: (menuId: string) => void;
  onClose: () => void;
}

export function AssignMenuSheet({ screenId, onPublish, onClose }: AssignMenuSheetProps): ReactElement {
  const library = useLibrary();
  const { sheetRef, closeSheet } = useSheet();
  const screen = useScreenStatus(screenId);
  const isPublishable = useNetworkStatus().isAvailable && screen?.isCompatible;
  const { contentWidth, isWide } = useLayout();
  const columnCount = isWide ? WIDE_COLUMN_COUNT : COLUMN_COUNT;
  const optionWidth = Math.floor((contentWidth - (columnCount - 1) * COLUMN_GAP) / columnCount);
  const menus = useLibraryQuery(queries =>
    sortByLastEdit(queries.listMenus()).map(({ id, name }) => ({ id, name })),
  );
  const [selectedMenu, setSelectedMenu] = useState(screen?.assignedMenu ?? menus[0] ?? null);

  function assignMenu(): void {
    library.updateScreen(screenId, { assignedMenuId: selectedMenu?.id ?? null });
    closeSheet(() => announceMessage(`Assigned ${selectedMenu?.name ?? 'no menu'}.`));
  }

  const footer =
    selectedMenu && isPublishable ? (
      <>
        <Button
          label={`Publish ${selectedMenu.name}`}
          variant="accent"
          icon={Cast}
          onPress={() => closeSheet(() => onPublish(selectedMenu.id))}
        />
        <Button label="Assign, publish later" variant="plain" onPress={assignMenu} />
      </>
    ) : (
      <Button label={`Assign ${selectedMenu?.name ?? 'no menu'}`} onPress={assignMenu} />
    );

  return (
    <BottomSheet
      ref={sheetRef}
      title={`Menu for ${screen?.name ?? 'this screen'}`}
      subtitle={
        !selectedMenu && screen?.publishedMenu
          ? `The TV keeps playing ${screen.publishedMenu.name}.`
          : undefined
      }
      isScrollable={false}
      footer={footer}
      contentStyle={styles.sheetContent}
      onClose={onClose}
    >
      <FlatList
        // A mounted list cannot change its number of columns.
        key={columnCount}
        data={[...menus, null].map(menu => ({ key: menu?.id ?? 'none', menu }))}
        numColumns={columnCount}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        columnWrapperStyle={styles.row}
        contentContainerStyle={styles.grid}
        alwaysBounceVertical={false}
        renderItem={({ item: { menu } }) => (
          <MenuOption
            menu={menu}
            width={optionWidth}
            isSelected={menu?.id === selectedMenu?.id}
            isPlaying={menu !== null && menu.id === screen?.publishedMenu?.id}
            onPress={() => setSelectedMenu(menu)}
          />
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The list takes over the sheet's padding, so that it does not clip the selection ring.
  sheetContent: { paddingHorizontal: 0, paddingTop: 0 },
  grid: { paddingHorizontal: SPACING.margin, paddingTop: SPACING.padding },
  row: { gap: COLUMN_GAP, paddingBottom: SPACING.padding },
});
