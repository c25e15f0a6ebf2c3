import { readdirSync, readFileSync } from 'node:fs';
import plist from 'plist';
import sharp from 'sharp';
import { version } from '../../package.json';
import { SERVICE_TYPE } from '../../src/protocol/constants';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/ui/colors';
import { FONT_FAMILY } from '../../src/ui/typography';

const readText = path => readFileSync(`ios/${path}`, 'utf8');
const info = plist.parse(readText('MenuBoard/Info.plist'));
const privacyManifest = plist.parse(readText('MenuBoard/PrivacyInfo.xcprivacy'));
const project = readText('MenuBoard.xcodeproj/project.pbxproj');

test('Bonjour may browse for players', () => {
  expect(info.NSBonjourServices).toEqual([`_${SERVICE_TYPE}._tcp`]);
});

test('the app explains the local network and photos, and asks for nothing else', () => {
  const descriptions = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(descriptions)).toEqual({
    NSLocalNetworkUsageDescription: expect.stringContaining('TVs'),
    NSPhotoLibraryAddUsageDescription: expect.stringContaining('export'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('photos'),
  });
});

test('cleartext requests are allowed on the local network only', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('a scene delegate creates the window', () => {
  const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;

  expect(scene.UISceneDelegateClassName).toBe('$(PRODUCT_MODULE_NAME).SceneDelegate');
});

test("React Native's StatusBar controls the status bar", () => {
  expect(info.UIViewControllerBasedStatusBarAppearance).toBe(false);
});

test.each(['SceneDelegate.swift in Sources', 'fonts in Resources', 'PrivacyInfo.xcprivacy in Resources'])(
  'the build phases list %s',
  entry => {
    expect(project).toContain(`/* ${entry} */,`);
  },
);

test('every font file is registered', () => {
  const fileNames = readdirSync('assets/fonts').filter(fileName => fileName.endsWith('.ttf'));

  expect(info.UIAppFonts).toEqual(fileNames.sort().map(fileName => `fonts/${fileName}`));
});

test.each(Object.values(FONT_FAMILY))(
  'the font %s is also a PostScript name, by which iOS resolves it',
  name => {
    // The name table stores UTF-16BE.
    const encodedName = Buffer.from(name, 'utf16le').swap16();

    expect(readFileSync(`assets/fonts/${name}.ttf`).includes(encodedName)).toBe(true);
  },
);

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(privacyManifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
});

test('the privacy manifest gives a reason for each restricted API that the libraries call', () => {
  const categories = privacyManifest.NSPrivacyAccessedAPITypes.map(entry => entry.NSPrivacyAccessedAPIType);

  expect(categories.sort()).toEqual(
    ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'].map(
      name => `NSPrivacyAccessedAPICategory${name}`,
    ),
  );
});

test('the icon is 1024 pixels square with no alpha channel', async () => {
  const metadata = await sharp('ios/MenuBoard/Images.xcassets/AppIcon.appiconset/AppIcon.png').metadata();

  expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test('the launch screen has the backgrounds of the two themes', () => {
  const colorSetPath = `MenuBoard/Images.xcassets/${info.UILaunchScreen.UIColorName}.colorset/Contents.json`;

  const backgrounds = JSON.parse(readText(colorSetPath)).colors.map(({ color: { components } }) =>
    `#${components.red}${components.green}${components.blue}`.replaceAll('0x', ''),
  );

  expect(backgrounds).toEqual([LIGHT_COLORS.background, DARK_COLORS.background]);
});

test('both configurations have the version of package.json', () => {
  expect(project.match(/(?<=MARKETING_VERSION = )[\d.]+/g)).toEqual([version, version]);
});
