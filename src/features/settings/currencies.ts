import { formatPrice } from '../../domain/formatPrice';
import type { PriceFormat } from '../../domain/priceFormat';
import { matchesQuery } from '../matchesQuery';
import currencyNames from './currencyNames.json';

/** In order of name. */
const CURRENCY_NAMES: Record<string, string> = currencyNames;

/** The app is in English, so these are the likeliest choices. */
const COMMON_CURRENCIES = ['AUD', 'GBP', 'CAD', 'EUR', 'NZD', 'USD', 'INR', 'JPY', 'SGD', 'ZAR', 'CHF'];

/** Returns the code itself for a currency that is newer than the list. */
export function getCurrencyName(currency: string): string {
  return CURRENCY_NAMES[currency] ?? currency;
}

/** Returns "British pound (£)". */
export function describeCurrency(priceFormat: PriceFormat): string {
  const symbol = formatPrice(0, priceFormat).replace(/\p{Nd}(.\p{Nd}+)?|[\s\p{Cf}]/gu, '');
  return `${getCurrencyName(priceFormat.currency)} (${symbol})`;
}

/** Lists every code: the pinned currency, the common ones other than the device's, then the rest by name. */
export function listCurrencies(pinnedCurrency: string | null, deviceCurrency: string): string[] {
  const commonCurrencies = COMMON_CURRENCIES.filter(currency => currency !== deviceCurrency);
  return [
    ...new Set([
      ...(pinnedCurrency ? [pinnedCurrency] : []),
      ...commonCurrencies,
      ...Object.keys(CURRENCY_NAMES),
    ]),
  ];
}

/** True if each word of `query` is in the currency's name or code, ignoring case and accents. */
export function matchesCurrency(currency: string, query: string): boolean {
  return matchesQuery(`${getCurrencyName(currency)} ${currency}`, query);
}
