import { createSamplePhoto } from '../../dev/preview/driver/createSamplePhoto';
import { createMenuDraft } from '../factories/menus';
import { expect, test } from './support/fixtures';

test('a seeded library survives a restart', async ({ phone, venue }) => {
  const tv = await venue.startTv({ name: 'Front Bar' });
  const menuId = await phone.launchApp({
    async seed(seeder) {
      const backgroundImageId = await seeder.addPhoto(await createSamplePhoto());
      const pages = [{ title: 'Mains', backgroundImageId, items: [] }];
      const id = seeder.library.createMenu(createMenuDraft({ pages }));
      await seeder.publishMenu(id, tv);
      return id;
    },
  });

  await phone.restartApp();

  expect((await phone.readSavedData()).screens).toMatchObject([
    { name: 'Front Bar', assignedMenuId: menuId },
  ]);
});

test('the browser file system appends, moves and lists like a phone', async ({ page, phone }) => {
  await phone.launchApp();

  const result = await page.evaluate(async () => {
    const { fileSystem } = window.previewPhone.services;
    await fileSystem.createDirectory('/cache/a/b');
    await fileSystem.writeText('/cache/a/first', 'one');
    await fileSystem.appendBytes('/cache/a/first', new TextEncoder().encode(' two'));
    await fileSystem.moveFile('/cache/a/first', '/cache/a/second');
    return [
      (await fileSystem.listDirectory('/cache/a')).sort(),
      await fileSystem.readText('/cache/a/second'),
    ];
  });

  expect(result).toEqual([['b', 'second'], 'one two']);
});

test('a TV is discovered over mDNS and answers through the relay', async ({ page, phone, venue }) => {
  const tv = await venue.startTv();
  await phone.launchApp();

  const response = await page.evaluate(async () => {
    const { discovery, playerTransport } = window.previewPhone.services;
    const { ipv4Addresses, port } = await new Promise(onResolved =>
      discovery.startScan('system', { onResolved, onRemoved() {}, onError() {} }),
    );
    const url = `http://${ipv4Addresses[0]}:${port}/info`;
    return playerTransport.sendRequest({
      method: 'GET',
      url,
      maxResponseBytes: 1e4,
      signal: new AbortController().signal,
    });
  });

  expect(JSON.parse(response.bodyText).id).toBe(tv.id);
});
