export function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

export function startsInLowerCase(text: string): boolean {
  const firstCharacter = text.charAt(0);
  return firstCharacter !== firstCharacter.toUpperCase();
}

/** Returns whether `text` has several words and none starts in lower case. */
export function isTitleCase(text: string): boolean {
  return text.includes(' ') && !text.split(' ').some(startsInLowerCase);
}
