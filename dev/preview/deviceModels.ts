import type { DeviceState } from './deviceState';

export interface DeviceModel extends Pick<DeviceState, 'safeAreaInsets' | 'keyboardHeight'> {
  width: number;
  height: number;
}

export const DEVICE_MODELS = {
  small: {
    width: 320,
    height: 568,
    safeAreaInsets: { top: 20, bottom: 0 },
    keyboardHeight: 216,
  },
  phone: {
    width: 390,
    height: 844,
    safeAreaInsets: { top: 54, bottom: 34 },
    keyboardHeight: 291,
  },
  tablet: {
    width: 820,
    height: 1180,
    safeAreaInsets: { top: 24, bottom: 20 },
    keyboardHeight: 340,
  },
} satisfies Record<string, DeviceModel>;

export type DeviceModelId = keyof typeof DEVICE_MODELS;

export const LARGE_FONT_SCALE = 1.5;
