import { joinSourceLines } from '../splitSourceLines';
import { isMajority } from '../statistics';
import { startsInLowerCase } from '../vocabulary/letterCase';
import { isSectionTitle } from '../vocabulary/sectionTitles';
import { listLinePrices, type TextLine } from './textLine';
import { isDescriptionLike, isEvidentHeading } from './textShape';

/** A name and up to three lines of description. */
const MAX_LINES_ABOVE_PRICE = 4;

/** Returns the text lines directly above `lines[index]`, nearest last. */
function listTextLinesAbove(lines: TextLine[], index: number): TextLine[] {
  const linesAbove = lines.slice(Math.max(0, index - MAX_LINES_ABOVE_PRICE), index);
  return linesAbove.slice(linesAbove.findLastIndex(line => line.kind !== 'text') + 1);
}

/** Returns whether most items are written as a name, then a description, then a price. */
function hasDescriptionsAbovePrices(lines: TextLine[]): boolean {
  const blocks = lines
    .map((line, index) => (line.kind === 'prices' ? listTextLinesAbove(lines, index) : []))
    .filter(block => block.length > 0);
  return isMajority(blocks, block => {
    const [upperLine, lowerLine] = block.slice(-2);
    if (!upperLine || !lowerLine || isSectionTitle(upperLine.text)) return false;
    return !isDescriptionLike(upperLine.text) && lowerLine.text.length > upperLine.text.length;
  });
}

/** Returns the lines at the end of `block` that hold the item's name and description. */
function selectItemLines(block: TextLine[], isDescriptionExpected: boolean): TextLine[] {
  const nameIndex = block.findLastIndex(line => !isDescriptionLike(line.text));
  const nameLine = block[nameIndex];
  if (!nameLine || isSectionTitle(nameLine.text)) return block.slice(-1);

  const upperLine = block[nameIndex - 1];
  const isShortDescription =
    isDescriptionExpected &&
    nameIndex === block.length - 1 &&
    upperLine !== undefined &&
    !isSectionTitle(upperLine.text) &&
    (upperLine.isAfterBlankLine || !nameLine.isAfterBlankLine) &&
    !isEvidentHeading(nameLine);
  return block.slice(isShortDescription ? nameIndex - 1 : nameIndex);
}

/** Returns one item line with the text and prices of all of `lines`. */
function mergeLines(firstLine: TextLine, otherLines: TextLine[]): TextLine {
  const lines = [firstLine, ...otherLines];
  const [name = '', ...descriptions] = lines
    .map(line => line.entries[0]?.text ?? line.text)
    .filter(text => text !== '');
  return {
    ...firstLine,
    kind: 'item',
    source: joinSourceLines(
      firstLine.source,
      otherLines.map(line => line.source),
    ),
    entries: [
      { text: [name, descriptions.join(' ')].join('\t').trim(), prices: lines.flatMap(listLinePrices) },
    ],
    priceSources: lines.flatMap(line => listLinePrices(line).map(() => line.source)),
    tags: lines.flatMap(line => line.tags),
    soldOut: lines.some(line => line.soldOut),
  };
}

function hasSizeLabel(line: TextLine): boolean {
  return listLinePrices(line)[0]?.label !== '';
}

/** Returns the price lines below `lines[index]` that give further sizes of the same item. */
function listSizeLinesBelow(lines: TextLine[], index: number): TextLine[] {
  const isLabelRequired = lines[index]?.kind === 'item';
  let endIndex = index + 1;
  for (let line = lines[endIndex]; line?.kind === 'prices'; line = lines[++endIndex]) {
    if (!hasSizeLabel(line) && (isLabelRequired || line.isAfterBlankLine)) break;
  }
  return lines.slice(index + 1, endIndex);
}

/** Returns whether an item line is the description and price of the name above: "tomato, basil 9.50". */
function isPricedDescription(line: TextLine, lineAbove?: TextLine, lineBelow?: TextLine): boolean {
  const text = line.entries[0]?.text ?? '';
  return (
    lineAbove?.kind === 'text' &&
    !isDescriptionLike(lineAbove.text) &&
    !isSectionTitle(lineAbove.text) &&
    !line.isAfterBlankLine &&
    !line.hasListMarker &&
    line.entries.length === 1 &&
    (lineBelow?.kind !== 'item' || (startsInLowerCase(text) && !startsInLowerCase(lineBelow.text))) &&
    isDescriptionLike(text.split(/\t| [-–—] /, 1)[0] ?? '')
  );
}

/** Joins a name, a description and prices that are written on separate lines into one item line. */
export function joinItemLines(lines: TextLine[]): TextLine[] {
  const isDescriptionExpected = hasDescriptionsAbovePrices(lines);
  const joinedLines: TextLine[] = [];
  let nextIndex = 0;
  lines.forEach((line, index) => {
    if (index < nextIndex) return;
    let linesAbove: TextLine[] = [];
    if (line.kind === 'prices') {
      linesAbove = selectItemLines(listTextLinesAbove(lines, index), isDescriptionExpected);
    } else if (line.kind === 'item' && isPricedDescription(line, lines[index - 1], lines[index + 1])) {
      linesAbove = lines.slice(index - 1, index);
    }
    const isOneItem = line.entries.length === 1 && (line.kind === 'item' || linesAbove.length > 0);
    const linesBelow = isOneItem ? listSizeLinesBelow(lines, index) : [];
    const [firstLine = line, ...otherLines] = [...linesAbove, line, ...linesBelow];

    joinedLines.length -= linesAbove.length;
    joinedLines.push(otherLines.length > 0 ? mergeLines(firstLine, otherLines) : line);
    nextIndex = index + 1 + linesBelow.length;
  });
  return joinedLines;
}
