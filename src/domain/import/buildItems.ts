import {
  MAX_DESCRIPTION_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_SIZE_COUNT,
  MAX_SIZE_LABEL_LENGTH,
  type ItemSize,
} from '../menuItem';
import { isWithinLength } from '../text';
import type { ImportedItem, SkipReason, SourceLine } from './importResult';
import type { ParsedItem, ParsedPrice } from './parsedMenu';

export type ReportSkip = (source: SourceLine, reason: SkipReason) => void;

/** A label that is too long for a size, such as a flavor, makes each price an item of its own. */
function splitByLongLabels(item: ParsedItem): ParsedItem[] {
  if (item.prices.every(price => isWithinLength(price.label, MAX_SIZE_LABEL_LENGTH))) return [item];
  return item.prices.map(price => ({
    ...item,
    name: price.label === '' ? item.name : `${item.name} (${price.label})`,
    prices: [{ ...price, label: '' }],
    source: price.source,
  }));
}

function buildSizes(prices: ParsedPrice[], reportSkip: ReportSkip): ItemSize[] {
  prices.slice(MAX_SIZE_COUNT).forEach(price => reportSkip(price.source, 'tooManySizes'));
  return prices
    .slice(0, MAX_SIZE_COUNT)
    .map(({ label, result, source }) => {
      if (!result.isValid)
        reportSkip(source, result.error === 'ambiguous' ? 'ambiguousPrice' : 'invalidPrice');
      return { label, priceCents: result.isValid ? result.priceCents : null };
    })
    .filter(size => size.label !== '' || size.priceCents !== null);
}

function buildItem(item: ParsedItem, reportSkip: ReportSkip): ImportedItem | null {
  if (item.name === '' || !isWithinLength(item.name, MAX_ITEM_NAME_LENGTH)) {
    reportSkip(item.source, item.name === '' ? 'notUnderstood' : 'nameTooLong');
    return null;
  }
  const isDescriptionValid = isWithinLength(item.description, MAX_DESCRIPTION_LENGTH);
  if (!isDescriptionValid) reportSkip(item.source, 'descriptionTooLong');

  const sizes = buildSizes(item.prices, reportSkip);
  const plainPrice = sizes.length === 1 && sizes[0]?.label === '' ? sizes[0] : null;
  return {
    name: item.name,
    description: isDescriptionValid ? item.description : '',
    priceCents: plainPrice?.priceCents ?? null,
    sizes: plainPrice ? [] : sizes,
    tags: [...new Set(item.tags)],
    soldOut: item.soldOut,
  };
}

/** Applies the limits of an item. A value over its limit is reported and left out, never shortened. */
export function buildItems(items: ParsedItem[], reportSkip: ReportSkip): ImportedItem[] {
  return items.flatMap(splitByLongLabels).flatMap(item => buildItem(item, reportSkip) ?? []);
}
