import { MAX_ITEM_NAME_LENGTH } from '../../menuItem';
import { getShare } from '../statistics';
import { startsInLowerCase } from '../vocabulary/letterCase';
import { isSectionTitle } from '../vocabulary/sectionTitles';
import type { TextLine } from './textLine';
import { isDescriptionLike, isEvidentHeading, isTitleLike } from './textShape';

export type LineRole = 'heading' | 'item' | 'description' | 'sizeHeader' | 'skipped';

/** The conventions of the whole text, which settle lines that could be read either way. */
interface TextStyle {
  hasPrices: boolean;
  hasDescriptionsBelow: boolean;
  hasBlankLinesBeforeDescriptions: boolean;
  /** Whether headings stand out by markup, capitals or a blank line. */
  hasDistinctHeadings: boolean;
}

interface LineContext {
  /** The item that a description would belong to. */
  itemLine: TextLine | null;
  previousLine: TextLine | undefined;
  /** Whether an item follows, directly or after one line of prose. */
  isBeforeItem: boolean;
}

const MIN_DESCRIBED_ITEM_SHARE = 0.45;

function detectTextStyle(lines: TextLine[]): TextStyle {
  const isPlainText = (line?: TextLine): line is TextLine => line?.kind === 'text' && !isEvidentHeading(line);
  const linesBelowItems = lines.flatMap((line, index) => (line.kind === 'item' ? [lines[index + 1]] : []));
  const textBelowItems = linesBelowItems.filter(isPlainText);
  const hasDescriptionsBelow =
    textBelowItems.length > 1 && getShare(linesBelowItems, isPlainText) >= MIN_DESCRIBED_ITEM_SHARE;
  const firstItemIndex = lines.findIndex(line => line.kind === 'item');
  const firstHeading = lines[firstItemIndex - 1];
  return {
    hasPrices: firstItemIndex !== -1,
    hasDescriptionsBelow,
    hasBlankLinesBeforeDescriptions:
      hasDescriptionsBelow &&
      textBelowItems.every(line => line.isAfterBlankLine) &&
      textBelowItems.some(line => isDescriptionLike(line.text)),
    hasDistinctHeadings:
      firstHeading?.kind !== 'text' ||
      (isEvidentHeading(firstHeading) && !isSectionTitle(firstHeading.text)) ||
      firstHeading.hasHeadingMarkup ||
      (firstHeading.text === firstHeading.text.toUpperCase() &&
        firstHeading.text !== firstHeading.text.toLowerCase()) ||
      lines.slice(firstItemIndex).some(line => line.kind === 'text' && line.isAfterBlankLine),
  };
}

function isPlainHeading(line: TextLine, context: LineContext, style: TextStyle): boolean {
  if (!context.isBeforeItem || line.tags.length > 0) return false;
  const isBelowItem = context.previousLine?.kind === 'item';
  const isSetApart = line.isAfterBlankLine && !(isBelowItem && style.hasBlankLinesBeforeDescriptions);
  if (isSetApart || !context.previousLine)
    return isTitleLike(line.text.charAt(0).toUpperCase() + line.text.slice(1));
  if (context.itemLine === null) return isTitleLike(line.text) && !isEvidentHeading(context.previousLine);
  return isTitleLike(line.text) && !style.hasDistinctHeadings && !(isBelowItem && style.hasDescriptionsBelow);
}

function isDescription(line: TextLine, { itemLine, previousLine }: LineContext, style: TextStyle): boolean {
  if (itemLine === null) return false;
  if (line.isAfterBlankLine) return style.hasBlankLinesBeforeDescriptions && previousLine === itemLine;
  // A second description is more likely a note, unless it continues the line above.
  const hasInlineDescription = /\t| [-–—] /.test(itemLine.entries.at(-1)?.text ?? '');
  return !hasInlineDescription || style.hasDescriptionsBelow || line.text === '';
}

function getTextRole(line: TextLine, context: LineContext, style: TextStyle): LineRole {
  const { itemLine } = context;
  if (!style.hasPrices) {
    if (isEvidentHeading(line) && !line.hasListMarker) return 'heading';
    const name = line.text.split(/\t| [-–—] /)[0] ?? '';
    const isName =
      name.length <= MAX_ITEM_NAME_LENGTH &&
      (startsInLowerCase(name) ? isTitleLike(name.toUpperCase()) : !isDescriptionLike(name));
    return isName ? 'item' : 'skipped';
  }
  const isIndented = itemLine !== null && line.indentWidth > itemLine.indentWidth;
  if (line.hasListMarker && itemLine?.hasListMarker && !isIndented && !line.hasHeadingMarkup) return 'item';
  if (isEvidentHeading(line)) return 'heading';
  if (isIndented && (itemLine.hasListMarker || !line.isAfterBlankLine)) return 'description';
  if (isPlainHeading(line, context, style)) return 'heading';
  return isDescription(line, context, style) ? 'description' : 'skipped';
}

/** Returns the role of each line, in order. */
export function assignLineRoles(lines: TextLine[]): LineRole[] {
  const style = detectTextStyle(lines);
  const startsItems = (line?: TextLine): boolean => line?.kind === 'item' || line?.kind === 'sizeHeader';
  let itemLine: TextLine | null = null;

  return lines.map((line, index) => {
    const nextLine = lines[index + 1];
    const isBeforeProse =
      nextLine !== undefined && (nextLine.kind === 'notice' || isDescriptionLike(nextLine.text));
    const isBeforeItem =
      startsItems(nextLine) || (line.isAfterBlankLine && isBeforeProse && startsItems(lines[index + 2]));
    const context = { itemLine, previousLine: lines[index - 1], isBeforeItem };

    let role: LineRole = 'skipped';
    if (line.kind === 'text') role = getTextRole(line, context, style);
    if (line.kind === 'item' || line.kind === 'sizeHeader') role = line.kind;
    // A size alone, such as "Bowl 12", with no name above it.
    if (line.kind === 'prices' && line.entries[0]?.prices.length === 1 && line.entries[0].prices[0]?.label)
      role = 'item';

    if (role !== 'description') itemLine = role === 'item' ? line : null;
    return role;
  });
}
