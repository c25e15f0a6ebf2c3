import { measurePrice, type MeasuredPrice } from './measurePrice';
import {
  CENTERED_PRICE_GAP,
  DESCRIPTION_GAP,
  EXTRA_LINE_GAP,
  NAME_TO_PRICE_GAP,
  PHOTO_GAP,
  PRICE_TO_NAME_GAP,
  type RowSpec,
} from './RowSpec';
import type { ShapedItem } from './shapeItem';
import { getLeadingGap, measureBadges } from './tagBadges';
import { wrapText, type TextBlock } from './textBlock';

/** An item at one size, with its line breaks and the placement of its price and tags, but no position yet. */
export interface MeasuredItem {
  item: ShapedItem;
  /** The distance from the row's start to its text, past the photo or the leading prices. */
  textOffset: number;
  textWidth: number;
  /** The width that the name and its tags may take. */
  nameWidth: number;
  name: TextBlock;
  description: TextBlock | null;
  price: MeasuredPrice | null;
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

function getNameWidth(price: MeasuredPrice | null, spec: RowSpec, textWidth: number): number {
  const priceWidth = Math.max(
    spec.priceColumns?.width ?? 0,
    price?.placement === 'trailing' ? price.width : 0,
  );
  if (priceWidth === 0) return textWidth;
  const gap = spec.arrangement === 'centered' ? CENTERED_PRICE_GAP : NAME_TO_PRICE_GAP;
  return textWidth - priceWidth - gap * spec.sizes.base;
}

/** True if badges that are `tagsWidth` wide fit after the last line of `text`. */
export function hasSpaceForTags(
  text: TextBlock,
  tagsWidth: number,
  maxWidth: number,
  spec: RowSpec,
): boolean {
  // A centered text of several lines cannot shift aside, so it needs the space on both sides.
  const sideCount = spec.arrangement === 'centered' && text.lineCount > 1 ? 2 : 1;
  return text.breaks.lastLine.width * text.fontSize + sideCount * tagsWidth <= maxWidth;
}

function chooseTagPlacement(measuredItem: MeasuredItem, spec: RowSpec): MeasuredItem['tagPlacement'] {
  const { name, description, price, tagsWidth, nameWidth, textWidth } = measuredItem;
  if (measuredItem.item.tags.length === 0) return 'none';
  const hasSpaceAfterName = hasSpaceForTags(name, tagsWidth, nameWidth, spec);
  const hasSpaceAfterDescription =
    description !== null && hasSpaceForTags(description, tagsWidth, textWidth, spec);
  const hasSpaceAfterPrice =
    price?.placement === 'below' && price.text?.lineCount === 1 && price.width + tagsWidth <= textWidth;

  if (spec.arrangement === 'centered') {
    if (hasSpaceAfterPrice) return 'price';
    if (hasSpaceAfterDescription) return 'description';
    return hasSpaceAfterName ? 'name' : 'ownLine';
  }
  if (hasSpaceAfterName) return 'name';
  if (hasSpaceAfterDescription) return 'description';
  return hasSpaceAfterPrice ? 'price' : 'ownLine';
}

/** Returns the distance from the top of the name to the top of a price that shares its baseline. */
export function getPriceOffset(name: TextBlock, price: TextBlock, spec: RowSpec): number {
  // Leaders run along the name's last line. Without them the price aligns with the first.
  const line = spec.hasLeaders ? name.breaks.lastLine : name.breaks.firstLine;
  return Math.max(0, line.baseline * name.fontSize - price.breaks.firstLine.baseline * price.fontSize);
}

function getHeadingHeight(name: TextBlock, price: MeasuredPrice | null, spec: RowSpec): number {
  if (!price?.text || price.placement === 'below') return name.height;
  return Math.max(name.height, getPriceOffset(name, price.text, spec) + price.height);
}

function getTextHeight(
  { headingHeight, description, price, tagPlacement }: MeasuredItem,
  spec: RowSpec,
): number {
  const { base, tagHeight } = spec.sizes;
  let height = headingHeight;
  if (description) height += DESCRIPTION_GAP * base + description.height;
  if (price?.placement === 'below') height += EXTRA_LINE_GAP * base + price.height;
  if (tagPlacement === 'ownLine') height += EXTRA_LINE_GAP * base + tagHeight;
  return height;
}

export function measureItem(item: ShapedItem, spec: RowSpec): MeasuredItem {
  const { sizes } = spec;
  const textOffset = getTextOffset(item, spec);
  const textWidth = spec.width - textOffset;
  const price = measurePrice(item, spec, textWidth);
  const nameWidth = getNameWidth(price, spec, textWidth);
  const name = wrapText(item.name, sizes.name, nameWidth);
  const measuredItem: MeasuredItem = {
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
  measuredItem.tagPlacement = chooseTagPlacement(measuredItem, spec);
  measuredItem.textHeight = getTextHeight(measuredItem, spec);
  measuredItem.height = Math.max(measuredItem.textHeight, item.imageId ? spec.photoSize : 0);
  return measuredItem;
}
