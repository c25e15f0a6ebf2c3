import { usePlayerNetwork } from '../../network/PlayerNetworkContext';
import { useObservable } from '../../services/useObservable';

interface LocalNetworkStatus {
  /** False disables publishing and shows the Wi-Fi banner. */
  isAvailable: boolean;
  /** True shows the local network permission banner. */
  isAccessDenied: boolean;
  isScanning: boolean;
}

export function useNetworkStatus(): LocalNetworkStatus {
  const network = usePlayerNetwork();
  return {
    isAvailable: useObservable(network.isAvailable),
    isAccessDenied: useObservable(network.isAccessDenied),
    isScanning: useObservable(network.isScanning),
  };
}
