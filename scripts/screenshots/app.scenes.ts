import type { Page } from '@playwright/test';
import { expect, scene } from './scene';

/** Writes a save file whose generation is above any other. */
function writeSaveFile(page: Page, text: string): Promise<void> {
  return page.evaluate(async fileText => {
    const { fileSystem } = window.previewPhone.services;
    const directory = `${fileSystem.documentsDirectory}/library`;
    await fileSystem.createDirectory(directory);
    await fileSystem.writeText(`${directory}/library-999.json`, fileText);
  }, text);
}

scene('unreadable library', async ({ page, phone, capture }) => {
  await phone.launchApp();
  await phone.restartApp(() => writeSaveFile(page, '{'));
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('unreadable');
});

scene('recovered library', async ({ page, phone, capture }) => {
  await phone.launchApp({ seed: ({ library }) => library.updateSettings({ currency: 'EUR' }) });
  await phone.restartApp(() => writeSaveFile(page, '{'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('recovered');
});

scene('newer library', async ({ page, phone, capture }) => {
  await phone.launchApp();
  await phone.restartApp(() => writeSaveFile(page, '{"formatVersion":999}'));
  await expect(page.getByText('Update Menu Board')).toBeVisible();
  await capture('newer-version');
});

scene('failed save', async ({ page, phone, venue, capture }) => {
  await venue.startTv({ name: 'Front Bar' });
  await phone.launchApp();
  await phone.updateDevice({ isStorageFull: true });
  await page.getByRole('tab', { name: 'Screens' }).click();
  await page.getByRole('button', { name: 'Set up Front Bar' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Retry saving' })).toBeVisible();
  await capture('failed-save');
});

scene('render error', async ({ page, phone, capture }) => {
  await phone.launchApp();
  await page.evaluate(() => {
    window.previewPhone.services.localization.getDeviceLocale = () => {
      throw new Error('getDeviceLocale failed');
    };
  });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeHidden();
  await capture('render-error');
});
