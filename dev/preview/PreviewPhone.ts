import type { Services } from '../../src/services/Services';
import type { DeviceState } from './deviceState';

/** What `phone.html` offers to the scripts that drive it. */
export interface PreviewPhone {
  services: Services;
  updateDevice(changes: Partial<DeviceState>): void;
  /** Renders the app. The page calls this itself unless its URL has the `manualStart` parameter. */
  startApp(): Promise<void>;
}

declare global {
  interface Window {
    previewPhone: PreviewPhone;
  }
}
