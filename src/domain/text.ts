import * as v from 'valibot';

/** tinybase silently rejects a string that starts with U+FFFD or equals U+FFFC. */
const RESERVED_CHARACTERS = /[\uFFFC\uFFFD]/g;

export const storableStringSchema = v.pipe(v.string(), v.regex(/^(?![\uFFFC\uFFFD])/));

const CONTROL_CHARACTERS = /[\p{Cc}\u2028\u2029]+/gu;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns `text` as one trimmed line, the form in which all of the owner's text is stored. */
export function normalizeText(text: string): string {
  return text.replace(RESERVED_CHARACTERS, '').replace(CONTROL_CHARACTERS, ' ').trim();
}

export function isWithinLength(text: string, maxLength: number): boolean {
  // A string never has more code points than UTF-16 units, so most calls skip the count.
  return text.length <= maxLength || countCodePoints(text) <= maxLength;
}

/** Accepts `minLength` to `maxLength` code points. */
export function createTextSchema(minLength: 0 | 1, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    storableStringSchema,
    v.check(
      text => text.length >= minLength && isWithinLength(text, maxLength),
      issue => `Expected ${minLength} to ${maxLength} code points, received ${countCodePoints(issue.input)}`,
    ),
  );
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
