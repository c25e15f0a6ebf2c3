import { importLines, summarizePages, summarizeSkippedLines } from '../../../test/support/importSummary';
import { MAX_LINE_COUNT } from './parseMenuImport';

const HEADER = 'Section,Name,Description,Size,Price';

describe.each([
  ['a name over 60 characters', [`,${'n'.repeat(61)},,,2`], '2 nameTooLong', []],
  [
    'a description over 160 characters',
    [`,Tea,${'d'.repeat(161)},,2`],
    '2 descriptionTooLong',
    ['Tea | 200'],
  ],
  ['a title over 40 characters', [`${'t'.repeat(41)},Tea,,,2`], '2 titleTooLong', ['Tea | 200']],
  ['an ambiguous price', [',Tea,,,1.250'], '2 ambiguousPrice', ['Tea | null']],
  [
    'a fourth size',
    [',Tea,,S,1', ',Tea,,M,2', ',Tea,,L,3', ',Tea,,XL,4'],
    '5 tooManySizes',
    ['Tea | S 100, M 200, L 300'],
  ],
  ['a heading without items', [',Tea,,,2', 'Cakes,,,,'], '3 emptyHeading', ['Tea | 200']],
])('%s', (_name, rows, expectedLine, expectedSummary) => {
  test('is listed', () => {
    expect(summarizeSkippedLines(importLines([HEADER, ...rows]))).toEqual([expectedLine]);
  });

  test('is left out, not shortened', () => {
    expect(summarizePages(importLines([HEADER, ...rows]))).toEqual(expectedSummary);
  });
});

test('lengths count code points', () => {
  const name = '🍕'.repeat(60);

  expect(summarizePages(importLines(['Name,Price', `${name},9`]))).toEqual([`${name} | 900`]);
});

test('a size label over 12 characters makes each size an item', () => {
  const result = importLines([HEADER, ',Muffin,,Blueberry crumble,3', ',Muffin,,Bran,2']);

  expect(summarizePages(result)).toEqual(['Muffin (Blueberry crumble) | 300', 'Muffin (Bran) | 200']);
});

test.each([
  [30, [30]],
  [31, [16, 15]],
  [65, [22, 22, 21]],
])('a section of %d items becomes pages of %j', (itemCount, expectedCounts) => {
  const { pages } = importLines(['MAINS', ...Array(itemCount).fill('Pie 9')]);

  expect(pages.map(page => [page.title, page.items.length])).toEqual(
    expectedCounts.map(count => ['MAINS', count]),
  );
});

test('the first line past the line limit is listed', () => {
  const result = importLines(`Tea 2${'\n'.repeat(MAX_LINE_COUNT)}Pie 9\nTart 7`);

  expect(summarizeSkippedLines(result)).toEqual([`${MAX_LINE_COUNT + 1} tooManyLines`]);
});
