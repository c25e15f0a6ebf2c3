import { CENT_WORD_PATTERN } from '../../currencyMarks';
import type { PriceFormat } from '../../priceFormat';
import type { ParsedPrice } from '../parsedMenu';
import type { ImportColumn } from './importColumn';
import { parsePriceCell } from './parsePriceCell';
import type { TableRow } from './table';

/** Where one price of a row is, and what labels it. */
interface PriceSlot {
  priceIndex: number;
  labelIndexes: number[];
  /** The label that the column's header gives. */
  headerLabel: string;
  /** Whether the header says that whole numbers are hundredths, as "price_cents" does. */
  isInCents: boolean;
}

const CENT_HEADER = new RegExp(`(?:^|[\\s_(]|price)(?:${CENT_WORD_PATTERN}|p(?=\\)))\\)?$`, 'i');

/** With one price column, every size column labels it. With several, each takes the one to its left. */
export function listPriceSlots(
  columns: ImportColumn[],
  getHeaderLabel: (column: ImportColumn) => string,
): PriceSlot[] {
  const priceColumns = columns.filter(column => column.role === 'price');
  const sizeIndexes = columns.filter(column => column.role === 'size').map(column => column.index);
  const isSingleColumn = priceColumns.length === 1;
  return priceColumns.map(column => ({
    priceIndex: column.index,
    labelIndexes: isSingleColumn ? sizeIndexes : sizeIndexes.filter(index => index === column.index - 1),
    headerLabel: isSingleColumn ? '' : getHeaderLabel(column),
    isInCents: CENT_HEADER.test(column.header),
  }));
}

function convertCentsCell(cell: string): string {
  return /^\d+$/.test(cell) ? cell.padStart(3, '0').replace(/\d\d$/, '.$&') : cell;
}

/** A till writes 0.00 in the price columns that an item does not use. */
export function removeUnusedPrices(prices: ParsedPrice[]): ParsedPrice[] {
  const usedPrices = prices.filter(({ result }) => !result.isValid || result.priceCents !== 0);
  return usedPrices.length > 0 ? usedPrices : prices.slice(0, 1);
}

export function readRowPrices(
  { cells, source }: TableRow,
  slots: PriceSlot[],
  priceFormat: PriceFormat,
): ParsedPrice[] {
  return slots.flatMap(({ priceIndex, labelIndexes, headerLabel, isInCents }) => {
    const cellLabel = labelIndexes
      .map(index => cells[index] ?? '')
      .filter(cell => cell !== '')
      .join(' ');
    const priceCell = cells[priceIndex] ?? '';
    const prices = parsePriceCell(isInCents ? convertCentsCell(priceCell) : priceCell, priceFormat);
    if (prices.length === 0 && cellLabel !== '')
      return [{ label: cellLabel, result: { isValid: true, priceCents: null }, source }];
    return prices.map(({ label, result }) => ({ label: label || cellLabel || headerLabel, result, source }));
  });
}
