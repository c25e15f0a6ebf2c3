import { getBoardStrings } from '../domain/boardStrings/getBoardStrings';
import { isPageEmpty } from '../domain/menuDocument';
import { MAX_DESCRIPTION_LENGTH } from '../domain/menuItem';
import { countCodePoints, isWithinLength } from '../domain/text';
import type { BasicItem, BasicPage, BasicPayload } from './basicPayload';
import type { MenuPayload, PayloadItem, PayloadPage } from './menuPayload';

const SEPARATOR = ' · ';
const ELLIPSIS = '…';

/** What a player without the `extendedMenu` capability cannot show. */
export type BasicLimitation = 'timeWindows' | 'portrait' | 'longText';

function joinParts(parts: (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** Returns the item's sizes and tags as text: "Small $3 · Large $4 · Contains nuts". */
function formatSizesAndTags(item: PayloadItem, locale: string): string {
  const sizes = item.sizes.map(size => joinParts([size.label, size.priceText], ' '));
  const tags = item.tags.map(tag => getBoardStrings(locale).tags[tag]);
  return joinParts([...sizes, ...tags], SEPARATOR);
}

function truncateText(text: string, maxLength: number): string {
  if (isWithinLength(text, maxLength)) return text;
  if (maxLength <= ELLIPSIS.length) return '';
  const codePoints = Array.from(text).slice(0, maxLength - ELLIPSIS.length);
  return codePoints.join('').trimEnd() + ELLIPSIS;
}

/** The description is truncated first, because prices and allergens matter more to a customer. */
function buildDescription(item: PayloadItem, locale: string): string {
  const suffix = truncateText(formatSizesAndTags(item, locale), MAX_DESCRIPTION_LENGTH);
  if (suffix === '') return item.description;
  const availableLength = MAX_DESCRIPTION_LENGTH - countCodePoints(suffix) - SEPARATOR.length;
  return joinParts([truncateText(item.description, availableLength), suffix], SEPARATOR);
}

function convertItem(item: PayloadItem, order: number, locale: string): BasicItem {
  const { soldOut, sizes, tags, priceText, ...fields } = item;
  const priceCents = sizes.length > 0 ? null : item.priceCents;
  return { ...fields, order, priceCents, description: buildDescription(item, locale) };
}

function convertPage(page: PayloadPage, order: number, locale: string): BasicPage {
  const { timeWindow, items, ...fields } = page;
  return { ...fields, order, items: items.map((item, index) => convertItem(item, index, locale)) };
}

function removeSoldOutItems(pages: PayloadPage[]): PayloadPage[] {
  return pages
    .map(page => ({ ...page, items: page.items.filter(item => !item.soldOut) }))
    .filter(page => !isPageEmpty(page));
}

/** Returns the basic form of `payload`. It has no pages if the menu holds nothing but sold-out items. */
export function convertToBasicPayload(payload: MenuPayload): BasicPayload {
  const { locale, portraitRotation, menu, ...displayFields } = payload;
  const { orientation, pages, ...menuFields } = menu;
  const basicPages = removeSoldOutItems(pages).map((page, index) => convertPage(page, index, locale));
  return { menu: { ...menuFields, pages: basicPages }, ...displayFields };
}

/** Returns what `convertToBasicPayload` loses of `payload`. */
export function listBasicLimitations({ menu, locale }: MenuPayload): BasicLimitation[] {
  const pages = removeSoldOutItems(menu.pages);
  const isTruncated = (item: PayloadItem): boolean =>
    !isWithinLength(
      joinParts([item.description, formatSizesAndTags(item, locale)], SEPARATOR),
      MAX_DESCRIPTION_LENGTH,
    );

  const limitations: BasicLimitation[] = [];
  if (pages.some(page => page.timeWindow !== null)) limitations.push('timeWindows');
  if (menu.orientation === 'portrait') limitations.push('portrait');
  if (pages.some(page => page.items.some(isTruncated))) limitations.push('longText');
  return limitations;
}
