export type ColumnRole =
  | 'ignored'
  | 'name'
  | 'description'
  /** Several price columns are the sizes of an item. */
  | 'price'
  /** Labels the price column to its right, or the only price column. */
  | 'size'
  | 'section'
  | 'pageNumber'
  | 'tags'
  | 'soldOut'
  // These decide whether a row is left out.
  | 'archived'
  | 'modifier'
  | 'status'
  | 'available';

export interface ImportColumn {
  index: number;
  /** Empty in a table without a header. */
  header: string;
  /** The column's first value, or empty if it has none. */
  example: string;
  role: ColumnRole;
}

/** The owner's choices, by column index. */
export type ColumnRoleOverrides = Record<number, ColumnRole | undefined>;
