import { importLines, summarizePages } from '../../../test/support/importSummary';
import { normalizeSpreadsheetNumbers } from './normalizeSpreadsheetNumbers';

test.each([
  ['4.50E+00', '4.50'],
  ['1,25E+01', '12.50'],
  ['6E+00', '6.00'],
  ['8.00E-01', '0.80'],
  ['4.5000', '4.50'],
  ['4.199999809', '4.20'],
])('"%s" becomes "%s"', (text, expectedText) => {
  expect(normalizeSpreadsheetNumbers(text)).toBe(expectedText);
});

test.each(['5.01E+12', '4.567E+00', '1.250', '1.250.000', '4.1234'])('"%s" is kept', text => {
  expect(normalizeSpreadsheetNumbers(text)).toBe(text);
});

test('copied cells in scientific notation need no header', () => {
  const result = importLines(['Tea\t2.80E+00', 'Latte\t4.50E+00', 'Cake\t6']);

  expect(summarizePages(result)).toEqual(['Tea | 280', 'Latte | 450', 'Cake | 600']);
});
