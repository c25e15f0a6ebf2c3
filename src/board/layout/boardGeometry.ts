import type { Orientation } from '../../domain/menu';
import { insetEdges, type Rect } from './geometry';

export const BOARD_BOUNDS: Record<Orientation, Rect> = {
  landscape: { x: 0, y: 0, width: 1920, height: 1080 },
  portrait: { x: 0, y: 0, width: 1080, height: 1920 },
};

/** The box that holds all text. It lies inside the 5% safe area. */
export const TEXT_BOXES: Record<Orientation, Rect> = {
  landscape: { x: 112, y: 54, width: 1696, height: 972 },
  portrait: { x: 96, y: 96, width: 888, height: 1728 },
};

/** The text box of a page that sits on a panel beside its background photo. */
export const PANEL_TEXT_BOXES: Record<Orientation, Rect> = {
  landscape: { x: 130, y: 84, width: 940, height: 912 },
  portrait: { x: 110, y: 760, width: 860, height: 1050 },
};

const MIN_WIDE_BOX_WIDTH = 1400;
const FOOTER_HEIGHTS = { pageMarksOnly: 58, wideLegend: 76, narrowLegend: 104 };

export function isNarrowBox(box: Rect): boolean {
  return box.width < MIN_WIDE_BOX_WIDTH;
}

/** Returns the part of `body` above the footer. */
export function excludeFooter(body: Rect, box: Rect, hasLegend: boolean): Rect {
  const legendHeight = isNarrowBox(box) ? FOOTER_HEIGHTS.narrowLegend : FOOTER_HEIGHTS.wideLegend;
  return insetEdges(body, { bottom: hasLegend ? legendHeight : FOOTER_HEIGHTS.pageMarksOnly });
}
