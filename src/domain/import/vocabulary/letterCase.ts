export function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

export function startsInLowerCase(text: string): boolean {
  const firstCharacter = text.charAt(0);
  return firstCharacter !== firstCharacter.toUpperCase();
}
