import { getBottom, getCenter, getRight, type Point } from './geometry';
import { placeDots } from './placeDots';
import { placePrice, type PlacedPrice } from './placePrice';
import { placeTags } from './placeTags';
import { getPriceOffset, hasSpaceForTags, type ItemPlan } from './planItem';
import type { PricePlan } from './planPrice';
import { getContentLeft, type Row } from './Row';
import {
  CENTERED_PRICE_GAP,
  DESCRIPTION_GAP,
  EXTRA_LINE_GAP,
  PRICE_TO_NAME_GAP,
  type RowSpec,
} from './RowSpec';
import type { ItemLayout, TextBox } from './SlideLayout';
import { balanceText, getLineBounds, placeText, type TextBlock } from './textBlock';

/** How far balancing may narrow a text, as a share of its width. */
const MIN_BALANCED_SHARE = 0.72;
const MIN_CENTERED_BALANCED_SHARE = 0.5;

/** Balances and places the name or the description. */
function placeParagraph(row: Row, role: 'name' | 'description', block: TextBlock, y: number): TextBox {
  const { plan, spec } = row;
  const isCentered = spec.arrangement === 'centered';
  const maxWidth = role === 'name' ? plan.nameWidth : plan.textWidth;
  const tagsWidth = plan.tagPlacement === role ? plan.tagsWidth : 0;
  const minWidth = maxWidth * (isCentered ? MIN_CENTERED_BALANCED_SHARE : MIN_BALANCED_SHARE);
  const balanced = balanceText(block, minWidth, text => hasSpaceForTags(text, tagsWidth, maxWidth, spec));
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

/** Positions a planned item with its top left corner at `origin`. `priceGap` lowers a price below the text. */
export function placeItem(plan: ItemPlan, spec: RowSpec, origin: Point, priceGap = 0): ItemLayout {
  const { item, textOffset, textWidth, textHeight, height } = plan;
  const frame = {
    x: origin.x + textOffset,
    y: origin.y + (spec.isTextCenteredOnPhoto ? (height - textHeight) / 2 : 0),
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
    tags: placeTags(row, name, description, price),
    soldOutBadge: price?.soldOutBadge ?? null,
    dots: placeDots(row, name, price),
    rules: price?.rules ?? [],
    photo:
      item.imageId && photoSize > 0
        ? { imageId: item.imageId, ...origin, width: photoSize, height: photoSize }
        : null,
  };
}
