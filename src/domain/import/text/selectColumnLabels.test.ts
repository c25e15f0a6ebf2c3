import { importLines, summarizePages, summarizeSkippedLines } from '../../../../test/support/importSummary';

/** The typed items keep the text from being read as a table. */
function importBelowTypedItems(lines) {
  return importLines(['Bun 2.20', 'Pie 4.50', ...lines]);
}

test.each([
  ['tabs', 'Coffee\tS\tM\tL', 'Mocha\t3.20\t\t4.20', 'Mocha | S 320, L 420'],
  ['two tabs between columns', 'Coffee\tS\t\tM\t\tL', 'Mocha\t\t\t3.70\t\t4.20', 'Mocha | M 370, L 420'],
  ['pipes', 'Coffee | S | M | L', 'Mocha | 3.20 | | ', 'Mocha | S 320'],
  ['outer pipes', '| Coffee | S | M | L |', '| Mocha | | 3.70 | |', 'Mocha | M 370'],
  ['spaces', 'Coffee   S      M      L', 'Mocha           3.70   4.20', 'Mocha | M 370, L 420'],
  ['a dash for a missing size', 'Coffee S M L', 'Mocha   -   3.70   4.20', 'Mocha | M 370, L 420'],
  ['"n/a" for a missing size', 'Coffee S M L', 'Mocha\tn/a\tn/a\t4.20', 'Mocha | L 420'],
])('a row with an empty size keeps its labels in text with %s', (_name, header, row, expectedItem) => {
  expect(summarizePages(importBelowTypedItems([header, row])).at(-1)).toBe(expectedItem);
});

test('prices that are in no particular column are listed', () => {
  const result = importLines(['Coffee S M L', 'Mocha 3.70 4.20']);

  expect(summarizeSkippedLines(result)).toEqual(['2 unknownSize']);
});

test('a single price after an alignment tab gets no size', () => {
  const result = importBelowTypedItems(['WINE\tGlass\tBottle', 'Champagne\t55.00']);

  expect(summarizePages(result).at(-1)).toBe('Champagne | 5500');
});

test('liters with a space before the unit are one label', () => {
  const result = importLines(['Bier 0,3 l 0,5 l', 'Pils 3,50 4,80'], 'de-DE EUR');

  expect(summarizePages(result)).toEqual(['# Bier', 'Pils | 0,3 l 350, 0,5 l 480']);
});
