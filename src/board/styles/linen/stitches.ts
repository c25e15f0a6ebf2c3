import type { Painter, PaintSpec } from '../../drawing/Painter';
import { getBottom, getRight, type Point, type Rect } from '../../layout/geometry';

export const THREADS = { navy: '#1F3252', red: '#8A2B22', blue: '#6C7C96' };
export const THREAD_SHADOW = { offset: { x: 0.8, y: 1.4 }, color: '#4A3B22', opacity: 0.3 };

const THREAD_WIDTH = 3;
const MAX_ARCH_SHARE = 0.6;
const RUNNING_STITCH: [number, number] = [13, 9];

function drawThread(painter: Painter, path: string, paint: PaintSpec): void {
  const { offset, ...shadow } = THREAD_SHADOW;
  const thread = { strokeWidth: THREAD_WIDTH, hasRoundCaps: true, ...paint };
  painter.drawTransformed({ offset }, () => painter.drawPath(path, { ...thread, ...shadow }));
  painter.drawPath(path, thread);
}

export function drawRunningStitch(painter: Painter, path: string, color: string): void {
  drawThread(painter, path, { color, dash: RUNNING_STITCH });
}

export function drawCrossStitches(painter: Painter, centers: Point[], size: number, color: string): void {
  if (centers.length === 0) return;
  const crosses = centers.map(
    ({ x, y }) => `M${x - size / 2} ${y - size / 2}l${size} ${size}m0 ${-size}l${-size} ${size}`,
  );
  drawThread(painter, crosses.join(''), { color });
}

export function createRectPath({ x, y, width, height }: Rect): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

/** Returns `rect` with a round top. The arch flattens in a rectangle that is too low for a half circle. */
export function createArchPath(rect: Rect): string {
  const radiusX = rect.width / 2;
  const radiusY = Math.min(radiusX, MAX_ARCH_SHARE * rect.height);
  const springY = rect.y + radiusY;
  return `M${rect.x} ${getBottom(rect)}V${springY}A${radiusX} ${radiusY} 0 0 1 ${getRight(rect)} ${springY}V${getBottom(rect)}Z`;
}
