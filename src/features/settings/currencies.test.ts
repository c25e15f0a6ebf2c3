import { describeCurrency, listCurrencies, matchesCurrency } from './currencies';

test.each([
  ['en-GB', 'GBP', 'British pound (£)'],
  ['de-DE', 'EUR', 'Euro (€)'],
  ['en-US', 'JPY', 'Japanese yen (¥)'],
  ['ar-KW', 'KWD', 'Kuwaiti dinar (د.ك.)'],
  ['en-GB', 'QQQ', 'QQQ (QQQ)'],
])('%s %s is described as %s', (locale, currency, expectedText) => {
  expect(describeCurrency({ locale, currency })).toBe(expectedText);
});

test('the pinned currency is listed first, and once', () => {
  const currencies = listCurrencies('THB', 'GBP');

  expect(currencies.lastIndexOf('THB')).toBe(0);
});

test("the device's currency can be pinned too", () => {
  expect(listCurrencies(null, 'GBP')).toContain('GBP');
});

test.each([
  ['ISK', 'krona', true],
  ['NZD', 'nzd', true],
  ['NZD', ' dollar  zeal', true],
  ['NZD', 'euro', false],
])('whether %s matches "%s" is %s', (currency, query, isMatch) => {
  expect(matchesCurrency(currency, query)).toBe(isMatch);
});
