import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { MAX_ITEMS_PER_PAGE } from '../../../domain/page';
import { useLibrary } from '../../../store/LibraryContext';
import { useHaptics } from '../../../ui/useHaptics';
import { useObservable } from '../../../services/useObservable';
import { ITEM_LIMIT_MESSAGE } from '../../limitWording';
import { useEditorSession } from '../EditorSessionContext';
import { EMPTY_NAME_MESSAGE } from '../fields/fieldRules';
import { useFieldEditor, type FormFields } from '../fields/useFieldEditor';
import { createItemModel, hasItemDetails, type ItemModel, type ItemModelState } from './createItemModel';

export interface ItemFormActions {
  finishItem: () => void;
  addNextItem: () => void;
  deleteItem: () => void;
}

interface ItemFormController {
  model: ItemModel;
  state: ItemModelState;
  form: FormFields;
  /** Keeps its identity between keystrokes. */
  actions: ItemFormActions;
  nameInputRef: RefObject<TextInput | null>;
}

/** "Add next item" replaces the model and keeps the inputs mounted, so the keyboard stays open. */
export function useItemForm(pageId: string, initialItemId: string | null): ItemFormController {
  const library = useLibrary();
  const session = useEditorSession();
  const { menuId } = session;
  const triggerHaptic = useHaptics();
  const form = useFieldEditor();
  const { editor } = form;
  const nameInputRef = useRef<TextInput>(null);
  const [model, setModel] = useState(() =>
    createItemModel(library, { menuId, pageId, itemId: initialItemId }),
  );
  const state = useObservable(model);

  useEffect(() => model.observePhoto(), [model]);

  useEffect(() => {
    if (state.itemId !== null) session.updateState({ activeItemId: state.itemId });
  }, [session, state.itemId]);

  const actions = useMemo((): ItemFormActions => {
    function requestName(): void {
      editor.setMessage({ fieldKey: 'name', kind: 'invalid', text: EMPTY_NAME_MESSAGE });
      nameInputRef.current?.focus();
    }

    return {
      finishItem() {
        editor.finishEdit();
        const { itemId, fields } = model.getValue();
        if (itemId === null && hasItemDetails(fields)) requestName();
        else session.closePanel();
      },
      addNextItem() {
        editor.finishEdit();
        const { itemId } = model.getValue();
        const pageItems = model.listPageItems();
        if (itemId === null) return requestName();
        if (pageItems.length >= MAX_ITEMS_PER_PAGE) return session.showNotice(ITEM_LIMIT_MESSAGE);

        const index = pageItems.findIndex(item => item.id === itemId) + 1;
        editor.setMessage(null);
        setModel(createItemModel(library, { menuId, pageId, itemId: null, index }));
        triggerHaptic('lightImpact');
        nameInputRef.current?.focus();
      },
      deleteItem() {
        editor.finishEdit();
        editor.setMessage(null);
        session.closePanel();
        const { itemId, fields } = model.getValue();
        if (itemId === null) return;
        library.deleteItem(menuId, itemId);
        session.showNotice(`Deleted ${fields.name}.`, { isUndoable: true });
      },
    };
  }, [editor, library, menuId, model, pageId, session, triggerHaptic]);

  return { model, state, form, actions, nameInputRef };
}
