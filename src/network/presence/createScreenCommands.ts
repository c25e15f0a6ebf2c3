import * as v from 'valibot';
import { screenNameSchema } from '../../domain/screen';
import type { PlayerAddress } from '../client/playerAddress';
import type { PlayerClient } from '../client/createPlayerClient';
import type { ScreenRepository } from '../Repository';
import type { Connectivity } from './createConnectivity';
import type { PlayerRegistry } from './createPlayerRegistry';
import type { Prober } from './createProber';

type AddScreenResult =
  | { status: 'added' | 'alreadySaved' | 'duplicateId'; screenId: string }
  | { status: 'unreachable' | 'protocolMismatch' };

type IdentifyResult = 'done' | 'unreachable' | 'protocolMismatch';

/** The owner's commands for one TV. None rejects on a network fault. */
export interface ScreenCommands {
  /** Saves the TV at `address` under its own name. */
  addScreenByAddress(address: PlayerAddress): Promise<AddScreenResult>;
  /** Saves `name` at once, with the TV if it is newly found, and sends it now or at the next contact. */
  renameScreen(screenId: string, name: string): void;
  /** Makes the TV flash its name, after sending a pending one. */
  identifyScreen(screenId: string): Promise<IdentifyResult>;
}

interface ScreenCommandDependencies {
  client: PlayerClient;
  connectivity: Connectivity;
  prober: Prober;
  registry: PlayerRegistry;
  repository: ScreenRepository;
}

export function createScreenCommands(dependencies: ScreenCommandDependencies): ScreenCommands {
  const { client, connectivity, prober, registry, repository } = dependencies;

  return {
    async addScreenByAddress(address) {
      const reply = await client.getInfo(address);
      if (reply.kind === 'failed') return { status: 'unreachable' };
      if (reply.kind === 'incompatible') return { status: 'protocolMismatch' };

      const screenId = reply.info.id;
      if (!(await prober.applyReply(screenId, reply))) return { status: 'duplicateId', screenId };
      const status = repository.getScreen(screenId) ? 'alreadySaved' : 'added';
      registry.saveScreen(screenId);
      return { status, screenId };
    },

    renameScreen(screenId, name) {
      v.assert(screenNameSchema, name);
      registry.saveScreen(screenId);
      repository.updateScreen(screenId, { name });
      const address = registry.getAddress(screenId);
      if (address && connectivity.isAvailable.getValue())
        void prober.probeTarget({ playerId: screenId, address });
    },

    async identifyScreen(screenId) {
      if (!connectivity.isAvailable.getValue()) return 'unreachable';
      const reply = await prober.connectToPlayer(screenId);
      if (reply.kind === 'failed') return 'unreachable';
      if (reply.kind === 'incompatible') return 'protocolMismatch';
      await prober.sendPendingName(reply);
      return (await client.postIdentify(reply.route)) === 'done' ? 'done' : 'unreachable';
    },
  };
}
