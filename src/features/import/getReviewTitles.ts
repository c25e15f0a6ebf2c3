import { countItems, type ImportedPage } from '../../domain/import/importResult';
import { formatPageSummary } from './formatPageSummary';

/** Returns the sheet's title and subtitle for the review of `pages`. */
export function getReviewTitles(pages: ImportedPage[]): { title: string; subtitle?: string } {
  return countItems(pages) === 0
    ? { title: 'No items found' }
    : { title: formatPageSummary(pages), subtitle: 'Have a quick look before they’re added.' };
}
