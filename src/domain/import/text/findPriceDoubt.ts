import { parsePrice } from '../../parsePrice';
import type { PriceFormat } from '../../priceFormat';
import type { SkipReason } from '../importResult';
import type { ParsedItem } from '../parsedMenu';
import { capitalizeText } from '../../text';
import { isSizeLabel } from '../vocabulary/sizeLabels';
import { findAmounts, getAmountCents } from './findAmounts';
import { ADD_ON, MAX_SIZE_PRICE_RATIO } from './findPrices';
import { isExplicitHeading, isTitleLike } from './lineHeuristics';
import { maskNonPrices } from './maskNonPrices';
import type { SizeColumns } from './selectColumnLabels';
import type { TextLine } from './textLine';

const SHORT_INTEGER = /^\d{1,3}$/;
/** A final word that starts with a digit and has no letter but a mistyped one: "1.5O", "8e50", "2-50". */
const FINAL_NUMERIC_WORD = /(?<=[ \t])\p{Sc}?\d[\p{N}\p{Sc}.,'’eEoOl-]*$/u;
const RANGE = /^\d+-\d+$/;
/** A range whose end reads as cents and not as an hour or an age. */
const PRICE_LIKE_RANGE = /-(?:00|[3-9][059])$/;
/** What introduces or follows the price of an option: "sub egg whites $2", "oat milk 50p extra". */
const OPTION = /\b(?:sub|with|extra|supplement)\b/i;

/** "Scone was £3 now £2.50" leaves an amount in the description. That of an extra is expected there. */
function hasAmountInDescription({ description }: ParsedItem, priceFormat: PriceFormat): boolean {
  const [text = ''] = ` ${description}`.split(ADD_ON, 1);
  if (isSizeLabel(description) || OPTION.test(description)) return false;
  return findAmounts(text, priceFormat).some(
    ({ start, end, isExplicit }) =>
      isExplicit || (end === text.length && SHORT_INTEGER.test(text.slice(start))),
  );
}

/** "$16.99 $14.99" is an old and a new price, and "5" above "99" is one price. Neither is a list of sizes. */
function hasImplausibleSizes({ prices, source }: ParsedItem): boolean {
  if (prices.some(price => price.label !== '' || !price.result.isValid)) return false;
  const amounts = prices.map(getAmountCents);
  return amounts.slice(1).some((priceCents, index) => {
    const previousCents = amounts[index] ?? 0;
    const isReduced = priceCents < previousCents && !source.text.includes('/');
    return isReduced || priceCents > previousCents * MAX_SIZE_PRICE_RATIO;
  });
}

/** Returns why the owner should check the prices of an item that was read from one line, or null. */
export function findPriceDoubt(
  item: ParsedItem,
  columns: SizeColumns | null,
  priceFormat: PriceFormat,
): SkipReason | null {
  if (item.prices.length === 0) return null;
  if (columns && item.prices.length > 1 && item.prices.every(price => price.label === ''))
    return 'unknownSize';
  return hasImplausibleSizes(item) || hasAmountInDescription(item, priceFormat) ? 'extraAmount' : null;
}

/** Returns whether a line without a price reads like a name and a mistyped price, as "Toast 1.5O" does. */
export function hasMistypedPrice(line: TextLine, priceFormat: PriceFormat): boolean {
  const match = line.kind === 'text' ? FINAL_NUMERIC_WORD.exec(line.text) : null;
  if (match === null || !isTitleLike(capitalizeText(line.text.slice(0, match.index - 1)))) return false;
  const [word] = match;
  // A heading can end in a range: "Lunch 12-3".
  if (RANGE.test(word))
    return PRICE_LIKE_RANGE.test(word) && !isExplicitHeading(line) && !/^(?:serves|feeds) /i.test(line.text);
  const isMasked = !/\d/.test(maskNonPrices(line.text).slice(match.index));
  return !isMasked && !parsePrice(word, priceFormat).isValid;
}
