import { getShare, isMajority } from '../statistics';
import { isSectionTitle } from '../vocabulary/sectionTitles';
import type { TextLine } from './textLine';
import { isDescriptionLike, isExplicitHeading } from './lineHeuristics';

/** How a text lays out the items whose price is on a line of its own. */
interface BlockLayout {
  hasDescriptionsAbovePrices: boolean;
  hasBlankLinesBetweenItems: boolean;
}

/** A name and up to three lines of description. */
const MAX_LINES_ABOVE_PRICE = 4;
const MIN_EXPLICIT_DESCRIPTION_SHARE = 0.25;

/** Returns the text lines directly above `lines[index]`, nearest last. */
function listTextLinesAbove(lines: TextLine[], index: number): TextLine[] {
  const linesAbove = lines.slice(Math.max(0, index - MAX_LINES_ABOVE_PRICE), index);
  return linesAbove.slice(linesAbove.findLastIndex(line => line.kind !== 'text') + 1);
}

/** Returns whether the block's last line passes `isDescription` and has a possible name above it. */
function endsInDescription(
  block: TextLine[],
  isDescription: (text: string, name: string) => boolean,
): boolean {
  const [upperLine, lowerLine] = block.slice(-2);
  if (!upperLine || !lowerLine || isSectionTitle(upperLine.text) || isDescriptionLike(upperLine.text))
    return false;
  return isDescription(lowerLine.text, upperLine.text);
}

export function detectBlockLayout(lines: TextLine[]): BlockLayout {
  const blocks = lines
    .map((line, index) => (line.kind === 'prices' ? listTextLinesAbove(lines, index) : []))
    .filter(block => block.length > 0);
  return {
    hasDescriptionsAbovePrices:
      getShare(blocks, block => endsInDescription(block, isDescriptionLike)) >=
        MIN_EXPLICIT_DESCRIPTION_SHARE ||
      isMajority(blocks, block => endsInDescription(block, (text, name) => text.length > name.length)),
    hasBlankLinesBetweenItems: isMajority(blocks.slice(1), block =>
      block.some(line => line.isAfterBlankLine),
    ),
  };
}

/** Returns the lines above the price line `lines[index]` that hold its item's name and description. */
export function selectItemLines(lines: TextLine[], index: number, layout: BlockLayout): TextLine[] {
  const block = listTextLinesAbove(lines, index);
  const nameIndex = block.findLastIndex(line => !isDescriptionLike(line.text));
  const nameLine = block[nameIndex];
  if (!nameLine || isSectionTitle(nameLine.text)) return block.slice(-1);

  // Two short lines are either a heading and a name, or a name and a description.
  const upperLine = block[nameIndex - 1];
  if (!upperLine || nameIndex < block.length - 1) return block.slice(nameIndex);
  const isUpperLineSeparated =
    (nameLine.isAfterBlankLine && !lines[index]?.isAfterBlankLine) ||
    (upperLine.isAfterBlankLine && !layout.hasBlankLinesBetweenItems && nameIndex === 1);
  const isNameAndDescription =
    layout.hasDescriptionsAbovePrices &&
    !isUpperLineSeparated &&
    !isSectionTitle(upperLine.text) &&
    !isExplicitHeading(nameLine);
  return block.slice(isNameAndDescription ? nameIndex - 1 : nameIndex);
}
