import { MAX_MENU_NAME_LENGTH } from '../../domain/menu';
import { findMenuNameError } from '../../domain/menuName';
import { normalizeText } from '../../domain/text';

/** Returns why `text` cannot name a menu beside `otherNames`, in the owner's words, or null if it can. */
export function getMenuNameMessage(text: string, otherNames: string[]): string | null {
  const messages = {
    empty: 'Give this menu a name.',
    tooLong: `Keep the name to ${MAX_MENU_NAME_LENGTH} characters.`,
    duplicate: `You already have a menu called ${normalizeText(text)}.`,
  };
  const error = findMenuNameError(text, otherNames);
  return error && messages[error];
}
