import { getPriceConventions, type PriceFormat } from './priceFormat';

/** Abbreviations that are never a word or a unit on a menu, unlike "cup", "all" or "l". */
const COMMON_ABBREVIATIONS = [
  ...'usd eur gbp aud nzd cad chf sek nok dkk pln czk huf jpy inr aed euro euros'.split(' '),
  ...'kr fr sfr zł zl kč kc ft lei leu лв din дин ден tl руб р грн сом'.split(' '),
  ...'rs rm rp ksh ush tsh s/ bs gs dh dhs kd bd sr qr rmb yen baht'.split(' '),
  ...'円 元 圓 원 đ vnđ บาท रु रू ريال درهم جنيه رس دإ دك جم'.split(' '),
];

/** Words that count as a currency only after an amount. Before one they can end a name: "Moscow Buck 9". */
const CURRENCY_WORDS =
  'euros?|quid|bucks|dollars|rupees|kroner|kronor|francs|franken|pesos|reais|pavos|balles';

/** A regular expression alternation of the words for a hundredth of a currency. */
export const CENT_WORD_PATTERN = 'cents?|pence|centimes|c[eé]ntimos|¢';

const CURRENCY_SYMBOL = /^(?:[a-z]{0,3}\p{Sc}|\p{Sc}[a-z]{2,3})$/u;

function toCurrencyKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[.\s\p{Cf}]/gu, '');
}

/** Returns the common abbreviations and the currency's own code and mark, in lower case without periods. */
export function listCurrencyAbbreviations(priceFormat: PriceFormat): string[] {
  const sample = getPriceConventions(priceFormat).currencyFormatter.format(1);
  const ownMark = sample.replace(/\p{Nd}(?:.*\p{Nd})?/u, '');
  return [...COMMON_ABBREVIATIONS, toCurrencyKey(priceFormat.currency), toCurrencyKey(ownMark)];
}

/** Returns a regular expression alternation of the words that can follow an amount, as in "3 quid". */
export function getCurrencyWordPattern({ currency }: PriceFormat): string {
  // With another currency, "2 pounds" is a weight.
  return currency === 'GBP' ? `${CURRENCY_WORDS}|pounds?` : CURRENCY_WORDS;
}

/** Returns whether `text` is a currency symbol, code or abbreviation, such as "€", "A$", "CHF" or "kr.". */
export function isCurrencyMark(text: string, priceFormat: PriceFormat): boolean {
  if (CURRENCY_SYMBOL.test(text)) return true;
  const key = toCurrencyKey(text);
  return (
    CURRENCY_SYMBOL.test(key) ||
    COMMON_ABBREVIATIONS.includes(key) ||
    listCurrencyAbbreviations(priceFormat).includes(key)
  );
}
