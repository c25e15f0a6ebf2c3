import type { SourceLine } from '../importResult';
import { joinSourceLines } from '../splitSourceLines';
import { startsInLowerCase } from '../vocabulary/letterCase';

const HYPHENATED_ENDING = /^\p{Ll}{2}-$/u;

/** Joins each pair of lines between which a PDF hyphenated a word. `cleanLine` removes the hyphen. */
export function joinHyphenatedLines(lines: SourceLine[]): SourceLine[] {
  const joinedLines: SourceLine[] = [];
  lines.forEach((line, index) => {
    const previousLine = lines[index - 1];
    const isContinuation =
      previousLine !== undefined &&
      previousLine === joinedLines.at(-1) &&
      HYPHENATED_ENDING.test(previousLine.text.slice(-3)) &&
      startsInLowerCase(line.text);
    if (isContinuation) joinedLines.splice(-1, 1, joinSourceLines(previousLine, [line]));
    else joinedLines.push(line);
  });
  return joinedLines;
}
