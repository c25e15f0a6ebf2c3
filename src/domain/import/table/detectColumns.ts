import type { PriceFormat } from '../../priceFormat';
import { isMajority } from '../statistics';
import { findDietaryTag } from '../vocabulary/dietaryTags';
import { isSectionTitle } from '../vocabulary/sectionTitles';
import type { ColumnRole, ImportColumn } from './importColumn';
import type { HeaderRole } from './parseHeader';
import { profileColumn, type ColumnProfile } from './profileColumn';
import { selectBestColumn, selectPriceColumns } from './selectPriceColumns';
import { countValues, listColumnValues, type TableRow } from './table';

type RoleMap = Map<number, ColumnRole>;

const SAMPLE_VALUE_COUNT = 60;
const MAX_SECTION_DISTINCT_SHARE = 0.7;
const SINGLE_COLUMN_ROLES: HeaderRole[] = [
  'description',
  'section',
  'pageNumber',
  'soldOut',
  'archived',
  'modifier',
  'status',
  'available',
];

function assignRolesByHeader(columns: ColumnProfile[], roles: RoleMap): void {
  const listColumns = (role: HeaderRole): ColumnProfile[] =>
    columns.filter(column => column.meaning.kind === role);
  const assignRole = (column: ColumnProfile | undefined, role: ColumnRole): void => {
    if (column) roles.set(column.index, role);
  };
  SINGLE_COLUMN_ROLES.forEach(role => assignRole(selectBestColumn(listColumns(role)), role));

  // "Item" can head a column of item numbers, beside a "Description" that holds the names.
  const nameColumns = listColumns('name');
  const nameColumn = selectBestColumn(
    nameColumns.filter(
      column => column.content === 'text' || nameColumns.length + listColumns('description').length === 1,
    ),
  );
  assignRole(nameColumn, 'name');

  // Square repeats the variation's name in its option columns.
  const sizeColumns = listColumns('size');
  const bestSizeColumn = selectBestColumn(sizeColumns);
  sizeColumns
    .filter(column => JSON.stringify(column.meaning) === JSON.stringify(bestSizeColumn?.meaning))
    .forEach(column => assignRole(column, 'size'));
  columns
    .filter(
      ({ meaning, content, header }) =>
        (meaning.kind === 'tags' && content !== 'text') ||
        (meaning.kind === 'unknown' && findDietaryTag(header)),
    )
    .forEach(column => assignRole(column, 'tags'));
}

/** Finds the name, section and description among the text columns that no header explains. */
function assignRolesByContent(columns: ColumnProfile[], rows: TableRow[], roles: RoleMap): void {
  const freeColumns = columns.filter(column => !roles.has(column.index) && column.meaning.kind === 'unknown');
  const textColumns = freeColumns.filter(column => column.content === 'text');
  const [firstColumn, secondColumn] = textColumns;
  const hasRole = (role: ColumnRole): boolean => [...roles.values()].includes(role);
  const isSectionColumn = (column: ColumnProfile): boolean =>
    column.distinctShare <= MAX_SECTION_DISTINCT_SHARE ||
    isMajority(listColumnValues(rows, column.index), isSectionTitle);

  const hasSizeColumn = hasRole('size') || freeColumns.some(column => column.content === 'sizes');
  const sectionColumn =
    firstColumn && secondColumn && !hasRole('section')
      ? firstColumn.valueCount < secondColumn.valueCount * MAX_SECTION_DISTINCT_SHARE
        ? firstColumn
        : textColumns.find(column => isSectionColumn(column) && (!hasSizeColumn || column === firstColumn))
      : undefined;
  const [nameColumn, descriptionColumn] = textColumns.filter(column => column !== sectionColumn);
  const describedIndex = [...roles].find(([, role]) => role === 'description')?.[0];
  const nameIndex = nameColumn?.index ?? describedIndex;

  if (sectionColumn) roles.set(sectionColumn.index, 'section');
  if (nameIndex !== undefined) roles.set(nameIndex, 'name');
  if (descriptionColumn && !hasRole('description')) roles.set(descriptionColumn.index, 'description');
  for (const column of freeColumns) {
    if (column.content === 'sizes') roles.set(column.index, 'size');
    if (column.content === 'tags') roles.set(column.index, 'tags');
  }
}

/** Gives each column a role, by its header where that is known and by its values otherwise. */
export function detectColumns(headers: string[], rows: TableRow[], priceFormat: PriceFormat): ImportColumn[] {
  const dataRows = rows.filter(row => countValues(row) > 1);
  const columnCount = headers.length || rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
  const columnValues = Array.from({ length: columnCount }, (_, index) =>
    listColumnValues(dataRows.length > 0 ? dataRows : rows, index).slice(0, SAMPLE_VALUE_COUNT),
  );
  const columns = columnValues.map((values, index) =>
    profileColumn(index, headers[index] ?? '', values, priceFormat),
  );

  const roles: RoleMap = new Map();
  assignRolesByHeader(columns, roles);
  if (![...roles.values()].includes('name'))
    assignRolesByContent(columns, dataRows.slice(0, SAMPLE_VALUE_COUNT), roles);
  const nameIndex = [...roles].find(([, role]) => role === 'name')?.[0] ?? 0;
  selectPriceColumns(columns, nameIndex).forEach(column => roles.set(column.index, 'price'));

  return columns.map(({ index, header }) => ({
    index,
    header,
    example: columnValues[index]?.[0] ?? '',
    role: roles.get(index) ?? 'ignored',
  }));
}
