import type { DiscoveredService } from '../../src/services/Discovery';

/** Routes of the preview server, which does for the page what a browser cannot. */
export const BRIDGE_ROUTES = {
  prefix: '/bridge/',
  /** GET: a server-sent stream of `DiscoveryEvent`. */
  discovery: '/bridge/discovery',
  /** POST `?method&url&maxResponseBytes` with the request's body: a `PlayerResponse`, or 502. */
  relay: '/bridge/relay',
  /** GET: every `TvStatus`. POST: a `TvCommand`. */
  tvs: '/bridge/tvs',
} as const;

export type DiscoveryEvent =
  { type: 'resolved'; service: DiscoveredService } | { type: 'removed'; instanceName: string };

export interface TvStatus {
  id: string;
  url: string;
  isPoweredOn: boolean;
  /** The TV's time minus the computer's. */
  clockOffsetMs: number;
}

export type TvCommand = Pick<TvStatus, 'id'> & Partial<Pick<TvStatus, 'isPoweredOn' | 'clockOffsetMs'>>;
