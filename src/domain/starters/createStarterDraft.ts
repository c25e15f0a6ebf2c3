import type { MenuDraft } from '../createMenuDocument';
import type { ItemDraft } from '../menuItem';
import { BAKERY_MENU } from './bakeryMenu';
import { BAR_MENU } from './barMenu';
import { CAFE_MENU } from './cafeMenu';
import { FOOD_TRUCK_MENU } from './foodTruckMenu';
import { localizePrice } from './localizePrice';
import { PUB_MENU } from './pubMenu';
import { RESTAURANT_MENU } from './restaurantMenu';

export const STARTER_IDS = ['cafe', 'pub', 'bar', 'restaurant', 'foodTruck', 'bakery'] as const;
export type StarterId = (typeof STARTER_IDS)[number];

/** Priced in GBP. */
export const STARTER_MENUS: Record<StarterId, MenuDraft> = {
  cafe: CAFE_MENU,
  pub: PUB_MENU,
  bar: BAR_MENU,
  restaurant: RESTAURANT_MENU,
  foodTruck: FOOD_TRUCK_MENU,
  bakery: BAKERY_MENU,
};

function localizeItem(item: ItemDraft, currency: string): ItemDraft {
  const convertPrice = (priceCents: number | null): number | null =>
    priceCents === null ? null : localizePrice(priceCents, currency);
  return {
    ...item,
    priceCents: convertPrice(item.priceCents ?? null),
    sizes: (item.sizes ?? []).map(size => ({ ...size, priceCents: convertPrice(size.priceCents) })),
  };
}

/** Returns the starter menu with its prices in `currency`. */
export function createStarterDraft(starterId: StarterId, currency: string): MenuDraft {
  const menu = STARTER_MENUS[starterId];
  const pages = menu.pages.map(page => ({
    ...page,
    items: page.items.map(item => localizeItem(item, currency)),
  }));
  return { ...menu, pages };
}
