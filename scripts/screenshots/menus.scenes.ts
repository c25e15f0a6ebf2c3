import type { Page } from '@playwright/test';
import { createStarterDraft } from '../../src/domain/starters/createStarterDraft';
import { expect, scene } from './scene';
import { seedSampleLibrary } from './seedSampleLibrary';

const LONGEST_MENU_NAME = 'Sunday roasts and late-evening specials!';
const LONGEST_SCREEN_NAME = 'Upstairs function room, window';

async function openActions(page: Page, menuName: string): Promise<void> {
  await page.getByRole('button', { name: `More actions for ${menuName}`, exact: true }).click();
}

async function pressInSheet(page: Page, buttonName: string | RegExp): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: buttonName }).click();
}

async function closeSheet(page: Page, buttonName: string | RegExp): Promise<void> {
  await pressInSheet(page, buttonName);
  await expect(page.getByRole('dialog')).toBeHidden();
}

scene('empty library', async ({ phone, capture }) => {
  await phone.launchApp();
  await capture('empty');
});

scene('library and its sheets', async ({ page, phone, venue, capture }) => {
  const frontBar = await venue.startTv({ name: 'Front Bar' });
  const window = await venue.startTv({ name: 'Window' });
  await phone.launchApp({ seed: seeder => seedSampleLibrary(seeder, { frontBar, window }) });
  await capture('library');

  await openActions(page, 'Dinner');
  await capture('actions');
  await pressInSheet(page, 'Delete menu');
  await capture('delete-refused');
  await closeSheet(page, 'Keep Dinner');

  await openActions(page, 'Coffee');
  await pressInSheet(page, 'Delete menu');
  await capture('delete');
  await closeSheet(page, 'Keep Coffee');

  await openActions(page, 'Dinner');
  await pressInSheet(page, 'Rename');
  await page.getByLabel('Name', { exact: true }).fill('Brunch');
  await capture('rename-taken');
});

scene('export', async ({ page, phone, capture }) => {
  await phone.launchApp({ seed: seedSampleLibrary });
  await openActions(page, 'Dinner');
  await pressInSheet(page, 'Export');
  await capture('export');

  await phone.updateDevice({ isStorageFull: true });
  await pressInSheet(page, /^Spreadsheet/);
  await capture('export-failed');

  await page.evaluate(() => {
    window.previewPhone.services.fileSystem.writeBytes = path =>
      path.endsWith('-01.jpg') ? Promise.resolve() : new Promise(() => undefined);
  });
  await pressInSheet(page, /^Pictures/);
  await expect(page.getByText('Drawing slide 2 of 3')).toBeVisible();
  await capture('export-progress');
});

scene('longest names', async ({ page, phone, venue, capture }) => {
  const tvs = [await venue.startTv({ name: LONGEST_SCREEN_NAME }), await venue.startTv({ name: 'Patio' })];
  const thirdTv = await venue.startTv({ name: LONGEST_SCREEN_NAME });
  await phone.launchApp({
    async seed(seeder) {
      const { library } = seeder;
      seeder.setAge(60_000);
      library.createMenu({ name: 'Blank', styleId: 'slate', pages: [] });
      const portraitId = library.createMenu({
        ...createStarterDraft('cafe', 'GBP'),
        orientation: 'portrait',
      });
      await seeder.publishMenu(portraitId, thirdTv);
      library.renameMenu(portraitId, 'W'.repeat(LONGEST_MENU_NAME.length));
      seeder.setAge(0);
      const menuId = library.createMenu(createStarterDraft('bar', 'GBP'));
      for (const tv of tvs) await seeder.publishMenu(menuId, tv);
      library.renameMenu(menuId, LONGEST_MENU_NAME);
    },
  });
  await capture('long-names');

  await openActions(page, LONGEST_MENU_NAME);
  await capture('long-names-actions');
  await pressInSheet(page, 'Delete menu');
  await capture('long-names-delete-refused');
});
