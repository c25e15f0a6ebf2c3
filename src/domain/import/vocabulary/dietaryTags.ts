import { DIETARY_TAGS, type DietaryTag } from '../../menuItem';
import { listWordKeys, toWordKey } from './wordKey';

const TAG_PHRASES: Record<DietaryTag, string> = {
  vegetarian: 'v, veg, veggie, vegetarian, vegetarisch, végétarien, végé, vegetariano, vegetariana, vegetar',
  vegan: 'vg, ve, vgn, vegan, végane, vegano, vegana, vegansk, veganistisch, plant based',
  glutenFree:
    'gf, gluten free, glutenfree, glutenfrei, sans gluten, sin gluten, senza glutine, sem glúten, glutenvrij, glutenfri',
  dairyFree: 'df, dairy free, dairyfree, milchfrei, sans lait, sin lácteos, senza latte',
  nuts: 'n, nuts, contains nuts, nüsse, fruits à coque, frutos secos',
  spicy: 'spicy, scharf, épicé, picante, piccante, pittig',
};

const MAX_PHRASE_LENGTH = 24;
const TAG_CODES = /^ ?(?:[a-z]{1,2} ){1,5}[a-z]{1,2} ?$/i;

const TAGS_BY_KEY = new Map(
  DIETARY_TAGS.flatMap(tag => listWordKeys(TAG_PHRASES[tag]).map(key => [key, tag] as const)),
);

export function findDietaryTag(phrase: string): DietaryTag | undefined {
  return phrase.length > MAX_PHRASE_LENGTH ? undefined : TAGS_BY_KEY.get(toWordKey(phrase));
}

/** Reads a list such as "V, GF" or "vegan / gluten free". An unknown entry gives `undefined`. */
export function parseTagList(text: string): (DietaryTag | undefined)[] {
  return text
    .split(/[,;/|&+]/)
    .filter(phrase => phrase.trim() !== '')
    .flatMap(phrase => {
      const tag = findDietaryTag(phrase);
      // "V GF"
      return tag === undefined && TAG_CODES.test(phrase)
        ? phrase.trim().split(' ').map(findDietaryTag)
        : [tag];
    });
}
