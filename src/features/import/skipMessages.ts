import type { SkipReason } from '../../domain/import/importResult';
import { MAX_DESCRIPTION_LENGTH, MAX_ITEM_NAME_LENGTH, MAX_SIZE_COUNT } from '../../domain/menuItem';
import { MAX_PAGE_TITLE_LENGTH } from '../../domain/page';

interface SkipMessage {
  /** Follows the number of lines. */
  title: [singular: string, plural: string];
  consequence: string;
  /** False where leaving the line out is normally what the owner wants. */
  isProblem: boolean;
}

function createProblem(singular: string, plural: string, consequence: string): SkipMessage {
  return { title: [singular, plural], consequence, isProblem: true };
}

function createNote(singular: string, plural: string, consequence: string): SkipMessage {
  return { title: [singular, plural], consequence, isProblem: false };
}

/** In the order of the review. */
export const SKIP_MESSAGES: Record<SkipReason, SkipMessage> = {
  tooManyLines: createProblem(
    'file is too long',
    'files are too long',
    'This line and all after it are left out.',
  ),
  notUnderstood: createProblem(
    'line wasn’t understood',
    'lines weren’t understood',
    'Anything you don’t fix is left out.',
  ),
  unusualPrice: createProblem(
    'price looks unusual',
    'prices look unusual',
    'It’s zero or far above the rest. Unless you fix it, it’s added as it is.',
  ),
  extraAmount: createProblem(
    'line has more than one amount',
    'lines have more than one amount',
    'Check its price below, or remove the amounts that don’t apply.',
  ),
  mistypedPrice: createProblem(
    'line may have a mistyped price',
    'lines may have mistyped prices',
    'If it’s an item, write its price like 2.50.',
  ),
  unknownSize: createProblem(
    'line doesn’t match the size columns',
    'lines don’t match the size columns',
    'Write each size before its price, or the sizes have no names.',
  ),
  ambiguousDescription: createProblem(
    'line was read as a description',
    'lines were read as descriptions',
    'If it’s an item, give it a price.',
  ),
  extraCells: createProblem(
    'row has too many cells',
    'rows have too many cells',
    'Put quotes around text or prices with a comma, or the row is left out.',
  ),
  nameTooLong: createProblem(
    'name is too long',
    'names are too long',
    `Use up to ${MAX_ITEM_NAME_LENGTH} characters, or the item is left out.`,
  ),
  ambiguousPrice: createProblem(
    'price could mean two amounts',
    'prices could mean two amounts',
    'Write it like 12.50 or 1250, or the item has no price.',
  ),
  invalidPrice: createProblem(
    'price wasn’t understood',
    'prices weren’t understood',
    'Write a number, or the item has no price.',
  ),
  tooManySizes: createProblem(
    'line has too many sizes',
    'lines have too many sizes',
    `An item keeps its first ${MAX_SIZE_COUNT} sizes. The rest are left out.`,
  ),
  descriptionTooLong: createProblem(
    'description is too long',
    'descriptions are too long',
    `Use up to ${MAX_DESCRIPTION_LENGTH} characters, or the item has no description.`,
  ),
  titleTooLong: createProblem(
    'heading is too long',
    'headings are too long',
    `Use up to ${MAX_PAGE_TITLE_LENGTH} characters, or the page has no title.`,
  ),
  emptyHeading: createProblem(
    'heading has no items',
    'headings have no items',
    'Add a price if it’s an item, or it’s left out.',
  ),
  unknownHeader: createProblem(
    'row was read as column names',
    'rows were read as column names',
    'If it’s an item, give it a number as its price.',
  ),
  unknownTag: createNote(
    'row has an unknown tag',
    'rows have unknown tags',
    'The item is added with its dietary tags only.',
  ),
  archived: createNote('row is archived', 'rows are archived', 'Left out of the menu.'),
  draft: createNote('row is a draft', 'rows are drafts', 'Left out of the menu.'),
  modifier: createNote('row is a modifier', 'rows are modifiers', 'Left out of the menu.'),
  unavailable: createNote('row isn’t for sale', 'rows aren’t for sale', 'Left out of the menu.'),
  aboveHeader: createNote('row is above the table', 'rows are above the table', 'Left out of the menu.'),
};
