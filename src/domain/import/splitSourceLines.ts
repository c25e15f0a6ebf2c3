import type { SourceLine } from './importResult';

/** Chat apps put this around text that they show in a fixed-width font. */
const CODE_FENCE = /^```\w*$/;

/** Converts every line terminator to LF, the only one that a text field and the line numbers use. */
export function normalizeLineBreaks(text: string): string {
  return text.replace(/^\uFEFF/, '').replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n');
}

export function splitSourceLines(text: string, maxLineCount: number): SourceLine[] {
  return normalizeLineBreaks(text)
    .split('\n', maxLineCount)
    .map((lineText, index) => ({ lineNumber: index + 1, text: CODE_FENCE.test(lineText) ? '' : lineText }));
}

export function joinSourceLines(firstLine: SourceLine, laterLines: SourceLine[]): SourceLine {
  return { ...firstLine, text: laterLines.reduce((text, line) => `${text}\n${line.text}`, firstLine.text) };
}
