import { getCurrencies, getLocales, uses24HourClock } from 'react-native-localize';
import type { Localization } from '../Localization';

/** Both platforms list at least one locale and one currency, and these are the library's own defaults. */
const DEFAULT_LOCALE = 'en-US';
const DEFAULT_CURRENCY = 'USD';

/** The library writes the region 419 (Latin America) as `UN`, for which Intl uses Spain's number format. */
function restoreRegion(languageTag: string): string {
  return languageTag.replace(/-UN$/, '-419');
}

export const nativeLocalization: Localization = {
  getDeviceLocale: () => ({
    locale: restoreRegion(getLocales()[0]?.languageTag ?? DEFAULT_LOCALE),
    currency: getCurrencies()[0] ?? DEFAULT_CURRENCY,
    // On iOS, Hermes accepts an alias such as Asia/Kolkata only after Intl has read it as the device's zone.
    timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    is24HourClock: uses24HourClock(),
  }),
};
