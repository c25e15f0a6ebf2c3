import type { PriceFormat } from '../../priceFormat';
import { getMedian, isMajority } from '../statistics';
import { getAmountCents } from '../text/findAmounts';
import { parseTagList } from '../vocabulary/dietaryTags';
import { isSectionTitle } from '../vocabulary/sectionTitles';
import { isSizeLabel } from '../vocabulary/sizeLabels';
import { hasLetter, toWordKey } from '../vocabulary/wordKey';
import { parseHeader, type HeaderMeaning } from './parseHeader';
import { isPriceCell, parsePriceCell } from './parsePriceCell';

type ColumnContent = 'empty' | 'money' | 'integers' | 'codes' | 'sizes' | 'tags' | 'text';

export interface ColumnProfile {
  index: number;
  header: string;
  meaning: HeaderMeaning;
  content: ColumnContent;
  valueCount: number;
  distinctCount: number;
  /** Whether most values are common names of menu sections. */
  hasSectionTitles: boolean;
  medianCents: number;
}

const MAX_ANALYZED_VALUE_LENGTH = 120;
const MIN_PRICE_SHARE = 0.5;
const CODE = /^(?:[A-Z]{0,5}[-_ ]?\d[\d\-_A-Z]*|https?:.*|[yn]|yes|no|true|false)$/i;

/** Returns whether the integers have leading zeros or count up by one, as item numbers do. */
function isSerialSequence(values: string[]): boolean {
  const isConsecutive = (value: string, index: number): boolean =>
    Number(value) === Number(values[index]) + 1;
  return (
    values.some(value => /^0\d/.test(value)) || (values.length > 2 && values.slice(1).every(isConsecutive))
  );
}

function classifyContent(values: string[], priceFormat: PriceFormat): ColumnContent {
  if (values.length === 0) return 'empty';
  const prices = values.filter(value => isPriceCell(value, priceFormat));
  if (prices.length >= values.length * MIN_PRICE_SHARE) {
    if (prices.some(value => /\D/.test(value))) return 'money';
    return isSerialSequence(prices) ? 'codes' : 'integers';
  }
  if (isMajority(values, isSizeLabel)) return 'sizes';
  if (isMajority(values, value => CODE.test(value) || !hasLetter(value))) return 'codes';
  return isMajority(values.flatMap(parseTagList), tag => tag !== undefined) ? 'tags' : 'text';
}

/** Summarizes a column from its header and a sample of its non-empty values. */
export function profileColumn(
  index: number,
  header: string,
  values: string[],
  priceFormat: PriceFormat,
): ColumnProfile {
  const shortValues = values.map(value => value.slice(0, MAX_ANALYZED_VALUE_LENGTH));
  const content = classifyContent(shortValues, priceFormat);
  const isNumeric = content === 'money' || content === 'integers';
  return {
    index,
    header,
    meaning: parseHeader(header, priceFormat),
    content,
    valueCount: values.length,
    distinctCount: new Set(shortValues.map(toWordKey)).size,
    hasSectionTitles: content === 'text' && isMajority(shortValues, isSectionTitle),
    medianCents: isNumeric
      ? getMedian(shortValues.flatMap(value => parsePriceCell(value, priceFormat)).map(getAmountCents))
      : 0,
  };
}
