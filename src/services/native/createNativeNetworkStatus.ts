import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkState, NetworkStatus } from '../NetworkStatus';

/** What iOS reports as the Wi-Fi address when it has none. Android omits the field. */
const UNSPECIFIED_ADDRESS = '0.0.0.0';

function getConnectionType({ type }: NetInfoState): NetworkState['connectionType'] {
  const name: string = type;
  return name === 'wifi' || name === 'ethernet' || name === 'cellular' || name === 'none' ? name : 'other';
}

async function getWifiAddress(): Promise<string | null> {
  // Only the address is meaningful: `type` echoes the argument, and `isConnected` can describe cellular.
  const { details } = await NetInfo.fetch('wifi');
  const address = details && 'ipAddress' in details ? details.ipAddress : null;
  return typeof address === 'string' && address !== UNSPECIFIED_ADDRESS ? address : null;
}

async function readState(defaultRoute: NetInfoState): Promise<NetworkState> {
  return { connectionType: getConnectionType(defaultRoute), wifiAddress: await getWifiAddress() };
}

export function createNativeNetworkStatus(): NetworkStatus {
  // By default, iOS requests a Google URL every minute, from the first call on. `configure` must come first.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `fetch` returns a cached state, and iOS sends no event for a change made while the app is suspended.
    getState: async () => readState(await NetInfo.refresh()),
    subscribe(listener) {
      let isSubscribed = true;
      const unsubscribe = NetInfo.addEventListener(async defaultRoute => {
        const state = await readState(defaultRoute);
        if (isSubscribed) listener(state);
      });
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
  };
}
