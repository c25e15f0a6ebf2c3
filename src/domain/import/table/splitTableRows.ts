import type { PriceFormat } from '../../priceFormat';
import { isSizeLabel } from '../vocabulary/sizeLabels';
import { parseHeader } from './parseHeader';
import { isPriceCell } from './parsePriceCell';
import { countValues, type Table, type TableRow } from './table';

export const MAX_TITLE_ROW_COUNT = 20;
const MAX_PRICED_TITLE_ROW_COUNT = 2;
const PRICE_PLACEHOLDER = /^(?:[-?#].*|mp|poa|sq|tb[acd]|n\/?a|nan|free|varies|variable|market.*|ask.*)$/i;

export function hasPriceCell(row: TableRow, priceFormat: PriceFormat): boolean {
  return countValues(row) > 1 && row.cells.some(cell => isPriceCell(cell, priceFormat));
}

export function isKnownHeader(row: TableRow, priceFormat: PriceFormat): boolean {
  const kinds = row.cells.map(cell => parseHeader(cell, priceFormat).kind);
  const knownCount = kinds.filter(kind => kind !== 'unknown').length;
  return (
    knownCount >= 2 &&
    kinds.some(kind => kind === 'name' || kind === 'price') &&
    !hasPriceCell(row, priceFormat)
  );
}

/** Rules out what an item has in place of a price: "MP", "n/a", "ask us", "about 4.50". */
function isPossiblePriceHeader(cell: string): boolean {
  return isSizeLabel(cell) || (cell !== '' && !/\d/.test(cell) && !PRICE_PLACEHOLDER.test(cell));
}

/** Returns the index of the header: a row of known headers, or text above the first row's prices. Else -1. */
function findHeaderIndex(rows: TableRow[], priceFormat: PriceFormat): number {
  const leadingRows = rows.slice(0, MAX_TITLE_ROW_COUNT + 1);
  const pricedIndex = leadingRows.findIndex(row => hasPriceCell(row, priceFormat));
  const knownIndex = leadingRows.findIndex(row => isKnownHeader(row, priceFormat));
  // One row with a number, such as "Year, 2027", can be a title row. Several are items.
  const pricedRowCount = leadingRows
    .slice(0, knownIndex)
    .filter(row => hasPriceCell(row, priceFormat)).length;
  if (knownIndex !== -1 && pricedRowCount <= MAX_PRICED_TITLE_ROW_COUNT) return knownIndex;

  const pricedCells = rows[pricedIndex]?.cells ?? [];
  return leadingRows
    .slice(0, Math.max(0, pricedIndex))
    .findLastIndex(
      row =>
        countValues(row) > 1 &&
        pricedCells.some(
          (cell, index) => isPriceCell(cell, priceFormat) && isPossiblePriceHeader(row.cells[index] ?? ''),
        ),
    );
}

/** Without a header, the title rows end at the last empty row above the first price. */
function countTitleRows(rows: TableRow[], priceFormat: PriceFormat): number {
  const leadingRows = rows.slice(0, MAX_TITLE_ROW_COUNT + 1);
  const pricedIndex = leadingRows.findIndex(row => hasPriceCell(row, priceFormat));
  return Math.max(
    0,
    leadingRows.slice(0, pricedIndex + 1).findLastIndex(row => row.isAfterEmptyRow),
  );
}

export function splitTableRows(
  allRows: TableRow[],
  priceFormat: PriceFormat,
): Pick<Table, 'titleRows' | 'headerRow' | 'rows'> {
  const headerIndex = findHeaderIndex(allRows, priceFormat);
  const headerRow = allRows[headerIndex] ?? null;
  const titleRowCount = headerRow ? headerIndex : countTitleRows(allRows, priceFormat);
  return {
    titleRows: allRows.slice(0, titleRowCount),
    headerRow,
    rows: allRows.slice(headerRow ? headerIndex + 1 : titleRowCount),
  };
}
