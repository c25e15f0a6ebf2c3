import Papa from 'papaparse';
import { getBoardStrings } from '../boardStrings/getBoardStrings';
import { formatPriceInput } from '../formatPrice';
import { ITEM_DEFAULTS, MAX_SIZE_COUNT, type ItemDraft } from '../menuItem';
import type { PageDraft } from '../page';
import { getPriceConventions, type PriceFormat } from '../priceFormat';
import { FORMULA_START, MENU_CSV_COLUMNS } from './menuCsvFormat';

/** Without it, Excel reads a UTF-8 file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** The headers are in English, so the tags are too. */
const TAG_NAMES = getBoardStrings('en').tags;

function formatItemCells(draft: ItemDraft, priceFormat: PriceFormat): string[] {
  const { name, description, priceCents, sizes, tags, soldOut } = { ...ITEM_DEFAULTS, ...draft };
  const formatCell = (cents: number | null = null): string =>
    cents === null ? '' : formatPriceInput(cents, priceFormat);
  const sizeCells = Array.from({ length: MAX_SIZE_COUNT }, (_, index) => [
    sizes[index]?.label ?? '',
    formatCell(sizes[index]?.priceCents),
  ]);
  return [
    name,
    description,
    sizes.length === 0 ? formatCell(priceCents) : '',
    ...sizeCells.flat(),
    tags.map(tag => TAG_NAMES[tag]).join(', '),
    soldOut ? 'Yes' : '',
  ];
}

/** Returns CSV that `parseMenuImport` reads back as the same pages and items. An empty page has one row. */
export function formatMenuCsv(pages: PageDraft[], priceFormat: PriceFormat): string {
  const rows = pages.flatMap((page, pageIndex) =>
    (page.items.length > 0 ? page.items : [{ name: '' }]).map(item => [
      String(pageIndex + 1),
      page.title,
      ...formatItemCells(item, priceFormat),
    ]),
  );
  // Spreadsheets expect semicolons where the comma is the decimal mark.
  const delimiter = getPriceConventions(priceFormat).decimalMark === ',' ? ';' : ',';
  const headers = MENU_CSV_COLUMNS.map(column => column.header);
  // Quotes keep a cell whole in a spreadsheet that splits on the other delimiter.
  const options = { delimiter, escapeFormulae: FORMULA_START, quotes: (cell: string) => /[,;]/.test(cell) };
  return BYTE_ORDER_MARK + Papa.unparse([headers, ...rows], options);
}
