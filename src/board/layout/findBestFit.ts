import { isNarrowBox } from './boardGeometry';
import { createGrid, hasSpaceForNames, type Grid } from './createGrid';
import { measureItem, type MeasuredItem } from './measureItem';
import { scoreGrid, scoreMeasuredItems } from './scoreFit';
import type { ShapedList } from './shapeList';

const MIN_MULTI_COLUMN_ITEM_COUNT = 4;

/** A range of name sizes that goes with one header size. */
export interface SizeTier {
  titleScale: number;
  minNameSize: number;
  maxNameSize: number;
  gapRatio: number;
  weight: number;
}

export interface FitLimits {
  maxSlideCount: number;
  maxColumnCount?: number;
}

export interface ListFit {
  list: ShapedList;
  grid: Grid;
  measuredItems: MeasuredItem[];
}

interface ScoredFit extends ListFit {
  score: number;
}

/** A quick test that rejects most grids without wrapping any text. */
function hasSpaceWithoutWrapping(list: ShapedList, grid: Grid): boolean {
  const { name, description } = grid.row.sizes;
  const totalColumnCount = grid.columnCount * grid.slideCount;
  const textHeight = list.unwrappedNamesHeight * name + list.unwrappedDescriptionsHeight * description;
  return (
    textHeight + (list.items.length - totalColumnCount) * grid.minGap <= totalColumnCount * grid.columnHeight
  );
}

/** Fills the columns in order. Returns null as soon as an item does not fit. */
function fillGrid(list: ShapedList, grid: Grid): ListFit | null {
  if (!hasSpaceForNames(grid) || !hasSpaceWithoutWrapping(list, grid)) return null;
  const measuredItems: MeasuredItem[] = [];
  let emptyColumnCount = grid.columnCount * grid.slideCount - 1;
  let top = 0;
  for (const item of list.items) {
    const measuredItem = measureItem(item, grid.row);
    if (top + measuredItem.height > grid.columnHeight) {
      if (emptyColumnCount === 0 || measuredItem.height > grid.columnHeight) return null;
      emptyColumnCount--;
      top = 0;
    }
    top += measuredItem.height + grid.minGap;
    measuredItems.push(measuredItem);
  }
  return { list, grid, measuredItems };
}

/** Returns the column counts that leave no column empty, and no slide with a few items spread thin. */
function listColumnCounts(list: ShapedList, slideCount: number): number[] {
  const itemsPerSlide = list.items.length / slideCount;
  return (isNarrowBox(list.box) ? [1, 2] : [1, 2, 3]).filter(columnCount => {
    const minItemCount =
      slideCount === 1 ? Math.max(MIN_MULTI_COLUMN_ITEM_COUNT, 2 * columnCount - 1) : columnCount;
    return columnCount === 1 || itemsPerSlide >= minItemCount;
  });
}

/** Returns the largest size from `min` to `max` that fits, by bisection, or null if `min` does not fit. */
function findLargestSize(min: number, max: number, isFitting: (size: number) => boolean): number | null {
  if (!isFitting(min)) return null;
  let fittingSize = min;
  let oversize = max + 1;
  while (oversize - fittingSize > 1) {
    const size = Math.floor((fittingSize + oversize) / 2);
    if (isFitting(size)) fittingSize = size;
    else oversize = size;
  }
  return fittingSize;
}

/** Returns the best fit of one tier and column count, if it scores above `minScore`. */
function findBestNameSize(
  list: ShapedList,
  tier: SizeTier,
  { columnCount, slideCount }: Pick<Grid, 'columnCount' | 'slideCount'>,
  minScore: number,
): ScoredFit | null {
  const { titleScale, gapRatio, weight } = tier;
  const getGrid = (nameSize: number): Grid =>
    createGrid(list, { titleScale, gapRatio, nameSize, columnCount, slideCount });
  const scorePerPixel = (weight * scoreGrid(list, getGrid(tier.maxNameSize))) / tier.maxNameSize;
  const minSize = Math.max(tier.minNameSize, Math.ceil(minScore / scorePerPixel));
  if (minSize > tier.maxNameSize) return null;
  const largestSize = findLargestSize(
    minSize,
    tier.maxNameSize,
    size => fillGrid(list, getGrid(size)) !== null,
  );
  if (largestSize === null) return null;

  // A smaller size can score higher because fewer lines wrap, until even one without wrapping cannot.
  let best: ScoredFit | null = null;
  let bestScore = minScore;
  for (let size = largestSize; size >= minSize && size * scorePerPixel > bestScore; size--) {
    const fit = fillGrid(list, getGrid(size));
    const score = fit ? size * scorePerPixel * scoreMeasuredItems(fit.measuredItems, fit.grid) : 0;
    if (fit && score > bestScore) {
      best = { ...fit, score };
      bestScore = score;
    }
  }
  return best;
}

/** Returns the highest-scoring fit on the fewest slides, up to `maxSlideCount`. */
export function findBestFit(
  list: ShapedList,
  tiers: SizeTier[],
  { maxSlideCount, maxColumnCount = Infinity }: FitLimits,
): ListFit | null {
  for (let slideCount = 1; slideCount <= maxSlideCount; slideCount++) {
    const columnCounts = listColumnCounts(list, slideCount).filter(count => count <= maxColumnCount);
    let best: ListFit | null = null;
    let bestScore = 0;
    for (const tier of tiers) {
      for (const columnCount of columnCounts) {
        const fit = findBestNameSize(list, tier, { columnCount, slideCount }, bestScore);
        if (!fit) continue;
        best = fit;
        bestScore = fit.score;
      }
    }
    if (best) return best;
  }
  return null;
}
