import { getInkBounds } from '../../drawing/effects';
import type { Painter } from '../../drawing/Painter';
import { isNarrowBox } from '../../layout/boardGeometry';
import { getBottom, getRight, insetEdges, type Rect } from '../../layout/geometry';
import type { HeaderInput, TitleSlot } from '../../layout/LayoutStyle';
import type { TextBox, TitleLayout } from '../../layout/SlideLayout';
import type { FontSpec } from '../../layout/TextMeasurer';
import type { StyleContext } from '../BoardStyle';
import { drawHeaderOrnaments } from '../common/drawHeaderOrnaments';
import { fitLineHeight, getHeaderHeight } from '../common/header';
import { drawRotatedTitle, drawStripes, drawTextHalo } from '../common/textEffects';
import { createCopperPaint, drawCopperStrip, SHADOW_COLOR } from './copper';

export const CAPITALS_FONT: FontSpec = {
  asset: 'oswald/500Medium/Oswald_500Medium.ttf',
  lineHeight: 1.2,
  tracking: 0.035,
  capHeight: 0.81,
  letterCase: 'upper',
};

export const EMBER_COLOR = '#E85F14';

const TITLE_FONT: FontSpec = { ...CAPITALS_FONT, lineHeight: 1, tracking: 0.05 };

/** `fontSize` and the `scaled` lengths apply at title scale 1. */
const RAIL = { fontSize: 216, scaledWidth: 190, margin: 48, titleOutset: 16, contentGap: 64, contentTop: 22 };
const BAND = { fontSize: 176, scaledHeight: 200, margin: 50, stripGap: 8 };

const RAIL_SHADE = { color: SHADOW_COLOR, opacity: 0.42 };
const STANDALONE_SHADE = { ...RAIL_SHADE, opacity: 0.55, blur: 60 };
const STRIP_WIDTH = 5;
const BEVEL = { color: '#FFE9D2', width: 1.6 };

/** Two sets of lines whose pitches rarely align, so the grain looks irregular. */
const BRUSH_MARKS = [
  { stripes: { angle: 90, width: 1, pitch: 3.7 }, color: 'white' },
  { stripes: { angle: 90, width: 1, pitch: 5.3 }, color: '#7A4120' },
];
const BRUSH_OPACITY = 0.09;

/** Lengths in em. */
const OUTLINE = 0.02;
const GLOW = { blur: 0.14, opacity: 0.42 };
const UNDERLINE_GAP = 0.12;

/** Hangul, kana and Han, which are never set on their side. */
const UPRIGHT_SCRIPT = /[\u3040-\u9FFF\uAC00-\uD7AF]/;

function hasRail(box: Rect, title: string): boolean {
  return title !== '' && !isNarrowBox(box) && !UPRIGHT_SCRIPT.test(title);
}

function getRailWidth(titleScale: number): number {
  return RAIL.scaledWidth * titleScale + RAIL.margin;
}

export function getBody(input: HeaderInput): Rect {
  const { box, title, titleScale } = input;
  return hasRail(box, title)
    ? insetEdges(box, { left: getRailWidth(titleScale) + RAIL.contentGap, top: RAIL.contentTop })
    : insetEdges(box, { top: getHeaderHeight(input, BAND) });
}

export function getTitleSlot({
  box,
  title,
  titleScale,
  isStandalone,
}: HeaderInput & { isStandalone: boolean }): TitleSlot {
  const font = fitLineHeight(TITLE_FONT, title);
  if (hasRail(box, title) && !isStandalone) {
    const fontSize = RAIL.fontSize * titleScale;
    const bounds = { ...box, x: box.x - RAIL.titleOutset, width: fontSize };
    return { font, fontSize, bounds, align: 'center', isVertical: true };
  }
  const fontSize = BAND.fontSize * titleScale;
  return { font, fontSize, bounds: { ...box, height: fontSize }, align: 'left' };
}

/** Darkens the slate behind the title. A rail or band ends in a copper strip. */
export function drawTitleBackground(painter: Painter, { surface, box, title }: StyleContext): void {
  if (!title) return;
  if (title.isStandalone) return painter.drawRect(title.bounds, STANDALONE_SHADE);
  if (hasRail(box, title.text.text)) {
    const rail = { ...surface, width: box.x + getRailWidth(title.titleScale) - surface.x };
    drawHeaderOrnaments(painter, title, box, () => {
      painter.drawRect(rail, RAIL_SHADE);
      drawCopperStrip(painter, { ...rail, x: getRight(rail), width: STRIP_WIDTH });
    });
  } else {
    const band = {
      ...surface,
      height: box.y + BAND.scaledHeight * title.titleScale + BAND.stripGap - surface.y,
    };
    painter.drawRect(band, RAIL_SHADE);
    drawCopperStrip(painter, { ...band, y: getBottom(band), height: STRIP_WIDTH });
  }
}

function drawBrushedLetters(painter: Painter, text: TextBox): void {
  const bounds = getInkBounds(text);
  painter.drawLayer({ bounds }, () => {
    painter.drawText(text, { color: 'black' });
    painter.drawRect(bounds, { ...createCopperPaint(text), blendMode: 'sourceIn' });
    for (const { stripes, color } of BRUSH_MARKS) {
      drawStripes(painter, bounds, stripes, { color, opacity: BRUSH_OPACITY, blendMode: 'sourceAtop' });
    }
  });
}

export function drawTitle(painter: Painter, title: TitleLayout, { glow }: StyleContext): void {
  const { text } = title;
  drawRotatedTitle(painter, title, () => {
    drawTextHalo(
      painter,
      text,
      { color: EMBER_COLOR },
      { blur: GLOW.blur * text.fontSize, opacity: GLOW.opacity * glow },
    );
    painter.drawText(text, { color: SHADOW_COLOR, outline: OUTLINE });
  });
  // The light comes from the upper left of the board, whichever way the title runs.
  painter.drawTransformed({ offset: { x: -BEVEL.width, y: -BEVEL.width } }, () =>
    drawRotatedTitle(painter, title, () => painter.drawText(text, { color: BEVEL.color })),
  );
  drawRotatedTitle(painter, title, () => drawBrushedLetters(painter, text));
  if (title.isStandalone) {
    drawCopperStrip(painter, {
      ...text,
      y: getBottom(text) + UNDERLINE_GAP * text.fontSize,
      height: STRIP_WIDTH,
    });
  }
}
