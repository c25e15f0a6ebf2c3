import { MAX_PAGES_PER_MENU } from '../domain/menu';
import { MAX_ITEMS_PER_PAGE } from '../domain/page';

export const ITEM_LIMIT_TITLE = `A page holds up to ${MAX_ITEMS_PER_PAGE} items`;
export const PAGE_LIMIT_TITLE = `A menu holds up to ${MAX_PAGES_PER_MENU} pages`;
export const ITEM_LIMIT_MESSAGE = `${ITEM_LIMIT_TITLE}.`;
export const PAGE_LIMIT_MESSAGE = `${PAGE_LIMIT_TITLE}.`;

/** Returns "Keep the name to 40 characters." */
export function formatLengthLimit(noun: string, maxLength: number): string {
  return `Keep the ${noun} to ${maxLength} characters.`;
}
