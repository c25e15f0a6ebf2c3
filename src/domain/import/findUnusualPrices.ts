import type { SourceLine } from './importResult';
import type { ParsedItem, ParsedSection } from './parsedMenu';
import { getMedian } from './statistics';
import { getAmountCents } from './text/findAmounts';

const MAX_MENU_PRICE_RATIO = 15;
/** From this median, as in yen or forint, prices have no decimals, and only a far higher one is a mistake. */
const MIN_WHOLE_MEDIAN_CENTS = 100_00;
const MAX_WHOLE_MENU_PRICE_RATIO = 50;
const MAX_SECTION_PRICE_RATIO = 5;
/** With fewer prices, a section's median can be the mistyped price itself. */
const MIN_SECTION_PRICE_COUNT = 3;
const ZERO_DECIMALS = /\d[.,]00(?!\d)/;
/** "Heineken 0.0" is a name. */
const ALCOHOL_FREE_SUFFIX = /\s0[.,]0$/;

function listPositiveCents(items: ParsedItem[]): number[] {
  return items.flatMap(item => item.prices.map(getAmountCents)).filter(priceCents => priceCents > 0);
}

/**
 * Returns the lines with a price that seems to lack its decimal mark, as in "Pie 450", or with a doubtful zero.
 * In a text, zero is a free item. In a table, it is also what a till writes for an open price.
 */
export function findUnusualPrices(sections: ParsedSection[], isTable: boolean): SourceLine[] {
  const menuMedianCents = getMedian(listPositiveCents(sections.flatMap(section => section.items)));
  const maxMenuRatio =
    menuMedianCents < MIN_WHOLE_MEDIAN_CENTS ? MAX_MENU_PRICE_RATIO : MAX_WHOLE_MENU_PRICE_RATIO;
  return sections.flatMap(({ items }) => {
    const sectionCents = listPositiveCents(items);
    const sectionMedianCents = sectionCents.length < MIN_SECTION_PRICE_COUNT ? 0 : getMedian(sectionCents);
    const maxCents = Math.max(menuMedianCents * maxMenuRatio, sectionMedianCents * MAX_SECTION_PRICE_RATIO);
    return items
      .flatMap(item => item.prices)
      .filter(({ result, source }) => {
        if (!result.isValid || result.priceCents === null) return false;
        if (result.priceCents === 0) return isTable || ALCOHOL_FREE_SUFFIX.test(source.text);
        return (
          result.priceCents > maxCents && result.priceCents % 100 === 0 && !ZERO_DECIMALS.test(source.text)
        );
      })
      .map(price => price.source);
  });
}
