import type { SourceLine } from './importResult';

export interface TextRange {
  start: number;
  end: number;
}

/** Returns the UTF-16 offsets of `line` in `text`, whose line terminators must be LF. */
export function findLineRange(text: string, line: SourceLine): TextRange {
  const start = text
    .split('\n', line.lineNumber - 1)
    .reduce((offset, lineText) => offset + lineText.length + 1, 0);
  return { start, end: start + line.text.length };
}
