import { getBottom, type Rect } from './geometry';
import { getTextSizes, MIN_NAME_SIZE } from './getTextSizes';
import { positionItem } from './positionItem';
import { measureItem, type MeasuredItem } from './measureItem';
import { createStandaloneRowSpec, type RowSpec } from './RowSpec';
import { getListArea, type ShapedList } from './shapeList';
import type { ColumnLayout, ListLayout } from './SlideLayout';

export const CARD_TITLE_SCALE = 0.8;
const MAX_CARD_COUNT = 3;
const MAX_CARD_WIDTH = 900;
const GUTTER = 72;
const TOP_MARGIN = 12;
const MAX_NAME_SIZE = 50;
const MIN_UNWRAPPED_NAME_SIZE = 40;
const MAX_TEXT_SHARE = 0.42;

/** The space between a photo and its name, in name sizes. */
const PHOTO_TO_NAME_GAP = 0.6;

interface CardFit {
  spec: RowSpec;
  measuredItems: MeasuredItem[];
  textHeight: number;
}

function isEligibleForCards({ items, photoCount, context }: ShapedList): boolean {
  const hasSizes = items.some(({ price }) => price.kind === 'cells' || price.kind === 'sizeLine');
  return (
    context.orientation === 'landscape' &&
    items.length <= MAX_CARD_COUNT &&
    photoCount === items.length &&
    !hasSizes
  );
}

/** Returns the largest text that leaves the photos most of the height. Larger text scales may take more. */
function fitCards({ items, context }: ShapedList, width: number, height: number): CardFit | null {
  const { textScale } = context;
  for (let size = Math.round(MAX_NAME_SIZE * textScale); size >= MIN_NAME_SIZE * textScale; size--) {
    const spec = createStandaloneRowSpec('centered', getTextSizes(size, context), width);
    const measuredItems = items.map(item => measureItem(item, spec));
    const textHeight = Math.max(...measuredItems.map(measuredItem => measuredItem.height));
    const shouldUnwrap =
      size > MIN_UNWRAPPED_NAME_SIZE * textScale &&
      measuredItems.some(measuredItem => measuredItem.name.lineCount > 1);
    if (textHeight <= MAX_TEXT_SHARE * textScale * height && !shouldUnwrap)
      return { spec, measuredItems, textHeight };
  }
  return null;
}

function positionCard(measuredItem: MeasuredItem, { spec, textHeight }: CardFit, bounds: Rect): ColumnLayout {
  const textTop = getBottom(bounds) - textHeight;
  // Giving every card the full text height puts the prices on one line.
  const priceGap = textHeight - measuredItem.height;
  const item = positionItem(measuredItem, spec, { x: bounds.x, y: textTop }, priceGap);
  const { imageId } = measuredItem.item;
  const photoHeight = textTop - PHOTO_TO_NAME_GAP * spec.sizes.base - bounds.y;
  const photo = imageId ? { ...bounds, height: photoHeight, imageId } : null;
  return { bounds, priceLabels: [], items: [{ ...item, bounds, photo }], rowGaps: [] };
}

/** Lays out up to three items as photos with text below. Returns null if the page does not suit cards. */
export function layoutCards(list: ShapedList): ListLayout | null {
  if (!isEligibleForCards(list)) return null;
  const { items } = list;
  const area = getListArea(list, CARD_TITLE_SCALE);
  const guttersWidth = GUTTER * (items.length - 1);
  const width = Math.min(MAX_CARD_WIDTH, (area.width - guttersWidth) / items.length);
  const fit = fitCards(list, width, area.height);
  if (!fit) return null;

  const left = area.x + (area.width - guttersWidth - width * items.length) / 2;
  const columns = fit.measuredItems.map((measuredItem, index) => {
    const x = left + index * (width + GUTTER);
    return positionCard(measuredItem, fit, {
      x,
      y: area.y + TOP_MARGIN,
      width,
      height: area.height - TOP_MARGIN,
    });
  });
  return { kind: 'cards', nameSize: fit.spec.sizes.base, isCentered: true, area, columns, gutters: [] };
}
