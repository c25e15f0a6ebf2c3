import { getBottom, getCenter, getRight, type Point, type Rect } from '../../layout/geometry';

/** How far a star's sides stay from its center, as a share of its size. */
const STAR_WAIST = 0.12;

/** Returns a four-point star with concave sides. */
export function createStarPath({ x, y }: Point, halfWidth: number, halfHeight: number): string {
  const waistX = STAR_WAIST * halfWidth;
  const waistY = STAR_WAIST * halfHeight;
  return [
    `M${x} ${y - halfHeight}`,
    `Q${x + waistX} ${y - waistY} ${x + halfWidth} ${y}`,
    `Q${x + waistX} ${y + waistY} ${x} ${y + halfHeight}`,
    `Q${x - waistX} ${y + waistY} ${x - halfWidth} ${y}`,
    `Q${x - waistX} ${y - waistY} ${x} ${y - halfHeight}Z`,
  ].join('');
}

/** Returns the ends of the horizontal line through the middle of `rect`. */
export function getHorizontalAxis(rect: Rect): [Point, Point] {
  const { y } = getCenter(rect);
  return [
    { x: rect.x, y },
    { x: getRight(rect), y },
  ];
}

/** Returns the ends of the vertical line through the middle of `rect`. */
export function getVerticalAxis(rect: Rect): [Point, Point] {
  const { x } = getCenter(rect);
  return [
    { x, y: rect.y },
    { x, y: getBottom(rect) },
  ];
}
