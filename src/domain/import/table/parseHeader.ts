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

export type HeaderMeaning =
  /** A lower `rank` is a better match for the role. */
  | { kind: HeaderRole | 'price'; rank: number }
  /** The price of one size: "Large", "Price 0.5 l", "Price 2". */
  | { kind: 'sizePrice' | 'nonPrice' | 'unknown' };

const MAX_HEADER_LENGTH = 80;
const PRICE_RANKS = { plain: 0, qualified: 1, secondary: 2 };

function splitWords(header: string): string[] {
  return header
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
  return isQualifierOnly && !isSizeLabel(label) ? '' : label;
}

function findRole(header: string): HeaderMeaning | null {
  // "Price [Main store]", "Body (HTML)" and "Option1 Value" match without their suffix or number.
  const key = toWordKey(splitWords(header.replace(/[([].*/, '').replace(/\d/g, ' ')).join(' '));
  for (const [role, keys] of Object.entries(HEADER_KEYS)) {
    if (keys.includes(key)) return { kind: role as HeaderRole, rank: keys.indexOf(key) };
  }
  return null;
}

export function parseHeader(header: string, priceFormat: PriceFormat): HeaderMeaning {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return { kind: 'unknown' };
  if (isSizeLabel(header)) return { kind: 'sizePrice' };
  const role = header.includes('#') ? null : findRole(header);
  if (role) return role;

  const words = toWordKey(splitWords(header.replace(/\[.*/, '')).join(' ')).split(' ');
  const label = getPriceLabel(header, priceFormat);
  if (isSizeLabel(label)) return { kind: 'sizePrice' };
  if (words.some(word => NON_PRICE_WORDS.has(word)) || header.includes('#')) return { kind: 'nonPrice' };
  if (!words.some(word => PRICE_WORDS.has(word)) && !isCurrencyMark(header, priceFormat))
    return { kind: 'unknown' };

  if (label === '')
    return /\d$/.test(header) ? { kind: 'sizePrice' } : { kind: 'price', rank: PRICE_RANKS.plain };
  const isSecondary = words.some(word => SECONDARY_PRICE_WORDS.has(word));
  return { kind: 'price', rank: isSecondary ? PRICE_RANKS.secondary : PRICE_RANKS.qualified };
}
