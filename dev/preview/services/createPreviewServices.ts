import { systemClock } from '../../../src/services/Clock';
import type { NetworkState } from '../../../src/services/NetworkStatus';
import type { Services } from '../../../src/services/Services';
import { browserFallbackFonts } from '../../fonts/browserFallbackFonts';
import { device, subscribeToDeviceValue } from '../device';
import { showSystemNotice } from '../shell/showSystemNotice';
import { browserAppLifecycle } from './browserAppLifecycle';
import { browserDocumentPicker } from './browserDocumentPicker';
import { browserFileSystem } from './browserFileSystem';
import { browserImageCompressor } from './browserImageCompressor';
import { browserPhotoPicker } from './browserPhotoPicker';
import { browserShareSheet } from './browserShareSheet';
import { relayedDiscovery } from './relayedDiscovery';
import { relayedPlayerTransport } from './relayedPlayerTransport';

function getNetworkState(): NetworkState {
  const { connectionType } = device.getState();
  return { connectionType, wifiAddress: connectionType === 'wifi' ? '127.0.0.1' : null };
}

export function createPreviewServices(): Services {
  return {
    appLifecycle: browserAppLifecycle,
    clipboard: { readText: () => navigator.clipboard.readText() },
    clock: { ...systemClock, getTime: () => systemClock.getTime() + device.getState().clockOffsetMs },
    discovery: relayedDiscovery,
    documentPicker: browserDocumentPicker,
    fallbackFonts: browserFallbackFonts,
    fileSystem: browserFileSystem,
    haptics: { triggerFeedback: event => console.debug(`Haptic feedback: ${event}`) },
    imageCompressor: browserImageCompressor,
    localization: { getDeviceLocale: () => device.getState().deviceLocale },
    networkStatus: {
      getState: async () => getNetworkState(),
      subscribe: listener =>
        subscribeToDeviceValue(
          state => state.connectionType,
          () => listener(getNetworkState()),
        ),
    },
    photoPicker: browserPhotoPicker,
    playerTransport: relayedPlayerTransport,
    shareSheet: browserShareSheet,
    systemSettings: {
      openAppSettings: async () => showSystemNotice('A phone opens its settings for Menu Board here.'),
      openWifiSettings: async () => showSystemNotice('A phone opens its Wi-Fi settings here.'),
    },
  };
}
