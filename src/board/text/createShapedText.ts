import type { SkParagraph } from '@shopify/react-native-skia';
import type { FontSpec, LineBreaks, ShapedText } from '../layout/TextMeasurer';
import { REFERENCE_SIZE } from './createTextStyle';

/** In em. Wider than any text within the length limits, and exact in Skia's 32-bit floats. */
const UNLIMITED_WIDTH = 4000;
const MIN_WIDTH = 0.1;

const MAX_KNOWN_BREAKS_COUNT = 64;

/** Two letters or digits of an alphabet that puts spaces between words. */
const WORD_INTERIOR = /^[\p{Lu}\p{Ll}\d]{2}$/u;

type LayoutParagraph = (paragraphWidth: number) => SkParagraph;

export function toParagraphWidth(widthInEm: number): number {
  return Math.round(widthInEm * REFERENCE_SIZE);
}

/** Skia rounds a width down to whole units. Rounding first makes remembered lines equal to measured ones. */
function roundWidthDown(widthInEm: number): number {
  return Math.max(MIN_WIDTH, Math.floor(widthInEm * REFERENCE_SIZE) / REFERENCE_SIZE);
}

function measureLines(layoutParagraph: LayoutParagraph, displayText: string, maxWidth: number): LineBreaks {
  const paragraph = layoutParagraph(toParagraphWidth(maxWidth));
  const metrics = paragraph.getLineMetrics();
  const lines = metrics.map(line => ({
    width: line.width / REFERENCE_SIZE,
    baseline: line.baseline / REFERENCE_SIZE,
  }));
  const emptyLine = { width: 0, baseline: 0 };
  return {
    width: Math.max(0, ...lines.map(line => line.width)),
    height: paragraph.getHeight() / REFERENCE_SIZE,
    lines: lines.length > 0 ? lines : [emptyLine],
    firstLine: lines[0] ?? emptyLine,
    lastLine: lines.at(-1) ?? emptyLine,
    wrapWidth: maxWidth,
    hasBrokenWord: metrics
      .slice(1)
      .some(({ startIndex }) => WORD_INTERIOR.test(displayText.slice(startIndex - 1, startIndex + 1))),
  };
}

/**
 * Remembers each way in which the text has broken. Lines found at one width are also the lines at every
 * smaller width that still holds the longest of them, so most requests never reach Skia.
 */
export function createShapedText(
  text: string,
  displayText: string,
  font: FontSpec,
  layoutParagraph: LayoutParagraph,
): ShapedText {
  const oneLine = measureLines(layoutParagraph, displayText, UNLIMITED_WIDTH);
  const knownBreaks: LineBreaks[] = [];

  function breakLines(requestedWidth: number): LineBreaks {
    if (requestedWidth >= oneLine.width) return oneLine;
    const maxWidth = roundWidthDown(requestedWidth);
    for (const breaks of knownBreaks) {
      if (breaks.width <= maxWidth && maxWidth <= breaks.wrapWidth) return breaks;
    }
    const measured = measureLines(layoutParagraph, displayText, maxWidth);
    // A line that mixes fonts is taller than one that does not. Reserving that height for every line lets the
    // layout move words between lines without changing the height.
    const breaks = { ...measured, height: measured.lines.length * oneLine.height };
    knownBreaks.unshift(breaks);
    knownBreaks.splice(MAX_KNOWN_BREAKS_COUNT);
    return breaks;
  }

  return { text, font, breakLines };
}
