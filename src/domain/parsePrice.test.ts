import fc from 'fast-check';
import { formatPrice, formatPriceInput } from './formatPrice';
import { MAX_PRICE_CENTS } from './menuItem';
import { parsePrice } from './parsePrice';

test.each([
  ['en-US', 'USD', '19.99', 1999],
  ['en-US', 'USD', '3.5', 350],
  ['en-US', 'USD', '3,50', 350],
  ['en-US', 'USD', '.5', 50],
  ['en-US', 'USD', '4.', 400],
  ['en-US', 'USD', '0', 0],
  ['en-US', 'USD', ' $ 1,234.50 ', 123450],
  ['en-US', 'USD', '1,250', 125000],
  ['en-AU', 'AUD', 'A$24.50', 2450],
  ['en-IN', 'INR', 'Rs.1,23,456', 12345600],
  ['de-DE', 'EUR', '3,50', 350],
  ['de-DE', 'EUR', '3.50', 350],
  ['de-DE', 'EUR', '1.250', 125000],
  ['de-DE', 'EUR', '12,- €', 1200],
  ['de-CH', 'CHF', "CHF 1'250.50", 125050],
  ['fr-FR', 'EUR', '1\u202f234,50\u00a0€', 123450],
  ['nb-NO', 'NOK', 'kr. 149', 14900],
  ['ja-JP', 'JPY', '1400', 140000],
  ['ja-JP', 'JPY', '1.400', 140000],
  ['ja-JP', 'JPY', '１，４００円', 140000],
  ['ar-EG', 'EGP', '١٢٫٥٠', 1250],
  ['en-KW', 'KWD', '1.250', 125],
  ['fr-FR', 'EUR', '3€50', 350],
  ['en-GB', 'GBP', '80p', 80],
  ['en-GB', 'GBP', '3 quid', 300],
  ['de-DE', 'EUR', '12 Euro 50', 1250],
  ['en-US', 'USD', '50¢', 50],
  ['id-ID', 'IDR', 'Rp 22,5k', 2250000],
  ['en-IN', 'INR', '120/-', 12000],
  ['en-ZA', 'ZAR', 'R45', 4500],
  ['en-US', 'USD', '  ', null],
])('%s %s reads "%s" as %s', (locale, currency, text, expectedCents) => {
  expect(parsePrice(text, { locale, currency })).toEqual({ isValid: true, priceCents: expectedCents });
});

test.each([
  ['en-US', 'USD', '1.250', 'ambiguous'],
  ['de-DE', 'EUR', '1,250', 'ambiguous'],
  ['en-KW', 'KWD', '1.255', 'ambiguous'],
  ['de-DE', 'EUR', '14⁹⁰', 'ambiguous'],
  ['en-US', 'USD', '4.1.0', 'malformed'],
  ['en-US', 'USD', '-5', 'malformed'],
  ['en-US', 'USD', '12 18', 'malformed'],
  ['en-US', 'USD', '330ml', 'malformed'],
  ['de-DE', 'EUR', '0,5 l', 'malformed'],
  ['en-US', 'USD', '1 cup', 'malformed'],
  ['en-US', 'USD', '1e3', 'malformed'],
  ['en-US', 'USD', 'free', 'malformed'],
  ['en-US', 'USD', '10000000', 'tooLarge'],
])('%s %s refuses "%s" as %s', (locale, currency, text, expectedError) => {
  expect(parsePrice(text, { locale, currency })).toEqual({ isValid: false, error: expectedError });
});

const PRICE_FORMATS = [
  'en-US USD',
  'de-DE EUR',
  'fr-FR EUR',
  'de-CH CHF',
  'ja-JP JPY',
  'ar-KW KWD',
  'en-IN INR',
  'pl-PL PLN',
  'pt-BR BRL',
]
  .map(pair => pair.split(' '))
  .map(([locale, currency]) => ({ locale, currency }));

test.each([formatPrice, formatPriceInput])('the output of %p parses back to the same amount', format => {
  const property = fc.property(
    fc.nat(MAX_PRICE_CENTS),
    fc.constantFrom(...PRICE_FORMATS),
    (priceCents, priceFormat) => {
      expect(parsePrice(format(priceCents, priceFormat), priceFormat)).toEqual({ isValid: true, priceCents });
    },
  );

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
