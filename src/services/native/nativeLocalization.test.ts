import { getLocales } from 'react-native-localize';
import { nativeLocalization } from './nativeLocalization';

jest.mock('react-native-localize', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'de-CH' }, { languageTag: 'en-GB' }]),
  getCurrencies: () => ['CHF', 'GBP'],
  uses24HourClock: () => true,
}));

test('the device locale is the first language, with its currency and the zone of Intl', () => {
  expect(nativeLocalization.getDeviceLocale()).toEqual({
    locale: 'de-CH',
    currency: 'CHF',
    timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    is24HourClock: true,
  });
});

test('Latin American Spanish has its standard region code', () => {
  getLocales.mockReturnValueOnce([{ languageTag: 'es-UN' }]);

  expect(nativeLocalization.getDeviceLocale().locale).toBe('es-419');
});
