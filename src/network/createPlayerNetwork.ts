import { buildDisplayFields, buildMenuPayload } from '../protocol/buildMenuPayload';
import type { Services } from '../services/Services';
import { createPlayerClient } from './client/createPlayerClient';
import type { PlayerNetwork } from './PlayerNetwork';
import { createAdvertisementList } from './presence/createAdvertisementList';
import { createConnectivity } from './presence/createConnectivity';
import { createPlayerRegistry } from './presence/createPlayerRegistry';
import { createPresenceMonitor } from './presence/createPresenceMonitor';
import { createProber } from './presence/createProber';
import { createScanner } from './presence/createScanner';
import { createScreenCommands } from './presence/createScreenCommands';
import { createPublishQueue } from './publish/createPublishQueue';
import type { PublishOutcome } from './publish/publishRun';
import type { Repository } from './Repository';

export type NetworkServices = Pick<
  Services,
  'appLifecycle' | 'clock' | 'discovery' | 'fileSystem' | 'networkStatus' | 'playerTransport'
>;

/** Connects the network's parts and starts monitoring. */
export function createPlayerNetwork(
  services: NetworkServices,
  repository: Repository,
  createId: () => string,
): PlayerNetwork {
  const { appLifecycle, clock, fileSystem } = services;
  const connectivity = createConnectivity(services.networkStatus);
  const client = createPlayerClient(services, connectivity);
  const registry = createPlayerRegistry(repository, clock);
  const advertisements = createAdvertisementList(registry, connectivity.getWifiAddress);
  const scanner = createScanner(services, {
    onResolved(service, record) {
      const target = advertisements.addService(service, record);
      if (target) void prober.probeTarget(target);
    },
    onRemoved: advertisements.removeService,
  });
  const prober = createProber({ client, registry, repository, onAnswer: scanner.recordAccess });
  const parts = { advertisements, client, connectivity, prober, registry, repository, scanner };
  const monitor = createPresenceMonitor({ ...parts, appLifecycle, clock });
  const queue = createPublishQueue({ ...parts, fileSystem, createId, onJobEnd: handleJobEnd });

  function handleJobEnd(screenId: string, outcome: PublishOutcome): void {
    void repository.flushChanges();
    const address = registry.getAddress(screenId);
    // New hours can change the TV's state, and an unreachable TV may have a new address.
    if (outcome.status === 'done' && address) void prober.probeTarget({ playerId: screenId, address });
    if (outcome.status === 'failed' && outcome.reason === 'unreachable') monitor.startDiscovery();
  }

  const stopLifecycleMonitoring = monitor.startMonitoring();
  const stopNetworkMonitoring = connectivity.startMonitoring(({ isLinkLost }) => {
    if (isLinkLost) queue.abortJobs('networkLost');
    monitor.handleNetworkChange();
  });

  return {
    ...createScreenCommands(parts),
    isAvailable: connectivity.isAvailable,
    isAccessDenied: scanner.isAccessDenied,
    isScanning: scanner.isScanning,
    players: registry.players,
    runs: queue.runs,
    startDiscovery: monitor.startDiscovery,
    refreshPlayers: monitor.refreshPlayers,

    publishMenu(menuId, screenIds) {
      const menu = repository.getMenu(menuId);
      if (!menu) throw new RangeError(`menuId must name a stored menu, received ${menuId}`);
      const priceFormat = repository.getPriceFormat();
      screenIds.forEach(registry.saveScreen);
      return queue.enqueueRequests(
        screenIds.map(screenId => {
          const payload = buildMenuPayload(menu, priceFormat, repository.getDisplaySettings(screenId));
          return { screenId, payload, priceFormat, content: 'menu' };
        }),
      );
    },

    publishDisplaySettings(screenId) {
      const snapshot = repository.getSnapshot(screenId);
      if (!snapshot) throw new RangeError(`screenId must name a published screen, received ${screenId}`);
      const payload = { ...snapshot.payload, ...buildDisplayFields(repository.getDisplaySettings(screenId)) };
      return queue.enqueueRequests([
        { screenId, payload, priceFormat: snapshot.priceFormat, content: 'displaySettings' },
      ]);
    },

    stopPublishing: screenIds => queue.abortJobs('stopped', screenIds),

    dispose() {
      stopNetworkMonitoring();
      stopLifecycleMonitoring();
      queue.abortJobs('stopped');
    },
  };
}
