import { createMenuDraft } from '../factories/menus';
import { chooseFile, getButton, getField, startDrag } from './support/controls';
import { getPreview, openEditor } from './support/editor';
import { expect, test } from './support/fixtures';

async function readSavedItems(phone) {
  const { menus } = await phone.readSavedData();
  return menus.flatMap(menu =>
    menu.pages.flatMap(page => page.items.map(item => `${page.title}: ${item.name} ${item.priceCents}`)),
  );
}

test('a starter is live on a TV in six taps from a fresh install', async ({
  page,
  phone,
  venue,
  openTvPicture,
}) => {
  const tv = await venue.startTv({ name: 'Front Bar' });
  await phone.launchApp();
  const taps = [
    getButton(page, 'Create a menu'),
    page.getByRole('radio', { name: 'Starter menu' }),
    page.getByRole('radio', { name: 'Pub' }),
    getButton(page, 'Create menu'),
    getButton(page, 'Publish'),
    getButton(page, 'Publish to 1 screen'),
  ];

  for (const control of taps) await control.click();

  await expect(page.getByRole('heading', { name: 'Pub is live' })).toBeVisible();
  const tvPage = await openTvPicture(tv);
  await expect(tvPage.getByRole('heading')).toHaveText(/On Tap|Pub Classics|Bar Snacks/);
});

test('dragging the carousel changes the style', async ({ page, phone }) => {
  await phone.launchApp();
  await getButton(page, 'Create a menu').click();

  await startDrag(page, page.getByRole('radiogroup', { name: 'Style' }), { x: -170, y: 0 });
  await page.mouse.up();

  await expect(page.getByRole('radio', { name: 'Linen style' })).toBeChecked();
});

test('pasted text becomes a menu after a line is fixed', async ({ page, phone }) => {
  await phone.launchApp();
  await getButton(page, 'Paste or import one').click();
  await page.evaluate(
    text => navigator.clipboard.writeText(text),
    'MAINS\nPie - with mash £14\ntart ask staff',
  );

  await getButton(page, 'Paste').click();
  await getButton(page, 'Review 1 item').click();
  await getButton(page, /^Fix line 3/).click();
  await expect(getField(page, 'Menu text')).toBeFocused();
  await page.keyboard.type('Tart 12.50');
  await getButton(page, 'Review 2 items').click();
  await getButton(page, 'Create menu').click();

  await expect(getPreview(page)).toHaveAccessibleName(/Tart.*£12\.50/);
  await expect.poll(() => readSavedItems(phone)).toEqual(['MAINS: Pie 1400', 'MAINS: Tart 1250']);
});

test('a UTF-16 file is imported with a column that the owner chooses', async ({ page, phone }) => {
  await phone.launchApp();
  await getButton(page, 'Paste or import one').click();
  const buffer = Buffer.from('\uFEFFCategory\tDish\tCost\r\nPuddings\tCrème brûlée\t7.50\r\n', 'utf16le');

  await chooseFile(page, 'Choose a file', { name: 'Autumn.txt', mimeType: 'text/plain', buffer });
  await getButton(page, 'Review 1 item').click();
  await getButton(page, 'Cost, 7.50, Not used').click();
  await page.getByRole('radio', { name: 'Price' }).click();
  await expect(page.getByText('£7.50')).toBeVisible();
  await getButton(page, 'Create menu').click();

  await expect.poll(() => readSavedItems(phone)).toEqual(['Puddings: Crème brûlée 750']);
});

test('a typed list fills the current page', async ({ page, phone }) => {
  const draft = createMenuDraft({ pages: [{ title: 'Sides', items: [] }] });
  await phone.launchApp({ seed: ({ library }) => library.createMenu(draft) });
  await openEditor(page, 'Dinner');

  await getButton(page, 'Paste a list').click();
  await getField(page, 'Menu text').fill('Chips 4\nSlaw 3.50');
  await getButton(page, 'Review 2 items').click();
  await getButton(page, 'Add 2 items').click();

  await expect.poll(() => readSavedItems(phone)).toEqual(['Sides: Chips 400', 'Sides: Slaw 350']);
});
