import { importLines, summarizeSkippedLines } from '../../../test/support/importSummary';

const SNACKS = ['Nuts 1.80', 'Olives 3.50', 'Scotch egg 4.50', 'Chips 4'];

test.each(['Pork pie £450', 'Crisps 90', 'Open food 0.00'])('"%s" is listed among snacks', line => {
  expect(summarizeSkippedLines(importLines([line, ...SNACKS]))).toEqual(['1 unusualPrice']);
});

test('a date that a spreadsheet turned into a number is listed', () => {
  const result = importLines(['Name,Price', 'Tea,2.00', 'Pie,46146', 'Bun,3.00']);

  expect(summarizeSkippedLines(result)).toEqual(['3 unusualPrice']);
});

test('a high price with decimals is not listed', () => {
  expect(importLines(['Party platter 120.00', ...SNACKS]).skippedLines).toEqual([]);
});

test('a section of high prices is not listed', () => {
  const result = importLines([...SNACKS, 'CHAMPAGNE', 'Brut 80', 'Rosé 95', 'Vintage 160']);

  expect(result.skippedLines).toEqual([]);
});
