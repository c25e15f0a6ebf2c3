import { DIETARY_TAGS, type DietaryTag } from '../../domain/menuItem';
import { hasLabelledPrices } from './findPriceLabels';
import type { LayoutContext } from './LayoutContext';
import type { ItemContent, SizeContent } from './PageContent';
import type { ShapedText } from './TextMeasurer';

const NO_BREAK_SPACE = '\u00A0';
const SIZE_SEPARATOR = `${NO_BREAK_SPACE}· `;

export type ShapedPrice =
  | { kind: 'none' }
  | { kind: 'single'; text: ShapedText }
  | { kind: 'soldOut'; text: ShapedText }
  /** Sizes written out on a line: "Cup €4.50 · Bowl €7.00". */
  | { kind: 'sizeLine'; text: ShapedText }
  /** One entry for each price column; null where the item lacks that size. */
  | { kind: 'cells'; cells: (ShapedText | null)[] };

/** An item whose strings are shaped once, then measured at every size that the fit tries. */
export interface ShapedItem {
  itemIndex: number;
  name: ShapedText;
  description: ShapedText | null;
  price: ShapedPrice;
  tags: DietaryTag[];
  imageId: string | null;
}

function formatSize({ label, priceText }: SizeContent): string {
  return [label, priceText].filter(Boolean).join(NO_BREAK_SPACE);
}

function shapePrice(item: ItemContent, priceLabels: string[], context: LayoutContext): ShapedPrice {
  const { measurer, style, strings } = context;
  const shapeAmount = (text: string): ShapedText => measurer.shapeText(text, style.fonts.price);

  if (item.soldOut) return { kind: 'soldOut', text: measurer.shapeText(strings.soldOut, style.fonts.label) };
  if (priceLabels.length > 0 && hasLabelledPrices(item)) {
    const priceTexts = priceLabels.map(label => item.sizes.find(size => size.label === label)?.priceText);
    return { kind: 'cells', cells: priceTexts.map(text => (text ? shapeAmount(text) : null)) };
  }
  const text =
    item.sizes.length > 0 ? item.sizes.map(formatSize).filter(Boolean).join(SIZE_SEPARATOR) : item.priceText;
  if (!text) return { kind: 'none' };
  const isBarePrice = item.sizes.length === 0 || item.sizes.some(size => size.priceText === text);
  return { kind: isBarePrice ? 'single' : 'sizeLine', text: shapeAmount(text) };
}

export function shapeItem(
  item: ItemContent,
  itemIndex: number,
  priceLabels: string[],
  context: LayoutContext,
): ShapedItem {
  const { measurer, style } = context;
  return {
    itemIndex,
    name: measurer.shapeText(item.name, style.fonts.name),
    description: item.description ? measurer.shapeText(item.description, style.fonts.description) : null,
    price: shapePrice(item, priceLabels, context),
    tags: DIETARY_TAGS.filter(tag => item.tags.includes(tag)),
    imageId: item.imageId,
  };
}
