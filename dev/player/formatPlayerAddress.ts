import { networkInterfaces } from 'node:os';
import { formatAddress } from '../../src/network/client/playerAddress';
import { LOOPBACK_HOST, WILDCARD_HOST } from '../hosts';

function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap(entries => entries ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? LOOPBACK_HOST;
}

/** Returns the address that a phone can add. The port is omitted when it is the default. */
export function formatPlayerAddress(host: string, port: number): string {
  return formatAddress({ host: host === WILDCARD_HOST ? findNetworkAddress() : host, port });
}
