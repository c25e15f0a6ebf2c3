import { createFakeClock } from './fakeClock';
import { createMemoryFileSystem } from './createMemoryFileSystem';

export const WIFI_STATE = { connectionType: 'wifi', wifiAddress: '127.0.0.1' };
export const CELLULAR_STATE = { connectionType: 'cellular', wifiAddress: null };
export const DEVICE_LOCALE = {
  locale: 'en-GB',
  currency: 'GBP',
  timezone: 'Europe/London',
  is24HourClock: false,
};

function createObservable(initialValue) {
  let currentValue = initialValue;
  const listeners = new Set();
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      [...listeners].forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createFakeDiscovery() {
  const advertisedServices = new Map();
  let scanListener = null;
  return {
    startScan: jest.fn((_engine, listener) => {
      scanListener = listener;
      queueMicrotask(() => advertisedServices.forEach(service => scanListener?.onResolved(service)));
      return () => (scanListener = null);
    }),
    checkLocalNetworkAccess: jest.fn(async () => 'granted'),
    advertiseService(service) {
      advertisedServices.set(service.instanceName, service);
      scanListener?.onResolved(service);
    },
    removeService(instanceName) {
      advertisedServices.delete(instanceName);
      scanListener?.onRemoved(instanceName);
    },
    reportError: error => scanListener?.onError(error),
  };
}

/** `Services` for tests: on Wi-Fi, in the foreground, with no TV and with pickers that the owner cancels. */
export function createFakeServices(overrides = {}) {
  const foreground = createObservable(true);
  const network = createObservable(WIFI_STATE);
  return {
    appLifecycle: {
      isInForeground: foreground.getValue,
      subscribe: foreground.subscribe,
      setForeground: foreground.setValue,
    },
    clipboard: { readText: jest.fn(async () => '') },
    clock: createFakeClock(),
    discovery: createFakeDiscovery(),
    documentPicker: {
      pickDocument: jest.fn(async () => ({ status: 'cancelled' })),
      saveDocument: jest.fn(async () => 'cancelled'),
    },
    fallbackFonts: { listFonts: () => [] },
    fileSystem: createMemoryFileSystem(),
    haptics: { triggerFeedback: jest.fn() },
    imageCompressor: { compressImage: jest.fn(async sourcePath => sourcePath) },
    localization: { getDeviceLocale: jest.fn(() => DEVICE_LOCALE) },
    networkStatus: {
      getState: async () => network.getValue(),
      subscribe: network.subscribe,
      setState: network.setValue,
    },
    photoPicker: { pickPhoto: jest.fn(async () => ({ status: 'cancelled' })) },
    playerTransport: { sendRequest: jest.fn(() => Promise.reject(new Error('ECONNREFUSED'))) },
    shareSheet: { shareFiles: jest.fn(async () => 'shared') },
    systemSettings: { openAppSettings: jest.fn(async () => {}), openWifiSettings: jest.fn(async () => {}) },
    ...overrides,
  };
}
