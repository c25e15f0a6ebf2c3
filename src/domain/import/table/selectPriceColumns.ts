import type { ColumnProfile } from './profileColumn';
import { selectBestColumn } from './selectBestColumn';

/** A size seldom costs more than this multiple of the next smaller one. A price usually does, of its cost. */
const MAX_SIZE_PRICE_RATIO = 2.2;

function selectByHeader(columns: ColumnProfile[]): ColumnProfile[] {
  const sizeColumns = columns.filter(
    ({ meaning, content }) => meaning.kind === 'sizePrice' && content !== 'text',
  );
  const priceColumns = columns.filter(column => column.meaning.kind === 'price');
  const bestColumn = selectBestColumn(priceColumns);
  // "Size, Price, Size, Price" repeats one header.
  const bestColumns = priceColumns.filter(column => column.header === bestColumn?.header);
  return [...bestColumns, ...sizeColumns];
}

function selectByContent(columns: ColumnProfile[], nameIndex: number): ColumnProfile[] {
  const unknownColumns = columns.filter(column => column.meaning.kind === 'unknown');
  const moneyColumns = unknownColumns.filter(column => column.content === 'money');
  // Integers under an unknown header could be anything, unless no header is known.
  const hasKnownHeader = columns.some(column => column.meaning.kind === 'name');
  const integerColumns = unknownColumns.filter(
    column =>
      column.content === 'integers' && !hasKnownHeader && (column.index > nameIndex || columns.length === 2),
  );
  const candidates = moneyColumns.length > 0 ? moneyColumns : integerColumns;

  const isEachColumnSize = candidates.slice(1).every((column, index) => {
    const ratio = column.medianCents / (candidates[index]?.medianCents ?? 0);
    return ratio >= 1 && ratio <= MAX_SIZE_PRICE_RATIO;
  });
  if (isEachColumnSize) return candidates;
  return [...candidates].sort((first, second) => second.medianCents - first.medianCents).slice(0, 1);
}

/** Returns the columns that hold prices. A cost, code or weight header is never among them. */
export function selectPriceColumns(columns: ColumnProfile[], nameIndex: number): ColumnProfile[] {
  const headerColumns = selectByHeader(columns);
  return headerColumns.length > 0 ? headerColumns : selectByContent(columns, nameIndex);
}
