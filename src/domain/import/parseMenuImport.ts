import type { PriceFormat } from '../priceFormat';
import { buildPages } from './buildPages';
import type { ImportResult, SourceLine } from './importResult';
import { splitSourceLines } from './splitSourceLines';
import { detectTable } from './table/detectTable';
import type { ColumnRoleOverrides } from './table/importColumn';
import { parseTable } from './table/parseTable';
import { parseText } from './text/parseText';

/** Far more than a menu or a catalog has. It bounds the work on 2 MB of very short lines. */
export const MAX_LINE_COUNT = 50_000;

function parseLines(
  lines: SourceLine[],
  priceFormat: PriceFormat,
  roleOverrides: ColumnRoleOverrides,
): ImportResult {
  const table = detectTable(lines, priceFormat);
  if (table === null) return { ...buildPages(parseText(lines, priceFormat), 'text'), columns: null };

  const columns = table.columns.map(column => ({
    ...column,
    role: roleOverrides[column.index] ?? column.role,
  }));
  const menu = parseTable({ ...table, columns }, priceFormat);
  return { ...buildPages(menu, table.isAppExport ? 'appExport' : 'table'), columns };
}

/** Reads a menu from free text or a delimited table. Never throws. */
export function parseMenuImport(
  text: string,
  priceFormat: PriceFormat,
  roleOverrides: ColumnRoleOverrides = {},
): ImportResult {
  const lines = splitSourceLines(text, MAX_LINE_COUNT + 1);
  const result = parseLines(lines.slice(0, MAX_LINE_COUNT), priceFormat, roleOverrides);
  const unreadLines = lines.slice(MAX_LINE_COUNT).map(line => ({ ...line, reason: 'tooManyLines' as const }));
  return { ...result, skippedLines: [...result.skippedLines, ...unreadLines] };
}
