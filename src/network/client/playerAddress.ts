import ipaddr from 'ipaddr.js';
import * as v from 'valibot';
import { portSchema } from '../../domain/screen';
import { DEFAULT_PLAYER_PORT } from '../../protocol/constants';

const LOCAL_RANGES = ['private', 'linkLocal', 'loopback'];
const TYPICAL_SUBNET_PREFIX_LENGTH = 24;

export interface PlayerAddress {
  host: string;
  port: number;
}

type AddressInputError = 'invalidHost' | 'publicHost' | 'invalidPort';

/** Accepts dotted-decimal IPv4 alone: a host name or an octal form could resolve to any address. */
export function isLocalHost(host: string): boolean {
  return ipaddr.IPv4.isValidFourPartDecimal(host) && LOCAL_RANGES.includes(ipaddr.IPv4.parse(host).range());
}

export function isLocalAddress({ host, port }: PlayerAddress): boolean {
  return isLocalHost(host) && v.is(portSchema, port);
}

export function isInSameSubnet(host: string, otherHost: string): boolean {
  if (!isLocalHost(host) || !isLocalHost(otherHost)) return false;
  return ipaddr.IPv4.parse(host).match(ipaddr.IPv4.parse(otherHost), TYPICAL_SUBNET_PREFIX_LENGTH);
}

export function isSameAddress(first: PlayerAddress, second: PlayerAddress): boolean {
  return first.host === second.host && first.port === second.port;
}

/** Returns the address as the waiting slide shows it: with the port only if it is not the default. */
export function formatAddress({ host, port }: PlayerAddress): string {
  return port === DEFAULT_PLAYER_PORT ? host : `${host}:${port}`;
}

/** Parses typed fields. `hostText` may end in ":port", and may use the comma of a decimal keypad. */
export function parseAddressInput(
  hostText: string,
  portText: string,
): { address: PlayerAddress } | { error: AddressInputError } {
  const [host = '', inlinePort = '', ...extraParts] = hostText.trim().replaceAll(',', '.').split(':');
  if (extraParts.length > 0 || !ipaddr.IPv4.isValidFourPartDecimal(host)) return { error: 'invalidHost' };
  if (!isLocalHost(host)) return { error: 'publicHost' };

  const portDigits = inlinePort || portText.trim() || String(DEFAULT_PLAYER_PORT);
  const port = Number(portDigits);
  return /^\d+$/.test(portDigits) && v.is(portSchema, port)
    ? { address: { host, port } }
    : { error: 'invalidPort' };
}
