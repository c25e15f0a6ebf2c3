import type { AppLifecycle } from '../../../src/services/AppLifecycle';
import { device, subscribeToDeviceValue } from '../device';

function isInForeground(): boolean {
  return device.getState().isInForeground && !document.hidden;
}

export const browserAppLifecycle: AppLifecycle = {
  isInForeground,
  subscribe(listener) {
    const reportState = (): void => listener(isInForeground());
    // A phone's settings change only in another app, so a change counts as a return to the foreground.
    const unsubscribe = subscribeToDeviceValue(
      state => JSON.stringify([state.isLocalNetworkAllowed, state.deviceLocale]),
      () => {
        listener(false);
        reportState();
      },
    );
    const unsubscribeForeground = subscribeToDeviceValue(state => state.isInForeground, reportState);
    document.addEventListener('visibilitychange', reportState);
    return () => {
      unsubscribe();
      unsubscribeForeground();
      document.removeEventListener('visibilitychange', reportState);
    };
  },
};
