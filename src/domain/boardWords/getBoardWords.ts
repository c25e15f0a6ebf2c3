import type { BoardWords } from './BoardWords';
import { ASIAN_WORDS } from './languages/asianWords';
import { EASTERN_EUROPEAN_WORDS } from './languages/easternEuropeanWords';
import { MIDDLE_EASTERN_WORDS } from './languages/middleEasternWords';
import { NORDIC_WORDS } from './languages/nordicWords';
import { WESTERN_EUROPEAN_WORDS } from './languages/westernEuropeanWords';

/** Keyed by lowercase language tag. */
export const WORDS_BY_LANGUAGE: Record<string, BoardWords> = {
  ...WESTERN_EUROPEAN_WORDS,
  ...NORDIC_WORDS,
  ...EASTERN_EUROPEAN_WORDS,
  ...ASIAN_WORDS,
  ...MIDDLE_EASTERN_WORDS,
};

/** Android reports the withdrawn codes `in` and `iw`. */
const LANGUAGE_ALIASES: Record<string, string> = { in: 'id', iw: 'he', nn: 'nb', no: 'nb' };

const TRADITIONAL_CHINESE_LOCALE = /^zh-(hant|tw|hk|mo)\b/i;

function getLanguage(locale: string): string {
  if (TRADITIONAL_CHINESE_LOCALE.test(locale)) return 'zh-hant';
  const [language = ''] = locale.toLowerCase().split('-');
  return LANGUAGE_ALIASES[language] ?? language;
}

export function hasBoardWords(locale: string): boolean {
  return getLanguage(locale) in WORDS_BY_LANGUAGE;
}

/** Returns the words for `locale`, with English as the fallback. */
export function getBoardWords(locale: string): BoardWords {
  return WORDS_BY_LANGUAGE[getLanguage(locale)] ?? WESTERN_EUROPEAN_WORDS.en;
}
