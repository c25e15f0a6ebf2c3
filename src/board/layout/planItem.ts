import type { Size } from './geometry';
import {
  CENTERED_PRICE_GAP,
  DESCRIPTION_GAP,
  EXTRA_LINE_GAP,
  MIN_NAME_WIDTH,
  NAME_TO_PRICE_GAP,
  PHOTO_GAP,
  PRICE_TO_NAME_GAP,
  type RowSpec,
} from './RowSpec';
import type { ShapedItem } from './shapeItem';
import { getLeadingGap, measureBadges } from './tagBadges';
import { wrapText, type TextBlock } from './textBlock';

/** The space around the label of a sold-out badge, in label sizes. */
const SOLD_OUT_PADDING_X = 0.5;
const SOLD_OUT_PADDING_Y = 0.1;

/** A price, a line of sizes, the price cells or the sold-out badge. */
export interface PricePlan extends Size {
  /** Null for a row of price cells that are all empty. */
  text: TextBlock | null;
  placement: 'leading' | 'trailing' | 'below';
}

/** The decisions about one item at one size: where its lines break and where its price and tags go. */
export interface ItemPlan {
  item: ShapedItem;
  /** The distance from the row's start to its text, past the photo or the leading prices. */
  textOffset: number;
  textWidth: number;
  /** The width that the name and its tags may take. */
  nameWidth: number;
  name: TextBlock;
  description: TextBlock | null;
  price: PricePlan | null;
  tagPlacement: 'none' | 'name' | 'description' | 'price' | 'ownLine';
  /** The width of the badges and the gap before them. */
  tagsWidth: number;
  headingHeight: number;
  textHeight: number;
  height: number;
}

function getTextOffset(item: ShapedItem, spec: RowSpec): number {
  if (spec.leadingPriceWidth > 0) return spec.leadingPriceWidth + PRICE_TO_NAME_GAP * spec.sizes.base;
  return item.imageId && spec.photoSize > 0 ? spec.photoSize + PHOTO_GAP * spec.sizes.base : 0;
}

/** True if a price that is `width` wide can share a line with the name. */
function hasRoomBesideName(width: number, item: ShapedItem, spec: RowSpec, textWidth: number): boolean {
  const { base, name } = spec.sizes;
  if (spec.isPriceBelow) return false;
  const oneLineWidth = item.name.breakLines(Infinity).width * name;
  if (spec.arrangement === 'centered') return oneLineWidth + CENTERED_PRICE_GAP * base + width <= textWidth;
  return Math.min(oneLineWidth, MIN_NAME_WIDTH * base) + NAME_TO_PRICE_GAP * base + width <= textWidth;
}

function planPrice(item: ShapedItem, spec: RowSpec, textWidth: number): PricePlan | null {
  const { price } = item;
  const { sizes, priceColumns } = spec;
  if (price.kind === 'none') return null;
  if (price.kind === 'cells') {
    const firstCell = price.cells.find(cell => cell !== null);
    const text = firstCell ? wrapText(firstCell, sizes.cellPrice) : null;
    return { text, width: priceColumns?.width ?? 0, height: text?.height ?? 0, placement: 'trailing' };
  }
  if (price.kind === 'sizeLine') {
    const text = wrapText(price.text, sizes.sizeLine, textWidth);
    return { text, width: text.width, height: text.height, placement: 'below' };
  }
  if (price.kind === 'soldOut') {
    const padding = 2 * SOLD_OUT_PADDING_X * sizes.soldOut;
    const text = wrapText(price.text, sizes.soldOut, textWidth - padding);
    const width = text.width + padding;
    const height = text.height + 2 * SOLD_OUT_PADDING_Y * sizes.soldOut;
    return {
      text,
      width,
      height,
      placement: hasRoomBesideName(width, item, spec, textWidth) ? 'trailing' : 'below',
    };
  }
  if (priceColumns || spec.leadingPriceWidth > 0) {
    const text = wrapText(price.text, priceColumns ? sizes.cellPrice : sizes.price);
    const width = priceColumns?.width ?? text.width;
    return { text, width, height: text.height, placement: priceColumns ? 'trailing' : 'leading' };
  }
  const text = wrapText(price.text, sizes.price, textWidth);
  const placement = hasRoomBesideName(text.width, item, spec, textWidth) ? 'trailing' : 'below';
  return { text, width: text.width, height: text.height, placement };
}

function getNameWidth(price: PricePlan | null, spec: RowSpec, textWidth: number): number {
  const priceWidth = Math.max(
    spec.priceColumns?.width ?? 0,
    price?.placement === 'trailing' ? price.width : 0,
  );
  if (priceWidth === 0) return textWidth;
  const gap = spec.arrangement === 'centered' ? CENTERED_PRICE_GAP : NAME_TO_PRICE_GAP;
  return textWidth - priceWidth - gap * spec.sizes.base;
}

/** True if badges that are `tagsWidth` wide fit after the last line of `text`. */
export function hasRoomForTags(text: TextBlock, tagsWidth: number, maxWidth: number, spec: RowSpec): boolean {
  // A centered text of several lines cannot shift aside, so it needs the room on both sides.
  const sideCount = spec.arrangement === 'centered' && text.lineCount > 1 ? 2 : 1;
  return text.breaks.lastLine.width * text.fontSize + sideCount * tagsWidth <= maxWidth;
}

function chooseTagPlacement(plan: ItemPlan, spec: RowSpec): ItemPlan['tagPlacement'] {
  const { name, description, price, tagsWidth, nameWidth, textWidth } = plan;
  if (plan.item.tags.length === 0) return 'none';
  const canFollowName = hasRoomForTags(name, tagsWidth, nameWidth, spec);
  const canFollowDescription =
    description !== null && hasRoomForTags(description, tagsWidth, textWidth, spec);
  const canFollowPrice =
    price?.placement === 'below' && price.text?.lineCount === 1 && price.width + tagsWidth <= textWidth;

  if (spec.arrangement === 'centered') {
    if (canFollowPrice) return 'price';
    if (canFollowDescription) return 'description';
    return canFollowName ? 'name' : 'ownLine';
  }
  if (canFollowName) return 'name';
  if (canFollowDescription) return 'description';
  return canFollowPrice ? 'price' : 'ownLine';
}

/** Returns the distance from the top of the name to the top of a price that shares its baseline. */
export function getPriceOffset(name: TextBlock, price: TextBlock, spec: RowSpec): number {
  // Leaders run along the name's last line. Without them the price stands at the first.
  const line = spec.hasLeaders ? name.breaks.lastLine : name.breaks.firstLine;
  return Math.max(0, line.baseline * name.fontSize - price.breaks.firstLine.baseline * price.fontSize);
}

function getHeadingHeight(name: TextBlock, price: PricePlan | null, spec: RowSpec): number {
  if (!price?.text || price.placement === 'below') return name.height;
  return Math.max(name.height, getPriceOffset(name, price.text, spec) + price.height);
}

function getTextHeight({ headingHeight, description, price, tagPlacement }: ItemPlan, spec: RowSpec): number {
  const { base, tagHeight } = spec.sizes;
  let height = headingHeight;
  if (description) height += DESCRIPTION_GAP * base + description.height;
  if (price?.placement === 'below') height += EXTRA_LINE_GAP * base + price.height;
  if (tagPlacement === 'ownLine') height += EXTRA_LINE_GAP * base + tagHeight;
  return height;
}

export function planItem(item: ShapedItem, spec: RowSpec): ItemPlan {
  const { sizes } = spec;
  const textOffset = getTextOffset(item, spec);
  const textWidth = spec.width - textOffset;
  const price = planPrice(item, spec, textWidth);
  const nameWidth = getNameWidth(price, spec, textWidth);
  const name = wrapText(item.name, sizes.name, nameWidth);
  const plan: ItemPlan = {
    item,
    textOffset,
    textWidth,
    nameWidth,
    name,
    description: item.description && wrapText(item.description, sizes.description, textWidth),
    price,
    tagPlacement: 'none',
    tagsWidth: getLeadingGap(sizes.tagHeight) + measureBadges(item.tags, sizes.tagHeight),
    headingHeight: getHeadingHeight(name, price, spec),
    textHeight: 0,
    height: 0,
  };
  plan.tagPlacement = chooseTagPlacement(plan, spec);
  plan.textHeight = getTextHeight(plan, spec);
  plan.height = Math.max(plan.textHeight, item.imageId ? spec.photoSize : 0);
  return plan;
}
