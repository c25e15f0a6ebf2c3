import path from 'node:path';
import { parseArgs } from 'node:util';
import { createViteConfig } from './vite/createViteConfig';
import { PROJECT_DIRECTORY } from './vite/directories';
import { StandInTv } from './server/StandInTv';
import { startPreviewServer } from './server/startPreviewServer';

/** The browser stores the phone's files by origin, so the port must be the same at every start. */
const DEFAULT_PORT = 7400;
const TV_NAMES = ['Left TV', 'Right TV'];

async function startPreview(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      port: { type: 'string', default: String(DEFAULT_PORT) },
      // Hides every player but this preview's two.
      isolated: { type: 'boolean', default: false },
    },
  });

  const tvs = await Promise.all(
    TV_NAMES.map((name, index) =>
      StandInTv.start({
        name,
        dataDirectory: path.join(PROJECT_DIRECTORY, '.dev-data', `preview-tv-${index + 1}`),
      }),
    ),
  );
  const previewServer = await startPreviewServer({
    port: Number(options.port),
    tvs,
    isPortVisible: port => !options.isolated || tvs.some(tv => tv.player.port === port),
    async createSiteHandler(server) {
      const { createServer } = await import('vite');
      const config = { ...(await createViteConfig()), server: { middlewareMode: true, hmr: { server } } };
      return (await createServer(config)).middlewares;
    },
  });

  console.log(`Menu Board preview: ${previewServer.url}`);
  tvs.forEach((tv, index) => console.log(`  ${TV_NAMES[index]}: ${tv.player.url}`));
  console.log('Press Ctrl-C to stop.');

  // Everything runs in this process. The players stop first so that they withdraw their mDNS records.
  const exitProcess = (): void =>
    void Promise.all(tvs.map(tv => tv.powerOff())).finally(() => process.exit());
  process.once('SIGINT', exitProcess).once('SIGTERM', exitProcess);
}

startPreview().catch((error: NodeJS.ErrnoException) => {
  console.error(error.code === 'EADDRINUSE' ? `${error.message}. Try: npm run dev -- --port 0` : error);
  process.exit(1);
});
