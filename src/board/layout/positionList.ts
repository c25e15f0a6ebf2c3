import type { Grid } from './createGrid';
import type { ListFit } from './findBestFit';
import { getBottom, getRight } from './geometry';
import { positionItem } from './positionItem';
import { getCellCenterX } from './positionPrice';
import type { MeasuredItem } from './measureItem';
import type { ShapedList } from './shapeList';
import type { ColumnLayout, ListLayout, TextBox } from './SlideLayout';
import { spaceRows, type RowSlot } from './spaceRows';
import { splitIntoColumns } from './splitIntoColumns';
import { positionText, wrapText } from './textBlock';

function positionPriceLabels(list: ShapedList, { row }: Grid, right: number, y: number): TextBox[] {
  const { priceColumns, sizes } = row;
  if (!priceColumns) return [];
  return list.priceLabels.map((label, cellIndex) => {
    const x = getCellCenterX(priceColumns, right - priceColumns.width, cellIndex);
    return positionText(wrapText(label, sizes.priceLabel), 'priceLabel', { x, y }, 'center');
  });
}

function positionColumn(
  list: ShapedList,
  grid: Grid,
  measuredItems: MeasuredItem[],
  slots: RowSlot[],
  x: number,
): ColumnLayout {
  const { width } = grid.row;
  const rows = slots.map(({ top, height }) => ({
    x,
    y: grid.area.y + grid.labelHeight + top,
    width,
    height,
  }));
  const rowTops = rows.map(row => row.y);
  const top = Math.min(...rowTops) - grid.labelHeight;
  return {
    bounds: { x, y: top, width, height: Math.max(...rows.map(getBottom)) - top },
    priceLabels: positionPriceLabels(list, grid, x + width, top),
    items: measuredItems.map((measuredItem, index) =>
      positionItem(measuredItem, grid.row, { x, y: rowTops[index] ?? top }),
    ),
    rowGaps: rows.slice(0, -1).map((row, index) => {
      const y = getBottom(row);
      return { x, y, width, height: (rowTops[index + 1] ?? y) - y };
    }),
  };
}

function positionSlide(list: ShapedList, grid: Grid, columnItems: MeasuredItem[][]): ListLayout {
  const { area, gutter, row, nameSize } = grid;
  const pitch = row.width + gutter;
  const left = area.x + (area.width - (pitch * grid.columnCount - gutter)) / 2;
  const columnSlots = spaceRows(
    columnItems.map(measuredItems => measuredItems.map(measuredItem => measuredItem.height)),
    grid,
  );
  const columns = columnItems.map((measuredItems, index) =>
    positionColumn(list, grid, measuredItems, columnSlots[index] ?? [], left + index * pitch),
  );
  const height = Math.max(...columns.map(column => column.bounds.height));
  const gutters = columns
    .slice(0, -1)
    .map(({ bounds }) => ({ x: getRight(bounds), y: bounds.y, width: gutter, height }));
  return { kind: 'rows', nameSize, isCentered: row.arrangement === 'centered', area, columns, gutters };
}

/** Positions a fitted list. Returns one layout for each slide. */
export function positionList({ list, grid, measuredItems }: ListFit): ListLayout[] {
  const { columnCount, slideCount, columnHeight, minGap } = grid;
  const columns = splitIntoColumns(measuredItems, {
    columnCount: columnCount * slideCount,
    columnHeight,
    gap: minGap,
  });
  return Array.from({ length: slideCount }, (_slide, slideIndex) =>
    positionSlide(list, grid, columns.slice(slideIndex * columnCount, (slideIndex + 1) * columnCount)),
  );
}
