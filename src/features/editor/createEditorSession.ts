import isEqual from 'fast-deep-equal';
import { findPage, type MenuDocument } from '../../domain/menuDocument';
import { createObservable, type Observable } from '../../services/createObservable';
import type { Library } from '../../store/Library';
import type { PhotoImporter } from '../photos/createPhotoImporter';
import type { EditorPanel, EditorState } from './EditorState';
import { findAdjacentSlide } from './preview/previewSlides';

/** One visit to the editor. It lives outside React so that each component subscribes to what it shows. */
export interface EditorSession extends Observable<EditorState> {
  menuId: string;
  photoImporter: PhotoImporter;
  /** Follows changes of the menu until the returned function is called. */
  observeMenu(): () => void;
  updateState(changes: Partial<EditorState>): void;
  showSlide(pageId: string, slideIndex?: number): void;
  /** Shows the next or the previous slide, and wraps around. */
  stepSlide(offset: 1 | -1): void;
  openPanel(panel: EditorPanel): void;
  closePanel(): void;
  showNotice(message: string, options?: { isUndoable: boolean }): void;
  /** Runs `editMenu` without changing the preview, until the returned function is called or another edit. */
  holdPreview(editMenu: () => void): () => void;
  /** Undoes or redoes one step and shows the page that it changed. */
  restoreStep(direction: 'undo' | 'redo'): void;
}

function findChangedPageId(previousMenu: MenuDocument, menu: MenuDocument): string | undefined {
  return menu.pages.find(page => !isEqual({ ...findPage(previousMenu, page.id), order: page.order }, page))
    ?.id;
}

export function createEditorSession(
  library: Library,
  menuId: string,
  photoImporter: PhotoImporter,
): EditorSession {
  let knownMenu = library.getMenu(menuId);
  let noticeCount = 0;
  const { getValue, setValue, subscribe } = createObservable<EditorState>({
    panel: { kind: 'pages' },
    pageId: knownMenu?.pages[0]?.id ?? '',
    slideIndex: 0,
    slides: [],
    activeItemId: null,
    isPlaying: false,
    isFullScreen: false,
    heldMenu: null,
    notice: null,
  });

  function updateState(changes: Partial<EditorState>): void {
    setValue({ ...getValue(), ...changes });
  }

  function showSlide(pageId: string, slideIndex = 0): void {
    updateState({ pageId, slideIndex, activeItemId: null });
  }

  function closePanel(): void {
    updateState({ panel: { kind: 'pages' } });
  }

  function handleLibraryChange(): void {
    const previousMenu = knownMenu;
    knownMenu = library.getMenu(menuId);
    if (!knownMenu || !previousMenu || knownMenu === previousMenu) return;

    const { pageId, notice, panel } = getValue();
    // After another edit, a notice's Undo would undo that edit instead.
    updateState({ isPlaying: false, heldMenu: null, notice: notice?.isUndoable ? null : notice });
    if (findPage(knownMenu, pageId)) return;

    const deletedIndex = findPage(previousMenu, pageId)?.order ?? 0;
    showSlide((knownMenu.pages[deletedIndex] ?? knownMenu.pages.at(-1))?.id ?? '');
    if (panel.kind !== 'style') closePanel();
  }

  return {
    menuId,
    photoImporter,
    getValue,
    subscribe,
    updateState,
    showSlide,
    closePanel,
    stepSlide(offset) {
      const slide = findAdjacentSlide(getValue(), offset);
      if (slide) showSlide(slide.pageId, slide.indexInPage);
    },
    observeMenu: () => library.subscribe(handleLibraryChange),
    openPanel: panel => updateState({ panel, isPlaying: false, notice: null }),
    showNotice: (message, options) =>
      updateState({ notice: { id: ++noticeCount, message, isUndoable: options?.isUndoable ?? false } }),
    holdPreview(editMenu) {
      const heldMenu = library.getMenu(menuId) ?? null;
      editMenu();
      updateState({ heldMenu });
      return () => updateState({ heldMenu: null });
    },
    restoreStep(direction) {
      const previousMenu = library.getMenu(menuId);
      if (direction === 'undo') library.undoEdit(menuId);
      else library.redoEdit(menuId);

      const menu = library.getMenu(menuId);
      const changedPageId = previousMenu && menu && findChangedPageId(previousMenu, menu);
      if (changedPageId && changedPageId !== getValue().pageId) showSlide(changedPageId);
    },
  };
}
