import { clampNumber, type Rect, type Size } from './geometry';
import { getTextSizes, type TextSizes } from './getTextSizes';
import {
  CELL_PADDING,
  MIN_NAME_WIDTH,
  NAME_TO_PRICE_GAP,
  PHOTO_GAP,
  type PriceColumns,
  type RowSpec,
} from './RowSpec';
import { getListArea, type ShapedList } from './shapeList';

const GUTTER = { ratio: 2.1, min: 64, max: 120 };
const COLUMN_WIDTH_LIMIT = { ratio: 19, min: 1240 };
const COMPACT_GAP_FACTOR = 0.45;
const PRICE_LABEL_GAP = 0.45;
const MAX_LEADING_PRICE_SHARE = 0.4;

export const MAX_PHOTO_SIZE = 260;
const MIN_PHOTO_SIZE = 110;
/** Photo frames reach past their photos. */
const MIN_PHOTO_ROW_GAP = 32;
const MAX_PHOTO_SHARE = 0.34;
const PRICE_BELOW_PHOTO = { minPhotoSize: 170, maxColumnWidth: 1000 };

/** One way to set a list, which the fit accepts or rejects. */
interface GridChoice {
  titleScale: number;
  /** The minimum gap between rows, in name sizes. */
  gapRatio: number;
  nameSize: number;
  columnCount: number;
  slideCount: number;
}

/** The measures that follow from a choice, before any item is wrapped. */
export interface Grid extends GridChoice {
  area: Rect;
  gutter: number;
  minGap: number;
  /** The height of the price labels above each column. */
  labelHeight: number;
  /** The height available to the items of a column. */
  columnHeight: number;
  row: RowSpec;
}

function getColumnWidth(list: ShapedList, choice: GridChoice, area: Rect, gutter: number): number {
  const width = (area.width - gutter * (choice.columnCount - 1)) / choice.columnCount;
  if (!list.context.style.hasColumnWidthLimit) return width;
  return Math.min(width, Math.max(COLUMN_WIDTH_LIMIT.min, COLUMN_WIDTH_LIMIT.ratio * choice.nameSize));
}

function getMinGap(list: ShapedList, { gapRatio, nameSize }: GridChoice): number {
  if (list.photoCount > 0) return Math.max(MIN_PHOTO_ROW_GAP, gapRatio * nameSize);
  const isCompact = list.descriptionCount < list.items.length / 2;
  return gapRatio * nameSize * (isCompact ? COMPACT_GAP_FACTOR : 1);
}

function measurePriceColumns(list: ShapedList, sizes: TextSizes): PriceColumns | null {
  const count = list.priceLabels.length;
  if (count === 0) return null;
  const contentWidth = Math.max(
    list.maxPriceWidth * sizes.cellPrice,
    list.maxPriceLabelWidth * sizes.priceLabel,
  );
  const pitch = contentWidth + CELL_PADDING * sizes.base;
  return { count, contentWidth, pitch, width: contentWidth + (count - 1) * pitch };
}

function measureLabelHeight(list: ShapedList, sizes: TextSizes): number {
  if (list.priceLabels.length === 0) return 0;
  const textHeight = Math.max(...list.priceLabels.map(label => label.breakLines(Infinity).height));
  return textHeight * sizes.priceLabel + PRICE_LABEL_GAP * sizes.base;
}

/** Sizes the photos to fill the rows of the fullest column. */
function getPhotoSize(list: ShapedList, choice: GridChoice, column: Size, gap: number): number {
  if (list.photoCount === 0) return 0;
  const rowCount = Math.ceil(list.items.length / (choice.slideCount * choice.columnCount));
  const rowHeight = Math.floor((column.height - gap * (rowCount - 1)) / rowCount);
  return clampNumber(rowHeight, MIN_PHOTO_SIZE, Math.min(MAX_PHOTO_SIZE, MAX_PHOTO_SHARE * column.width));
}

function createRowSpec(list: ShapedList, sizes: TextSizes, width: number, photoSize: number): RowSpec {
  const priceColumns = measurePriceColumns(list, sizes);
  const priceWidth = list.maxPriceWidth * sizes.price;
  const hasLeadingPrices = list.arrangement === 'priceFirst' && priceWidth <= MAX_LEADING_PRICE_SHARE * width;
  const hasPhotoInEveryRow = list.photoCount === list.items.length;
  const hasLargePhotos =
    hasPhotoInEveryRow &&
    photoSize >= PRICE_BELOW_PHOTO.minPhotoSize &&
    width < PRICE_BELOW_PHOTO.maxColumnWidth;
  return {
    arrangement: list.arrangement,
    sizes,
    width,
    hasLeaders: list.context.style.hasLeaders && list.arrangement === 'priceLast',
    isPriceBelow: list.items.length === 1 || (hasLargePhotos && !priceColumns),
    photoSize,
    isTextCenteredOnPhoto: hasPhotoInEveryRow,
    leadingPriceWidth: hasLeadingPrices ? priceWidth : 0,
    priceColumns,
  };
}

export function createGrid(list: ShapedList, choice: GridChoice): Grid {
  const { titleScale, gapRatio, nameSize, columnCount, slideCount } = choice;
  const sizes = getTextSizes(nameSize, list.context);
  const area = getListArea(list, titleScale);
  const gutter = clampNumber(GUTTER.ratio * nameSize, GUTTER.min, GUTTER.max);
  const minGap = getMinGap(list, choice);
  const labelHeight = measureLabelHeight(list, sizes);
  const columnHeight = area.height - labelHeight;
  const width = getColumnWidth(list, choice, area, gutter);
  const row = createRowSpec(
    list,
    sizes,
    width,
    getPhotoSize(list, choice, { width, height: columnHeight }, minGap),
  );
  return {
    titleScale,
    gapRatio,
    nameSize,
    columnCount,
    slideCount,
    area,
    gutter,
    minGap,
    labelHeight,
    columnHeight,
    row,
  };
}

/** True if the photos and price columns leave the names a usable width. */
export function hasSpaceForNames({ row, nameSize }: Grid): boolean {
  const photoWidth = row.photoSize > 0 ? row.photoSize + PHOTO_GAP * nameSize : 0;
  const pricesWidth = row.priceColumns ? row.priceColumns.width + NAME_TO_PRICE_GAP * nameSize : 0;
  return row.width - photoWidth - pricesWidth >= MIN_NAME_WIDTH * nameSize;
}
