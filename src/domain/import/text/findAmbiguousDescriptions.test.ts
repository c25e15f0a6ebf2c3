import { importLines, summarizePages, summarizeSkippedLines } from '../../../../test/support/importSummary';

const DESCRIBED_ITEMS = ['Pie 9', 'Buttery mash', 'Tart 7', 'Green salad'];
const PLAIN_ITEMS = ['Tea 2', 'Cola 3', 'Juice 3', 'Water 1', 'Milk 1'];

test.each([
  ['among items without descriptions', ['Tea 2', 'Flat white', 'Latte 3'], [2]],
  ['in a text in lower case', ['tea 2', 'mocha', 'latte 3'], [2]],
  ['below another', ['Scone 3', 'Lemon drizzle', 'Victoria sponge', 'Brownie 3'], [2, 3]],
  ['below the usual description', [...DESCRIBED_ITEMS, 'Fish cakes', 'Soup 6'], [5]],
])('a name-like line %s is listed', (_name, lines, expectedLineNumbers) => {
  expect(summarizeSkippedLines(importLines(lines))).toEqual(
    expectedLineNumbers.map(lineNumber => `${lineNumber} ambiguousDescription`),
  );
});

test.each([
  ['starts in lower case', ['Pie 9', 'buttery mash', 'Tart 7']],
  ['lists ingredients', ['Pie 9', 'Leek, ham', 'Tart 7']],
  ['starts with "With"', ['Pie 9', 'With mash', 'Tart 7']],
  ['is an extra', ['Pie 9', '+ Gravy 1', 'Tart 7']],
  ['is indented', ['Pie 9', '  Buttery mash', 'Tart 7']],
  ['is bulleted', ['Pie 9', '- Buttery mash', 'Tart 7']],
  ['continues a list', ['Pie 9', 'Leek, ham and', 'Stilton', 'Tart 7']],
  ['is usual in the text', DESCRIBED_ITEMS],
  ['is usual in its section', ['MAINS', ...DESCRIBED_ITEMS, 'DRINKS', ...PLAIN_ITEMS]],
])('a description that %s is not listed', (_name, lines) => {
  expect(importLines(lines).skippedLines).toEqual([]);
});

test('a listed line is still imported as the description', () => {
  const result = importLines(['Tea 2', 'Flat white', 'Latte 3']);

  expect(summarizePages(result)).toEqual(['Tea | Flat white | 200', 'Latte | 300']);
});
