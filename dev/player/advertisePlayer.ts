import { PROTOCOL_VERSION, SERVICE_TYPE } from '../../src/protocol/constants';
import { createBonjour } from '../node/createBonjour';
import type { PlayerDevice } from './PlayerDevice';

/**
 * Advertises `device` over mDNS on the interface whose address is `host`, and keeps its TXT record current.
 * Returns the stop function.
 */
export function advertisePlayer(device: PlayerDevice, host: string, port: number): () => Promise<void> {
  const bonjour = createBonjour(host);

  function publishService(): void {
    const { id, name, menuVersion } = device.getInfo();
    bonjour.publish({
      // The id makes the instance name unique, so there is no conflict to probe for.
      name: id,
      probe: false,
      // A host name of its own keeps this player's goodbye from expiring the computer's address records.
      host: `menuboard-${id}.local`,
      type: SERVICE_TYPE,
      port,
      disableIPv6: true,
      txt: { id, name, proto: String(PROTOCOL_VERSION), menuVersion: String(menuVersion ?? 0) },
    });
  }

  // bonjour-service cannot change the TXT record of a published service.
  function republishService(): void {
    bonjour.unpublishAll();
    publishService();
  }

  publishService();
  device.on('stateChange', republishService);

  return () => {
    device.off('stateChange', republishService);
    return new Promise(resolve => bonjour.unpublishAll(() => bonjour.destroy(resolve)));
  };
}
