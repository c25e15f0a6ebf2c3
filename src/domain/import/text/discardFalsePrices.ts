import { getMedian, getShare } from '../statistics';
import { startsInLowerCase } from '../vocabulary/letterCase';
import { getAmountCents } from './findAmounts';
import { isStandalonePrice, listLinePrices, type TextLine } from './textLine';

const OUTLIER_RATIO = 10;
const SIZE_HEADER_LOOKAHEAD = 6;
const MIN_OWN_LINE_SHARE = 0.5;
const LONG_FINAL_NUMBER = /(?:^|[^\t$£€¥] )\d{4,}$/;
const FINAL_INTEGER = /[^\t$£€¥:–-] \d+$/;
/** An extra that is offered before the line's first number. */
const ADD_ON = /^(?:\+|(?:add|extra|with|mit|avec|con) |[^\d]*[.,;] [Aa]dd )/;
const PRICE_IN_SENTENCE = /\b(?:for|only|just|over|under|of|save|für|pour|por) [$£€]?\d[\d.,]* ?€? [a-z]/;

/** "Since 1998": a year, a postal code or a phone number, unless the other prices are as large. */
function isOutlier(line: TextLine, medianCents: number): boolean {
  return (
    LONG_FINAL_NUMBER.test(line.text) &&
    listLinePrices(line).every(
      price => !price.result.isValid || getAmountCents(price) > medianCents * OUTLIER_RATIO,
    )
  );
}

/** "Chicken 65", which is a name if its price is on a line of its own. */
function hasTrailingInteger(line: TextLine): boolean {
  return line.kind === 'item' && listLinePrices(line).length === 1 && FINAL_INTEGER.test(line.text);
}

/** "add bacon 2", below "Burger 12". In a text in lower case, only "+" marks an extra. */
function isAddOn(line: TextLine, previousLine: TextLine | undefined): boolean {
  if (previousLine === undefined || !ADD_ON.test(line.text)) return false;
  return line.text.startsWith('+') || !startsInLowerCase(previousLine.text);
}

/** "Maki (6 pieces / 6 biter)" is a name or a heading, unless items with several prices follow. */
function isFalseSizeHeader(line: TextLine, linesBelow: TextLine[]): boolean {
  return (
    line.kind === 'sizeHeader' &&
    line.text.endsWith(')') &&
    !linesBelow.some(lineBelow => lineBelow.kind === 'item' && listLinePrices(lineBelow).length > 1)
  );
}

/** Turns back into text the lines whose number is not an item's price, judging by the lines around them. */
export function discardFalsePrices(lines: TextLine[]): TextLine[] {
  const pricedLines = lines.filter(line => line.entries.length > 0);
  const medianCents = getMedian(pricedLines.flatMap(listLinePrices).map(getAmountCents));
  const hasPricesOnOwnLines = getShare(pricedLines, isStandalonePrice) >= MIN_OWN_LINE_SHARE;

  return lines.map((line, index) => {
    if (isFalseSizeHeader(line, lines.slice(index + 1, index + 1 + SIZE_HEADER_LOOKAHEAD)))
      return { ...line, kind: 'text', sizeHeader: null };
    if (line.entries.length === 0) return line;
    const isName = hasTrailingInteger(line) && (hasPricesOnOwnLines || isStandalonePrice(lines[index + 1]));
    if (isName || isAddOn(line, lines[index - 1])) return { ...line, kind: 'text', entries: [] };
    const isNotice = isOutlier(line, medianCents) || PRICE_IN_SENTENCE.test(line.text);
    return isNotice ? { ...line, kind: 'notice', entries: [] } : line;
  });
}
