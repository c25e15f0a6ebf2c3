import type { ReportSkip } from '../buildItems';
import type { SourceLine } from '../importResult';
import type { ParsedPrice } from '../parsedMenu';
import type { ClassifiedRow } from './classifyRows';
import type { RowFields } from './readRowFields';
import type { Table } from './table';

/** An item with the prices of all its rows. Without a name, it stands for an empty page of the app's export. */
export interface Product {
  kind: 'product';
  fields: RowFields;
  prices: ParsedPrice[];
  source: SourceLine;
}

type Heading = Extract<ClassifiedRow, { kind: 'heading' }>;
type ItemRow = Extract<ClassifiedRow, { kind: 'item' }>;

function hasSizeLabel({ prices }: ItemRow): boolean {
  return prices.some(price => price.label !== '');
}

/** Returns whether a row without a name belongs to the row above: a further size, or a further image. */
function continuesRow(entry: ItemRow, namedRow: ItemRow): boolean {
  const handle = entry.row.cells[0] ?? '';
  const hasSameHandle =
    handle !== '' && handle === namedRow.row.cells[0] && handle !== entry.fields.sectionTitle;
  return entry.fields.description === '' && (hasSizeLabel(entry) || hasSameHandle);
}

/** Merges the rows of an item's variations into one product, and reports the rows that are left out. */
export function groupProducts(
  entries: ClassifiedRow[],
  table: Table,
  reportSkip: ReportSkip,
): (Product | Heading)[] {
  const hasRowPerSize = table.columns.filter(column => column.role === 'price').length === 1;
  const results: (Product | Heading)[] = [];
  const productsByKey = new Map<string, Product>();
  let namedRow: ItemRow | null = null;

  for (const entry of entries) {
    const { source } = entry.row;
    if (entry.kind !== 'item') {
      if (entry.kind === 'heading') results.push(entry);
      else reportSkip(source, entry.kind);
      if (entry.kind === 'heading') productsByKey.clear();
      namedRow = null;
      continue;
    }
    const isEmptyPage = table.isAppExport && entry.prices.length === 0 && entry.fields.description === '';
    if (entry.fields.name !== '' || isEmptyPage) namedRow = entry;
    else if (namedRow === null || !continuesRow(entry, namedRow)) {
      reportSkip(source, 'notUnderstood');
      continue;
    } else if (entry.prices.length === 0) continue;

    // Shopify writes a product's status on its first row only.
    const { fields } = namedRow;
    const exclusion =
      entry.fields.exclusion ?? (fields.exclusion === 'unavailable' ? null : fields.exclusion);
    if (exclusion) {
      reportSkip({ ...source, itemName: fields.name }, exclusion);
      continue;
    }
    if (entry.fields.hasUnknownTag) reportSkip(source, 'unknownTag');

    const key = `${fields.sectionTitle}\n${fields.name}`;
    const isVariation = entry !== namedRow || (hasRowPerSize && hasSizeLabel(entry));
    const product = isVariation ? productsByKey.get(key) : undefined;
    if (product) {
      entry.prices.forEach(price => product.prices.push(price));
    } else {
      const newProduct: Product = { kind: 'product', fields, prices: [...entry.prices], source };
      productsByKey.set(key, newProduct);
      results.push(newProduct);
    }
  }
  return results;
}
