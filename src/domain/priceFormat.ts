import { LRUCache } from 'lru-cache';
import * as v from 'valibot';

/** An ISO 4217 code. */
export const currencySchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));

/** A BCP 47 language tag. */
export const localeSchema = v.pipe(v.string(), v.maxLength(64), v.regex(/^[a-z]{2,3}(-[a-z0-9]{1,8})*$/i));

export const priceFormatSchema = v.object({ locale: localeSchema, currency: currencySchema });

export type PriceFormat = v.InferOutput<typeof priceFormatSchema>;

export interface PriceConventions {
  /** The currency's own number of decimals: 0, 2 or 3. */
  decimalCount: number;
  decimalMark: string;
  groupingSeparator: string;
  /** Formats with the currency's own decimals. */
  currencyFormatter: Intl.NumberFormat;
  /** Formats with two decimals, for an amount that `currencyFormatter` would round. */
  fractionFormatter: Intl.NumberFormat;
}

// Constructing an Intl.NumberFormat crosses into platform code on Hermes and costs milliseconds.
const conventionsCache = new LRUCache<string, PriceConventions>({ max: 16 });

function createPriceConventions({ locale, currency }: PriceFormat): PriceConventions {
  const options = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' } as const;
  const currencyFormatter = new Intl.NumberFormat(locale, options);
  const fractionFormatter = new Intl.NumberFormat(locale, {
    ...options,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  // Hermes on iOS cannot split a formatted number into parts, so the separators come from a sample.
  const separators = fractionFormatter.format(1234567.5).match(/(?<=\p{Nd})\P{Nd}(?=\p{Nd})/gu) ?? [];
  return {
    decimalCount: (currencyFormatter.format(1).match(/\p{Nd}/gu)?.length ?? 1) - 1,
    decimalMark: separators.at(-1) ?? '.',
    groupingSeparator: separators.at(-2) ?? '',
    currencyFormatter,
    fractionFormatter,
  };
}

export function getPriceConventions(priceFormat: PriceFormat): PriceConventions {
  const key = `${priceFormat.locale} ${priceFormat.currency}`;
  let conventions = conventionsCache.get(key);
  if (!conventions) {
    conventions = createPriceConventions(priceFormat);
    conventionsCache.set(key, conventions);
  }
  return conventions;
}
