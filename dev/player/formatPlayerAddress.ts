import { networkInterfaces } from 'node:os';
import { DEFAULT_PLAYER_PORT } from '../../src/protocol/constants';

export const LOOPBACK_HOST = '127.0.0.1';
export const WILDCARD_HOST = '0.0.0.0';

function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap(entries => entries ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? LOOPBACK_HOST;
}

/** Returns the address that a phone can add. The port is omitted when it is the default. */
export function formatPlayerAddress(host: string, port: number): string {
  const address = host === WILDCARD_HOST ? findNetworkAddress() : host;
  return port === DEFAULT_PLAYER_PORT ? address : `${address}:${port}`;
}
