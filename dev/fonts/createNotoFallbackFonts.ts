import type { FallbackFonts } from '../../src/services/FallbackFonts';

/** Paths under `@expo-google-fonts`. */
export const NOTO_FONT_PATHS = {
  arabic: 'noto-sans-arabic/500Medium/NotoSansArabic_500Medium.ttf',
  devanagari: 'noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf',
  hebrew: 'noto-sans-hebrew/500Medium/NotoSansHebrew_500Medium.ttf',
  thai: 'noto-sans-thai/500Medium/NotoSansThai_500Medium.ttf',
  emoji: 'noto-emoji/500Medium/NotoEmoji_500Medium.ttf',
  japanese: 'noto-sans-jp/500Medium/NotoSansJP_500Medium.ttf',
  korean: 'noto-sans-kr/500Medium/NotoSansKR_500Medium.ttf',
  chinese: 'noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf',
};

type NotoFontName = keyof typeof NOTO_FONT_PATHS;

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
const UNBUNDLED_CHARACTER = /[\u0590-\uFFFF]/;

/** Stands in for a phone's system fonts, which CanvasKit lacks. */
export function createNotoFallbackFonts(
  loadBytes: (name: NotoFontName) => Promise<Uint8Array>,
): FallbackFonts {
  return {
    listFonts(text, locale) {
      if (!UNBUNDLED_CHARACTER.test(text)) return [];
      const names = COVERAGE.filter(([, pattern]) => pattern.test(text)).map(([name]) => name);
      // Chinese and Japanese share ideographs but draw some of them differently.
      if (locale.startsWith('zh'))
        names.sort((first, second) => Number(first === 'japanese') - Number(second === 'japanese'));
      return names.map(name => ({ family: `noto-${name}`, loadBytes: () => loadBytes(name) }));
    },
  };
}
