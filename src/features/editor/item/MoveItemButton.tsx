import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { memo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { MAX_ITEMS_PER_PAGE } from '../../../domain/page';
import { useLibrary } from '../../../store/LibraryContext';
import { useLibraryQuery } from '../../../store/useLibraryQuery';
import { BottomSheet } from '../../../ui/BottomSheet';
import { Button } from '../../../ui/Button';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { SPACING } from '../../../ui/tokens';
import { useSheet } from '../../../ui/useSheet';
import { formatCount } from '../../../ui/wording';
import { ITEM_LIMIT_MESSAGE } from '../../limitWording';
import { useEditorSession } from '../EditorSessionContext';
import { getPageName } from '../getPageName';

interface MoveItemButtonProps {
  pageId: string;
  itemId: string;
}

/** Renders nothing in a menu of one page. */
export const MoveItemButton = memo(function MoveItemButton({
  pageId,
  itemId,
}: MoveItemButtonProps): ReactElement | null {
  const library = useLibrary();
  const session = useEditorSession();
  const { sheetRef, closeSheet } = useSheet();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const otherPages = useLibraryQuery(queries =>
    (queries.getMenu(session.menuId)?.pages ?? [])
      .filter(page => page.id !== pageId)
      .map(page => ({ id: page.id, name: getPageName(page), itemCount: page.items.length })),
  );
  if (otherPages.length === 0) return null;

  function moveItem(page: { id: string; name: string }): void {
    session.closePanel();
    library.moveItem(session.menuId, itemId, page.id);
    session.showNotice(`Moved to ${page.name}.`, { isUndoable: true });
  }

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon={ArrowRightLeft}
        label="Move to another page"
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
        style={styles.button}
      />
      {isSheetOpen && (
        <BottomSheet ref={sheetRef} title="Move to" onClose={() => setIsSheetOpen(false)}>
          <ListGroup>
            {otherPages.map(page =>
              page.itemCount < MAX_ITEMS_PER_PAGE ? (
                <ListRow
                  key={page.id}
                  title={page.name}
                  value={formatCount(page.itemCount, 'item')}
                  onPress={() => closeSheet(() => moveItem(page))}
                />
              ) : (
                <ListRow key={page.id} title={page.name} subtitle={ITEM_LIMIT_MESSAGE} value="Full" />
              ),
            )}
          </ListGroup>
        </BottomSheet>
      )}
    </>
  );
});

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginTop: SPACING.group } });
