import { importLines, summarizePages, summarizeSkippedLines } from '../../../../test/support/importSummary';

describe.each([
  'Coffee 2 50',
  'Coffee £2 50',
  'Coffee 2, 50 €',
  'Coffee 2;50',
  'Coffee 2 € 50',
  'Coffee £ 2 . 50',
])('"%s"', line => {
  test('is imported without a price', () => {
    expect(summarizePages(importLines(line))).toEqual(['Coffee | null']);
  });

  test('is listed as ambiguous', () => {
    expect(summarizeSkippedLines(importLines(line))).toEqual(['1 ambiguousPrice']);
  });
});

test('the first number belongs to the name among whole prices of the same magnitude', () => {
  const result = importLines(['Samosa 2 30', 'Vada 40', 'Dosa 60'], 'en-IN INR');

  expect(summarizePages(result)[0]).toBe('Samosa 2 | 3000');
});

test('the price is ambiguous among much smaller whole prices', () => {
  expect(summarizeSkippedLines(importLines(['Coffee 2 50', 'Tea 2']))).toEqual(['1 ambiguousPrice']);
});

test('the price is ambiguous among prices with decimals', () => {
  expect(summarizeSkippedLines(importLines(['Coffee 3 10', 'Pie 8.50']))).toEqual(['1 ambiguousPrice']);
});

test('the number of a set menu belongs to its name', () => {
  expect(summarizePages(importLines('Combo 2 12'))).toEqual(['Combo 2 | 1200']);
});

test.each([
  ['French 75 14', 'French 75 | 1400'],
  ['Macallan 18 28', 'Macallan 18 | 2800'],
  ['Pizza No. 2. 12', 'Pizza No. 2. | 1200'],
  ['Pizza No. 1. 10', 'Pizza No. 1. | 1000'],
])('the last number of "%s" is the price, since no other price has such cents', (line, expectedItem) => {
  expect(summarizePages(importLines([line, 'Negroni 9.50', 'Gin 6']))[0]).toBe(expectedItem);
});

test.each([
  ['far above the other prices', ['Coffee 2 48', 'Tea 2.50']],
  ['among prices with such cents', ['Coffee 2 12', 'Pie 8.47']],
  ['with a leading zero', ['Coffee 2 07', 'Pie 8.50']],
  ['after a currency mark', ['Coffee £2 12', 'Pie 8.50']],
])('a last number %s is ambiguous', (_name, lines) => {
  expect(summarizeSkippedLines(importLines(lines))).toEqual(['1 ambiguousPrice']);
});
