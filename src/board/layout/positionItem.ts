import { getBottom, getCenter, getRight, type Point } from './geometry';
import { positionDots } from './positionDots';
import { positionPrice, type PriceLayout } from './positionPrice';
import { positionTags } from './positionTags';
import { getPriceOffset, hasSpaceForTags, type MeasuredItem } from './measureItem';
import type { MeasuredPrice } from './measurePrice';
import { getContentLeft, type Row } from './Row';
import {
  CENTERED_PRICE_GAP,
  DESCRIPTION_GAP,
  EXTRA_LINE_GAP,
  PRICE_TO_NAME_GAP,
  type RowSpec,
} from './RowSpec';
import type { ItemLayout, TextBox } from './SlideLayout';
import { balanceText, getLineBounds, positionText, type TextBlock } from './textBlock';

/** How far balancing may narrow a text, as a share of its width. */
const MIN_BALANCED_SHARE = 0.72;
const MIN_CENTERED_BALANCED_SHARE = 0.5;

/** Balances and positions the name or the description. */
function positionParagraph(row: Row, role: 'name' | 'description', block: TextBlock, y: number): TextBox {
  const { measuredItem, spec } = row;
  const isCentered = spec.arrangement === 'centered';
  const maxWidth = role === 'name' ? measuredItem.nameWidth : measuredItem.textWidth;
  const tagsWidth = measuredItem.tagPlacement === role ? measuredItem.tagsWidth : 0;
  const minWidth = maxWidth * (isCentered ? MIN_CENTERED_BALANCED_SHARE : MIN_BALANCED_SHARE);
  const balanced = balanceText(block, minWidth, text => hasSpaceForTags(text, tagsWidth, maxWidth, spec));
  if (!isCentered) return positionText(balanced, role, { x: row.frame.x, y });

  // One line is centered together with the price and the tags that follow it.
  const suffixWidth = balanced.lineCount === 1 ? measuredItem.textWidth - maxWidth + tagsWidth : 0;
  return positionText(balanced, role, { x: getCenter(row.frame).x - suffixWidth / 2, y }, 'center');
}

function positionPriceBesideName(row: Row, price: MeasuredPrice, name: TextBox): PriceLayout {
  const { measuredItem, spec, frame } = row;
  let x = getRight(frame) - price.width;
  if (price.placement === 'leading') x = frame.x - PRICE_TO_NAME_GAP * spec.sizes.base - price.width;
  if (spec.arrangement === 'centered') x = getRight(name) + CENTERED_PRICE_GAP * spec.sizes.base;
  const y = name.y + (price.text ? getPriceOffset(measuredItem.name, price.text, spec) : 0);
  const middleY = getCenter(getLineBounds(name, spec.hasLeaders ? -1 : 0)).y;
  return positionPrice(measuredItem.item.price, price, { x, y, middleY }, spec);
}

function positionPriceBelow(row: Row, price: MeasuredPrice, top: number): PriceLayout {
  const { measuredItem, spec } = row;
  const x = getContentLeft(
    row,
    price.width + (measuredItem.tagPlacement === 'price' ? measuredItem.tagsWidth : 0),
  );
  const y = top + EXTRA_LINE_GAP * spec.sizes.base;
  return positionPrice(measuredItem.item.price, price, { x, y, middleY: y + price.height / 2 }, spec);
}

/** Positions a measured item with its top left corner at `origin`. `priceGap` lowers a price below the text. */
export function positionItem(
  measuredItem: MeasuredItem,
  spec: RowSpec,
  origin: Point,
  priceGap = 0,
): ItemLayout {
  const { item, textOffset, textWidth, textHeight, height } = measuredItem;
  const frame = {
    x: origin.x + textOffset,
    y: origin.y + (spec.isTextCenteredOnPhoto ? (height - textHeight) / 2 : 0),
    width: textWidth,
    height: textHeight + priceGap,
  };
  const row = { measuredItem, spec, frame };

  const name = positionParagraph(row, 'name', measuredItem.name, frame.y);
  const headingBottom = frame.y + measuredItem.headingHeight;
  const descriptionTop = headingBottom + DESCRIPTION_GAP * spec.sizes.base;
  const description =
    measuredItem.description &&
    positionParagraph(row, 'description', measuredItem.description, descriptionTop);
  const price =
    measuredItem.price &&
    (measuredItem.price.placement === 'below'
      ? positionPriceBelow(
          row,
          measuredItem.price,
          (description ? getBottom(description) : headingBottom) + priceGap,
        )
      : positionPriceBesideName(row, measuredItem.price, name));
  const { photoSize } = spec;

  return {
    itemIndex: item.itemIndex,
    bounds: { ...origin, width: spec.width, height },
    texts: [name, ...(description ? [description] : []), ...(price?.texts ?? [])],
    tags: positionTags(row, name, description, price),
    soldOutBadge: price?.soldOutBadge ?? null,
    dots: positionDots(row, name, price),
    rules: price?.rules ?? [],
    photo:
      item.imageId && photoSize > 0
        ? { imageId: item.imageId, ...origin, width: photoSize, height: photoSize }
        : null,
  };
}
