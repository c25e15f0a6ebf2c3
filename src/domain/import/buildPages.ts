import { MAX_PAGE_TITLE_LENGTH } from '../page';
import { isWithinLength } from '../text';
import { buildItems, type ReportSkip } from './buildItems';
import { findUnusualPrices } from './findUnusualPrices';
import type { ImportResult, SkippedLine } from './importResult';
import type { ParsedMenu } from './parsedMenu';
import { splitPage } from './splitPage';

function sortDistinctLines(skippedLines: SkippedLine[]): SkippedLine[] {
  const linesByKey = new Map(skippedLines.map(line => [`${line.lineNumber} ${line.reason}`, line]));
  return [...linesByKey.values()].sort((first, second) => first.lineNumber - second.lineNumber);
}

type ImportFormat = 'text' | 'table' | 'appExport';

/** Applies the item and page limits to a parsed menu. The app's own export keeps its empty pages. */
export function buildPages(menu: ParsedMenu, format: ImportFormat): Omit<ImportResult, 'columns'> {
  const isAppExport = format === 'appExport';
  const skippedLines = [...menu.skippedLines];
  const reportSkip: ReportSkip = (source, reason) => skippedLines.push({ ...source, reason });
  const unusualLines = isAppExport ? [] : findUnusualPrices(menu.sections, format === 'table');
  unusualLines.forEach(source => reportSkip(source, 'unusualPrice'));

  const pages = menu.sections.flatMap(section => {
    const items = buildItems(section.items, reportSkip);
    if (items.length === 0 && !isAppExport) {
      if (section.items.length === 0) reportSkip(section.source, 'emptyHeading');
      return [];
    }
    const isTitleValid = isWithinLength(section.title, MAX_PAGE_TITLE_LENGTH);
    if (!isTitleValid) reportSkip(section.source, 'titleTooLong');
    return splitPage({ title: isTitleValid ? section.title : '', items });
  });
  return { pages, skippedLines: sortDistinctLines(skippedLines) };
}
