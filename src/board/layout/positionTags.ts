import { getBottom, getCenter, getRight, type Point, type Rect } from './geometry';
import type { PriceLayout } from './positionPrice';
import { getContentLeft, type Row } from './Row';
import type { TagBadge, TextBox } from './SlideLayout';
import { getLeadingGap, positionBadges } from './tagBadges';
import { getLineBounds } from './textBlock';

/** Returns the rectangle that the tags follow, or null if they take their own line. */
function findTagAnchor(
  row: Row,
  name: TextBox,
  description: TextBox | null,
  price: PriceLayout | null,
): Rect | null {
  const { measuredItem, spec } = row;
  const priceLine = price?.texts[0] ? getLineBounds(price.texts[0], 0) : (price?.soldOutBadge ?? null);
  if (measuredItem.tagPlacement === 'description' && description) return getLineBounds(description, -1);
  if (measuredItem.tagPlacement === 'price') return priceLine;
  if (measuredItem.tagPlacement !== 'name') return null;
  const isPriceInLine = spec.arrangement === 'centered' && measuredItem.price?.placement === 'trailing';
  return isPriceInLine ? priceLine : getLineBounds(name, -1);
}

export function positionTags(
  row: Row,
  name: TextBox,
  description: TextBox | null,
  price: PriceLayout | null,
): TagBadge[] {
  const anchor = findTagAnchor(row, name, description, price);
  const { tagHeight } = row.spec.sizes;
  const gap = getLeadingGap(tagHeight);
  const start: Point = anchor
    ? { x: getRight(anchor) + gap, y: getCenter(anchor).y }
    : { x: getContentLeft(row, row.measuredItem.tagsWidth - gap), y: getBottom(row.frame) - tagHeight / 2 };
  return positionBadges(row.measuredItem.item.tags, tagHeight, start);
}
