import { isNarrowBox } from './boardGeometry';
import { createGrid, hasRoomForNames, type Grid } from './createGrid';
import { planItem, type ItemPlan } from './planItem';
import { scoreGrid, scoreTidiness } from './scoreFit';
import type { ShapedList } from './shapeList';

const MIN_MULTI_COLUMN_ITEM_COUNT = 4;

/** A range of name sizes that goes with one header size. */
export interface Tier {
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
  plans: ItemPlan[];
}

interface ScoredFit extends ListFit {
  score: number;
}

/** A quick test that rejects most grids without wrapping any text. */
function hasRoomWithoutWrapping(list: ShapedList, grid: Grid): boolean {
  const { name, description } = grid.row.sizes;
  const totalColumnCount = grid.columnCount * grid.slideCount;
  const textHeight = list.unwrappedNamesHeight * name + list.unwrappedDescriptionsHeight * description;
  return (
    textHeight + (list.items.length - totalColumnCount) * grid.minGap <= totalColumnCount * grid.columnHeight
  );
}

/** Fills the columns in order. Returns null as soon as an item finds no room. */
function tryGrid(list: ShapedList, grid: Grid): ListFit | null {
  if (!hasRoomForNames(grid) || !hasRoomWithoutWrapping(list, grid)) return null;
  const plans: ItemPlan[] = [];
  let emptyColumnCount = grid.columnCount * grid.slideCount - 1;
  let top = 0;
  for (const item of list.items) {
    const plan = planItem(item, grid.row);
    if (top + plan.height > grid.columnHeight) {
      if (emptyColumnCount === 0 || plan.height > grid.columnHeight) return null;
      emptyColumnCount--;
      top = 0;
    }
    top += plan.height + grid.minGap;
    plans.push(plan);
  }
  return { list, grid, plans };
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

/** Returns the best fit of one tier and column count, if it scores above `scoreToBeat`. */
function searchSizes(
  list: ShapedList,
  tier: Tier,
  { columnCount, slideCount }: Pick<Grid, 'columnCount' | 'slideCount'>,
  scoreToBeat: number,
): ScoredFit | null {
  const { titleScale, gapRatio, weight } = tier;
  const getGrid = (nameSize: number): Grid =>
    createGrid(list, { titleScale, gapRatio, nameSize, columnCount, slideCount });
  const scorePerPixel = (weight * scoreGrid(list, getGrid(tier.maxNameSize))) / tier.maxNameSize;
  const minSize = Math.max(tier.minNameSize, Math.ceil(scoreToBeat / scorePerPixel));
  if (minSize > tier.maxNameSize) return null;
  const largestSize = findLargestSize(
    minSize,
    tier.maxNameSize,
    size => tryGrid(list, getGrid(size)) !== null,
  );
  if (largestSize === null) return null;

  // A smaller size can score higher because fewer lines wrap, until even a perfectly tidy one cannot.
  let best: ScoredFit | null = null;
  let bestScore = scoreToBeat;
  for (let size = largestSize; size >= minSize && size * scorePerPixel > bestScore; size--) {
    const fit = tryGrid(list, getGrid(size));
    const score = fit ? size * scorePerPixel * scoreTidiness(fit.plans, fit.grid) : 0;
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
  tiers: Tier[],
  { maxSlideCount, maxColumnCount = Infinity }: FitLimits,
): ListFit | null {
  for (let slideCount = 1; slideCount <= maxSlideCount; slideCount++) {
    const columnCounts = listColumnCounts(list, slideCount).filter(count => count <= maxColumnCount);
    let best: ListFit | null = null;
    let bestScore = 0;
    for (const tier of tiers) {
      for (const columnCount of columnCounts) {
        const fit = searchSizes(list, tier, { columnCount, slideCount }, bestScore);
        if (!fit) continue;
        best = fit;
        bestScore = fit.score;
      }
    }
    if (best) return best;
  }
  return null;
}
