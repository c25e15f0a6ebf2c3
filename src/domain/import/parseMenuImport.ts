import type { PriceFormat } from '../priceFormat';
import { buildPages } from './buildPages';
import type { ImportResult } from './importResult';
import { splitSourceLines } from './splitSourceLines';
import { detectTable } from './table/detectTable';
import type { ColumnRoleOverrides } from './table/importColumn';
import { parseTable } from './table/parseTable';
import { parseText } from './text/parseText';

/** Reads a menu from free text or a delimited table. Never throws. */
export function parseMenuImport(
  text: string,
  priceFormat: PriceFormat,
  roleOverrides: ColumnRoleOverrides = {},
): ImportResult {
  const lines = splitSourceLines(text);
  const table = detectTable(lines, priceFormat);
  if (table === null) return { ...buildPages(parseText(lines, priceFormat), false), columns: null };

  const columns = table.columns.map(column => ({
    ...column,
    role: roleOverrides[column.index] ?? column.role,
  }));
  const menu = parseTable({ ...table, columns }, priceFormat);
  return { ...buildPages(menu, table.isAppExport), columns };
}
