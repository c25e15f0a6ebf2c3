import { getMedian } from '../statistics';
import { getAmountCents } from './findAmounts';
import { maskNonPrices } from './maskNonPrices';
import { listLinePrices, type TextLine } from './textLine';
import { trimSeparators } from './trimSeparators';

/** "2 50", "£2 50", "24, 90 €", "2;50" and "7 € 50" at the end of a line. */
const SPLIT_PRICE = /(?<=^|[ \t])(?:[$£€] ?)?\d\d?(?:[,;]? |;| [.,€] )\d\d(?: ?[$£€])?$/;
const MAX_WHOLE_PRICE_RATIO = 2;

/** Returns the index of the split price in `line.text`, or -1. The 2 of "Combo 2 12" is part of the name. */
function findSplitPriceIndex(line: TextLine): number {
  if (!SPLIT_PRICE.test(line.text) || listLinePrices(line).length !== 1) return -1;
  return maskNonPrices(line.text).search(SPLIT_PRICE);
}

/**
 * Marks the price of "Coffee 2 50" as ambiguous: it is 2.50, or 50 for "Coffee 2". The second reading stands
 * only if the other prices are all whole amounts of that magnitude.
 */
export function markSplitPrices(lines: TextLine[]): TextLine[] {
  const splitIndexes = lines.map(findSplitPriceIndex);
  const otherCents = lines
    .filter((_, index) => splitIndexes[index] === -1)
    .flatMap(listLinePrices)
    .map(getAmountCents);
  const hasOnlyWholePrices = otherCents.every(priceCents => priceCents % 100 === 0);
  const maxCents = hasOnlyWholePrices ? getMedian(otherCents) * MAX_WHOLE_PRICE_RATIO : 0;

  return lines.map((line, index) => {
    const splitIndex = splitIndexes[index] ?? -1;
    if (splitIndex === -1) return line;
    if (maxCents > 0 && listLinePrices(line).every(price => getAmountCents(price) <= maxCents)) return line;
    const text = trimSeparators(line.text.slice(0, splitIndex));
    return {
      ...line,
      kind: text === '' ? 'prices' : 'item',
      entries: [{ text, prices: [{ label: '', result: { isValid: false, error: 'ambiguous' } }] }],
    };
  });
}
