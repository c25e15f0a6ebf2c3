import type { PriceFormat } from '../../priceFormat';
import type { ParsedPrice } from '../parsedMenu';
import { isNotice } from '../text/isNotice';
import { MAX_LINE_LENGTH } from '../text/readTextLines';
import { isUpperCase } from '../vocabulary/letterCase';
import { isSectionTitle } from '../vocabulary/sectionTitles';
import { isSizeLabel } from '../vocabulary/sizeLabels';
import { hasLetter, listWordKeys, toWordKey } from '../vocabulary/wordKey';
import { getPriceLabel } from './parseHeader';
import { readRowFields, type RowFields } from './readRowFields';
import { listPriceSlots, readRowPrices } from './readRowPrices';
import { countValues, type Table, type TableRow } from './table';

export type ClassifiedRow = { row: TableRow } & (
  | { kind: 'item'; fields: RowFields; prices: ParsedPrice[] }
  | { kind: 'heading'; title: string }
  | { kind: 'extraCells' | 'notUnderstood' }
);

const SUMMARY_KEYS = listWordKeys('total, totals, grand total, subtotal, sum, summe, gesamt, totale, totaal');

function getFirstValue(row: TableRow): string {
  return row.cells.find(cell => cell !== '') ?? '';
}

/** Returns whether the row's price cells are headers again, as in "Wine, Glass, Bottle". */
function isRepeatedHeader(row: TableRow, { columns }: Table): boolean {
  const priceColumns = columns.filter(({ role, index }) => role === 'price' && row.cells[index]);
  return (
    priceColumns.length > 0 &&
    priceColumns.every(
      ({ index, header }) =>
        row.cells[index] === header ||
        (isSizeLabel(row.cells[index] ?? '') && !/^0[.,]\d+$/.test(row.cells[index] ?? '')),
    )
  );
}

/** Classifies a row that has one value: a heading, a note, or (null) an item without a price. */
function classifyLoneValue(row: TableRow, name: string, table: Table): ClassifiedRow | null {
  const value = getFirstValue(row);
  if (!hasLetter(value) || value.length > MAX_LINE_LENGTH || isNotice(value))
    return { kind: 'notUnderstood', row };
  const hasRole = (role: string): boolean => table.columns.some(column => column.role === role);
  const [firstRow] = table.rows;
  const startsWithHeading = firstRow !== undefined && countValues(firstRow) === 1;
  const isHeadingLike = isUpperCase(value) || value.endsWith(':') || isSectionTitle(value);
  const isHeading =
    name === '' ||
    (!hasRole('section') &&
      (isHeadingLike || (hasRole('price') && (startsWithHeading || row.isAfterEmptyRow))));
  return isHeading ? { kind: 'heading', title: value.replace(/:$/, ''), row } : null;
}

/** Classifies each row. A repeated header relabels the price columns below it. */
export function classifyRows(table: Table, priceFormat: PriceFormat): ClassifiedRow[] {
  const usedTable = { ...table, columns: table.columns.filter(column => column.role !== 'ignored') };
  const nameColumn = usedTable.columns.find(column => column.role === 'name');
  const headerCellCount = (table.headerRow?.cells.findLastIndex(cell => cell !== '') ?? Infinity) + 1;
  const hasRaggedRows = (row: TableRow): boolean =>
    row.cells.length > (table.headerRow?.cells.length ?? Infinity) &&
    row.cells.slice(headerCellCount).some(cell => cell !== '');
  let slots = listPriceSlots(usedTable.columns, column => getPriceLabel(column.header, priceFormat));

  return table.rows.flatMap((row): ClassifiedRow | [] => {
    const fields = readRowFields(row, usedTable);
    if (hasRaggedRows(row)) return { kind: 'extraCells', row };
    if (!table.isAppExport) {
      if (isRepeatedHeader(row, usedTable)) {
        slots = listPriceSlots(usedTable.columns, ({ index }) =>
          getPriceLabel(row.cells[index] ?? '', priceFormat),
        );
        const hasTitle = fields.name !== '' && fields.name !== nameColumn?.header;
        return hasTitle ? { kind: 'heading', title: fields.name, row } : [];
      }
      if (SUMMARY_KEYS.includes(toWordKey(getFirstValue(row)))) return { kind: 'notUnderstood', row };
      const loneValueRow = countValues(row) === 1 ? classifyLoneValue(row, fields.name, usedTable) : null;
      if (loneValueRow && fields.description === '') return loneValueRow;
    }
    return { kind: 'item', fields, prices: readRowPrices(row, slots, priceFormat), row };
  });
}
