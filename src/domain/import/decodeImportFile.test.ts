import { decodeImportFile, MAX_IMPORT_BYTE_COUNT } from './decodeImportFile';

const TEXT = 'Crème brûlée 🍮 7';

test.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${TEXT}`)],
  ['UTF-16LE with a byte order mark', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['UTF-16BE with a byte order mark', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
])('decodes %s', (_name, bytes) => {
  expect(decodeImportFile(new Uint8Array(bytes))).toEqual({ isValid: true, text: TEXT });
});

test.each([
  ['Windows-1252', 'undecodable', Buffer.from('Crème 7', 'latin1')],
  ['UTF-16 without a byte order mark', 'undecodable', Buffer.from('Tea 2', 'utf16le')],
  ['an XLSX file', 'workbook', Buffer.from('504b030414000600', 'hex')],
  ['an XLS file', 'workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['a PDF', 'pdf', Buffer.from('%PDF-1.7')],
  ['an RTF file', 'richText', Buffer.from('{\\rtf1 Tea 2}')],
  ['a JPEG', 'picture', Buffer.from('ffd8ffe0', 'hex')],
  ['a file over 2 MB', 'tooLarge', Buffer.alloc(MAX_IMPORT_BYTE_COUNT + 1, 'a')],
])('refuses %s as %s', (_name, expectedRefusal, bytes) => {
  expect(decodeImportFile(new Uint8Array(bytes))).toEqual({ isValid: false, refusal: expectedRefusal });
});
