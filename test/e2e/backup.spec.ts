import { readFile } from 'node:fs/promises';
import { createSamplePhoto } from '../../dev/preview/driver/createSamplePhoto';
import { createMenuDraft } from '../factories/menus';
import { chooseFile } from './support/controls';
import { expect, test } from './support/fixtures';

async function openBackupPage(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Back up and restore/ }).click();
}

/** Starts the app with a published menu that has a photo, and returns the bytes of its backup. */
async function saveBackupOfPublishedMenu({ page, phone, venue }) {
  const tv = await venue.startTv({ name: 'Front Bar' });
  await phone.launchApp({
    async seed(seeder) {
      const imageId = await seeder.addPhoto(await createSamplePhoto());
      const pages = [{ title: 'Mains', items: [{ name: 'Steak', priceCents: 2450, imageId }] }];
      await seeder.publishMenu(seeder.library.createMenu(createMenuDraft({ pages })), tv);
      seeder.library.updateSettings({ currency: 'EUR' });
    },
  });
  await openBackupPage(page);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save a backup' }).click();
  await expect.poll(async () => (await phone.readSavedData()).settings.lastBackupAt).not.toBeNull();
  return readFile(await (await download).path());
}

async function chooseBackupFile(page, buffer) {
  await chooseFile(page, 'Restore from a backup', {
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer,
  });
}

function deleteAppData(page) {
  return page.evaluate(async () => {
    const { fileSystem } = window.previewPhone.services;
    for (const name of await fileSystem.listDirectory(fileSystem.documentsDirectory)) {
      await fileSystem.deletePath(`${fileSystem.documentsDirectory}/${name}`);
    }
  });
}

/** Contact with a TV keeps changing its `online` and `lastSeenAt`. */
function omitContactState({ screens, ...data }) {
  return { ...data, screens: screens.map(({ online, lastSeenAt, ...screen }) => screen) };
}

test('a backup restores the same data on a fresh install', async ({ page, phone, venue }) => {
  const backup = await saveBackupOfPublishedMenu({ page, phone, venue });
  const originalData = await phone.readSavedData();
  await phone.restartApp(() => deleteAppData(page));
  await expect(page.getByText('No menus yet')).toBeVisible();

  await openBackupPage(page);
  await chooseBackupFile(page, backup);
  await page.getByRole('button', { name: 'Replace and restore' }).click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await phone.restartApp();

  await expect(page.getByText('Live on Front Bar')).toBeVisible();
  expect(omitContactState(await phone.readSavedData())).toEqual(omitContactState(originalData));
  const [image] = originalData.images;
  const restoredHash = await page.evaluate(localPath => {
    const { fileSystem } = window.previewPhone.services;
    return fileSystem.hashFile(`${fileSystem.documentsDirectory}/${localPath}`);
  }, image.localPath);
  expect(restoredHash).toBe(image.sha256);
});

test('a truncated backup is refused and changes nothing', async ({ page, phone, venue }) => {
  const backup = await saveBackupOfPublishedMenu({ page, phone, venue });
  const originalData = await phone.readSavedData();

  await chooseBackupFile(page, backup.subarray(0, backup.length / 2));

  await expect(page.getByRole('dialog', { name: 'That backup is damaged' })).toBeVisible();
  expect(omitContactState(await phone.readSavedData())).toEqual(omitContactState(originalData));
});
