import { clampNumber, sumNumbers } from './geometry';

/** Lengths in name sizes. */
const MAX_GAP = 1.7;
const MAX_STRETCH_PER_GAP = 0.9;

/** The share of the unused height that goes above the rows. */
const TOP_SPACE_SHARE = 0.45;

interface SpacingLimits {
  columnHeight: number;
  minGap: number;
  nameSize: number;
}

/** The vertical extent reserved for one item, from the top of the columns. */
export interface RowSlot {
  top: number;
  height: number;
}

function measureColumn(heights: number[], gap: number): number {
  return sumNumbers(heights) + gap * (heights.length - 1);
}

/** Gives each row the height of its tallest item in any column, if the columns still fit. */
function alignRows(columns: number[][], { columnHeight, minGap }: SpacingLimits): number[][] | null {
  const rowCount = Math.max(...columns.map(heights => heights.length));
  const rowHeights = Array.from({ length: rowCount }, (_row, rowIndex) =>
    Math.max(...columns.map(heights => heights[rowIndex] ?? 0)),
  );
  if (measureColumn(rowHeights, minGap) > columnHeight) return null;
  return columns.map(heights => rowHeights.slice(0, heights.length));
}

/** Returns the widest gap that every column has space for, keeping half a gap as a margin. */
function expandGap(columns: number[][], { columnHeight, minGap, nameSize }: SpacingLimits): number {
  const gaps = columns.map(heights => (columnHeight - sumNumbers(heights)) / (heights.length - 0.5));
  return clampNumber(Math.min(...gaps), minGap, MAX_GAP * nameSize);
}

/** Returns the gap that extends a column to `targetHeight`, unless that gap would look too wide. */
function stretchGap(heights: number[], gap: number, targetHeight: number, nameSize: number): number {
  if (heights.length < 2) return gap;
  const stretch = (targetHeight - measureColumn(heights, gap)) / (heights.length - 1);
  return stretch < MAX_STRETCH_PER_GAP * nameSize ? gap + stretch : gap;
}

function stackRows(heights: number[], gap: number, top: number): RowSlot[] {
  return heights.map((height, index) => ({
    top: top + sumNumbers(heights.slice(0, index)) + index * gap,
    height,
  }));
}

/** Distributes a slide's spare height. `columns` holds the item heights of each column. */
export function spaceRows(columns: number[][], limits: SpacingLimits): RowSlot[][] {
  const alignedColumns = alignRows(columns, limits);
  const slotHeights = alignedColumns ?? columns;
  const gap = expandGap(slotHeights, limits);
  const usedHeight = Math.max(...slotHeights.map(heights => measureColumn(heights, gap)));
  const top = TOP_SPACE_SHARE * (limits.columnHeight - usedHeight);
  return slotHeights.map(heights =>
    stackRows(heights, alignedColumns ? gap : stretchGap(heights, gap, usedHeight, limits.nameSize), top),
  );
}
