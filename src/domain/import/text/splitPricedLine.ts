import type { PriceResult } from '../../parsePrice';
import { startsInLowerCase } from '../vocabulary/letterCase';
import { isSizeLabel, splitTrailingLabel } from '../vocabulary/sizeLabels';
import { hasLetter } from '../vocabulary/wordKey';
import type { Amount } from './findAmounts';
import { trimSeparators } from './trimSeparators';

/** One item's part of a line. `text` holds its name and description, and is empty for prices alone. */
export interface LineEntry {
  text: string;
  prices: { label: string; result: PriceResult }[];
}

function createEntry(texts: string[], prices: Amount[], labels: string[] = []): LineEntry {
  return {
    text: texts
      .map(trimSeparators)
      .filter(text => text !== '')
      .join('\t'),
    prices: prices.map(({ result }, index) => ({ label: labels[index] ?? '', result })),
  };
}

function splitSinglePrice(head: string, tail: string, prices: Amount[]): LineEntry {
  if (tail === '' && isSizeLabel(head)) return createEntry([], prices, [head]);
  // Delivery sites put a rating after the price: "$6.00 • 92% (45)".
  if (head === '' && tail.includes('%') && !hasLetter(tail)) return createEntry([], prices);
  if (head === '' && isSizeLabel(tail) && startsInLowerCase(tail)) return createEntry([], prices, [tail]);
  return createEntry([head, tail], prices);
}

function splitSizePrices(head: string, gaps: string[], tail: string, prices: Amount[]): LineEntry {
  const [name, firstLabel] = splitTrailingLabel(head);
  const hasTrailingLabels = isSizeLabel(tail);
  return hasTrailingLabels
    ? createEntry([head], prices, [...gaps, tail])
    : createEntry([name, tail], prices, [firstLabel, ...gaps]);
}

/** Splits the prices into one entry for each name. `names[index]` is empty where a price continues a list. */
function splitItems(names: string[], prices: Amount[]): LineEntry[] {
  const entries: LineEntry[] = [];
  prices.forEach((price, index) => {
    const entry = createEntry([names[index] ?? ''], [price]);
    if (entry.text === '') entries.at(-1)?.prices.push(...entry.prices);
    else entries.push(entry);
  });
  return entries;
}

/** Decides what the text around `prices` is: a name and description, size labels, or further items. */
export function splitPricedLine(text: string, prices: Amount[]): LineEntry[] {
  const head = trimSeparators(text.slice(0, prices[0]?.start));
  const tail = trimSeparators(text.slice(prices.at(-1)?.end));
  const gaps = prices
    .slice(1)
    .map((price, index) => trimSeparators(text.slice(prices[index]?.end, price.start)));

  if (gaps.length === 0) return [splitSinglePrice(head, tail, prices)];
  if (gaps.every(gap => !hasLetter(gap) && !isSizeLabel(gap)))
    return [createEntry([head, ...gaps, tail], prices)];
  if (gaps.every(isSizeLabel)) return [splitSizePrices(head, gaps, tail, prices)];

  const hasNamesInGaps = gaps.every(gap => gap === '' || startsInLowerCase(gap) === startsInLowerCase(head));
  if (hasNamesInGaps && head !== '' && tail === '') return splitItems([head, ...gaps], prices);
  if (head === '' && tail !== '' && !gaps.includes('')) return splitItems([...gaps, tail], prices);
  return [createEntry([head, text.slice(prices[0]?.end)], prices.slice(0, 1))];
}
