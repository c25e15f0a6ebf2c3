import type { Page } from '@playwright/test';
import { createSamplePhoto } from '../../dev/preview/driver/createSamplePhoto';
import { chooseFile } from '../../test/e2e/support/controls';
import { expect, scene } from './scene';
import { seedSampleLibrary } from './seedSampleLibrary';

const PHOTO_COUNT = 3;

async function openBackupPage(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Back up and restore/ }).click();
}

async function chooseBackupFile(page: Page, path: string): Promise<void> {
  await chooseFile(page, 'Restore from a backup', path);
}

/** Stops the restore at the copy of its last photo. */
function stallRestore(page: Page): Promise<void> {
  return page.evaluate(photoCount => {
    const { fileSystem } = window.previewPhone.services;
    const { hashFile } = fileSystem;
    let callCount = 0;
    fileSystem.hashFile = path => (++callCount < photoCount ? hashFile(path) : new Promise(() => {}));
  }, PHOTO_COUNT);
}

scene('backup and restore', async ({ page, phone, venue, capture }) => {
  const frontBar = await venue.startTv({ name: 'Front Bar' });
  await phone.launchApp({
    async seed(seeder) {
      await seedSampleLibrary(seeder, { frontBar });
      const { library } = seeder;
      for (const [index, menu] of library.listMenus().slice(0, PHOTO_COUNT).entries()) {
        const backgroundImageId = await seeder.addPhoto(await createSamplePhoto(index));
        library.addPages(menu.id, [{ title: 'Specials', backgroundImageId, items: [] }]);
      }
      library.updateSettings({ lastBackupAt: '2027-01-03T16:12:00.000Z' });
    },
  });
  await openBackupPage(page);
  await capture('page');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save a backup' }).click();
  await expect(page.getByText('Backup saved')).toBeVisible();
  await capture('saved');

  await chooseBackupFile(page, __filename);
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('refused');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await chooseBackupFile(page, await (await download).path());
  await expect(page.getByRole('button', { name: 'Replace and restore' })).toBeVisible();
  await capture('confirm');

  await stallRestore(page);
  await page.getByRole('button', { name: 'Replace and restore' }).click();
  await expect(page.getByText('Restoring…')).toBeVisible();
  await capture('progress');
});

scene('backup on a fresh install', async ({ page, phone, capture }) => {
  await phone.launchApp();
  await openBackupPage(page);
  await capture('empty');
});
