import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { countItems, type ImportResult, type SourceLine } from '../../domain/import/importResult';
import { parseMenuImport } from '../../domain/import/parseMenuImport';
import { findLineRange, type TextRange } from '../../domain/import/findLineRange';
import type { ColumnRole, ColumnRoleOverrides } from '../../domain/import/table/importColumn';
import { usePriceFormat } from '../usePriceFormat';
import { useImportSource, type ImportSource } from './useImportSource';

export interface ImportFlow {
  source: ImportSource;
  result: ImportResult;
  itemCount: number;
  isReviewing: boolean;
  /** The line that the text field selects when it opens, or null. */
  rangeToFix: TextRange | null;
  /** Whether pages past the limit of a menu become further menus. */
  shouldKeepExtraPages: boolean;
  setShouldKeepExtraPages(shouldKeep: boolean): void;
  setColumnRole(columnIndex: number, role: ColumnRole): void;
  startReview(): void;
  /** Returns to the text, with `line` selected if given. */
  editText(line?: SourceLine): void;
}

const NO_OVERRIDES: ColumnRoleOverrides = {};

function formatLayoutKey({ columns }: ImportResult): string {
  return JSON.stringify(columns?.map(column => column.header));
}

/** The state of an import, from its text to its review. Stores nothing. */
export function useImportFlow(): ImportFlow {
  const source = useImportSource();
  const priceFormat = usePriceFormat();
  const [isReviewing, setIsReviewing] = useState(false);
  const [rangeToFix, setRangeToFix] = useState<TextRange | null>(null);
  const [shouldKeepExtraPages, setShouldKeepExtraPages] = useState(true);
  // The owner's column choices last through edits of the rows, and do not apply to a table with other columns.
  const [overridesByLayout, setOverridesByLayout] = useState<Record<string, ColumnRoleOverrides>>({});

  const text = useDeferredValue(source.text);
  const detectedResult = useMemo(() => parseMenuImport(text, priceFormat), [text, priceFormat]);
  const layoutKey = formatLayoutKey(detectedResult);
  const overrides = overridesByLayout[layoutKey] ?? NO_OVERRIDES;
  const result = useMemo(
    () => (overrides === NO_OVERRIDES ? detectedResult : parseMenuImport(text, priceFormat, overrides)),
    [detectedResult, text, priceFormat, overrides],
  );

  return {
    source,
    result,
    itemCount: countItems(result.pages),
    isReviewing,
    rangeToFix,
    shouldKeepExtraPages,
    setShouldKeepExtraPages,
    setColumnRole(columnIndex, role) {
      // These roles belong to one column, so choosing one takes it from the column that has it.
      const isExclusive = role === 'name' || role === 'section';
      const replacedColumns = result.columns?.filter(column => isExclusive && column.role === role) ?? [];
      const clearedRoles = Object.fromEntries(
        replacedColumns.map(column => [column.index, 'ignored' as const]),
      );
      setOverridesByLayout({ [layoutKey]: { ...overrides, ...clearedRoles, [columnIndex]: role } });
    },
    startReview() {
      Keyboard.dismiss();
      setRangeToFix(null);
      setIsReviewing(true);
    },
    editText(line) {
      setRangeToFix(line ? findLineRange(source.text, line) : null);
      setIsReviewing(false);
    },
  };
}
