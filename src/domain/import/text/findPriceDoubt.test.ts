import { importLines, summarizePages, summarizeSkippedLines } from '../../../../test/support/importSummary';

test.each([
  'Scone was £3 now £2.50',
  'Cocoa £3 (was £3.50)',
  'Cookie 1.50 each, 4 for 5',
  'Coffee £2-3',
  'Burger £16.99 £14.99',
  'Brownie 2..50',
])('"%s" is listed for its extra amount', line => {
  expect(summarizeSkippedLines(importLines(line))).toContain('1 extraAmount');
});

test.each([
  'Burger 12 (add bacon 2.50)',
  'Salad £9 (with chicken £13)',
  'Latte £3.50 - oat milk 50p extra',
  'Lager 5.90 / 3.10',
  'Fry-up - with 2 eggs 9',
  'Pie - serves 2 £18',
])('"%s" is not listed', line => {
  expect(importLines(line).skippedLines).toEqual([]);
});

test.each(['Toast 1.5O', 'Terrine 8e50', 'gingerbread 2-50'])('"%s" is listed as a mistyped price', line => {
  expect(summarizeSkippedLines(importLines(['Tea 2', line, 'Pie 9']))).toEqual(['2 mistypedPrice']);
});

test.each(['LUNCH 12-3', 'serves 2-3', 'bottle 0.5l'])('"%s" is not a mistyped price', line => {
  expect(importLines(['Tea 2', line, 'Pie 9']).skippedLines).toEqual([]);
});

test('a line with an extra amount is still imported', () => {
  expect(summarizePages(importLines('Cocoa £3 (was £3.50)'))).toEqual(['Cocoa | was £3.50 | 300']);
});

test.each(['Lunch 12-3', 'Breakfast 7-11', 'Ages 4-12'])('the heading "%s" is not listed', heading => {
  expect(importLines(['Tea 2', '', heading, 'Pie 9']).skippedLines).toEqual([]);
});
