import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle } from '../AppLifecycle';

/**
 * iOS reports `inactive` in the app switcher, from which the app can be killed with no further event, and
 * under the local network prompt. Both count as background: edits are saved, and a scan restarts afterwards.
 */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background' && state !== 'inactive';
}

export const nativeAppLifecycle: AppLifecycle = {
  isInForeground: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => listener(isForegroundState(state)));
    return () => subscription.remove();
  },
};
