import { getMedian } from '../statistics';
import { startsInLowerCase } from '../vocabulary/letterCase';
import { getAmountCents } from './findAmounts';
import type { TextLine } from './textLine';

const OUTLIER_RATIO = 10;
/** Four or more digits after a single space: a year, a postal code or a phone number, unless others are alike. */
const LONG_FINAL_NUMBER = /(?:^|[^\t$£€¥] )\d{4,}$/;
const FINAL_INTEGER = /[^\t$£€¥:–-] \d+$/;
const ADD_ON_START = /^(?:\+|add |extra |with |mit |avec |con )/i;

/** Turns back into text the lines whose number is not a price, judging by the lines around them. */
export function discardFalsePrices(lines: TextLine[]): TextLine[] {
  const listPriceCents = (line: TextLine): number[] =>
    line.entries.flatMap(entry => entry.prices.map(getAmountCents));
  const medianCents = getMedian(lines.flatMap(listPriceCents));

  return lines.map((line, index) => {
    if (line.entries.length === 0) return line;
    const [previousLine, nextLine] = [lines[index - 1], lines[index + 1]];
    const priceCents = listPriceCents(line);

    const isOutlier =
      LONG_FINAL_NUMBER.test(line.text) &&
      priceCents.every(cents => cents === 0 || cents > medianCents * OUTLIER_RATIO);
    if (isOutlier && nextLine?.kind !== 'prices') return { ...line, kind: 'notice', entries: [] };

    // "Chicken 65" above "12.50".
    const endsName =
      line.kind === 'item' &&
      priceCents.length === 1 &&
      FINAL_INTEGER.test(line.text) &&
      nextLine?.kind === 'prices' &&
      nextLine.entries[0]?.prices.length === 1 &&
      nextLine.entries[0].prices[0]?.label === '';
    // "add bacon 2" below "Burger 12".
    const isAddOn =
      ADD_ON_START.test(line.text) &&
      (line.text.startsWith('+') || startsInLowerCase(line.text)) &&
      previousLine?.kind === 'item' &&
      !startsInLowerCase(previousLine.text);
    return endsName || isAddOn ? { ...line, kind: 'text', entries: [] } : line;
  });
}
