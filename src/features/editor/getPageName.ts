import type { Page } from '../../domain/page';

export function getPageName({ title, order }: Pick<Page, 'title' | 'order'>): string {
  return title || `Page ${order + 1}`;
}
