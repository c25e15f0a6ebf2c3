import type { DeviceLocale } from '../../src/services/Localization';

/** The stand-in phone's system settings and surroundings. */
export interface DeviceState {
  connectionType: 'wifi' | 'cellular' | 'none';
  isLocalNetworkAllowed: boolean;
  isPhotoAccessAllowed: boolean;
  isStorageFull: boolean;
  isInForeground: boolean;
  deviceLocale: DeviceLocale;
  /** Added to the computer's time. */
  clockOffsetMs: number;
  /** Applies at the next app start. */
  fontScale: number;
  /** The height taken from the app while a text field has focus. 0 shows no keyboard. */
  keyboardHeight: number;
  safeAreaInsets: { top: number; bottom: number };
}

export const DEVICE_STATE_KEY = 'menu-board.device';

export const DEFAULT_DEVICE_STATE: DeviceState = {
  connectionType: 'wifi',
  isLocalNetworkAllowed: true,
  isPhotoAccessAllowed: true,
  isStorageFull: false,
  isInForeground: true,
  deviceLocale: { locale: 'en-GB', currency: 'GBP', timezone: 'Europe/London', is24HourClock: false },
  clockOffsetMs: 0,
  fontScale: 1,
  keyboardHeight: 0,
  safeAreaInsets: { top: 0, bottom: 0 },
};
