import { MAX_MENU_NAME_LENGTH } from './menu';
import { isWithinLength, normalizeText } from './text';

type MenuNameError = 'empty' | 'tooLong' | 'duplicate';

/** Upper case first, so that "Straße" equals "STRASSE". */
function toComparisonKey(name: string): string {
  return name.normalize('NFKC').toUpperCase().toLowerCase();
}

/** Returns why `text` cannot name a menu beside `otherNames`, or null if it can. */
export function findMenuNameError(text: string, otherNames: string[]): MenuNameError | null {
  const name = normalizeText(text);
  if (name === '') return 'empty';
  if (!isWithinLength(name, MAX_MENU_NAME_LENGTH)) return 'tooLong';
  return otherNames.map(toComparisonKey).includes(toComparisonKey(name)) ? 'duplicate' : null;
}

function appendSuffix(name: string, suffix: string): string {
  return (
    Array.from(name)
      .slice(0, MAX_MENU_NAME_LENGTH - suffix.length)
      .join('')
      .trimEnd() + suffix
  );
}

/** Returns the first unused of "Cafe", "Cafe 2", "Cafe 3", shortening `baseName` to make room for the suffix. */
export function createUniqueMenuName(baseName: string, otherNames: string[], suffix = ''): string {
  const usedKeys = new Set(otherNames.map(toComparisonKey));
  for (let number = 1; ; number++) {
    const name = appendSuffix(baseName, number === 1 ? suffix : `${suffix} ${number}`);
    if (!usedKeys.has(toComparisonKey(name))) return name;
  }
}

/** Returns "Dinner copy", then "Dinner copy 2", for "Dinner" or for one of its copies. */
export function createCopyName(name: string, otherNames: string[]): string {
  return createUniqueMenuName(name.replace(/ copy( \d+)?$/, ''), otherNames, ' copy');
}
