import fc from 'fast-check';
import Papa from 'papaparse';
import { PRICE_FORMAT } from '../../../test/factories/menus';
import { parseMenuImport } from '../import/parseMenuImport';
import { DIETARY_TAGS, MAX_PRICE_CENTS } from '../menuItem';
import { normalizeText } from '../text';
import { formatMenuCsv } from './formatMenuCsv';

const PRICE_FORMATS = ['en-GB GBP', 'de-DE EUR', 'fr-FR EUR', 'ja-JP JPY', 'ar-KW KWD', 'de-CH CHF']
  .map(pair => pair.split(' '))
  .map(([locale, currency]) => ({ locale, currency }));

const EDGE_CASE_TEXTS = [
  '=1+1',
  "'=1",
  "'",
  '-',
  '@a',
  'a;b',
  'a,b',
  'a|b',
  '"a"',
  '(V)',
  '<b>a</b>',
  '&amp;',
  '4.50',
  'Total',
  'Name',
  'Price 1',
  'Regular',
  'Small',
  'a  b',
];

function createTextArbitrary(maxLength) {
  return fc
    .oneof(
      fc.constantFrom(...EDGE_CASE_TEXTS),
      fc.string({ unit: 'binary', maxLength }),
      fc.string({ maxLength }),
    )
    .map(normalizeText);
}

const priceArbitrary = fc.option(fc.nat(MAX_PRICE_CENTS));
const sizesArbitrary = fc
  .array(fc.record({ label: createTextArbitrary(12), priceCents: priceArbitrary }), { maxLength: 3 })
  // The editor removes a size with neither field. One price without a label is a plain price.
  .map(sizes => sizes.filter(size => size.label !== '' || size.priceCents !== null))
  .filter(sizes => sizes.length !== 1 || sizes[0].label !== '');
const itemArbitrary = fc
  .record({
    name: createTextArbitrary(60).filter(name => name !== ''),
    description: createTextArbitrary(160),
    priceCents: priceArbitrary,
    sizes: sizesArbitrary,
    tags: fc.shuffledSubarray([...DIETARY_TAGS]),
    soldOut: fc.boolean(),
  })
  .map(item => ({ ...item, priceCents: item.sizes.length > 0 ? null : item.priceCents }));
const pagesArbitrary = fc.array(
  fc.record({
    title: fc.oneof(fc.constantFrom('', 'Mains'), createTextArbitrary(40)),
    items: fc.array(itemArbitrary, { maxLength: 30 }),
  }),
  { minLength: 1, maxLength: 12 },
);

test('an export imports back to the same pages and items, in any locale', () => {
  const formatArbitrary = fc.constantFrom(...PRICE_FORMATS);
  const property = fc.property(
    pagesArbitrary,
    formatArbitrary,
    formatArbitrary,
    (pages, exportFormat, importFormat) => {
      const result = parseMenuImport(formatMenuCsv(pages, exportFormat), importFormat);

      expect({ pages: result.pages, skippedLines: result.skippedLines }).toEqual({ pages, skippedLines: [] });
    },
  );

  fc.assert(property, { seed: 6, numRuns: 150 });
});

test.each(['=SUM(A1)', '+1 shot', '-50%', '@home'])('the name "%s" is text in a spreadsheet', name => {
  const csv = formatMenuCsv([{ title: '', items: [{ name }] }], PRICE_FORMAT);

  expect(Papa.parse(csv, { header: true }).data[0].Name).toBe(`'${name}`);
});

test('a locale with a decimal comma gets semicolons', () => {
  const csv = formatMenuCsv([{ title: 'Tee', items: [{ name: 'Minze', priceCents: 250 }] }], {
    locale: 'de-DE',
    currency: 'EUR',
  });

  expect(csv.split('\r\n')[1]).toBe('1;Tee;Minze;;"2,50";;;;;;;;');
});
