import { LRUCache } from 'lru-cache';

// Each typed character searches hundreds of texts, and on Hermes `normalize` crosses into platform code.
const normalizedTexts = new LRUCache<string, string>({
  max: 1000,
  memoMethod: text => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase(),
});

/** Returns whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const searchedText = normalizedTexts.memo(text);
  const queryWords = normalizedTexts.memo(query).split(/\s+/);
  return queryWords.every(word => searchedText.includes(word));
}
