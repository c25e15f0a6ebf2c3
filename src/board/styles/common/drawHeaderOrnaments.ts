import type { Painter } from '../../drawing/Painter';
import { getCenter, type Rect } from '../../layout/geometry';
import { mirrorTitle } from '../../layout/mirrorLayout';
import type { TitleLayout } from '../../layout/SlideLayout';

/**
 * Calls `draw` with the title's left-to-right geometry, and reflects the drawing if the title is mirrored.
 * `draw` must draw no text, because its glyphs would be reflected too.
 */
export function drawHeaderOrnaments(
  painter: Painter,
  title: TitleLayout,
  box: Rect,
  draw: (leftToRightTitle: TitleLayout) => void,
): void {
  if (!title.isMirrored) return draw(title);
  const axisX = getCenter(box).x;
  const reflection = { offset: { x: 2 * axisX, y: 0 }, scale: { x: -1, y: 1 } };
  painter.drawTransformed(reflection, () => draw(mirrorTitle(title, axisX)));
}
