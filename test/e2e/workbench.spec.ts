import { expect, test } from './support/fixtures';

const MENU_FILE = {
  name: 'Mittag',
  locale: 'de-DE',
  currency: 'EUR',
  pages: [{ title: 'Suppen', items: [{ name: 'Gulasch', description: '', priceCents: 650 }] }],
};

const getPhoneFrame = page => page.frameLocator('iframe[title="Phone"]');

async function loadMenuFile(page, text) {
  const chooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Load a menu file' }).click();
  await (
    await chooserEvent
  ).setFiles({ name: 'menu.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

test.use({ viewport: { width: 1280, height: 900 } });

test('a loaded menu file appears in the library', async ({ page, venue }) => {
  await page.goto(venue.url);

  await loadMenuFile(page, JSON.stringify(MENU_FILE));

  await expect(getPhoneFrame(page).getByRole('button', { name: 'Edit Mittag' })).toBeVisible();
});

test('an invalid menu file is reported', async ({ page, venue }) => {
  await page.goto(venue.url);

  await loadMenuFile(page, 'Gulasch 6,50');

  await expect(page.getByRole('status')).toContainText('Could not load menu.json');
});

test('the power switch stops a TV', async ({ page, venue }) => {
  const tv = await venue.startTv();
  await page.goto(venue.url);

  await page.getByRole('switch', { name: 'Power' }).click();

  await expect.poll(() => tv.getStatus().isPoweredOn).toBe(false);
});

test('the clock field sets the time of a TV', async ({ page, venue }) => {
  const tv = await venue.startTv();
  await page.goto(venue.url);

  await page.getByLabel('TV clock').fill('2020-02-03T09:01');
  await page.getByRole('button', { name: 'Set clock' }).click();

  await expect.poll(() => tv.player.device.getInfo().currentTime).toContain('2020-02-03T09:0');
});

test('a narrow window shows the app alone', async ({ page, venue }) => {
  await page.setViewportSize({ width: 390, height: 844 });

  await page.goto(venue.url);

  await expect(getPhoneFrame(page).getByRole('heading', { name: 'Menus', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Load a menu file' })).toBeHidden();
});
