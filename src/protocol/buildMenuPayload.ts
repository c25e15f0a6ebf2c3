import { formatPrice } from '../domain/formatPrice';
import { isPageEmpty, type MenuDocument, type PageDocument } from '../domain/menuDocument';
import type { PriceFormat } from '../domain/priceFormat';
import type { DisplaySettings } from '../domain/screen';
import type { MenuPayload, PayloadPage } from './menuPayload';

function addPriceText<Priced extends { priceCents: number | null }>(
  priced: Priced,
  priceFormat: PriceFormat,
): Priced & { priceText: string | null } {
  return {
    ...priced,
    priceText: priced.priceCents === null ? null : formatPrice(priced.priceCents, priceFormat),
  };
}

export function buildPayloadPage(page: PageDocument, priceFormat: PriceFormat): PayloadPage {
  const items = page.items.map(item => ({
    ...addPriceText(item, priceFormat),
    sizes: item.sizes.map(size => addPriceText(size, priceFormat)),
  }));
  return { ...page, items };
}

export function buildDisplayFields(
  settings: DisplaySettings,
): Pick<MenuPayload, 'schedule' | 'timezone' | 'closedMode' | 'portraitRotation'> {
  const { schedule, closedMode, portraitRotation } = settings;
  return { schedule: schedule.days, timezone: schedule.timezone, closedMode, portraitRotation };
}

/** Builds the extended payload. The phone formats the prices, so every TV shows the same characters. */
export function buildMenuPayload(
  menu: MenuDocument,
  priceFormat: PriceFormat,
  settings: DisplaySettings,
): MenuPayload {
  const pages = menu.pages
    .filter(page => !isPageEmpty(page))
    .map(page => buildPayloadPage(page, priceFormat));
  return { menu: { ...menu, pages }, locale: priceFormat.locale, ...buildDisplayFields(settings) };
}
