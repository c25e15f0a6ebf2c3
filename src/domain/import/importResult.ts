import type { ItemFields } from '../menuItem';
import type { ImportColumn } from './table/importColumn';

export interface SourceLine {
  /** Counts from 1. For an item or a table row that spans lines, the number of its first line. */
  lineNumber: number;
  text: string;
  /** Set for a table row with a name, which is easier to recognize than the row's text. */
  itemName?: string;
}

export type SkipReason =
  // The whole line is left out.
  | 'notUnderstood'
  | 'extraCells'
  | 'nameTooLong'
  | 'emptyHeading'
  | 'aboveHeader'
  | 'unknownHeader'
  | 'archived'
  | 'draft'
  | 'modifier'
  | 'unavailable'
  // This line and all later ones are left out.
  | 'tooManyLines'
  // The item or page is imported without the part that the reason names.
  | 'ambiguousPrice'
  | 'invalidPrice'
  | 'tooManySizes'
  | 'descriptionTooLong'
  | 'titleTooLong'
  | 'unknownTag'
  // The line is imported, but its price or size could be wrong.
  | 'unusualPrice'
  | 'extraAmount'
  | 'unknownSize'
  // The line is imported as a heading or a description, but it could be an item.
  | 'mistypedPrice'
  | 'ambiguousDescription';

export interface SkippedLine extends SourceLine {
  reason: SkipReason;
}

export type ImportedItem = Omit<ItemFields, 'imageId' | 'fullScreen'>;

export interface ImportedPage {
  title: string;
  items: ImportedItem[];
}

export interface ImportResult {
  /** Every page is within the item and text limits. The page count is not limited. */
  pages: ImportedPage[];
  /** In line order. */
  skippedLines: SkippedLine[];
  /** Null when the input was read as free text. */
  columns: ImportColumn[] | null;
}

export function countItems(pages: ImportedPage[]): number {
  return pages.reduce((itemCount, page) => itemCount + page.items.length, 0);
}
