import { LRUCache } from 'lru-cache';
import { CENT_WORD_PATTERN, getCurrencyWordPattern, isCurrencyMark } from './currencyMarks';
import { MAX_PRICE_CENTS } from './menuItem';
import { getPriceConventions, type PriceConventions, type PriceFormat } from './priceFormat';

export type PriceError = 'malformed' | 'ambiguous' | 'tooLarge';

/** `priceCents` is null for empty text. */
export type PriceResult =
  { isValid: true; priceCents: number | null } | { isValid: false; error: PriceError };

const MAX_PRICE_TEXT_LENGTH = 40;

/** The code point of zero in each digit set that a locale uses by default. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xed0, 0xf20, 0x1040, 0x17e0];

const PRICE_PARTS = /^(\D*?)((?:(?<!\p{L})[.,])?\d(?:[\d.,'’ ]*\d)?)(?:[.,:/][-–—=]{1,2}|[.,])?(\D*)$/u;
const CENT_AMOUNT = new RegExp(`^(\\d\\d?) ?(?:p|c|ct|${CENT_WORD_PATTERN})$`, 'i');
/** The raised digits of "14⁹⁰" are cents or footnotes. Normalization would make the amount 1490. */
const RAISED_DIGIT = /\d[.,]?[⁰¹²³⁴-⁹]/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\1)*\d{3}$/;

function convertDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  const zero = ZERO_CODE_POINTS.find(candidate => codePoint >= candidate && codePoint <= candidate + 9);
  return zero === undefined ? digit : String(codePoint - zero);
}

/** Maps full-width forms, special spaces, local digits and Arabic separators to ASCII. */
export function normalizePriceText(text: string): string {
  if (/^[ -~£€]*$/.test(text)) return text.trim();
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/(?![0-9])\p{Nd}/gu, convertDigit)
    .replace(/٫/g, '.')
    .replace(/٬/g, "'")
    .trim();
}

/** The patterns of "3 euros 50" and "3 euros", by the alternation of currency words. An import parses every cell. */
const currencyWordPatterns = new LRUCache<string, { infix: RegExp; suffix: RegExp }>({
  max: 2,
  memoMethod: wordPattern => ({
    infix: new RegExp(`^(\\d+) ?(?:€|${wordPattern}) ?(\\d\\d)$`, 'i'),
    suffix: new RegExp(`(?<=\\d) ?(?:${wordPattern})$`, 'i'),
  }),
});

/** Rewrites "3€50", "3 quid", "3 euros 50", "80p" and "45k" as plain amounts. */
function expandShorthand(text: string, priceFormat: PriceFormat): string {
  if (/^\D?[\d.,]+$/.test(text)) return text;
  const { infix, suffix } = currencyWordPatterns.memo(getCurrencyWordPattern(priceFormat));
  return text
    .replace(infix, '$1.$2')
    .replace(/^(\d+)€(\d)$/, '$1.$2')
    .replace(suffix, '')
    .replace(/^(£\d+\.\d\d)p$/, '$1')
    .replace(CENT_AMOUNT, (_, cents: string) => `0.${cents.padStart(2, '0')}`)
    .replace(
      /(?<![\d.,])(\d+)(?:[.,](\d))?[kK]$/,
      (_, thousands: string, hundreds = '0') => `${thousands}${hundreds}00`,
    );
}

function combineDigits(wholeText: string, fractionDigits: string): PriceResult {
  if (!/^\d*$/.test(wholeText) && !GROUPED_DIGITS.test(wholeText))
    return { isValid: false, error: 'malformed' };
  const priceCents = Number(wholeText.replace(/\D/g, '') + fractionDigits.padEnd(2, '0'));
  return priceCents > MAX_PRICE_CENTS ? { isValid: false, error: 'tooLarge' } : { isValid: true, priceCents };
}

function parseAmount(amount: string, conventions: PriceConventions): PriceResult {
  const [, wholeText = '', mark, finalDigits = ''] = /^(.*)([.,])(\d+)$/.exec(amount) ?? [];
  if (mark === undefined) return combineDigits(amount, '');
  if (finalDigits.length > 3) return { isValid: false, error: 'malformed' };
  if (finalDigits.length < 3) {
    return wholeText.includes(mark)
      ? { isValid: false, error: 'malformed' }
      : combineDigits(wholeText, finalDigits);
  }
  if (mark === conventions.groupingSeparator || conventions.decimalCount === 0)
    return combineDigits(amount, '');

  const isDecimalMark = mark === normalizePriceText(conventions.decimalMark) && !wholeText.includes(mark);
  if (conventions.decimalCount === 3 && isDecimalMark && finalDigits.endsWith('0')) {
    return combineDigits(wholeText, finalDigits.slice(0, 2));
  }
  return { isValid: false, error: 'ambiguous' };
}

/** Reads a price as people type it. The digits are parsed as text, so no amount is rounded. */
export function parsePrice(text: string, priceFormat: PriceFormat): PriceResult {
  const normalizedText = normalizePriceText(text);
  if (normalizedText === '') return { isValid: true, priceCents: null };
  if (normalizedText.length > MAX_PRICE_TEXT_LENGTH) return { isValid: false, error: 'malformed' };
  if (RAISED_DIGIT.test(text)) return { isValid: false, error: 'ambiguous' };

  const [, prefix = '', amount, suffix = ''] =
    PRICE_PARTS.exec(expandShorthand(normalizedText, priceFormat)) ?? [];
  const hasOnlyCurrencyMarks = [prefix, suffix].every(
    affix => affix.trim() === '' || isCurrencyMark(affix, priceFormat),
  );
  if (amount === undefined || !hasOnlyCurrencyMarks) return { isValid: false, error: 'malformed' };
  return parseAmount(amount, getPriceConventions(priceFormat));
}
