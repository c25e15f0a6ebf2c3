import { createMenuDraft } from '../factories/menus';
import { expect, test } from './support/fixtures';

const DISCOVERY_TIMEOUT_MS = 10_000;

test('acceptance 5: a TV on the same Wi-Fi appears within 10 s, marked online', async ({
  page,
  phone,
  venue,
}) => {
  await venue.startTv({ name: 'Fire TV Stick' });
  await phone.launchApp();

  await page.getByRole('tab', { name: 'Screens' }).click();

  await expect(page.getByLabel('New TV found, Fire TV Stick, online')).toBeVisible({
    timeout: DISCOVERY_TIMEOUT_MS,
  });
});

test('acceptance 6: a discovered screen is renamed, and Identify flashes the new name', async ({
  page,
  phone,
  venue,
  openTvPicture,
}) => {
  const tv = await venue.startTv({ name: 'Fire TV Stick' });
  await phone.launchApp();
  await page.getByRole('tab', { name: 'Screens' }).click();

  await page.getByRole('button', { name: 'Set up Fire TV Stick' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Front Bar');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Front Bar/ }).click();
  // The picture opens after the flash that set-up starts, so only the tap below can make it flash.
  const picture = (await openTvPicture(tv)).getByRole('main');
  await expect(picture).toHaveAttribute('data-slide-kind', 'waiting');
  await page.getByRole('button', { name: 'Identify' }).click();

  await expect(picture).toHaveAttribute('data-slide-kind', 'identify');
  await expect(picture).toContainText('Front Bar');
  await expect.poll(async () => (await phone.readSavedData()).screens).toMatchObject([{ name: 'Front Bar' }]);
});

test('a TV that does not advertise is added by address and gets a menu', async ({ page, phone, venue }) => {
  const { player } = await venue.startTv({ shouldAdvertise: false });
  await phone.launchApp({ seed: ({ library }) => library.createMenu(createMenuDraft()) });
  await page.getByRole('tab', { name: 'Screens' }).click();

  await page.getByRole('button', { name: 'Add by address' }).click();
  await page.getByLabel('Address', { exact: true }).fill(player.host);
  await page.getByLabel('Port', { exact: true }).fill(String(player.port));
  await page.getByRole('button', { name: 'Connect' }).click();
  await page.getByRole('button', { name: 'Save and choose a menu' }).click();
  await page.getByRole('button', { name: 'Publish Dinner' }).click();

  await expect.poll(() => player.device.getAppliedMenu()?.payload.menu.name).toBe('Dinner');
});

test('dragging a sheet down closes it', async ({ page, phone }) => {
  await phone.launchApp();
  await page.getByRole('tab', { name: 'Screens' }).click();
  await page.getByRole('button', { name: 'Add by address' }).click();
  const title = page.getByRole('heading', { name: 'Add by address' });
  await title.hover();
  const { x, y } = await title.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + 140, y + 300, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});
