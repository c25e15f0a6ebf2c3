import { getBottom, getCenter, getRight, type Point, type Rect } from './geometry';
import type { PlacedPrice } from './placePrice';
import { getContentLeft, type Row } from './Row';
import type { TagBadge, TextBox } from './SlideLayout';
import { getLeadingGap, placeBadges } from './tagBadges';
import { getLineBounds } from './textBlock';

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

export function placeTags(
  row: Row,
  name: TextBox,
  description: TextBox | null,
  price: PlacedPrice | null,
): TagBadge[] {
  const host = findTagHost(row, name, description, price);
  const { tagHeight } = row.spec.sizes;
  const gap = getLeadingGap(tagHeight);
  const start: Point = host
    ? { x: getRight(host) + gap, y: getCenter(host).y }
    : { x: getContentLeft(row, row.plan.tagsWidth - gap), y: getBottom(row.frame) - tagHeight / 2 };
  return placeBadges(row.plan.item.tags, tagHeight, start);
}
