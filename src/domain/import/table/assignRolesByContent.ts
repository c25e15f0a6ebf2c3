import type { RoleMap } from './assignRolesByHeader';
import type { ColumnRole } from './importColumn';
import type { ColumnProfile } from './profileColumn';

/** A section column has at most this many distinct values for each name. */
const MAX_SECTIONS_PER_NAME = 0.75;

export function findColumnIndex(roles: RoleMap, role: ColumnRole): number | undefined {
  return [...roles].find(([, candidate]) => candidate === role)?.[0];
}

/** Sections repeat or are written once a group. Names repeat only in a table with a row for each size. */
function findSectionColumn(textColumns: ColumnProfile[], hasSizeColumn: boolean): ColumnProfile | undefined {
  const [firstColumn, secondColumn] = textColumns;
  if (!firstColumn || !secondColumn) return undefined;
  const hasFewerValues = (column: ColumnProfile, nameColumn: ColumnProfile): boolean =>
    column.hasSectionTitles || column.distinctCount <= nameColumn.distinctCount * MAX_SECTIONS_PER_NAME;
  if (hasFewerValues(firstColumn, secondColumn)) return firstColumn;
  // A description column has few values too, but gaps between them.
  return textColumns
    .slice(1)
    .find(
      column =>
        !hasSizeColumn && column.valueCount === firstColumn.valueCount && hasFewerValues(column, firstColumn),
    );
}

/** Adds the name, and the other text roles, from the values of the columns that no header explains. */
export function assignRolesByContent(columns: ColumnProfile[], headerRoles: RoleMap): RoleMap {
  const roles = new Map(headerRoles);
  const freeColumns = columns.filter(column => !roles.has(column.index) && column.meaning.kind === 'unknown');
  for (const column of freeColumns) {
    if (column.content === 'sizes') roles.set(column.index, 'size');
    if (column.content === 'tags') roles.set(column.index, 'tags');
  }
  const hasRole = (role: ColumnRole): boolean => findColumnIndex(roles, role) !== undefined;
  const textColumns = freeColumns.filter(column => column.content === 'text');
  const sectionColumn = hasRole('section') ? undefined : findSectionColumn(textColumns, hasRole('size'));
  const [nameColumn, descriptionColumn] = textColumns.filter(column => column !== sectionColumn);
  const nameIndex = nameColumn?.index ?? findColumnIndex(roles, 'description');

  if (sectionColumn) roles.set(sectionColumn.index, 'section');
  if (nameIndex !== undefined) roles.set(nameIndex, 'name');
  if (descriptionColumn && !hasRole('description')) roles.set(descriptionColumn.index, 'description');
  return roles;
}
