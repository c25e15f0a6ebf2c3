import type { BoardWords } from './BoardWords';

const ENGLISH: BoardWords = {
  soldOut: 'Sold out',
  closed: 'Closed',
  openAgain: 'Open again',
  tags: {
    vegetarian: 'Vegetarian',
    vegan: 'Vegan',
    glutenFree: 'Gluten free',
    dairyFree: 'Dairy free',
    nuts: 'Contains nuts',
    spicy: 'Spicy',
  },
};

const WORDS_BY_LANGUAGE: Record<string, BoardWords> = { en: ENGLISH };

/** Returns the words for `locale`, with English as the fallback. */
export function getBoardWords(locale: string): BoardWords {
  return WORDS_BY_LANGUAGE[locale.split('-')[0] ?? ''] ?? ENGLISH;
}
