import type { PriceFormat } from '../domain/priceFormat';
import type { Settings } from '../domain/settings';
import type { DeviceLocale } from '../services/Localization';

/** The currency follows the device unless the settings pin one. */
export function getPriceFormat(settings: Settings, deviceLocale: DeviceLocale): PriceFormat {
  return { locale: deviceLocale.locale, currency: settings.currency ?? deviceLocale.currency };
}
