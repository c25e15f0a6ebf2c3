import { PRICE_FORMAT } from '../../../../test/factories/menus';
import {
  createPriceRule,
  DESCRIPTION_RULE,
  ITEM_NAME_RULE,
  PAGE_TITLE_RULE,
  SIZE_LABEL_RULE,
} from './fieldRules';

describe.each([
  ['name', ITEM_NAME_RULE, 60],
  ['description', DESCRIPTION_RULE, 160],
  ['size', SIZE_LABEL_RULE, 12],
  ['title', PAGE_TITLE_RULE, 40],
])('the %s', (noun, rule, maxLength) => {
  test(`accepts ${maxLength} code points`, () => {
    const value = '🍔'.repeat(maxLength);

    expect(rule.parseText(` ${value} `)).toEqual({ isValid: true, value });
  });

  test('refuses one more and names the limit', () => {
    expect(rule.parseText('a'.repeat(maxLength + 1))).toEqual({
      isValid: false,
      message: `Keep the ${noun} to ${maxLength} characters. This has ${maxLength + 1}.`,
    });
  });
});

test('a name of spaces is empty', () => {
  expect(ITEM_NAME_RULE.parseText('  ')).toEqual({ isValid: false, message: 'Give this item a name.' });
});

test.each(['', ' ', '£'])('the price text "%s" means no price', text => {
  expect(createPriceRule(PRICE_FORMAT).parseText(text)).toEqual({ isValid: true, value: null });
});

test.each([
  ['en-GB', 'GBP', '4.1.0', 'Enter a price like 4.10, or leave it empty.'],
  ['de-DE', 'EUR', 'viel', 'Enter a price like 4,10, or leave it empty.'],
  ['ja-JP', 'JPY', '-1', 'Enter a price like 1400, or leave it empty.'],
  ['en-GB', 'GBP', '10000000', 'Enter a price below £10,000,000.00.'],
])('in %s and %s the price text "%s" gets "%s"', (locale, currency, text, message) => {
  expect(createPriceRule({ locale, currency }).parseText(text)).toEqual({ isValid: false, message });
});

test.each([
  ['en-GB', 'GBP'],
  ['de-CH', 'CHF'],
  ['fr-FR', 'EUR'],
  ['ar-KW', 'KWD'],
  ['sv-SE', 'SEK'],
  ['ko-KR', 'KRW'],
])('in %s and %s the field reads back the price that it shows', (locale, currency) => {
  const rule = createPriceRule({ locale, currency });

  expect(rule.parseText(rule.formatValue(123_400))).toEqual({ isValid: true, value: 123_400 });
});
