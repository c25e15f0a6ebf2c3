import type { SkTextStyle } from '@shopify/react-native-skia';
import type { FontSpec } from '../layout/TextMeasurer';

/** Every string is shaped at this size, then scaled. Line breaks therefore depend only on the width in em. */
export const REFERENCE_SIZE = 100;

/** Arabic, the Indic scripts, Thai, Lao and Khmer: their letters join or stack above and below the line. */
const COMPLEX_SCRIPT = /[\u0600-\u08FF\u0900-\u0EFF\u1780-\u17FF\uFB50-\uFDFF\uFE70-\uFEFC]/;
const COMPLEX_SCRIPT_LINE_HEIGHT = 1.45;

/** Hangul, kana and ideographs fill the whole em square, so their lines need more space than Latin ones. */
const FULL_HEIGHT_SCRIPT = /[\u3040-\u9FFF\uAC00-\uD7AF]/;
const FULL_HEIGHT_SCRIPT_LINE_HEIGHT = 1.25;

/** Unicode allows a break between any two Hangul syllables. Signs break only between words. */
const HANGUL_WORD_INTERIOR = /[\uAC00-\uD7A3](?=[\uAC00-\uD7A3])/g;
const WORD_JOINER = '\u2060';

function getMinLineHeight(text: string): number {
  if (COMPLEX_SCRIPT.test(text)) return COMPLEX_SCRIPT_LINE_HEIGHT;
  return FULL_HEIGHT_SCRIPT.test(text) ? FULL_HEIGHT_SCRIPT_LINE_HEIGHT : 0;
}

/** Reads the weight from an asset name such as `bitter/800ExtraBold/Bitter_800ExtraBold.ttf`. */
function getFontWeight({ asset }: FontSpec): number {
  return parseInt(asset.slice(asset.indexOf('/') + 1), 10);
}

/** Returns the characters to draw for the owner's `text`. */
export function getDisplayText(text: string, font: FontSpec, locale: string): string {
  // A payload from another sender may hold line feeds, which would force line breaks.
  const line = text.replace(/[\p{Cc}\u2028\u2029]/gu, ' ').replace(HANGUL_WORD_INTERIOR, `$&${WORD_JOINER}`);
  return font.letterCase === 'upper' ? line.toLocaleUpperCase(locale) : line;
}

export function createTextStyle(
  text: string,
  font: FontSpec,
  fontFamilies: string[],
  locale: string,
): SkTextStyle {
  const smallCaps = font.letterCase === 'smallCaps' ? [{ name: 'smcp', value: 1 }] : [];
  return {
    fontFamilies,
    fontSize: REFERENCE_SIZE,
    // Each bundled family has one face. The weight selects a matching face of a system font.
    fontStyle: { weight: getFontWeight(font) },
    fontFeatures: [{ name: 'lnum', value: 1 }, ...smallCaps],
    heightMultiplier: Math.max(font.lineHeight, getMinLineHeight(text)),
    halfLeading: true,
    // Tracking would pull joined letters apart, and would apply to each word joiner too.
    letterSpacing:
      COMPLEX_SCRIPT.test(text) || text.includes(WORD_JOINER) ? 0 : (font.tracking ?? 0) * REFERENCE_SIZE,
    wordSpacing: (font.wordSpacing ?? 0) * REFERENCE_SIZE,
    locale,
  };
}
