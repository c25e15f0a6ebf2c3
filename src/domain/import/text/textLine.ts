import type { SourceLine } from '../importResult';
import type { MarkedText } from '../vocabulary/extractMarkers';
import type { CleanLine } from './cleanLine';
import type { SizeHeader } from './parseSizeHeader';
import type { LineEntry } from './splitPricedLine';

type LineKind =
  /** Text without a price: a heading, a name, a description or a note. */
  | 'text'
  /** Prices without a name. */
  | 'prices'
  | 'item'
  | 'sizeHeader'
  | 'notice';

/** A line that has a letter or a digit. */
export interface TextLine extends CleanLine, MarkedText {
  kind: LineKind;
  source: SourceLine;
  /** Empty unless `kind` is `prices` or `item`. */
  entries: LineEntry[];
  /** The line that each price was read from, where it is not `source`. */
  priceSources?: SourceLine[];
  sizeHeader: SizeHeader | null;
  indentWidth: number;
  isAfterBlankLine: boolean;
}

export function listLinePrices(line: TextLine): LineEntry['prices'] {
  const [firstEntry] = line.entries;
  return firstEntry && line.entries.length === 1
    ? firstEntry.prices
    : line.entries.flatMap(entry => entry.prices);
}

export function isStandalonePrice(line: TextLine | undefined): boolean {
  const prices = line?.kind === 'prices' ? listLinePrices(line) : [];
  return prices.length === 1 && prices[0]?.label === '';
}
