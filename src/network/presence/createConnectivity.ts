import isEqual from 'fast-deep-equal';
import type { NetworkState, NetworkStatus } from '../../services/NetworkStatus';
import { createObservable, type Observable } from '../../services/createObservable';

type ChangeListener = (change: { isLinkLost: boolean }) => void;

export interface Connectivity {
  /** True with a local link, or once a TV has answered since the last network change (a hotspot host). */
  isAvailable: Observable<boolean>;
  /** Returns whether the phone is on Wi-Fi or ethernet. False until the first state arrives. */
  hasLocalLink(): boolean;
  getWifiAddress(): string | null;
  /** Call before a request. The returned function records a TV's answer, unless the network has changed since. */
  createAnswerRecorder(): () => void;
  /** Reads the state again. Android sends no event when Wi-Fi without internet connects behind cellular. */
  updateState(): Promise<void>;
  /** Calls `onChange` with each distinct state, the first included. Returns the stop function. */
  startMonitoring(onChange: ChangeListener): () => void;
}

function isLocalLink(state: NetworkState | null): boolean {
  if (state === null) return false;
  return state.connectionType === 'wifi' || state.connectionType === 'ethernet' || state.wifiAddress !== null;
}

export function createConnectivity(networkStatus: NetworkStatus): Connectivity {
  let currentState: NetworkState | null = null;
  // Starts true, so that the Wi-Fi banner does not flash while the first state loads.
  const isAvailable = createObservable(true);
  let changeListener: ChangeListener | null = null;

  function applyState(state: NetworkState): void {
    if (!changeListener || isEqual(state, currentState)) return;
    const isLinkLost = isLocalLink(currentState) && !isLocalLink(state);
    currentState = state;
    isAvailable.setValue(isLocalLink(state));
    changeListener({ isLinkLost });
  }

  async function updateState(): Promise<void> {
    applyState(await networkStatus.getState());
  }

  return {
    isAvailable,
    hasLocalLink: () => isLocalLink(currentState),
    getWifiAddress: () => currentState?.wifiAddress ?? null,
    createAnswerRecorder() {
      const stateAtRequest = currentState;
      return () => {
        if (currentState === stateAtRequest) isAvailable.setValue(true);
      };
    },
    updateState,
    startMonitoring(onChange) {
      changeListener = onChange;
      const unsubscribe = networkStatus.subscribe(applyState);
      void updateState();
      return () => {
        changeListener = null;
        unsubscribe();
      };
    },
  };
}
