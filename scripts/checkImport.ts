import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { decodeImportFile, MAX_IMPORT_BYTE_COUNT } from '../src/domain/import/decodeImportFile';
import { countItems } from '../src/domain/import/importResult';
import { parseMenuImport } from '../src/domain/import/parseMenuImport';
import { priceFormatSchema } from '../src/domain/priceFormat';
import { REFUSAL_MESSAGES } from '../src/features/import/refusalMessages';

const USAGE = 'Usage: npm run import:check -- FILE --locale LOCALE --currency CURRENCY';

function checkImport(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { locale: { type: 'string' }, currency: { type: 'string' } },
  });
  const [path] = positionals;
  if (path === undefined || positionals.length > 1 || !v.is(priceFormatSchema, values)) {
    throw new Error(
      `${USAGE}\nLOCALE is a BCP 47 tag such as en-GB. CURRENCY is an ISO 4217 code such as GBP.`,
    );
  }
  if (statSync(path).size > MAX_IMPORT_BYTE_COUNT) throw new Error(REFUSAL_MESSAGES.tooLarge);

  const file = decodeImportFile(readFileSync(path));
  if (!file.isValid) throw new Error(REFUSAL_MESSAGES[file.refusal]);
  const { pages, skippedLines } = parseMenuImport(file.text, values);
  if (countItems(pages) === 0 && skippedLines.length === 0) throw new Error(REFUSAL_MESSAGES.noItems);
  console.log(JSON.stringify({ pages, skippedLines }, null, 2));
}

try {
  checkImport();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
