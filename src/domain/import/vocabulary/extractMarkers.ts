import type { DietaryTag } from '../../menuItem';
import { parseTagList } from './dietaryTags';

export interface MarkedText {
  /** The text without its markers. */
  text: string;
  tags: DietaryTag[];
  soldOut: boolean;
}

const BRACKETED_TEXT = / ?[([]([^()[\]]{1,60})[)\]]/g;
/** Codes without brackets, at the end or before a price. A lone "V" counts only after a price: "Henry V". */
const BARE_CODES =
  /(?:[ \t](?:VG|VE|GF|DF|V(?=[,/ ] ?(?:VG|GF|DF))|(?<=\d[ \t])V)(?:[,/](?:VG|VE|GF|DF|V))*,?){1,4}(?=$|\t| [$£€\d]| [A-Z]{2,3}$)/g;
const CHILLI_EMOJI = / ?(?:\uD83C\uDF36\uFE0F?)+/g;
const SOLD_OUT = / ?[([]?\b(?:sold out|ausverkauft|épuisé|agotado|esaurito|uitverkocht)[)\]]?/i;

/** Moves dietary markers such as "(V)", "[vegan, GF]" or a chilli emoji, and "sold out", out of `text`. */
export function extractMarkers(text: string): MarkedText {
  const tags: DietaryTag[] = [];
  const extractTags = (marker: string, list: string): string => {
    const listedTags = parseTagList(list);
    const knownTags = listedTags.filter(tag => tag !== undefined);
    if (knownTags.length === 0 || knownTags.length < listedTags.length) return marker;
    tags.push(...knownTags);
    return '';
  };
  const remainingText = text
    .replace(BRACKETED_TEXT, extractTags)
    .replace(BARE_CODES, codes => extractTags(codes, codes))
    .replace(CHILLI_EMOJI, emoji => extractTags(emoji, 'spicy'))
    .replace(SOLD_OUT, '');
  return { text: remainingText.trim(), tags, soldOut: SOLD_OUT.test(text) };
}
