const INFORMAL_DECIMAL_MARKS = [
  // "Toast 2. 50": phone keyboards add a space after a period. "Pizza No. 1. 10" is not 1.10.
  /(?<=\S(?<!\bn[or]\.?)[ \t][$£€]?\d\d?)\. (?=\d[059]$)/i,
  // "£9:50"
  /(?<=[$£€]\d\d?):(?=\d\d$)/,
  // "£2-50", but not a range such as "£15-20".
  /(?<=[$£€]1?\d)-(?=(?:00|50|75|95|99)$)/,
  // "4'50 €", as written in Spain, and the British "4·50".
  /(?<=\d)['’´·](?=\d\d(?: ?€)?$)/,
];

/** Replaces an informal decimal mark in the price at the end of `text` with a period. */
export function normalizeDecimalMark(text: string): string {
  return INFORMAL_DECIMAL_MARKS.reduce((result, mark) => result.replace(mark, '.'), text);
}
