import { MENU_CSV_COLUMNS } from '../../export/menuCsvFormat';
import type { PriceFormat } from '../../priceFormat';
import type { SourceLine } from '../importResult';
import { getShare, isMajority } from '../statistics';
import { isMarkdownTableRule } from '../text/readTextLines';
import { detectColumns } from './detectColumns';
import { parseHeader } from './parseHeader';
import { isPriceCell } from './parsePriceCell';
import { readRows } from './readRows';
import { countValues, listColumnValues, type Table, type TableRow } from './table';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LINE_COUNT = 200;
const MAX_TITLE_ROW_COUNT = 20;
const MIN_PRICED_ROW_SHARE = 0.6;
/** An unquoted "4,50" or "1,250" that does not start a cell of its own. */
const NUMBER_WITH_COMMA = /(?<![\d,"]|\d\.)\d+,\d/;

function hasPriceCell(row: TableRow, priceFormat: PriceFormat): boolean {
  return countValues(row) > 1 && row.cells.some(cell => isPriceCell(cell, priceFormat));
}

function isKnownHeader(row: TableRow, priceFormat: PriceFormat): boolean {
  const kinds = row.cells.map(cell => parseHeader(cell, priceFormat).kind);
  const knownCount = kinds.filter(kind => kind !== 'unknown').length;
  return (
    knownCount >= 2 &&
    kinds.some(kind => kind === 'name' || kind === 'price') &&
    !hasPriceCell(row, priceFormat)
  );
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
  if (knownIndex !== -1 && pricedRowCount <= 2) return knownIndex;

  const pricedCells = rows[pricedIndex]?.cells ?? [];
  return leadingRows
    .slice(0, Math.max(0, pricedIndex))
    .findLastIndex(
      row =>
        countValues(row) > 1 &&
        pricedCells.some((cell, index) => isPriceCell(cell, priceFormat) && row.cells[index]),
    );
}

function createTable(allRows: TableRow[], priceFormat: PriceFormat): Table {
  const isAppExport = MENU_CSV_COLUMNS.every(({ header }, index) => allRows[0]?.cells[index] === header);
  const headerIndex = isAppExport ? 0 : findHeaderIndex(allRows, priceFormat);
  const headerRow = allRows[headerIndex] ?? null;
  const rows = allRows.slice(headerIndex + 1);
  const columns = isAppExport
    ? MENU_CSV_COLUMNS.map((column, index) => ({
        ...column,
        index,
        example: listColumnValues(rows, index)[0] ?? '',
      }))
    : detectColumns(headerRow?.cells ?? [], rows, priceFormat);
  return { titleRows: allRows.slice(0, Math.max(0, headerIndex)), headerRow, rows, columns, isAppExport };
}

function isConsistentTable(
  { headerRow, rows, columns, isAppExport }: Table,
  priceFormat: PriceFormat,
): boolean {
  if (isAppExport) return true;
  if (headerRow && isKnownHeader(headerRow, priceFormat))
    return isMajority([headerRow, ...rows], row => row.cells.length > 1);

  const priceColumns = columns.filter(column => column.role === 'price');
  const isPriced = (row: TableRow): boolean =>
    priceColumns.some(({ index }) => isPriceCell(row.cells[index] ?? '', priceFormat));
  const fullRows = rows.filter(row => row.cells.length === columns.length);
  // Lines without a delimiter between name-and-price rows are headings or descriptions of a typed menu.
  const hasSeveralTextColumns = columns.some(({ role }) => role === 'section' || role === 'description');
  return (
    columns.some(column => column.role === 'name') &&
    (hasSeveralTextColumns || fullRows.length === rows.length) &&
    getShare(rows, row => row.cells.length > 1) >= MIN_PRICED_ROW_SHARE &&
    getShare(
      rows.filter(row => countValues(row) > 1),
      isPriced,
    ) >= MIN_PRICED_ROW_SHARE &&
    rows.every(row => !hasPriceCell(row, priceFormat) || isPriced(row) || row.cells.length === columns.length)
  );
}

function isDelimiter(delimiter: string, lines: SourceLine[], priceFormat: PriceFormat): boolean {
  const delimitedLines = lines.filter(line => line.text.includes(delimiter));
  if (delimitedLines.length === 0) return false;
  // Markdown with headings between its tables is free text.
  if (
    delimiter === '|' &&
    lines.some(line => isMarkdownTableRule(line.text)) &&
    lines.some(line => /^\s*#/.test(line.text))
  )
    return false;

  const table = createTable(readRows(lines, delimiter), priceFormat);
  const hasCommasInNumbers =
    delimiter === ',' && isMajority(delimitedLines, line => NUMBER_WITH_COMMA.test(line.text));
  const hasKnownHeader = table.headerRow !== null && isKnownHeader(table.headerRow, priceFormat);
  return (hasKnownHeader || !hasCommasInNumbers) && isConsistentTable(table, priceFormat);
}

/** Returns the table that `lines` hold, or null if they are free text. The first lines decide. */
export function detectTable(lines: SourceLine[], priceFormat: PriceFormat): Table | null {
  const sampleLines = lines.slice(0, SAMPLE_LINE_COUNT);
  const delimiter = DELIMITERS.find(candidate => isDelimiter(candidate, sampleLines, priceFormat));
  return delimiter === undefined ? null : createTable(readRows(lines, delimiter), priceFormat);
}
