import { findDietaryTag } from '../vocabulary/dietaryTags';
import type { ColumnRole } from './importColumn';
import type { HeaderRole } from './parseHeader';
import type { ColumnProfile } from './profileColumn';
import { selectBestColumn } from './selectBestColumn';

/** Roles by column index. */
export type RoleMap = Map<number, ColumnRole>;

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

/** A general "Tags" column counts only if it holds dietary tags. So does a yes-or-no column such as "Vegan". */
function isTagColumn({ meaning, content, header }: ColumnProfile): boolean {
  return meaning.kind === 'tags' ? content !== 'text' : findDietaryTag(header) !== undefined;
}

/** Assigns every role but `price` to the columns whose header names it. */
export function assignRolesByHeader(columns: ColumnProfile[]): RoleMap {
  const listColumns = (role: HeaderRole): ColumnProfile[] =>
    columns.filter(column => column.meaning.kind === role);
  const roles: RoleMap = new Map();
  const assignRole = (column: ColumnProfile | undefined, role: ColumnRole): void => {
    if (column) roles.set(column.index, role);
  };
  SINGLE_COLUMN_ROLES.forEach(role => assignRole(selectBestColumn(listColumns(role)), role));
  columns.filter(isTagColumn).forEach(column => assignRole(column, 'tags'));

  // "Item" can head the item numbers, beside a "Description" that holds the names.
  const textColumns = listColumns('name').filter(column => column.content === 'text');
  const hasDescription = listColumns('description').length > 0;
  assignRole(
    selectBestColumn(textColumns.length > 0 || hasDescription ? textColumns : listColumns('name')),
    'name',
  );

  // "Option 1 value" and "Option 2 value" share a rank. Square's "Variation Name" repeats and outranks them.
  const sizeRank = selectBestColumn(listColumns('size'))?.meaning.rank;
  listColumns('size')
    .filter(column => column.meaning.rank === sizeRank)
    .forEach(column => assignRole(column, 'size'));
  return roles;
}
