import type { PlayerTransport, RequestBody } from '../../../src/services/PlayerTransport';
import { BRIDGE_ROUTES } from '../bridgeProtocol';
import { isLocalNetworkReachable, device, subscribeToDeviceValue } from '../device';
import { readBlob } from './browserFileSystem';

async function readBody(body: RequestBody): Promise<Blob> {
  return body.kind === 'json'
    ? new Blob([body.text], { type: 'application/json' })
    : new Blob([await readBlob(body.path)], { type: 'image/jpeg' });
}

/** Sends each request through the preview server. Leaving the local network fails the requests in flight. */
export const relayedPlayerTransport: PlayerTransport = {
  async sendRequest({ method, url, body, maxResponseBytes, signal }) {
    if (!isLocalNetworkReachable(device.getState())) throw new Error(`ENETUNREACH: ${url}`);
    const connection = new AbortController();
    const unsubscribe = subscribeToDeviceValue(isLocalNetworkReachable, () => connection.abort());
    try {
      const query = new URLSearchParams({ method, url, maxResponseBytes: String(maxResponseBytes) });
      const response = await fetch(`${BRIDGE_ROUTES.relay}?${query}`, {
        method: 'POST',
        body: body && (await readBody(body)),
        signal: AbortSignal.any([signal, connection.signal]),
      });
      if (!response.ok) throw new Error(await response.text());
      return await response.json();
    } finally {
      unsubscribe();
    }
  },
};
