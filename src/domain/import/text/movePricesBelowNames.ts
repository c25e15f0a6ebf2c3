import { isDescriptionLike } from './lineHeuristics';
import { isStandalonePrice, type TextLine } from './textLine';

/**
 * Swaps each price with the name below it, in a text whose first price has no name above it and whose every
 * price has one below. Without this, each item would get the price of the next.
 */
export function movePricesBelowNames(lines: TextLine[]): TextLine[] {
  const priceIndexes = lines.flatMap((line, index) => (isStandalonePrice(line) ? [index] : []));
  const [firstIndex = 0] = priceIndexes;
  const hasPricesAboveNames =
    priceIndexes.length > 1 &&
    lines[firstIndex - 1]?.kind !== 'text' &&
    !isDescriptionLike(lines[firstIndex + 1]?.text ?? '') &&
    priceIndexes.every(index => lines[index + 1]?.kind === 'text');
  if (!hasPricesAboveNames) return lines;

  return lines.flatMap((line, index) => {
    if (isStandalonePrice(line)) return [];
    const priceLine = lines[index - 1];
    if (!priceLine || !isStandalonePrice(priceLine)) return [line];
    return [
      { ...line, isAfterBlankLine: priceLine.isAfterBlankLine },
      { ...priceLine, isAfterBlankLine: false },
    ];
  });
}
