import { createCenteredRect, getCenter, getRight, type Point, type Rect } from './geometry';
import type { PricePlan } from './planPrice';
import type { PriceColumns, RowSpec } from './RowSpec';
import type { ShapedPrice } from './shapeItem';
import type { SoldOutBadge, TextBox } from './SlideLayout';
import { getLineBounds, placeText, placeTextByMiddle, wrapText, type TextBlock } from './textBlock';
import type { ShapedText } from './TextMeasurer';

/** Lengths in name sizes. */
const RULE_THICKNESS = 0.04;
const DASH_WIDTH = 0.4;
const SPAN_RULE_GAP = 0.25;

export interface PlacedPrice {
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

function placeCells(
  cells: (ShapedText | null)[],
  columns: PriceColumns,
  position: PricePosition,
  { sizes }: RowSpec,
): Pick<PlacedPrice, 'texts' | 'rules'> {
  const texts: TextBox[] = [];
  const rules: Rect[] = [];
  cells.forEach((cell, cellIndex) => {
    const x = getCellCenterX(columns, position.x, cellIndex);
    if (cell) texts.push(placeText(wrapText(cell, sizes.cellPrice), 'price', { x, y: position.y }, 'center'));
    else
      rules.push(
        createCenteredRect({ x, y: position.middleY }, DASH_WIDTH * sizes.base, RULE_THICKNESS * sizes.base),
      );
  });
  return { texts, rules };
}

/** Centers a price that applies to every size across the price columns, between two rules. */
function placeSpanningPrice(
  block: TextBlock,
  bounds: Rect,
  { sizes }: RowSpec,
): Pick<PlacedPrice, 'texts' | 'rules'> {
  const text = placeText(block, 'price', { x: getCenter(bounds).x, y: bounds.y }, 'center');
  const width = (bounds.width - text.width) / 2 - SPAN_RULE_GAP * sizes.base;
  const rule = { y: getCenter(getLineBounds(text, 0)).y, width, height: RULE_THICKNESS * sizes.base };
  const rules = [bounds.x, getRight(bounds) - width].map(x => ({ ...rule, x }));
  return { texts: [text], rules: width >= DASH_WIDTH * sizes.base ? rules : [] };
}

/** Places a planned price with its top left corner at `position`. */
export function placePrice(
  price: ShapedPrice,
  plan: PricePlan,
  position: PricePosition,
  spec: RowSpec,
): PlacedPrice {
  const bounds = { x: position.x, y: position.y, width: plan.width, height: plan.height };
  const placed: PlacedPrice = { bounds, texts: [], rules: [], soldOutBadge: null };

  if (price.kind === 'cells' && spec.priceColumns) {
    return { ...placed, ...placeCells(price.cells, spec.priceColumns, position, spec) };
  }
  if (!plan.text) return placed;
  if (price.kind === 'soldOut') {
    const center = { x: getCenter(bounds).x, y: position.middleY };
    const label = placeTextByMiddle(plan.text, 'soldOut', center, 'center');
    return { ...placed, soldOutBadge: { ...createCenteredRect(center, plan.width, plan.height), label } };
  }
  if (price.kind === 'single' && spec.priceColumns) {
    return { ...placed, ...placeSpanningPrice(plan.text, bounds, spec) };
  }
  const align = spec.arrangement === 'centered' ? 'center' : 'left';
  const x = align === 'center' ? getCenter(bounds).x : bounds.x;
  return { ...placed, texts: [placeText(plan.text, 'price', { x, y: bounds.y }, align)] };
}
