import type { FontSpec } from '../layout/TextMeasurer';

const keysByFont = new WeakMap<FontSpec, number>();
const keysByValue = new Map<string, number>();

/** Returns a short cache key that equal fonts share. Styles declare a few dozen fonts in all. */
export function getFontKey(font: FontSpec): number {
  let key = keysByFont.get(font);
  if (key === undefined) {
    const value = JSON.stringify(font);
    key = keysByValue.get(value) ?? keysByValue.size;
    keysByValue.set(value, key);
    keysByFont.set(font, key);
  }
  return key;
}
