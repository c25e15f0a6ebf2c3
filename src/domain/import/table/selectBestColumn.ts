import type { ColumnProfile } from './profileColumn';

/** Returns the best match among the columns of one role. A column with values beats one without. */
export function selectBestColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  const sortedColumns = [...columns].sort((first, second) => first.meaning.rank - second.meaning.rank);
  return sortedColumns.find(column => column.content !== 'empty') ?? sortedColumns[0];
}
