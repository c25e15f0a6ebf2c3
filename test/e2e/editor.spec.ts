import sharp from 'sharp';
import { createMenuDraft } from '../factories/menus';
import { createRotatedJpeg, createTransparentPng, readPixel } from '../factories/photos';
import { getButton, getField, startDrag } from './support/controls';
import { choosePhotoFile, getPreview, openEditor, waitForPreview } from './support/editor';
import { expect, test } from './support/fixtures';

const PAGES = [
  { title: 'Mains', items: ['Steak', 'Pie', 'Soup'].map(name => ({ name, priceCents: 2450 })) },
  { title: 'Desserts', items: [{ name: 'Tart', priceCents: 700 }] },
];

async function launchEditor({ page, phone }, device = {}) {
  await phone.launchApp({
    device,
    seed: ({ library }) => library.createMenu(createMenuDraft({ pages: PAGES })),
  });
  await openEditor(page, 'Dinner');
}

const readSavedMenu = async phone => (await phone.readSavedData()).menus[0];
const readSavedPrice = async (phone, pageIndex = 0) =>
  (await readSavedMenu(phone))?.pages[pageIndex]?.items[0]?.priceCents;
const readSavedItemNames = async phone => (await readSavedMenu(phone)).pages[0].items.map(item => item.name);

/** Returns the bytes of the only stored photo. */
async function readStoredPhoto({ page, phone }) {
  await expect.poll(async () => (await phone.readSavedData()).images).toHaveLength(1);
  const [{ localPath }] = (await phone.readSavedData()).images;
  const bytes = await page.evaluate(async relativePath => {
    const { fileSystem } = window.previewPhone.services;
    return [...(await fileSystem.readBytes(`${fileSystem.documentsDirectory}/${relativePath}`))];
  }, localPath);
  return Buffer.from(bytes);
}

test('acceptance 2: a new menu, page and item survive a restart', async ({ page, phone }) => {
  await phone.launchApp();
  await getButton(page, 'Create a menu').click();
  await page.getByRole('radio', { name: 'Blank' }).click();
  await getField(page, 'Name').fill('Dinner');
  await getButton(page, 'Create menu').click();
  await getButton(page, 'Add page').click();
  await getField(page, 'Page title').fill('Mains');
  await getButton(page, 'Done').click();
  await getButton(page, 'Add the first item').click();
  await getField(page, 'Item name').fill('Steak');
  await getField(page, 'Price').fill('24.50');

  await expect.poll(() => readSavedPrice(phone, 1)).toBe(2450);
  await phone.restartApp();

  await openEditor(page, 'Dinner');
  await page.getByRole('tab', { name: 'Mains' }).click();
  await expect(getButton(page, 'Steak, £24.50')).toBeVisible();
});

test('acceptance 3: the preview follows the style and the text size', async ({ page, phone }) => {
  /** The share of the board that is near white, which on a chalkboard is the writing. */
  async function measureChalkShare() {
    const pixels = await sharp(await getPreview(page).screenshot())
      .greyscale()
      .threshold(170)
      .raw()
      .toBuffer();
    return pixels.filter(Boolean).length / pixels.length;
  }
  async function isBoardGreen() {
    const {
      channels: [red, green],
    } = await sharp(await getPreview(page).screenshot()).stats();
    return green.mean > red.mean;
  }
  await launchEditor({ page, phone });
  await getButton(page, 'Style').click();
  expect(await isBoardGreen()).toBe(false);

  await page.getByRole('radio', { name: 'Chalk' }).click();
  await expect.poll(isBoardGreen).toBe(true);
  await waitForPreview(page);
  const initialChalkShare = await measureChalkShare();
  const slider = page.getByRole('slider', { name: 'Text size' });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width * 0.74, y: height / 2 } });

  await expect(page.getByText('140%')).toBeVisible();
  await expect.poll(measureChalkShare).toBeGreaterThan(initialChalkShare * 1.1);
});

test('acceptance 4: a denied photo permission gets the explanation and the settings link', async ({
  page,
  phone,
}) => {
  await launchEditor({ page, phone }, { isPhotoAccessAllowed: false });
  await getButton(page, /^Page settings/).click();

  await getButton(page, 'Choose background photo').click();
  await expect(page.getByRole('heading', { name: 'Photo access is off' })).toBeVisible();
  await getButton(page, 'Open phone settings').click();

  await expect(page.getByText('A phone opens its settings for Menu Board here.')).toBeVisible();
  await expect(getField(page, 'Page title')).toHaveValue('Mains');
});

test('the return key alone enters ten items', async ({ page, phone }) => {
  const names = Array.from({ length: 10 }, (_, index) => `Dish ${index + 1}`);
  await launchEditor({ page, phone });
  await getButton(page, 'Add item').click();

  for (const name of names) {
    for (const [label, text] of [
      ['Item name', name],
      ['Price', '5'],
      ['Description', 'Hot'],
    ]) {
      await expect(getField(page, label)).toBeFocused();
      await page.keyboard.insertText(text);
      await page.keyboard.press('Enter');
    }
  }

  await expect
    .poll(async () => (await readSavedMenu(phone)).pages[0].items.slice(3))
    .toMatchObject(names.map(name => ({ name, priceCents: 500, description: 'Hot' })));
});

test('the return key keeps an invalid price in its field', async ({ page, phone }) => {
  await launchEditor({ page, phone });
  await getButton(page, /^Steak/).click();
  await getField(page, 'Price').fill('1.250');

  await page.keyboard.press('Enter');
  // A blur would follow in the next task.
  await page.evaluate(() => new Promise(resolve => setTimeout(resolve)));

  await expect(getField(page, 'Price')).toHaveValue('1.250');
});

test('the autosave drops a valid prefix while the field still holds the invalid price', async ({
  page,
  phone,
}) => {
  await launchEditor({ page, phone });
  await getButton(page, /^Steak/).click();
  await getField(page, 'Price').fill('1.25');
  await expect.poll(() => readSavedPrice(phone)).toBe(125);

  await getField(page, 'Price').fill('1.250');

  await expect.poll(() => readSavedPrice(phone)).toBe(2450);
});

test('dragging an item by its handle reorders the page', async ({ page, phone }) => {
  await launchEditor({ page, phone });

  await startDrag(page, page.getByTestId('drag-handle-Steak'), { x: 0, y: 125 });
  await page.mouse.up();

  await expect.poll(() => readSavedItemNames(phone)).toEqual(['Pie', 'Soup', 'Steak']);
});

test('a tap on a handle after a swipe leaves the list usable', async ({ page, phone }) => {
  await launchEditor({ page, phone });
  const soupHandle = page.getByTestId('drag-handle-Soup');
  const { x, y } = await soupHandle.boundingBox();
  await page.mouse.move(x + 100, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 100, y - 20, { steps: 10 });
  await page.mouse.up();

  await soupHandle.click({ delay: 500 });

  await getButton(page, /^Soup/).click();
  await expect(getField(page, 'Item name')).toHaveValue('Soup');
});

test('an item that was added to a scrolled list is dropped where it is dragged', async ({ page, phone }) => {
  const items = Array.from({ length: 10 }, (_, index) => ({ name: `Dish ${index + 1}` }));
  await phone.launchApp({
    seed: ({ library }) => library.createMenu(createMenuDraft({ pages: [{ title: 'Mains', items }] })),
  });
  await openEditor(page, 'Dinner');
  await getButton(page, 'Dish 10').click();
  await getButton(page, 'Add next item').click();
  await getField(page, 'Item name').fill('Fish');
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Paste a list')).toBeInViewport({ ratio: 1 });

  await startDrag(page, page.getByTestId('drag-handle-Fish'), { x: 0, y: -70 });
  await page.mouse.up();

  await expect.poll(async () => (await readSavedItemNames(phone)).slice(-2)).toEqual(['Fish', 'Dish 10']);
});

test('dragging a page chip reorders the menu', async ({ page, phone }) => {
  await launchEditor({ page, phone });

  await startDrag(page, page.getByRole('tab', { name: 'Mains' }), { x: 90, y: 0 });
  await page.mouse.up();

  await expect
    .poll(async () => (await readSavedMenu(phone)).pages.map(({ title }) => title))
    .toEqual(['Desserts', 'Mains']);
});

test('swiping the board changes the page', async ({ page, phone }) => {
  await launchEditor({ page, phone });

  await startDrag(page, getPreview(page), { x: -120, y: 0 });
  await page.mouse.up();

  await expect(page.getByRole('tab', { name: 'Desserts' })).toHaveAttribute('aria-selected', 'true');
});

test('a rotated camera photo is stored upright, scaled down and without EXIF', async ({ page, phone }) => {
  await launchEditor({ page, phone });
  await getButton(page, /^Steak/).click();

  await choosePhotoFile(page, 'Add photo', await createRotatedJpeg());

  const { format, width, height, exif } = await sharp(await readStoredPhoto({ page, phone })).metadata();
  expect({ format, width, height, exif }).toEqual({
    format: 'jpeg',
    width: 1440,
    height: 1920,
    exif: undefined,
  });
});

test('a transparent background is stored on white', async ({ page, phone }) => {
  await launchEditor({ page, phone });
  await getButton(page, /^Page settings/).click();

  await choosePhotoFile(page, 'Choose background photo', await createTransparentPng());

  expect(await readPixel(await readStoredPhoto({ page, phone }), 10, 10)).toEqual([255, 255, 255]);
});
