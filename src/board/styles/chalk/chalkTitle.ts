import { getInkBounds } from '../../drawing/effects';
import type { Painter } from '../../drawing/Painter';
import { getBottom, getRight, insetEdges } from '../../layout/geometry';
import type { HeaderInput, TitleSlot } from '../../layout/LayoutStyle';
import type { TextBox, TitleLayout } from '../../layout/SlideLayout';
import { getLineBounds } from '../../layout/textBlock';
import type { FontSpec } from '../../layout/TextMeasurer';
import type { StyleContext } from '../BoardStyle';
import { drawHeaderOrnaments } from '../common/drawHeaderOrnaments';
import { fitLineHeight, getScriptTilt } from '../common/header';
import { drawRotatedTitle, drawStripes, drawTextHalo, drawWithDust } from '../common/textEffects';
import { drawFrieze, drawSplashes } from './chalkOrnaments';
import { CHALKS, createSwooshPath } from './chalkStrokes';

export const TITLE_FONT: FontSpec = { asset: 'lobster/400Regular/Lobster_400Regular.ttf', lineHeight: 1 };

const TITLE_SIZE = 168;
/** The height that the tilt adds to a title. */
const TILT_RISE = 40;
const TITLE_DUST = 0.72;
const HATCHING = { angle: 45, width: 2.3, pitch: 6 };

/** Lengths in em. */
const SHADE_DEPTHS = [0.03, 0.046, 0.062, 0.078];
const SHADE_MARGIN = 0.15;
const LETTER_CLEARANCE = 0.054;
const GLOW = { blur: 0.107, opacity: 0.26 };

/** `start` and `end` are shares of the line's width. The other lengths are in em, down from the baseline. */
const UNDERLINES = [
  { start: 0.04, end: 1.03, startDrop: 0.3, endDrop: 0.16, rise: 0.045, thickness: 0.06 },
  { start: 0.3, end: 0.89, startDrop: 0.33, endDrop: 0.27, rise: 0.025, thickness: 0.03 },
];

export function getTitleSlot({ box, title, titleScale }: HeaderInput): TitleSlot {
  const fontSize = TITLE_SIZE * titleScale;
  const bounds = insetEdges({ ...box, height: fontSize + TILT_RISE }, { right: SHADE_MARGIN * fontSize });
  return { font: fitLineHeight(TITLE_FONT, title), fontSize, bounds, align: 'left', getTilt: getScriptTilt };
}

function drawHatchedShade(painter: Painter, text: TextBox): void {
  for (const depth of SHADE_DEPTHS) {
    const distance = depth * text.fontSize;
    painter.drawText(text, { color: CHALKS.pink, offset: { x: distance, y: distance } });
  }
  drawStripes(painter, getInkBounds(text), HATCHING, { blendMode: 'destinationOut' });
}

function drawUnderlines(painter: Painter, text: TextBox): void {
  const line = getLineBounds(text, -1);
  const { fontSize } = text;
  for (const { start, end, startDrop, endDrop, rise, thickness } of UNDERLINES) {
    const startPoint = { x: line.x + start * line.width, y: getBottom(line) + startDrop * fontSize };
    const endX = Math.min(line.x + end * line.width, getRight(line) + SHADE_MARGIN * fontSize);
    const endPoint = { x: endX, y: getBottom(line) + endDrop * fontSize };
    const path = createSwooshPath(startPoint, endPoint, rise * fontSize, thickness * fontSize);
    painter.drawPath(path, { color: CHALKS.yellow });
  }
}

function drawLettering(painter: Painter, text: TextBox): void {
  drawHatchedShade(painter, text);
  drawUnderlines(painter, text);
  drawTextHalo(painter, text, { color: 'black', outline: LETTER_CLEARANCE }, { blendMode: 'destinationOut' });
  painter.drawText(text, { color: CHALKS.white });
}

export function drawTitle(painter: Painter, title: TitleLayout, { box, glow }: StyleContext): void {
  const { text, isStandalone } = title;
  drawRotatedTitle(painter, title, () => {
    const haze = { blur: GLOW.blur * text.fontSize, opacity: GLOW.opacity * glow };
    drawTextHalo(painter, text, { color: CHALKS.white }, haze);
    drawWithDust(painter, getInkBounds(text), TITLE_DUST, () => drawLettering(painter, text));
    if (isStandalone) drawSplashes(painter, title, box, text.fontSize / TITLE_SIZE);
  });
  if (!isStandalone)
    drawHeaderOrnaments(painter, title, box, leftToRightTitle => drawFrieze(painter, leftToRightTitle, box));
}
