import { createSamplePhoto } from '../../dev/preview/driver/createSamplePhoto';
import type { StandInTv } from '../../dev/preview/server/StandInTv';
import { clickButton } from '../../test/e2e/support/controls';
import { expect, scene } from './scene';
import { seedSampleLibrary } from './seedSampleLibrary';

const LONG_SCREEN_NAME = 'Upstairs function room balcony';

/** Matches the relayed requests to `tv` whose path starts with `path`. */
function matchRequest(tv: StandInTv, path: string): (url: URL) => boolean {
  return url => url.searchParams.get('url')?.startsWith(tv.player.url + path) ?? false;
}

scene('several screens', async ({ page, phone, venue, capture }) => {
  const [frontBar, window, garden, backBar] = [
    await venue.startTv({ name: 'Front Bar' }),
    await venue.startTv({ name: 'Window' }),
    await venue.startTv({ name: 'Beer Garden' }),
    await venue.startTv({ name: 'Back Bar' }),
  ];
  const newerInfo = JSON.stringify({ id: backBar.id, name: 'Back Bar', proto: 2 });
  await page.route(matchRequest(backBar, '/info'), route =>
    route.fulfill({ json: { kind: 'complete', status: 200, bodyText: newerInfo } }),
  );
  const imageIds: string[] = [];
  await phone.launchApp({
    async seed(seeder) {
      const { library } = seeder;
      [frontBar, window].forEach(seeder.addScreen);
      const { dinner, cocktails, bakery } = await seedSampleLibrary(seeder, { frontBar, window });
      seeder.setAge(3_600_000);
      await seeder.publishMenu(cocktails, garden);
      await garden.powerOff();
      seeder.setAge(0);
      await seeder.publishMenu(bakery, backBar);
      for (const [index, item] of (library.getMenu(dinner)?.pages[1]?.items.slice(0, 3) ?? []).entries()) {
        imageIds.push(await seeder.addPhoto(await createSamplePhoto(index)));
        library.updateItem(dinner, item.id, { imageId: imageIds[index] });
      }
    },
  });

  await clickButton(page, 'Publish Dinner');
  await page.getByRole('checkbox', { name: 'Window' }).click();
  await page.getByRole('checkbox', { name: 'Beer Garden' }).click();
  await expect(page.getByText('Update the TV app first')).toBeVisible();
  await capture('choose');

  let failRequests = (): void => undefined;
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  for (const matcher of [matchRequest(window, `/images/${imageIds[1]}`), matchRequest(garden, '/info')]) {
    await page.route(matcher, route => failure.then(() => route.abort()));
  }
  await clickButton(page, 'Publish to 3 screens');
  await expect(page.getByText('Live now')).toBeVisible();
  await capture('sending');

  failRequests();
  await expect(page.getByText('Live on 1 of 3 screens')).toBeVisible();
  await capture('results');
});

scene('first TV', async ({ page, phone, venue, capture }) => {
  await phone.launchApp({ seed: seedSampleLibrary });
  await clickButton(page, 'Publish Dinner');
  await capture('no-screens');

  await venue.startTv({ name: 'Front Bar' });
  await expect(page.getByRole('checkbox')).toBeChecked();
  await capture('new-tv');

  await clickButton(page, 'Publish to 1 screen');
  await expect(page.getByText('Dinner is live')).toBeVisible();
  await capture('published');
});

scene('no Wi-Fi', async ({ page, phone, venue, capture }) => {
  const tvs = {
    frontBar: await venue.startTv({ name: 'Front Bar' }),
    window: await venue.startTv({ name: 'Window' }),
  };
  await phone.launchApp({
    device: { connectionType: 'cellular' },
    seed: seeder => seedSampleLibrary(seeder, tvs),
  });
  await clickButton(page, 'Publish Dinner');
  await capture('no-wifi');
});

scene('local network denied', async ({ page, phone, capture }) => {
  await phone.launchApp({ device: { isLocalNetworkAllowed: false }, seed: seedSampleLibrary });
  await clickButton(page, 'Publish Dinner');
  await capture('permission-denied');
});

scene('long names and a basic player', async ({ page, phone, venue, capture }) => {
  const name = 'Sunday roasts and the specials of winter';
  const tv = await venue.startTv({ name: LONG_SCREEN_NAME, hasExtendedMenu: false });
  await phone.launchApp({
    async seed(seeder) {
      const { dinner } = await seedSampleLibrary(seeder, { window: tv });
      seeder.library.renameMenu(dinner, name);
      seeder.library.updateAppearance(dinner, { orientation: 'portrait' });
    },
  });
  await clickButton(page, `Publish ${name}`);
  await capture('basic-player');

  await tv.powerOff();
  await clickButton(page, 'Publish to 1 screen');
  await capture('unreachable');
});

scene('empty menu', async ({ page, phone, capture }) => {
  const draft = { name: 'Dinner', styleId: 'woodgrain' as const, pages: [{ title: '', items: [] }] };
  await phone.launchApp({ seed: ({ library }) => library.createMenu(draft) });
  await clickButton(page, 'Publish Dinner');
  await capture('empty-menu');
});
