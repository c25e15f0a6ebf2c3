import { PANEL_TEXT_BOXES, TEXT_BOXES } from './boardGeometry';
import type { ListFit } from './findBestFit';
import { fitList, fitOversizedList } from './fitList';
import type { Rect } from './geometry';
import { CARD_TITLE_SCALE, layoutCards } from './layoutCards';
import type { LayoutContext } from './LayoutContext';
import { narrowColumns } from './narrowColumns';
import type { PageContent } from './PageContent';
import { positionList } from './positionList';
import { shapeList, type ShapedList } from './shapeList';
import type { ListLayout } from './SlideLayout';

const MIN_PANEL_NAME_SIZE = 36;

interface ItemsLayout {
  box: Rect;
  isOnPanel: boolean;
  titleScale: number;
  /** One list for each slide. */
  lists: ListLayout[];
}

function layoutRows(fit: ListFit): ItemsLayout {
  return {
    box: fit.list.box,
    isOnPanel: false,
    titleScale: fit.grid.titleScale,
    lists: positionList(narrowColumns(fit)),
  };
}

/** A short page with a background photo goes on a panel, which leaves the photo's subject in view. */
function tryLayoutPanel(list: ShapedList): ItemsLayout | null {
  const { orientation, textScale } = list.context;
  const fit = fitList({ ...list, box: PANEL_TEXT_BOXES[orientation] }, 1);
  if (!fit || fit.grid.nameSize < MIN_PANEL_NAME_SIZE * textScale) return null;
  return { ...layoutRows(fit), isOnPanel: true };
}

function tryLayoutCards(list: ShapedList): ItemsLayout | null {
  const cards = layoutCards(list);
  return cards && { box: list.box, isOnPanel: false, titleScale: CARD_TITLE_SCALE, lists: [cards] };
}

/** Lays out a page's items in the first form that suits them. The page must have an item. */
export function layoutItems(page: PageContent, context: LayoutContext): ItemsLayout {
  const list = shapeList(page, TEXT_BOXES[context.orientation], context, { shouldTryPriceColumns: true });
  const photoLayout = page.backgroundImageId ? tryLayoutPanel(list) : tryLayoutCards(list);
  return photoLayout ?? layoutRows(fitList(list, page.items.length) ?? fitOversizedList(list));
}
