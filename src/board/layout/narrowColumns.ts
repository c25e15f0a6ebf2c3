import type { ListFit } from './findBestFit';
import { measureItem, type MeasuredItem } from './measureItem';

/** In name sizes. It keeps rounding from wrapping the longest line. */
const WIDTH_MARGIN = 0.25;

function measureItemWidth({
  textOffset,
  name,
  description,
  price,
  tagPlacement,
  tagsWidth,
}: MeasuredItem): number {
  const textWidths = {
    name: name.width,
    description: description?.width ?? 0,
    price: price?.placement === 'below' ? price.width : 0,
    ownLine: 0,
  };
  if (tagPlacement !== 'none') textWidths[tagPlacement] += tagsWidth;
  return textOffset + Math.max(...Object.values(textWidths));
}

/** Narrows columns that have nothing at their far edge to their text, so that the list looks centered. */
export function narrowColumns(fit: ListFit): ListFit {
  const { list, grid, measuredItems } = fit;
  if (
    grid.row.leadingPriceWidth === 0 ||
    measuredItems.some(measuredItem => measuredItem.price?.placement === 'trailing')
  )
    return fit;
  const textWidth = Math.max(...measuredItems.map(measureItemWidth)) + WIDTH_MARGIN * grid.nameSize;
  const row = { ...grid.row, width: Math.min(grid.row.width, textWidth) };
  return { list, grid: { ...grid, row }, measuredItems: list.items.map(item => measureItem(item, row)) };
}
