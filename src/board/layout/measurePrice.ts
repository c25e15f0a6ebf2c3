import type { Size } from './geometry';
import { MIN_SMALL_TEXT_SIZE } from './getTextSizes';
import { CENTERED_PRICE_GAP, MIN_NAME_WIDTH, NAME_TO_PRICE_GAP, type RowSpec } from './RowSpec';
import type { ShapedItem } from './shapeItem';
import { wrapText, type TextBlock } from './textBlock';
import type { ShapedText } from './TextMeasurer';

/** The space around the label of a sold-out badge, in label sizes. */
const SOLD_OUT_PADDING_X = 0.5;
const SOLD_OUT_PADDING_Y = 0.1;

/** A price, a line of sizes, the price cells or the sold-out badge. */
export interface MeasuredPrice extends Size {
  /** Null for a row of price cells that are all empty. */
  text: TextBlock | null;
  placement: 'leading' | 'trailing' | 'below';
}

/** Puts a price that is `width` wide on the name's line if the name keeps enough space. */
function choosePlacement(
  width: number,
  item: ShapedItem,
  spec: RowSpec,
  textWidth: number,
): MeasuredPrice['placement'] {
  if (spec.isPriceBelow) return 'below';
  if (spec.leadingPriceWidth > 0 && width <= spec.leadingPriceWidth) return 'leading';
  const { base, name } = spec.sizes;
  const unwrappedWidth = item.name.breakLines(Infinity).width * name;
  const nameWidth =
    spec.arrangement === 'centered'
      ? unwrappedWidth + CENTERED_PRICE_GAP * base
      : Math.min(unwrappedWidth, MIN_NAME_WIDTH * base) + NAME_TO_PRICE_GAP * base;
  return nameWidth + width <= textWidth ? 'trailing' : 'below';
}

/** Every price in the price columns has the same size, so any one of them gives the row's height. */
function measurePriceCells(anyPrice: ShapedText | null, { sizes, priceColumns }: RowSpec): MeasuredPrice {
  const text = anyPrice && wrapText(anyPrice, sizes.cellPrice);
  return { text, width: priceColumns?.width ?? 0, height: text?.height ?? 0, placement: 'trailing' };
}

function measureSinglePrice(
  price: ShapedText,
  item: ShapedItem,
  spec: RowSpec,
  textWidth: number,
): MeasuredPrice {
  if (spec.priceColumns) return measurePriceCells(price, spec);
  const text = wrapText(price, spec.sizes.price, textWidth);
  return {
    text,
    width: text.width,
    height: text.height,
    placement: choosePlacement(text.width, item, spec, textWidth),
  };
}

/** Shrinks the badge to fit a column of leading prices, unless it would become too small to read. */
function getSoldOutSize(label: ShapedText, { sizes, leadingPriceWidth }: RowSpec): number {
  const fittedSize = Math.floor(
    leadingPriceWidth / (label.breakLines(Infinity).width + 2 * SOLD_OUT_PADDING_X),
  );
  return fittedSize >= MIN_SMALL_TEXT_SIZE ? Math.min(sizes.soldOut, fittedSize) : sizes.soldOut;
}

function measureSoldOutBadge(
  label: ShapedText,
  item: ShapedItem,
  spec: RowSpec,
  textWidth: number,
): MeasuredPrice {
  const fontSize = getSoldOutSize(label, spec);
  const padding = 2 * SOLD_OUT_PADDING_X * fontSize;
  const text = wrapText(label, fontSize, textWidth - padding);
  const width = text.width + padding;
  const height = text.height + 2 * SOLD_OUT_PADDING_Y * fontSize;
  return { text, width, height, placement: choosePlacement(width, item, spec, textWidth) };
}

function measureSizeLine(line: ShapedText, spec: RowSpec, textWidth: number): MeasuredPrice {
  const text = wrapText(line, spec.sizes.sizeLine, textWidth);
  return { text, width: text.width, height: text.height, placement: 'below' };
}

export function measurePrice(item: ShapedItem, spec: RowSpec, textWidth: number): MeasuredPrice | null {
  const { price } = item;
  switch (price.kind) {
    case 'none':
      return null;
    case 'single':
      return measureSinglePrice(price.text, item, spec, textWidth);
    case 'soldOut':
      return measureSoldOutBadge(price.text, item, spec, textWidth);
    case 'sizeLine':
      return measureSizeLine(price.text, spec, textWidth);
    case 'cells':
      return measurePriceCells(price.cells.find(cell => cell !== null) ?? null, spec);
  }
}
