import type { FallbackFonts } from '../../src/services/FallbackFonts';

/** Paths under `@expo-google-fonts`. */
export const NOTO_FONT_PATHS = {
  arabic: 'noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold.ttf',
  devanagari: 'noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf',
  hebrew: 'noto-sans-hebrew/600SemiBold/NotoSansHebrew_600SemiBold.ttf',
  thai: 'noto-sans-thai/600SemiBold/NotoSansThai_600SemiBold.ttf',
  emoji: 'noto-emoji/600SemiBold/NotoEmoji_600SemiBold.ttf',
  japanese: 'noto-sans-jp/600SemiBold/NotoSansJP_600SemiBold.ttf',
  korean: 'noto-sans-kr/600SemiBold/NotoSansKR_600SemiBold.ttf',
  chinese: 'noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf',
};

export type NotoFontName = keyof typeof NOTO_FONT_PATHS;

/** The characters that call for each font, in fallback order. */
const COVERAGE: [NotoFontName, RegExp][] = [
  ['arabic', /[\u0600-\u06FF\u0750-\u077F\u08A0-\u08FF\uFB50-\uFDFF\uFE70-\uFEFC]/],
  ['devanagari', /\p{Script=Devanagari}|[\u0964\u0965]/u],
  ['hebrew', /\p{Script=Hebrew}|₪/u],
  ['thai', /\p{Script=Thai}|฿/u],
  ['emoji', /(?![©®™])\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20E3/u],
  // The Japanese font also supplies arrows, stars, enclosed digits and full-width punctuation.
  ['japanese', /\p{Script=Han}|[\u2190-\u2BFF\u3000-\u33FF\uFF00-\uFFEF]/u],
  ['korean', /\p{Script=Hangul}/u],
  ['chinese', /\p{Script=Han}/u],
];

/** Every character of the Latin, Greek and Cyrillic blocks is in a bundled font. */
const BEYOND_BUNDLED_FONTS = /[\u0590-\uFFFF]/;

/** Stands in for a phone's system fonts, which CanvasKit lacks. */
export function createNotoFallbackFonts(
  loadBytes: (name: NotoFontName) => Promise<Uint8Array>,
): FallbackFonts {
  return {
    listFonts(text, locale) {
      if (!BEYOND_BUNDLED_FONTS.test(text)) return [];
      const names = COVERAGE.filter(([, pattern]) => pattern.test(text)).map(([name]) => name);
      // Chinese and Japanese share ideographs but draw some of them differently.
      if (locale.startsWith('zh'))
        names.sort((first, second) => Number(first === 'japanese') - Number(second === 'japanese'));
      return names.map(name => ({ family: `noto-${name}`, loadBytes: () => loadBytes(name) }));
    },
  };
}
