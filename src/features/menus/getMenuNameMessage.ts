import { MAX_MENU_NAME_LENGTH } from '../../domain/menu';
import { findMenuNameError } from '../../domain/menuName';
import { normalizeText } from '../../domain/text';
import { formatLengthLimit } from '../limitWording';

/** Returns why `text` cannot name a menu beside `otherNames`, in the owner's words, or null if it can. */
export function getMenuNameMessage(text: string, otherNames: string[]): string | null {
  const messages = {
    empty: 'Give this menu a name.',
    tooLong: formatLengthLimit('name', MAX_MENU_NAME_LENGTH),
    duplicate: `You already have a menu called ${normalizeText(text)}.`,
  };
  const error = findMenuNameError(text, otherNames);
  return error && messages[error];
}
