import type { SourceLine } from './importResult';
import type { ParsedItem, ParsedSection } from './parsedMenu';
import { getMedian } from './statistics';
import { getAmountCents } from './text/findAmounts';

const MAX_MENU_PRICE_RATIO = 15;
const MAX_SECTION_PRICE_RATIO = 5;
/** With fewer prices, a section's median can be the mistyped price itself. */
const MIN_SECTION_PRICE_COUNT = 3;
const ZERO_DECIMALS = /\d[.,]00(?!\d)/;

function listPositiveCents(items: ParsedItem[]): number[] {
  return items.flatMap(item => item.prices.map(getAmountCents)).filter(priceCents => priceCents > 0);
}

/** Returns the lines with a price of zero, or with one that seems to lack its decimal mark: "Pie 450". */
export function findUnusualPrices(sections: ParsedSection[]): SourceLine[] {
  const menuMedianCents = getMedian(listPositiveCents(sections.flatMap(section => section.items)));
  return sections.flatMap(({ items }) => {
    const sectionCents = listPositiveCents(items);
    const sectionMedianCents = sectionCents.length < MIN_SECTION_PRICE_COUNT ? 0 : getMedian(sectionCents);
    const maxCents = Math.max(
      menuMedianCents * MAX_MENU_PRICE_RATIO,
      sectionMedianCents * MAX_SECTION_PRICE_RATIO,
    );
    return items
      .flatMap(item => item.prices)
      .filter(({ result, source }) => {
        if (!result.isValid || result.priceCents === null) return false;
        if (result.priceCents === 0) return true;
        return (
          result.priceCents > maxCents && result.priceCents % 100 === 0 && !ZERO_DECIMALS.test(source.text)
        );
      })
      .map(price => price.source);
  });
}
