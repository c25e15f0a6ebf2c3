import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { DEFAULT_PLAYER_PORT } from '../../src/protocol/constants';
import { systemClock, type Clock } from '../../src/services/Clock';
import { LOOPBACK_HOST, WILDCARD_HOST } from '../hosts';
import { advertisePlayer } from './advertisePlayer';
import { createPlayerApp } from './createPlayerApp';
import { PlayerDevice } from './PlayerDevice';

const DEFAULT_NAME = 'Menu Board TV';

export interface PlayerOptions {
  /** Holds the id, name, menu and images across restarts. Created if it is missing. */
  dataDirectory: string;
  /** 0 selects a free port. */
  port?: number;
  /** The IPv4 address of the interface for HTTP and mDNS. Defaults to loopback. */
  host?: string;
  /** Defaults to the stored id, or to a random one at the first start. */
  id?: string;
  /** The name until `PUT /name` assigns one. */
  name?: string;
  clock?: Clock;
  /** The TV's time at start. It advances with `clock`. */
  startTimeMs?: number;
  /** False makes a strict player of the basic protocol, which rejects every addition. */
  hasExtendedMenu?: boolean;
  /** False disables mDNS. */
  shouldAdvertise?: boolean;
}

export interface RunningPlayer {
  id: string;
  host: string;
  port: number;
  /** The origin of the protocol endpoints, and the address of the TV picture. */
  url: string;
  device: PlayerDevice;
  /** Drops open connections, as a power cut does. Later calls do nothing. */
  stop(): Promise<void>;
}

export async function startPlayer({
  dataDirectory,
  port: requestedPort = DEFAULT_PLAYER_PORT,
  host = LOOPBACK_HOST,
  id,
  name = DEFAULT_NAME,
  clock = systemClock,
  startTimeMs,
  hasExtendedMenu = true,
  shouldAdvertise = true,
}: PlayerOptions): Promise<RunningPlayer> {
  const device = new PlayerDevice({ dataDirectory, id, name, clock, hasExtendedMenu });
  if (startTimeMs !== undefined) device.setTime(startTimeMs);

  const server = createServer(createPlayerApp(device, host)).listen(requestedPort, host);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const stopAdvertising = shouldAdvertise ? advertisePlayer(device, host, port) : undefined;

  async function stopPlayer(): Promise<void> {
    if (!server.listening) return;
    server.close();
    server.closeAllConnections();
    await Promise.all([once(server, 'close'), stopAdvertising?.()]);
  }

  const url = `http://${host === WILDCARD_HOST ? LOOPBACK_HOST : host}:${port}`;
  return { id: device.getInfo().id, host, port, url, device, stop: stopPlayer };
}
