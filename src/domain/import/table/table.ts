import type { SourceLine } from '../importResult';
import type { ImportColumn } from './importColumn';

/** A row with at least one value. */
export interface TableRow {
  cells: string[];
  source: SourceLine;
  isAfterEmptyRow: boolean;
}

export interface Table {
  /** The rows above the header. */
  titleRows: TableRow[];
  headerRow: TableRow | null;
  rows: TableRow[];
  columns: ImportColumn[];
  /** Whether `formatMenuCsv` wrote the table. Its cells are then read literally. */
  isAppExport: boolean;
}

export function listColumnValues(rows: TableRow[], columnIndex: number): string[] {
  return rows.map(row => row.cells[columnIndex] ?? '').filter(cell => cell !== '');
}

export function countValues(row: TableRow): number {
  return row.cells.filter(cell => cell !== '').length;
}
