import type { Page } from '@playwright/test';
import { createStarterDraft } from '../../src/domain/starters/createStarterDraft';
import { expect, scene, SCENE_TIME_MS } from './scene';
import { seedSampleLibrary } from './seedSampleLibrary';
import { seedWeekHours } from './seedWeekHours';
import { suspendLongTimers } from './suspendLongTimers';

const DAY_MS = 86_400_000;

async function openScreensTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Screens' }).click();
}

scene('empty', async ({ page, phone, capture }) => {
  await phone.launchApp();
  await openScreensTab(page);
  await capture('empty');

  await page.getByRole('button', { name: 'Add by address' }).click();
  await page.getByLabel('Address', { exact: true }).fill('192.168.1');
  await capture('add-by-address');
  await page.getByRole('button', { name: 'Connect' }).click();
  await capture('add-by-address-invalid');
});

scene('list', async ({ page, phone, venue, capture }) => {
  const frontBar = await venue.startTv({ name: 'Front Bar' });
  const window = await venue.startTv({ name: 'Window' });
  const backBar = await venue.startTv({ name: 'Back Bar' });
  const beerGarden = await venue.startTv({ name: 'Beer Garden' });
  await venue.startTv({ name: 'Fire TV Stick' });
  await phone.launchApp({
    async seed(seeder) {
      const menuIds = await seedSampleLibrary(seeder, { frontBar, window });
      seeder.addScreen(backBar);
      const days = [{ weekday: 5, open: '17:00', close: '23:00' }];
      seeder.library.setSchedule(backBar.id, { days, timezone: 'Europe/London' });
      seeder.setAge(13 * DAY_MS);
      await seeder.publishMenu(menuIds.tacos, backBar);
      await seeder.publishMenu(menuIds.cocktails, beerGarden);
      await beerGarden.powerOff();
    },
  });
  await openScreensTab(page);
  await expect(page.getByText('New TV found')).toBeVisible();
  await capture('list');

  await phone.updateDevice({ connectionType: 'cellular' });
  await capture('no-wifi');
  await phone.updateDevice({ connectionType: 'wifi', isLocalNetworkAllowed: false });
  await capture('local-network-denied');
});

scene('set up', async ({ page, phone, venue, capture }) => {
  await venue.startTv({ name: 'Fire TV Stick' });
  await phone.launchApp({ seed: seeder => seedSampleLibrary(seeder) });
  await openScreensTab(page);
  await page.getByRole('button', { name: 'Set up Fire TV Stick' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Counter');
  await capture('name');

  await page.getByRole('button', { name: 'Save and choose a menu' }).click();
  await page.getByRole('radio', { name: 'Cocktails' }).click();
  await capture('assign');
});

scene('detail', async ({ page, phone, venue, capture }) => {
  const frontBar = await venue.startTv({ name: 'Front Bar' });
  await phone.launchApp({
    async seed(seeder) {
      await seedSampleLibrary(seeder, { frontBar });
      seedWeekHours(seeder, frontBar.id);
    },
  });
  await openScreensTab(page);
  await page.getByRole('button', { name: /^Front Bar/ }).click();
  await capture('detail');

  await suspendLongTimers(page);
  await page.getByRole('button', { name: 'Identify' }).click();
  await capture('identify');
  await page.getByRole('button', { name: 'Forget' }).click();
  await capture('forget');
});

scene('detail with notices', async ({ page, phone, venue, capture }) => {
  const tv = await venue.startTv({
    name: 'The very long upstairs bar TV',
    startTimeMs: SCENE_TIME_MS - 3 * DAY_MS,
  });
  await phone.launchApp({
    async seed(seeder) {
      const { coffee } = await seedSampleLibrary(seeder);
      seeder.library.renameMenu(coffee, 'Coffee, pastries and more morning treats');
      seeder.library.updateAppearance(coffee, { orientation: 'portrait' });
      await seeder.publishMenu(coffee, tv);
    },
  });
  await openScreensTab(page);
  await capture('list-long-names');
  await page.getByRole('button', { name: /^The very long/ }).click();
  await expect(page.getByText('The TV’s clock is wrong')).toBeVisible();
  await capture('wrong-clock');
  await page.getByRole('button', { name: 'Forget' }).scrollIntoViewIfNeeded();
  await capture('portrait-rotation');

  await page.getByRole('button', { name: /^Change menu/ }).click();
  await capture('assign-long-names');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Forget' }).click();
  await capture('forget-long-names');
});

scene('empty without Wi-Fi', async ({ page, phone, capture }) => {
  await phone.launchApp({ device: { connectionType: 'cellular' } });
  await openScreensTab(page);
  await capture('empty-no-wifi');
});

scene('detail without a menu', async ({ page, phone, venue, capture }) => {
  const tv = await venue.startTv({ name: 'Counter' });
  await phone.launchApp({ seed: seeder => seeder.addScreen(tv) });
  await openScreensTab(page);
  await page.getByRole('button', { name: /^Counter/ }).click();
  await capture('detail-no-menu');

  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Till');
  await page.getByRole('button', { name: 'Close' }).click();
  await capture('rename-discard');
});

scene('detail after a failed publish', async ({ page, phone, venue, capture }) => {
  const tv = await venue.startTv({ name: 'Counter' });
  await phone.launchApp({
    async seed(seeder) {
      seeder.setAge(DAY_MS);
      await seeder.publishMenu(seeder.library.createMenu(createStarterDraft('cafe', 'GBP')), tv);
      await tv.powerOff();
    },
  });
  await page.getByRole('button', { name: 'Publish Cafe' }).click();
  await page.getByRole('button', { name: 'Publish to 1 screen' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await openScreensTab(page);
  await page.getByRole('button', { name: /^Counter/ }).click();
  await capture('detail-failed-publish');
});
