import type { DeviceLocale } from '../../../src/services/Localization';
import { DEFAULT_DEVICE_STATE } from '../deviceState';

export const DEVICE_LOCALES: DeviceLocale[] = [
  DEFAULT_DEVICE_STATE.deviceLocale,
  { locale: 'en-US', currency: 'USD', timezone: 'America/New_York', is24HourClock: false },
  { locale: 'en-AU', currency: 'AUD', timezone: 'Australia/Sydney', is24HourClock: false },
  { locale: 'de-DE', currency: 'EUR', timezone: 'Europe/Berlin', is24HourClock: true },
  { locale: 'fr-FR', currency: 'EUR', timezone: 'Europe/Paris', is24HourClock: true },
  { locale: 'ja-JP', currency: 'JPY', timezone: 'Asia/Tokyo', is24HourClock: true },
  { locale: 'vi-VN', currency: 'VND', timezone: 'Asia/Ho_Chi_Minh', is24HourClock: true },
  { locale: 'ar-KW', currency: 'KWD', timezone: 'Asia/Kuwait', is24HourClock: false },
];

export function describeDeviceLocale({ locale, currency }: DeviceLocale): string {
  return `${locale}, ${currency}`;
}
