import { parsePrice } from '../../parsePrice';
import type { PriceFormat } from '../../priceFormat';
import { normalizeSpreadsheetNumbers } from '../normalizeSpreadsheetNumbers';
import { findPrices } from '../text/findPrices';
import { splitPricedLine, type LineEntry } from '../text/splitPricedLine';

/** What exports write for an item without a fixed price. */
const NO_PRICE = /^(?:|variable|open price|n\/?a|null|none|[-–—])$/i;
/** "2 50" is one price or two. */
const SPLIT_PRICE = /^[$£€]?\d\d? \d\d(?: ?€)?$/;
const MAX_PRICE_LIST_LENGTH = 120;

/** Reads a cell that holds no price, one price, or a list such as "Small 3.00 / Large 3.50". */
export function parsePriceCell(cell: string, priceFormat: PriceFormat): LineEntry['prices'] {
  if (NO_PRICE.test(cell)) return [];
  if (SPLIT_PRICE.test(cell)) return [{ label: '', result: { isValid: false, error: 'ambiguous' } }];
  const result = parsePrice(normalizeSpreadsheetNumbers(cell), priceFormat);
  if (result.isValid || cell.length > MAX_PRICE_LIST_LENGTH) return [{ label: '', result }];

  const prices = findPrices(cell, priceFormat);
  const [entry, ...otherEntries] = prices.length > 0 ? splitPricedLine(cell, prices) : [];
  const isPriceList =
    entry?.text === '' &&
    otherEntries.length === 0 &&
    (entry.prices.length > 1 || entry.prices[0]?.label !== '');
  return isPriceList && !/[-–(]/.test(cell.charAt(0)) && !/\d ?[-–]/.test(cell)
    ? entry.prices
    : [{ label: '', result }];
}

/** Returns whether the cell is written as one or more prices, even if an amount is ambiguous. */
export function isPriceCell(cell: string, priceFormat: PriceFormat): boolean {
  if (!/\p{Nd}/u.test(cell)) return false;
  return parsePriceCell(cell, priceFormat).every(
    ({ result }) => result.isValid || result.error === 'ambiguous',
  );
}
