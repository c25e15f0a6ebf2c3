const ROUNDING_TOLERANCE = 0.001;

interface Split<Row> {
  columns: Row[][];
  /** The sum of the squared column heights, which is least when the columns are even. */
  cost: number;
}

interface ColumnLimits {
  columnCount: number;
  columnHeight: number;
  gap: number;
}

/** Extends the best splits of each prefix of `rows` by one column that ends before `endIndex`. */
function appendColumn<Row extends { height: number }>(
  rows: Row[],
  endIndex: number,
  prefixSplits: (Split<Row> | null)[],
  { columnHeight, gap }: ColumnLimits,
): Split<Row> | null {
  let best: { prefix: Split<Row>; startIndex: number; cost: number } | null = null;
  let height = -gap;
  for (let startIndex = endIndex - 1; startIndex >= 0; startIndex--) {
    height += (rows[startIndex]?.height ?? 0) + gap;
    // A row always has a column to itself, however tall it is.
    if (height > columnHeight + ROUNDING_TOLERANCE && startIndex < endIndex - 1) break;
    const prefix = prefixSplits[startIndex];
    if (!prefix) continue;
    const cost = prefix.cost + height ** 2;
    // Among equal splits the first one found wins, which gives earlier columns the extra rows.
    if (!best || cost < best.cost - ROUNDING_TOLERANCE) best = { prefix, startIndex, cost };
  }
  return (
    best && { columns: [...best.prefix.columns, rows.slice(best.startIndex, endIndex)], cost: best.cost }
  );
}

/** Splits `rows`, in order, into `columnCount` non-empty columns that are as even as possible. */
export function splitIntoColumns<Row extends { height: number }>(rows: Row[], limits: ColumnLimits): Row[][] {
  // splits[n] is the best split of the first n rows into the columns added so far.
  let splits: (Split<Row> | null)[] = [{ columns: [], cost: 0 }];
  for (let columnIndex = 0; columnIndex < limits.columnCount; columnIndex++) {
    const prefixSplits = splits;
    splits = [null, ...rows.map((_row, rowIndex) => appendColumn(rows, rowIndex + 1, prefixSplits, limits))];
  }
  const split = splits[rows.length];
  if (!split) throw new RangeError(`${rows.length} rows do not fit limits ${JSON.stringify(limits)}`);
  return split.columns;
}
