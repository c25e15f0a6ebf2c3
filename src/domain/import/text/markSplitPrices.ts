import { getMedian } from '../statistics';
import { getAmountCents } from './findAmounts';
import { maskNonPrices } from './maskNonPrices';
import { listLinePrices, type TextLine } from './textLine';
import { trimSeparators } from './trimSeparators';

/** "2 50", "£2 50", "24, 90 €", "2;50" and "7 € 50" at the end of a line. */
const SPLIT_PRICE = /(?<=^|[ \t])(?:[$£€] ?)?\d\d?(?:[.,;]? |;| [.,€] )\d\d(?: ?[$£€])?$/;
/** "£2 50" and "2 05" have no reading in which the first number ends the name. */
const BARE_NUMBERS = /(?:^|[^$£€] |\t)\d\d?[.,;]? ?[1-9]\d(?: ?[$£€])?$/;
const MAX_WHOLE_PRICE_RATIO = 2;
const MAX_UNUSUAL_CENTS_PRICE_RATIO = 5;

/** Returns whether prices commonly end in `cents`, as in 2.50, 2.95 and 2.49. */
function isUsualCents(cents: number): boolean {
  return cents % 5 === 0 || cents % 10 === 9;
}

/** Returns the index of the split price in `line.text`, or -1. The 2 of "Combo 2 12" is part of the name. */
function findSplitPriceIndex(line: TextLine): number {
  if (!SPLIT_PRICE.test(line.text) || listLinePrices(line).length !== 1) return -1;
  return maskNonPrices(line.text).search(SPLIT_PRICE);
}

/**
 * Marks the price of "Coffee 2 50" as ambiguous: it is 2.50, or 50 for "Coffee 2". The second reading stands
 * only if the other prices have that magnitude, and are all whole or never end like the 14 of "French 75 14".
 */
export function markSplitPrices(lines: TextLine[]): TextLine[] {
  const splitIndexes = lines.map(findSplitPriceIndex);
  const otherCents = lines
    .filter((_, index) => splitIndexes[index] === -1)
    .flatMap(listLinePrices)
    .map(getAmountCents);
  const hasOnlyWholePrices = otherCents.every(priceCents => priceCents % 100 === 0);
  const hasOnlyUsualCents = otherCents.every(priceCents => isUsualCents(priceCents % 100));
  const medianCents = getMedian(otherCents);

  function isPlausibleWholePrice(priceCents: number): boolean {
    if (hasOnlyUsualCents && !isUsualCents(priceCents / 100))
      return priceCents <= medianCents * MAX_UNUSUAL_CENTS_PRICE_RATIO;
    return hasOnlyWholePrices && medianCents > 0 && priceCents <= medianCents * MAX_WHOLE_PRICE_RATIO;
  }

  return lines.map((line, index) => {
    const splitIndex = splitIndexes[index] ?? -1;
    if (splitIndex === -1) return line;
    if (BARE_NUMBERS.test(line.text) && listLinePrices(line).map(getAmountCents).every(isPlausibleWholePrice))
      return line;
    const text = trimSeparators(line.text.slice(0, splitIndex));
    return {
      ...line,
      kind: text === '' ? 'prices' : 'item',
      entries: [{ text, prices: [{ label: '', result: { isValid: false, error: 'ambiguous' } }] }],
    };
  });
}
