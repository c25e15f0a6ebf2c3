import { XMLParser } from 'fast-xml-parser';
import { existsSync, readFileSync } from 'node:fs';
import { dependencies, version } from '../../package.json';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/ui/colors';

const SOURCE_DIRECTORY = 'android/app/src/main';
const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });

const readXml = path => parser.parse(readFileSync(path, 'utf8'));
const { manifest } = readXml(`${SOURCE_DIRECTORY}/AndroidManifest.xml`);
const buildScript = readFileSync('android/app/build.gradle', 'utf8');

function listLibraryPermissions() {
  return Object.keys(dependencies)
    .flatMap(name =>
      ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map(
        fileName => `node_modules/${name}/android/src/main/${fileName}`,
      ),
    )
    .filter(existsSync)
    .flatMap(path => readXml(path).manifest['uses-permission'] ?? []);
}

test('the merged manifest holds only the permissions that the app uses', () => {
  const permissions = [...manifest['uses-permission'], ...listLibraryPermissions()];
  const removedNames = permissions
    .filter(permission => permission['tools:node'] === 'remove')
    .map(permission => permission['android:name']);

  const mergedNames = permissions
    .map(permission => permission['android:name'])
    .filter(name => !removedNames.includes(name));

  expect([...new Set(mergedNames)].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.CHANGE_WIFI_MULTICAST_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('a release build allows cleartext requests', () => {
  expect(manifest.application['android:usesCleartextTraffic']).toBe('true');
});

test('the target SDK is below 37, from which ACCESS_LOCAL_NETWORK must be declared', () => {
  const [, targetSdk] = /targetSdkVersion = (\d+)/.exec(readFileSync('android/build.gradle', 'utf8'));

  expect(Number(targetSdk)).toBeLessThan(37);
});

test('only the debug build is signed with the debug key', () => {
  expect(buildScript.match(/\w+(?= {\s+signingConfig (= )?signingConfigs\.debug)/g)).toEqual(['debug']);
});

test('the version is that of package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

test('the activity restores its fragments through react-native-screens', () => {
  const activity = readFileSync(`${SOURCE_DIRECTORY}/java/com/menuboard/MainActivity.kt`, 'utf8');

  expect(activity).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});

test('the app draws edge to edge on every Android version', () => {
  expect(readFileSync('android/gradle.properties', 'utf8')).toMatch(/^edgeToEdgeEnabled=true$/m);
});

test.each(['background', 'foreground', 'monochrome'])('the adaptive icon has a %s image', layer => {
  const icon = readXml(`${SOURCE_DIRECTORY}/res/mipmap-anydpi-v26/ic_launcher.xml`)['adaptive-icon'];

  const imageName = icon[layer]['android:drawable'].replace('@mipmap/', '');

  expect(existsSync(`${SOURCE_DIRECTORY}/res/mipmap-xxxhdpi/${imageName}.png`)).toBe(true);
});

test.each([
  ['values', LIGHT_COLORS],
  ['values-night', DARK_COLORS],
])('the launch screen in %s has the background of the theme', (directory, colors) => {
  const { resources } = readXml(`${SOURCE_DIRECTORY}/res/${directory}/theme.xml`);

  expect(resources.color).toContainEqual({ name: 'background', '#text': colors.background });
});
