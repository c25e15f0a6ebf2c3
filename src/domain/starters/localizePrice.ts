import { PRICE_LEVELS } from './priceLevels';

/** Keeps two significant digits, and a half step below a leading 3: 4.80, 14.50, 480, 1,450. */
function getRelativeStepCents(priceCents: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(priceCents));
  return priceCents < 3 * magnitude ? magnitude / 20 : magnitude / 10;
}

/** The smaller a currency's unit, the less its menus use fractions of it. */
function getMinimumStepCents(priceLevel: number): number {
  if (priceLevel >= 5) return 100;
  if (priceLevel >= 2) return 50;
  return priceLevel >= 1 ? 10 : 5;
}

/** Converts a starter's GBP price to a round price in `currency`. An unlisted currency keeps the amount. */
export function localizePrice(gbpPriceCents: number, currency: string): number {
  const priceLevel = PRICE_LEVELS[currency] ?? 1;
  const priceCents = gbpPriceCents * priceLevel;
  const stepCents = Math.max(getRelativeStepCents(priceCents), getMinimumStepCents(priceLevel));
  return Math.round(priceCents / stepCents) * stepCents;
}
