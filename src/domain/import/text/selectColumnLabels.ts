import type { TextRange } from '../findLineRange';

/** The size header that applies to the lines below it. */
export interface SizeColumns {
  labels: string[];
  /** The header's line as it was typed. */
  sourceText: string;
}

/** What stands in the column of a size that an item does not have. */
export const SIZE_PLACEHOLDER = /^(?:n\/a|[-–—])$/i;
const CELL_SEPARATOR = /\t|\|| \/ /;
const FINAL_AMOUNT = /\d(?:[.,]-)? ?\p{Sc}?$/u;
/** An amount after two or more spaces. */
const ALIGNED_AMOUNT = /(?<= {2})(?:\p{Sc} ?)?\d[\d.,]*/gu;

function splitCells(text: string): string[] {
  return text.split(CELL_SEPARATOR).map(cell => cell.trim());
}

/** A row with fewer or more cells than the header uses its tabs for alignment, so it gives no labels. */
function selectByCell(rowText: string, { labels, sourceText }: SizeColumns): string[] {
  const [cells, headerCells] = [splitCells(rowText), splitCells(sourceText)];
  if (cells.length !== headerCells.length || cells.length < labels.length) return [];
  const priceCells = cells.filter((_, index) => headerCells[index] !== '').slice(-labels.length);
  return labels.filter((_, index) => FINAL_AMOUNT.test(priceCells[index] ?? ''));
}

/** A row with a placeholder for each missing size needs no alignment. */
function selectByPlaceholder(rowText: string, { labels }: SizeColumns): string[] {
  const priceCells = splitCells(rowText.replace(/ {2,}/g, '\t'))
    .filter(cell => cell !== '')
    .slice(1)
    .slice(-labels.length);
  const isComplete =
    priceCells.length === labels.length &&
    priceCells.every(cell => SIZE_PLACEHOLDER.test(cell) || FINAL_AMOUNT.test(cell));
  return isComplete ? labels.filter((_, index) => FINAL_AMOUNT.test(priceCells[index] ?? '')) : [];
}

function listLabelRanges({ labels, sourceText }: SizeColumns): TextRange[] {
  const ranges: TextRange[] = [];
  for (const label of [...labels].reverse()) {
    const start = sourceText.slice(0, ranges[0]?.start).lastIndexOf(label);
    if (start === -1) return [];
    ranges.unshift({ start, end: start + label.length });
  }
  return ranges;
}

/** In text that is aligned with spaces, an amount has the label that is directly above it. */
function selectByOffset(rowText: string, columns: SizeColumns): string[] {
  const amounts = [...rowText.matchAll(ALIGNED_AMOUNT)];
  const labelRanges = listLabelRanges(columns);
  return columns.labels.filter((_, index) => {
    const { start = 0, end = 0 } = labelRanges[index] ?? {};
    return amounts.some(amount => amount.index < end && amount.index + amount[0].length > start);
  });
}

/** Returns the label of each of a row's `priceCount` prices, or null if their columns cannot be determined. */
export function selectColumnLabels(
  rowText: string,
  priceCount: number,
  columns: SizeColumns,
): string[] | null {
  if (priceCount === columns.labels.length) return columns.labels;
  const selectByPosition = CELL_SEPARATOR.test(rowText) ? selectByCell : selectByOffset;
  const candidates = [selectByPlaceholder(rowText, columns), selectByPosition(rowText, columns)];
  return candidates.find(labels => labels.length === priceCount) ?? null;
}
