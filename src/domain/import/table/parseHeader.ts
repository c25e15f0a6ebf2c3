import { isCurrencyMark } from '../../currencyMarks';
import type { PriceFormat } from '../../priceFormat';
import { isSizeLabel } from '../vocabulary/sizeLabels';
import { toWordKey } from '../vocabulary/wordKey';
import {
  HEADER_KEYS,
  NON_PRICE_WORDS,
  PRICE_QUALIFIERS,
  PRICE_WORDS,
  SECONDARY_PRICE_WORDS,
} from './headerWords';

export type HeaderRole = keyof typeof HEADER_KEYS;

export interface HeaderMeaning {
  /** `sizePrice` is the price of one size: "Large", "Price 0.5 l", "Price 2". */
  kind: HeaderRole | 'price' | 'sizePrice' | 'nonPrice' | 'unknown';
  /** Among headers of one kind, the lowest rank is the best match. */
  rank: number;
}

const MAX_HEADER_LENGTH = 80;
/** In English, "gross" is the price with tax and not the German size. */
const GROSS_PRICE = /gross\W*price|price\W*gross/i;
const PRICE_RANKS = { plain: 0, qualified: 1, secondary: 2 };

const MEANINGS_BY_KEY = new Map(
  (Object.keys(HEADER_KEYS) as HeaderRole[]).flatMap(kind =>
    HEADER_KEYS[kind].map((key, rank) => [key, { kind, rank }] as const),
  ),
);

/** Splits "item_name" and "itemName" too. Drops the store's name in "Price [Main store]". */
function splitWords(header: string): string[] {
  return header
    .replace(/\[[^\]]{2,}\]$/, '')
    .replace(/(?<=[a-z])(?=[A-Z][a-z])/g, ' ')
    .split(/[\s_()[\]:]+/)
    .filter(word => word !== '');
}

/** Returns what a price header says besides "price": "Large" for "Price (Large) £". */
export function getPriceLabel(header: string, priceFormat: PriceFormat): string {
  const isPriceWord = (word: string): boolean =>
    PRICE_WORDS.has(toWordKey(word)) ||
    /^[-–/*]$/.test(word) ||
    (!isSizeLabel(word) && isCurrencyMark(word, priceFormat));
  const words = splitWords(header).filter(word => !isPriceWord(word));
  const label = words.join(' ');
  const isQualifierOnly = words.every(word => PRICE_QUALIFIERS.has(toWordKey(word)) || /^\d$/.test(word));
  return isQualifierOnly && (!isSizeLabel(label) || GROSS_PRICE.test(header)) ? '' : label;
}

/** "Body (HTML)" and "Option1 Value" match without their note or number. */
function findRole(header: string): HeaderMeaning | undefined {
  return MEANINGS_BY_KEY.get(toWordKey(splitWords(header.replace(/[(（].*|\d/g, ' ')).join(' ')));
}

function parsePriceHeader(header: string, priceFormat: PriceFormat): HeaderMeaning {
  const words = toWordKey(splitWords(header).join(' ')).split(' ');
  const label = getPriceLabel(header, priceFormat);
  if (isSizeLabel(label)) return { kind: 'sizePrice', rank: 0 };
  // "Gross sales" is a total, unlike "Sales price".
  if (words.some(word => NON_PRICE_WORDS.has(word)) || (words.at(-1) === 'sales' && !words.includes('price')))
    return { kind: 'nonPrice', rank: 0 };
  if (!words.some(word => PRICE_WORDS.has(word)) && !isCurrencyMark(header, priceFormat))
    return { kind: 'unknown', rank: 0 };
  if (label === '') return { kind: /\d$/.test(header) ? 'sizePrice' : 'price', rank: PRICE_RANKS.plain };
  const isSecondary = words.some(word => SECONDARY_PRICE_WORDS.has(word));
  return { kind: 'price', rank: isSecondary ? PRICE_RANKS.secondary : PRICE_RANKS.qualified };
}

export function parseHeader(header: string, priceFormat: PriceFormat): HeaderMeaning {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return { kind: 'unknown', rank: 0 };
  if (header.includes('#')) return { kind: 'nonPrice', rank: 0 };
  if (isSizeLabel(header)) return { kind: 'sizePrice', rank: 0 };
  return findRole(header) ?? parsePriceHeader(header, priceFormat);
}
