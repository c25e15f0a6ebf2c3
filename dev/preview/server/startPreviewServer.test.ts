import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { startTestPlayer } from '../../../test/support/startTestPlayer';
import { startPreviewServer } from './startPreviewServer';

const SAME_ORIGIN = { 'Sec-Fetch-Site': 'same-origin' };

let player;
let server;
let isPlayerVisible;

beforeEach(async () => {
  player = await startTestPlayer();
  isPlayerVisible = true;
  server = await startPreviewServer({
    port: 0,
    tvs: [],
    isPortVisible: port => isPlayerVisible && port === player.port,
    createSiteHandler: () => (_request, response) => response.sendStatus(404),
  });
});

afterEach(() => server.stop());

async function relayRequest(url, headers = SAME_ORIGIN) {
  const query = new URLSearchParams({ method: 'GET', url, maxResponseBytes: '10000' });
  const request = createRequest(`${server.url}/bridge/relay?${query}`, {
    method: 'POST',
    headers,
    agent: false,
  });
  const [response] = await once(request.end(), 'response');
  return { status: response.statusCode, text: await readText(response) };
}

test('the relay returns the response of a player', async () => {
  const response = await relayRequest(`${player.url}/info`);

  expect(JSON.parse(JSON.parse(response.text).bodyText).id).toBe(player.id);
});

test('the relay answers 502 for a stopped player', async () => {
  await player.stop();

  expect((await relayRequest(`${player.url}/info`)).status).toBe(502);
});

test('the relay refuses a port that is not visible', async () => {
  isPlayerVisible = false;

  expect((await relayRequest(`${player.url}/info`)).status).toBe(403);
});

test('the relay refuses a path outside the protocol', async () => {
  expect((await relayRequest(`${player.url}/other`)).status).toBe(403);
});

test('the relay refuses a host other than the loopback address', async () => {
  expect((await relayRequest(`http://localhost:${player.port}/info`)).status).toBe(403);
});

test.each([
  ['another site', { 'Sec-Fetch-Site': 'cross-site' }],
  ['another port of this site', { 'Sec-Fetch-Site': 'same-site' }],
  ['an unknown origin', {}],
  ['a page under another host name', { ...SAME_ORIGIN, Host: 'preview.invalid' }],
])('a request from %s is refused', async (_source, headers) => {
  expect((await relayRequest(`${player.url}/info`, headers)).status).toBe(403);
});
