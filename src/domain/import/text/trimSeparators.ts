const LEADING_SEPARATORS = /^(?:[\s,;:|/•·*†=)\]–—：、，／]|[-.](?!\w)|(?:or|oder|ou) )+/;
const TRAILING_SEPARATORS = /(?:[\s,;:|•·=@+([–—：、，-]|\s[/.])+$/;

/** Removes the punctuation that separates a field from a price, and parentheses around the whole field. */
export function trimSeparators(text: string): string {
  if (text === '') return text;
  return text
    .replace(LEADING_SEPARATORS, '')
    .replace(TRAILING_SEPARATORS, '')
    .replace(/^[(（]([^()（）]*)[)）]$/, '$1');
}
