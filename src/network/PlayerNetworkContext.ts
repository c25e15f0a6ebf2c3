import { createRequiredContext } from '../services/createRequiredContext';
import type { PlayerNetwork } from './PlayerNetwork';

export const [PlayerNetworkContext, usePlayerNetwork] =
  createRequiredContext<PlayerNetwork>('PlayerNetworkContext');
