import type { ImageAssetName } from '../assets/bundledAssets';
import { getBottom, getRight, insetRect, type Point, type Rect } from '../layout/geometry';
import type { TextBox } from '../layout/SlideLayout';
import type { Gradient, Painter, PaintSpec, Transform } from './Painter';

/** A pool's radius, as a share of the surface's long side. */
const POOL_RADIUS = 0.55;

/** In em. */
const INK_OVERHANG = 0.5;

/** An image with the rectangle that it covers around its anchor, at scale 1. */
export interface Ornament {
  asset: ImageAssetName;
  bounds: Rect;
}

/** `transform.offset` is the position of the ornament's anchor. */
export function drawOrnament(painter: Painter, { asset, bounds }: Ornament, transform: Transform): void {
  painter.drawTransformed(transform, () => painter.drawAsset(asset, bounds));
}

/** Draws the ornament, `width` wide, at `distance` to the right of `center`, and its reflection to the left. */
export function drawOrnamentPair(
  painter: Painter,
  ornament: Ornament,
  center: Point,
  distance: number,
  width: number,
): void {
  const scale = width / ornament.bounds.width;
  for (const side of [-1, 1]) {
    const offset = { x: center.x + side * distance, y: center.y };
    drawOrnament(painter, ornament, { offset, scale: { x: side * scale, y: scale } });
  }
}

/** Draws light that fades out from `center`. `color` must be `#RRGGBB`. */
export function drawLightPool(
  painter: Painter,
  surface: Rect,
  center: Point,
  color: string,
  opacity: number,
): void {
  if (opacity === 0) return;
  const radius = POOL_RADIUS * Math.max(surface.width, surface.height);
  painter.drawRect(surface, {
    gradient: { kind: 'radial', center, radius, colors: [color, `${color}00`] },
    opacity,
  });
}

export function createVerticalGradient(bounds: Rect, colors: string[]): Gradient {
  return {
    kind: 'linear',
    start: { x: bounds.x, y: bounds.y },
    end: { x: bounds.x, y: getBottom(bounds) },
    colors,
  };
}

/** Returns a gradient from the top left corner of `bounds` to the bottom right. */
export function createDiagonalGradient(bounds: Rect, colors: string[]): Gradient {
  const end = { x: getRight(bounds), y: getBottom(bounds) };
  return { kind: 'linear', start: { x: bounds.x, y: bounds.y }, end, colors };
}

/** Returns a rectangle that holds the accents, swashes and outlines that reach past a text's lines. */
export function getInkBounds(text: TextBox): Rect {
  return insetRect(text, -INK_OVERHANG * text.fontSize);
}

/** Fills the glyphs of `text` with any paint, such as a gradient. */
export function drawFilledText(painter: Painter, text: TextBox, paint: PaintSpec): void {
  const bounds = getInkBounds(text);
  painter.drawLayer({ bounds }, () => {
    painter.drawText(text, { color: 'black' });
    painter.drawRect(bounds, { ...paint, blendMode: 'sourceIn' });
  });
}
