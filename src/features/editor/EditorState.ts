import type { MenuDocument } from '../../domain/menuDocument';
import type { PreviewSlide } from './preview/previewSlides';

export type EditorPanel =
  | { kind: 'pages' | 'style' }
  | { kind: 'pageSettings'; shouldFocusTitle: boolean }
  /** `itemId` is null for a new item. */
  | { kind: 'item'; itemId: string | null };

interface EditorNotice {
  id: number;
  message: string;
  /** Whether the notice describes the latest undo step, and offers to undo it. */
  isUndoable: boolean;
}

/** What the editor shows. The menu itself lives in the library. */
export interface EditorState {
  panel: EditorPanel;
  pageId: string;
  /** The previewed slide among the page's own. It can exceed the last index after an edit. */
  slideIndex: number;
  /** The slides of every page, as the preview last laid them out. */
  slides: PreviewSlide[];
  /** The item last opened in the form. The list scrolls to it, and the preview shows its slide. */
  activeItemId: string | null;
  isPlaying: boolean;
  isFullScreen: boolean;
  /** The menu that the preview draws in place of the stored one, while a field holds invalid text. */
  heldMenu: MenuDocument | null;
  notice: EditorNotice | null;
}
