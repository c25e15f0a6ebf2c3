import type { Painter } from '../../drawing/Painter';
import {
  createCenteredRect,
  getBottom,
  getCenter,
  getRight,
  insetEdges,
  insetRect,
} from '../../layout/geometry';
import type { ListLayout } from '../../layout/SlideLayout';
import type { FontSpec } from '../../layout/TextMeasurer';
import type { BoardStyle, PhotoFrameInput } from '../BoardStyle';
import { getHeaderHeight } from '../common/header';
import { getVerticalAxis } from '../common/paths';
import { drawWithDust, DUST_ASSET, drawHeadingGlow } from '../common/textEffects';
import { DOODLES } from './chalkOrnaments';
import { CHALKS, createSwooshPath, DRAWING_DUST, drawWaveringBorder, drawWaveringRule } from './chalkStrokes';
import { drawTitle, getTitleSlot, TITLE_FONT } from './chalkTitle';

const HAND_FONT: FontSpec = { asset: 'shantell-sans/500Medium/ShantellSans_500Medium.ttf', lineHeight: 1.22 };
const LABEL_COLOR = '#FBC4C8';

const HEADER = { scaledHeight: 206, margin: 54 };
const TEXT_DUST = 0.5;
const BORDER_INSET = 20;
const LABEL_UNDERLINE = { overhang: 4, drop: 5, rise: 2, thickness: 4 };
const PRINT = { borderShare: 0.04, maxBorder: 13, tilts: [-1.6, 1.2, -1, 2], color: '#F4F1E8' };
const PRINT_SHADOW = { color: 'black', opacity: 0.5, blur: 6 };
const TAPE = { widthShare: 0.3, maxWidth: 130, aspectRatio: 3.6, tilt: -3, color: '#E4D3A0', opacity: 0.85 };
const PAGE_MARK = { radius: 7, strokeWidth: 2 };

/** `blur` is in name sizes. */
const GLOW = { blur: 0.26, opacity: 0.5 };

function drawDividers(painter: Painter, list: ListLayout): void {
  if (list.kind === 'cards') return;
  for (const gutter of list.gutters) drawWaveringRule(painter, ...getVerticalAxis(gutter));

  const { overhang, drop, rise, thickness } = LABEL_UNDERLINE;
  for (const label of list.columns.flatMap(column => column.priceLabels)) {
    const y = getBottom(label) + drop;
    const path = createSwooshPath(
      { x: label.x - overhang, y },
      { x: getRight(label) + overhang, y },
      rise,
      thickness,
    );
    painter.drawPath(path, { color: LABEL_COLOR });
  }
}

/** Draws the photo as a tilted print with a white border, taped to the board. */
function drawPhotoFrame(painter: Painter, { bounds, itemIndex, drawImage }: PhotoFrameInput): void {
  const center = getCenter(bounds);
  const tapeCenter = { x: center.x, y: bounds.y };
  const tapeWidth = Math.min(TAPE.maxWidth, TAPE.widthShare * bounds.width);
  const tape = createCenteredRect(tapeCenter, tapeWidth, tapeWidth / TAPE.aspectRatio);
  painter.drawTransformed({ rotation: PRINT.tilts[itemIndex % PRINT.tilts.length], pivot: center }, () => {
    painter.drawRect(bounds, PRINT_SHADOW);
    painter.drawRect(bounds, { color: PRINT.color });
    drawImage(insetRect(bounds, Math.min(PRINT.maxBorder, PRINT.borderShare * bounds.height)));
    painter.drawTransformed({ rotation: TAPE.tilt, pivot: tapeCenter }, () =>
      painter.drawRect(tape, { color: TAPE.color, opacity: TAPE.opacity }),
    );
  });
}

/** A blackboard with a tilted script title, a drawn frieze and colored chalk. */
export const chalkStyle: BoardStyle = {
  tone: 'dark',
  colors: {
    name: CHALKS.white,
    description: CHALKS.blue,
    price: CHALKS.yellow,
    priceLabel: LABEL_COLOR,
    tag: '#C5EBB0',
    alert: '#FFC0C2',
    leader: '#A9B0A8',
  },
  fonts: {
    name: { ...HAND_FONT, lineHeight: 1.16, embolden: 0.022 },
    description: HAND_FONT,
    price: { ...HAND_FONT, lineHeight: 1.16, embolden: 0.008 },
    label: { ...HAND_FONT, embolden: 0.022 },
    legend: HAND_FONT,
  },
  textures: { landscape: 'textures/chalk-landscape.jpg', portrait: 'textures/chalk-portrait.jpg' },
  titleFonts: [TITLE_FONT.asset],
  images: [DUST_ASSET, ...DOODLES.map(doodle => doodle.asset)],
  tagRadius: 0.5,
  soldOutTilt: -6,
  extraColumnFactor: 0.96,
  hasColumnWidthLimit: false,
  hasLeaders: true,
  legendAlign: 'left',
  getArrangement: () => 'priceLast',
  getBody: input => insetEdges(input.box, { top: getHeaderHeight(input, HEADER) }),
  getTitleSlot,
  drawFrame(painter, { surface, backdrop }) {
    // The texture holds the oak frame.
    if (backdrop !== 'texture') drawWaveringBorder(painter, insetRect(surface, BORDER_INSET));
  },
  drawTitle,
  drawDividers,
  drawPhotoFrame,
  drawPlateBorder: (painter, plate) => drawWaveringBorder(painter, insetRect(plate, BORDER_INSET)),
  drawGlow: (painter, input) =>
    drawWithDust(painter, input.bounds, DRAWING_DUST, () => drawHeadingGlow(painter, input, GLOW)),
  drawTextLayer: (painter, bounds, drawText) => drawWithDust(painter, bounds, TEXT_DUST, drawText),
  drawPageMark(painter, center, isCurrent) {
    const paint = isCurrent
      ? { color: CHALKS.yellow }
      : { color: CHALKS.blue, strokeWidth: PAGE_MARK.strokeWidth };
    painter.drawCircle(center, PAGE_MARK.radius, paint);
  },
};
