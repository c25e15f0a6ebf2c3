function normalizeSearchText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Returns whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const searchedText = normalizeSearchText(text);
  const queryWords = normalizeSearchText(query).split(/\s+/);
  return queryWords.every(word => searchedText.includes(word));
}
