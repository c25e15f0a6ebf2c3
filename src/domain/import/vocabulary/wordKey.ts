const NON_WORD_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/gu;
const LETTER = /\p{L}/u;

/** Returns `text` in lower case, without accents or punctuation, for lookup in a word list. */
export function toWordKey(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(NON_WORD_CHARACTERS, ' ')
    .trim();
}

/** Returns the keys of the comma-separated phrases in `phraseLists`, in order. */
export function listWordKeys(...phraseLists: string[]): string[] {
  return phraseLists.flatMap(phrases => phrases.split(',')).map(toWordKey);
}

export function hasLetter(text: string): boolean {
  return LETTER.test(text);
}
