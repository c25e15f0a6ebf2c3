import type { PriceFormat } from '../../priceFormat';
import type { SourceLine } from '../importResult';
import { extractMarkers } from '../vocabulary/extractMarkers';
import { cleanLine } from './cleanLine';
import { findPrices } from './findPrices';
import { isNotice } from './isNotice';
import { parseSizeHeader } from './parseSizeHeader';
import { splitPricedLine } from './splitPricedLine';
import type { TextLine } from './textLine';

/** A longer line is not analyzed. This bounds the work on each line, so the total is linear in the input. */
export const MAX_LINE_LENGTH = 600;

const CONTENT = /[\p{L}\p{N}]/u;
const UNDERLINE = /^\s*(?:={3,}|-{3,}|~{3,})\s*$/;
const UNPRICED_ITEM =
  /[ \t(](?:market price|MP|M\.P\.|POA|SQ|ask (?:us|for price)|tagespreis|prix du marché|S\/M)\)?$/;

export function isMarkdownTableRule(text: string): boolean {
  return /^[\s:|-]+$/.test(text) && text.includes('|') && text.includes('--');
}

type LineContent = Pick<TextLine, 'kind' | 'entries' | 'sizeHeader'>;

function classifyText(text: string, priceFormat: PriceFormat): LineContent {
  const prices = findPrices(text, priceFormat);
  if (prices.length > 0) {
    const entries = splitPricedLine(text, prices);
    return { kind: entries[0]?.text === '' ? 'prices' : 'item', entries, sizeHeader: null };
  }
  const sizeHeader = parseSizeHeader(text);
  if (sizeHeader) return { kind: 'sizeHeader', entries: [], sizeHeader };

  const noteIndex = text.replace(/market price/i, 'market price').search(UNPRICED_ITEM);
  if (noteIndex === -1) return { kind: 'text', entries: [], sizeHeader: null };
  const entry = { text: `${text.slice(0, noteIndex)}\t${text.slice(noteIndex)}`, prices: [] };
  return { kind: 'item', entries: [entry], sizeHeader: null };
}

/** Returns null for a line without a letter or digit. */
function readLine(source: SourceLine, isAfterBlankLine: boolean, priceFormat: PriceFormat): TextLine | null {
  const isTooLong = source.text.length > MAX_LINE_LENGTH;
  const line = cleanLine(isTooLong ? '' : source.text);
  if (!CONTENT.test(isTooLong ? source.text : line.text)) return null;

  const markedText = extractMarkers(line.text);
  const content: LineContent =
    isTooLong || isNotice(line.text)
      ? { kind: 'notice', entries: [], sizeHeader: null }
      : classifyText(markedText.text, priceFormat);
  const indentWidth = source.text.length - source.text.trimStart().length;
  return { ...line, ...markedText, ...content, source, indentWidth, isAfterBlankLine };
}

/** Classifies each line by its own content. Blank lines, rules and Markdown table headers are left out. */
export function readTextLines(sourceLines: SourceLine[], priceFormat: PriceFormat): TextLine[] {
  const lines: TextLine[] = [];
  let isAfterBlankLine = true;
  sourceLines.forEach((source, index) => {
    const line = readLine(source, isAfterBlankLine, priceFormat);
    isAfterBlankLine = line === null;
    if (line === null) return;

    const nextText = sourceLines[index + 1]?.text ?? '';
    if (isMarkdownTableRule(nextText)) {
      if (line.sizeHeader) lines.push({ ...line, sizeHeader: { ...line.sizeHeader, title: '' } });
      if (line.kind === 'text' || line.sizeHeader) return;
    }
    const isUnderlined = line.isAfterBlankLine && UNDERLINE.test(nextText);
    lines.push(isUnderlined ? { ...line, hasHeadingMarkup: true } : line);
  });
  return lines;
}
