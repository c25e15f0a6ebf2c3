import { parseMenuImport } from '../../src/domain/import/parseMenuImport';

/** `format` is a locale and a currency, such as "de-DE EUR". */
export function importLines(lines, format = 'en-GB GBP', roleOverrides = {}) {
  const [locale, currency] = format.split(' ');
  return parseMenuImport([lines].flat().join('\n'), { locale, currency }, roleOverrides);
}

function summarizeItem({ name, description, priceCents, sizes, tags, soldOut }) {
  const prices = sizes.length > 0 ? sizes : [{ label: '', priceCents }];
  const priceText = prices.map(price => `${price.label} ${price.priceCents}`.trim()).join(', ');
  return [name, description, priceText, ...tags, soldOut && 'soldOut'].filter(Boolean).join(' | ');
}

/** Returns "# title" for each titled page and "name | description | prices in cents | tags" for each item. */
export function summarizePages({ pages }) {
  return pages.flatMap(page => [
    ...(page.title ? [`# ${page.title}`] : []),
    ...page.items.map(summarizeItem),
  ]);
}

/** Returns "lineNumber reason" for each skipped line. */
export function summarizeSkippedLines({ skippedLines }) {
  return skippedLines.map(line => `${line.lineNumber} ${line.reason}`);
}
