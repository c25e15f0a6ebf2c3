import { createMenuDraft } from '../factories/menus';
import { expect, test } from './support/fixtures';

const WHEEL_ROW_HEIGHT = 44;

/** 09:01 on a Friday in the phone's zone, Europe/London. */
const START_TIME_MS = Date.parse('2027-01-15T09:01:00Z');
const CLOSING_TIME_MS = Date.parse('2027-01-15T09:02:00Z');

async function scrollWheel(page, name, rowCount, expectedText) {
  const wheel = page.getByRole('slider', { name });
  await wheel.hover();
  await page.mouse.wheel(0, rowCount * WHEEL_ROW_HEIGHT);
  await expect(wheel).toHaveAttribute('aria-valuetext', expectedText);
}

/** Turns on the opening hours of Front Bar and shows the wheels of today's closing time. */
async function openClosingTime(page) {
  await page.getByRole('tab', { name: 'Screens' }).click();
  await page.getByRole('button', { name: /^Front Bar/ }).click();
  await page.getByRole('button', { name: /^Opening hours/ }).click();
  await page.getByRole('switch', { name: 'Open and close automatically' }).click();
  await page.getByRole('button', { name: /today$/ }).click();
  await page.getByRole('button', { name: /^Closes/ }).click();
}

test('acceptance 10: with hours of 09:00 to 09:02, the TV shows the closed slide at 09:02', async ({
  page,
  phone,
  venue,
  openTvPicture,
}) => {
  const tv = await venue.startTv({ name: 'Front Bar' });
  const { device } = tv.player;
  await phone.launchApp({
    device: { clockOffsetMs: START_TIME_MS - Date.now() },
    seed: seeder => seeder.publishMenu(seeder.library.createMenu(createMenuDraft()), tv),
  });
  await openClosingTime(page);
  await scrollWheel(page, 'Closes hour', 4, '9');
  await scrollWheel(page, 'Closes minute', 2, '02');
  await scrollWheel(page, 'Closes am or pm', -1, 'am');
  await page.getByRole('button', { name: 'Set Friday' }).click();
  await page.getByRole('button', { name: 'Save and publish' }).click();
  await expect(page.getByRole('heading', { name: 'Dinner is live' })).toBeVisible();
  await page.close();
  device.setTime(START_TIME_MS);
  const picture = (await openTvPicture(tv)).getByRole('main');
  await expect(picture).toContainText('Steak');

  // Skips most of the minute. The TV's own clock runs through 09:02.
  device.setTime(CLOSING_TIME_MS - 3000);

  await expect(picture).toHaveAttribute('data-slide-kind', 'closed');
  expect(device.getTime()).toBeGreaterThanOrEqual(CLOSING_TIME_MS);
});

test('the minute wheel scrolls back from 00 to 59', async ({ page, phone, venue }) => {
  const tv = await venue.startTv({ name: 'Front Bar' });
  await phone.launchApp({ seed: seeder => seeder.addScreen(tv) });
  await openClosingTime(page);

  await scrollWheel(page, 'Closes minute', -1, '59');

  await expect(page.getByRole('button', { name: 'Closes, 5:59 pm' })).toBeVisible();
});
