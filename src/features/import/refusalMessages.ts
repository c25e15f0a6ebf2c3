import type { FileRefusal } from '../../domain/import/decodeImportFile';

export type ImportRefusal = FileRefusal | 'unreadable' | 'noItems' | 'emptyClipboard';

export const REFUSAL_MESSAGES: Record<ImportRefusal, string> = {
  tooLarge: 'That’s more than 2 MB, which is too large to import. Save only the menu’s rows and try again.',
  workbook:
    'That file is a workbook or a document. Save it as CSV, or copy its cells or text and paste them here.',
  pdf: 'That file is a PDF. Open it, copy the menu’s text and paste it here.',
  richText: 'That file is formatted text. Open it, copy the menu’s text and paste it here.',
  picture: 'That file is a picture. Copy the text from it in your photos app and paste it here.',
  undecodable:
    'That file isn’t UTF-8 text. Save it again as “CSV UTF-8”, or copy its text and paste it here.',
  unreadable: 'That file couldn’t be opened. Save a copy on this phone and choose it again.',
  noItems: 'No items were found. Write one item on each line, such as “Flat white 3.50”.',
  emptyClipboard: 'There’s nothing to paste. Copy your menu’s text first.',
};
