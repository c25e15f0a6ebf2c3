import { countItems, type ImportedPage } from '../../domain/import/importResult';
import { formatCount } from '../../ui/wording';

export function formatPageSummary(pages: ImportedPage[]): string {
  return `${formatCount(countItems(pages), 'item')} on ${formatCount(pages.length, 'page')}`;
}
