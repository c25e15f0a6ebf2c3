/** Writes currency names and plain symbols from Node's CLDR data. Hermes's Intl provides neither. */
import { codes } from 'currency-codes';
import { writeFileSync } from 'node:fs';

const NAMES_PATH = 'src/features/settings/currencyNames.json';
const SYMBOLS_PATH = 'src/domain/currencySymbols.json';

/** ISO 4217 also lists funds, metals and duplicates, in which no menu is priced. */
const UNUSED_CODES = /^(BOV|CHE|CHW|CLF|COU|CUC|MXV|USN|UYI|UYW|VED|X(?!AF|CD|CG|OF|PF)..)$/;

function getCurrencyText(currency: string, currencyDisplay: 'name' | 'narrowSymbol'): string {
  const options = { style: 'currency', currency, currencyDisplay, maximumFractionDigits: 0 } as const;
  const parts = new Intl.NumberFormat('en-GB', options).formatToParts(1);
  return parts.find(part => part.type === 'currency')?.value ?? currency;
}

/** Returns "Australian dollar". Intl.DisplayNames would capitalize every word. */
function getCurrencyName(currency: string): string {
  return getCurrencyText(currency, 'name').replace(/^./, letter => letter.toUpperCase());
}

function writeTable(outputPath: string, entries: (readonly [string, string])[]): void {
  writeFileSync(outputPath, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}

const currencies = codes().filter(code => !UNUSED_CODES.test(code));
const names = currencies.map(currency => [currency, getCurrencyName(currency)] as const);
const symbols = currencies.map(currency => [currency, getCurrencyText(currency, 'narrowSymbol')] as const);

writeTable(
  NAMES_PATH,
  names.sort(([, first], [, second]) => first.localeCompare(second, 'en')),
);
writeTable(
  SYMBOLS_PATH,
  symbols.filter(([currency, symbol]) => symbol !== currency),
);
