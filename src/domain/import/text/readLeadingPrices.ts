import { parsePrice } from '../../parsePrice';
import type { PriceFormat } from '../../priceFormat';
import { isMajority } from '../statistics';
import { isSizeLabel } from '../vocabulary/sizeLabels';
import type { TextLine } from './textLine';
import { trimSeparators } from './trimSeparators';

const LEADING_NUMBER = /^(\d{1,4}(?:[.,]\d)?)[ \t](\D\S*)/;

function startsWithPrice({ text, entries }: TextLine): boolean {
  return /^\D{0,4}\d/.test(text) && !text.startsWith(entries[0]?.text.charAt(0) ?? '');
}

function findLeadingNumber({ kind, text }: TextLine): string | null {
  const [, number, nextWord] = LEADING_NUMBER.exec(text) ?? [];
  return kind === 'text' && number !== undefined && !isSizeLabel(`${number} ${nextWord}`) ? number : null;
}

/** Reads the 6 of "6 Soup" as a price, in a text whose prices come first and whose numbers do not count up. */
export function readLeadingPrices(lines: TextLine[], priceFormat: PriceFormat): TextLine[] {
  const pricedLines = lines.filter(line => line.entries.length > 0);
  const numbers = lines.map(findLeadingNumber).filter(number => number !== null);
  const isCountingUp = isMajority(
    numbers.slice(1),
    (number, index) => Number(number) === Number(numbers[index]) + 1,
  );
  const hasLeadingPrices =
    pricedLines.length > 0
      ? isMajority(pricedLines, line => line.kind === 'item' && startsWithPrice(line))
      : numbers.length > 1 && numbers.length * 2 > lines.length && !isCountingUp;
  if (!hasLeadingPrices) return lines;

  return lines.map(line => {
    const number = findLeadingNumber(line);
    if (number === null) return line;
    const prices = [{ label: '', result: parsePrice(number, priceFormat) }];
    return {
      ...line,
      kind: 'item',
      entries: [{ text: trimSeparators(line.text.slice(number.length)), prices }],
    };
  });
}
