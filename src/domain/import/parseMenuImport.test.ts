import fc from 'fast-check';
import * as v from 'valibot';
import { createTestMenu, PRICE_FORMAT } from '../../../test/factories/menus';
import { createCallCounter } from '../../../test/support/createCallCounter';
import { menuDocumentSchema } from '../menuDocument';
import { parseMenuImport } from './parseMenuImport';

const FRAGMENTS = [
  ...[
    'Latte',
    'MAINS',
    'Small',
    'Large',
    'with mash',
    'Name',
    'Price',
    'Size',
    'Category',
    '(V)',
    'add',
    'é',
    '麺',
    '🌶',
  ],
  ...['3', '4.50', '4,50', '1.250', '£', '€', 'kr', '330ml', '99999999999', '٣', '𝟗', '\uFFFD', '\0'],
  ...[
    ' ',
    ' ',
    '   ',
    '\t',
    ',',
    ';',
    '|',
    '"',
    '/',
    ' - ',
    ':',
    '...',
    '**',
    '#',
    '(',
    ')',
    '<br>',
    '&#0;',
    '---',
  ],
];
const HEADERS = [
  '',
  'Category,Name,Size,Price',
  'Name\tDescription\tSmall\tLarge',
  'Handle;Title;Price;Status',
];

const lineArbitrary = fc.array(fc.constantFrom(...FRAGMENTS), { maxLength: 12 }).map(parts => parts.join(''));
const bodyArbitrary = fc
  .array(lineArbitrary, { minLength: 1, maxLength: 12 })
  .map(lines => `${lines.join('\n')}\n`);
const textArbitrary = fc.oneof(
  {
    weight: 9,
    arbitrary: fc.tuple(fc.constantFrom(...HEADERS), bodyArbitrary).map(parts => parts.join('\n')),
  },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);
const priceFormatArbitrary = fc.constantFrom(
  PRICE_FORMAT,
  { locale: 'fr-FR', currency: 'EUR' },
  { locale: 'ar-KW', currency: 'KWD' },
);
const overridesArbitrary = fc.dictionary(
  fc.constantFrom('0', '1', '2'),
  fc.constantFrom('name', 'price', 'size', 'section', 'tags', 'ignored'),
);

test('any text gives pages that can be stored', () => {
  const property = fc.property(
    textArbitrary,
    priceFormatArbitrary,
    overridesArbitrary,
    (text, priceFormat, overrides) => {
      const { pages } = parseMenuImport(text, priceFormat, overrides);

      expect(v.safeParse(menuDocumentSchema, createTestMenu({ pages })).issues).toBeUndefined();
    },
  );

  fc.assert(property, { seed: 6, numRuns: 1000 });
});

test('every word of a free text is in the result or on a skipped line', () => {
  const property = fc.property(bodyArbitrary, body => {
    let wordCount = 0;
    const text = body.replaceAll('Latte', () => ` Dish${String.fromCharCode(97 + (wordCount++ % 26))}x `);

    const result = parseMenuImport(text, PRICE_FORMAT);

    fc.pre(result.columns === null);
    const resultText = JSON.stringify(result);
    expect((text.match(/Dish.x/g) ?? []).filter(word => !resultText.includes(word))).toEqual([]);
  });

  fc.assert(property, { seed: 6, numRuns: 3000 });
});

test('four times the lines take at most five times the function calls', async () => {
  const counter = await createCallCounter('src/domain');
  // Both sizes exceed the lines that decide between text and table, so both are read the same way.
  const countCalls = (header, body, lineCount) => {
    const repeatCount = Math.ceil(250 / (body.split('\n').length - 1)) * (lineCount / 250);
    return counter.countCalls(() => parseMenuImport(`${header}\n${body.repeat(repeatCount)}`, PRICE_FORMAT));
  };
  const property = fc.asyncProperty(fc.constantFrom(...HEADERS), bodyArbitrary, async (header, body) => {
    const ratio = (await countCalls(header, body, 1000)) / (await countCalls(header, body, 250));

    expect(ratio).toBeLessThanOrEqual(5);
  });

  await fc.assert(property, { seed: 6, numRuns: 12 }).finally(counter.stopCounting);
}, 60_000);
