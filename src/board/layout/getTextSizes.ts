import type { LayoutContext } from './LayoutContext';

export const MIN_NAME_SIZE = 30;
export const MIN_SMALL_TEXT_SIZE = 22;
const MIN_TAG_HEIGHT = 27;

/** Lengths in name sizes. */
const RATIOS = {
  description: 0.62,
  cellPrice: 0.9,
  priceLabel: 0.5,
  sizeLine: 0.72,
  soldOut: 0.46,
  tagHeight: 0.6,
};

/** Beside large names, a description is `baseSize` plus `ratio` name sizes. */
const LARGE_DESCRIPTION = { baseSize: 18, ratio: 0.3 };

/** The font sizes of an item, in board pixels. */
export interface TextSizes {
  /** The name size before the style's ratio. Spacing is a multiple of it. */
  base: number;
  name: number;
  description: number;
  price: number;
  cellPrice: number;
  priceLabel: number;
  sizeLine: number;
  soldOut: number;
  tagHeight: number;
}

/** Derives every size from the name size. Small text grows more slowly than names and has a minimum. */
export function getTextSizes(nameSize: number, { style, textScale }: LayoutContext): TextSizes {
  const { name, description, price } = style.fonts;
  const minSmallSize = MIN_SMALL_TEXT_SIZE * textScale;
  const maxDescriptionSize = LARGE_DESCRIPTION.baseSize * textScale + LARGE_DESCRIPTION.ratio * nameSize;
  const descriptionSize = Math.max(minSmallSize, Math.min(RATIOS.description * nameSize, maxDescriptionSize));
  const priceRatio = price.sizeRatio ?? 1;
  return {
    base: nameSize,
    name: nameSize * (name.sizeRatio ?? 1),
    description: descriptionSize * (description.sizeRatio ?? 1),
    price: nameSize * priceRatio,
    cellPrice:
      Math.min(nameSize, Math.max(MIN_NAME_SIZE * textScale, RATIOS.cellPrice * nameSize)) * priceRatio,
    priceLabel: Math.max(minSmallSize, RATIOS.priceLabel * nameSize),
    sizeLine: Math.max(descriptionSize, RATIOS.sizeLine * nameSize) * priceRatio,
    soldOut: Math.max(MIN_SMALL_TEXT_SIZE * Math.min(1, textScale), RATIOS.soldOut * nameSize),
    tagHeight: Math.max(MIN_TAG_HEIGHT * Math.min(1, textScale), RATIOS.tagHeight * nameSize),
  };
}
