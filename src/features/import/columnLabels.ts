import type { ColumnRole, ImportColumn } from '../../domain/import/table/importColumn';

export const ROLE_LABELS: Record<ColumnRole, string> = {
  name: 'Name',
  description: 'Description',
  price: 'Price',
  size: 'Size',
  section: 'Page title',
  tags: 'Dietary tags',
  soldOut: 'Sold out',
  ignored: 'Not used',
  pageNumber: 'Page number',
  archived: 'Archived',
  modifier: 'Modifier',
  status: 'Status',
  available: 'For sale',
};

export function getColumnTitle({ header, index }: ImportColumn): string {
  return header || `Column ${index + 1}`;
}
