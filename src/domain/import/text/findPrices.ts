import type { PriceFormat } from '../../priceFormat';
import { isSizeLabel, splitTrailingLabel } from '../vocabulary/sizeLabels';
import { findAmounts, getAmountCents, type Amount } from './findAmounts';
import { trimSeparators } from './trimSeparators';

/** What may follow a number without decimals for it to be a price: the end, a separator, a note or a unit. */
const BARE_PRICE_END =
  /^(?:\.?$| \([^()]*\)$| ?\/ ?[a-z]| (?:each|ea|pp|per|[Vv]egan|[Vv]egetarian|v|vg|gf)\b|(?:,? [A-Z]{1,3})+$)/;
const FIELD_START = /(?:\t| [-–—/] |: )$/;
const FIELD_END = /^(?:\t| [-–—/] )/;
/** A second name and its price, beside the first in a page with two columns. */
const NEXT_COLUMN = /^\t\p{Lu}[^\t\d]* \d+$/u;
export const ADD_ON = /[ \t(](?:add\b|\+ ?(?=[$£€]?\d))/i;
export const MAX_SIZE_PRICE_RATIO = 10;
const MAX_UNSEPARATED_PRICE_RATIO = 1.5;

function isInParentheses(text: string, { start }: Amount): boolean {
  return text.lastIndexOf('(', start) > text.lastIndexOf(')', start);
}

function isBarePrice(text: string, amount: Amount): boolean {
  const textBefore = text.slice(0, amount.start);
  const textAfter = text.slice(amount.end);
  if (isInParentheses(text, amount)) return false;
  if (BARE_PRICE_END.test(textAfter)) return true;
  if (textBefore === '') return false;
  return FIELD_END.test(textAfter) || FIELD_START.test(textBefore) || isSizeLabel(trimSeparators(textAfter));
}

/** Returns whether two consecutive amounts are prices of one list, as in "3 / 4.50" or "small 3 large 4". */
function isListedPair(text: string, first: Amount, second: Amount): boolean {
  const [firstCents, secondCents] = [getAmountCents(first), getAmountCents(second)];
  if (firstCents > secondCents * MAX_SIZE_PRICE_RATIO && secondCents > 0) return false;

  const gap = text.slice(first.end, second.start);
  if (gap === ' ') {
    const hasFraction = firstCents % 100 !== 0 || secondCents % 100 !== 0;
    const isSmallStep = secondCents > firstCents && secondCents <= firstCents * MAX_UNSEPARATED_PRICE_RATIO;
    return first.start === 0 || (!first.isExplicit && !second.isExplicit && hasFraction && isSmallStep);
  }
  if (/^ ?[/\t／] ?$/.test(gap)) return true;
  const [, labelBefore] = splitTrailingLabel(trimSeparators(text.slice(0, first.start)));
  const hasOuterLabel = labelBefore !== '' || isSizeLabel(trimSeparators(text.slice(second.end)));
  return hasOuterLabel && isSizeLabel(trimSeparators(gap));
}

function groupAmounts(text: string, amounts: Amount[]): Amount[][] {
  const groups: Amount[][] = [];
  amounts.forEach((amount, index) => {
    const previousAmount = amounts[index - 1];
    if (previousAmount && isListedPair(text, previousAmount, amount)) groups.at(-1)?.push(amount);
    else groups.push([amount]);
  });
  return groups;
}

/** Returns whether the amount ends an entry of a list such as "Tea 2, Coffee 3", or of a page's column. */
function isListEntry(text: string, amount: Amount): boolean {
  const textAfter = text.slice(amount.end);
  if (amount.start === 0) return false;
  return (
    /^(?:$|(?:[,;]| [•·]) \D)/.test(textAfter) ||
    (text[amount.start - 1] === ' ' && NEXT_COLUMN.test(textAfter))
  );
}

function selectPrices(text: string, amounts: Amount[]): Amount[] {
  if (amounts.length > 1 && amounts.every(amount => isListEntry(text, amount))) return amounts;
  const groups = groupAmounts(text, amounts);
  const explicitPrices = groups.filter(group => group.some(amount => amount.isExplicit)).flat();
  const outerPrices = explicitPrices.filter(amount => !isInParentheses(text, amount));
  if (outerPrices.length > 0) return outerPrices;
  return groups.findLast(group => group.some(amount => isBarePrice(text, amount))) ?? explicitPrices;
}

/** Returns the amounts of a cleaned line that are its prices. Other numbers belong to the text. */
export function findPrices(text: string, priceFormat: PriceFormat): Amount[] {
  const amounts = findAmounts(text, priceFormat);
  if (amounts.length === 0) return [];
  const addOnIndex = text.search(ADD_ON);
  if (addOnIndex === -1) return selectPrices(text, amounts);

  const baseAmounts = amounts.filter(amount => amount.end <= addOnIndex);
  const basePrices = selectPrices(trimSeparators(text.slice(0, addOnIndex)), baseAmounts);
  return basePrices.length > 0 ? basePrices : selectPrices(text, amounts);
}
