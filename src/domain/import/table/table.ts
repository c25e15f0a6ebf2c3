import type { SourceLine } from '../importResult';
import type { ImportColumn } from './importColumn';

/** A row with at least one value. */
export interface TableRow {
  cells: string[];
  source: SourceLine;
  isAfterEmptyRow: boolean;
}

export interface Table {
  /** The rows above the table itself. */
  titleRows: TableRow[];
  headerRow: TableRow | null;
  rows: TableRow[];
  columns: ImportColumn[];
  /** Whether the first row and a later one have a single value each, which makes such rows headings. */
  hasHeadingRows: boolean;
  /** Whether `formatMenuCsv` wrote the table. Its cells are then read literally. */
  isAppExport: boolean;
}

export function listColumnValues(rows: TableRow[], columnIndex: number): string[] {
  return rows.map(row => row.cells[columnIndex] ?? '').filter(cell => cell !== '');
}

export function countValues(row: TableRow): number {
  return row.cells.filter(cell => cell !== '').length;
}

/** Returns the index of the column that identifies a product in a point-of-sale export, or -1. */
export function findHandleIndex({ columns }: Table): number {
  return columns.findIndex(column => /\b(?:handle|token)$/i.test(column.header));
}
