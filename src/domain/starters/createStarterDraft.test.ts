import * as v from 'valibot';
import { createTestMenu } from '../../../test/factories/menus';
import { menuItemSchema } from '../menuItem';
import { getPriceConventions } from '../priceFormat';
import { createStarterDraft, STARTER_IDS } from './createStarterDraft';
import { localizePrice } from './localizePrice';
import { PRICE_LEVELS } from './priceLevels';

const CURRENCIES = Object.keys(PRICE_LEVELS);

function listStarterItems(currency) {
  return STARTER_IDS.flatMap(starterId =>
    createTestMenu(createStarterDraft(starterId, currency)).pages.flatMap(page => page.items),
  );
}

test.each([
  ['GBP', 350],
  ['USD', 460],
  ['SEK', 4600],
  ['JPY', 53000],
  ['INR', 19500],
  ['IDR', 3500000],
  ['KWD', 160],
  ['XTS', 350],
])('a 3.50 GBP coffee in %s is %d cents', (currency, expectedCents) => {
  expect(localizePrice(350, currency)).toBe(expectedCents);
});

test('each starter has its own style', () => {
  const styleIds = STARTER_IDS.map(starterId => createStarterDraft(starterId, 'GBP').styleId);

  expect(new Set(styleIds).size).toBe(STARTER_IDS.length);
});

test('every item is valid in every currency', () => {
  const invalidItems = CURRENCIES.flatMap(listStarterItems).filter(item => !v.is(menuItemSchema, item));

  expect(invalidItems).toEqual([]);
});

test('a larger size costs more in every currency', () => {
  const sizedItems = CURRENCIES.flatMap(listStarterItems).filter(item => item.sizes.length > 0);

  expect(sizedItems.filter(({ sizes }) => sizes[0].priceCents >= sizes[1].priceCents)).toEqual([]);
});

test('a currency without decimals gets whole prices', () => {
  const prices = CURRENCIES.filter(
    currency => getPriceConventions({ locale: 'en', currency }).decimalCount === 0,
  )
    .flatMap(listStarterItems)
    .flatMap(item => [item, ...item.sizes].map(({ priceCents }) => priceCents ?? 0));

  expect(prices.filter(priceCents => priceCents % 100 !== 0)).toEqual([]);
});
