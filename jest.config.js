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

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.ts'],
      testEnvironment: 'node',
      transformIgnorePatterns,
    },
  ],
};
