import {
  createVerticalGradient,
  drawFilledText,
  drawOrnamentPair,
  type Ornament,
} from '../../drawing/effects';
import type { Painter } from '../../drawing/Painter';
import {
  createCenteredRect,
  getBottom,
  getCenter,
  getRight,
  insetRect,
  type Rect,
} from '../../layout/geometry';
import type { HeaderInput, TitleSlot } from '../../layout/LayoutStyle';
import type { TextBox, TitleLayout } from '../../layout/SlideLayout';
import { getLineBounds } from '../../layout/textBlock';
import type { FontSpec } from '../../layout/TextMeasurer';
import type { StyleContext } from '../BoardStyle';
import { drawTextHalo } from '../common/textEffects';
import { createGoldLeaf, createNotchedPath, GOLD } from './gilding';

export const TITLE_FONT: FontSpec = {
  asset: 'bitter/800ExtraBold/Bitter_800ExtraBold.ttf',
  lineHeight: 1.1,
  tracking: 0.05,
  letterCase: 'upper',
};

export const SCROLL: Ornament = {
  asset: 'ornaments/woodgrain-scroll.png',
  bounds: { x: 0, y: -80, width: 400, height: 160 },
};

/** Lengths at title scale 1. */
const TITLE_SIZE = 116;
const PLAQUE = {
  height: 176,
  minWidth: 430,
  paddingX: 70,
  paddingY: 14,
  cornerRadius: 22,
  bow: 30,
  edge: 5,
  lineInset: 12,
};
const GLOW = { color: '#FFB347', blur: 20, opacity: 0.38 };

const PLAQUE_TOP_MARGIN = 14;
const PLAQUE_LINE_WIDTH = 1.6;
const PLAQUE_COLORS = ['#17402F', '#0B261C'];
const PLAQUE_SHADOW = { offset: { x: 0, y: 6 }, blur: 8, opacity: 0.55 };
const SCROLL_GAP = 12;
const MIN_SCROLL_WIDTH = 150;

const LETTER_COLORS = ['#FBE9B0', '#F3D381', '#E2B458', '#EBC670'];
const OUTLINE = { color: '#1B0C06', outline: 0.035 };
const SHADE = { color: '#922B1C', depth: 0.075, stepCount: 6 };

export function getTitleSlot({ box, titleScale }: HeaderInput): TitleSlot {
  const plaque = { ...box, y: box.y + PLAQUE_TOP_MARGIN, height: PLAQUE.height * titleScale };
  const bounds = insetRect(plaque, (PLAQUE.paddingX + PLAQUE.bow) * titleScale, PLAQUE.paddingY * titleScale);
  return { font: TITLE_FONT, fontSize: TITLE_SIZE * titleScale, bounds, align: 'center' };
}

function drawPlaque(painter: Painter, plaque: Rect, scale: number): void {
  const outline = createNotchedPath(plaque, PLAQUE.cornerRadius * scale, PLAQUE.bow * scale);
  const { offset, blur, opacity } = PLAQUE_SHADOW;
  painter.drawTransformed({ offset }, () => painter.drawPath(outline, { color: 'black', blur, opacity }));
  painter.drawPath(outline, { gradient: createVerticalGradient(plaque, PLAQUE_COLORS) });
  painter.drawPath(outline, { gradient: createGoldLeaf(plaque), strokeWidth: PLAQUE.edge * scale });
  const inner = insetRect(plaque, PLAQUE.lineInset * scale);
  painter.drawPath(createNotchedPath(inner, PLAQUE.cornerRadius * scale, PLAQUE.bow * scale), {
    color: GOLD,
    strokeWidth: PLAQUE_LINE_WIDTH,
  });
}

/** Draws a scroll at each end of the plaque. They shrink, then disappear, as the plaque grows. */
function drawScrolls(painter: Painter, plaque: Rect, box: Rect, titleScale: number): void {
  const center = getCenter(plaque);
  const distance = plaque.width / 2 + PLAQUE.bow * titleScale + SCROLL_GAP;
  const width = Math.min(SCROLL.bounds.width * titleScale, getRight(box) - center.x - distance);
  if (width >= MIN_SCROLL_WIDTH) drawOrnamentPair(painter, SCROLL, center, distance, width);
}

function drawLetters(painter: Painter, text: TextBox): void {
  for (let step = SHADE.stepCount; step > 0; step--) {
    const distance = (SHADE.depth * text.fontSize * step) / SHADE.stepCount;
    painter.drawText(text, { color: SHADE.color, offset: { x: distance, y: distance } });
  }
  painter.drawText(text, OUTLINE);
  const firstLine = getLineBounds(text, 0);
  const capitals = { ...firstLine, height: getBottom(getLineBounds(text, -1)) - firstLine.y };
  drawFilledText(painter, text, { gradient: createVerticalGradient(capitals, LETTER_COLORS) });
}

export function drawTitle(
  painter: Painter,
  { text, titleScale }: TitleLayout,
  { box, glow }: StyleContext,
): void {
  const width = Math.max(PLAQUE.minWidth * titleScale, text.width + 2 * PLAQUE.paddingX * titleScale);
  const plaque = createCenteredRect(getCenter(text), width, PLAQUE.height * titleScale);
  drawPlaque(painter, plaque, titleScale);
  drawScrolls(painter, plaque, box, titleScale);
  const halo = { blur: GLOW.blur * titleScale, opacity: GLOW.opacity * glow };
  drawTextHalo(painter, text, { color: GLOW.color }, halo);
  drawLetters(painter, text);
}
