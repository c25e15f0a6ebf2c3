import { Bonjour } from 'bonjour-service';
import { PROTOCOL_VERSION, SERVICE_TYPE } from '../../src/protocol/constants';
import { WILDCARD_HOST } from './formatPlayerAddress';
import type { PlayerDevice } from './PlayerDevice';

/**
 * Advertises `device` over mDNS on the interface whose address is `host`, and keeps its TXT record current.
 * Returns the stop function.
 */
export function advertisePlayer(device: PlayerDevice, host: string, port: number): () => Promise<void> {
  // A multicast socket receives nothing unless it is bound to the wildcard address.
  // bonjour-service passes these options to multicast-dns, but its types omit them.
  const socketOptions: object = host === WILDCARD_HOST ? {} : { interface: host, bind: WILDCARD_HOST };
  const bonjour = new Bonjour(socketOptions, (error: Error) => console.warn(`mDNS: ${error.message}`));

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
