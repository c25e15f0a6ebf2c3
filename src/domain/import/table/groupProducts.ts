import type { ReportSkip } from '../buildItems';
import type { SkipReason, SourceLine } from '../importResult';
import type { ParsedPrice } from '../parsedMenu';
import { toWordKey } from '../vocabulary/wordKey';
import type { ClassifiedRow, HeadingRow, ItemRow } from './classifyRows';
import type { RowFields } from './readRowFields';
import { findHandleIndex, type Table } from './table';

/** An item with the prices of all its rows. */
export interface Product {
  kind: 'product';
  fields: RowFields;
  prices: ParsedPrice[];
  source: SourceLine;
}

function hasSizeLabel({ prices }: ItemRow): boolean {
  return prices.some(price => price.label !== '');
}

/** Returns whether a row without a name belongs to `namedRow`, as a further size or a further image. */
function continuesRow(row: ItemRow, namedRow: ItemRow, handleIndex: number): boolean {
  const handle = row.cells[handleIndex];
  return handle
    ? toWordKey(handle) === toWordKey(namedRow.cells[handleIndex] ?? '')
    : row.fields.description === '' && hasSizeLabel(row);
}

/** Shopify writes a product's status on its first row only. Availability is set for each variation. */
function findExclusion(row: ItemRow, namedRow: ItemRow): SkipReason | null {
  const inheritedExclusion = namedRow.fields.exclusion === 'unavailable' ? null : namedRow.fields.exclusion;
  return row.fields.exclusion ?? inheritedExclusion;
}

/** Merges the rows of an item's variations into one product, and reports the rows that are left out. */
export function groupProducts(
  rows: ClassifiedRow[],
  table: Table,
  reportSkip: ReportSkip,
): (Product | HeadingRow)[] {
  const hasRowPerSize = table.columns.filter(column => column.role === 'price').length === 1;
  const handleIndex = findHandleIndex(table);
  const results: (Product | HeadingRow)[] = [];
  const productsByKey = new Map<string, Product>();

  function addRow(row: ItemRow, namedRow: ItemRow): void {
    const { fields } = namedRow;
    const exclusion = findExclusion(row, namedRow);
    if (exclusion) return reportSkip({ ...row.source, itemName: fields.name }, exclusion);
    if (row.fields.hasUnknownTag) reportSkip(row.source, 'unknownTag');

    const key = `${fields.sectionTitle}\n${fields.name}`;
    const isVariation = row !== namedRow || (hasRowPerSize && hasSizeLabel(row));
    let product = isVariation ? productsByKey.get(key) : undefined;
    if (!product) {
      product = { kind: 'product', fields, prices: [], source: row.source };
      productsByKey.set(key, product);
      results.push(product);
    }
    product.prices.push(...row.prices);
  }

  let namedRow: ItemRow | null = null;
  for (const row of rows) {
    if (row.kind === 'heading') {
      results.push(row);
      productsByKey.clear();
      namedRow = null;
    } else if (row.kind === 'skipped') {
      reportSkip(row.source, row.reason);
      namedRow = null;
    } else if (row.fields.name !== '') {
      namedRow = row;
      addRow(row, row);
    } else if (namedRow === null || !continuesRow(row, namedRow, handleIndex)) {
      reportSkip(row.source, 'notUnderstood');
    } else if (row.prices.length > 0) {
      addRow(row, namedRow);
    }
  }
  return results;
}
