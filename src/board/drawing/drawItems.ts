import { createCenteredRect, getCenter } from '../layout/geometry';
import type { DotRun, ItemLayout, TextBox } from '../layout/SlideLayout';
import { getLineBounds } from '../layout/textBlock';
import type { BoardStyle, ColoredText } from '../styles/BoardStyle';
import { drawSoldOutBadge, drawTagBadge } from './drawBadges';
import type { Painter } from './Painter';

/** Lengths in name sizes. */
const STRIKE_THICKNESS = 0.045;
const STRIKE_OVERHANG = 0.08;
const STRIKE_DROP = 0.06;

function listColoredTexts(item: ItemLayout, { colors }: BoardStyle): ColoredText[] {
  return item.texts.map(text => {
    if (text.role === 'price') return { text, color: colors.price };
    return { text, color: text.role === 'name' && !item.soldOutBadge ? colors.name : colors.description };
  });
}

/** Returns the texts that glow. A sold-out item does not. */
export function listGlowingTexts(items: ItemLayout[], style: BoardStyle): ColoredText[] {
  return items.filter(item => !item.soldOutBadge).flatMap(item => listColoredTexts(item, style));
}

/** Draws the dots as one dashed line whose dashes are all round caps. */
function drawDots(painter: Painter, { x, y, width, pitch, radius }: DotRun, color: string): void {
  const end = { x: x + width + pitch / 2, y };
  painter.drawLine({ x, y }, end, { color, strokeWidth: 2 * radius, hasRoundCaps: true, dash: [0, pitch] });
}

function drawStrikethrough(painter: Painter, name: TextBox, color: string): void {
  const { fontSize } = name;
  name.breaks.lines.forEach((_line, lineIndex) => {
    const line = getLineBounds(name, lineIndex);
    const center = { x: getCenter(line).x, y: getCenter(line).y + STRIKE_DROP * fontSize };
    const width = line.width + 2 * STRIKE_OVERHANG * fontSize;
    painter.drawRect(createCenteredRect(center, width, STRIKE_THICKNESS * fontSize), { color });
  });
}

/** Draws an item's sharp text, badges, dots and rules. */
export function drawItem(painter: Painter, item: ItemLayout, style: BoardStyle): void {
  const { colors } = style;
  for (const { text, color } of listColoredTexts(item, style)) {
    painter.drawText(text, { color });
    if (item.soldOutBadge && text.role === 'name') drawStrikethrough(painter, text, colors.alert);
  }
  for (const badge of item.tags) drawTagBadge(painter, badge, style);
  for (const rule of item.rules) painter.drawRect(rule, { color: colors.leader });
  if (item.dots) drawDots(painter, item.dots, colors.leader);
  if (item.soldOutBadge) drawSoldOutBadge(painter, item.soldOutBadge, style);
}
