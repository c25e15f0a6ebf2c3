import type { ParsedItem } from '../parsedMenu';
import { parseTagList } from '../vocabulary/dietaryTags';
import { parseSizeHeader } from './parseSizeHeader';
import { selectColumnLabels, type SizeColumns } from './selectColumnLabels';
import { splitNameAndDescription } from './splitNameAndDescription';
import type { LineEntry } from './splitPricedLine';
import type { TextLine } from './textLine';

/** Gives unlabeled prices the labels at the end of the name, as in "Juice (S / L)", or those of the columns. */
function labelPrices({ text, prices }: LineEntry, line: TextLine, columns: SizeColumns | null): LineEntry {
  if (text === '')
    return { text: prices[0]?.label ?? '', prices: prices.map(price => ({ ...price, label: '' })) };
  if (prices.some(price => price.label !== '')) return { text, prices };
  const header = prices.length > 1 ? parseSizeHeader(text) : null;
  const hasOwnLabels = header !== null && header.title !== '' && header.labels.length === prices.length;
  const labels = hasOwnLabels
    ? header.labels
    : columns && selectColumnLabels(line.source.text, prices.length, columns);
  return {
    text: hasOwnLabels ? header.title : text,
    prices: prices.map((price, index) => ({ ...price, label: labels?.[index] ?? '' })),
  };
}

export function createLineItems(line: TextLine, columns: SizeColumns | null): ParsedItem[] {
  const entries: LineEntry[] = line.entries.length > 0 ? line.entries : [{ text: line.text, prices: [] }];
  return entries.map(entry => {
    const { text, prices } = labelPrices(entry, line, columns);
    const { name, description } = splitNameAndDescription(text);
    // "Flapjack 2.20 vegan"
    const listedTags = parseTagList(description);
    const descriptionTags = listedTags.every(tag => tag !== undefined) ? listedTags : [];
    return {
      name,
      description: descriptionTags.length > 0 ? '' : description,
      prices: prices.map((price, index) => ({ ...price, source: line.priceSources?.[index] ?? line.source })),
      tags: [...line.tags, ...descriptionTags],
      soldOut: line.soldOut,
      source: line.source,
    };
  });
}
