import { createDiagonalGradient } from '../../drawing/effects';
import type { Gradient } from '../../drawing/Painter';
import { getBottom, getRight, type Point, type Rect } from '../../layout/geometry';

export const GOLD = '#E6BC66';

const GOLD_LEAF_COLORS = ['#C8963E', '#F4DC96', '#D3A24A', '#F6E0A0', '#C8963E'];

/** Returns gold leaf that catches the light along the diagonal of `bounds`. */
export function createGoldLeaf(bounds: Rect): Gradient {
  return createDiagonalGradient(bounds, GOLD_LEAF_COLORS);
}

/** Returns a rectangle with concave corners, whose left and right sides bow out by `bow`. */
export function createNotchedPath(rect: Rect, radius: number, bow = 0): string {
  const { x: left, y: top } = rect;
  const right = getRight(rect);
  const bottom = getBottom(rect);
  const corner = `A${radius} ${radius} 0 0 0`;
  // A cubic curve reaches three quarters of the way to its control points.
  const reach = bow / 0.75;
  const upperY = top + radius + (rect.height - 2 * radius) / 4;
  const lowerY = top + bottom - upperY;
  return [
    `M${left + radius} ${top}H${right - radius}${corner} ${right} ${top + radius}`,
    `C${right + reach} ${upperY} ${right + reach} ${lowerY} ${right} ${bottom - radius}`,
    `${corner} ${right - radius} ${bottom}H${left + radius}${corner} ${left} ${bottom - radius}`,
    `C${left - reach} ${lowerY} ${left - reach} ${upperY} ${left} ${top + radius}`,
    `${corner} ${left + radius} ${top}Z`,
  ].join('');
}

export function createDiamondPath({ x, y }: Point, halfWidth: number, halfHeight: number): string {
  return `M${x} ${y - halfHeight}L${x + halfWidth} ${y}L${x} ${y + halfHeight}L${x - halfWidth} ${y}Z`;
}
