import { createDiagonalGradient } from '../../drawing/effects';
import type { Painter, PaintSpec } from '../../drawing/Painter';
import { insetRect, listCorners, type Rect } from '../../layout/geometry';

export const SHADOW_COLOR = '#05070A';

const COPPER_COLORS = ['#DE9054', '#FACB9E', '#E19558', '#F3B984', '#DB8D52'];
const SCREW_COLORS = ['#FFDDB8', '#D98A4C', '#7A4120'];
const SCREW_SLOT_ANGLES = [78, 96, 4, -14];

/** Lengths in screw radii. */
const SCREW = {
  highlightOffset: 0.35,
  shadeRadius: 1.45,
  slotLength: 0.68,
  slotWidth: 0.2,
  shadowOffset: 0.2,
};

/** Returns polished copper that catches the light along the diagonal of `bounds`. */
export function createCopperPaint(bounds: Rect): PaintSpec {
  return { gradient: createDiagonalGradient(bounds, COPPER_COLORS) };
}

export function drawCopperStrip(painter: Painter, strip: Rect): void {
  painter.drawRect(strip, createCopperPaint(strip));
}

/** Draws a screw `inset` from each corner of `surface`. */
export function drawScrews(painter: Painter, surface: Rect, inset: number, radius: number): void {
  const origin = { x: 0, y: 0 };
  const highlight = { x: -SCREW.highlightOffset, y: -SCREW.highlightOffset };
  const head: PaintSpec = {
    gradient: { kind: 'radial', center: highlight, radius: SCREW.shadeRadius, colors: SCREW_COLORS },
  };
  const shadow = { color: SHADOW_COLOR, blur: SCREW.shadowOffset };
  const slot = { color: '#4A2510', strokeWidth: SCREW.slotWidth, hasRoundCaps: true };

  listCorners(insetRect(surface, inset)).forEach((offset, index) =>
    painter.drawTransformed({ offset, scale: { x: radius, y: radius } }, () => {
      painter.drawCircle({ x: SCREW.shadowOffset / 2, y: SCREW.shadowOffset }, 1, shadow);
      painter.drawCircle(origin, 1, head);
      painter.drawTransformed({ rotation: SCREW_SLOT_ANGLES[index] }, () =>
        painter.drawLine({ x: -SCREW.slotLength, y: 0 }, { x: SCREW.slotLength, y: 0 }, slot),
      );
    }),
  );
}
