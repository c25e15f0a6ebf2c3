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
}

/** With one price column, every size column labels it. With several, each takes the one to its left. */
export function listPriceSlots(
  columns: ImportColumn[],
  getHeaderLabel: (column: ImportColumn) => string,
): PriceSlot[] {
  const priceColumns = columns.filter(column => column.role === 'price');
  const sizeIndexes = columns.filter(column => column.role === 'size').map(column => column.index);
  return priceColumns.map(column =>
    priceColumns.length === 1
      ? { priceIndex: column.index, labelIndexes: sizeIndexes, headerLabel: '' }
      : {
          priceIndex: column.index,
          labelIndexes: sizeIndexes.filter(index => index === column.index - 1),
          headerLabel: getHeaderLabel(column),
        },
  );
}

export function readRowPrices(
  { cells, source }: TableRow,
  slots: PriceSlot[],
  priceFormat: PriceFormat,
): ParsedPrice[] {
  return slots.flatMap(({ priceIndex, labelIndexes, headerLabel }) => {
    const cellLabel = labelIndexes
      .map(index => cells[index] ?? '')
      .filter(cell => cell !== '')
      .join(' ');
    const prices = parsePriceCell(cells[priceIndex] ?? '', priceFormat);
    if (prices.length === 0 && cellLabel !== '')
      return [{ label: cellLabel, result: { isValid: true, priceCents: null }, source }];
    return prices.map(({ label, result }) => ({ label: label || cellLabel || headerLabel, result, source }));
  });
}
