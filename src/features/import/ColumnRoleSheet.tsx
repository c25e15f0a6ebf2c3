import type { ReactElement } from 'react';
import type { ColumnRole, ImportColumn } from '../../domain/import/table/importColumn';
import { BottomSheet } from '../../ui/BottomSheet';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { useSheet } from '../../ui/useSheet';
import { getColumnTitle, ROLE_LABELS } from './columnLabels';

const COMMON_ROLES: ColumnRole[] = [
  'name',
  'description',
  'price',
  'size',
  'section',
  'tags',
  'soldOut',
  'ignored',
];

interface ColumnRoleSheetProps {
  column: ImportColumn;
  /** The role that the import gave the column, which is offered even if it is not a common one. */
  detectedRole: ColumnRole;
  onSelect: (role: ColumnRole) => void;
  onClose: () => void;
}

export function ColumnRoleSheet({
  column,
  detectedRole,
  onSelect,
  onClose,
}: ColumnRoleSheetProps): ReactElement {
  const { sheetRef, closeSheet } = useSheet();
  const roles = COMMON_ROLES.includes(detectedRole) ? COMMON_ROLES : [detectedRole, ...COMMON_ROLES];
  return (
    <BottomSheet
      ref={sheetRef}
      title={getColumnTitle(column)}
      subtitle="What does this column hold?"
      onClose={onClose}
    >
      <ListGroup>
        {roles.map(role => (
          <ListRow
            key={role}
            title={ROLE_LABELS[role]}
            isSelected={role === column.role}
            onPress={() => closeSheet(() => onSelect(role))}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
