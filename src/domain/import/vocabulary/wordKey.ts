const NON_WORD_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/gu;
const ASCII_TEXT = /^[\t -~]*$/;
const LETTER = /\p{L}/u;

/** Returns `text` in lower case, without accents or punctuation, for lookup in a word list. */
export function toWordKey(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // Most text needs no normalization, which is the slowest step of an import.
  if (ASCII_TEXT.test(text)) return lowerCaseText.replace(/[^a-z\d]+/g, ' ').trim();
  return lowerCaseText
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
