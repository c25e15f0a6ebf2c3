import type { Page } from '@playwright/test';
import { createStarterDraft } from '../../src/domain/starters/createStarterDraft';
import { chooseFile, clickButton } from '../../test/e2e/support/controls';
import { expect, scene } from './scene';

const TYPED_MENU = `ROASTS
Roast beef - horseradish, gravy 21
Half chicken - bread sauce 18
kids half size ask staff
Pork belly - apple, crackling 19.50
Nut roast (VG) - red wine gravy 16

12 / 18

PUDDINGS
Sticky toffee pudding 7.50
Apple crumble small 5 large 7
Lemon tart 7`;

const DOUBTFUL_PRICES = `Pork pie £450
Scone was £3 now £2.50
Toast 1.5O
Tea 2.20

COFFEE S M L
Mocha 3.70 4.20`;

const TILL_EXPORT = `Token,Item Name,Variation Name,SKU,Description,Categories,Price,Default Unit Cost,Archived
T1,Flat white,Small,101,Double shot,Coffee,3.40,0.62,N
T2,Flat white,Large,102,Double shot,Coffee,3.90,0.80,N
T3,Cheese scone,Regular,201,,Bakes,3.20,0.55,N
T4,Hot cross bun,Regular,202,,Bakes,2.40,0.40,Y
T5,Celebration cake,Regular,203,,Bakes,ask us,,N`;

async function chooseTextFile(page: Page, name: string, text: string): Promise<void> {
  await chooseFile(page, 'Choose a file', {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  });
}

async function enterText(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).fill(text);
  await page.getByLabel(label, { exact: true }).blur();
}

scene('blank and starter', async ({ page, phone, capture }) => {
  await phone.launchApp();
  await clickButton(page, 'Create a menu');
  await page.getByRole('radio', { name: 'Starter menu', exact: true }).click();
  await capture('starter');

  await page.getByRole('radio', { name: 'Blank', exact: true }).click();
  await clickButton(page, 'Create menu');
  await capture('name-missing');
  await page.getByLabel('Name', { exact: true }).fill('Specials');
  await capture('name-typing');
  await page.getByLabel('Name', { exact: true }).blur();
  // `click` would first scroll the clipped carousel, which a finger cannot do.
  await page.getByRole('radio', { name: 'Linen style' }).dispatchEvent('click');
  await capture('blank');
  await clickButton(page, 'Close');
  await capture('discard');
});

scene('pasted text', async ({ page, phone, capture }) => {
  await phone.launchApp();
  await clickButton(page, 'Paste or import one');
  await capture('import-empty');
  await enterText(page, 'Name', 'Sunday lunch');
  await enterText(page, 'Menu text', TYPED_MENU);
  await capture('import-text');
  await clickButton(page, /^Review/);
  await capture('review');
  await clickButton(page, /^Fix line 4/);
  await capture('fix');
  await enterText(page, 'Menu text', DOUBTFUL_PRICES);
  await clickButton(page, /^Review/);
  await capture('review-prices');
});

scene('files', async ({ page, phone, capture }) => {
  await phone.launchApp();
  await clickButton(page, 'Paste or import one');
  await chooseTextFile(page, 'menu.pdf', '%PDF-1.7');
  await capture('refused');
  await chooseTextFile(page, 'Till export.csv', TILL_EXPORT);
  await clickButton(page, /^Review \d/);
  await capture('review-table');
  await page.getByRole('heading', { name: 'Bakes' }).scrollIntoViewIfNeeded();
  await capture('review-columns');
  await clickButton(page, /^Price, /);
  await capture('column-role');
});

scene('limits', async ({ page, phone, capture }) => {
  await phone.launchApp();
  await clickButton(page, 'Paste or import one');
  await enterText(page, 'Menu text', 'Open every day, 9 to 5.');
  await clickButton(page, 'Review');
  await capture('review-empty');
  await clickButton(page, 'Edit text');
  const row = 'Wine,Old-vine Garnacha from the high slopes above the river,Plum and pepper,1250.00\n';
  await enterText(page, 'Menu text', `Category,Name,Description,Price\n${row.repeat(420)}`);
  await clickButton(page, /^Review \d/);
  await capture('second-menu');
});

scene('import into a page', async ({ page, phone, capture }) => {
  const draft = { ...createStarterDraft('pub', 'GBP'), pages: [{ title: 'Sunday', items: [] }] };
  await phone.launchApp({ seed: ({ library }) => library.createMenu(draft) });
  await clickButton(page, 'Edit Pub');
  await clickButton(page, 'Paste a list');
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('into-page');
  await enterText(page, 'Menu text', TYPED_MENU);
  await clickButton(page, /^Review \d/);
  await capture('into-page-review');
});
