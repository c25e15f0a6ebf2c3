import { PANEL_TEXT_BOXES, TEXT_BOXES } from './boardGeometry';
import type { ListFit } from './findBestFit';
import { fitList, fitOversizedList } from './fitList';
import type { Rect } from './geometry';
import { CARD_TITLE_SCALE, layoutCards } from './layoutCards';
import type { LayoutContext } from './LayoutContext';
import type { PageContent } from './PageContent';
import { placeList } from './placeList';
import { shapeList, type ShapedList } from './shapeList';
import type { ListLayout } from './SlideLayout';

const MIN_PANEL_NAME_SIZE = 36;

export interface ItemsLayout {
  box: Rect;
  isOnPanel: boolean;
  titleScale: number;
  /** One list for each slide. */
  lists: ListLayout[];
}

function placeRows(list: ShapedList, fit: ListFit): ItemsLayout {
  return { box: list.box, isOnPanel: false, titleScale: fit.grid.titleScale, lists: placeList(list, fit) };
}

/** A short page with a background photo goes on a panel, which leaves the photo's subject in view. */
function tryPanel(page: PageContent, context: LayoutContext): ItemsLayout | null {
  const list = shapeList(page, PANEL_TEXT_BOXES[context.orientation], context, true);
  const fit = fitList(list, 1);
  if (!fit || fit.grid.nameSize < MIN_PANEL_NAME_SIZE * context.textScale) return null;
  return { ...placeRows(list, fit), isOnPanel: true };
}

function tryCards(list: ShapedList): ItemsLayout | null {
  const cards = layoutCards(list);
  return cards && { box: list.box, isOnPanel: false, titleScale: CARD_TITLE_SCALE, lists: [cards] };
}

function tryRows(list: ShapedList): ItemsLayout | null {
  const fit = fitList(list, list.items.length);
  return fit && placeRows(list, fit);
}

/** Writes sizes out on a line, for prices too wide to stand in columns beside the names. */
function layoutWithoutPriceColumns(page: PageContent, box: Rect, context: LayoutContext): ItemsLayout {
  const list = shapeList(page, box, context, false);
  return tryRows(list) ?? placeRows(list, fitOversizedList(list));
}

/** Lays out a page's items in the first form that suits them. The page must have an item. */
export function layoutItems(page: PageContent, context: LayoutContext): ItemsLayout {
  const box = TEXT_BOXES[context.orientation];
  const list = shapeList(page, box, context, true);
  const featuredLayout = page.backgroundImageId ? tryPanel(page, context) : tryCards(list);
  return featuredLayout ?? tryRows(list) ?? layoutWithoutPriceColumns(page, box, context);
}
