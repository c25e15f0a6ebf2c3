import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { InteractionManager } from 'react-native';
import { device } from './device';
import type { PreviewPhone } from './PreviewPhone';
import { renderInto } from './renderInto';
import { createAppDirectories } from './services/browserFileSystem';
import { createPreviewServices } from './services/createPreviewServices';
import { emulateFontScale } from './shell/emulateFontScale';
import { keepCanvasesInSrgb } from './shell/keepCanvasesInSrgb';
import { loadInterfaceFonts } from './shell/loadInterfaceFonts';
import { measureLayoutsWithoutScroll } from './shell/measureLayoutsWithoutScroll';
import { skipSelectAfterTyping } from './shell/skipSelectAfterTyping';
import { SystemOverlay } from './shell/SystemOverlay';

const INTERACTION_DEADLINE_MS = 50;

// Without a deadline, lists render further rows in an idle callback, which a busy Chromium can withhold.
InteractionManager.setDeadline(INTERACTION_DEADLINE_MS);

keepCanvasesInSrgb();
measureLayoutsWithoutScroll();
skipSelectAfterTyping();

const services = createPreviewServices();

async function startApp(): Promise<void> {
  renderInto('system-overlay', <SystemOverlay />);
  await Promise.all([LoadSkiaWeb({ locateFile: () => canvasKitUrl }), loadInterfaceFonts()]);
  // Skia's modules read CanvasKit when they are imported.
  const { App } = await import('../../src/app/App');
  emulateFontScale(device.getState().fontScale);
  renderInto('app', <App services={services} />);
}

void createAppDirectories().then(async () => {
  window.previewPhone = { services, updateDevice: device.updateState, startApp } satisfies PreviewPhone;
  if (!new URLSearchParams(location.search).has('manualStart')) await startApp();
});
