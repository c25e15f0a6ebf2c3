import type { AppLifecycle } from './AppLifecycle';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { Discovery } from './Discovery';
import type { DocumentPicker } from './DocumentPicker';
import type { FallbackFonts } from './FallbackFonts';
import type { FileSystem } from './FileSystem';
import type { Haptics } from './Haptics';
import type { ImageCompressor } from './ImageCompressor';
import type { Localization } from './Localization';
import type { NetworkStatus } from './NetworkStatus';
import type { PhotoPicker } from './PhotoPicker';
import type { PlayerTransport } from './PlayerTransport';
import type { ShareSheet } from './ShareSheet';
import type { SystemSettings } from './SystemSettings';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Services {
  appLifecycle: AppLifecycle;
  clipboard: Clipboard;
  clock: Clock;
  discovery: Discovery;
  documentPicker: DocumentPicker;
  fallbackFonts: FallbackFonts;
  fileSystem: FileSystem;
  haptics: Haptics;
  imageCompressor: ImageCompressor;
  localization: Localization;
  networkStatus: NetworkStatus;
  photoPicker: PhotoPicker;
  playerTransport: PlayerTransport;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
}
