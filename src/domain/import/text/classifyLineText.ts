import type { PriceFormat } from '../../priceFormat';
import { findPrices } from './findPrices';
import { parseSizeHeader } from './parseSizeHeader';
import { splitPricedLine } from './splitPricedLine';
import type { TextLine } from './textLine';

export type LineContent = Pick<TextLine, 'kind' | 'entries' | 'sizeHeader'>;

/** What stands in place of the price of an item that has no fixed one. */
const PRICE_NOTE =
  /[ \t(](?:[$£€] ?)?(?:[Mm]arket [Pp]rice|MARKET PRICE|MP|M\.P\.|POA|TB[ACD]|tb[acd]|SQ|S\/M|[Aa]sk us|Tagespreis|[Pp]rix du marché)\)?$/;
const FINAL_NUMBERS = /(?: \d+(?:[.,]\d\d?)?){2,}$/;

/** Under a header of `columnCount` sizes, single spaces separate the prices too: "Biryani 140 240". */
function separateColumns(text: string, columnCount: number): string {
  const numbers = FINAL_NUMBERS.exec(text)?.[0].split(' ').slice(1) ?? [];
  if (columnCount === 0 || numbers.length < columnCount) return text;
  const columns = numbers.slice(-columnCount);
  return `${text.slice(0, -columns.join(' ').length)}${columns.join('\t')}`;
}

/** Classifies a cleaned line. `columnCount` is the number of labels of the size header above it, or 0. */
export function classifyLineText(
  lineText: string,
  columnCount: number,
  priceFormat: PriceFormat,
): LineContent {
  const text = separateColumns(lineText, columnCount);
  const prices = findPrices(text, priceFormat);
  if (prices.length > 0) {
    const entries = splitPricedLine(text, prices);
    return { kind: entries[0]?.text === '' ? 'prices' : 'item', entries, sizeHeader: null };
  }
  const noteIndex = text.search(PRICE_NOTE);
  if (noteIndex !== -1) {
    const entry = { text: `${text.slice(0, noteIndex)}\t${text.slice(noteIndex)}`, prices: [] };
    return { kind: 'item', entries: [entry], sizeHeader: null };
  }
  const sizeHeader = parseSizeHeader(text);
  return { kind: sizeHeader ? 'sizeHeader' : 'text', entries: [], sizeHeader };
}
