import sharp from 'sharp';
import { createNodeBoardEngine } from '../../../dev/node/createNodeBoardEngine';
import { PHOTO_ID } from '../../../test/factories/boardArbitraries';
import { createBoardMenu, createItems, renderPixels } from '../../../test/support/boardTestHelpers';
import { hasJpegSignature } from '../../domain/image';
import { createSlideScene } from '../scenes/createSlideScene';
import { loadMenuSlides } from '../scenes/loadMenuSlides';

const SCALE = 0.1;
const PHOTO_PAGE = { title: '', items: [], backgroundImageId: PHOTO_ID };

const createScene = (page, settings) => createSlideScene(createBoardMenu(page, settings), 'en-GB');

function createRedPhoto() {
  return sharp({ create: { width: 64, height: 48, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
}

test('a scene is not recorded before its fonts have loaded', async () => {
  const engine = await createNodeBoardEngine();

  expect(engine.tryRecordScene(createScene({ items: createItems(2) }))).toBeNull();
});

test('a scene is not recorded before its photo has loaded', async () => {
  const engine = await createNodeBoardEngine(createRedPhoto);
  await engine.loadScene(createScene({ items: [] }));

  expect(engine.tryRecordScene(createScene(PHOTO_PAGE))).toBeNull();
});

test('an edit is recorded without waiting', async () => {
  const engine = await createNodeBoardEngine();
  await engine.loadScene(createScene({ items: [{ name: 'Stea' }] }));

  expect(engine.tryRecordScene(createScene({ items: [{ name: 'Steak' }] }))).not.toBeNull();
});

test('only the photos of the shown slide are read', async () => {
  const readPhoto = jest.fn(createRedPhoto);
  const engine = await createNodeBoardEngine(readPhoto);
  const items = createItems(30).map((item, index) => ({ ...item, imageId: String(index).padStart(64, '0') }));

  const { texts } = await engine.loadScene(createScene({ items }));

  expect(readPhoto).toHaveBeenCalledTimes(texts.filter(text => text.role === 'name').length);
});

test.each([
  ['is missing', async () => null],
  ['is not an image', async () => new Uint8Array([1, 2, 3])],
  ['cannot be read', () => Promise.reject(new Error('EIO'))],
])('the texture shows in place of a photo whose file %s', async (_case, readPhoto) => {
  const engine = await createNodeBoardEngine(readPhoto);
  const texture = await renderPixels(engine, createScene({ title: '', items: [] }, { glow: 0 }), SCALE);

  const { getPixel } = await renderPixels(engine, createScene(PHOTO_PAGE), SCALE);

  expect(getPixel(960, 540)).toEqual(texture.getPixel(960, 540));
});

test('a photo that was missing is drawn once its file exists', async () => {
  const readPhoto = jest.fn(createRedPhoto).mockResolvedValueOnce(null);
  const engine = await createNodeBoardEngine(readPhoto);
  await engine.loadScene(createScene(PHOTO_PAGE));

  const { getPixel } = await renderPixels(engine, createScene(PHOTO_PAGE), SCALE);

  expect(getPixel(960, 540)).toEqual([255, 0, 0]);
});

test('a slide is encoded as a JPEG file', async () => {
  const engine = await createNodeBoardEngine();

  const bytes = await engine.encodeScene(createScene({ items: createItems(2) }), 'jpeg', SCALE);

  expect(hasJpegSignature(bytes)).toBe(true);
});

test("a menu's slides name the ids of their items", async () => {
  const engine = await createNodeBoardEngine();
  const menu = createBoardMenu({
    items: [{ name: 'Soup' }, { name: 'Paella', imageId: PHOTO_ID, fullScreen: true }],
  });
  const [soup, paella] = menu.pages[0].items;

  const slides = await loadMenuSlides(engine, menu, 'en-GB');

  expect(slides).toMatchObject([
    { kind: 'list', itemIds: [soup.id, paella.id], position: { index: 0, count: 2 } },
    { kind: 'fullScreen', itemIds: [paella.id], position: { index: 1, count: 2 } },
  ]);
});

test('a scene that is drawn in steps has the pixels of one that is drawn at once', async () => {
  const engine = await createNodeBoardEngine();
  const scene = createScene({ items: createItems(6) }, { styleId: 'slate' });
  const expectedBytes = (await renderPixels(engine, scene, SCALE)).bytes;

  const image = await engine.renderScene(scene, SCALE, async () => {});

  const differences = image.readPixels().map((value, index) => Math.abs(value - expectedBytes[index]));
  // Skia anti-aliases a clipped path slightly differently.
  expect(differences.reduce((a, b) => Math.max(a, b))).toBeLessThan(16);
});
