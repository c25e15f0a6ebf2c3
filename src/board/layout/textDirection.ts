/** The first letter or directional mark decides the direction of a text. */
const FIRST_STRONG_CHARACTER = /[\p{L}\u200E\u200F]/u;

/** Hebrew, Arabic and their neighboring scripts, their presentation forms, and the right-to-left mark. */
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u200F]/;

export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_CHARACTER.test(FIRST_STRONG_CHARACTER.exec(text)?.[0] ?? '');
}

export function isMostlyRightToLeft(texts: string[]): boolean {
  return texts.filter(isRightToLeft).length > texts.length / 2;
}
