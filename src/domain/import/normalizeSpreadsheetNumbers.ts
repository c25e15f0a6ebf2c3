/** A larger exponent belongs to a barcode: "5.01E+12". */
const SCIENTIFIC_NOTATION = /(?<![\w.,])\d(?:[.,]\d+)?E[+-]0?[0-5](?!\w)/gi;
/** A floating-point error, as in "4.199999809", or a database's padding, as in "4.5000". */
const EXCESS_DECIMALS = /(?<![\w.,])\d{1,7}[.,]\d\d(?:00+|(?:000|999)\d+)(?![\w.,])/g;

/** Keeps `numberText` if it is not a whole number of cents, so that it is reported and never rounded. */
function formatTwoDecimals(numberText: string): string {
  const value = Number(numberText.replace(',', '.'));
  const roundedText = value.toFixed(2);
  return Math.abs(Number(roundedText) - value) < 1e-5 ? roundedText : numberText;
}

/** Rewrites the amounts that a spreadsheet or a database wrote in its own notation with two decimals. */
export function normalizeSpreadsheetNumbers(text: string): string {
  return text.replace(SCIENTIFIC_NOTATION, formatTwoDecimals).replace(EXCESS_DECIMALS, formatTwoDecimals);
}
