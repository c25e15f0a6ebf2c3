import { listWordKeys, toWordKey } from './wordKey';

const MAX_TITLE_LENGTH = 24;

const SECTION_KEYS = new Set(
  listWordKeys(
    'starters, appetizers, appetisers, small plates, mains, main courses, entrees, sides, desserts, puddings, sweets',
    'breakfast, brunch, lunch, dinner, specials, snacks, extras, kids, kids menu, food, salads, soups, sandwiches',
    'burgers, pizza, pizzas, pasta, tacos, wraps, bowls, cakes, pastries, breads, bakery, drinks, beverages',
    'hot drinks, cold drinks, soft drinks, coffee, coffees, teas, juices, smoothies, beer, beers, wine, wines',
    'red wine, white wine, cocktails, spirits, on tap',
    'vorspeisen, suppen, salate, hauptgerichte, hauptspeisen, beilagen, nachspeisen, getränke, frühstück, kuchen',
    'entrées, plats, salades, fromages, boissons, boissons chaudes, vins, bières, viennoiseries, formules',
    'entrantes, entradas, tapas, raciones, principales, ensaladas, postres, bebidas, bocadillos, carnes, pescados',
    'antipasti, primi, primi piatti, secondi, secondi piatti, contorni, dolci, bevande, pizze, vini',
    'pratos principais, sobremesas, petiscos, voorgerechten, hoofdgerechten, nagerechten, dranken, broodjes',
    'förrätter, varmrätter, efterrätter, drycker, forretter, hovedretter, desserter, drikke',
    'przystawki, zupy, dania główne, desery, napoje, makanan, minuman',
  ),
);

/** Returns whether `text` is a common name of a menu section. */
export function isSectionTitle(text: string): boolean {
  return text.length <= MAX_TITLE_LENGTH && SECTION_KEYS.has(toWordKey(text));
}
