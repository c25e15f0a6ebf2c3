import type { Page } from '@playwright/test';
import { createSamplePhoto } from '../../dev/preview/driver/createSamplePhoto';
import type { PhoneDriver } from '../../dev/preview/driver/PhoneDriver';
import type { MenuDraft } from '../../src/domain/createMenuDocument';
import { MAX_DESCRIPTION_LENGTH, MAX_ITEM_NAME_LENGTH, MAX_PRICE_CENTS } from '../../src/domain/menuItem';
import { MAX_ITEMS_PER_PAGE, MAX_PAGE_TITLE_LENGTH } from '../../src/domain/page';
import { getButton, getField, startDrag } from '../../test/e2e/support/controls';
import { choosePhotoFile, openEditor, waitForPreview } from '../../test/e2e/support/editor';
import { expect, scene } from './scene';
import { seedSampleLibrary } from './seedSampleLibrary';
import { suspendLongTimers } from './suspendLongTimers';

async function openSampleMenu(page: Page, phone: PhoneDriver, name = 'Dinner'): Promise<void> {
  await phone.launchApp({ seed: seeder => seedSampleLibrary(seeder) });
  await openEditor(page, name);
}

function getItemRow(page: Page, index: number): ReturnType<Page['locator']> {
  return page
    .getByTestId(/^drag-handle-/)
    .nth(index)
    .locator('+ [role=button]');
}

async function choosePhoto(page: Page, buttonName: string, seed = 0): Promise<void> {
  await choosePhotoFile(page, buttonName, await createSamplePhoto(seed));
}

scene('list', async ({ page, phone, capture }) => {
  await openSampleMenu(page, phone);
  await capture('list');

  await startDrag(page, page.getByTestId(/^drag-handle-/).nth(1), { x: 0, y: -20 });
  await capture('reordering');
  await page.mouse.up();
});

scene('full screen', async ({ page, phone, capture }) => {
  await openSampleMenu(page, phone);
  await suspendLongTimers(page);
  await getButton(page, 'Full-screen preview').click();
  await capture('full-screen');
});

scene('item form', async ({ page, phone, capture }) => {
  await openSampleMenu(page, phone);
  await getItemRow(page, 0).click();
  await capture('item');

  await page.getByRole('checkbox', { name: 'Vegetarian' }).click();
  await getField(page, 'Description').click();
  await capture('rapid-entry');

  await getButton(page, 'Add next item').click();
  await getButton(page, 'Add next item').click();
  await capture('name-missing');
});

scene('item actions', async ({ page, phone, capture }) => {
  await openSampleMenu(page, phone);
  await getItemRow(page, 0).click();
  await getButton(page, 'Move to another page').click();
  await capture('move-item');

  await getButton(page, 'Close').click();
  await suspendLongTimers(page);
  await getButton(page, 'Delete item').click();
  await capture('deleted');
});

scene('sizes', async ({ page, phone, capture }) => {
  await openSampleMenu(page, phone, 'Coffee');
  await getItemRow(page, 3).click();
  await getField(page, 'Size 2 price').fill('4.1.0');
  await capture('sizes-invalid');

  await getField(page, 'Description').click();
  await capture('sizes-restored');
});

scene('dish photo', async ({ page, phone, capture }) => {
  await openSampleMenu(page, phone);
  await getItemRow(page, 0).click();
  await choosePhoto(page, 'Add photo');
  await page.getByRole('switch', { name: 'Full screen', exact: true }).click();
  await getField(page, 'Item name').click();
  await waitForPreview(page);
  await capture('dish-photo');

  await getButton(page, 'Change photo').click();
  await capture('dish-photo-actions');
});

scene('page settings', async ({ page, phone, capture }) => {
  await openSampleMenu(page, phone);
  await getButton(page, /^Page settings/).click();
  await choosePhoto(page, 'Choose background photo');
  await expect(page.getByRole('radio', { name: 'Background 1' })).toBeChecked();
  await page.getByRole('switch', { name: 'Only at certain times' }).click();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await waitForPreview(page);
  await capture('page-settings');

  await getButton(page, /^Until/).click();
  await capture('page-times');
});

scene('style', async ({ page, phone, capture }) => {
  const thumbnails = page.getByRole('radiogroup', { name: 'Style' }).getByTestId('board-thumbnail-image');
  await openSampleMenu(page, phone);
  await getButton(page, 'Style').click();
  await expect(thumbnails).toHaveCount(6, { timeout: 60_000 });
  await capture('style');

  const lastPicture = thumbnails.last().locator('img');
  const landscapeUri = await lastPicture.getAttribute('src');
  await page.getByRole('radio', { name: 'Portrait' }).click();
  await expect(lastPicture).not.toHaveAttribute('src', landscapeUri ?? '', { timeout: 60_000 });
  await capture('style-portrait');

  await getButton(page, 'Done').click();
  await capture('list-portrait');
});

scene('empty page', async ({ page, phone, capture }) => {
  await openSampleMenu(page, phone);
  await getButton(page, 'Add page').click();
  await capture('new-page');

  await getField(page, 'Page title').fill('Specials');
  await getButton(page, 'Done').click();
  await capture('empty-page');
});

scene('photo problems', async ({ page, phone, capture }) => {
  await openSampleMenu(page, phone);
  await getButton(page, /^Page settings/).click();
  await choosePhotoFile(page, 'Choose background photo', Buffer.from('Not a photo'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('photo-unreadable');

  await getButton(page, 'Close').click();
  await phone.updateDevice({ isPhotoAccessAllowed: false });
  await getButton(page, 'Choose background photo').click();
  await capture('photo-denied');
});

scene('photo progress', async ({ page, phone, capture }) => {
  await openSampleMenu(page, phone);
  await page.evaluate(() => {
    window.previewPhone.services.imageCompressor.compressImage = () => new Promise(() => {});
  });
  await getButton(page, /^Page settings/).click();
  await choosePhoto(page, 'Choose background photo');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('photo-progress');
});

scene('limits', async ({ page, phone, capture }) => {
  const repeatText = (text: string, length: number): string => text.padEnd(length, ` ${text}`).trim();
  const item = {
    name: repeatText('Slow-roasted shoulder of lamb', MAX_ITEM_NAME_LENGTH),
    description: repeatText('With white beans and mint sauce', MAX_DESCRIPTION_LENGTH),
    priceCents: MAX_PRICE_CENTS,
  };
  const title = repeatText('Sunday roasts', MAX_PAGE_TITLE_LENGTH);
  const items = Array.from({ length: MAX_ITEMS_PER_PAGE }, () => item);
  const draft: MenuDraft = {
    name: title,
    styleId: 'woodgrain',
    pages: [
      { title, items },
      { title, items },
    ],
  };
  await phone.launchApp({ seed: ({ library }) => library.createMenu(draft) });
  await openEditor(page, title);
  await suspendLongTimers(page);
  await getButton(page, 'Add item').click();
  await capture('limits-list');

  await getItemRow(page, 0).click();
  await capture('limits-item');

  await getButton(page, 'Done').click();
  await getButton(page, /^Page settings/).click();
  await capture('limits-page-settings');
});
