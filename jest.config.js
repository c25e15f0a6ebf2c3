/** Packages that publish untranspiled or ESM-only code. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@gorhom',
  '@quidone',
  '@exodus',
  '@noble',
  '@expo-google-fonts',
  'lucide-react-native',
  'tinybase',
  'uuid',
];

const transformIgnorePatterns = [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`];

/** Runs the component tests with the modules that Metro resolves for `platform`. */
function createComponentProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/setup/SkiaEnvironment.js',
    resolver: 'react-native-reanimated/jest/resolver.js',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    // Metro bundles this package's source, which its `react-native` field names and Jest ignores.
    moduleNameMapper: { '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src' },
    setupFiles: ['<rootDir>/test/setup/setUpComponentTests.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/resetFontScale.ts'],
    // Library animations would otherwise update state between assertions.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    transform: { '(\\.ttf|/assets/board/.+)$': '<rootDir>/test/setup/boardAssetTransformer.js' },
    transformIgnorePatterns,
  };
}

module.exports = {
  // The first test of a file also pays for loading React Native's lazily required modules.
  testTimeout: 180_000,
  // Each test file loads its own CanvasKit, and one process that runs them all would exhaust its heap.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.skia\\.test\\.ts$'],
      testEnvironment: 'node',
      transformIgnorePatterns,
    },
    {
      displayName: 'skia',
      testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.skia.test.ts'],
      testEnvironment: '<rootDir>/test/setup/SkiaEnvironment.js',
      transformIgnorePatterns,
    },
    createComponentProject('ios'),
    createComponentProject('android'),
  ],
};
