import { convertPathToUri, convertUriToPath } from './fileUri';

test('a path with reserved characters is percent-encoded', () => {
  expect(convertPathToUri('/cache/Café #1 100%.csv')).toBe('file:///cache/Caf%C3%A9%20%231%20100%25.csv');
});

test.each([
  ['file:///cache/a%20b.jpg', '/cache/a b.jpg'],
  ['file:/cache/a.jpg', '/cache/a.jpg'],
])('%s is the path %s', (uri, path) => {
  expect(convertUriToPath(uri)).toBe(path);
});

test.each(['', 'content://media/1'])('"%s" is refused', uri => {
  expect(() => convertUriToPath(uri)).toThrow('must be a file: URI');
});
