import { readFileSync } from 'node:fs';
import { dependencies } from '../../../package.json';
import { NATIVE_LIBRARIES } from '../../../scripts/licenses/nativeLibraries';
import licenses from './licenses.json';

const names = licenses.entries.map(entry => entry.name);

function getDisplayName(packageName) {
  return packageName.startsWith('@expo-google-fonts/')
    ? JSON.parse(readFileSync(`node_modules/${packageName}/metadata.json`, 'utf8')).family
    : packageName;
}

test('every dependency is listed; if not, run scripts/writeLicenses.ts', () => {
  const missingNames = Object.keys(dependencies)
    .map(getDisplayName)
    .filter(name => !names.includes(name));

  expect(missingNames).toEqual([]);
});

test('every native library is listed; if not, run scripts/writeLicenses.ts', () => {
  expect(names).toEqual(expect.arrayContaining(NATIVE_LIBRARIES.map(library => library.name)));
});

test.each(['Figtree', 'Young Serif'])('the interface font %s is listed', name => {
  expect(names).toContain(name);
});
