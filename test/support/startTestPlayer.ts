import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startPlayer } from '../../dev/player/startPlayer';

const players = [];
const directories = [];

afterEach(async () => {
  await Promise.all(players.splice(0).map(player => player.stop()));
  directories.splice(0).forEach(directory => rmSync(directory, { recursive: true, force: true }));
});

/** Starts a real player on a free loopback port, without mDNS. It is stopped and deleted after the test. */
export async function startTestPlayer(options = {}) {
  const dataDirectory = options.dataDirectory ?? mkdtempSync(path.join(tmpdir(), 'menu-board-player-'));
  directories.push(dataDirectory);
  const player = await startPlayer({ port: 0, shouldAdvertise: false, ...options, dataDirectory });
  players.push(player);
  return { ...player, dataDirectory };
}
