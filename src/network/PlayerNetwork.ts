import type { Observable } from '../services/createObservable';
import type { Player } from './presence/player';
import type { PresenceMonitor } from './presence/createPresenceMonitor';
import type { ScreenCommands } from './presence/createScreenCommands';
import type { PublishOutcome, PublishRun } from './publish/publishRun';

/** Everything that the app does with TVs. */
export interface PlayerNetwork
  extends ScreenCommands, Pick<PresenceMonitor, 'startDiscovery' | 'refreshPlayers'> {
  /** Whether the phone has a local network, which publishing needs. */
  isAvailable: Observable<boolean>;
  /** Whether the system denies the app local network access. */
  isAccessDenied: Observable<boolean>;
  isScanning: Observable<boolean>;
  /** The TVs that have advertised or answered since launch, by id. */
  players: Observable<ReadonlyMap<string, Player>>;
  /** The most recent publish of each screen since launch, by screen id. */
  runs: Observable<ReadonlyMap<string, PublishRun>>;
  /** Sends the menu as it is now, and saves the newly found TVs among `screenIds`. Outcomes are in order. */
  publishMenu(menuId: string, screenIds: string[]): Promise<PublishOutcome[]>;
  /** Sends the screen's current hours, closed mode and rotation with the menu that was last published to it. */
  publishDisplaySettings(screenId: string): Promise<PublishOutcome[]>;
  stopPublishing(screenIds: string[]): void;
  /** Stops scanning, polling and publishing. */
  dispose(): void;
}
