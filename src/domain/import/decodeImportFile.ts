import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

export const MAX_IMPORT_BYTE_COUNT = 2 * 1024 * 1024;

export type FileRefusal = 'tooLarge' | 'workbook' | 'pdf' | 'richText' | 'picture' | 'undecodable';

type DecodeResult = { isValid: true; text: string } | { isValid: false; refusal: FileRefusal };

/** Each signature holds a file's first bytes as Latin-1 characters. */
const FILE_SIGNATURES: [string, FileRefusal][] = [
  ['PK\x03\x04', 'workbook'],
  ['\xd0\xcf\x11\xe0', 'workbook'],
  ['%PDF-', 'pdf'],
  ['{\\rtf', 'richText'],
  ['\xff\xd8\xff', 'picture'],
  ['\x89PNG', 'picture'],
];

function hasSignature(bytes: Uint8Array, signature: string): boolean {
  return [...signature].every((character, index) => bytes[index] === character.charCodeAt(0));
}

/** Decodes UTF-8, or UTF-16 with a byte order mark. Any other content is refused with its cause. */
export function decodeImportFile(bytes: Uint8Array): DecodeResult {
  if (bytes.length > MAX_IMPORT_BYTE_COUNT) return { isValid: false, refusal: 'tooLarge' };
  const [, refusal] = FILE_SIGNATURES.find(([signature]) => hasSignature(bytes, signature)) ?? [];
  if (refusal) return { isValid: false, refusal };

  const text = legacyHookDecode(bytes);
  const isUndecodable = text.includes('\uFFFD') || text.includes('\0');
  return isUndecodable ? { isValid: false, refusal: 'undecodable' } : { isValid: true, text };
}
