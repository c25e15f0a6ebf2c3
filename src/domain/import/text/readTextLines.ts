import type { PriceFormat } from '../../priceFormat';
import type { SourceLine } from '../importResult';
import { extractMarkers } from '../vocabulary/extractMarkers';
import { classifyLineText, type LineContent } from './classifyLineText';
import { cleanLine } from './cleanLine';
import { isNotice } from './isNotice';
import type { TextLine } from './textLine';
import { isExplicitHeading } from './lineHeuristics';

/** A longer line is not analyzed. This bounds the work on each line, so the total is linear in the input. */
export const MAX_LINE_LENGTH = 600;

const CONTENT = /[\p{L}\p{N}]/u;
const UNDERLINE = /^\s*(?:={3,}|-{3,}|~{3,})\s*$/;
const NOTICE: LineContent = { kind: 'notice', entries: [], sizeHeader: null };

export function isMarkdownTableRule(text: string): boolean {
  return /^[\s:|-]+$/.test(text) && text.includes('|') && text.includes('--');
}

/** Returns null for a line without a letter or digit. */
function readLine(
  source: SourceLine,
  isAfterBlankLine: boolean,
  columnCount: number,
  priceFormat: PriceFormat,
): TextLine | null {
  if (!CONTENT.test(source.text)) return null;
  const isTooLong = source.text.length > MAX_LINE_LENGTH;
  const { text: cleanText, hasListMarker, hasHeadingMarkup } = cleanLine(isTooLong ? '' : source.text);
  if (!isTooLong && !CONTENT.test(cleanText)) return null;

  const { text, tags, soldOut } = extractMarkers(cleanText);
  const { kind, entries, sizeHeader } =
    isTooLong || isNotice(cleanText) ? NOTICE : classifyLineText(text, columnCount, priceFormat);
  const indentWidth = source.text.length - source.text.trimStart().length;
  return {
    kind,
    text,
    entries,
    sizeHeader,
    tags,
    soldOut,
    hasListMarker,
    hasHeadingMarkup,
    indentWidth,
    isAfterBlankLine,
    source,
  };
}

/** Splits "Coffee: Latte 4, Mocha 5" into a heading and a line of items. */
function splitInlineHeading(line: TextLine): TextLine[] {
  const [firstEntry, ...otherEntries] = line.entries;
  const [, title, name = ''] = /^([^:]+): (.+)$/.exec(firstEntry?.text ?? '') ?? [];
  if (!firstEntry || otherEntries.length === 0 || title === undefined) return [line];
  return [
    { ...line, kind: 'text', text: title, entries: [], hasHeadingMarkup: true },
    { ...line, entries: [{ ...firstEntry, text: name }, ...otherEntries], isAfterBlankLine: false },
  ];
}

/** Applies what a rule on the next line says: the line is a heading, or the header of a Markdown table. */
function applyRuleBelow(line: TextLine, nextText: string): TextLine[] {
  if (isMarkdownTableRule(nextText)) {
    if (line.sizeHeader) return [{ ...line, sizeHeader: { ...line.sizeHeader, title: '' } }];
    if (line.kind === 'text') return [];
  }
  return [line.isAfterBlankLine && UNDERLINE.test(nextText) ? { ...line, hasHeadingMarkup: true } : line];
}

/** Classifies each line by its own content. Blank lines, rules and Markdown table headers are left out. */
export function readTextLines(sourceLines: SourceLine[], priceFormat: PriceFormat): TextLine[] {
  let isAfterBlankLine = true;
  let columnCount = 0;
  return sourceLines.flatMap((source, index) => {
    const line = readLine(source, isAfterBlankLine, columnCount, priceFormat);
    isAfterBlankLine = line === null;
    if (line === null) return [];

    if (line.sizeHeader) columnCount = line.sizeHeader.labels.length;
    if (line.kind === 'text' && isExplicitHeading(line)) columnCount = 0;
    return applyRuleBelow(line, sourceLines[index + 1]?.text ?? '').flatMap(splitInlineHeading);
  });
}
