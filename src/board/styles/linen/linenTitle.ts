import { drawOrnamentPair, getInkBounds, type Ornament } from '../../drawing/effects';
import type { Painter } from '../../drawing/Painter';
import { isNarrowBox } from '../../layout/boardGeometry';
import { getCenter, insetRect, type Rect } from '../../layout/geometry';
import type { HeaderInput, TitleSlot } from '../../layout/LayoutStyle';
import type { TitleLayout } from '../../layout/SlideLayout';
import type { FontSpec } from '../../layout/TextMeasurer';
import type { StyleContext } from '../BoardStyle';
import { drawStripes, drawTextHalo } from '../common/textEffects';
import { THREAD_SHADOW, THREADS } from './stitches';

export const TITLE_FONT: FontSpec = {
  asset: 'eb-garamond/500Medium_Italic/EBGaramond_500Medium_Italic.ttf',
  lineHeight: 1.1,
  embolden: 0.008,
};

export const SPRIG: Ornament = {
  asset: 'ornaments/linen-sprig.png',
  bounds: { x: -5, y: -70, width: 335, height: 140 },
};

export const SUNLIGHT_COLOR = '#FFFBEA';

/** Lengths at title scale 1. */
const TITLE = { fontSize: 164, slotHeight: 192, glowBlur: 18 };
const SPRIG_PLACEMENT = { gap: 40, drop: 26, reservedWidth: 280 };

const NARROW_SLOT_INSET = 24;
const MIN_SPRIG_WIDTH = 130;
const GLOW_OUTLINE = 0.18;
const SATIN_STITCH = { angle: 45, width: 1.2, pitch: 5 };
const SATIN_SHEEN = { color: '#6F8BB8', opacity: 0.38, blendMode: 'sourceAtop' } as const;

export function getTitleSlot({ box, titleScale }: HeaderInput): TitleSlot {
  const inset = isNarrowBox(box)
    ? NARROW_SLOT_INSET
    : SPRIG_PLACEMENT.reservedWidth * Math.min(1, titleScale);
  const bounds = insetRect({ ...box, height: TITLE.slotHeight * titleScale }, inset, 0);
  return { font: TITLE_FONT, fontSize: TITLE.fontSize * titleScale, bounds, align: 'center' };
}

/** Draws a sprig at each end of the title. They shrink, then disappear, as the title grows. */
function drawSprigs(painter: Painter, { text, titleScale }: TitleLayout, box: Rect): void {
  const center = getCenter(text);
  const distance = text.width / 2 + SPRIG_PLACEMENT.gap * titleScale;
  const width = Math.min(SPRIG.bounds.width * titleScale, box.width / 2 - distance);
  if (width < MIN_SPRIG_WIDTH) return;
  const y = center.y + (SPRIG_PLACEMENT.drop * text.fontSize) / TITLE.fontSize;
  drawOrnamentPair(painter, SPRIG, { x: center.x, y }, distance, width);
}

export function drawTitle(painter: Painter, title: TitleLayout, { box, glow }: StyleContext): void {
  const { text, titleScale } = title;
  const sunlight = { color: SUNLIGHT_COLOR, outline: GLOW_OUTLINE };
  drawTextHalo(painter, text, sunlight, { blur: TITLE.glowBlur * titleScale, opacity: glow });
  drawSprigs(painter, title, box);

  const { opacity, ...shadow } = THREAD_SHADOW;
  drawTextHalo(painter, text, shadow, { opacity });
  const bounds = getInkBounds(text);
  painter.drawLayer({ bounds }, () => {
    painter.drawText(text, { color: THREADS.navy });
    drawStripes(painter, bounds, SATIN_STITCH, SATIN_SHEEN);
  });
}
