import isEqual from 'fast-deep-equal';
import { formatTimestamp } from '../../domain/primitives';
import { getPayloadForm } from '../../protocol/playerInfo';
import type { Clock } from '../../services/Clock';
import { isSameAddress, type PlayerAddress } from '../client/playerAddress';
import type { InfoReply } from '../client/createPlayerClient';
import { createObservable, type Observable } from '../../services/createObservable';
import type { ScreenRepository } from '../Repository';
import { createPlayer, createPlayerReport, sanitizePlayerName, type Player } from './player';

export const OFFLINE_TIMEOUT_MS = 2 * 60_000;

/**
 * Tracks each TV's presence. A poll that changes nothing notifies no listener and writes nothing to the
 * repository, so it causes neither a render nor a save.
 */
export interface PlayerRegistry {
  players: Observable<ReadonlyMap<string, Player>>;
  getPlayer(playerId: string): Player | null;
  /** Returns the saved address of a screen, else the address at which the TV was found. */
  getAddress(playerId: string): PlayerAddress | null;
  updatePlayer(playerId: string, changes: Partial<Player>): void;
  /** Lists an advertised TV at once. A record can outlive its TV, so only the first one counts as a contact. */
  recordAdvertisement(advertised: Pick<Player, 'id' | 'name' | 'address' | 'isCompatible'>): void;
  recordContact(playerId: string, reply: InfoReply): void;
  /** Stores a newly found TV as a screen. Does nothing if it is stored already. */
  saveScreen(playerId: string): void;
  /** Applies `OFFLINE_TIMEOUT_MS` to every TV. */
  expirePlayers(): void;
  storeLastSeenTimes(): void;
}

export function createPlayerRegistry(repository: ScreenRepository, clock: Clock): PlayerRegistry {
  const players = createObservable<ReadonlyMap<string, Player>>(new Map());
  const lastSeenTimes = new Map<string, number>();
  const getPlayer = (playerId: string): Player | null => players.getValue().get(playerId) ?? null;
  // A time in the future, after the phone's clock was set back, expires too.
  const isExpired = (lastSeenTime: number): boolean =>
    Math.abs(clock.getTime() - lastSeenTime) >= OFFLINE_TIMEOUT_MS;

  function setPlayer(player: Player): void {
    if (isEqual(player, getPlayer(player.id))) return;
    players.setValue(new Map(players.getValue()).set(player.id, player));
  }

  function updatePlayer(playerId: string, changes: Partial<Player>): void {
    const player = getPlayer(playerId);
    if (player) setPlayer({ ...player, ...changes });
  }

  function storeContact({ id, address, form }: Player): void {
    const screen = repository.getScreen(id);
    if (!screen) return;
    const hasExtendedMenu = form === null ? screen.hasExtendedMenu : form === 'extended';
    if (screen.online && isSameAddress(screen, address) && screen.hasExtendedMenu === hasExtendedMenu) return;
    const lastSeenAt = formatTimestamp(clock.getTime());
    repository.updateScreen(id, { ...address, online: true, lastSeenAt, hasExtendedMenu });
  }

  return {
    players,
    getPlayer,
    updatePlayer,

    getAddress(playerId) {
      const screen = repository.getScreen(playerId);
      return screen ? { host: screen.host, port: screen.port } : (getPlayer(playerId)?.address ?? null);
    },

    recordAdvertisement({ id, name, address, isCompatible }) {
      if (getPlayer(id)) return updatePlayer(id, { isAdvertised: true, isCompatible });
      const isNew = repository.getScreen(id) === undefined;
      if (isNew) lastSeenTimes.set(id, clock.getTime());
      setPlayer({ ...createPlayer(id, address), name, isCompatible, isAdvertised: true, isOnline: isNew });
    },

    recordContact(playerId, reply) {
      const { address } = reply.route;
      const isCompatible = reply.kind === 'compatible';
      const player: Player = {
        ...(getPlayer(playerId) ?? createPlayer(playerId, address)),
        name: sanitizePlayerName(reply.info.name),
        address,
        isOnline: true,
        isCompatible,
        form: isCompatible ? getPayloadForm(reply.info) : null,
        report: isCompatible ? createPlayerReport(reply.info, clock.getTime()) : null,
      };
      lastSeenTimes.set(playerId, clock.getTime());
      setPlayer(player);
      storeContact(player);
    },

    saveScreen(playerId) {
      const player = getPlayer(playerId);
      if (!player || repository.getScreen(playerId)) return;
      repository.addScreen({
        id: playerId,
        name: player.name,
        ...player.address,
        online: player.isOnline,
        lastSeenAt: formatTimestamp(lastSeenTimes.get(playerId) ?? clock.getTime()),
        hasExtendedMenu: player.form !== 'basic',
      });
    },

    expirePlayers() {
      for (const [playerId, lastSeenTime] of lastSeenTimes) {
        if (isExpired(lastSeenTime)) updatePlayer(playerId, { isOnline: false, duplicateAddress: null });
      }
      for (const screen of repository.listScreens()) {
        const lastSeenTime = lastSeenTimes.get(screen.id) ?? Date.parse(screen.lastSeenAt);
        if (!screen.online || !isExpired(lastSeenTime)) continue;
        repository.updateScreen(screen.id, { online: false, lastSeenAt: formatTimestamp(lastSeenTime) });
      }
    },

    storeLastSeenTimes() {
      for (const [playerId, lastSeenTime] of lastSeenTimes) {
        repository.updateScreen(playerId, { lastSeenAt: formatTimestamp(lastSeenTime) });
      }
    },
  };
}
