import { PROTOCOL_VERSION } from '../../protocol/constants';
import type { TxtRecord } from '../../protocol/playerInfo';
import type { DiscoveredService } from '../../services/Discovery';
import { isInSameSubnet, isLocalAddress, type PlayerAddress } from '../client/playerAddress';
import { sanitizePlayerName } from './player';
import type { PlayerRegistry } from './createPlayerRegistry';

/** Bounds the memory and the polling that a flood of mDNS records can cause. */
export const MAX_ADVERTISEMENT_COUNT = 100;

/** An address at which a player is expected. Only an `/info` reply confirms it. */
export interface ProbeTarget {
  playerId: string;
  address: PlayerAddress;
}

/** The players' current mDNS records, by instance name. */
export interface AdvertisementList {
  /** Returns null, and ignores the service, if it has no local address or the list is full. */
  addService(service: DiscoveredService, record: TxtRecord): ProbeTarget | null;
  removeService(instanceName: string): void;
  removeTargets(shouldRemove: (target: ProbeTarget) => boolean): void;
  listTargets(): ProbeTarget[];
}

export function createAdvertisementList(
  registry: PlayerRegistry,
  getWifiAddress: () => string | null,
): AdvertisementList {
  const targets = new Map<string, ProbeTarget>();
  const listTargets = (): ProbeTarget[] => [...targets.values()];

  /** A TV with several interfaces keeps its known address, so that it is not taken for two TVs. */
  function selectAddress(
    { ipv4Addresses, port }: DiscoveredService,
    playerId: string,
  ): PlayerAddress | undefined {
    const addresses = ipv4Addresses.map(host => ({ host, port })).filter(isLocalAddress);
    return (
      addresses.find(({ host }) => host === registry.getAddress(playerId)?.host) ??
      addresses.find(({ host }) => isInSameSubnet(host, getWifiAddress() ?? '')) ??
      addresses[0]
    );
  }

  function removeService(instanceName: string): void {
    const playerId = targets.get(instanceName)?.playerId;
    if (playerId === undefined) return;
    targets.delete(instanceName);
    registry.updatePlayer(playerId, {
      isAdvertised: listTargets().some(target => target.playerId === playerId),
    });
  }

  return {
    listTargets,
    removeService,
    addService(service, { id, name, proto }) {
      const address = selectAddress(service, id);
      if (!address) return null;
      if (targets.get(service.instanceName)?.playerId !== id) removeService(service.instanceName);
      if (!targets.has(service.instanceName) && targets.size >= MAX_ADVERTISEMENT_COUNT) return null;

      const target = { playerId: id, address };
      targets.set(service.instanceName, target);
      const isCompatible = proto === String(PROTOCOL_VERSION);
      registry.recordAdvertisement({ id, name: sanitizePlayerName(name), address, isCompatible });
      return target;
    },
    removeTargets(shouldRemove) {
      for (const [instanceName, target] of [...targets]) {
        if (shouldRemove(target)) removeService(instanceName);
      }
    },
  };
}
