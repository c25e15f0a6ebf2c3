import { getCenter, insetRect, type Rect } from '../layout/geometry';
import type { SoldOutBadge, TagBadge } from '../layout/SlideLayout';
import { TAG_LETTERS } from '../layout/tagBadges';
import { positionTextByMiddle, wrapText } from '../layout/textBlock';
import type { FontSpec } from '../layout/TextMeasurer';
import type { BoardStyle } from '../styles/BoardStyle';
import { BASE_FONT_ASSET } from '../text/createFontLibrary';
import type { Painter } from './Painter';

const TAG_FONT: FontSpec = { asset: BASE_FONT_ASSET, lineHeight: 1, embolden: 0.03, capHeight: 0.66 };

/** Lengths in badge heights. */
const TAG_LETTER_SIZE = 0.64;
const OUTLINE_WIDTH = 0.06;
const MAX_SOLD_OUT_RADIUS = 0.2;

const CHILI = {
  size: 24,
  pod: 'M14 7C17 5.5 21 7.5 20.5 11.5C19.5 19 10 24 1 21.5C8 19.5 11.5 15 12.3 10C12.5 8.5 13 7.5 14 7Z',
  stalk: 'M17 6C17 3.5 18 2 20.5 1.5',
  stalkWidth: 2.2,
};

function drawOutline(painter: Painter, badge: Rect, color: string, radiusShare: number): void {
  const strokeWidth = OUTLINE_WIDTH * badge.height;
  const outline = insetRect(badge, strokeWidth / 2);
  painter.drawRect(outline, { color, strokeWidth }, radiusShare * outline.height);
}

function drawChili(painter: Painter, badge: Rect, { colors }: BoardStyle): void {
  const scale = badge.height / CHILI.size;
  painter.drawTransformed({ offset: badge, scale: { x: scale, y: scale } }, () => {
    painter.drawPath(CHILI.pod, { color: colors.alert });
    painter.drawPath(CHILI.stalk, { color: colors.tag, strokeWidth: CHILI.stalkWidth, hasRoundCaps: true });
  });
}

export function drawTagBadge(painter: Painter, badge: TagBadge, style: BoardStyle): void {
  if (badge.tag === 'spicy') return drawChili(painter, badge, style);
  const letters = wrapText(
    painter.measurer.shapeText(TAG_LETTERS[badge.tag], TAG_FONT),
    TAG_LETTER_SIZE * badge.height,
  );
  drawOutline(painter, badge, style.colors.tag, style.tagRadius);
  painter.drawText(positionTextByMiddle(letters, 'caption', getCenter(badge), 'center'), {
    color: style.colors.tag,
  });
}

export function drawSoldOutBadge(painter: Painter, badge: SoldOutBadge, style: BoardStyle): void {
  painter.drawTransformed({ rotation: style.soldOutTilt, pivot: getCenter(badge) }, () => {
    drawOutline(painter, badge, style.colors.alert, Math.min(MAX_SOLD_OUT_RADIUS, style.tagRadius));
    painter.drawText(badge.label, { color: style.colors.alert });
  });
}
