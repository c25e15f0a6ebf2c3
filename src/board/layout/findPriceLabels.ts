import { MAX_SIZE_COUNT } from '../../domain/menuItem';
import type { ItemContent } from './PageContent';

const MIN_LABELLED_ITEM_COUNT = 2;

/** True if each of the item's sizes has a label of its own, so that each belongs in one price column. */
export function hasLabelledPrices({ sizes }: ItemContent): boolean {
  const labels = new Set(sizes.map(size => size.label));
  return sizes.length > 0 && labels.size === sizes.length && !labels.has('');
}

/** Inserts each new label of `itemLabels` before the next one that `labels` already holds. */
function mergeLabels(labels: string[], itemLabels: string[]): string[] {
  const merged = [...labels];
  let insertionIndex = merged.length;
  for (const label of itemLabels.toReversed()) {
    if (merged.includes(label)) insertionIndex = merged.indexOf(label);
    else merged.splice(insertionIndex, 0, label);
  }
  return merged;
}

/** Returns the labels of the page's price columns in the owner's order, or none if columns do not apply. */
export function findPriceLabels(items: ItemContent[]): string[] {
  const labelledItems = items.filter(hasLabelledPrices);
  if (labelledItems.length < Math.max(MIN_LABELLED_ITEM_COUNT, items.length / 2)) return [];
  const labels = labelledItems
    .map(item => item.sizes.map(size => size.label))
    .sort((first, second) => second.length - first.length)
    .reduce(mergeLabels);
  return labels.length <= MAX_SIZE_COUNT ? labels : [];
}
