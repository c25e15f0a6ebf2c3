import { splitIntoColumns } from './splitIntoColumns';

function splitHeights(heights, columnCount, columnHeight = 1000) {
  const rows = heights.map(height => ({ height }));
  return splitIntoColumns(rows, { columnCount, columnHeight, gap: 10 }).map(column =>
    column.map(row => row.height),
  );
}

test('columns are as even as the order of the rows allows', () => {
  expect(splitHeights([300, 50, 50, 50, 50], 2)).toEqual([[300], [50, 50, 50, 50]]);
});

test('an odd row goes in the first column', () => {
  expect(splitHeights([50, 50, 50], 2)).toEqual([[50, 50], [50]]);
});

test('rows that overflow every split are refused', () => {
  expect(() => splitHeights([60, 60, 60], 2, 100)).toThrow(RangeError);
});
