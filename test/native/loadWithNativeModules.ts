import { EventEmitter } from 'node:events';

export const PLATFORMS = ['ios', 'android'];

/**
 * Loads an adapter with its library's real JavaScript on top of fake native modules.
 * `createModules` receives the function with which a native module sends an event.
 */
export function loadWithNativeModules(platform, createModules, requireAdapter) {
  const emitter = new EventEmitter().setMaxListeners(0);
  const emitEvent = (name, payload) => void emitter.emit(name, payload);
  const nativeModules = createModules(emitEvent);
  const deviceEventEmitter = {
    addListener(name, listener) {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
    removeAllListeners: name => void emitter.removeAllListeners(name),
  };

  // React Native defines this global, and react-native-blob-util reads it on import.
  globalThis.self = globalThis;
  jest.resetModules();
  jest.doMock('react-native', () => ({
    Platform: { OS: platform, select: values => values[platform] ?? values.default },
    NativeModules: nativeModules,
    TurboModuleRegistry: { get: name => nativeModules[name], getEnforcing: name => nativeModules[name] },
    DeviceEventEmitter: deviceEventEmitter,
    NativeEventEmitter: jest.fn(() => deviceEventEmitter),
    StyleSheet: { create: styles => styles },
  }));
  return { ...requireAdapter(), nativeModules, emitEvent, listEventNames: () => emitter.eventNames() };
}
