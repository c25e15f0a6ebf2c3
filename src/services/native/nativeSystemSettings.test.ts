import { Linking, Platform } from 'react-native';
import { nativeSystemSettings } from './nativeSystemSettings';

jest.mock('react-native', () => ({
  Platform: {},
  Linking: { openSettings: jest.fn(), sendIntent: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

test('the app settings open the page of this app', async () => {
  await nativeSystemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('on Android, the Wi-Fi settings open the Wi-Fi page', async () => {
  Platform.OS = 'android';

  await nativeSystemSettings.openWifiSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.WIFI_SETTINGS');
});

test('on iOS, the Wi-Fi settings open the Settings app', async () => {
  Platform.OS = 'ios';

  await nativeSystemSettings.openWifiSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
