import type { Painter } from '../../drawing/Painter';
import {
  createCenteredRect,
  getBottom,
  getCenter,
  getRight,
  insetEdges,
  insetRect,
  type Rect,
} from '../../layout/geometry';
import type { StyleContext } from '../BoardStyle';
import { drawRotatedTitle } from '../common/textEffects';
import { getSignWidth, listStarPaths } from './neonTitle';
import { drawPathTube, GASES } from './tubes';

export const WALL_TEXTURES = {
  landscape: 'textures/neon-landscape.jpg',
  portrait: 'textures/neon-portrait.jpg',
} as const;

const FRAME = { outsetX: 49, outsetY: 20, cornerRadius: 54, tubeWidth: 9, signGap: 34 };
const END_CAP = { width: 22, height: 14, cornerRadius: 3, color: '#2A2730' };
const CLIPS = { color: '#1B2530', opacity: 0.85, strokeWidth: 15, dash: [4, 516] as [number, number] };
const INTERIOR = { inset: 44, shade: { color: '#07040E', opacity: 0.55, blur: 36 } };

const WALL_LIGHT = { blur: 64, strokeWidth: 79, titleOutline: 0.3, frameColor: '#0A7CFF', starOpacity: 0.6 };
const WALL_LIGHT_OPACITY = { base: 0.27, perGlow: 0.42, photoFactor: 0.4 };

/** Maps the wall to five times its gray value, which is the share of the light that it reflects. */
const REFLECTANCE_ROW = [5 / 3, 5 / 3, 5 / 3, 0, 0];
const REFLECTANCE_MATRIX = [...REFLECTANCE_ROW, ...REFLECTANCE_ROW, ...REFLECTANCE_ROW, 0, 0, 0, 1, 0];

/** Returns a rounded rectangle whose top edge is open for `gapWidth` in the middle. */
export function createFramePath(frame: Rect, radius: number, gapWidth = 0): string {
  const centerX = getCenter(frame).x;
  const createCorner = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  return [
    `M${centerX + gapWidth / 2} ${frame.y}H${getRight(frame) - radius}${createCorner(1, 1)}`,
    `V${getBottom(frame) - radius}${createCorner(-1, 1)}H${frame.x + radius}${createCorner(-1, -1)}`,
    `V${frame.y + radius}${createCorner(1, -1)}H${centerX - gapWidth / 2}${gapWidth === 0 ? 'Z' : ''}`,
  ].join('');
}

/** Draws the light that the frame, the title and the stars cast on the bricks. */
function drawWallLight(painter: Painter, framePath: string, context: StyleContext): void {
  const { board, surface, box, backdrop, title, glow } = context;
  const { blur, strokeWidth, titleOutline, frameColor, starOpacity } = WALL_LIGHT;
  const { base, perGlow, photoFactor } = WALL_LIGHT_OPACITY;

  function drawLightSources(): void {
    painter.drawPath(framePath, { color: frameColor, strokeWidth });
    if (!title) return;
    for (const path of listStarPaths(title, box)) {
      painter.drawPath(path, {
        color: GASES.amber.color,
        opacity: starOpacity,
        strokeWidth,
        hasRoundCaps: true,
      });
    }
    drawRotatedTitle(painter, title, () =>
      painter.drawText(title.text, { color: GASES.magenta.color, outline: titleOutline }),
    );
  }

  const opacity = (base + perGlow * glow) * (backdrop === 'texture' ? 1 : photoFactor);
  painter.drawClipped(surface, () =>
    painter.drawLayer({ opacity, blendMode: 'plus' }, () => {
      painter.drawLayer({ blur }, drawLightSources);
      if (backdrop !== 'texture') return;
      const texture = WALL_TEXTURES[board.width > board.height ? 'landscape' : 'portrait'];
      painter.drawLayer({ colorMatrix: REFLECTANCE_MATRIX, blendMode: 'modulate' }, () =>
        painter.drawAsset(texture, board),
      );
    }),
  );
}

/** Draws the cyan tube around the text. It breaks where the title crosses its top edge. */
export function drawFrame(painter: Painter, context: StyleContext): void {
  const { box, glow } = context;
  const title = context.title?.isStandalone ? null : context.title;
  const outerFrame = insetRect(box, -FRAME.outsetX, -FRAME.outsetY);
  const frame = insetEdges(outerFrame, { top: title ? getCenter(title.bounds).y - outerFrame.y : 0 });
  const gapWidth = title ? getSignWidth(title, box) + 2 * FRAME.signGap : 0;
  const path = createFramePath(frame, FRAME.cornerRadius, gapWidth);

  drawWallLight(painter, path, context);
  painter.drawRect(insetRect(frame, INTERIOR.inset), INTERIOR.shade);
  drawPathTube(painter, path, FRAME.tubeWidth, GASES.cyan, glow);
  painter.drawPath(path, CLIPS);
  if (!title) return;
  for (const side of [-1, 1]) {
    const center = { x: getCenter(frame).x + (side * (gapWidth - END_CAP.width / 2)) / 2, y: frame.y };
    painter.drawRect(
      createCenteredRect(center, END_CAP.width, END_CAP.height),
      { color: END_CAP.color },
      END_CAP.cornerRadius,
    );
  }
}
