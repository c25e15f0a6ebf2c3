import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import type { PlayerOptions } from '../../player/startPlayer';
import { StandInTv } from '../server/StandInTv';
import { startPreviewServer } from '../server/startPreviewServer';

type TvOptions = Omit<PlayerOptions, 'dataDirectory' | 'host' | 'port'>;

/** A production build of the preview on a free port. Its app can reach only the TVs started here. */
export interface TestVenue {
  url: string;
  /** A temporary directory, deleted by `stop`. */
  directory: string;
  /** Starts a real player with a random id and advertises it over mDNS on loopback. */
  startTv(options?: TvOptions): Promise<StandInTv>;
  stop(): Promise<void>;
}

export async function startTestVenue(siteDirectory: string): Promise<TestVenue> {
  const directory = await mkdtemp(path.join(tmpdir(), 'menu-board-venue-'));
  const tvs: StandInTv[] = [];
  const server = await startPreviewServer({
    port: 0,
    tvs,
    isPortVisible: port => tvs.some(tv => tv.player.port === port),
    createSiteHandler: () => express.static(siteDirectory, { maxAge: '1h' }),
  });

  return {
    url: server.url,
    directory,
    async startTv(options) {
      const tv = await StandInTv.start({
        ...options,
        dataDirectory: await mkdtemp(path.join(directory, 'tv-')),
      });
      tvs.push(tv);
      return tv;
    },
    async stop() {
      await Promise.all([server.stop(), ...tvs.map(tv => tv.powerOff())]);
      await rm(directory, { recursive: true, force: true });
    },
  };
}
