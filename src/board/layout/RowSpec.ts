import type { TextSizes } from './getTextSizes';
import type { ItemArrangement } from './LayoutStyle';

/** Spacing inside an item, in name sizes. */
export const NAME_TO_PRICE_GAP = 0.6;
export const PRICE_TO_NAME_GAP = 0.55;
export const CENTERED_PRICE_GAP = 0.7;
export const DESCRIPTION_GAP = 0.06;
export const EXTRA_LINE_GAP = 0.12;
export const PHOTO_GAP = 0.65;
export const CELL_PADDING = 0.8;
export const MIN_NAME_WIDTH = 4.5;

export interface PriceColumns {
  count: number;
  /** The widest price or label. */
  contentWidth: number;
  /** The distance between the centers of two cells. */
  pitch: number;
  width: number;
}

/** The measures that all items of a list share. */
export interface RowSpec {
  arrangement: ItemArrangement;
  sizes: TextSizes;
  width: number;
  hasLeaders: boolean;
  /** True if every price takes a line below the description. */
  isPriceBelow: boolean;
  /** The side of a dish photo. 0 if the rows show none. */
  photoSize: number;
  /** False if some rows lack a photo. Names then start at the top of their rows, in line with each other. */
  isTextCenteredOnPhoto: boolean;
  /** The width of the prices left of the names. 0 unless the arrangement is `priceFirst`. */
  leadingPriceWidth: number;
  priceColumns: PriceColumns | null;
}

/** Returns the spec of an item that stands alone, with no photo beside it and no columns to align to. */
export function createStandaloneRowSpec(
  arrangement: ItemArrangement,
  sizes: TextSizes,
  width: number,
): RowSpec {
  return {
    arrangement,
    sizes,
    width,
    hasLeaders: false,
    isPriceBelow: arrangement === 'centered',
    photoSize: 0,
    isTextCenteredOnPhoto: false,
    leadingPriceWidth: 0,
    priceColumns: null,
  };
}
