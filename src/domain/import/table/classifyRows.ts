import type { PriceFormat } from '../../priceFormat';
import type { SkipReason } from '../importResult';
import type { ParsedPrice } from '../parsedMenu';
import { isNotice } from '../text/isNotice';
import { MAX_LINE_LENGTH } from '../text/readTextLines';
import { isUpperCase } from '../vocabulary/letterCase';
import { isSectionTitle } from '../vocabulary/sectionTitles';
import { isSizeLabel } from '../vocabulary/sizeLabels';
import { hasLetter, listWordKeys, toWordKey } from '../vocabulary/wordKey';
import type { ColumnRole } from './importColumn';
import { getPriceLabel } from './parseHeader';
import { readRowFields, type RowFields } from './readRowFields';
import { listPriceSlots, readRowPrices, removeUnusedPrices } from './readRowPrices';
import { countValues, findHandleIndex, type Table, type TableRow } from './table';

export type ItemRow = TableRow & { kind: 'item'; fields: RowFields; prices: ParsedPrice[] };
export type HeadingRow = TableRow & { kind: 'heading'; title: string; pageNumber: string };
export type ClassifiedRow = ItemRow | HeadingRow | (TableRow & { kind: 'skipped'; reason: SkipReason });

const SUMMARY_KEYS = listWordKeys('total, totals, grand total, subtotal, sum, summe, gesamt, totale, totaal');

function getFirstValue(row: TableRow): string {
  return row.cells.find(cell => cell !== '') ?? '';
}

/** An unquoted comma, as in "2,50", shifts the cells after it. */
function hasExtraCells(row: TableRow, { headerRow }: Table): boolean {
  return headerRow !== null && row.cells.slice(headerRow.cells.length).some(cell => cell !== '');
}

/** Returns whether the row's price cells are headers again, as in "Wine, Glass, Bottle". */
function isRepeatedHeader(row: TableRow, { columns }: Table): boolean {
  const priceColumns = columns.filter(({ role, index }) => role === 'price' && row.cells[index]);
  return (
    priceColumns.length > 0 &&
    priceColumns.every(({ index, header }) => {
      const cell = row.cells[index] ?? '';
      return hasLetter(cell) && (cell === header || (priceColumns.length > 1 && isSizeLabel(cell)));
    })
  );
}

/** Tells a heading from an item without a price, in a row whose only value is in the name column. */
function isHeadingName(row: TableRow, { columns, hasHeadingRows }: Table): boolean {
  const hasRole = (role: ColumnRole): boolean => columns.some(column => column.role === role);
  if (hasRole('section')) return false;
  const name = getFirstValue(row);
  const isSeparated = hasRole('price') && (hasHeadingRows || row.isAfterEmptyRow);
  return isSeparated || isUpperCase(name) || name.endsWith(':') || isSectionTitle(name);
}

/** Returns what an item row of another program's table really is: an item, a heading, a total or a note. */
function reclassifyRow(row: ItemRow, table: Table, handleIndex: number): ClassifiedRow {
  const value = getFirstValue(row);
  const skippedRow: ClassifiedRow = { ...row, kind: 'skipped', reason: 'notUnderstood' };
  if (SUMMARY_KEYS.includes(toWordKey(value))) return skippedRow;
  if (countValues(row) > 1 || row.fields.description !== '' || row.cells[handleIndex]) return row;
  if (!hasLetter(value) || row.prices.length > 0 || value.length > MAX_LINE_LENGTH || isNotice(value))
    return skippedRow;
  const isHeading = row.fields.name === '' || isHeadingName(row, table);
  return isHeading ? { ...row, kind: 'heading', title: value.replace(/:$/, ''), pageNumber: '' } : row;
}

/** In the app's export, a row with no item stands for an empty page. */
function reclassifyExportedRow(row: ItemRow): ClassifiedRow {
  const { name, description, sectionTitle, pageNumber } = row.fields;
  const isEmptyPage = name === '' && description === '' && row.prices.length === 0;
  return isEmptyPage ? { ...row, kind: 'heading', title: sectionTitle, pageNumber } : row;
}

/** Classifies each row. A repeated header relabels the price columns below it. */
export function classifyRows(fullTable: Table, priceFormat: PriceFormat): ClassifiedRow[] {
  const handleIndex = findHandleIndex(fullTable);
  const table = { ...fullTable, columns: fullTable.columns.filter(column => column.role !== 'ignored') };
  const nameHeader = table.columns.find(column => column.role === 'name')?.header;
  let slots = listPriceSlots(table.columns, column => getPriceLabel(column.header, priceFormat));

  return table.rows.flatMap((row): ClassifiedRow | [] => {
    if (hasExtraCells(row, table)) return { ...row, kind: 'skipped', reason: 'extraCells' };
    const fields = readRowFields(row, table);
    if (isRepeatedHeader(row, table)) {
      slots = listPriceSlots(table.columns, ({ index }) =>
        getPriceLabel(row.cells[index] ?? '', priceFormat),
      );
      const hasTitle = fields.name !== '' && fields.name !== nameHeader;
      return hasTitle ? { ...row, kind: 'heading', title: fields.name, pageNumber: '' } : [];
    }
    const source = fields.name === '' ? row.source : { ...row.source, itemName: fields.name };
    const prices = readRowPrices({ ...row, source }, slots, priceFormat);
    const itemRow: ItemRow = { ...row, kind: 'item', source, fields, prices };
    if (table.isAppExport) return reclassifyExportedRow(itemRow);
    return reclassifyRow({ ...itemRow, prices: removeUnusedPrices(prices) }, table, handleIndex);
  });
}
