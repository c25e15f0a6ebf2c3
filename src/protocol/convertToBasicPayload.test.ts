import * as v from 'valibot';
import { createTestPayload, PRICE_FORMAT } from '../../test/factories/menus';
import { basicPayloadSchema } from './basicPayload';
import { convertToBasicPayload, listBasicLimitations } from './convertToBasicPayload';
import { expandPayload, partialPayloadSchema } from './expandPayload';

const SIZES = [
  { label: 'Small', priceCents: 300 },
  { label: 'Large', priceCents: 400 },
];
const LUNCH_WINDOW = { weekdays: [1], start: '11:30', end: '15:00' };

const createPayloadWithItems = (...items) => createTestPayload({ pages: [{ title: 'Mains', items }] });
const convertItem = item => convertToBasicPayload(createPayloadWithItems(item)).menu.pages[0].items[0];

test('the basic form holds no addition', () => {
  const items = [{ name: 'Latte', sizes: SIZES, tags: ['vegan'] }];
  const payload = createTestPayload({
    orientation: 'portrait',
    pages: [{ title: '', timeWindow: LUNCH_WINDOW, items }],
  });

  expect(v.is(basicPayloadSchema, payload)).toBe(false);
  expect(v.is(basicPayloadSchema, convertToBasicPayload(payload))).toBe(true);
});

test('sizes and tags are written into the description, in place of the price', () => {
  const item = convertItem({
    name: 'Latte',
    description: 'Oat',
    priceCents: 100,
    sizes: SIZES,
    tags: ['nuts'],
  });

  expect(item).toMatchObject({
    description: 'Oat · Small £3.00 · Large £4.00 · Contains nuts',
    priceCents: null,
  });
});

test('a long description is truncated so that the allergen tag fits', () => {
  const { description } = convertItem({ name: 'Tart', description: '🥧'.repeat(160), tags: ['nuts'] });

  expect(description).toBe(`${'🥧'.repeat(143)}… · Contains nuts`);
});

test('sold-out items are left out', () => {
  const payload = createPayloadWithItems({ name: 'Pie', soldOut: true }, { name: 'Tart' });

  expect(convertToBasicPayload(payload).menu.pages[0].items).toMatchObject([{ name: 'Tart', order: 0 }]);
});

test('an untitled page of sold-out items is left out', () => {
  const payload = createTestPayload({ pages: [{ title: '', items: [{ name: 'Pie', soldOut: true }] }] });

  expect(convertToBasicPayload(payload).menu.pages).toEqual([]);
});

test.each([
  [{}, []],
  [{ orientation: 'portrait' }, ['portrait']],
  [{ pages: [{ title: 'Lunch', timeWindow: LUNCH_WINDOW, items: [] }] }, ['timeWindows']],
  [{ pages: [{ title: '', items: [{ name: 'Tart', description: 'x'.repeat(160) }] }] }, []],
  [
    { pages: [{ title: '', items: [{ name: 'Tart', description: 'x'.repeat(160), tags: ['nuts'] }] }] },
    ['longText'],
  ],
])('limitations, case %#', (draftOverrides, expectedLimitations) => {
  expect(listBasicLimitations(createTestPayload(draftOverrides))).toEqual(expectedLimitations);
});

test('expanding the basic form of a menu without additions restores the extended form', () => {
  const payload = createTestPayload();

  expect(expandPayload(convertToBasicPayload(payload), PRICE_FORMAT)).toEqual(payload);
});

test('expanding keeps the additions that are present, whatever the TV’s own price format', () => {
  const payload = createPayloadWithItems({ name: 'Latte', sizes: SIZES, soldOut: true });

  const expanded = expandPayload(v.parse(partialPayloadSchema, payload), {
    locale: 'de-DE',
    currency: 'EUR',
  });

  expect(expanded).toEqual(payload);
});
