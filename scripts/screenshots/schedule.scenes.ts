import { clickButton } from '../../test/e2e/support/controls';
import { scene } from './scene';
import { seedSampleLibrary } from './seedSampleLibrary';
import { seedWeekHours } from './seedWeekHours';

scene.beforeEach(async ({ page, phone, venue }) => {
  const frontBar = await venue.startTv({ name: 'Front Bar' });
  await phone.launchApp({
    async seed(seeder) {
      await seedSampleLibrary(seeder, { frontBar });
      seedWeekHours(seeder, frontBar.id);
    },
  });
  await page.getByRole('tab', { name: 'Screens' }).click();
  await clickButton(page, /^Front Bar/);
  await clickButton(page, /^Opening hours/);
});

scene('week', async ({ page, capture }) => {
  await capture('week');
  await clickButton(page, 'Save and publish');
  await capture('unpublished-edits');
});

scene('day', async ({ page, capture }) => {
  await clickButton(page, /^Friday/);
  await clickButton(page, /^Closes/);
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await capture('overnight');

  await page.getByRole('slider', { name: 'Closes hour' }).hover();
  await page.mouse.wheel(0, 7 * 44);
  await capture('equal-times');
  await page.getByRole('radio', { name: 'Closed all day' }).click();
  await capture('closed-all-day');
});

scene('time zone', async ({ page, capture }) => {
  await clickButton(page, /^Time zone/);
  await capture('time-zone');
  await page.getByRole('searchbox').fill('australia');
  await capture('time-zone-search');
});

scene('always open', async ({ page, capture }) => {
  await page.getByRole('switch').click();
  await capture('always-open');
  await clickButton(page, 'Back');
  await capture('unsaved');
});
