import { getInkBounds } from '../../drawing/effects';
import type { LayerSpec, Painter, PaintSpec, TextPaint } from '../../drawing/Painter';
import { getCenter, type Rect } from '../../layout/geometry';
import type { TextBox, TitleLayout } from '../../layout/SlideLayout';
import type { ColoredText, GlowInput } from '../BoardStyle';

export const DUST_ASSET = 'textures/chalk-dust.png';

interface Stripes {
  /** Clockwise degrees from vertical. */
  angle: number;
  width: number;
  pitch: number;
}

/** Calls `draw`, then erases the grain of the surface from the result. `amount` is from 0 to 1. */
export function drawWithDust(painter: Painter, bounds: Rect, amount: number, draw: () => void): void {
  painter.drawLayer({ bounds }, () => {
    draw();
    painter.drawRect(bounds, { mask: DUST_ASSET, opacity: amount, blendMode: 'destinationOut' });
  });
}

/** Covers at least `bounds` with parallel lines, drawn as the dashes of one very wide line. */
export function drawStripes(painter: Painter, bounds: Rect, stripes: Stripes, paint: PaintSpec): void {
  const center = getCenter(bounds);
  const diagonal = Math.hypot(bounds.width, bounds.height);
  const start = { x: center.x - diagonal / 2, y: center.y };
  const end = { x: center.x + diagonal / 2, y: center.y };
  const dash: [number, number] = [stripes.width, stripes.pitch - stripes.width];
  painter.drawTransformed({ rotation: stripes.angle, pivot: center }, () =>
    painter.drawLine(start, end, { ...paint, strokeWidth: diagonal, dash }),
  );
}

export function drawRotatedTitle(painter: Painter, title: TitleLayout, draw: () => void): void {
  painter.drawTransformed({ rotation: title.rotation, pivot: getCenter(title.text) }, draw);
}

/** Draws a blurred or translucent copy of `text`. */
export function drawTextHalo(painter: Painter, text: TextBox, paint: TextPaint, layer: LayerSpec): void {
  painter.drawLayer({ bounds: getInkBounds(text), ...layer }, () => painter.drawText(text, paint));
}

/** Draws a blurred copy of the names and prices. `blur` is in name sizes, and `opacity` applies at glow 1. */
export function drawHeadingGlow(
  painter: Painter,
  { texts, bounds, nameSize, glow }: GlowInput,
  { blur, opacity, tint }: { blur: number; opacity: number; tint?: string },
  getPaint: (text: ColoredText) => TextPaint = ({ color }) => ({ color }),
): void {
  painter.drawLayer({ bounds, tint, blur: blur * nameSize, opacity: opacity * glow }, () => {
    for (const coloredText of texts) {
      if (coloredText.text.role !== 'description') painter.drawText(coloredText.text, getPaint(coloredText));
    }
  });
}
