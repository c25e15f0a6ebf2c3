import type { Discovery, ScanListener } from '../../../src/services/Discovery';
import { BRIDGE_ROUTES, type DiscoveryEvent } from '../bridgeProtocol';
import { isLocalNetworkReachable, device, subscribeToDeviceValue } from '../device';

function openDiscoveryStream(listener: ScanListener): EventSource {
  const stream = new EventSource(BRIDGE_ROUTES.discovery);
  stream.addEventListener('message', message => {
    const event: DiscoveryEvent = JSON.parse(message.data);
    if (event.type === 'resolved') listener.onResolved(event.service);
    else listener.onRemoved(event.instanceName);
  });
  return stream;
}

/** Reports what the preview server finds over mDNS, while the stand-in phone can reach its local network. */
export const relayedDiscovery: Discovery = {
  startScan(_engine, listener) {
    if (!device.getState().isLocalNetworkAllowed) {
      const timer = setTimeout(() => listener.onError('permissionDenied'));
      return () => clearTimeout(timer);
    }
    let stream: EventSource | null = null;
    function updateStream(isReachable: boolean): void {
      stream?.close();
      stream = isReachable ? openDiscoveryStream(listener) : null;
    }
    updateStream(isLocalNetworkReachable(device.getState()));
    const unsubscribe = subscribeToDeviceValue(isLocalNetworkReachable, updateStream);
    return () => {
      unsubscribe();
      updateStream(false);
    };
  },
  checkLocalNetworkAccess: async () => (device.getState().isLocalNetworkAllowed ? 'granted' : 'denied'),
};
