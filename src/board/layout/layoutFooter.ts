import type { DietaryTag } from '../../domain/menuItem';
import { getBottom, getRight, sumNumbers, type Point, type Rect } from './geometry';
import type { LayoutContext } from './LayoutContext';
import { mirrorLegend } from './mirrorLayout';
import type { FooterLayout, LegendEntry } from './SlideLayout';
import { getBadgeWidth } from './tagBadges';
import { positionText, wrapText, type TextBlock } from './textBlock';
import { isMostlyRightToLeft } from './textDirection';

export const FOOTER_FONT_SIZE = 22;
const CENTER_LINE_OFFSET = 16;
const MAX_LINE_HEIGHT = 2 * CENTER_LINE_OFFSET;
const LINE_PITCH = 36;
const MAX_LINE_COUNT = 2;
const BADGE_HEIGHT = 27;
const BADGE_TO_LABEL_GAP = 10;
const ENTRY_GAP = 28;
const PAGE_MARKS_WIDTH = 190;

interface MeasuredEntry {
  tag: DietaryTag;
  label: TextBlock;
  width: number;
}

function measureLine(entries: MeasuredEntry[]): number {
  return sumNumbers(entries.map(entry => entry.width)) + ENTRY_GAP * (entries.length - 1);
}

function breakIntoLines(entries: MeasuredEntry[], maxWidth: number): MeasuredEntry[][] {
  const lines: MeasuredEntry[][] = [];
  for (const entry of entries) {
    const line = lines.at(-1);
    if (line && measureLine([...line, entry]) <= maxWidth) line.push(entry);
    else lines.push([entry]);
  }
  return lines;
}

/** Breaks the legend into at most two lines, shrinking its text if a language needs more or taller lines. */
function fitLegend(tags: DietaryTag[], maxWidth: number, context: LayoutContext): MeasuredEntry[][] {
  const { measurer, style, strings } = context;
  for (let fontSize = Math.round(FOOTER_FONT_SIZE * (style.fonts.legend.sizeRatio ?? 1)); ; fontSize--) {
    const entries = tags.map(tag => {
      const label = wrapText(measurer.shapeText(strings.tags[tag], style.fonts.legend), fontSize);
      return { tag, label, width: getBadgeWidth(tag, BADGE_HEIGHT) + BADGE_TO_LABEL_GAP + label.width };
    });
    const lines = breakIntoLines(entries, maxWidth);
    const isWithinLineHeight = entries.every(entry => entry.label.height <= MAX_LINE_HEIGHT);
    if ((lines.length <= MAX_LINE_COUNT && isWithinLineHeight) || fontSize === 1) return lines;
  }
}

/** `start` is the left end of the line's middle. */
function positionLine(entries: MeasuredEntry[], start: Point): LegendEntry[] {
  let x = start.x;
  return entries.map(({ tag, label, width }) => {
    const badgeWidth = getBadgeWidth(tag, BADGE_HEIGHT);
    const badge = { tag, x, y: start.y - BADGE_HEIGHT / 2, width: badgeWidth, height: BADGE_HEIGHT };
    x += width + ENTRY_GAP;
    const anchor = { x: getRight(badge) + BADGE_TO_LABEL_GAP, y: start.y - label.height / 2 };
    return { badge, label: positionText(label, 'caption', anchor) };
  });
}

/** Lays out the legend of `tags` at the bottom of `bounds`, clear of the page marks. `isMirrored` swaps their sides. */
export function layoutFooter(
  tags: DietaryTag[],
  bounds: Rect,
  context: LayoutContext,
  isMirrored = false,
): FooterLayout {
  const maxWidth = bounds.width - PAGE_MARKS_WIDTH;
  const centerY = getBottom(bounds) - CENTER_LINE_OFFSET;

  const lines = fitLegend(tags, maxWidth, context);
  const hasSpaceToCenter =
    lines.length === 1 && lines.every(line => measureLine(line) <= maxWidth - PAGE_MARKS_WIDTH);
  const isCentered = context.style.legendAlign === 'center' && hasSpaceToCenter;
  const legend = lines.flatMap((entries, lineIndex) => {
    const width = measureLine(entries);
    const indent = isCentered ? (bounds.width - width) / 2 : 0;
    const x = isMirrored ? getRight(bounds) - indent - width : bounds.x + indent;
    const line = positionLine(entries, { x, y: centerY - LINE_PITCH * (lines.length - 1 - lineIndex) });
    return isMostlyRightToLeft(line.map(entry => entry.label.text))
      ? mirrorLegend(line, x + width / 2)
      : line;
  });
  const pageMarkAnchor = { x: isMirrored ? bounds.x : getRight(bounds), y: centerY };
  return { bounds, legend, pageMarkAnchor, isMirrored };
}
