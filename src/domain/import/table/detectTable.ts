import { MENU_CSV_COLUMNS } from '../../export/menuCsvFormat';
import type { PriceFormat } from '../../priceFormat';
import type { SourceLine } from '../importResult';
import { getShare, isMajority } from '../statistics';
import { findAmounts } from '../text/findAmounts';
import { isMarkdownTableRule, MAX_LINE_LENGTH } from '../text/readTextLines';
import { detectColumns } from './detectColumns';
import { isPriceCell } from './parsePriceCell';
import { readRows } from './readRows';
import { hasPriceCell, isKnownHeader, MAX_TITLE_ROW_COUNT, splitTableRows } from './splitTableRows';
import { countValues, listColumnValues, type Table, type TableRow } from './table';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LINE_COUNT = 200;
const MIN_PRICED_ROW_SHARE = 0.6;
/** An unquoted "4,50" or "1,250" that does not start a cell of its own. */
const NUMBER_WITH_COMMA = /(?<![\d,"]|\d\.)\d+,\d/;
/** The separators of "Coffee 2, 50", "Coffee 2;50" and "Tea 2.50, 3.00" are punctuation in a typed price. */
const PUNCTUATED_PRICE =
  /^[^,;]*[^\d\s,;] [$£€]?\d\d?(?:(?:, |;)\d\d(?: ?€)?$|\.\d\d(?: [a-z]+)?[,;] [$£€]?\d)/;

function createTable(allRows: TableRow[], priceFormat: PriceFormat): Table {
  const { titleRows, headerRow, rows } = splitTableRows(allRows, priceFormat);
  const isAppExport = MENU_CSV_COLUMNS.every(({ header }, index) => headerRow?.cells[index] === header);
  const columns = isAppExport
    ? MENU_CSV_COLUMNS.map((column, index) => ({
        ...column,
        index,
        example: listColumnValues(rows, index)[0] ?? '',
      }))
    : detectColumns(headerRow?.cells ?? [], rows, priceFormat);
  const singleValueRows = rows.filter(row => countValues(row) === 1);
  const hasHeadingRows = singleValueRows.length > 1 && singleValueRows[0] === rows[0];
  return { titleRows, headerRow, rows, columns, hasHeadingRows, isAppExport };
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

/** Markdown with headings, or with a name and its description in one cell, is read as free text. */
function isMarkdownDocument(lines: SourceLine[]): boolean {
  return (
    lines.some(line => isMarkdownTableRule(line.text)) && lines.some(line => /^\s*#|<br/.test(line.text))
  );
}

/** Several lines with a price, such as "Stout £5.80", make the table one section of a typed menu. */
function hasItemsAboveTable({ titleRows }: Table, priceFormat: PriceFormat): boolean {
  const isItem = ({ cells: [text = '', ...otherCells] }: TableRow): boolean =>
    otherCells.length === 0 &&
    text.length <= MAX_LINE_LENGTH &&
    findAmounts(text, priceFormat).some(amount => amount.isExplicit);
  return titleRows.filter(isItem).length > 1;
}

function isDelimiter(delimiter: string, lines: SourceLine[], priceFormat: PriceFormat): boolean {
  const delimitedLines = lines.filter(line => line.text.includes(delimiter));
  if (delimitedLines.length === 0) return false;
  if (delimiter === '|' && isMarkdownDocument(lines)) return false;

  const rows = readRows(lines, delimiter);
  // Most rows below a table's title have several cells. Checking this first saves profiling the columns of prose.
  const delimitedRowCount = rows.filter(row => row.cells.length > 1).length;
  if (delimitedRowCount * 2 < rows.length - MAX_TITLE_ROW_COUNT - 1) return false;

  const table = createTable(rows, priceFormat);
  const hasKnownHeader = table.headerRow !== null && isKnownHeader(table.headerRow, priceFormat);
  // The text parser splits fields at tabs and pipes only, so a CSV file stays a table.
  const isCsv = hasKnownHeader && (delimiter === ',' || delimiter === ';');
  if (!isCsv && hasItemsAboveTable(table, priceFormat)) return false;
  const isInsidePrices = isMajority(
    delimitedLines,
    ({ text }) => PUNCTUATED_PRICE.test(text) || (delimiter === ',' && NUMBER_WITH_COMMA.test(text)),
  );
  return (hasKnownHeader || !isInsidePrices) && isConsistentTable(table, priceFormat);
}

/** Returns the table that `lines` hold, or null if they are free text. The first lines decide. */
export function detectTable(lines: SourceLine[], priceFormat: PriceFormat): Table | null {
  const sampleLines = lines.slice(0, SAMPLE_LINE_COUNT);
  const delimiter = DELIMITERS.find(candidate => isDelimiter(candidate, sampleLines, priceFormat));
  return delimiter === undefined ? null : createTable(readRows(lines, delimiter), priceFormat);
}
