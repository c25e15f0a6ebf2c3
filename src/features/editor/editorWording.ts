import { MAX_PAGES_PER_MENU } from '../../domain/menu';
import { MAX_ITEMS_PER_PAGE, type Page } from '../../domain/page';

export const ITEM_LIMIT_MESSAGE = `A page holds up to ${MAX_ITEMS_PER_PAGE} items.`;
export const PAGE_LIMIT_MESSAGE = `A menu holds up to ${MAX_PAGES_PER_MENU} pages.`;

export function getPageName({ title, order }: Pick<Page, 'title' | 'order'>): string {
  return title || `Page ${order + 1}`;
}
