import { useId, useState, type ReactElement } from 'react';
import { countItems } from '../../domain/import/importResult';
import { planPageImport, type PageImportPlan } from '../../domain/import/planPageImport';
import { findPage } from '../../domain/menuDocument';
import { useLibrary } from '../../store/LibraryContext';
import { Banner } from '../../ui/Banner';
import { BottomSheet } from '../../ui/BottomSheet';
import { announceMessage } from '../../ui/useAnnouncement';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { useSheet } from '../../ui/useSheet';
import { formatCount } from '../../ui/wording';
import { ITEM_LIMIT_TITLE } from '../limitWording';
import { createExtraMenus, groupExtraPages } from './extraMenus';
import { getReviewTitles } from './getReviewTitles';
import { ImportFooter } from './ImportFooter';
import { ImportReview } from './ImportReview';
import { ImportSourceEditor } from './ImportSourceEditor';
import type { LabeledPage } from './ReviewPage';
import { useImportFlow } from './useImportFlow';

interface ImportIntoPageSheetProps {
  pageId: string;
  onClose: () => void;
}

function labelPages({ title, items, newPages }: PageImportPlan): LabeledPage[] {
  const targetPages = items.length > 0 ? [{ title, items, label: 'This page' }] : [];
  return [...targetPages, ...newPages.map(page => ({ ...page, label: 'New page' }))];
}

/** Imports items into a page. Further sections, and items that do not fit, become the pages after it. */
export function ImportIntoPageSheet({ pageId, onClose }: ImportIntoPageSheetProps): ReactElement | null {
  const library = useLibrary();
  const flow = useImportFlow();
  const { sheetRef, closeSheet } = useSheet();
  const undoGroup = useId();
  const { onCloseRequest, discardDialog } = useDiscardGuard({
    hasChanges: flow.source.isEdited,
    message: 'The items haven’t been added yet.',
    onDiscard: closeSheet,
  });
  // Nothing else can edit the menu while this modal sheet is open.
  const [menu] = useState(() => library.listMenus().find(candidate => findPage(candidate, pageId)));
  const page = menu && findPage(menu, pageId);
  if (!menu || !page) return null;

  const [firstPage] = flow.result.pages;
  const target = { pageTitle: page.title, itemCount: page.items.length, pageCount: menu.pages.length };
  const plan = planPageImport(flow.result.pages, target);
  const pages = labelPages(plan);
  const keptExtraPages = flow.shouldKeepExtraPages ? plan.extraPages : [];
  const addedItemCount = countItems([...pages, ...groupExtraPages(keptExtraPages).flat()]);
  const overflowCount = (firstPage?.items.length ?? 0) - plan.items.length;
  const isHeadingUnused =
    plan.items.length > 0 &&
    Boolean(firstPage?.title) &&
    firstPage?.title.toLowerCase() !== plan.title.toLowerCase();

  const addItems = (): void => {
    library.updatePage(menu.id, pageId, { title: plan.title }, { undoGroup });
    library.addItems(menu.id, pageId, plan.items, { undoGroup });
    library.addPages(menu.id, plan.newPages, { undoGroup, index: menu.pages.indexOf(page) + 1 });
    createExtraMenus(library, menu, keptExtraPages);
    announceMessage(`${formatCount(addedItemCount, 'item')} added`);
  };

  return (
    <BottomSheet
      ref={sheetRef}
      {...(flow.isReviewing
        ? getReviewTitles(flow.result.pages)
        : { title: 'Paste or import', subtitle: `Adds items to ${page.title || 'this page'}` })}
      isFullHeight
      contentKey={flow.isReviewing ? 'review' : 'edit'}
      footer={
        <ImportFooter
          flow={flow}
          confirmLabel={`Add ${formatCount(addedItemCount, 'item')}`}
          isConfirmEnabled={addedItemCount > 0}
          onReview={flow.startReview}
          onConfirm={() => closeSheet(addItems)}
        />
      }
      onClose={onClose}
      onCloseRequest={onCloseRequest}
    >
      {flow.isReviewing ? (
        <ImportReview flow={flow} pages={pages} extraPages={plan.extraPages}>
          {overflowCount > 0 && (
            <Banner
              title={ITEM_LIMIT_TITLE}
              message={`This page has no room for the last ${formatCount(overflowCount, 'item')}.`}
            />
          )}
          {isHeadingUnused && (
            <Banner
              title={`This page stays “${plan.title}”`}
              message={`The items under “${firstPage?.title}” are added to it.`}
            />
          )}
        </ImportReview>
      ) : (
        <ImportSourceEditor flow={flow} />
      )}
      {discardDialog}
    </BottomSheet>
  );
}
