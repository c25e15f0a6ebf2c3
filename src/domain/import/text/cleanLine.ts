import { normalizeText } from '../../text';
import { stripHtml } from '../stripHtml';

export interface CleanLine {
  /** Plain text in which a tab separates fields. */
  text: string;
  hasListMarker: boolean;
  hasHeadingMarkup: boolean;
}

const MARKDOWN_HEADING = /^#{1,6}(?![#\d])\s*/;
const DECORATED_HEADING =
  /^(?:[-=~_*—–★☆◆■•·]+ ?|[[【])([^-=~_*—–★☆◆■•·[【].*?)(?: ?[-=~_—–★☆◆■•·]+| \*+|\*{3,}|[\]】])$/;
const WHOLE_LINE_EMPHASIS = /^(?:\*\*[^*]+\*\*|\*[^*a-z,][^*,]*\*)$/;
const EMPHASIS = /(?<![\w*])(\*\*|__|\*|_)(?![\s*_])(.+?)(?<![\s*_])\1(?![\w*])/g;
/** The end of a bold name that a description follows directly. */
const BOLD_NAME_END = /(?<=^\W*\*\*[^*]{2,}[^*\d.]\*\*) (?=[A-Za-zÀ-ÿ*_])/;
const BULLET = /^(?:[-–—*>][ \t]|-(?=[A-Za-z])|[•·◦▪▫●○■□◆◇►▶➤→✓✔★☆・\uF0B7]\uFE0F?)[ \t]*/;
/** "1.", "12a)", "N3.", "(4)", "#5" and "a)", but not the start of "1.5 l" or "3.50". */
const NUMBERING =
  /^(?:\(?[A-Z]{0,2}\d{1,3}[a-z]?(?:[.)](?![\d-])|[ \t]?[-–:][ \t](?=\D+\d)|\t(?=\D+\d))|#\d{1,3}[.:]?[ \t]|[a-z]\)[ \t])[ \t]*(?=\S)/;
const FIELD_SEPARATOR = /\t|\||(?: ?[.·_]){3,}|\.\.|…+|-{2,}| {3,}|(?<=\d) {2}(?=\d)|\u3000/;

function normalizeSeparators(text: string): string {
  return text
    .split(FIELD_SEPARATOR)
    .map(field => normalizeText(field).replace(/ {2,}/g, ' '))
    .filter(field => field !== '')
    .join('\t');
}

/** Removes markup, bullets and numbering, and turns dot leaders, pipes and wide gaps into tabs. */
export function cleanLine(lineText: string): CleanLine {
  const markedText = stripHtml(lineText, '\t')
    .replace(/[\u00a0\u2000-\u200a\u202f]/g, ' ')
    .replace(/[\u200b\u2060\ufeff]/g, '')
    .trim();
  const plainText = markedText
    .replace(MARKDOWN_HEADING, '')
    .replace(BOLD_NAME_END, '\t')
    .replace(EMPHASIS, '$2');
  const decoratedTitle = /\d/.test(plainText) ? undefined : DECORATED_HEADING.exec(plainText)?.[1];
  const listText = normalizeSeparators(decoratedTitle ?? plainText);
  const text = listText.replace(BULLET, '').replace(NUMBERING, '');
  return {
    text: text.replace(/ ?[:：]$/, ''),
    hasListMarker: text !== listText,
    hasHeadingMarkup:
      MARKDOWN_HEADING.test(markedText) ||
      WHOLE_LINE_EMPHASIS.test(markedText) ||
      decoratedTitle !== undefined ||
      /[:：]$/.test(text),
  };
}
