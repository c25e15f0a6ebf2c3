import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** The directories of `src/` that each directory may import, besides itself. */
const LAYER_DEPENDENCIES = {
  domain: [],
  protocol: ['domain'],
  services: ['domain'],
  ui: ['protocol', 'domain', 'services'],
  board: ['protocol', 'domain', 'services'],
  store: ['protocol', 'domain', 'services'],
  network: ['protocol', 'domain', 'services'],
  features: ['network', 'store', 'board', 'ui', 'protocol', 'domain', 'services'],
};

const IMPORT_ZONES = [
  ...Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...dependencies].map(name => `./${name}`),
    message: `src/${layer} may import only: ${[layer, ...dependencies].join(', ')}.`,
  })),
  { target: './src', from: ['./dev', './test', './scripts'], message: 'Pass stand-ins in through Services.' },
  {
    target: ['app', ...Object.keys(LAYER_DEPENDENCIES)].map(layer =>
      layer === 'services' ? './src/services/*.{ts,tsx}' : `./src/${layer}`,
    ),
    from: './src/services/native',
    message: 'Only index.js imports the native adapters. Use useServices().',
  },
];

const DEVICE_LIBRARIES = [
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-blob-util',
  'react-native-compressor',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-share',
  'react-native-zeroconf',
].map(name => ({
  group: [name],
  message: 'Only src/services/native imports a device library. Use useServices().',
}));

const BUNDLE_RESTRICTIONS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>.',
  },
  { name: 'react-native-web', message: 'Import react-native.' },
];

const REACT_LIBRARIES = ['react', 'react-native', '@shopify/react-native-skia'].map(name => ({
  name,
  message: 'This directory holds pure logic and runs without a renderer.',
}));

const NODE_MODULES = { group: ['node:*'], message: 'Phones have no Node modules.' };

/** `paths` match a package's root alone, and `patterns` its subpaths too. */
function restrictImports({ paths = [], patterns = [] }) {
  return {
    'no-restricted-imports': [
      'error',
      { paths: [...BUNDLE_RESTRICTIONS, ...paths], patterns: [NODE_MODULES, ...patterns] },
    ],
  };
}

const HERMES_MESSAGE = 'Hermes lacks this API on iOS or Android.';
const MISSING_GLOBALS = ['structuredClone', 'crypto', 'TextDecoder', 'Buffer', 'Iterator'];
const MISSING_METHODS = ['toSorted', 'formatToParts', 'randomUUID', 'toRelative'];
const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['timeout', 'any'],
  Array: ['fromAsync'],
  Intl: [
    'RelativeTimeFormat',
    'PluralRules',
    'ListFormat',
    'DisplayNames',
    'Locale',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
};

const PHONE_RUNTIME_RULES = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
    ...['window', 'document', 'localStorage', 'navigator'].map(name => ({
      name,
      message: 'Phones have no DOM.',
    })),
    ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
      name,
      message: 'Use the player client, which checks the address and follows no redirect.',
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map(property => ({ property, message: HERMES_MESSAGE })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map(property => ({ object, property, message: HERMES_MESSAGE })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
    {
      selector:
        'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|forEach|toArray)$/]' +
        '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
        ':not([callee.object.callee.object.name="Object"])',
      message: 'Hermes lacks iterator helpers. Spread the iterator into an array.',
    },
    {
      selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
      message: 'Work around browser differences in dev/.',
    },
  ],
};

export default defineConfig(
  { ignores: ['android', 'ios', 'output', '.dev-data', 'test-results', 'vendor'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      ...PHONE_RUNTIME_RULES,
      ...restrictImports({ patterns: DEVICE_LIBRARIES }),
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  { files: ['src/services/native/**'], ignores: TEST_FILES, rules: restrictImports({}) },
  {
    files: ['src/domain/**', 'src/protocol/**', 'src/board/layout/**'],
    ignores: TEST_FILES,
    rules: restrictImports({ paths: REACT_LIBRARIES, patterns: DEVICE_LIBRARIES }),
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
