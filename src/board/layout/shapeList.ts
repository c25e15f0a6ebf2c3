import { excludeFooter } from './boardGeometry';
import { findPriceLabels } from './findPriceLabels';
import { sumNumbers, type Rect } from './geometry';
import type { LayoutContext } from './LayoutContext';
import type { ItemArrangement } from './LayoutStyle';
import type { PageContent } from './PageContent';
import { shapeItem, type ShapedItem } from './shapeItem';
import type { ShapedText } from './TextMeasurer';

/** A page's items with the facts about them that hold at every size. */
export interface ShapedList {
  context: LayoutContext;
  page: PageContent;
  /** The box that holds all of the page's text. */
  box: Rect;
  items: ShapedItem[];
  arrangement: ItemArrangement;
  priceLabels: ShapedText[];
  /** The widths of the widest price and the widest price label, in em. */
  maxPriceWidth: number;
  maxPriceLabelWidth: number;
  /** The total heights of the names and of the descriptions when none wraps, in em. */
  unwrappedNamesHeight: number;
  unwrappedDescriptionsHeight: number;
  photoCount: number;
  descriptionCount: number;
  hasTags: boolean;
}

function measureMaxWidth(texts: (ShapedText | null)[]): number {
  return Math.max(0, ...texts.map(text => text?.breakLines(Infinity).width ?? 0));
}

function sumUnwrappedHeights(texts: (ShapedText | null)[]): number {
  return sumNumbers(texts.map(text => text?.breakLines(Infinity).height ?? 0));
}

function listPrices({ price }: ShapedItem): (ShapedText | null)[] {
  if (price.kind === 'cells') return price.cells;
  return price.kind === 'single' ? [price.text] : [];
}

function chooseArrangement(
  items: ShapedItem[],
  hasPriceColumns: boolean,
  context: LayoutContext,
): ItemArrangement {
  if (hasPriceColumns || items.some(item => item.imageId)) return 'priceLast';
  if (items.length === 1) return 'centered';
  const arrangement = context.style.getArrangement(items.length);
  // Prices before the names look misplaced when most of that column is empty.
  const sizeLineCount = items.filter(item => item.price.kind === 'sizeLine').length;
  return arrangement === 'priceFirst' && sizeLineCount >= items.length / 2 ? 'priceLast' : arrangement;
}

export function shapeList(
  page: PageContent,
  box: Rect,
  context: LayoutContext,
  { shouldTryPriceColumns }: { shouldTryPriceColumns: boolean },
): ShapedList {
  const labels = shouldTryPriceColumns ? findPriceLabels(page.items) : [];
  const items = page.items.map((item, itemIndex) => shapeItem(item, itemIndex, labels, context));
  const priceLabels = labels.map(label => context.measurer.shapeText(label, context.style.fonts.label));
  return {
    context,
    page,
    box,
    items,
    arrangement: chooseArrangement(items, labels.length > 0, context),
    priceLabels,
    maxPriceWidth: measureMaxWidth(items.flatMap(listPrices)),
    maxPriceLabelWidth: measureMaxWidth(priceLabels),
    unwrappedNamesHeight: sumUnwrappedHeights(items.map(item => item.name)),
    unwrappedDescriptionsHeight: sumUnwrappedHeights(items.map(item => item.description)),
    photoCount: items.filter(item => item.imageId).length,
    descriptionCount: items.filter(item => item.description).length,
    hasTags: items.some(item => item.tags.length > 0),
  };
}

/** Returns the area between the header and the footer. */
export function getListArea({ page, box, context, hasTags }: ShapedList, titleScale: number): Rect {
  return excludeFooter(context.style.getBody({ box, title: page.title, titleScale }), box, hasTags);
}
