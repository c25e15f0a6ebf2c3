import { normalizeText } from '../../text';
import { normalizeSpreadsheetNumbers } from '../normalizeSpreadsheetNumbers';
import { stripEmphasis, stripHtml } from '../stripMarkup';
import { normalizeDecimalMark } from './normalizeDecimalMark';
import { removeSupersededPrices } from './removeSupersededPrices';
import { SIZE_PLACEHOLDER } from './selectColumnLabels';

export interface CleanLine {
  /** Plain text in which a tab separates fields. */
  text: string;
  hasListMarker: boolean;
  hasHeadingMarkup: boolean;
}

/** The date, time and sender before a message copied from WhatsApp, on iOS and on Android. */
const CHAT_PREFIX =
  /^(?:\[[\d/.,: APMapm-]{9,26}\]|[\d/.]{6,10},? \d\d?:\d\d(?: [APap][Mm])? -) [^:]{1,30}: /;
/** The slash of "3/$10", which means three for $10. */
const MULTIBUY_SLASH = /(?<= \d\d?)\/(?=\$\d)/g;
const MARKDOWN_HEADING = /^#{1,6}(?![#\d])\s*/;
const DECORATED_HEADING =
  /^(?:[-=~_*—–★☆◆■•·]+ ?|[[【])([^-=~_*—–★☆◆■•·[【].*?)(?: ?[-=~_—–★☆◆■•·]+| \*+|\*{3,}|[\]】])$/;
const WHOLE_LINE_EMPHASIS = /^(?:\*\*[^*]+\*\*|\*[^*a-z,][^*,]*\*)$/;
/** The end of a bold name that a description follows directly. */
const BOLD_NAME_END = /(?<=^\W*\*\*[^*]{2,}[^*\d.]\*\*) (?=[A-Za-zÀ-ÿ*_])/;
const BULLET = /^(?:[-–—*>][ \t]|-(?=[A-Za-z])|[•·◦▪▫●○■□◆◇►▶➤→✓✔☐☑★☆・\uF0B7]\uFE0F?)[ \t]*/;
/** "1.", "12a)" and "N3.", but not the start of "1.5 l". */
const ITEM_CODE = /^\(?[A-Z]{0,2}\d{1,3}[a-z]?[.)](?![\d-])\s*(?=\S)/;
/** "12 - " and "12" before a tab, when a price follows. */
const SEPARATED_ITEM_CODE = /^[A-Z]{0,2}\d{1,3}[a-z]?(?: ?[-–:] |\t)(?=\D+\d)/;
/** "#5", "23a" and "a)". */
const OTHER_ITEM_CODE = /^(?:#\d{1,3}[.:]?|\d{1,3}[a-e](?= [A-Z])|[a-z]\))\s+/;
const FIELD_SEPARATOR = /\||(?: ?[.·_・]){3,}|\.\.|…+|-{2,}| {3,}|(?<=\d) {2}(?=\d)|\u3000/g;

function normalizeSeparators(text: string): string {
  return text
    .replace(FIELD_SEPARATOR, '\t')
    .split('\t')
    .map(field => normalizeText(field).replace(/ {2,}/g, ' '))
    .filter((field, index) => field !== '' && (index === 0 || !SIZE_PLACEHOLDER.test(field)))
    .join('\t');
}

/** Removes markup, bullets and numbering, and turns dot leaders, pipes and wide gaps into tabs. */
export function cleanLine(lineText: string): CleanLine {
  const messageText = stripHtml(lineText, '\t')
    .replace(/[\u00a0\u2000-\u200a\u202f]/g, ' ')
    .replace(/[\u200b\u200e\u2060\ufeff]/g, '')
    .replace('-\n', '')
    .replace(CHAT_PREFIX, '');
  const markedText = removeSupersededPrices(messageText).replace(MULTIBUY_SLASH, ' for ').trim();
  const plainText = stripEmphasis(markedText.replace(MARKDOWN_HEADING, '').replace(BOLD_NAME_END, '\t'));
  const decoratedTitle = /\d/.test(plainText) ? undefined : DECORATED_HEADING.exec(plainText)?.[1];
  const listText = normalizeSeparators(decoratedTitle ?? plainText);
  const text = [BULLET, ITEM_CODE, SEPARATED_ITEM_CODE, OTHER_ITEM_CODE].reduce(
    (rest, marker) => rest.replace(marker, ''),
    listText,
  );
  return {
    text: normalizeDecimalMark(normalizeSpreadsheetNumbers(text.replace(/ ?[:：]$/, ''))),
    hasListMarker: text !== listText,
    hasHeadingMarkup:
      MARKDOWN_HEADING.test(markedText) ||
      WHOLE_LINE_EMPHASIS.test(markedText) ||
      decoratedTitle !== undefined ||
      /[:：]$/.test(text),
  };
}
