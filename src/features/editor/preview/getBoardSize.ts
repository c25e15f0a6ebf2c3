import type { Orientation } from '../../../domain/menu';
import { BOARD_ASPECT_RATIO, SPACING } from '../../../ui/tokens';
import type { EditorPanel } from '../EditorState';

const MIN_BOARD_HEIGHT = 120;
const TALL_PORTRAIT_HEIGHT = 352;

/** Relative to the landscape height. It exceeds `TALL_PORTRAIT_HEIGHT` only on a tablet. */
const TALL_PORTRAIT_SCALE = 1.5;

/** The height that the header, the playback bar and the panel need around the board, by open panel. */
const RESERVED_HEIGHTS: Record<EditorPanel['kind'], number> = {
  pages: 420,
  item: 296,
  pageSettings: 280,
  style: 420,
};

interface BoardSpace {
  panelKind: EditorPanel['kind'];
  orientation: Orientation;
  width: number;
  /** Between the status bar and the keyboard. */
  height: number;
}

/** A portrait board is as high as a landscape one, except in the Style panel. */
export function getBoardSize({ panelKind, orientation, width, height }: BoardSpace): {
  width: number;
  height: number;
} {
  const margin = panelKind === 'item' ? SPACING.margin : SPACING.group;
  const landscapeHeight = (width - 2 * margin) / BOARD_ASPECT_RATIO;
  const isTall = orientation === 'portrait' && panelKind === 'style';
  const preferredHeight = isTall
    ? Math.max(TALL_PORTRAIT_HEIGHT, landscapeHeight * TALL_PORTRAIT_SCALE)
    : landscapeHeight;
  const boardHeight = Math.min(
    preferredHeight,
    Math.max(MIN_BOARD_HEIGHT, height - RESERVED_HEIGHTS[panelKind]),
  );
  const aspectRatio = orientation === 'portrait' ? 1 / BOARD_ASPECT_RATIO : BOARD_ASPECT_RATIO;
  return { width: boardHeight * aspectRatio, height: boardHeight };
}
