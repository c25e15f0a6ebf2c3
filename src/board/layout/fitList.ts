import { createGrid } from './createGrid';
import { findBestFit, type FitLimits, type ListFit, type SizeTier } from './findBestFit';
import { MIN_NAME_SIZE } from './getTextSizes';
import { measureItem } from './measureItem';
import { shapeList, type ShapedList } from './shapeList';

const DENSE_TIER: SizeTier = {
  titleScale: 0.62,
  minNameSize: MIN_NAME_SIZE,
  maxNameSize: 40,
  gapRatio: 0.36,
  weight: 0.8,
};

const TIERS: SizeTier[] = [
  { titleScale: 1, minNameSize: 38, maxNameSize: 84, gapRatio: 0.7, weight: 1 },
  { titleScale: 0.8, minNameSize: 33, maxNameSize: 58, gapRatio: 0.55, weight: 0.93 },
  DENSE_TIER,
];

/** Enlarged text gets at least this share of the requested growth. It gives up the rest to save a slide or a line. */
const MIN_GROWTH_SHARE = 0.6;

/** The step by which enlarged text falls back when one item alone is too tall for a slide. */
const FALLBACK_SIZE_STEP = 4;

function setTextScale(list: ShapedList, textScale: number): ShapedList {
  return { ...list, context: { ...list.context, textScale } };
}

function removePriceColumns({ page, box, context }: ShapedList): ShapedList {
  return shapeList(page, box, context, { shouldTryPriceColumns: false });
}

/** Writes the sizes out on a line if their columns leave the names no space. */
function findFit(list: ShapedList, tiers: SizeTier[], limits: FitLimits): ListFit | null {
  const fit = findBestFit(list, tiers, limits);
  return fit || list.priceLabels.length === 0 ? fit : findBestFit(removePriceColumns(list), tiers, limits);
}

function shrinkText(list: ShapedList, { grid }: ListFit, maxSlideCount: number): ListFit | null {
  const { titleScale, gapRatio, columnCount } = grid;
  const size = Math.round(grid.nameSize * list.context.textScale);
  const tier = { titleScale, gapRatio, minNameSize: size, maxNameSize: size, weight: 1 };
  return findFit(list, [tier], { maxSlideCount, maxColumnCount: columnCount });
}

function enlargeText(list: ShapedList, { grid }: ListFit, maxSlideCount: number): ListFit | null {
  const { textScale } = list.context;
  const target = Math.round(grid.nameSize * textScale);
  const tier = { titleScale: grid.titleScale, gapRatio: DENSE_TIER.gapRatio, maxNameSize: target, weight: 1 };
  const minGrowth = MIN_GROWTH_SHARE * (target - grid.nameSize);
  let minNameSize = Math.round(Math.max(MIN_NAME_SIZE * textScale, grid.nameSize + minGrowth));
  // A caller that limits the slides, such as the panel, gets null instead of text that has not grown.
  const isFallbackAllowed = maxSlideCount === list.items.length;
  do {
    const fit = findFit(list, [{ ...tier, minNameSize }], { maxSlideCount });
    if (fit) return fit;
    minNameSize -= FALLBACK_SIZE_STEP;
  } while (isFallbackAllowed && minNameSize >= MIN_NAME_SIZE);
  return null;
}

/**
 * Chooses the sizes, columns and slides of a list. The text scale multiplies the size that suits the page and
 * keeps its header. Returns null if the list needs more than `maxSlideCount` slides.
 */
export function fitList(list: ShapedList, maxSlideCount: number): ListFit | null {
  const { textScale } = list.context;
  const unscaledFit = findFit(setTextScale(list, 1), TIERS, { maxSlideCount });
  if (!unscaledFit || textScale === 1) return unscaledFit;
  const scaleText = textScale < 1 ? shrinkText : enlargeText;
  return scaleText(setTextScale(unscaledFit.list, textScale), unscaledFit, maxSlideCount);
}

/** Fits a list with an item that overflows a slide at the minimum size: one item a slide, as large as fits. */
export function fitOversizedList(oversizedList: ShapedList): ListFit {
  const list = removePriceColumns(oversizedList);
  const choice = { ...DENSE_TIER, columnCount: 1, slideCount: list.items.length };
  for (let nameSize = MIN_NAME_SIZE; ; nameSize--) {
    const grid = createGrid(setTextScale(list, nameSize / MIN_NAME_SIZE), { ...choice, nameSize });
    const measuredItems = list.items.map(item => measureItem(item, grid.row));
    if (nameSize === 1 || measuredItems.every(measuredItem => measuredItem.height <= grid.columnHeight))
      return { list, grid, measuredItems };
  }
}
