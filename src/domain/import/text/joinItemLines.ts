import { joinSourceLines } from '../splitSourceLines';
import { startsInLowerCase } from '../vocabulary/letterCase';
import { isSectionTitle } from '../vocabulary/sectionTitles';
import { detectBlockLayout, selectItemLines } from './selectItemLines';
import { listLinePrices, type TextLine } from './textLine';
import { isDescriptionLike } from './lineHeuristics';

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
  const label = listLinePrices(line)[0]?.label ?? '';
  // Alone on a line, "Piccolo" is a coffee and not the Italian size.
  return label !== '' && label.toLowerCase() !== 'piccolo';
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
  const layout = detectBlockLayout(lines);
  const joinedLines: TextLine[] = [];
  let nextIndex = 0;
  lines.forEach((line, index) => {
    if (index < nextIndex) return;
    let linesAbove: TextLine[] = [];
    if (line.kind === 'prices') {
      linesAbove = selectItemLines(lines, index, layout);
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
