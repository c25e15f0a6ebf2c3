import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler, type Router } from 'express';
import { LOOPBACK_HOST } from '../../hosts';
import { BRIDGE_ROUTES, type TvCommand } from '../bridgeProtocol';
import { browsePlayers } from './browsePlayers';
import { createRelayHandler } from './createRelayHandler';
import { requireLoopbackHost, requireSameOrigin } from './loopback';
import type { StandInTv } from './StandInTv';

const MAX_RELAY_BODY_SIZE = '20mb';

interface PreviewServerOptions {
  /** 0 selects a free port. */
  port: number;
  /** Returns the handler that serves the pages: Vite's, or a production build's. */
  createSiteHandler(server: Server): RequestHandler | Promise<RequestHandler>;
  /** The TVs of the control panel. */
  tvs: StandInTv[];
  /** Selects the loopback players that the app can discover and contact. */
  isPortVisible(port: number): boolean;
}

interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

function createBridgeRouter({ tvs, isPortVisible }: PreviewServerOptions): Router {
  const router = express.Router();
  router.use(BRIDGE_ROUTES.prefix, requireSameOrigin);

  router.get(BRIDGE_ROUTES.discovery, (_request, response) => {
    response.type('text/event-stream').flushHeaders();
    const stopBrowsing = browsePlayers(isPortVisible, event =>
      response.write(`data: ${JSON.stringify(event)}\n\n`),
    );
    response.on('close', stopBrowsing);
  });

  const readRawBody = express.raw({ type: '*/*', limit: MAX_RELAY_BODY_SIZE });
  router.post(BRIDGE_ROUTES.relay, readRawBody, createRelayHandler(isPortVisible));

  router.get(BRIDGE_ROUTES.tvs, (_request, response) => response.json(tvs.map(tv => tv.getStatus())));
  router.post(BRIDGE_ROUTES.tvs, express.json(), async (request, response) => {
    const { id, isPoweredOn, clockOffsetMs }: TvCommand = request.body;
    const tv = tvs.find(candidate => candidate.id === id);
    if (!tv) return response.status(404).type('text').send(`No TV has id "${id}"`);
    if (isPoweredOn !== undefined) await (isPoweredOn ? tv.powerOn() : tv.powerOff());
    if (clockOffsetMs !== undefined) tv.player.device.setTime(Date.now() + clockOffsetMs);
    return response.json(tv.getStatus());
  });
  return router;
}

export async function startPreviewServer(options: PreviewServerOptions): Promise<PreviewServer> {
  const app = express();
  const server = createServer(app);
  app.use(requireLoopbackHost, createBridgeRouter(options), await options.createSiteHandler(server));
  await once(server.listen(options.port, LOOPBACK_HOST), 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
