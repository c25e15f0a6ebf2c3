import { capitalizeText } from '../../text';
import { isTitleCase, isUpperCase } from '../vocabulary/letterCase';
import { isSectionTitle } from '../vocabulary/sectionTitles';
import { detectTextConventions, isUpperCaseDescription, type TextConventions } from './detectTextConventions';
import { splitNameAndDescription } from './splitNameAndDescription';
import { listLinePrices, type TextLine } from './textLine';
import { isDescriptionLike, isExplicitHeading, isTitleLike } from './lineHeuristics';

export type LineRole = 'heading' | 'item' | 'description' | 'sizeHeader' | 'skipped';

interface LineContext {
  conventions: TextConventions;
  /** The item that a description would belong to. */
  itemLine: TextLine | null;
  previousLine: TextLine | undefined;
  /** Whether an item follows, directly or after one line of prose. */
  isBeforeItem: boolean;
}

function isBeforeItem(lines: TextLine[], index: number): boolean {
  const startsItems = (line?: TextLine): boolean => line?.kind === 'item' || line?.kind === 'sizeHeader';
  const nextLine = lines[index + 1];
  const isBeforeProse =
    nextLine !== undefined && (nextLine.kind === 'notice' || isDescriptionLike(nextLine.text));
  return (
    startsItems(nextLine) ||
    (lines[index]?.isAfterBlankLine === true && isBeforeProse && startsItems(lines[index + 2]))
  );
}

/** Returns whether a line without heading markup is a heading by its position. */
function isPlainHeading(line: TextLine, context: LineContext): boolean {
  const { conventions, itemLine, previousLine } = context;
  if (!context.isBeforeItem || line.tags.length > 0) return false;
  const isBelowItem = previousLine?.kind === 'item';
  const isSeparated = line.isAfterBlankLine && !(isBelowItem && conventions.hasBlankLinesBeforeDescriptions);
  if (isSeparated || previousLine === undefined) return isTitleLike(capitalizeText(line.text));
  if (itemLine === null) return isTitleLike(line.text) && !isExplicitHeading(previousLine);
  const isPossibleDescription =
    isBelowItem &&
    conventions.hasDescriptionsBelow &&
    (conventions.hasTitleCaseDescriptions || !isTitleCase(line.text));
  return isTitleLike(line.text) && conventions.hasUnmarkedHeadings && !isPossibleDescription;
}

function isDescription(line: TextLine, { conventions, itemLine, previousLine }: LineContext): boolean {
  if (itemLine === null) return false;
  if (line.isAfterBlankLine) return conventions.hasBlankLinesBeforeDescriptions && previousLine === itemLine;
  // Below an item that has its description already, a line is more likely a note.
  const { description } = splitNameAndDescription(itemLine.entries.at(-1)?.text ?? '');
  return (
    description === '' || isUpperCase(description) || conventions.hasDescriptionsBelow || line.text === ''
  );
}

/** In a text with no price at all, every short line is an item. */
function getUnpricedListRole(line: TextLine): LineRole {
  const isHeading =
    line.hasHeadingMarkup ||
    (isExplicitHeading(line) && (line.isAfterBlankLine || !isSectionTitle(line.text)));
  if (isHeading && !line.hasListMarker) return 'heading';
  return isDescriptionLike(capitalizeText(splitNameAndDescription(line.text).name)) ? 'skipped' : 'item';
}

function getTextRole(line: TextLine, context: LineContext): LineRole {
  const { itemLine } = context;
  const isIndented = itemLine !== null && line.indentWidth > itemLine.indentWidth;
  if (line.hasListMarker && itemLine?.hasListMarker && !isIndented && !line.hasHeadingMarkup) return 'item';
  if (itemLine && context.conventions.hasUpperCaseDescriptions && isUpperCaseDescription(line))
    return 'description';
  if (isExplicitHeading(line)) return 'heading';
  if (isIndented && (itemLine.hasListMarker || !line.isAfterBlankLine)) return 'description';
  if (isPlainHeading(line, context)) return 'heading';
  return isDescription(line, context) ? 'description' : 'skipped';
}

function getLineRole(line: TextLine, context: LineContext): LineRole {
  switch (line.kind) {
    case 'text':
      return context.conventions.hasPrices ? getTextRole(line, context) : getUnpricedListRole(line);
    case 'prices': {
      // With no name above it, the size in "Bowl 12" is the name.
      const prices = listLinePrices(line);
      return prices.length === 1 && prices[0]?.label !== '' ? 'item' : 'skipped';
    }
    case 'notice':
      return 'skipped';
    default:
      return line.kind;
  }
}

/** Returns the role of each line, in order. */
export function assignLineRoles(lines: TextLine[]): LineRole[] {
  const conventions = detectTextConventions(lines);
  let itemLine: TextLine | null = null;
  return lines.map((line, index) => {
    const role = getLineRole(line, {
      conventions,
      itemLine,
      previousLine: lines[index - 1],
      isBeforeItem: isBeforeItem(lines, index),
    });
    if (role !== 'description') itemLine = role === 'item' ? line : null;
    return role;
  });
}
