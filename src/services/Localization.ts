export interface DeviceLocale {
  /** A BCP 47 language tag. */
  locale: string;
  /** An ISO 4217 code. */
  currency: string;
  /** An IANA zone name. */
  timezone: string;
  is24HourClock: boolean;
}

export interface Localization {
  /** The result can change while the app is in the background. */
  getDeviceLocale(): DeviceLocale;
}
