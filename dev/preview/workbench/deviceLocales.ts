import type { DeviceLocale } from '../../../src/services/Localization';
import { DEFAULT_DEVICE_STATE } from '../deviceState';

export const DEVICE_LOCALES: DeviceLocale[] = [
  DEFAULT_DEVICE_STATE.deviceLocale,
  { locale: 'en-US', currency: 'USD', timezone: 'America/New_York', uses24HourClock: false },
  { locale: 'en-AU', currency: 'AUD', timezone: 'Australia/Sydney', uses24HourClock: false },
  { locale: 'de-DE', currency: 'EUR', timezone: 'Europe/Berlin', uses24HourClock: true },
  { locale: 'fr-FR', currency: 'EUR', timezone: 'Europe/Paris', uses24HourClock: true },
  { locale: 'ja-JP', currency: 'JPY', timezone: 'Asia/Tokyo', uses24HourClock: true },
  { locale: 'vi-VN', currency: 'VND', timezone: 'Asia/Ho_Chi_Minh', uses24HourClock: true },
  { locale: 'ar-KW', currency: 'KWD', timezone: 'Asia/Kuwait', uses24HourClock: false },
];

export function describeDeviceLocale({ locale, currency }: DeviceLocale): string {
  return `${locale}, ${currency}`;
}
