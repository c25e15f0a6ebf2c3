import type { Painter } from '../../drawing/Painter';
import { listCorners, type Point, type Rect } from '../../layout/geometry';

export const CHALKS = {
  white: '#F6F4EA',
  blue: '#C4E4E8',
  yellow: '#F8E08E',
  pink: '#F6B3B8',
  cyan: '#9FD6E6',
};

/** The amount of dust for lines and pictures. */
export const DRAWING_DUST = 0.8;

const RULE = { width: 3, opacity: 0.62, waver: 2, waveLength: 150 };

/** Returns a stroke that arches upward by `rise` and tapers from `thickness` to a point at each end. */
export function createSwooshPath(start: Point, end: Point, rise: number, thickness: number): string {
  const controlX = (start.x + end.x) / 2;
  // A quadratic curve reaches half of the way to its control point.
  const controlY = (start.y + end.y) / 2 - 2 * rise;
  return `M${start.x} ${start.y}Q${controlX} ${controlY - thickness} ${end.x} ${end.y}Q${controlX} ${controlY + thickness} ${start.x} ${start.y}Z`;
}

/** Draws a line that wavers as if drawn by hand. */
export function drawWaveringRule(painter: Painter, start: Point, end: Point): void {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const waveCount = Math.max(1, Math.round(length / RULE.waveLength));
  const step = { x: (end.x - start.x) / waveCount, y: (end.y - start.y) / waveCount };
  const bulge = (2 * RULE.waver * waveCount) / length;
  const firstWave = `q${step.x / 2 + bulge * step.y} ${step.y / 2 - bulge * step.x} ${step.x} ${step.y}`;
  const path = `M${start.x} ${start.y}${firstWave}${`t${step.x} ${step.y}`.repeat(waveCount - 1)}`;
  painter.drawPath(path, {
    color: CHALKS.white,
    opacity: RULE.opacity,
    strokeWidth: RULE.width,
    hasRoundCaps: true,
  });
}

export function drawWaveringBorder(painter: Painter, rect: Rect): void {
  const corners = listCorners(rect);
  corners.forEach((corner, index) => drawWaveringRule(painter, corner, corners[index + 1] ?? rect));
}
