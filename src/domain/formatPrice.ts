import { LRUCache } from 'lru-cache';
import currencySymbols from './currencySymbols.json';
import { getPriceConventions, type PriceFormat } from './priceFormat';

const PLAIN_SYMBOLS: Record<string, string> = currencySymbols;

/** The country letters of "A$", "JP¥" and "$US". */
const COUNTRY_QUALIFIER = /[A-Z]{1,3}(?=[$£¥])|(?<=[$£¥])\s?[A-Z]{2}\b/;

/** Currencies whose plain symbol includes letters: R$, C$, T$ and E£. */
const LETTERED_SYMBOL_CURRENCIES = ['BRL', 'NIO', 'TOP', 'EGP'];

/** Hermes ignores `narrowSymbol`, so it writes a foreign currency as "A$24.50" or "MXN 24.50". */
function applyPlainSymbol(text: string, currency: string): string {
  const symbol = PLAIN_SYMBOLS[currency];
  if (symbol && text.includes(currency)) {
    // A code is followed by a space, and so is a symbol that ends in a letter.
    const code = /\p{L}$/u.test(symbol) ? currency : new RegExp(`${currency}\\s?`);
    return text.replace(code, () => symbol);
  }
  return LETTERED_SYMBOL_CURRENCIES.includes(currency) ? text : text.replace(COUNTRY_QUALIFIER, '');
}

function createPriceText(priceCents: number, priceFormat: PriceFormat): string {
  const { decimalCount, currencyFormatter, fractionFormatter } = getPriceConventions(priceFormat);
  const shouldShowFraction = decimalCount === 0 && priceCents % 100 !== 0;
  const text = (shouldShowFraction ? fractionFormatter : currencyFormatter).format(priceCents / 100);
  return applyPlainSymbol(text, priceFormat.currency);
}

// Each keystroke formats a page of prices, and on Hermes each `format` call crosses into platform code.
const priceTexts = new LRUCache<string, string>({ max: 1000 });

/** Returns the price as a board shows it: the plain symbol, the currency's own decimals, never rounded. */
export function formatPrice(priceCents: number, priceFormat: PriceFormat): string {
  const key = `${priceFormat.locale} ${priceFormat.currency} ${priceCents}`;
  const text = priceTexts.get(key) ?? createPriceText(priceCents, priceFormat);
  priceTexts.set(key, text);
  return text;
}

/** Returns the amount with no symbol or grouping, for a text field or a cell. `parsePrice` reads it back. */
export function formatPriceInput(priceCents: number, priceFormat: PriceFormat): string {
  const { decimalCount, decimalMark } = getPriceConventions(priceFormat);
  const wholeUnits = String(Math.floor(priceCents / 100));
  const cents = priceCents % 100;
  if (decimalCount === 0 && cents === 0) return wholeUnits;
  return `${wholeUnits}${decimalMark === ',' ? ',' : '.'}${String(cents).padStart(2, '0')}`;
}
