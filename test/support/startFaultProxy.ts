import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';

const TRICKLE_INTERVAL_MS = 5;
const proxies = [];

afterEach(() => Promise.all(proxies.splice(0).map(proxy => proxy.stop())));

const createResponder =
  (status, body, headers = {}) =>
  ({ request, response }) =>
    request.resume().on('end', () => response.writeHead(status, headers).end(body));

/** Each fault handles one request. `forward(onResponse?)` passes the request on to the real player. */
export const FAULTS = {
  neverAnswer: ({ request }) => request.resume(),
  trickle({ request, response }) {
    request.resume();
    response.writeHead(200);
    const timer = setInterval(() => response.write(' '), TRICKLE_INTERVAL_MS);
    response.on('close', () => clearInterval(timer));
  },
  dropConnection: ({ request }) => request.socket.destroy(),
  dropMidReply({ request, response }) {
    request.resume();
    response.writeHead(200, { 'Content-Length': 100 }).write('{"id":', () => request.socket.destroy());
  },
  /** The player receives all but the last byte of the body. */
  dropMidBody({ request, openUpstream }) {
    request.once('data', chunk => {
      const upstream = openUpstream();
      upstream.write(chunk.subarray(0, -1), () => {
        upstream.destroy();
        request.socket.destroy();
      });
    });
  },
  /** The player handles the request, and its reply is lost. */
  dropReply: ({ request, forward }) => forward(() => request.socket.destroy()),
  status400: createResponder(400, '{"error":"Invalid"}'),
  status500: createResponder(500, 'Internal Server Error'),
  redirect: context =>
    createResponder(307, '', { Location: context.playerUrl + context.request.url })(context),
  html: createResponder(200, '<!doctype html><title>Router login</title>', { 'Content-Type': 'text/html' }),
  oversizedJson: context =>
    createResponder(200, JSON.stringify({ padding: 'x'.repeat(10_000_000) }))(context),
  createJsonReply: body => createResponder(200, JSON.stringify(body)),
};

/** Starts an HTTP proxy on loopback in front of `player`. It is stopped after the test. */
export async function startFaultProxy(player) {
  const requests = [];
  let activeFault = null;

  const server = createServer((request, response) => {
    const { method, url, headers } = request;
    requests.push(`${method} ${url}`);
    const openUpstream = onResponse =>
      createRequest(player.url + url, { method, headers, agent: false }, onResponse).on('error', () =>
        response.destroy(),
      );
    const relayResponse = reply => reply.pipe(response.writeHead(reply.statusCode, reply.headers));
    const forward = (onResponse = relayResponse) => request.pipe(openUpstream(onResponse));

    if (activeFault?.path !== url) return forward();
    activeFault.handle({ request, response, forward, openUpstream, playerUrl: player.url });
    activeFault.onRequest({ closed: once(response, 'close') });
  });

  async function startListening(port) {
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return server.address().port;
  }

  const port = await startListening(0);
  const proxy = {
    port,
    requests,
    /** Applies `handle` to requests for `path`. Resolves at the first, with a promise of its socket closing. */
    setFault: (path, handle) => new Promise(onRequest => (activeFault = { path, handle, onRequest })),
    clearFault: () => (activeFault = null),
    refuseConnections: () => server.close(),
    restart: () => startListening(port),
    async stop() {
      if (!server.listening) return;
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  proxies.push(proxy);
  return proxy;
}
