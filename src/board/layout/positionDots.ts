import { getBottom, getRight } from './geometry';
import type { PriceLayout } from './positionPrice';
import type { Row } from './Row';
import type { DotRun, TextBox } from './SlideLayout';
import { getLineBounds } from './textBlock';

/** Lengths in name sizes. */
const LEADER_RADIUS = 0.042;
const LEADER_PITCH = 0.28;
const LEADER_MARGIN = 0.3;
const SEPARATOR_RADIUS = 0.06;

/** Returns the leaders between the name and its price, or the single dot between them in a centered item. */
export function positionDots(
  { measuredItem, spec }: Row,
  name: TextBox,
  price: PriceLayout | null,
): DotRun | null {
  if (!price || price.soldOutBadge || measuredItem.price?.placement !== 'trailing') return null;
  const { base } = spec.sizes;
  const line = getLineBounds(name, -1);
  const pitch = LEADER_PITCH * base;
  if (spec.arrangement === 'centered') {
    const x = (getRight(line) + price.bounds.x) / 2;
    return { x, y: getBottom(line) - pitch, width: 0, pitch, radius: SEPARATOR_RADIUS * base };
  }
  if (!spec.hasLeaders) return null;
  const start =
    getRight(line) +
    (measuredItem.tagPlacement === 'name' ? measuredItem.tagsWidth : 0) +
    LEADER_MARGIN * base;
  const end = price.bounds.x - LEADER_MARGIN * base;
  const width = Math.floor((end - start) / pitch) * pitch;
  const radius = LEADER_RADIUS * base;
  return width >= pitch ? { x: end - width, y: getBottom(line) - radius, width, pitch, radius } : null;
}
