import type { PriceFormat } from '../../priceFormat';
import type { ReportSkip } from '../buildItems';
import type { SkippedLine, SourceLine } from '../importResult';
import type { ParsedItem, ParsedMenu, ParsedSection } from '../parsedMenu';
import { isSectionTitle } from '../vocabulary/sectionTitles';
import { listWordKeys, toWordKey } from '../vocabulary/wordKey';
import { classifyRows } from './classifyRows';
import { groupProducts, type Product } from './groupProducts';
import { parseHeader } from './parseHeader';
import { findHandleIndex, listColumnValues, type Table } from './table';

/** What Square and Shopify call the only variation of an item. */
const DEFAULT_VARIATION_KEYS = listWordKeys('regular, default title, default, standard, normal');
/** Excel's delimiter hint. */
const SEPARATOR_HINT = /^sep=/i;

/** Returns whether each section title is written once, with empty cells below it, as merged cells export. */
function hasMergedSectionCells(table: Table): boolean {
  const sectionColumn = table.columns.find(column => column.role === 'section');
  if (!sectionColumn || findHandleIndex(table) !== -1) return false;
  const titles = listColumnValues(table.rows, sectionColumn.index);
  return new Set(titles).size === titles.length;
}

function createItem({ fields, prices, source }: Product, isAppExport: boolean): ParsedItem {
  const hasDefaultVariation =
    !isAppExport && prices.length === 1 && DEFAULT_VARIATION_KEYS.includes(toWordKey(prices[0]?.label ?? ''));
  const { name, description, tags, soldOut } = fields;
  const itemPrices = hasDefaultVariation ? prices.map(price => ({ ...price, label: '' })) : prices;
  return { name, description, prices: itemPrices, tags, soldOut, source };
}

/** Reads the rows of a table by the roles of its columns. Rows with the same section title share a section. */
export function parseTable(table: Table, priceFormat: PriceFormat): ParsedMenu {
  const skippedLines: SkippedLine[] = table.titleRows
    .filter(row => !SEPARATOR_HINT.test(row.source.text))
    .map(row => ({ ...row.source, reason: 'aboveHeader' }));
  const reportSkip: ReportSkip = (source, reason) => skippedLines.push({ ...source, reason });

  if (table.headerRow?.cells.every(cell => parseHeader(cell, priceFormat).kind === 'unknown')) {
    reportSkip(table.headerRow.source, 'unknownHeader');
  }

  const sections = new Map<string, ParsedSection>();
  const getOrCreateSection = (title: string, pageNumber: string, source: SourceLine): ParsedSection => {
    const key = `${pageNumber}\n${toWordKey(title) || title}`;
    const section = sections.get(key) ?? { title, items: [], source };
    sections.set(key, section);
    return section;
  };

  const shouldFillDown = hasMergedSectionCells(table);
  // In "Coffee, Small, Large" the name column's header is the first heading.
  const nameHeader = table.columns.find(column => column.role === 'name')?.header ?? '';
  let currentTitle = isSectionTitle(nameHeader) ? nameHeader : '';

  for (const entry of groupProducts(classifyRows(table, priceFormat), table, reportSkip)) {
    if (entry.kind === 'heading') {
      currentTitle = getOrCreateSection(entry.title, entry.pageNumber, entry.source).title;
    } else {
      const { sectionTitle, pageNumber } = entry.fields;
      if (shouldFillDown && sectionTitle !== '') currentTitle = sectionTitle;
      const title = table.isAppExport ? sectionTitle : sectionTitle || currentTitle;
      getOrCreateSection(title, pageNumber, entry.source).items.push(createItem(entry, table.isAppExport));
    }
  }
  return { sections: [...sections.values()], skippedLines };
}
