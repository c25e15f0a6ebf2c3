import { createCenteredRect, getCenter, getRight, type Point, type Rect } from './geometry';
import type { MeasuredPrice } from './measurePrice';
import type { PriceColumns, RowSpec } from './RowSpec';
import type { ShapedPrice } from './shapeItem';
import type { SoldOutBadge, TextBox } from './SlideLayout';
import { getLineBounds, positionText, positionTextByMiddle, wrapText, type TextBlock } from './textBlock';
import type { ShapedText } from './TextMeasurer';

/** Lengths in name sizes. */
const RULE_THICKNESS = 0.04;
const DASH_WIDTH = 0.4;
const SPAN_RULE_GAP = 0.25;

export interface PriceLayout {
  /** The horizontal extent of what is drawn. */
  bounds: Rect;
  texts: TextBox[];
  rules: Rect[];
  soldOutBadge: SoldOutBadge | null;
}

interface PricePosition extends Point {
  /** The line on which a badge or a dash is centered. */
  middleY: number;
}

/** Returns the center of a price cell, given the left edge of the price columns. */
export function getCellCenterX(columns: PriceColumns, left: number, cellIndex: number): number {
  return left + columns.contentWidth / 2 + cellIndex * columns.pitch;
}

function positionCells(
  cells: (ShapedText | null)[],
  columns: PriceColumns,
  position: PricePosition,
  { sizes }: RowSpec,
): Pick<PriceLayout, 'texts' | 'rules'> {
  const texts: TextBox[] = [];
  const rules: Rect[] = [];
  cells.forEach((cell, cellIndex) => {
    const x = getCellCenterX(columns, position.x, cellIndex);
    if (cell)
      texts.push(positionText(wrapText(cell, sizes.cellPrice), 'price', { x, y: position.y }, 'center'));
    else
      rules.push(
        createCenteredRect({ x, y: position.middleY }, DASH_WIDTH * sizes.base, RULE_THICKNESS * sizes.base),
      );
  });
  return { texts, rules };
}

/** Centers a price that applies to every size across the price columns, between two rules. */
function positionSpanningPrice(
  block: TextBlock,
  bounds: Rect,
  { sizes }: RowSpec,
): Pick<PriceLayout, 'texts' | 'rules'> {
  const text = positionText(block, 'price', { x: getCenter(bounds).x, y: bounds.y }, 'center');
  const width = (bounds.width - text.width) / 2 - SPAN_RULE_GAP * sizes.base;
  const rule = { y: getCenter(getLineBounds(text, 0)).y, width, height: RULE_THICKNESS * sizes.base };
  const rules = [bounds.x, getRight(bounds) - width].map(x => ({ ...rule, x }));
  return { texts: [text], rules: width >= DASH_WIDTH * sizes.base ? rules : [] };
}

/** Positions a measured price with its top left corner at `position`. */
export function positionPrice(
  price: ShapedPrice,
  measuredPrice: MeasuredPrice,
  position: PricePosition,
  spec: RowSpec,
): PriceLayout {
  const bounds = { x: position.x, y: position.y, width: measuredPrice.width, height: measuredPrice.height };
  const layout: PriceLayout = { bounds, texts: [], rules: [], soldOutBadge: null };

  if (price.kind === 'cells' && spec.priceColumns) {
    return { ...layout, ...positionCells(price.cells, spec.priceColumns, position, spec) };
  }
  if (!measuredPrice.text) return layout;
  if (price.kind === 'soldOut') {
    const center = { x: getCenter(bounds).x, y: position.middleY };
    const label = positionTextByMiddle(measuredPrice.text, 'soldOut', center, 'center');
    return {
      ...layout,
      soldOutBadge: { ...createCenteredRect(center, measuredPrice.width, measuredPrice.height), label },
    };
  }
  if (price.kind === 'single' && spec.priceColumns) {
    return { ...layout, ...positionSpanningPrice(measuredPrice.text, bounds, spec) };
  }
  const align = spec.arrangement === 'centered' ? 'center' : 'left';
  const x = align === 'center' ? getCenter(bounds).x : bounds.x;
  return { ...layout, texts: [positionText(measuredPrice.text, 'price', { x, y: bounds.y }, align)] };
}
