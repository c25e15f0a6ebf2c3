import { isCurrencyMark } from '../../../domain/currencyMarks';
import { formatPrice, formatPriceInput } from '../../../domain/formatPrice';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_PRICE_CENTS,
  MAX_SIZE_LABEL_LENGTH,
} from '../../../domain/menuItem';
import { MAX_PAGE_TITLE_LENGTH } from '../../../domain/page';
import { parsePrice, type PriceError } from '../../../domain/parsePrice';
import { getPriceConventions, type PriceFormat } from '../../../domain/priceFormat';
import { countCodePoints, normalizeText } from '../../../domain/text';
import { formatLengthLimit } from '../../limitWording';

type FieldResult<Value> = { isValid: true; value: Value } | { isValid: false; message: string };

/** Converts between a field's text and its stored value. */
export interface FieldRule<Value> {
  /** The field's name inside a sentence. */
  noun: string;
  parseText(text: string): FieldResult<Value>;
  formatValue(value: Value): string;
}

export const EMPTY_NAME_MESSAGE = 'Give this item a name.';

const EXAMPLE_PRICE_CENTS = 410;
const EXAMPLE_WHOLE_PRICE_CENTS = 140_000;

function createTextRule(noun: string, maxLength: number, emptyMessage?: string): FieldRule<string> {
  return {
    noun,
    formatValue: value => value,
    parseText(text) {
      const value = normalizeText(text);
      const length = countCodePoints(value);
      if (length === 0 && emptyMessage) return { isValid: false, message: emptyMessage };
      if (length <= maxLength) return { isValid: true, value };
      return { isValid: false, message: `${formatLengthLimit(noun, maxLength)} This has ${length}.` };
    },
  };
}

export const ITEM_NAME_RULE = createTextRule('name', MAX_ITEM_NAME_LENGTH, EMPTY_NAME_MESSAGE);
export const DESCRIPTION_RULE = createTextRule('description', MAX_DESCRIPTION_LENGTH);
export const SIZE_LABEL_RULE = createTextRule('size', MAX_SIZE_LABEL_LENGTH);
export const PAGE_TITLE_RULE = createTextRule('title', MAX_PAGE_TITLE_LENGTH);

function getPriceMessage(error: PriceError, priceFormat: PriceFormat): string {
  const hasDecimals = getPriceConventions(priceFormat).decimalCount > 0;
  const example = formatPriceInput(
    hasDecimals ? EXAMPLE_PRICE_CENTS : EXAMPLE_WHOLE_PRICE_CENTS,
    priceFormat,
  );
  switch (error) {
    case 'malformed':
      return `Enter a price like ${example}, or leave it empty.`;
    case 'ambiguous':
      return `That could mean two amounts. Enter it like ${example}.`;
    case 'tooLarge':
      return `Enter a price below ${formatPrice(MAX_PRICE_CENTS + 1, priceFormat)}.`;
  }
}

export function createPriceRule(priceFormat: PriceFormat): FieldRule<number | null> {
  return {
    noun: 'price',
    formatValue: priceCents => (priceCents === null ? '' : formatPrice(priceCents, priceFormat)),
    parseText(text) {
      // Deleting the digits of "£4.10" leaves the symbol.
      if (isCurrencyMark(text, priceFormat)) return { isValid: true, value: null };
      const result = parsePrice(text, priceFormat);
      return result.isValid
        ? { isValid: true, value: result.priceCents }
        : { isValid: false, message: getPriceMessage(result.error, priceFormat) };
    },
  };
}
