import type { DietaryTag } from '../menuItem';

/** The words that a board shows besides the owner's text, in one language. */
export interface BoardWords {
  soldOut: string;
  closed: string;
  openAgain: string;
  tags: Record<DietaryTag, string>;
}
