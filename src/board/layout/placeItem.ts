import { getBottom, getCenter, getRight, type Point, type Rect } from './geometry';
import { placePrice, type PlacedPrice } from './placePrice';
import { getPriceOffset, hasRoomForTags, type ItemPlan, type PricePlan } from './planItem';
import {
  CENTERED_PRICE_GAP,
  DESCRIPTION_GAP,
  EXTRA_LINE_GAP,
  PRICE_TO_NAME_GAP,
  type RowSpec,
} from './RowSpec';
import type { DotRun, ItemLayout, TagBadge, TextBox } from './SlideLayout';
import { getLeadingGap, placeBadges } from './tagBadges';
import { balanceText, getLineBounds, placeText, type TextBlock } from './textBlock';

/** How far balancing may narrow a text, as a share of its width. */
const MIN_BALANCED_SHARE = 0.72;
const MIN_CENTERED_BALANCED_SHARE = 0.5;

/** Lengths in name sizes. */
const LEADER_RADIUS = 0.042;
const LEADER_PITCH = 0.28;
const LEADER_MARGIN = 0.3;
const SEPARATOR_RADIUS = 0.06;

/** An item's plan with the rectangle that its text fills. */
interface Row {
  plan: ItemPlan;
  spec: RowSpec;
  frame: Rect;
}

/** Returns the left edge of content that is `width` wide, according to the row's alignment. */
function getContentLeft({ spec, frame }: Row, width: number): number {
  return spec.arrangement === 'centered' ? frame.x + (frame.width - width) / 2 : frame.x;
}

/** Balances and places the name or the description. */
function placeParagraph(row: Row, role: 'name' | 'description', block: TextBlock, y: number): TextBox {
  const { plan, spec } = row;
  const isCentered = spec.arrangement === 'centered';
  const maxWidth = role === 'name' ? plan.nameWidth : plan.textWidth;
  const tagsWidth = plan.tagPlacement === role ? plan.tagsWidth : 0;
  const minWidth = maxWidth * (isCentered ? MIN_CENTERED_BALANCED_SHARE : MIN_BALANCED_SHARE);
  const balanced = balanceText(block, minWidth, text => hasRoomForTags(text, tagsWidth, maxWidth, spec));
  if (!isCentered) return placeText(balanced, role, { x: row.frame.x, y });

  // One line is centered together with the price and the tags that follow it.
  const suffixWidth = balanced.lineCount === 1 ? plan.textWidth - maxWidth + tagsWidth : 0;
  return placeText(balanced, role, { x: getCenter(row.frame).x - suffixWidth / 2, y }, 'center');
}

function placePriceBesideName(row: Row, price: PricePlan, name: TextBox): PlacedPrice {
  const { plan, spec, frame } = row;
  let x = getRight(frame) - price.width;
  if (price.placement === 'leading') x = frame.x - PRICE_TO_NAME_GAP * spec.sizes.base - price.width;
  if (spec.arrangement === 'centered') x = getRight(name) + CENTERED_PRICE_GAP * spec.sizes.base;
  const y = name.y + (price.text ? getPriceOffset(plan.name, price.text, spec) : 0);
  const middleY = getCenter(getLineBounds(name, spec.hasLeaders ? -1 : 0)).y;
  return placePrice(plan.item.price, price, { x, y, middleY }, spec);
}

function placePriceBelow(row: Row, price: PricePlan, top: number): PlacedPrice {
  const { plan, spec } = row;
  const x = getContentLeft(row, price.width + (plan.tagPlacement === 'price' ? plan.tagsWidth : 0));
  const y = top + EXTRA_LINE_GAP * spec.sizes.base;
  return placePrice(plan.item.price, price, { x, y, middleY: y + price.height / 2 }, spec);
}

/** Returns the rectangle that the tags follow, or null if they take their own line. */
function findTagHost(
  row: Row,
  name: TextBox,
  description: TextBox | null,
  price: PlacedPrice | null,
): Rect | null {
  const { plan, spec } = row;
  const priceLine = price?.texts[0] ? getLineBounds(price.texts[0], 0) : (price?.soldOutBadge ?? null);
  if (plan.tagPlacement === 'description' && description) return getLineBounds(description, -1);
  if (plan.tagPlacement === 'price') return priceLine;
  if (plan.tagPlacement !== 'name') return null;
  const isPriceInLine = spec.arrangement === 'centered' && plan.price?.placement === 'trailing';
  return isPriceInLine ? priceLine : getLineBounds(name, -1);
}

function placeTags(row: Row, host: Rect | null): TagBadge[] {
  const { tagHeight } = row.spec.sizes;
  const gap = getLeadingGap(tagHeight);
  const start: Point = host
    ? { x: getRight(host) + gap, y: getCenter(host).y }
    : { x: getContentLeft(row, row.plan.tagsWidth - gap), y: getBottom(row.frame) - tagHeight / 2 };
  return placeBadges(row.plan.item.tags, tagHeight, start);
}

/** Returns the leaders between the name and its price, or the single dot between them in a centered item. */
function placeDots({ plan, spec }: Row, name: TextBox, price: PlacedPrice | null): DotRun | null {
  if (!price || price.soldOutBadge || plan.price?.placement !== 'trailing') return null;
  const { base } = spec.sizes;
  const line = getLineBounds(name, -1);
  const pitch = LEADER_PITCH * base;
  if (spec.arrangement === 'centered') {
    const x = (getRight(line) + price.bounds.x) / 2;
    return { x, y: getBottom(line) - pitch, width: 0, pitch, radius: SEPARATOR_RADIUS * base };
  }
  if (!spec.hasLeaders) return null;
  const start = getRight(line) + (plan.tagPlacement === 'name' ? plan.tagsWidth : 0) + LEADER_MARGIN * base;
  const end = price.bounds.x - LEADER_MARGIN * base;
  const width = Math.floor((end - start) / pitch) * pitch;
  const radius = LEADER_RADIUS * base;
  return width >= pitch ? { x: end - width, y: getBottom(line) - radius, width, pitch, radius } : null;
}

/** Positions a planned item with its top left corner at `origin`. `priceGap` lowers a price below the text. */
export function placeItem(plan: ItemPlan, spec: RowSpec, origin: Point, priceGap = 0): ItemLayout {
  const { item, textOffset, textWidth, textHeight, height } = plan;
  const frame = {
    x: origin.x + textOffset,
    y: origin.y + (height - textHeight) / 2,
    width: textWidth,
    height: textHeight + priceGap,
  };
  const row = { plan, spec, frame };

  const name = placeParagraph(row, 'name', plan.name, frame.y);
  const headingBottom = frame.y + plan.headingHeight;
  const descriptionTop = headingBottom + DESCRIPTION_GAP * spec.sizes.base;
  const description =
    plan.description && placeParagraph(row, 'description', plan.description, descriptionTop);
  const price =
    plan.price &&
    (plan.price.placement === 'below'
      ? placePriceBelow(row, plan.price, (description ? getBottom(description) : headingBottom) + priceGap)
      : placePriceBesideName(row, plan.price, name));
  const { photoSize } = spec;

  return {
    itemIndex: item.itemIndex,
    bounds: { ...origin, width: spec.width, height },
    texts: [name, ...(description ? [description] : []), ...(price?.texts ?? [])],
    tags: placeTags(row, findTagHost(row, name, description, price)),
    soldOutBadge: price?.soldOutBadge ?? null,
    dots: placeDots(row, name, price),
    rules: price?.rules ?? [],
    photo:
      item.imageId && photoSize > 0
        ? { imageId: item.imageId, ...origin, width: photoSize, height: photoSize }
        : null,
  };
}
