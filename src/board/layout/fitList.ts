import { createGrid } from './createGrid';
import { findBestFit, type ListFit, type Tier } from './findBestFit';
import { MIN_NAME_SIZE } from './getTextSizes';
import { planItem } from './planItem';
import type { ShapedList } from './shapeList';

const DENSE_TIER: Tier = {
  titleScale: 0.62,
  minNameSize: MIN_NAME_SIZE,
  maxNameSize: 40,
  gapRatio: 0.36,
  weight: 0.8,
};

const TIERS: Tier[] = [
  { titleScale: 1, minNameSize: 38, maxNameSize: 84, gapRatio: 0.8, weight: 1 },
  { titleScale: 0.8, minNameSize: 33, maxNameSize: 48, gapRatio: 0.65, weight: 0.91 },
  DENSE_TIER,
];

/** Enlarged text may fall this far short of its target if that saves a slide. */
const MIN_TARGET_SHARE = 0.85;

function setTextScale(list: ShapedList, textScale: number): ShapedList {
  return { ...list, context: { ...list.context, textScale } };
}

/** Refits a list at its text scale, keeping the header that it has at scale 1. */
function applyTextScale(list: ShapedList, { grid }: ListFit, maxSlideCount: number): ListFit | null {
  const { textScale } = list.context;
  const target = Math.round(grid.nameSize * textScale);
  const tier = { titleScale: grid.titleScale, gapRatio: grid.gapRatio, maxNameSize: target, weight: 1 };
  if (textScale < 1)
    return findBestFit(list, [{ ...tier, minNameSize: target }], maxSlideCount, grid.columnCount);

  const minSize = Math.round(Math.max(MIN_NAME_SIZE * textScale, grid.nameSize, MIN_TARGET_SHARE * target));
  const enlargedTier = { ...tier, gapRatio: DENSE_TIER.gapRatio, minNameSize: minSize };
  // A very long item can be too tall for a slide at the target size. It then grows as far as it can.
  return (
    findBestFit(list, [enlargedTier], maxSlideCount) ??
    findBestFit(list, [{ ...enlargedTier, minNameSize: grid.nameSize }], maxSlideCount)
  );
}

/** Chooses the sizes, columns and slides of a list. Returns null if it needs more than `maxSlideCount` slides. */
export function fitList(list: ShapedList, maxSlideCount: number): ListFit | null {
  const unscaledFit = findBestFit(setTextScale(list, 1), TIERS, maxSlideCount);
  if (!unscaledFit || list.context.textScale === 1) return unscaledFit;
  return applyTextScale(list, unscaledFit, maxSlideCount);
}

/** Fits a list with an item that overflows a slide at the minimum size: one item a slide, as large as fits. */
export function fitOversizedList(list: ShapedList): ListFit {
  const choice = { ...DENSE_TIER, columnCount: 1, slideCount: list.items.length };
  for (let nameSize = MIN_NAME_SIZE; ; nameSize--) {
    const grid = createGrid(setTextScale(list, nameSize / MIN_NAME_SIZE), { ...choice, nameSize });
    const plans = list.items.map(item => planItem(item, grid.row));
    if (nameSize === 1 || plans.every(plan => plan.height <= grid.columnHeight)) return { grid, plans };
  }
}
