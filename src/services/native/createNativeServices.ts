import { systemClock } from '../Clock';
import type { Services } from '../Services';
import { createNativeDiscovery } from './createNativeDiscovery';
import { createNativeNetworkStatus } from './createNativeNetworkStatus';
import { nativeAppLifecycle } from './nativeAppLifecycle';
import { nativeClipboard } from './nativeClipboard';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeFileSystem } from './nativeFileSystem';
import { nativeHaptics } from './nativeHaptics';
import { nativeImageCompressor } from './nativeImageCompressor';
import { nativeLocalization } from './nativeLocalization';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativePlayerTransport } from './nativePlayerTransport';
import { nativeShareSheet } from './nativeShareSheet';
import { nativeSystemSettings } from './nativeSystemSettings';

/** `serviceType` is the mDNS service type that players advertise. */
export function createNativeServices(serviceType: string): Services {
  return {
    appLifecycle: nativeAppLifecycle,
    clipboard: nativeClipboard,
    clock: systemClock,
    discovery: createNativeDiscovery(serviceType),
    documentPicker: nativeDocumentPicker,
    fallbackFonts: { listFonts: () => [] },
    fileSystem: nativeFileSystem,
    haptics: nativeHaptics,
    imageCompressor: nativeImageCompressor,
    localization: nativeLocalization,
    networkStatus: createNativeNetworkStatus(),
    photoPicker: nativePhotoPicker,
    playerTransport: nativePlayerTransport,
    shareSheet: nativeShareSheet,
    systemSettings: nativeSystemSettings,
  };
}
