import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request as createRequest } from 'node:http';
import path from 'node:path';
import { Readable } from 'node:stream';
import { convertToBasicPayload } from '../../src/protocol/convertToBasicPayload';
import { createTestPayload } from '../../test/factories/menus';
import { createFakeClock } from '../../test/fakes/fakeClock';
import {
  createJpegStub,
  getInfo,
  getSha256,
  putImage,
  putMenu,
  putName,
  sendRequest,
} from '../../test/support/playerRequests';
import { startTestPlayer } from '../../test/support/startTestPlayer';
import { MAX_BODY_BYTES } from './createProtocolRouter';

const IMAGE = createJpegStub('steak');

function createPayload(version, menuOverrides = {}) {
  const payload = createTestPayload();
  return { ...payload, menu: { ...payload.menu, version, ...menuOverrides } };
}

describe('GET /info', () => {
  test('describes a player without a menu', async () => {
    const player = await startTestPlayer({ id: 'tv-1', name: 'Bar', clock: createFakeClock() });

    expect(await getInfo(player)).toEqual({
      id: 'tv-1',
      name: 'Bar',
      proto: 1,
      menuVersion: null,
      images: [],
      state: 'open',
      capabilities: ['extendedMenu'],
      menuId: null,
      currentTime: '2027-01-10T09:41:00.000Z',
    });
  });

  test('reports the closed state from the closing time', async () => {
    const clock = createFakeClock(Date.parse('2027-01-10T09:01:00Z'));
    const player = await startTestPlayer({ clock });
    await putMenu(
      player,
      createTestPayload({}, { schedule: [{ weekday: 7, open: '09:00', close: '09:02' }] }),
    );
    const stateBefore = (await getInfo(player)).state;

    await clock.advanceTime(60_000);

    expect([stateBefore, (await getInfo(player)).state]).toEqual(['open', 'closed']);
  });
});

describe('PUT /images/{sha256}', () => {
  test('stores a JPEG under its hash', async () => {
    const player = await startTestPlayer();

    const response = await putImage(player, IMAGE);

    expect(response.status).toBe(201);
    expect((await getInfo(player)).images).toEqual([IMAGE.hash]);
  });

  test('answers 409 to an image that is already stored', async () => {
    const player = await startTestPlayer();
    await putImage(player, IMAGE);

    expect((await putImage(player, IMAGE)).status).toBe(409);
  });

  test.each([
    ['another hash', { ...IMAGE, hash: getSha256('other') }, /SHA-256/],
    ['no JPEG signature', { bytes: 'GIF89a', hash: getSha256('GIF89a') }, /JPEG signature/],
    ['no body', { hash: getSha256('') }, /JPEG signature/],
    ['a path in place of the hash', { ...IMAGE, hash: '..%2Fstate' }, /^sha256:/],
  ])('rejects an image with %s', async (_description, image, expectedError) => {
    const player = await startTestPlayer();

    const response = await putImage(player, image);

    expect(response).toEqual({ status: 400, body: { error: expect.stringMatching(expectedError) } });
    expect((await getInfo(player)).images).toEqual([]);
  });

  test('stores nothing when the connection closes during the body', async () => {
    const player = await startTestPlayer();
    const headers = { 'content-length': IMAGE.bytes.length };
    const request = createRequest(`${player.url}/images/${IMAGE.hash}`, { method: 'PUT', headers });
    await new Promise(resolve => request.write(IMAGE.bytes.subarray(0, 4), resolve));

    await once(request.destroy(), 'error');

    expect((await getInfo(player)).images).toEqual([]);
    expect(readdirSync(path.join(player.dataDirectory, 'images'))).toEqual([]);
  });
});

describe('PUT /menu', () => {
  test('applies a menu and answers with its version', async () => {
    const player = await startTestPlayer();
    const payload = createPayload(14);

    const response = await putMenu(player, payload);

    expect(response).toEqual({ status: 200, body: { applied: 14 } });
    expect(await getInfo(player)).toMatchObject({ menuVersion: 14, menuId: payload.menu.id });
  });

  test('defaults the additions of a basic payload', async () => {
    const player = await startTestPlayer();

    await putMenu(player, convertToBasicPayload(createTestPayload()));

    expect(player.device.getAppliedMenu().payload).toMatchObject({
      portraitRotation: 90,
      menu: { orientation: 'landscape', pages: [{ items: [{ soldOut: false, priceText: '$24.50' }] }] },
    });
  });

  test.each([
    ['malformed JSON', '{"menu":', /JSON/],
    ['no body', undefined, /^(body|menu):/],
    ['an unknown style', JSON.stringify(createPayload(2, { styleId: 'glass' })), /^menu\.styleId:/],
    ['no pages', JSON.stringify(createPayload(2, { pages: [] })), /^menu\.pages:/],
    ['an unknown time zone', JSON.stringify({ ...createPayload(2), timezone: 'Mars/Base' }), /^timezone:/],
    ['a malformed locale', JSON.stringify({ ...createPayload(2), locale: 'en-a' }), /^locale:/],
    [
      'a missing image',
      JSON.stringify(
        createTestPayload({ pages: [{ title: 'A', backgroundImageId: IMAGE.hash, items: [] }] }),
      ),
      new RegExp(`^Missing images: ${IMAGE.hash}$`),
    ],
  ])('keeps the previous menu after %s', async (_description, body, expectedError) => {
    const player = await startTestPlayer();
    await putMenu(player, createPayload(14));

    const response = await sendRequest(player, 'PUT', '/menu', body);

    expect(response).toEqual({ status: 400, body: { error: expect.stringMatching(expectedError) } });
    expect((await getInfo(player)).menuVersion).toBe(14);
  });
});

describe('PUT /name', () => {
  test('renames the player', async () => {
    const player = await startTestPlayer();

    const response = await putName(player, 'Front Bar');

    expect(response.status).toBe(204);
    expect((await getInfo(player)).name).toBe('Front Bar');
  });

  test.each([' ', 'x'.repeat(31), 7])('rejects the name %p', async name => {
    const player = await startTestPlayer({ name: 'Bar' });

    const response = await putName(player, name);

    expect(response.status).toBe(400);
    expect((await getInfo(player)).name).toBe('Bar');
  });
});

test('POST /identify answers 204 and signals the picture', async () => {
  const player = await startTestPlayer();
  const onIdentify = jest.fn();
  player.device.on('identify', onIdentify);

  const response = await sendRequest(player, 'POST', '/identify');

  expect(response.status).toBe(204);
  expect(onIdentify).toHaveBeenCalledTimes(1);
});

test('an unknown endpoint answers 404 with an error', async () => {
  const response = await sendRequest(await startTestPlayer(), 'DELETE', '/menu');

  expect(response).toEqual({ status: 404, body: { error: 'No endpoint matches DELETE /menu' } });
});

describe('the body limit', () => {
  test.each(['/menu', '/name', `/images/${IMAGE.hash}`])(
    'PUT %s answers 413 before an oversized body arrives',
    async endpoint => {
      const player = await startTestPlayer();
      const headers = { 'content-length': MAX_BODY_BYTES + 1 };
      const request = createRequest(player.url + endpoint, { method: 'PUT', headers });

      request.flushHeaders();
      const [response] = await once(request, 'response');
      request.destroy();

      expect(response.statusCode).toBe(413);
    },
  );

  test('an oversized chunked body gets 413', async () => {
    const body = Readable.from([Buffer.alloc(MAX_BODY_BYTES + 1)]);

    expect((await sendRequest(await startTestPlayer(), 'PUT', '/menu', body)).status).toBe(413);
  });

  test('an image of exactly the limit is stored', async () => {
    const image = createJpegStub('x'.repeat(MAX_BODY_BYTES - 3));

    expect((await putImage(await startTestPlayer(), image)).status).toBe(201);
  });
});

describe('without the extendedMenu capability', () => {
  const startBasicPlayer = () => startTestPlayer({ hasExtendedMenu: false });

  test('GET /info has no additions', async () => {
    const info = await getInfo(await startBasicPlayer());

    expect(Object.keys(info)).toEqual(['id', 'name', 'proto', 'menuVersion', 'images', 'state']);
  });

  test('a basic payload is applied', async () => {
    const response = await putMenu(await startBasicPlayer(), convertToBasicPayload(createPayload(3)));

    expect(response).toEqual({ status: 200, body: { applied: 3 } });
  });

  test('an extended payload is rejected', async () => {
    expect((await putMenu(await startBasicPlayer(), createPayload(3))).status).toBe(400);
  });
});
