import { createObservable } from '../../src/services/createObservable';
import { DEFAULT_DEVICE_STATE, DEVICE_STATE_KEY, type DeviceState } from './deviceState';

function readStoredState(): DeviceState {
  return { ...DEFAULT_DEVICE_STATE, ...JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}') };
}

const observedState = createObservable(readStoredState());

function reloadState(): void {
  observedState.setValue(readStoredState());
}

window.addEventListener('storage', reloadState);

/** The device state, shared by the control panel and the phone's frame through `localStorage`. */
export const device = {
  getState: observedState.getValue,
  updateState(changes: Partial<DeviceState>): void {
    localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify({ ...readStoredState(), ...changes }));
    reloadState();
  },
  subscribe: observedState.subscribe,
};

/** Calls `listener` when the selected value changes. Returns the unsubscribe function. */
export function subscribeToDeviceValue<Value>(
  selectValue: (state: DeviceState) => Value,
  listener: (value: Value) => void,
): () => void {
  let previousValue = selectValue(device.getState());
  return device.subscribe(() => {
    const value = selectValue(device.getState());
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  });
}

export function isLocalNetworkReachable(state: DeviceState): boolean {
  return state.connectionType === 'wifi' && state.isLocalNetworkAllowed;
}
