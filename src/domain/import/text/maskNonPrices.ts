import { normalizePriceText } from '../../parsePrice';
import { UNIT_PATTERN } from '../vocabulary/sizeLabels';

const MASK_CHARACTER = 'x';
const NON_ASCII_PRICE_CHARACTER = /(?![0-9])\p{Nd}|[٫٬．，／￥＄￦]/gu;
const NUMBER = '(?<![\\d$£€¥.,])\\d+(?:[.,]\\d+)?';

const NON_PRICE_PATTERNS = {
  date: /\d{1,2}[./-]\d{1,2}[./-](?:19|20)\d\d|(?:19|20)\d\d[./-]\d\d[./-]\d\d/g,
  scientificNotation: /\d[.,]\d+E[+-]\d+/gi,
  quantity: new RegExp(`${NUMBER} ?(?:(?:${UNIT_PATTERN})(?![\\p{L}'’])|[%°"”″])`, 'giu'),
  // A spaced capital L is also the size in "M 3.50 L 4.00".
  liters: /(?<![\d$£€¥.,])(?:\d+(?:[.,]\d+)? l|(?:0[.,]\d+|1(?:[.,]5)?) L)(?![\wÀ-ÿ'’])/g,
  litersWithoutUnit: /(?<![\d$£€¥.,])0[.,](?:[1-5]0?|25|33|75)(?=[ \t]+[€$£]? ?[1-9])/g,
  fraction: /(?<![\d.,/])[1-3]\/[2348](?= ?[A-Za-z])/g,
  clockTime: /\d{1,2}:\d\d|\d{1,2}(?:\.\d\d)?(?: ?[-–] ?\d{1,2}(?:\.\d\d)?)? ?(?:am|pm|uhr|h)\b/gi,
  range: /(?<![\d$£€¥.,])\d+[-–]\d+(?![\d.,])/g,
  rangeInSentence: /(?<![\d$£€¥.,])\d+ [-–] \d+(?=, | [a-z]{4})/g,
  ordinal: /(?:\b(?:no|nr|n°|nº|serves|feeds|since|est|page|kw|of)\.? ?|#)\d+(?![.,]?\d)/gi,
  // These wine regions are also the names of currencies.
  vintageBeforeRegion: /\b(?:19|20)\d\d(?= (?:Franken|Francs)\b)/g,
  multibuyCount: /(?<![\d$£€¥.,])\d+(?= for (?:[$£€]\d|\d+[.,]\d\d))/g,
  setMenuNumber: /\b(?:men[uüúy]|combo|set|for|für|pour|para) \d(?=[ \t].*\d)/gi,
};

/**
 * Returns a string as long as `text`, with ASCII digits, in which the numbers that cannot be prices are
 * overwritten. An index into the result is also an index into `text`.
 */
export function maskNonPrices(text: string): string {
  const asciiText = text.replace(NON_ASCII_PRICE_CHARACTER, character =>
    normalizePriceText(character).padEnd(character.length, MASK_CHARACTER),
  );
  return Object.values(NON_PRICE_PATTERNS).reduce(
    (maskedText, pattern) => maskedText.replace(pattern, match => MASK_CHARACTER.repeat(match.length)),
    asciiText,
  );
}
