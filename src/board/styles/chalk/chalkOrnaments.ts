import type { ImageAssetName } from '../../assets/bundledAssets';
import { drawOrnament } from '../../drawing/effects';
import type { Painter } from '../../drawing/Painter';
import { getCenter, getRight, type Rect } from '../../layout/geometry';
import type { TitleLayout } from '../../layout/SlideLayout';
import { createStarPath } from '../common/paths';
import { drawWithDust } from '../common/textEffects';
import { CHALKS, DRAWING_DUST } from './chalkStrokes';

export const DOODLES: { asset: ImageAssetName; rotation: number }[] = [
  { asset: 'ornaments/chalk-herb.png', rotation: 16 },
  { asset: 'ornaments/chalk-cup.png', rotation: -7 },
  { asset: 'ornaments/chalk-wheat.png', rotation: 20 },
  { asset: 'ornaments/chalk-cherries.png', rotation: -8 },
  { asset: 'ornaments/chalk-cutlery.png', rotation: 10 },
  { asset: 'ornaments/chalk-citrus.png', rotation: -12 },
];

const DOODLE_BOUNDS = { x: -90, y: -90, width: 180, height: 180 };

/** Lengths at title scale 1. */
const FRIEZE = { pitch: 168, scale: 1.08, titleGap: 70, rightInset: 72, centerY: 106 };
const SPARKLE = { halfWidth: 8, halfHeight: 11, offsetY: 69 };
const SPLASH = { titleGap: 44, width: 84 };

/** A drop whose tip is at the origin and that points away along the x axis. */
const DROP_PATH = 'M0 0Q36 -6 58 -9C80 -10 80 10 58 9Q36 6 0 0Z';
const DROPS = [
  { y: -17, rotation: -32, scale: 0.82, color: CHALKS.cyan },
  { y: 0, rotation: 0, scale: 1, color: CHALKS.pink },
  { y: 17, rotation: 32, scale: 0.82, color: CHALKS.cyan },
];

/** Fills the header to the right of the title with as many doodles as fit. */
export function drawFrieze(painter: Painter, { bounds, titleScale }: TitleLayout, box: Rect): void {
  const freeWidth = (getRight(box) - getRight(bounds)) / titleScale - FRIEZE.titleGap;
  const doodles = DOODLES.slice(0, Math.max(0, Math.floor(freeWidth / FRIEZE.pitch)));
  if (doodles.length === 0) return;

  // The origin is the center of the first doodle.
  const lastX = FRIEZE.pitch * (doodles.length - 1);
  const offset = {
    x: getRight(box) - (FRIEZE.rightInset + lastX) * titleScale,
    y: box.y + FRIEZE.centerY * titleScale,
  };
  const area = {
    x: -FRIEZE.pitch,
    y: -FRIEZE.pitch,
    width: lastX + 2 * FRIEZE.pitch,
    height: 2 * FRIEZE.pitch,
  };
  const scale = { x: FRIEZE.scale, y: FRIEZE.scale };

  function drawDoodles(): void {
    doodles.forEach(({ asset, rotation }, index) => {
      const x = index * FRIEZE.pitch;
      drawOrnament(painter, { asset, bounds: DOODLE_BOUNDS }, { offset: { x, y: 0 }, rotation, scale });
      if (index === 0) return;
      const center = { x: x - FRIEZE.pitch / 2, y: index % 2 === 0 ? SPARKLE.offsetY : -SPARKLE.offsetY };
      painter.drawPath(createStarPath(center, SPARKLE.halfWidth, SPARKLE.halfHeight), {
        color: CHALKS.white,
      });
    });
  }

  painter.drawTransformed({ offset, scale: { x: titleScale, y: titleScale } }, () =>
    drawWithDust(painter, area, DRAWING_DUST, drawDoodles),
  );
}

/** Draws three drops at each end of a standalone title, if the box has space for them. */
export function drawSplashes(painter: Painter, { text }: TitleLayout, box: Rect, scale: number): void {
  const center = getCenter(text);
  const distance = text.width / 2 + SPLASH.titleGap * scale;
  if (distance + SPLASH.width * scale > box.width / 2) return;
  const area = { x: 0, y: -SPLASH.width, width: SPLASH.width, height: 2 * SPLASH.width };

  function drawDrops(): void {
    for (const drop of DROPS) {
      const transform = {
        offset: { x: 0, y: drop.y },
        rotation: drop.rotation,
        scale: { x: drop.scale, y: drop.scale },
      };
      painter.drawTransformed(transform, () => painter.drawPath(DROP_PATH, { color: drop.color }));
    }
  }

  for (const side of [-1, 1]) {
    const offset = { x: center.x + side * distance, y: center.y };
    painter.drawTransformed({ offset, scale: { x: side * scale, y: scale } }, () =>
      drawWithDust(painter, area, DRAWING_DUST, drawDrops),
    );
  }
}
