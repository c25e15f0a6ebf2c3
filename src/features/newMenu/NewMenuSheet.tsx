import { useState, type ReactElement } from 'react';
import { MAX_PAGES_PER_MENU } from '../../domain/menu';
import { useLibrary } from '../../store/LibraryContext';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { useSheet } from '../../ui/useSheet';
import { DiscardDialog } from '../../ui/DiscardDialog';
import { createExtraMenus } from '../import/extraMenus';
import { getReviewTitles } from '../import/getReviewTitles';
import { ImportFooter } from '../import/ImportFooter';
import { ImportReview } from '../import/ImportReview';
import { useImportFlow } from '../import/useImportFlow';
import { NewMenuFields } from './NewMenuFields';
import { useNewMenuForm, type NewMenuMode } from './useNewMenuForm';

interface NewMenuSheetProps {
  initialMode: NewMenuMode;
  onClose: () => void;
  /** Called after `onClose`. */
  onCreated: (menuId: string) => void;
}

/** Creates a menu that is blank, copied from a starter, or imported. */
export function NewMenuSheet({ initialMode, onClose, onCreated }: NewMenuSheetProps): ReactElement {
  const library = useLibrary();
  const flow = useImportFlow();
  const form = useNewMenuForm(initialMode, flow);
  const { sheetRef, closeSheet } = useSheet();
  const [discardingAction, setDiscardingAction] = useState<'close' | 'create' | null>(null);

  function createMenu(): void {
    closeSheet(() => {
      const menuId = library.createMenu(form.draft);
      if (flow.shouldKeepExtraPages) createExtraMenus(library, form.draft, form.extraPages);
      onCreated(menuId);
    });
  }

  function submitWithoutImport(): void {
    if (!form.validateName()) return;
    if (flow.source.isEdited) setDiscardingAction('create');
    else createMenu();
  }

  function startReview(): void {
    if (form.validateName()) flow.startReview();
  }

  const reviewPages = flow.result.pages
    .slice(0, MAX_PAGES_PER_MENU)
    .map((page, index) => ({ ...page, label: `Page ${index + 1}` }));
  const hasEnteredText = form.hasTypedName || flow.source.isEdited;
  return (
    <BottomSheet
      ref={sheetRef}
      {...(flow.isReviewing ? getReviewTitles(flow.result.pages) : { title: 'New menu' })}
      isFullHeight
      contentKey={flow.isReviewing ? 'review' : 'edit'}
      footer={
        form.mode === 'import' ? (
          <ImportFooter
            flow={flow}
            confirmLabel="Create menu"
            isConfirmEnabled={flow.itemCount > 0}
            onReview={startReview}
            onConfirm={createMenu}
          />
        ) : (
          <Button label="Create menu" onPress={submitWithoutImport} />
        )
      }
      onClose={onClose}
      onCloseRequest={hasEnteredText ? () => setDiscardingAction('close') : undefined}
    >
      {flow.isReviewing ? (
        <ImportReview flow={flow} pages={reviewPages} extraPages={form.extraPages} />
      ) : (
        <NewMenuFields form={form} flow={flow} />
      )}
      {discardingAction && (
        <DiscardDialog
          message={
            discardingAction === 'close'
              ? 'This menu hasn’t been created yet.'
              : 'The text under Paste or import won’t be part of this menu.'
          }
          onDiscard={discardingAction === 'close' ? closeSheet : createMenu}
          onClose={() => setDiscardingAction(null)}
        />
      )}
    </BottomSheet>
  );
}
