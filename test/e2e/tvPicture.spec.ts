import sharp from 'sharp';
import { createNodeBoardEngine } from '../../dev/node/createNodeBoardEngine';
import { createSlideScene } from '../../src/board/scenes/createSlideScene';
import { createTestPayload } from '../factories/menus';
import { createItems, renderPixels } from '../support/boardTestHelpers';
import { getSha256, putImage, putMenu, putName, sendRequest } from '../support/playerRequests';
import { expect, test } from './support/fixtures';

const MAINS = { title: 'Mains', dwellSeconds: 5, items: [{ name: 'Steak', priceCents: 2450 }] };
const DESSERTS = { title: 'Desserts', dwellSeconds: 5, items: [{ name: 'Trifle', priceCents: 700 }] };

/** A Monday, when London time equals UTC. */
const getTimeMs = time => Date.parse(`2027-01-11T${time}Z`);

/** Returns the red, green and blue of the newest slide at shares of its width and height. */
function readPixel(tvPage, shareX, shareY) {
  return tvPage
    .locator('canvas')
    .last()
    .evaluate(
      (canvas, [x, y]) => [
        ...canvas
          .getContext('2d')
          .getImageData(x * canvas.width, y * canvas.height, 1, 1)
          .data.slice(0, 3),
      ],
      [shareX, shareY],
    );
}

test('a TV without a menu shows its name and address', async ({ venue, openTvPicture }) => {
  const tv = await venue.startTv({ name: 'Front Bar' });

  const slide = (await openTvPicture(tv)).getByRole('main');

  await expect(slide.getByRole('heading')).toHaveText('Ready for a menu');
  await expect(slide).toContainText(`Front Bar127.0.0.1:${tv.player.port}`);
});

test('the pages rotate with no phone present', async ({ venue, openTvPicture }) => {
  const tv = await venue.startTv();
  const slide = (await openTvPicture(tv)).getByRole('main');

  await putMenu(tv.player, createTestPayload({ pages: [MAINS, DESSERTS] }));

  for (const text of ['Steak£24.50', 'Trifle£7.00', 'Steak£24.50']) await expect(slide).toContainText(text);
});

test("the TV's pixels equal those of the app's board engine for the same payload", async ({
  venue,
  openTvPicture,
}) => {
  const items = createItems(14, { description: 'Crème fraîche, 味噌 and ต้มยำ herbs', tags: ['nuts'] });
  const payload = createTestPayload({ styleId: 'paper', pages: [{ title: 'Mains', items }] });
  const tv = await venue.startTv();
  await putMenu(tv.player, payload);

  const canvas = (await openTvPicture(tv)).locator('canvas');

  const dataUrl = await canvas.evaluate(element => element.toDataURL());
  const { data, info } = await sharp(Buffer.from(dataUrl.split(',')[1], 'base64'))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const scene = createSlideScene(payload.menu, payload.locale);
  const expectedImage = await renderPixels(await createNodeBoardEngine(), scene, info.width / 1920);
  expect(getSha256(data)).toBe(getSha256(expectedImage.bytes));
});

test('a slide that has been covered is removed from the page', async ({ venue, openTvPicture }) => {
  const tv = await venue.startTv();
  const tvPage = await openTvPicture(tv);
  await expect(tvPage.getByRole('main')).toContainText('Ready for a menu');

  await putMenu(tv.player, createTestPayload());

  await expect(tvPage.getByRole('main')).toContainText('Steak');
  await expect(tvPage.locator('canvas')).toHaveCount(1);
});

test('the closed slide names the next opening', async ({ venue, openTvPicture }) => {
  const tv = await venue.startTv({ startTimeMs: getTimeMs('09:00:00') });
  const schedule = [1, 2].map(weekday => ({ weekday, open: '09:00', close: '17:00' }));
  await putMenu(tv.player, createTestPayload({}, { schedule, locale: 'de-DE' }));
  const slide = (await openTvPicture(tv)).getByRole('main');
  await expect(slide).toContainText('Steak');

  tv.player.device.setTime(getTimeMs('16:59:59'));

  await expect(slide.locator('*')).toHaveText(['Geschlossen', 'Wieder geöffnet', 'Morgen um 9:00 Uhr']);
});

test('the picture follows the player after a restart', async ({ venue, openTvPicture }) => {
  const tv = await venue.startTv();
  await putMenu(tv.player, createTestPayload({ pages: [MAINS] }));
  const slide = (await openTvPicture(tv)).getByRole('main');
  await expect(slide).toContainText('Steak');

  await tv.powerOff();
  await tv.powerOn();
  await putMenu(tv.player, createTestPayload({ pages: [DESSERTS] }));

  await expect(slide).toContainText('Trifle');
});

test('identify shows the name and returns to the menu', async ({ venue, openTvPicture }) => {
  const tv = await venue.startTv();
  await putMenu(tv.player, createTestPayload());
  const slide = (await openTvPicture(tv)).getByRole('main');
  await expect(slide).toContainText('Steak');

  await putName(tv.player, '<b>Bar</b>');
  await sendRequest(tv.player, 'POST', '/identify');

  await expect(slide.getByRole('heading')).toHaveText('<b>Bar</b>');
  await expect(slide).toContainText('Steak');
});

for (const portraitRotation of [90, 270]) {
  test(`a portrait menu is turned by ${portraitRotation} degrees to fill the TV`, async ({
    venue,
    openTvPicture,
  }) => {
    const tv = await venue.startTv();
    await putMenu(tv.player, createTestPayload({ orientation: 'portrait' }, { portraitRotation }));

    const tvPage = await openTvPicture(tv);

    await expect(tvPage.locator('canvas')).toHaveCSS('rotate', `${portraitRotation}deg`);
    expect(await tvPage.locator('canvas').boundingBox()).toEqual({ x: 0, y: 0, ...tvPage.viewportSize() });
  });
}

test('an uploaded photo is drawn in its own colors', async ({ venue, openTvPicture }) => {
  const tv = await venue.startTv();
  const bytes = await sharp({ create: { width: 16, height: 9, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  const hash = getSha256(bytes);
  await putImage(tv.player, { bytes, hash });
  await putMenu(tv.player, createTestPayload({ pages: [{ title: '', backgroundImageId: hash, items: [] }] }));

  const [red, green, blue] = await readPixel(await openTvPicture(tv), 0.5, 0.5);

  expect(red - Math.max(green, blue)).toBeGreaterThan(240);
});

test('a fallback font is downloaded only when a menu needs it', async ({ venue, openTvPicture }) => {
  const tv = await venue.startTv();
  const tvPage = await openTvPicture(tv);
  await expect(tvPage.getByRole('main')).toContainText('Ready for a menu');

  await putMenu(tv.player, createTestPayload({ pages: [{ title: 'ต้มยำ', items: [] }] }));

  await expect(tvPage.getByRole('heading')).toHaveText('ต้มยำ');
  const urls = await tvPage
    .workers()[0]
    .evaluate(() => performance.getEntriesByType('resource').map(entry => entry.name));
  expect(urls.filter(url => url.includes('Noto'))).toEqual([expect.stringContaining('NotoSansThai')]);
});
