import { isTitleCase, isUpperCase } from '../vocabulary/letterCase';
import { isSectionTitle } from '../vocabulary/sectionTitles';
import { detectTextStyle, isUpperCaseDescription, type TextStyle } from './detectTextStyle';
import { splitNameAndDescription } from './splitNameAndDescription';
import { listLinePrices, type TextLine } from './textLine';
import { isDescriptionLike, isEvidentHeading, isTitleLike } from './textShape';

type LineRole = 'heading' | 'item' | 'description' | 'sizeHeader' | 'skipped';

interface LineContext {
  style: TextStyle;
  /** The item that a description would belong to. */
  itemLine: TextLine | null;
  previousLine: TextLine | undefined;
  /** Whether an item follows, directly or after one line of prose. */
  isBeforeItem: boolean;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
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
  const { style, itemLine, previousLine } = context;
  if (!context.isBeforeItem || line.tags.length > 0) return false;
  const isBelowItem = previousLine?.kind === 'item';
  const isSetApart = line.isAfterBlankLine && !(isBelowItem && style.hasBlankLinesBeforeDescriptions);
  if (isSetApart || previousLine === undefined) return isTitleLike(capitalizeText(line.text));
  if (itemLine === null) return isTitleLike(line.text) && !isEvidentHeading(previousLine);
  const isPossibleDescription =
    isBelowItem && style.hasDescriptionsBelow && (style.hasTitleCaseDescriptions || !isTitleCase(line.text));
  return isTitleLike(line.text) && style.hasUnmarkedHeadings && !isPossibleDescription;
}

function isDescription(line: TextLine, { style, itemLine, previousLine }: LineContext): boolean {
  if (itemLine === null) return false;
  if (line.isAfterBlankLine) return style.hasBlankLinesBeforeDescriptions && previousLine === itemLine;
  // Below an item that has its description already, a line is more likely a note.
  const { description } = splitNameAndDescription(itemLine.entries.at(-1)?.text ?? '');
  return description === '' || isUpperCase(description) || style.hasDescriptionsBelow || line.text === '';
}

/** In a text with no price at all, every short line is an item. */
function getUnpricedListRole(line: TextLine): LineRole {
  const isHeading =
    line.hasHeadingMarkup ||
    (isEvidentHeading(line) && (line.isAfterBlankLine || !isSectionTitle(line.text)));
  if (isHeading && !line.hasListMarker) return 'heading';
  return isDescriptionLike(capitalizeText(splitNameAndDescription(line.text).name)) ? 'skipped' : 'item';
}

function getTextRole(line: TextLine, context: LineContext): LineRole {
  const { itemLine } = context;
  const isIndented = itemLine !== null && line.indentWidth > itemLine.indentWidth;
  if (line.hasListMarker && itemLine?.hasListMarker && !isIndented && !line.hasHeadingMarkup) return 'item';
  if (itemLine && context.style.hasUpperCaseDescriptions && isUpperCaseDescription(line))
    return 'description';
  if (isEvidentHeading(line)) return 'heading';
  if (isIndented && (itemLine.hasListMarker || !line.isAfterBlankLine)) return 'description';
  if (isPlainHeading(line, context)) return 'heading';
  return isDescription(line, context) ? 'description' : 'skipped';
}

function getLineRole(line: TextLine, context: LineContext): LineRole {
  switch (line.kind) {
    case 'text':
      return context.style.hasPrices ? getTextRole(line, context) : getUnpricedListRole(line);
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
  const style = detectTextStyle(lines);
  let itemLine: TextLine | null = null;
  return lines.map((line, index) => {
    const role = getLineRole(line, {
      style,
      itemLine,
      previousLine: lines[index - 1],
      isBeforeItem: isBeforeItem(lines, index),
    });
    if (role !== 'description') itemLine = role === 'item' ? line : null;
    return role;
  });
}
