import type { PriceFormat } from '../../priceFormat';
import { assignRolesByContent, findColumnIndex } from './assignRolesByContent';
import { assignRolesByHeader } from './assignRolesByHeader';
import type { ImportColumn } from './importColumn';
import { profileColumn } from './profileColumn';
import { selectPriceColumns } from './selectPriceColumns';
import { countValues, listColumnValues, type TableRow } from './table';

const SAMPLE_VALUE_COUNT = 60;

/** Gives each column a role, by its header where that is known and by its values otherwise. */
export function detectColumns(headers: string[], rows: TableRow[], priceFormat: PriceFormat): ImportColumn[] {
  // A row with one value can be a heading, which says nothing about its column.
  const dataRows = rows.filter(row => countValues(row) > 1);
  const columnCount = headers.length || rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
  const columnValues = Array.from({ length: columnCount }, (_, index) =>
    listColumnValues(dataRows.length > 0 ? dataRows : rows, index).slice(0, SAMPLE_VALUE_COUNT),
  );
  const columns = columnValues.map((values, index) =>
    profileColumn(index, headers[index] ?? '', values, priceFormat),
  );

  const headerRoles = assignRolesByHeader(columns);
  const roles =
    findColumnIndex(headerRoles, 'name') === undefined
      ? assignRolesByContent(columns, headerRoles)
      : headerRoles;
  const priceColumns = selectPriceColumns(columns, findColumnIndex(roles, 'name') ?? 0);
  return columns.map(column => ({
    index: column.index,
    header: column.header,
    example: columnValues[column.index]?.[0] ?? '',
    role: priceColumns.includes(column) ? 'price' : (roles.get(column.index) ?? 'ignored'),
  }));
}
