import { FOOTER_FONT_SIZE } from '../layout/layoutFooter';
import type { FooterLayout } from '../layout/SlideLayout';
import { positionTextByMiddle, wrapText } from '../layout/textBlock';
import type { BoardStyle } from '../styles/BoardStyle';
import { drawTagBadge } from './drawBadges';
import type { Painter } from './Painter';

const MAX_MARK_COUNT = 6;
const MARK_PITCH = 30;
const MARK_HALF_WIDTH = 11;

/** A slide's index among the slides that rotate. */
export interface SlidePosition {
  index: number;
  count: number;
}

function drawPageMarks(
  painter: Painter,
  footer: FooterLayout,
  { index, count }: SlidePosition,
  style: BoardStyle,
): void {
  const { pageMarkAnchor: anchor, isMirrored } = footer;
  if (count > MAX_MARK_COUNT) {
    const counter = wrapText(
      painter.measurer.shapeText(`${index + 1} / ${count}`, style.fonts.legend),
      FOOTER_FONT_SIZE,
    );
    painter.drawText(positionTextByMiddle(counter, 'caption', anchor, isMirrored ? 'left' : 'right'), {
      color: style.colors.description,
    });
    return;
  }
  for (let markIndex = 0; markIndex < count; markIndex++) {
    const distance = MARK_HALF_WIDTH + MARK_PITCH * (count - 1 - markIndex);
    const x = isMirrored ? anchor.x + distance : anchor.x - distance;
    style.drawPageMark(painter, { x, y: anchor.y }, markIndex === index);
  }
}

export function drawFooter(
  painter: Painter,
  footer: FooterLayout,
  position: SlidePosition | null,
  style: BoardStyle,
): void {
  for (const { badge, label } of footer.legend) {
    drawTagBadge(painter, badge, style);
    painter.drawText(label, { color: style.colors.description });
  }
  if (position && position.count > 1) drawPageMarks(painter, footer, position, style);
}
