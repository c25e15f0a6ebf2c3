import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLibrary } from '../../../store/LibraryContext';
import { Button } from '../../../ui/Button';
import { SortableList, type SortableRow } from '../../../ui/SortableList';
import { SPACING } from '../../../ui/tokens';
import { useEditorSession, useEditorState } from '../EditorSessionContext';
import { ItemRow } from './ItemRow';

/** Fills the list on a tall phone. The other rows mount after the editor has opened. */
const INITIAL_ROW_COUNT = 7;

interface ItemListProps {
  pageId: string;
  itemIds: string[];
  onImport: () => void;
}

/** Each row reads its own item, so an edit of one item re-renders neither the list nor another row. */
export function ItemList({ pageId, itemIds, onImport }: ItemListProps): ReactElement {
  const library = useLibrary();
  const { menuId } = useEditorSession();
  const visibleItemId = useEditorState(state => (state.panel.kind === 'pages' ? state.activeItemId : null));
  const renderRow = useCallback((row: SortableRow) => <ItemRow pageId={pageId} {...row} />, [pageId]);
  const moveItem = useCallback(
    (itemId: string, index: number) => library.moveItem(menuId, itemId, pageId, index),
    [library, menuId, pageId],
  );
  return (
    <SortableList
      ids={itemIds}
      visibleId={visibleItemId}
      initialRowCount={INITIAL_ROW_COUNT}
      renderRow={renderRow}
      onMove={moveItem}
      footer={
        <Button
          variant="plain"
          size="small"
          icon={ClipboardPaste}
          label="Paste a list"
          onPress={onImport}
          style={styles.importButton}
        />
      }
      contentStyle={styles.rows}
    />
  );
}

const styles = StyleSheet.create({
  rows: { paddingBottom: SPACING.control },
  importButton: { alignSelf: 'center', marginTop: SPACING.small },
});
