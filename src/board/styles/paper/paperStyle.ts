import { drawLightPool } from '../../drawing/effects';
import type { Painter, PaintSpec } from '../../drawing/Painter';
import { clampNumber, createCenteredRect, getCenter, insetEdges, insetRect } from '../../layout/geometry';
import type { FooterLayout, ListLayout } from '../../layout/SlideLayout';
import type { FontSpec } from '../../layout/TextMeasurer';
import type { BoardStyle, PhotoFrameInput } from '../BoardStyle';
import { getHeaderHeight } from '../common/header';
import { getHorizontalAxis, getVerticalAxis } from '../common/paths';
import { DUST_ASSET, drawHeadingGlow } from '../common/textEffects';
import { drawTitle, getTitleSlot, INKS, MASTHEAD_HEIGHT, TILE_ASSETS, TITLE_FONT } from './paperTitle';

const SERIF_FONT: FontSpec = { asset: TITLE_FONT.asset, lineHeight: 1.14 };
const MONO_FONT: FontSpec = {
  asset: 'ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf',
  lineHeight: 1.26,
  tracking: -0.035,
  wordSpacing: -0.14,
  embolden: 0.012,
};

const HEADER = { scaledHeight: MASTHEAD_HEIGHT, margin: 58 };
const RULE: PaintSpec = { color: INKS.black, strokeWidth: 2 };
const COLUMN_RULE: PaintSpec = { ...RULE, opacity: 0.8 };
const ROW_RULE: PaintSpec = { ...RULE, opacity: 0.55, hasRoundCaps: true, dash: [0, 8] };
const MIN_RULED_GAP = 22;
const COLUMN_RULE_OVERHANG = 6;

/** From the middle of the footer's first line. */
const FOOTER_RULE_DISTANCE = 29;
const BORDER_INSET = 18;
const PHOTO_BLOCK = { offsetShare: 0.04, minOffset: 8, maxOffset: 12, colors: [INKS.red, INKS.mustard] };
const PAGE_MARK_SIZE = 15;
const POOL = { color: '#FFFDF4', opacity: 0.5 };

/** Lengths in name sizes. */
const GLOW = { outline: 0.12, blur: 0.26, opacity: 0.8 };

function drawDividers(painter: Painter, list: ListLayout, footer: FooterLayout): void {
  const firstLineY = Math.min(
    footer.pageMarkAnchor.y,
    ...footer.legend.map(entry => getCenter(entry.badge).y),
  );
  const footerRule = { ...footer.bounds, y: firstLineY - FOOTER_RULE_DISTANCE, height: 0 };
  painter.drawLine(...getHorizontalAxis(footerRule), RULE);
  if (list.kind === 'cards') return;

  const { y, height } = insetRect(list.area, -COLUMN_RULE_OVERHANG);
  for (const gutter of list.gutters)
    painter.drawLine(...getVerticalAxis({ ...gutter, y, height }), COLUMN_RULE);
  for (const gap of list.columns.flatMap(column => column.rowGaps)) {
    if (gap.height >= MIN_RULED_GAP) painter.drawLine(...getHorizontalAxis(gap), ROW_RULE);
  }
}

/** Draws the photo over a block of ink that is printed out of register. */
function drawPhotoFrame(painter: Painter, { bounds, itemIndex, drawImage }: PhotoFrameInput): void {
  const { offsetShare, minOffset, maxOffset, colors } = PHOTO_BLOCK;
  const offset = clampNumber(offsetShare * bounds.height, minOffset, maxOffset);
  painter.drawRect(insetEdges(bounds, { left: offset, top: offset }), {
    color: colors[itemIndex % colors.length],
  });
  drawImage(insetEdges(bounds, { right: offset, bottom: offset }));
}

/** A letterpress sheet with a masthead and newspaper columns. */
export const paperStyle: BoardStyle = {
  tone: 'light',
  colors: {
    name: INKS.black,
    description: '#4A3E33',
    price: '#8A1C0C',
    priceLabel: '#4A3E33',
    tag: '#27452E',
    alert: '#8A1C0C',
    leader: '#7A6B5C',
  },
  fonts: {
    name: { ...SERIF_FONT, sizeRatio: 1.03 },
    description: MONO_FONT,
    price: SERIF_FONT,
    label: { ...MONO_FONT, tracking: 0.01, embolden: 0.025, letterCase: 'upper' },
    legend: MONO_FONT,
  },
  textures: { landscape: 'textures/paper-landscape.jpg', portrait: 'textures/paper-portrait.jpg' },
  titleFonts: [TITLE_FONT.asset],
  images: [DUST_ASSET, ...TILE_ASSETS],
  tagRadius: 0.14,
  soldOutTilt: -7,
  extraColumnFactor: 1.06,
  hasColumnWidthLimit: false,
  hasLeaders: false,
  legendAlign: 'left',
  getArrangement: () => 'priceLast',
  getBody: input => insetEdges(input.box, { top: getHeaderHeight(input, HEADER) }),
  getTitleSlot,
  drawFrame: (painter, { surface, glow }) =>
    drawLightPool(painter, surface, getCenter(surface), POOL.color, POOL.opacity * glow),
  drawTitle,
  drawDividers,
  drawPhotoFrame,
  drawPlateBorder: (painter, plate) => painter.drawRect(insetRect(plate, BORDER_INSET), RULE),
  drawGlow: (painter, input) =>
    drawHeadingGlow(painter, input, GLOW, () => ({ color: INKS.yellow, outline: GLOW.outline })),
  drawTextLayer: (_painter, _bounds, drawText) => drawText(),
  drawPageMark(painter, center, isCurrent) {
    const mark = createCenteredRect(center, PAGE_MARK_SIZE, PAGE_MARK_SIZE);
    painter.drawRect(mark, isCurrent ? { color: INKS.red } : RULE);
  },
};
