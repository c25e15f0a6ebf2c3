import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Bonjour } from 'bonjour-service';
import { SERVICE_TYPE } from '../../src/protocol/constants';
import { createTestPayload } from '../../test/factories/menus';
import { createFakeClock } from '../../test/fakes/fakeClock';
import { createJpegStub, getInfo, putImage, putMenu, putName } from '../../test/support/playerRequests';
import { startTestPlayer } from '../../test/support/startTestPlayer';
import { UPLOAD_RETENTION_MS } from './openImageStore';

const IMAGE = createJpegStub('steak');
const PHOTO_PAYLOAD = createTestPayload({
  pages: [{ title: 'Mains', backgroundImageId: IMAGE.hash, items: [] }],
});

async function restartPlayer(player, options = {}) {
  await player.stop();
  return startTestPlayer({ dataDirectory: player.dataDirectory, ...options });
}

describe('storage', () => {
  test('a restart keeps the id, name, menu and images', async () => {
    const player = await startTestPlayer({ clock: createFakeClock() });
    await putName(player, 'Front Bar');
    await putImage(player, IMAGE);
    await putMenu(player, PHOTO_PAYLOAD);
    const expectedInfo = await getInfo(player);

    const restartedPlayer = await restartPlayer(player, { clock: createFakeClock() });

    expect(await getInfo(restartedPlayer)).toEqual(expectedInfo);
  });

  test('a restart keeps the time at which the menu was applied', async () => {
    const player = await startTestPlayer({ clock: createFakeClock(1000) });
    await putMenu(player, createTestPayload());

    const restartedPlayer = await restartPlayer(player, { clock: createFakeClock(9000) });

    expect(restartedPlayer.device.getAppliedMenu().appliedAtMs).toBe(1000);
  });

  test('an invalid state file stops the start and is left unchanged', async () => {
    const player = await startTestPlayer();
    const statePath = path.join(player.dataDirectory, 'state.json');
    writeFileSync(statePath, '{"id":');

    await expect(restartPlayer(player)).rejects.toThrow(`${statePath} is invalid`);
    expect(readFileSync(statePath, 'utf8')).toBe('{"id":');
  });

  test('a failed write answers 500 and does not apply the menu', async () => {
    const player = await startTestPlayer();
    const statePath = path.join(player.dataDirectory, 'state.json');
    rmSync(statePath);
    mkdirSync(statePath);

    const response = await putMenu(player, createTestPayload());

    expect(response.status).toBe(500);
    expect((await getInfo(player)).menuVersion).toBeNull();
  });

  test('the temporary file of an interrupted write is not an image', async () => {
    const player = await startTestPlayer();
    writeFileSync(path.join(player.dataDirectory, 'images', `${IMAGE.hash}.jpg.1234`), 'partial');

    expect((await getInfo(await restartPlayer(player))).images).toEqual([]);
  });
});

describe('pruning', () => {
  test('an image is deleted when the next menu does not use it', async () => {
    const player = await startTestPlayer();
    await putImage(player, IMAGE);
    await putMenu(player, PHOTO_PAYLOAD);

    await putMenu(player, createTestPayload());

    expect((await getInfo(player)).images).toEqual([]);
    expect(readdirSync(path.join(player.dataDirectory, 'images'))).toEqual([]);
  });

  test('the upload of an unfinished publish survives another publish', async () => {
    const player = await startTestPlayer();
    await putImage(player, IMAGE);

    await putMenu(player, createTestPayload());

    expect((await putMenu(player, PHOTO_PAYLOAD)).status).toBe(200);
  });

  test('the upload of an unfinished publish survives a restart', async () => {
    const player = await startTestPlayer();
    await putImage(player, IMAGE);

    expect((await getInfo(await restartPlayer(player))).images).toEqual([IMAGE.hash]);
  });

  test('an unused upload is deleted after the retention period', async () => {
    const clock = createFakeClock();
    const player = await startTestPlayer({ clock });
    await putImage(player, IMAGE);
    await clock.advanceTime(UPLOAD_RETENTION_MS);

    await putMenu(player, createTestPayload());

    expect((await getInfo(player)).images).toEqual([]);
  });
});

test('the time advances from startTimeMs', async () => {
  const clock = createFakeClock();
  const player = await startTestPlayer({ clock, startTimeMs: Date.parse('2020-05-01T12:00:00Z') });

  await clock.advanceTime(5000);

  expect((await getInfo(player)).currentTime).toBe('2020-05-01T12:00:05.000Z');
});

test('a port that is in use fails the start', async () => {
  const { port } = await startTestPlayer();

  await expect(startTestPlayer({ port })).rejects.toThrow('EADDRINUSE');
});

describe('mDNS', () => {
  async function findService(id) {
    const bonjour = new Bonjour({ interface: '127.0.0.1', bind: '0.0.0.0' });
    const service = await new Promise(resolve => {
      bonjour.find({ type: SERVICE_TYPE, txt: { id } }, resolve);
    });
    await new Promise(resolve => bonjour.destroy(resolve));
    return service;
  }

  test('the player is advertised on loopback', async () => {
    const player = await startTestPlayer({ id: randomUUID(), name: 'Bar', shouldAdvertise: true });

    expect(await findService(player.id)).toMatchObject({
      port: player.port,
      referer: { address: '127.0.0.1' },
      txt: { id: player.id, name: 'Bar', proto: '1', menuVersion: '0' },
    });
  });

  test('the TXT record follows a rename', async () => {
    const player = await startTestPlayer({ id: randomUUID(), shouldAdvertise: true });

    await putName(player, 'Café');

    expect((await findService(player.id)).txt.name).toBe('Café');
  });
});
