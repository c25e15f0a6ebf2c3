import { isSameAddress, type PlayerAddress } from '../client/playerAddress';
import type { InfoReply, InfoResult, PlayerClient } from '../client/createPlayerClient';
import type { ScreenRepository } from '../Repository';
import type { ProbeTarget } from './createAdvertisementList';
import type { PlayerRegistry } from './createPlayerRegistry';

/** How long a TV's previous address has to answer before the TV counts as moved. */
const MOVE_CHECK_TIMEOUT_MS = 2000;

/** Requests `/info` and applies the replies to the registry. */
export interface Prober {
  /** Probes an address where a player is expected, and follows whichever known player answers. */
  probeTarget(target: ProbeTarget): Promise<void>;
  /** Probes the player's current address. A reply with another id counts as `connectionFailed`. */
  connectToPlayer(playerId: string, signal?: AbortSignal): Promise<InfoResult>;
  /** Applies a reply from any address. Returns false if the player still answers at another one. */
  applyReply(playerId: string, reply: InfoReply): Promise<boolean>;
  /** Sends the screen's name if the TV reported another. */
  sendPendingName(reply: InfoReply): Promise<void>;
  /** Discards the player's report and the probes in flight, which predate a change on the TV. */
  invalidateReport(playerId: string): void;
}

interface ProberDependencies {
  client: PlayerClient;
  registry: PlayerRegistry;
  repository: ScreenRepository;
  onAnswer(): void;
}

/** A player of another protocol may not report an id, and is then taken for the expected one. */
function getReplyId(result: InfoResult, expectedId: string): string | null {
  return result.kind === 'failed' ? null : (result.info.id ?? expectedId);
}

export function createProber({ client, registry, repository, onAnswer }: ProberDependencies): Prober {
  let probeCount = 0;
  const lastStaleProbeIndexes = new Map<string, number>();

  async function isAnsweringAt(playerId: string, address: PlayerAddress): Promise<boolean> {
    // A known duplicate never takes over while the first TV is online, so the saved host does not alternate.
    if (registry.getPlayer(playerId)?.duplicateAddress) return true;
    const result = await client.getInfo(address, { timeoutMs: MOVE_CHECK_TIMEOUT_MS });
    if (result.kind === 'failed' || result.info.id !== playerId) return false;
    registry.recordContact(playerId, result);
    return true;
  }

  async function applyReply(playerId: string, reply: InfoReply): Promise<boolean> {
    onAnswer();
    const { address } = reply.route;
    const knownAddress = registry.getAddress(playerId);
    if (
      knownAddress &&
      !isSameAddress(knownAddress, address) &&
      (await isAnsweringAt(playerId, knownAddress))
    ) {
      registry.updatePlayer(playerId, { duplicateAddress: address });
      return false;
    }
    registry.recordContact(playerId, reply);
    return true;
  }

  async function sendPendingName(reply: InfoReply): Promise<void> {
    if (reply.kind !== 'compatible') return;
    const screen = repository.getScreen(reply.info.id);
    // A failure needs no handling: the names still differ at the next contact.
    if (screen && screen.name !== reply.info.name) await client.putName(reply.route, screen.name);
  }

  function clearDuplicate({ playerId, address }: ProbeTarget): void {
    const duplicateAddress = registry.getPlayer(playerId)?.duplicateAddress;
    if (duplicateAddress && isSameAddress(duplicateAddress, address)) {
      registry.updatePlayer(playerId, { duplicateAddress: null });
    }
  }

  return {
    applyReply,
    sendPendingName,

    async probeTarget(target) {
      const probeIndex = ++probeCount;
      const result = await client.getInfo(target.address);
      const playerId = getReplyId(result, target.playerId);
      if (playerId !== target.playerId) clearDuplicate(target);
      if (result.kind === 'failed' || playerId === null || registry.getAddress(playerId) === null) return;
      if (probeIndex <= (lastStaleProbeIndexes.get(playerId) ?? 0)) return;
      if (await applyReply(playerId, result)) await sendPendingName(result);
    },

    async connectToPlayer(playerId, signal) {
      const address = registry.getAddress(playerId);
      if (!address) return { kind: 'failed', reason: 'connectionFailed' };
      const result = await client.getInfo(address, { signal });
      if (result.kind === 'failed') return result;
      if (getReplyId(result, playerId) !== playerId) return { kind: 'failed', reason: 'connectionFailed' };
      onAnswer();
      registry.recordContact(playerId, result);
      return result;
    },

    invalidateReport(playerId) {
      lastStaleProbeIndexes.set(playerId, probeCount);
      registry.updatePlayer(playerId, { report: null });
    },
  };
}
