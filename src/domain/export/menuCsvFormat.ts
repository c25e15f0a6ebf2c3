import type { ImportColumn } from '../import/table/importColumn';
import { MAX_SIZE_COUNT } from '../menuItem';

type CsvColumn = Pick<ImportColumn, 'header' | 'role'>;

const SIZE_COLUMNS = Array.from({ length: MAX_SIZE_COUNT }, (_, index): CsvColumn[] => [
  { header: `Size ${index + 1}`, role: 'size' },
  { header: `Price ${index + 1}`, role: 'price' },
]).flat();

/** The columns of an exported menu. The import recognizes the file by these headers. */
export const MENU_CSV_COLUMNS: CsvColumn[] = [
  { header: 'Page number', role: 'pageNumber' },
  { header: 'Page title', role: 'section' },
  { header: 'Name', role: 'name' },
  { header: 'Description', role: 'description' },
  { header: 'Price', role: 'price' },
  ...SIZE_COLUMNS,
  { header: 'Dietary tags', role: 'tags' },
  { header: 'Sold out', role: 'soldOut' },
];

/**
 * Matches a cell that a spreadsheet would run as a formula, which the export prefixes with an apostrophe.
 * Text that already has such a prefix gets another, so that `unescapeFormula` restores every cell.
 */
export const FORMULA_START = /^'*[=+\-@]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
