import { isMajority } from '../statistics';
import { isTitleCase, isUpperCase } from '../vocabulary/letterCase';
import { isSectionTitle } from '../vocabulary/sectionTitles';
import type { TextLine } from './textLine';
import { isDescriptionLike, isExplicitHeading } from './lineHeuristics';

/** The conventions of the whole text, which settle lines that could be read either way. */
export interface TextConventions {
  hasPrices: boolean;
  hasDescriptionsBelow: boolean;
  hasBlankLinesBeforeDescriptions: boolean;
  /** Whether descriptions are in capitals, so that capitals do not mark a heading. */
  hasUpperCaseDescriptions: boolean;
  /** Whether no description is in sentence case, so that title case does not mark a heading. */
  hasTitleCaseDescriptions: boolean;
  /** Whether the text has a plain first heading and sets no later line apart with a blank line. */
  hasUnmarkedHeadings: boolean;
}

const MIN_DESCRIBED_ITEM_SHARE = 0.45;

/** Returns whether enough of `items` have a description for that to be the text's convention. */
export function isDescriptionUsual<Item>(items: Item[], hasDescription: (item: Item) => boolean): boolean {
  const describedCount = items.filter(hasDescription).length;
  return describedCount > 1 && describedCount / items.length >= MIN_DESCRIBED_ITEM_SHARE;
}

function isPlainText(line: TextLine | undefined): line is TextLine {
  return line?.kind === 'text' && !isExplicitHeading(line);
}

export function isUpperCaseDescription(line: TextLine | undefined): boolean {
  return (
    line?.kind === 'text' &&
    !line.isAfterBlankLine &&
    !line.hasHeadingMarkup &&
    !isSectionTitle(line.text) &&
    isUpperCase(line.text)
  );
}

export function detectTextConventions(lines: TextLine[]): TextConventions {
  const linesBelowItems = lines.flatMap((line, index) => (line.kind === 'item' ? [lines[index + 1]] : []));
  const descriptions = linesBelowItems.filter(isPlainText);
  const hasDescriptionsBelow = isDescriptionUsual(linesBelowItems, isPlainText);
  const firstItemIndex = lines.findIndex(line => line.kind === 'item');
  const firstHeading = lines[firstItemIndex - 1];
  return {
    hasPrices: firstItemIndex !== -1,
    hasDescriptionsBelow,
    hasBlankLinesBeforeDescriptions:
      hasDescriptionsBelow &&
      descriptions.every(line => line.isAfterBlankLine) &&
      descriptions.some(line => isDescriptionLike(line.text)),
    hasTitleCaseDescriptions: descriptions.every(line => isTitleCase(line.text)),
    hasUpperCaseDescriptions: isMajority(linesBelowItems, isUpperCaseDescription),
    hasUnmarkedHeadings:
      firstHeading?.kind === 'text' &&
      !firstHeading.hasHeadingMarkup &&
      !isUpperCase(firstHeading.text) &&
      !lines.slice(firstItemIndex).some(line => line.kind === 'text' && line.isAfterBlankLine),
  };
}
