import { LRUCache } from 'lru-cache';
import { CENT_WORD_PATTERN, getCurrencyWordPattern, listCurrencyAbbreviations } from '../../currencyMarks';
import { parsePrice, type PriceResult } from '../../parsePrice';
import { getPriceConventions, type PriceFormat } from '../../priceFormat';
import { maskNonPrices } from './maskNonPrices';

/** A number in a line that could be a price. */
export interface Amount {
  start: number;
  end: number;
  result: PriceResult;
  /** Whether it has a currency mark or two decimals, which a count or a year never has. */
  isExplicit: boolean;
}

const LATIN_LETTER = 'A-Za-zÀ-ÖØ-öø-ž';
const DIGIT = /\p{Nd}/u;
const BARE_NUMBER = /^\d(?:[\d .,'’]*\d)?$/;
const TWO_DECIMALS = /[.,]\d\d$/;

const patternCache = new LRUCache<string, RegExp>({ max: 4 });

function createMarkPattern(priceFormat: PriceFormat): string {
  const abbreviations = listCurrencyAbbreviations(priceFormat)
    .filter(abbreviation => /^[\p{L}\p{M}/]+$/u.test(abbreviation))
    // Abbreviations such as "ج.م." have a period after any letter.
    .map(abbreviation => [...abbreviation].join('\\.?'))
    .join('|');
  const dollar = `(?<![${LATIN_LETTER}])(?:a|au|us|nz|c|ca|r|hk|nt|mx)\\$`;
  return `(?:${dollar}|€\\.(?= )|\\p{Sc}|(?<!\\p{L})(?:${abbreviations})(?!\\p{L})\\.?)`;
}

function createAmountPattern(priceFormat: PriceFormat): RegExp {
  const isGroupedBySpaces = /\s/.test(getPriceConventions(priceFormat).groupingSeparator);
  const mark = createMarkPattern(priceFormat);
  const digits = `(?:${isGroupedBySpaces ? '\\d{1,2}(?: \\d{3})+(?!\\d)|' : ''}\\d+)(?:[.,'’]\\d+)*`;
  const wholeWords = `(?:${getCurrencyWordPattern(priceFormat)})(?: \\d\\d(?=$|\\t| \\())?`;
  // "3 quid", "3 euros 50" and "75 cents", but not "2 pounds of wings", or "Wings 1 pound 9.50" with its own price.
  const words = ` ?(?:${wholeWords}|${CENT_WORD_PATTERN})(?! of |.*\\d(?: ?\\p{Sc})?$)`;
  const number = `(?:\\d+[.,]?[⁰¹²³⁴-⁹]{2}|${digits}|(?<![^ \\t$£])\\.\\d\\d)(?:${words}|€\\d\\d?|[.,:/][-–—=]{1,2}(?!\\d)|k|p|c)?(?![.,]?\\d)`;
  // In "Combo 2 $12" and "Combo 2 kr 95" the mark belongs to the number after it.
  const suffix = `[ \\t]?${mark}(?!\\d| \\d[\\d.,]*(?![\\d.,]| ?${mark}))`;
  const start = `(?:${mark}[ \\t]?|(?<![${LATIN_LETTER}\\d]|\\d[.,]))`;
  return new RegExp(`${start}${number}(?:${suffix}|(?![${LATIN_LETTER}])|(?=(?:pp|ea)\\b))`, 'giu');
}

function getAmountPattern(priceFormat: PriceFormat): RegExp {
  const key = `${priceFormat.locale} ${priceFormat.currency}`;
  const pattern = patternCache.get(key) ?? createAmountPattern(priceFormat);
  patternCache.set(key, pattern);
  return pattern;
}

export function findAmounts(text: string, priceFormat: PriceFormat): Amount[] {
  if (!DIGIT.test(text)) return [];
  const maskedText = maskNonPrices(text);
  const pattern = getAmountPattern(priceFormat);
  const amounts: Amount[] = [];
  // Unlike matchAll, exec does not copy the pattern for each line.
  for (let match = pattern.exec(maskedText); match !== null; match = pattern.exec(maskedText)) {
    const [amountText] = match;
    amounts.push({
      start: match.index,
      end: match.index + amountText.length,
      result: parsePrice(amountText.replace('\t', ' '), priceFormat),
      isExplicit: !BARE_NUMBER.test(amountText) || TWO_DECIMALS.test(amountText),
    });
  }
  return amounts;
}

/** Returns 0 for an amount that is not a valid price. */
export function getAmountCents({ result }: Pick<Amount, 'result'>): number {
  return result.isValid ? (result.priceCents ?? 0) : 0;
}
