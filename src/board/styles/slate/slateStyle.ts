import type { Painter } from '../../drawing/Painter';
import { createCenteredRect, getBottom, getCenter, type Rect } from '../../layout/geometry';
import type { ColumnLayout } from '../../layout/SlideLayout';
import type { BoardStyle } from '../BoardStyle';
import { SANS_FONT } from '../common/sansFont';
import { drawHeadingGlow } from '../common/textEffects';
import { drawCopperStrip, drawScrews } from './copper';
import {
  CAPITALS_FONT,
  drawTitle,
  drawTitleBackground,
  EMBER_COLOR,
  getBody,
  getTitleSlot,
} from './slateTitle';

const STEEL_COLOR = '#C5CDD4';
const PRICE_COLOR = '#FABD90';

const SCREWS = { inset: 46, panelInset: 28, radius: 12 };
const GROOVE = {
  width: 1.5,
  shadow: { color: 'black', opacity: 0.5 },
  edge: { color: STEEL_COLOR, opacity: 0.3 },
};
const LABEL_RULE = { gap: 2, width: 3 };
const BASE_HEIGHT = 5;
const PAGE_MARK = { width: 22, height: 6, idleOpacity: 0.45 };

/** `blur` is in name sizes. */
const GLOW = { nameColor: '#9CC8F0', blur: 0.3, opacity: 0.54 };

function drawColumnRules(painter: Painter, { bounds, priceLabels, rowGaps }: ColumnLayout): void {
  if (priceLabels.length > 0) {
    const y = Math.max(...priceLabels.map(getBottom)) + LABEL_RULE.gap;
    drawCopperStrip(painter, { ...bounds, y, height: LABEL_RULE.width });
  }
  for (const gap of rowGaps) {
    const { y } = getCenter(gap);
    painter.drawRect({ ...gap, y: y - GROOVE.width, height: GROOVE.width }, GROOVE.shadow);
    painter.drawRect({ ...gap, y, height: GROOVE.width }, GROOVE.edge);
  }
}

function drawCopperBase(painter: Painter, rect: Rect): void {
  drawCopperStrip(painter, { ...rect, y: getBottom(rect) - BASE_HEIGHT, height: BASE_HEIGHT });
}

/** A slate slab with a vertical copper title and a ruled table. */
export const slateStyle: BoardStyle = {
  tone: 'dark',
  colors: {
    name: '#F5F6F4',
    description: STEEL_COLOR,
    price: PRICE_COLOR,
    priceLabel: STEEL_COLOR,
    tag: '#B4DCCB',
    alert: '#FFAE9E',
    leader: '#8D959D',
  },
  fonts: {
    name: CAPITALS_FONT,
    description: { ...SANS_FONT, sizeRatio: 1.06 },
    price: { ...CAPITALS_FONT, tracking: 0.01, letterCase: undefined },
    label: { ...CAPITALS_FONT, lineHeight: 1.45, tracking: 0.1 },
    legend: SANS_FONT,
  },
  textures: { landscape: 'textures/slate-landscape.jpg', portrait: 'textures/slate-portrait.jpg' },
  titleFonts: [CAPITALS_FONT.asset],
  images: [],
  tagRadius: 0.06,
  soldOutTilt: 0,
  extraColumnFactor: 0.96,
  hasColumnWidthLimit: false,
  hasLeaders: false,
  legendAlign: 'left',
  getArrangement: () => 'priceLast',
  getBody,
  getTitleSlot,
  drawFrame(painter, context) {
    drawTitleBackground(painter, context);
    drawScrews(
      painter,
      context.surface,
      context.backdrop === 'panel' ? SCREWS.panelInset : SCREWS.inset,
      SCREWS.radius,
    );
  },
  drawTitle,
  drawDividers(painter, list) {
    for (const column of list.columns) drawColumnRules(painter, column);
  },
  drawPhotoFrame(painter, { bounds, drawImage }) {
    drawImage(bounds);
    drawCopperBase(painter, bounds);
  },
  drawPlateBorder: drawCopperBase,
  drawGlow: (painter, input) =>
    drawHeadingGlow(painter, input, GLOW, ({ text }) => ({
      color: text.role === 'name' ? GLOW.nameColor : EMBER_COLOR,
    })),
  drawTextLayer: (_painter, _bounds, drawText) => drawText(),
  drawPageMark(painter, center, isCurrent) {
    const paint = isCurrent ? { color: PRICE_COLOR } : { color: STEEL_COLOR, opacity: PAGE_MARK.idleOpacity };
    painter.drawRect(createCenteredRect(center, PAGE_MARK.width, PAGE_MARK.height), paint);
  },
};
