import { drawLightPool } from '../../drawing/effects';
import type { Painter } from '../../drawing/Painter';
import { isNarrowBox } from '../../layout/boardGeometry';
import { getBottom, getCenter, getRight, insetEdges, insetRect, type Point } from '../../layout/geometry';
import type { ListLayout } from '../../layout/SlideLayout';
import type { FontSpec } from '../../layout/TextMeasurer';
import type { BoardStyle, StyleContext } from '../BoardStyle';
import { getHeaderHeight } from '../common/header';
import { drawTitle, getTitleSlot, SPRIG, SUNLIGHT_COLOR, TITLE_FONT } from './linenTitle';
import { createArchPath, createRectPath, drawCrossStitches, drawRunningStitch, THREADS } from './stitches';

const ROMAN_FONT: FontSpec = {
  asset: 'eb-garamond/600SemiBold/EBGaramond_600SemiBold.ttf',
  lineHeight: 1.06,
  capHeight: 0.65,
};
const SMALL_CAPS_FONT: FontSpec = { ...ROMAN_FONT, tracking: 0.035, letterCase: 'smallCaps' };
const ITALIC_FONT: FontSpec = { asset: TITLE_FONT.asset, lineHeight: 1.08, embolden: 0.01, capHeight: 0.65 };

const HEADER = { scaledHeight: 204, margin: 30 };
const CONTENT_INSET = { wide: 10, narrow: 24 };
const MAX_CENTERED_ITEM_COUNT = 16;
const HEM = { insetX: 92, insetY: 28, panelInset: 18 };
const ROW_CROSSES = { size: 8, pitch: 19, minGap: 40 };
const PHOTO_STITCH_OUTSET = 9;
const PAGE_MARK = { crossSize: 14, dotRadius: 4 };
const POOL = { color: '#FFF3D6', opacity: 0.3, heightShare: 0.25 };

/** Lengths in name sizes. */
const GLOW = { outline: 0.2, blur: 0.24 };

function drawFrame(painter: Painter, { surface, backdrop, glow }: StyleContext): void {
  const poolCenter = { x: getCenter(surface).x, y: surface.y + POOL.heightShare * surface.height };
  drawLightPool(painter, surface, poolCenter, POOL.color, POOL.opacity * glow);
  if (backdrop === 'panel') {
    return drawRunningStitch(painter, createRectPath(insetRect(surface, HEM.panelInset)), THREADS.red);
  }
  const hem = insetRect(surface, HEM.insetX, HEM.insetY);
  const path = [hem.y, getBottom(hem)].map(y => `M${hem.x} ${y}H${getRight(hem)}`).join('');
  drawRunningStitch(painter, path, THREADS.red);
}

function drawDividers(painter: Painter, list: ListLayout): void {
  if (list.kind === 'cards') return;
  for (const gutter of list.gutters) {
    drawRunningStitch(painter, `M${getCenter(gutter).x} ${gutter.y}v${gutter.height}`, THREADS.blue);
  }
  if (!list.isCentered) return;

  const { size, pitch, minGap } = ROW_CROSSES;
  const gaps = list.columns.flatMap(column => column.rowGaps).filter(gap => gap.height >= minGap);
  const centers = gaps.map(getCenter);
  const listNeighbors = ({ x, y }: Point): Point[] => [x - pitch, x + pitch].map(sideX => ({ x: sideX, y }));
  drawCrossStitches(painter, centers, size, THREADS.red);
  drawCrossStitches(painter, centers.flatMap(listNeighbors), size, THREADS.blue);
}

/** An embroidered cloth with everything centered. */
export const linenStyle: BoardStyle = {
  tone: 'light',
  colors: {
    name: THREADS.navy,
    description: '#453F38',
    price: THREADS.red,
    priceLabel: '#453F38',
    tag: '#3A4F24',
    alert: THREADS.red,
    leader: '#8A5A4E',
  },
  fonts: {
    name: { ...SMALL_CAPS_FONT, sizeRatio: 1.12 },
    description: { ...ITALIC_FONT, sizeRatio: 1.2 },
    price: { ...ROMAN_FONT, sizeRatio: 1.04 },
    label: { ...ROMAN_FONT, tracking: 0.08, letterCase: 'upper' },
    legend: { ...ITALIC_FONT, sizeRatio: 1.2 },
  },
  textures: { landscape: 'textures/linen-landscape.jpg', portrait: 'textures/linen-portrait.jpg' },
  titleFonts: [TITLE_FONT.asset],
  images: [SPRIG.asset],
  tagRadius: 0.5,
  soldOutTilt: 0,
  extraColumnFactor: 0.96,
  hasColumnWidthLimit: true,
  hasLeaders: true,
  legendAlign: 'center',
  getArrangement: itemCount => (itemCount > MAX_CENTERED_ITEM_COUNT ? 'priceLast' : 'centered'),
  getBody(input) {
    const inset = isNarrowBox(input.box) ? CONTENT_INSET.narrow : CONTENT_INSET.wide;
    return insetEdges(input.box, { top: getHeaderHeight(input, HEADER), left: inset, right: inset });
  },
  getTitleSlot,
  drawFrame,
  drawTitle,
  drawDividers,
  drawPhotoFrame(painter, { bounds, drawImage }) {
    painter.drawClipped(createArchPath(bounds), () => drawImage(bounds));
    drawRunningStitch(painter, createArchPath(insetRect(bounds, -PHOTO_STITCH_OUTSET)), THREADS.navy);
  },
  drawPlateBorder: (painter, plate) =>
    drawRunningStitch(painter, createRectPath(insetRect(plate, HEM.panelInset)), THREADS.red),
  drawGlow(painter, { texts, bounds, nameSize, glow }) {
    painter.drawLayer({ bounds, blur: GLOW.blur * nameSize, opacity: glow }, () => {
      for (const { text } of texts) painter.drawText(text, { color: SUNLIGHT_COLOR, outline: GLOW.outline });
    });
  },
  drawTextLayer: (_painter, _bounds, drawText) => drawText(),
  drawPageMark(painter, center, isCurrent) {
    if (isCurrent) drawCrossStitches(painter, [center], PAGE_MARK.crossSize, THREADS.red);
    else painter.drawCircle(center, PAGE_MARK.dotRadius, { color: THREADS.blue });
  },
};
