/** Writes the licence list of Settings from the bundled packages and the native libraries. Run `npm run bundle` first. */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dependencies } from '../package.json';
import { NATIVE_LIBRARIES, type NativeLibrary } from './licenses/nativeLibraries';

const OUTPUT_PATH = 'src/features/settings/licenses.json';
const SOURCE_MAP_PATHS = ['ios', 'android'].map(platform => `output/bundles/${platform}/index.js.map`);
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.*\/node_modules\/)?(@[^/]+\/)?[^/]+/;
const FONT_SCOPE = '@expo-google-fonts';

/** The sources of assets/fonts, which the native projects link and Metro never sees. */
const LINKED_FONT_PACKAGES = [`${FONT_SCOPE}/figtree`, `${FONT_SCOPE}/young-serif`];

/** Holds `<spdxId>.txt` for each licence that requires its terms to ship with a binary. */
const TERMS_DIRECTORY = 'scripts/licenses/terms';

interface License {
  name: string;
  kind: 'font' | 'library';
  spdxId: string;
  text: string;
}

const readText = (path: string): string => readFileSync(path, 'utf8');

function listShippedDirectories(): string[] {
  const sources = SOURCE_MAP_PATHS.flatMap((path): string[] => JSON.parse(readText(path)).sources);
  const bundledDirectories = sources.flatMap(source => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []);
  const namedDirectories = [...Object.keys(dependencies), ...LINKED_FONT_PACKAGES].map(
    name => `node_modules/${name}`,
  );
  return [...new Set([...bundledDirectories, ...namedDirectories])];
}

function readTerms(spdxId: string): string {
  const path = `${TERMS_DIRECTORY}/${spdxId}.txt`;
  return existsSync(path) ? readText(path) : '';
}

function createNativeLicense({ name, spdxId, notice }: NativeLibrary): License {
  const text = `${notice}\n\nUsed under the ${spdxId} licence.\n\n${readTerms(spdxId)}`;
  return { name, kind: 'library', spdxId, text };
}

function readPackageLicense(directory: string): License {
  const { name, license }: { name: string; license: string } = JSON.parse(
    readText(`${directory}/package.json`),
  );
  if (name.startsWith(FONT_SCOPE)) {
    const { family } = JSON.parse(readText(`${directory}/metadata.json`));
    return { name: family, kind: 'font', spdxId: 'OFL-1.1', text: readText(`${directory}/LICENSE_FONT`) };
  }
  const text = readdirSync(directory)
    .filter(fileName => /^(licen[cs]e|notice)/i.test(fileName))
    .map(fileName => readText(`${directory}/${fileName}`))
    .join('\n\n');
  const statement = `The authors of ${name} publish it under the ${license} licence, with no licence file.`;
  return { name, kind: 'library', spdxId: license, text: text || `${statement}\n\n${readTerms(license)}` };
}

/** Joins hard-wrapped lines and drops rules and comment markers, so that the text wraps on a phone. */
function splitParagraphs(text: string): string[] {
  return text
    .replaceAll('\r', '')
    .replace(/^(\/\/|#+|[-=]{3,}\s*$)/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

const shippedLicenses = [
  ...NATIVE_LIBRARIES.map(createNativeLicense),
  ...listShippedDirectories().map(readPackageLicense),
];
const licensesByName = new Map(shippedLicenses.map(license => [license.name, license]));
const licenses = [...licensesByName.values()].sort((first, second) =>
  first.name.localeCompare(second.name, 'en'),
);

// Most licences differ only in their copyright line, so each paragraph is stored once.
const paragraphs = [...new Set(licenses.flatMap(license => splitParagraphs(license.text)))];
const entries = licenses.map(({ text, ...license }) => ({
  ...license,
  paragraphIndexes: splitParagraphs(text).map(paragraph => paragraphs.indexOf(paragraph)),
}));

const formatLines = (values: unknown[]): string => values.map(value => JSON.stringify(value)).join(',\n');
writeFileSync(
  OUTPUT_PATH,
  `{"entries":[\n${formatLines(entries)}\n],"paragraphs":[\n${formatLines(paragraphs)}\n]}\n`,
);
