import { drawLightPool } from '../../drawing/effects';
import type { Painter } from '../../drawing/Painter';
import { getBottom, getCenter, insetEdges, insetRect, listCorners, type Rect } from '../../layout/geometry';
import type { FontSpec } from '../../layout/TextMeasurer';
import type { BoardStyle, StyleContext } from '../BoardStyle';
import { getHeaderHeight } from '../common/header';
import { drawHeadingGlow } from '../common/textEffects';
import { createDiamondPath, createGoldLeaf, createNotchedPath, GOLD } from './gilding';
import { drawTitle, getTitleSlot, SCROLL, TITLE_FONT } from './woodgrainTitle';

const BOLD_FONT: FontSpec = { asset: 'bitter/800ExtraBold/Bitter_800ExtraBold.ttf', lineHeight: 1.16 };
const ITALIC_FONT: FontSpec = {
  asset: 'bitter/500Medium_Italic/Bitter_500Medium_Italic.ttf',
  lineHeight: 1.24,
  wordSpacing: 0.06,
};

const HEADER = { scaledHeight: 206, margin: 34 };
const FRAME = { insetX: 36, insetY: 30, width: 4.5, cornerRadius: 30, lineInset: 11, lineWidth: 1.5 };
const STUD = { radius: 7, inset: 5, shadeRatio: 1.3, colors: ['#FBE9B0', '#B9852F'] };
const PLATE_FRAME = { inset: 16, width: 3, cornerRadius: 18 };
const COLUMN_RULE = {
  halfWidth: 1.4,
  diamondHalfWidth: 7,
  diamondHalfHeight: 11,
  diamondGap: 20,
  opacity: 0.8,
};
const PHOTO_FRAME = { width: 4, cornerShare: 0.09, maxCornerRadius: 30 };
const PAGE_MARK = { radius: 9, strokeWidth: 1.6 };
const POOL = { color: '#FFB45A', opacity: 0.13 };
const LIST_SHADE = { color: '#1C0F07', opacity: 0.2, blur: 50 };
const TEXT_SHADOW = { offset: { x: 1.5, y: 2.5 }, blur: 1, color: '#100702CC' };

/** `blur` is in name sizes. */
const GLOW = { tint: '#F5821F', blur: 0.3, opacity: 0.56 };

function drawFrame(painter: Painter, { surface, glow }: StyleContext): void {
  drawLightPool(painter, surface, { x: getCenter(surface).x, y: surface.y }, POOL.color, POOL.opacity * glow);
  const frame = insetRect(surface, FRAME.insetX, FRAME.insetY);
  const gradient = createGoldLeaf(frame);
  painter.drawPath(createNotchedPath(frame, FRAME.cornerRadius), { gradient, strokeWidth: FRAME.width });
  const innerLine = createNotchedPath(insetRect(frame, FRAME.lineInset), FRAME.cornerRadius);
  painter.drawPath(innerLine, { gradient, strokeWidth: FRAME.lineWidth });
  for (const center of listCorners(insetRect(frame, STUD.inset))) {
    const highlight = { x: center.x - STUD.radius / 3, y: center.y - STUD.radius / 3 };
    painter.drawCircle(center, STUD.radius, {
      gradient: {
        kind: 'radial',
        center: highlight,
        radius: STUD.shadeRatio * STUD.radius,
        colors: STUD.colors,
      },
    });
  }
}

/** Draws a rule that tapers from a central diamond to each end. */
function drawColumnRule(painter: Painter, gutter: Rect): void {
  const center = getCenter(gutter);
  const { halfWidth, diamondHalfWidth, diamondHalfHeight, diamondGap, opacity } = COLUMN_RULE;
  const createHalf = (baseY: number, tipY: number): string =>
    `M${center.x - halfWidth} ${baseY}h${2 * halfWidth}L${center.x + halfWidth / 3} ${tipY}h${(-2 * halfWidth) / 3}Z`;
  const halves =
    createHalf(center.y - diamondGap, gutter.y) + createHalf(center.y + diamondGap, getBottom(gutter));
  painter.drawPath(halves, { color: GOLD, opacity });
  painter.drawPath(createDiamondPath(center, diamondHalfWidth, diamondHalfHeight), { color: GOLD });
}

/** A gilded pub sign: a centered plaque, a gold frame and dot leaders. */
export const woodgrainStyle: BoardStyle = {
  tone: 'dark',
  colors: {
    name: '#FBF1DA',
    description: '#E6D3B1',
    price: '#F5CD74',
    priceLabel: '#E6D3B1',
    tag: '#C9DFA4',
    alert: '#FFB09A',
    leader: '#B9975A',
  },
  fonts: {
    name: BOLD_FONT,
    description: ITALIC_FONT,
    price: BOLD_FONT,
    label: { ...BOLD_FONT, tracking: 0.06, letterCase: 'upper' },
    legend: ITALIC_FONT,
  },
  textures: { landscape: 'textures/woodgrain-landscape.jpg', portrait: 'textures/woodgrain-portrait.jpg' },
  titleFonts: [TITLE_FONT.asset],
  images: [SCROLL.asset],
  tagRadius: 0.5,
  soldOutTilt: 0,
  extraColumnFactor: 0.96,
  hasColumnWidthLimit: true,
  hasLeaders: true,
  legendAlign: 'center',
  getArrangement: () => 'priceLast',
  getBody: input => insetEdges(input.box, { top: getHeaderHeight(input, HEADER) }),
  getTitleSlot,
  drawFrame,
  drawTitle,
  drawDividers(painter, list) {
    painter.drawRect(list.area, LIST_SHADE);
    for (const gutter of list.gutters) drawColumnRule(painter, gutter);
  },
  drawPhotoFrame(painter, { bounds, drawImage }) {
    const outline = createNotchedPath(
      bounds,
      Math.min(PHOTO_FRAME.maxCornerRadius, PHOTO_FRAME.cornerShare * bounds.height),
    );
    painter.drawClipped(outline, () => drawImage(bounds));
    painter.drawPath(outline, { gradient: createGoldLeaf(bounds), strokeWidth: PHOTO_FRAME.width });
  },
  drawPlateBorder(painter, plate) {
    const outline = createNotchedPath(insetRect(plate, PLATE_FRAME.inset), PLATE_FRAME.cornerRadius);
    painter.drawPath(outline, { gradient: createGoldLeaf(plate), strokeWidth: PLATE_FRAME.width });
  },
  drawGlow: (painter, input) => drawHeadingGlow(painter, input, GLOW),
  drawTextLayer: (painter, bounds, drawText) => painter.drawLayer({ bounds, shadow: TEXT_SHADOW }, drawText),
  drawPageMark(painter, center, isCurrent) {
    const diamond = createDiamondPath(center, PAGE_MARK.radius, PAGE_MARK.radius);
    painter.drawPath(diamond, { color: GOLD, strokeWidth: isCurrent ? undefined : PAGE_MARK.strokeWidth });
  },
};
