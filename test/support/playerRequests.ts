import { createHash } from 'node:crypto';

export function getSha256(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Returns bytes that start with the JPEG signature and are unique to `label`. They do not decode. */
export function createJpegStub(label) {
  const bytes = Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), Buffer.from(label)]);
  return { bytes, hash: getSha256(bytes) };
}

/** Uses a connection of its own, since a pooled one would outlive a player that restarts. */
export async function sendRequest(player, method, path, body) {
  const response = await fetch(player.url + path, {
    method,
    body,
    duplex: 'half',
    headers: { connection: 'close' },
  });
  const text = await response.text();
  return { status: response.status, body: text === '' ? null : JSON.parse(text) };
}

export const getInfo = async player => (await sendRequest(player, 'GET', '/info')).body;
export const putImage = (player, { hash, bytes }) => sendRequest(player, 'PUT', `/images/${hash}`, bytes);
export const putMenu = (player, payload) => sendRequest(player, 'PUT', '/menu', JSON.stringify(payload));
export const putName = (player, name) => sendRequest(player, 'PUT', '/name', JSON.stringify({ name }));
