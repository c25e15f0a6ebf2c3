import { listWordKeys, toWordKey } from './wordKey';

/** A regular expression alternation of the units that follow a quantity. */
export const UNIT_PATTERN = [
  'ml|cl|dl|ltr?|lit(?:er|re|ro)s?|fl\\.? ?oz|oz|kg|gr?|grams?|lbs?|cm|inch(?:es)?|kcal|cals?',
  'pcs?|pces?|pieces?|pièces?|pezzi|pz|piezas?|uds?|stk|stück|st|szt|ks|biter|pack|pk|dozen',
  'pers|persons?|people|personen|personnes?|personas?|scoops?|kugeln?|boules?|slices?|shots?|courses?',
  'мл|гр?|шт|л',
].join('|');

const QUANTITY = new RegExp(
  `^(?:\\d+(?:[.,/]\\d+)? ?(?:${UNIT_PATTERN}|l|in|for|["”″]|'')\\.?|0[.,]\\d\\d?|½|1/2)$`,
  'i',
);

const MAX_LABEL_LENGTH = 24;
const LAST_TWO_WORDS = /(?:^|[ \t(])([^ \t(]+ [^ \t(]+)$/;
const LAST_WORD = /(?:^|[ \t(])([^ \t(]+)$/;

const SIZE_KEYS = new Set(
  listWordKeys(
    'xs, s, m, l, xl, sm, sml, med, md, lg, lrg, lge, reg, small, medium, large, extra large, regular, big, mini',
    'short, tall, grande, venti, single, double, triple, half, full, whole, quarter, family, kids, x large, jumbo',
    'glass, gl, bottle, btl, carafe, pint, half pint, pitcher, jug, schooner, pot, cup, mug, bowl, can, cone, tub',
    'slice, loaf, each, dozen, half dozen, hot, iced, cold, eat in, dine in, takeaway, take away, lunch, dinner',
    'klein, kl, mittel, groß, gross, gr, normal, glas, flasche, tasse, kännchen, groot, middel, fles',
    'petit, petite, moyen, moyenne, grand, verre, bouteille, pichet, demi, pinte',
    'pequeño, pequeña, chico, chica, mediano, mediana, copa, botella, caña, jarra, tapa, media, media ración, ración',
    'piccola, piccolo, medio, normale, maxi, calice, bicchiere, bottiglia, pequeno, pequena, copo, garrafa, dose, meia dose',
    'liten, lille, mellan, mellem, stor, flaska, flaske, mała, mały, średnia, duża, duży, malé, velké, pieni, iso',
    '小, 中, 大, 並, 大盛, 소, 중, 대',
  ),
);

/** Returns whether `text` names a size or a quantity, such as "Large", "Glass", "250 ml" or "Small 12oz". */
export function isSizeLabel(text: string): boolean {
  if (text === '' || text.length > MAX_LABEL_LENGTH) return false;
  if (SIZE_KEYS.has(toWordKey(text)) || QUANTITY.test(text)) return true;
  const [, word = '', quantity = ''] = /^(\S+) \(?([^()]+)\)?$/.exec(text) ?? [];
  return (
    (QUANTITY.test(quantity) && SIZE_KEYS.has(toWordKey(word))) ||
    (QUANTITY.test(word) && SIZE_KEYS.has(toWordKey(quantity)))
  );
}

/** Splits a size label of one or two words off the end of `text`. The label is empty if there is none. */
export function splitTrailingLabel(text: string): [rest: string, label: string] {
  const ending = text.slice(-MAX_LABEL_LENGTH - 1);
  const candidates = [LAST_TWO_WORDS, LAST_WORD].map(pattern => pattern.exec(ending)?.[1] ?? '');
  const label = candidates.find(candidate => !/^[-–—/|,:]/.test(candidate) && isSizeLabel(candidate)) ?? '';
  return [text.slice(0, text.length - label.length), label.replace(/\)$/, '')];
}
