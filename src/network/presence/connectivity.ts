import type { NetworkState, NetworkStatus } from '../../services/NetworkStatus';
import { createObservable, type Observable } from '../createObservable';

export interface Connectivity {
  /** True with a local link, or once a TV has answered since the last network change (a hotspot host). */
  isAvailable: Observable<boolean>;
  /** Returns whether the phone is on Wi-Fi or ethernet. False until the first state arrives. */
  hasLocalLink(): boolean;
  getWifiAddress(): string | null;
  recordAnswer(): void;
  /** Calls `onChange` with each distinct state, the first included. Returns the stop function. */
  startMonitoring(onChange: (change: { isLinkLost: boolean }) => void): () => void;
}

function isLocalLink(state: NetworkState | null): boolean {
  if (state === null) return false;
  return state.connectionType === 'wifi' || state.connectionType === 'ethernet' || state.wifiAddress !== null;
}

export function createConnectivity(networkStatus: NetworkStatus): Connectivity {
  let currentState: NetworkState | null = null;
  // Starts true, so that the Wi-Fi banner does not flash while the first state loads.
  const isAvailable = createObservable(true);

  return {
    isAvailable,
    hasLocalLink: () => isLocalLink(currentState),
    getWifiAddress: () => currentState?.wifiAddress ?? null,
    recordAnswer: () => isAvailable.setValue(true),
    startMonitoring(onChange) {
      let isMonitoring = true;

      function applyState(state: NetworkState): void {
        const isUnchanged =
          state.connectionType === currentState?.connectionType &&
          state.wifiAddress === currentState.wifiAddress;
        if (isUnchanged) return;
        const isLinkLost = isLocalLink(currentState) && !isLocalLink(state);
        currentState = state;
        isAvailable.setValue(isLocalLink(state));
        onChange({ isLinkLost });
      }

      const unsubscribe = networkStatus.subscribe(applyState);
      void networkStatus.getState().then(state => {
        if (isMonitoring && currentState === null) applyState(state);
      });
      return () => {
        isMonitoring = false;
        unsubscribe();
      };
    },
  };
}
