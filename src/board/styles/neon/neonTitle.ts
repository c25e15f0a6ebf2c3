import type { Painter } from '../../drawing/Painter';
import { isNarrowBox } from '../../layout/boardGeometry';
import { getCenter, insetRect, type Rect } from '../../layout/geometry';
import type { HeaderInput, TitleSlot } from '../../layout/LayoutStyle';
import type { TitleLayout } from '../../layout/SlideLayout';
import type { FontSpec } from '../../layout/TextMeasurer';
import type { StyleContext } from '../BoardStyle';
import { fitLineHeight, getHeaderHeight, getScriptTilt } from '../common/header';
import { createStarPath } from '../common/paths';
import { drawRotatedTitle } from '../common/textEffects';
import { drawPathTube, drawTextTube, GASES } from './tubes';

export const SCRIPT_FONT: FontSpec = {
  asset: 'sacramento/400Regular/Sacramento_400Regular.ttf',
  lineHeight: 0.92,
};
export const ROUND_FONT: FontSpec = {
  asset: 'comfortaa/700Bold/Comfortaa_700Bold.ttf',
  lineHeight: 1.22,
  capHeight: 0.78,
};

const HEADER = { scaledHeight: 236, margin: 30 };

/** `fontSize` applies at title scale 1, and the rest are in em. `drop` centers the letters in their line. */
const SCRIPT_TITLE = { fontSize: 236, tubeWidth: 0.054, drop: 0.055 };
const ROUND_TITLE = { fontSize: 126, tubeWidth: 0.1, drop: 0 };

/** Lengths at title scale 1. `side` is -1 for the left of the title. */
const STARS = [
  { side: -1, distance: 62, drop: 17, radius: 32 },
  { side: 1, distance: 66, drop: -14, radius: 44 },
];
const STAR_MARGIN = 114;

const STAR_TUBE_WIDTH = 5.5;
const STAR_ASPECT_RATIO = 0.82;
const SLOT_INSET = 44;

/** Sacramento covers Latin-1, Latin Extended-A and typographic punctuation. */
const SCRIPT_CHARACTERS = /^[ -\u017E\u2013-\u2026]*$/;

/** A longer title needs two lines, where the script's loops would collide. */
const MAX_SCRIPT_LENGTH = { narrow: 18, wide: 32 };

/** These letters loop far below the title's line. `DESCENDER_MARGIN` is a height at title scale 1. */
const SCRIPT_DESCENDERS = /[fgjpqyzGJYZ]/;
const DESCENDER_MARGIN = 56;

function isScriptTitle(title: string, box: Rect): boolean {
  if (title.length > MAX_SCRIPT_LENGTH[isNarrowBox(box) ? 'narrow' : 'wide']) return false;
  return SCRIPT_CHARACTERS.test(title) && title !== title.toUpperCase();
}

export function getSignHeight(input: HeaderInput): number {
  const { box, title, titleScale } = input;
  const hasDescenders = isScriptTitle(title, box) && SCRIPT_DESCENDERS.test(title);
  return getHeaderHeight(input, HEADER) + (hasDescenders ? DESCENDER_MARGIN * titleScale : 0);
}

export function getTitleSlot({ box, title, titleScale }: HeaderInput): TitleSlot {
  const inset = SLOT_INSET + (isNarrowBox(box) ? 0 : STAR_MARGIN * titleScale);
  const bounds = insetRect({ ...box, height: HEADER.scaledHeight * titleScale + HEADER.margin }, inset, 0);
  return isScriptTitle(title, box)
    ? {
        font: fitLineHeight(SCRIPT_FONT, title),
        fontSize: SCRIPT_TITLE.fontSize * titleScale,
        bounds,
        align: 'center',
        getTilt: getScriptTilt,
      }
    : { font: ROUND_FONT, fontSize: ROUND_TITLE.fontSize * titleScale, bounds, align: 'center' };
}

function hasStars({ bounds, titleScale }: TitleLayout, box: Rect): boolean {
  return bounds.width / 2 + STAR_MARGIN * titleScale + SLOT_INSET <= box.width / 2;
}

/** Returns the width of the title together with its stars. */
export function getSignWidth(title: TitleLayout, box: Rect): number {
  return title.bounds.width + (hasStars(title, box) ? 2 * STAR_MARGIN * title.titleScale : 0);
}

/** Returns one path for each star that the box has space for. */
export function listStarPaths(title: TitleLayout, box: Rect): string[] {
  if (!hasStars(title, box)) return [];
  const { bounds, titleScale } = title;
  const center = getCenter(bounds);
  return STARS.map(({ side, distance, drop, radius }) => {
    const x = center.x + side * (bounds.width / 2 + distance * titleScale);
    const y = center.y + drop * titleScale;
    return createStarPath({ x, y }, STAR_ASPECT_RATIO * radius * titleScale, radius * titleScale);
  });
}

export function drawTitle(painter: Painter, title: TitleLayout, { box, glow }: StyleContext): void {
  for (const path of listStarPaths(title, box))
    drawPathTube(painter, path, STAR_TUBE_WIDTH, GASES.amber, glow);
  const { tubeWidth, drop } = title.text.font === ROUND_FONT ? ROUND_TITLE : SCRIPT_TITLE;
  const text = { ...title.text, y: title.text.y + drop * title.text.fontSize };
  drawRotatedTitle(painter, title, () => drawTextTube(painter, text, tubeWidth, GASES.magenta, glow));
}
