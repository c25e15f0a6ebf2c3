import { posix } from 'node:path';
import * as v from 'valibot';
import { listImageIds } from '../../src/domain/menuDocument';
import { basicPayloadSchema } from '../../src/protocol/basicPayload';
import { menuPayloadSchema } from '../../src/protocol/menuPayload';

const createResponse = (status, body) => ({
  kind: 'complete',
  status,
  bodyText: body ? JSON.stringify(body) : '',
});

function getInfo(player, clock) {
  const { id, name, proto, state, payload } = player;
  const info = {
    id,
    name,
    proto,
    state,
    menuVersion: payload?.menu.version ?? null,
    images: [...player.images],
  };
  const currentTime = new Date(clock.getTime() + player.clockOffsetMs).toISOString();
  const additions = { capabilities: ['extendedMenu'], menuId: payload?.menu.id ?? null, currentTime };
  return player.hasExtendedMenu ? { ...info, ...additions } : info;
}

function applyMenu(player, payload) {
  const isValid = v.is(player.hasExtendedMenu ? menuPayloadSchema : basicPayloadSchema, payload);
  if (!isValid || !listImageIds(payload.menu).every(imageId => player.images.has(imageId))) {
    return createResponse(400, { error: 'Invalid menu or missing image' });
  }
  player.payload = payload;
  return createResponse(200, { applied: payload.menu.version });
}

function handleRequest(player, clock, path, body) {
  if (path === '/info') return createResponse(200, getInfo(player, clock));
  if (path === '/menu') return applyMenu(player, JSON.parse(body.text));
  if (path === '/name') player.name = JSON.parse(body.text).name;
  else if (path === '/identify') player.identifiedNames.push(player.name);
  else player.images.add(posix.basename(path));
  return createResponse(path.startsWith('/images/') ? 201 : 204);
}

/**
 * Connects in-memory TVs to fake `services`, and returns `addPlayer(overrides)`. A test changes a TV by
 * assigning to its fields. `intercept(request)` may return a response, a promise, or undefined to pass.
 */
export function createFakePlayers({ playerTransport, discovery, clock }) {
  const players = [];

  playerTransport.sendRequest.mockImplementation(async request => {
    const { host, pathname: path } = new URL(request.url);
    const player = players.find(
      candidate => candidate.isOn && `${candidate.host}:${candidate.port}` === host,
    );
    if (!player) throw new Error(`ECONNREFUSED ${host}`);
    player.requests.push(`${request.method} ${path}`);
    const response = await player.intercept?.({ ...request, path });
    if (request.signal.aborted) throw new Error('Aborted');
    return response ?? handleRequest(player, clock, path, request.body);
  });

  function addPlayer({ isAdvertised = true, ...overrides } = {}) {
    const number = players.length + 1;
    const player = {
      id: `tv-${number}`,
      instanceName: `instance-${number}`,
      name: `TV ${number}`,
      host: `192.168.1.${10 + number}`,
      port: 7420,
      proto: 1,
      state: 'open',
      isOn: true,
      hasExtendedMenu: true,
      clockOffsetMs: 0,
      payload: null,
      images: new Set(),
      requests: [],
      identifiedNames: [],
      intercept: null,
      advertise() {
        const { id, instanceName, name, host, port, proto } = player;
        const txt = { id, name, proto: String(proto) };
        discovery.advertiseService({ instanceName, ipv4Addresses: [host], port, txt });
      },
      /** Holds each request whose path starts with `pathPrefix` until the returned function is called. */
      holdRequests(pathPrefix) {
        let releaseRequests;
        const release = new Promise(resolve => (releaseRequests = () => resolve(undefined)));
        player.intercept = ({ path }) => (path.startsWith(pathPrefix) ? release : undefined);
        return releaseRequests;
      },
      /** Stores the TV as a screen, as naming it does. */
      saveTo(library) {
        const { id, name, host, port, hasExtendedMenu } = player;
        library.addScreen({
          id,
          name,
          host,
          port,
          hasExtendedMenu,
          lastSeenAt: new Date(clock.getTime()).toISOString(),
        });
        return player;
      },
      ...overrides,
    };
    players.push(player);
    if (isAdvertised) player.advertise();
    return player;
  }

  return { addPlayer };
}
