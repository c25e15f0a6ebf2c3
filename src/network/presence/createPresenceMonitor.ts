import type { Services } from '../../services/Services';
import { formatAddress } from '../client/playerAddress';
import type { ScreenRepository } from '../Repository';
import type { AdvertisementList, ProbeTarget } from './createAdvertisementList';
import type { Connectivity } from './createConnectivity';
import type { PlayerRegistry } from './createPlayerRegistry';
import type { Prober } from './createProber';
import type { Scanner } from './createScanner';

export const POLL_INTERVAL_MS = 10_000;

/** Decides when to scan and to poll. */
export interface PresenceMonitor {
  /** Scans and polls if the phone has a local link, now and on each later return to the foreground. */
  startDiscovery(): void;
  /** Scans and polls on any network, at the owner's request. Resolves when every probe has settled. */
  refreshPlayers(): Promise<void>;
  handleNetworkChange(): void;
  /** Follows the app's lifecycle until the returned function is called. */
  startMonitoring(): () => void;
}

interface PresenceMonitorDependencies extends Pick<Services, 'appLifecycle' | 'clock'> {
  advertisements: AdvertisementList;
  connectivity: Connectivity;
  prober: Prober;
  registry: PlayerRegistry;
  repository: ScreenRepository;
  scanner: Scanner;
}

export function createPresenceMonitor(dependencies: PresenceMonitorDependencies): PresenceMonitor {
  const { appLifecycle, clock, advertisements, connectivity, prober, registry, repository, scanner } =
    dependencies;
  // The first scan triggers the iOS permission prompt, so a fresh install waits until the owner looks for a TV.
  let isDiscoveryRequested = false;
  let cancelPollTimer: (() => void) | undefined;

  function listProbeTargets(): ProbeTarget[] {
    const saved = repository
      .listScreens()
      .map(({ id, host, port }) => ({ playerId: id, address: { host, port } }));
    const duplicates = [...registry.players.getValue().values()].flatMap(({ id, duplicateAddress }) =>
      duplicateAddress ? [{ playerId: id, address: duplicateAddress }] : [],
    );
    const targets = [...saved, ...advertisements.listTargets(), ...duplicates];
    const getKey = (target: ProbeTarget): string => `${formatAddress(target.address)} ${target.playerId}`;
    return [...new Map(targets.map(target => [getKey(target), target])).values()];
  }

  async function probeAllTargets(): Promise<void> {
    await Promise.all(listProbeTargets().map(prober.probeTarget));
  }

  function scanAndProbe(): Promise<void> {
    advertisements.removeTargets(target => !registry.getPlayer(target.playerId)?.isOnline);
    scanner.startScan();
    return probeAllTargets();
  }

  function updateDiscovery(): void {
    const isNeeded = isDiscoveryRequested || repository.listScreens().length > 0;
    if (isNeeded && appLifecycle.isInForeground() && connectivity.hasLocalLink()) void scanAndProbe();
    else scanner.stopScan();
  }

  function schedulePoll(): void {
    registry.expirePlayers();
    cancelPollTimer = clock.startTimer(() => {
      if (connectivity.hasLocalLink()) void probeAllTargets();
      schedulePoll();
    }, POLL_INTERVAL_MS);
  }

  function handleLifecycleChange(isInForeground: boolean): void {
    cancelPollTimer?.();
    updateDiscovery();
    if (!isInForeground) return registry.storeLastSeenTimes();
    schedulePoll();
    void connectivity.updateState();
  }

  return {
    startDiscovery() {
      isDiscoveryRequested = true;
      if (connectivity.hasLocalLink()) updateDiscovery();
    },
    async refreshPlayers() {
      isDiscoveryRequested = true;
      await connectivity.updateState();
      await scanAndProbe();
    },
    handleNetworkChange() {
      advertisements.removeTargets(() => true);
      updateDiscovery();
    },
    startMonitoring() {
      if (appLifecycle.isInForeground()) schedulePoll();
      const unsubscribe = appLifecycle.subscribe(handleLifecycleChange);
      return () => {
        unsubscribe();
        cancelPollTimer?.();
        scanner.stopScan();
      };
    },
  };
}
