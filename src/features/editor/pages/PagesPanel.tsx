import { memo, useState, type ReactElement } from 'react';
import { MAX_ITEMS_PER_PAGE } from '../../../domain/page';
import { ImportIntoPageSheet } from '../../import/ImportIntoPageSheet';
import { ITEM_LIMIT_MESSAGE } from '../../limitWording';
import { PublishSheet } from '../../publish/PublishSheet';
import { useEditorSession, useEditorState, usePageQuery } from '../EditorSessionContext';
import { EditorToolbar } from './EditorToolbar';
import { EmptyPage } from './EmptyPage';
import { ItemList } from './ItemList';
import { PageStrip } from './PageStrip';
import { PageSummary } from './PageSummary';

export const PagesPanel = memo(function PagesPanel(): ReactElement {
  const session = useEditorSession();
  const pageId = useEditorState(state => state.pageId);
  const itemIds = usePageQuery(pageId, page => page.items.map(item => item.id)) ?? [];
  const [openSheet, setOpenSheet] = useState<'import' | 'publish' | null>(null);

  function showSheet(sheet: 'import' | 'publish'): void {
    session.updateState({ isPlaying: false });
    setOpenSheet(sheet);
  }

  function startNewItem(): void {
    if (itemIds.length >= MAX_ITEMS_PER_PAGE) session.showNotice(ITEM_LIMIT_MESSAGE);
    else session.openPanel({ kind: 'item', itemId: null });
  }

  return (
    <>
      <PageStrip />
      <PageSummary pageId={pageId} />
      {itemIds.length > 0 ? (
        <ItemList key={pageId} pageId={pageId} itemIds={itemIds} onImport={() => showSheet('import')} />
      ) : (
        <EmptyPage pageId={pageId} onAddItem={startNewItem} onImport={() => showSheet('import')} />
      )}
      <EditorToolbar
        isPageEmpty={itemIds.length === 0}
        onAddItem={startNewItem}
        onPublish={() => showSheet('publish')}
      />
      {openSheet === 'import' && <ImportIntoPageSheet pageId={pageId} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'publish' && <PublishSheet menuId={session.menuId} onClose={() => setOpenSheet(null)} />}
    </>
  );
});
