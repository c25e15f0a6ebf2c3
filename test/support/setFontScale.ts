import { Dimensions } from 'react-native';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3 };

/** Sets the system text size of a phone-sized window. Call it before rendering. */
export function setFontScale(fontScale) {
  Dimensions.set({ window: { ...PHONE_WINDOW, fontScale } });
}
