import type { BoardStrings } from './BoardStrings';
import { ASIAN_STRINGS } from './languages/asianStrings';
import { EASTERN_EUROPEAN_STRINGS } from './languages/easternEuropeanStrings';
import { MIDDLE_EASTERN_STRINGS } from './languages/middleEasternStrings';
import { NORDIC_STRINGS } from './languages/nordicStrings';
import { WESTERN_EUROPEAN_STRINGS } from './languages/westernEuropeanStrings';

/** Keyed by lowercase language tag. */
export const STRINGS_BY_LANGUAGE: Record<string, BoardStrings> = {
  ...WESTERN_EUROPEAN_STRINGS,
  ...NORDIC_STRINGS,
  ...EASTERN_EUROPEAN_STRINGS,
  ...ASIAN_STRINGS,
  ...MIDDLE_EASTERN_STRINGS,
};

/** Android reports the withdrawn codes `in` and `iw`. */
const LANGUAGE_ALIASES: Record<string, string> = { in: 'id', iw: 'he', nn: 'nb', no: 'nb' };

const TRADITIONAL_CHINESE_LOCALE = /^zh-(hant|tw|hk|mo)\b/i;

function getLanguage(locale: string): string {
  if (TRADITIONAL_CHINESE_LOCALE.test(locale)) return 'zh-hant';
  const [language = ''] = locale.toLowerCase().split('-');
  return LANGUAGE_ALIASES[language] ?? language;
}

export function hasBoardStrings(locale: string): boolean {
  return getLanguage(locale) in STRINGS_BY_LANGUAGE;
}

/** Returns the strings for `locale`, with English as the fallback. */
export function getBoardStrings(locale: string): BoardStrings {
  return STRINGS_BY_LANGUAGE[getLanguage(locale)] ?? WESTERN_EUROPEAN_STRINGS.en;
}
