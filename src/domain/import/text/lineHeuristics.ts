import { MAX_PAGE_TITLE_LENGTH } from '../../page';
import { isUpperCase, startsInLowerCase } from '../vocabulary/letterCase';
import { isSectionTitle } from '../vocabulary/sectionTitles';
import { hasLetter } from '../vocabulary/wordKey';
import type { TextLine } from './textLine';

const MAX_TITLE_WORD_COUNT = 5;
const MAX_NAME_WORD_COUNT = 7;
const DESCRIPTION_START = /^(?:[(+]|(?:with|served|mit|avec|con|com|met|med) )/i;

/** Words in parentheses, such as a translation or a quantity, do not count. */
function countWords(text: string): number {
  return text.replace(/ \([^()]*\)/g, '').split(' ').length;
}

/** Returns whether `text` reads as a list of ingredients or a sentence, and not as a name. */
export function isDescriptionLike(text: string): boolean {
  return (
    text === '' ||
    startsInLowerCase(text) ||
    DESCRIPTION_START.test(text) ||
    /[,、，]\D|[.!。]$/.test(text) ||
    countWords(text) > MAX_NAME_WORD_COUNT
  );
}

export function isTitleLike(text: string): boolean {
  return (
    hasLetter(text) &&
    text.length <= MAX_PAGE_TITLE_LENGTH &&
    countWords(text) <= MAX_TITLE_WORD_COUNT &&
    !isDescriptionLike(text)
  );
}

/** Returns whether the line's own form makes it a heading, whatever surrounds it. */
export function isExplicitHeading({ text, hasHeadingMarkup, tags }: TextLine): boolean {
  if (hasHeadingMarkup || isSectionTitle(text)) return hasLetter(text);
  return tags.length === 0 && isUpperCase(text) && !isDescriptionLike(text);
}
