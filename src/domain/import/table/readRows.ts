import Papa from 'papaparse';
import { unescapeFormula } from '../../export/menuCsvFormat';
import { normalizeText } from '../../text';
import type { SourceLine } from '../importResult';
import { joinSourceLines } from '../splitSourceLines';
import type { TableRow } from './table';

interface RawRow {
  cells: string[];
  source: SourceLine;
}

/** Cells past this count are not read, which bounds the work on each row. */
const MAX_COLUMN_COUNT = 256;

/** Reads one line alone. If its quotation marks do not pair up, they are part of the text. */
function readSingleLine(source: SourceLine, delimiter: string): RawRow {
  const { data, errors } = Papa.parse<string[]>(source.text, { delimiter, newline: '\n' });
  return { cells: errors.length === 0 ? (data[0] ?? []) : source.text.split(delimiter), source };
}

function readRawRows(lines: SourceLine[], delimiter: string): RawRow[] {
  const text = lines.map(line => line.text).join('\n');
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const malformedRowIndexes = new Set(errors.map(error => error.row));
  let lineIndex = 0;
  return data.flatMap((cells, rowIndex) => {
    const rowLines = lines.slice(lineIndex, lineIndex + cells.join('').split('\n').length);
    lineIndex += rowLines.length;
    // A stray quotation mark makes one cell of all the lines up to the next mark.
    if (malformedRowIndexes.has(rowIndex)) return rowLines.map(line => readSingleLine(line, delimiter));
    const [firstLine, ...otherLines] = rowLines;
    return firstLine ? [{ cells, source: joinSourceLines(firstLine, otherLines) }] : [];
  });
}

/** Splits `lines` into rows of trimmed cells. Empty rows and rules such as "---|---" are left out. */
export function readRows(lines: SourceLine[], delimiter: string): TableRow[] {
  const rows: TableRow[] = [];
  let isAfterEmptyRow = false;
  for (const { cells: rawCells, source } of readRawRows(lines, delimiter)) {
    const cells = rawCells.slice(0, MAX_COLUMN_COUNT).map(cell => unescapeFormula(normalizeText(cell)));
    const isEmpty = cells.every(cell => /^[-:=]*$/.test(cell));
    if (!isEmpty) rows.push({ cells, source, isAfterEmptyRow });
    isAfterEmptyRow = isEmpty;
  }
  return rows;
}
