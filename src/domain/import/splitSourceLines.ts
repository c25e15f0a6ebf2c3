import type { SourceLine } from './importResult';

/** Converts every line terminator to LF, the only one that a text field and the line numbers use. */
export function normalizeLineBreaks(text: string): string {
  return text.replace(/^\uFEFF/, '').replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n');
}

export function splitSourceLines(text: string): SourceLine[] {
  return normalizeLineBreaks(text)
    .split('\n')
    .map((lineText, index) => ({ lineNumber: index + 1, text: lineText }));
}

export interface TextRange {
  start: number;
  end: number;
}

/** Returns the UTF-16 offsets of the line `lineNumber` in `text`, whose line terminators must be LF. */
export function findLineRange(text: string, lineNumber: number): TextRange {
  const lines = text.split('\n', lineNumber);
  const end = lines.join('\n').length;
  return { start: end - (lines.at(-1)?.length ?? 0), end };
}
