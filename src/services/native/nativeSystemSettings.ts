import { Linking, Platform } from 'react-native';
import type { SystemSettings } from '../SystemSettings';

export const nativeSystemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public link to its Wi-Fi page, and App Review rejects the private one.
  openWifiSettings: () =>
    Platform.OS === 'android' ? Linking.sendIntent('android.settings.WIFI_SETTINGS') : Linking.openSettings(),
};
