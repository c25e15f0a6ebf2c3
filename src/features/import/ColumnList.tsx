import { useState, type ReactElement } from 'react';
import type { ColumnRole, ImportColumn } from '../../domain/import/table/importColumn';
import { Banner } from '../../ui/Banner';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { SectionLabel } from '../../ui/SectionLabel';
import { formatCount } from '../../ui/wording';
import { getColumnTitle, ROLE_LABELS } from './columnLabels';
import { ColumnRoleSheet } from './ColumnRoleSheet';

const MAX_EXAMPLE_LENGTH = 28;
/** More unused columns than this are listed on request. */
const MAX_LISTED_UNUSED_COUNT = 2;

interface ColumnListProps {
  columns: ImportColumn[];
  onChangeRole: (columnIndex: number, role: ColumnRole) => void;
}

function formatExample({ example }: ImportColumn): string {
  const characters = Array.from(example.slice(0, 2 * MAX_EXAMPLE_LENGTH + 1));
  return characters.length > MAX_EXAMPLE_LENGTH
    ? `${characters.slice(0, MAX_EXAMPLE_LENGTH).join('')}…`
    : example;
}

/** Shows what each column of a table was read as, and lets the owner change it. Empty columns are not listed. */
export function ColumnList({ columns, onChangeRole }: ColumnListProps): ReactElement {
  const [initialColumns] = useState(columns);
  const [editedColumn, setEditedColumn] = useState<ImportColumn | null>(null);
  const missingRole = (['name', 'price'] as const).find(
    role => !columns.some(column => column.role === role),
  );
  const [isExpanded, setIsExpanded] = useState(missingRole !== undefined);

  const filledColumns = columns.filter(column => column.example !== '');
  const usedColumns = filledColumns.filter(
    ({ role, index }) => role !== 'ignored' || initialColumns[index]?.role !== 'ignored',
  );
  const unusedCount = filledColumns.length - usedColumns.length;
  const isCollapsed = !isExpanded && unusedCount > MAX_LISTED_UNUSED_COUNT;
  return (
    <>
      {missingRole && (
        <Banner
          title={`No column was read as the ${missingRole}`}
          message="If there is one, choose it below."
        />
      )}
      <SectionLabel>How the columns were read</SectionLabel>
      <ListGroup>
        {(isCollapsed ? usedColumns : filledColumns).map(column => (
          <ListRow
            key={column.index}
            title={getColumnTitle(column)}
            subtitle={formatExample(column)}
            value={ROLE_LABELS[column.role]}
            onPress={() => setEditedColumn(column)}
          />
        ))}
        {isCollapsed && (
          <ListRow
            title={formatCount(unusedCount, 'other column')}
            value={ROLE_LABELS.ignored}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
      {editedColumn && (
        <ColumnRoleSheet
          column={editedColumn}
          detectedRole={initialColumns[editedColumn.index]?.role ?? editedColumn.role}
          onSelect={role => onChangeRole(editedColumn.index, role)}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </>
  );
}
