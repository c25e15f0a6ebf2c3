import { isNarrowBox } from '../../layout/boardGeometry';
import { insetEdges, insetRect } from '../../layout/geometry';
import type { FontSpec } from '../../layout/TextMeasurer';
import type { BoardStyle } from '../BoardStyle';
import { SANS_FONT } from '../common/sansFont';
import { drawHeadingGlow } from '../common/textEffects';
import { createFramePath, drawFrame, WALL_TEXTURES } from './neonFrame';
import { drawTitle, getSignHeight, getTitleSlot, ROUND_FONT, SCRIPT_FONT } from './neonTitle';
import { drawPathTube, GASES } from './tubes';

const PRICE_FONT: FontSpec = { ...ROUND_FONT, lineHeight: 1.14 };
/** Comfortaa is wide. Tighter names can be set as large as those of the other styles. */
const NAME_FONT: FontSpec = { ...PRICE_FONT, tracking: -0.02 };
const DESCRIPTION_COLOR = '#D9CFE2';

const CONTENT_INSETS = { wide: { side: 16, top: 0 }, narrow: { side: 16, top: 18 } };
const PHOTO_TUBE = { cornerRadius: 22, width: 5, glow: 0.5 };
const PLATE_TUBE = { inset: 20, cornerRadius: 26, width: 6 };
const PAGE_MARK = { radius: 6.5, strokeWidth: 1.6, idleOpacity: 0.7, haloRadius: 10, haloBlur: 5 };

/** Lengths in name sizes. */
const GLOW = { priceColor: '#FF8A0A', outline: 0.04 };
const GLOW_LAYERS = [
  { blur: 0.42, opacity: 0.7 },
  { blur: 0.1, opacity: 0.5 },
];

/** Tube script in a broken frame on a brick wall, with prices before the names. */
export const neonStyle: BoardStyle = {
  tone: 'dark',
  colors: {
    name: '#F2FCFF',
    description: DESCRIPTION_COLOR,
    price: '#FFE0A0',
    priceLabel: DESCRIPTION_COLOR,
    tag: '#9DF5B8',
    alert: '#FFA3C4',
    leader: '#9A90A8',
  },
  fonts: {
    name: NAME_FONT,
    description: { ...SANS_FONT, sizeRatio: 1.06 },
    price: PRICE_FONT,
    label: { ...ROUND_FONT, tracking: 0.04, embolden: 0.015 },
    legend: SANS_FONT,
  },
  textures: WALL_TEXTURES,
  titleFonts: [SCRIPT_FONT.asset, ROUND_FONT.asset],
  images: [],
  tagRadius: 0.5,
  soldOutTilt: 0,
  extraColumnFactor: 0.96,
  hasColumnWidthLimit: true,
  hasLeaders: false,
  legendAlign: 'center',
  getArrangement: () => 'priceFirst',
  getBody(input) {
    const { side, top } = isNarrowBox(input.box) ? CONTENT_INSETS.narrow : CONTENT_INSETS.wide;
    return insetEdges(input.box, { top: getSignHeight(input) + top, left: side, right: side });
  },
  getTitleSlot,
  drawFrame,
  drawTitle,
  drawDividers() {
    // The price column separates the items, so this style has no rules.
  },
  drawPhotoFrame(painter, { bounds, drawImage }) {
    const outline = createFramePath(bounds, PHOTO_TUBE.cornerRadius);
    painter.drawClipped(outline, () => drawImage(bounds));
    drawPathTube(painter, outline, PHOTO_TUBE.width, GASES.magenta, PHOTO_TUBE.glow);
  },
  drawPlateBorder(painter, plate, glow) {
    const outline = createFramePath(insetRect(plate, PLATE_TUBE.inset), PLATE_TUBE.cornerRadius);
    drawPathTube(painter, outline, PLATE_TUBE.width, GASES.cyan, glow);
  },
  drawGlow(painter, input) {
    for (const layer of GLOW_LAYERS) {
      drawHeadingGlow(painter, input, layer, ({ text }) => ({
        color: text.role === 'name' ? GASES.cyan.color : GLOW.priceColor,
        outline: GLOW.outline,
      }));
    }
  },
  drawTextLayer: (_painter, _bounds, drawText) => drawText(),
  drawPageMark(painter, center, isCurrent) {
    const { radius, strokeWidth, idleOpacity, haloRadius, haloBlur } = PAGE_MARK;
    if (!isCurrent)
      return painter.drawCircle(center, radius, {
        color: DESCRIPTION_COLOR,
        opacity: idleOpacity,
        strokeWidth,
      });
    painter.drawCircle(center, haloRadius, { color: GASES.magenta.color, blur: haloBlur });
    painter.drawCircle(center, radius, { color: GASES.magenta.coreColor });
  },
};
