import type { PriceFormat } from '../../priceFormat';
import type { SkippedLine, SkipReason, SourceLine } from '../importResult';
import type { ParsedItem, ParsedMenu, ParsedSection } from '../parsedMenu';
import { isSectionTitle } from '../vocabulary/sectionTitles';
import { classifyRows } from './classifyRows';
import { groupProducts, type Product } from './groupProducts';
import { parseHeader } from './parseHeader';
import { listColumnValues, type Table } from './table';

/** What Square and Shopify call the only variation of an item. */
const DEFAULT_VARIATION = /^(?:regular|default title|default|standard|normal)$/i;
/** Excel's delimiter hint. */
const SEPARATOR_HINT = /^sep=/i;

/** Returns whether each section title is written once, with empty cells below it, as merged cells export. */
function hasMergedSectionCells({ columns, rows, isAppExport }: Table, priceFormat: PriceFormat): boolean {
  const sectionColumn = columns.find(column => column.role === 'section');
  const isPointOfSaleExport = columns.some(
    ({ header, role }) =>
      /^(?:handle|token)$/i.test(header) ||
      (role === 'status' && parseHeader(header, priceFormat).kind === 'status'),
  );
  if (!sectionColumn || isPointOfSaleExport || isAppExport) return false;
  const titles = listColumnValues(rows, sectionColumn.index);
  return new Set(titles).size === titles.length;
}

function createItem({ fields, prices, source }: Product, isAppExport: boolean): ParsedItem {
  const hasDefaultVariation =
    !isAppExport && prices.length === 1 && DEFAULT_VARIATION.test(prices[0]?.label ?? '');
  const { name, description, tags, soldOut } = fields;
  return {
    name,
    description,
    prices: hasDefaultVariation ? prices.map(price => ({ ...price, label: '' })) : prices,
    tags,
    soldOut,
    source,
  };
}

/** Reads the rows of a table by the roles of its columns. Rows with the same section title share a section. */
export function parseTable(table: Table, priceFormat: PriceFormat): ParsedMenu {
  const skippedLines: SkippedLine[] = [];
  const reportSkip = (source: SourceLine, reason: SkipReason): void =>
    void skippedLines.push({ ...source, reason });
  table.titleRows
    .filter(row => !SEPARATOR_HINT.test(row.source.text))
    .forEach(row => reportSkip(row.source, 'aboveHeader'));

  const sections = new Map<string, ParsedSection>();
  const getSection = (title: string, pageNumber: string, source: SourceLine): ParsedSection => {
    const key = `${pageNumber}\n${title}`;
    const section = sections.get(key) ?? { title, items: [], source };
    sections.set(key, section);
    return section;
  };

  const shouldFillDown = hasMergedSectionCells(table, priceFormat);
  // In "Coffee, Small, Large" the name column's header is the first heading.
  const nameHeader = table.columns.find(column => column.role === 'name')?.header ?? '';
  let currentTitle = isSectionTitle(nameHeader) ? nameHeader : '';

  for (const entry of groupProducts(classifyRows(table, priceFormat), table, reportSkip)) {
    if (entry.kind === 'heading') {
      currentTitle = entry.title;
      getSection(currentTitle, '', entry.row.source);
      continue;
    }
    const { name, sectionTitle, pageNumber } = entry.fields;
    if (shouldFillDown && sectionTitle !== '') currentTitle = sectionTitle;
    const section = getSection(sectionTitle || currentTitle, pageNumber, entry.source);
    if (name !== '') section.items.push(createItem(entry, table.isAppExport));
  }
  return { sections: [...sections.values()], skippedLines };
}
