import { importLines, summarizeSkippedLines } from '../../../test/support/importSummary';

const SNACKS = ['Nuts 1.80', 'Olives 3.50', 'Scotch egg 4.50', 'Chips 4'];

test.each(['Pork pie £450', 'Crisps 90', 'Heineken 0.0'])('"%s" is listed among snacks', line => {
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

test.each(['Tap water 0.00', 'Tap water £0', 'Tap water 0'])('the free item "%s" is not listed', line => {
  expect(importLines([line, ...SNACKS]).skippedLines).toEqual([]);
});

test('a price of zero in a table is listed', () => {
  const result = importLines(['Name,Price', 'Tea,2.00', 'Open food,0.00']);

  expect(summarizeSkippedLines(result)).toEqual(['3 unusualPrice']);
});

describe('among prices in yen', () => {
  const DRINKS = ['Coffee 450', 'Tea 480', 'Beer 600'];

  test('a set menu at 25 times the median is not listed', () => {
    expect(importLines(['Omakase 13,500', ...DRINKS], 'ja-JP JPY').skippedLines).toEqual([]);
  });

  test('a price at 100 times the median is listed', () => {
    const result = importLines(['Cocoa ¥54000', ...DRINKS], 'ja-JP JPY');

    expect(summarizeSkippedLines(result)).toEqual(['1 unusualPrice']);
  });
});
