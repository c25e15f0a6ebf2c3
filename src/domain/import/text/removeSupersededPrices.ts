const STRUCK_AMOUNT = /(~~?)[$£€]?\d[\d.,]* ?€?\1/g;
/** An optional old amount, an arrow, and the whole part of the new amount. */
const PRICE_CHANGE = /(?:(?<=\s)([$£€]?\d[\d.,]*(?: ?€)?) ?)?(?<=\S ?)(?:->|=>|→) ?(?=[$£€]?(\d+))/g;
const BARE_INTEGER = /^\d+$/;
const MAX_PRICE_CHANGE_RATIO = 1.5;

/** Returns whether the number before an arrow ends the name, as in "Menu 1 -> 12" but not "Tea 2 -> 2.50". */
function isNameNumber(oldText: string, newText: string): boolean {
  const ratio = Number(newText) / Number(oldText);
  return BARE_INTEGER.test(oldText) && Math.max(ratio, 1 / ratio) > MAX_PRICE_CHANGE_RATIO;
}

/** Removes the prices that are struck through, or that an arrow replaces with another. */
export function removeSupersededPrices(text: string): string {
  return text
    .replace(STRUCK_AMOUNT, '')
    .replace(PRICE_CHANGE, (_, oldText: string = '', newText: string) =>
      isNameNumber(oldText, newText) ? `${oldText} ` : ' ',
    );
}
