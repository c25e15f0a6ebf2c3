import { MAX_PHOTO_SIZE, type Grid } from './createGrid';
import type { MeasuredItem } from './measureItem';
import type { ShapedList } from './shapeList';

const SHORT_LIST_LENGTH = 12;
const WIDE_AREA_WIDTH = 1200;

const FACTORS = {
  emptyRowShare: 0.75,
  longColumns: 0.85,
  wrappedNames: 0.92,
  wrappedNameShare: 0.4,
  brokenWords: 0.6,
  tagsOnOwnLine: 0.78,
  tagsAfterDescription: 0.93,
  unevenDescriptions: 0.92,
  longDescriptionShare: 0.12,
  photoSizeExponent: 0.7,
};

/** Returns the part of the score that needs no wrapped text. It bounds the score of the grid from above. */
export function scoreGrid(list: ShapedList, grid: Grid): number {
  const itemCount = list.items.length;
  const totalColumnCount = grid.columnCount * grid.slideCount;
  let score = grid.nameSize * list.context.style.extraColumnFactor ** (grid.columnCount - 1);
  const rowSlotCount = Math.ceil(itemCount / totalColumnCount) * totalColumnCount;
  if (itemCount < SHORT_LIST_LENGTH) score *= 1 - FACTORS.emptyRowShare * (1 - itemCount / rowSlotCount);
  if (itemCount / totalColumnCount > SHORT_LIST_LENGTH && grid.area.width > WIDE_AREA_WIDTH) {
    score *= FACTORS.longColumns;
  }
  return score;
}

/** True if the name, its price and its tags take more lines than they would in a wider column. */
function isHeadingWrapped({ item, name, price, tagPlacement }: MeasuredItem, grid: Grid): boolean {
  const hasDroppedPrice =
    price?.placement === 'below' && item.price.kind !== 'sizeLine' && !grid.row.isPriceBelow;
  return name.lineCount > 1 || hasDroppedPrice || tagPlacement === 'ownLine';
}

/** Returns a factor of at most 1 that penalizes wrapped headings, broken words, uneven descriptions and small photos. */
export function scoreMeasuredItems(measuredItems: MeasuredItem[], grid: Grid): number {
  const getShare = (predicate: (measuredItem: MeasuredItem) => boolean): number =>
    measuredItems.filter(predicate).length / measuredItems.length;
  const wrappedShare = getShare(measuredItem => isHeadingWrapped(measuredItem, grid));
  const descriptionLineCounts = new Set(
    measuredItems.map(measuredItem => measuredItem.description?.lineCount),
  );
  descriptionLineCounts.delete(undefined);

  let factor =
    1 -
    FACTORS.longDescriptionShare * getShare(measuredItem => (measuredItem.description?.lineCount ?? 0) > 2);
  if (wrappedShare > 0) factor *= FACTORS.wrappedNames - FACTORS.wrappedNameShare * wrappedShare;
  if (
    measuredItems.some(
      measuredItem =>
        measuredItem.name.breaks.hasBrokenWord || measuredItem.description?.breaks.hasBrokenWord,
    )
  ) {
    factor *= FACTORS.brokenWords;
  }
  if (measuredItems.some(measuredItem => measuredItem.tagPlacement === 'ownLine'))
    factor *= FACTORS.tagsOnOwnLine;
  if (
    grid.row.arrangement !== 'centered' &&
    measuredItems.some(measuredItem => measuredItem.tagPlacement === 'description')
  ) {
    factor *= FACTORS.tagsAfterDescription;
  }
  if (descriptionLineCounts.size > 1) factor *= FACTORS.unevenDescriptions;
  if (grid.row.photoSize > 0) factor *= (grid.row.photoSize / MAX_PHOTO_SIZE) ** FACTORS.photoSizeExponent;
  return factor;
}
