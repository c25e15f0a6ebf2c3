import { formatPrice } from './formatPrice';

test.each([
  ['en-US', 'AUD', 2450, '$24.50'],
  ['en-US', 'JPY', 140000, '¥1,400'],
  ['en-US', 'JPY', 140050, '¥1,400.50'],
  ['en-GB', 'GBP', 0, '£0.00'],
  ['de-DE', 'EUR', 350, '3,50\u00a0€'],
  ['pt-BR', 'BRL', 350, 'R$\u00a03,50'],
])('%s %s shows %s as %s', (locale, currency, priceCents, expectedText) => {
  expect(formatPrice(priceCents, { locale, currency })).toBe(expectedText);
});
