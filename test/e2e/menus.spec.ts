import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { createMenuDraft } from '../factories/menus';
import { expect, test } from './support/fixtures';

const seedDinner = ({ library }) => library.createMenu(createMenuDraft());

async function chooseAction(page, actionName) {
  await page.getByRole('button', { name: 'More actions for Dinner' }).click();
  await page.getByRole('button', { name: actionName }).click();
}

async function exportDinner(page, formatName) {
  await chooseAction(page, 'Export');
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: formatName }).click();
  return downloadEvent;
}

test('acceptance 1: a fresh install shows the empty library with a Create button', async ({
  page,
  phone,
}) => {
  await phone.launchApp();

  await expect(page.getByRole('heading', { name: 'No menus yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create a menu' })).toBeInViewport();
});

test('acceptance 11: deleting an assigned menu is refused, naming the screen', async ({
  page,
  phone,
  venue,
}) => {
  const tv = await venue.startTv({ name: 'Front Bar' });
  await phone.launchApp({ seed: seeder => seeder.publishMenu(seedDinner(seeder), tv) });

  await chooseAction(page, 'Delete menu');

  await expect(page.getByRole('dialog', { name: 'Can’t delete Dinner yet' })).toContainText(
    'It’s assigned to Front Bar.',
  );
  await page.getByRole('button', { name: 'Keep Dinner' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Edit Dinner' })).toBeVisible();
});

test('a deleted menu is gone from the saved library', async ({ page, phone }) => {
  await phone.launchApp({ seed: seedDinner });
  await chooseAction(page, 'Delete menu');

  await page
    .getByRole('dialog', { name: 'Delete Dinner?' })
    .getByRole('button', { name: 'Delete menu' })
    .click();

  await expect.poll(async () => (await phone.readSavedData()).menus).toEqual([]);
});

test('a slide is exported as a picture of the size of the TV', async ({ page, phone }) => {
  await phone.launchApp({ seed: seedDinner });

  const download = await exportDinner(page, /^Pictures/);

  expect(download.suggestedFilename()).toBe('Dinner-01.jpg');
  expect(await sharp(await download.path()).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1920,
    height: 1080,
  });
});

test('a menu is exported as CSV', async ({ page, phone }) => {
  await phone.launchApp({ seed: seedDinner });

  const download = await exportDinner(page, /^Spreadsheet/);

  expect(await readFile(await download.path(), 'utf8')).toContain('Mains,Steak,,24.50');
});
