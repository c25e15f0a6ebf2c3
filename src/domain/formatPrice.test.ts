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

describe('with an Intl that ignores narrowSymbol, as on Hermes', () => {
  beforeEach(() => {
    const { NumberFormat } = Intl;
    jest
      .spyOn(Intl, 'NumberFormat')
      .mockImplementation(
        (locale, options) => new NumberFormat(locale, { ...options, currencyDisplay: 'symbol' }),
      );
  });
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['en-GB', 'AUD', '$24.50'],
    ['fr-FR', 'USD', '24,50\u00a0$'],
    ['es-419', 'MXN', '$24.50'],
    ['en-US', 'SEK', 'kr\u00a024.50'],
    ['de-DE', 'PLN', '24,50\u00a0zł'],
    ['en-GB', 'BRL', 'R$24.50'],
    ['en-GB', 'CHF', 'CHF\u00a024.50'],
  ])('%s %s is shown as %s', (locale, currency, expectedText) => {
    expect(formatPrice(2450, { locale, currency })).toBe(expectedText);
  });
});
