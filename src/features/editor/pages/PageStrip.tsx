import Plus from 'lucide-react-native/icons/plus';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_PAGES_PER_MENU } from '../../../domain/menu';
import { useLibrary } from '../../../store/LibraryContext';
import { useLibraryQuery } from '../../../store/useLibraryQuery';
import { IconButton } from '../../../ui/IconButton';
import { SortableList, type SortableRow } from '../../../ui/SortableList';
import { SPACING } from '../../../ui/tokens';
import { PAGE_LIMIT_MESSAGE } from '../../limitWording';
import { useEditorSession, useEditorState } from '../EditorSessionContext';
import { PageChip } from './PageChip';

function renderPageChip(row: SortableRow): ReactElement {
  return <PageChip {...row} />;
}

export const PageStrip = memo(function PageStrip(): ReactElement {
  const library = useLibrary();
  const session = useEditorSession();
  const { menuId } = session;
  // A new title changes the chip's width, so the strip scrolls again when the page settings close.
  const visiblePageId = useEditorState(state => (state.panel.kind === 'pageSettings' ? null : state.pageId));
  const pageIds = useLibraryQuery(queries => queries.getMenu(menuId)?.pages.map(page => page.id) ?? []);
  const movePage = useCallback(
    (pageId: string, index: number) => library.movePage(menuId, pageId, index),
    [library, menuId],
  );

  function addPage(): void {
    if (pageIds.length >= MAX_PAGES_PER_MENU) return session.showNotice(PAGE_LIMIT_MESSAGE);
    const [pageId = ''] = library.addPages(menuId, [{ title: '', items: [] }]);
    session.showSlide(pageId);
    session.openPanel({ kind: 'pageSettings', shouldFocusTitle: true });
  }

  return (
    <View style={styles.strip}>
      <SortableList
        direction="horizontal"
        ids={pageIds}
        visibleId={visiblePageId}
        initialRowCount={MAX_PAGES_PER_MENU}
        renderRow={renderPageChip}
        onMove={movePage}
        contentStyle={styles.chips}
      />
      <IconButton icon={Plus} accessibilityLabel="Add page" background="fill" onPress={addPage} />
    </View>
  );
});

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingTop: SPACING.group,
    paddingRight: SPACING.margin,
  },
  chips: { paddingLeft: SPACING.group },
});
