import sharp from 'sharp';
import { createNodeBoardEngine } from '../../../dev/node/createNodeBoardEngine';
import { createBoardMenu, createItems, renderPixels } from '../../../test/support/boardTestHelpers';
import { measureTextContrast } from '../../../test/support/measureTextContrast';
import { DEFAULT_GLOW, STYLE_IDS } from '../../domain/menu';
import { createMessageScene } from '../scenes/createMessageScene';
import { createSlideScene } from '../scenes/createSlideScene';

const MIN_CONTRAST_RATIO = 4.5;
const SCALE = 0.5;

const SIZES = [
  { label: 'Half', priceCents: 480 },
  { label: 'Whole', priceCents: 880 },
];
const ITEM_FIELDS = { description: 'With lemon and brown butter', tags: ['vegan'], sizes: SIZES };
const SOLD_OUT_ITEM = { name: 'Struck', soldOut: true };

/** A page of 3 items fits on a panel, and one of 11 needs the scrim. The image ids are the photos' colors. */
const PAGES = {
  'the texture': { itemCount: 7, backgroundImageId: null },
  'a white photo': { itemCount: 11, backgroundImageId: 'white' },
  'a black photo': { itemCount: 11, backgroundImageId: 'black' },
  'a panel over a white photo': { itemCount: 3, backgroundImageId: 'white' },
  'a panel over a black photo': { itemCount: 3, backgroundImageId: 'black' },
};

let engine;

beforeAll(async () => {
  engine = await createNodeBoardEngine(background =>
    sharp({ create: { width: 16, height: 9, channels: 3, background } })
      .jpeg()
      .toBuffer(),
  );
});

function createScene(styleId, glow, { itemCount, backgroundImageId }) {
  const items = [...createItems(itemCount, ITEM_FIELDS), SOLD_OUT_ITEM];
  return createSlideScene(createBoardMenu({ items, backgroundImageId }, { styleId, glow }), 'en-GB');
}

/** The struck name has a line over it, and the color of a description. */
async function findLowContrastTexts(scene) {
  const results = await measureTextContrast(engine, scene, SCALE);
  return results.filter(({ text, ratio }) => text !== SOLD_OUT_ITEM.name && ratio < MIN_CONTRAST_RATIO);
}

describe.each(STYLE_IDS)('the %s style', styleId => {
  const glows = [0, DEFAULT_GLOW[styleId], 1];
  const cases = Object.keys(PAGES).flatMap(backdrop =>
    (backdrop.includes('panel') ? [1] : glows).map(glow => [backdrop, glow]),
  );

  test.each(cases)('text has a contrast of 4.5 on %s at glow %d', async (backdrop, glow) => {
    expect(await findLowContrastTexts(createScene(styleId, glow, PAGES[backdrop]))).toEqual([]);
  });

  test('the closed slide has a contrast of 4.5 at glow 1', async () => {
    const message = { title: 'Closed', caption: 'Open again', detail: 'Tomorrow at 8:00' };

    const scene = createMessageScene(message, { styleId, orientation: 'landscape', glow: 1 }, 'en-GB');

    expect(await findLowContrastTexts(scene)).toEqual([]);
  });

  test('full glow shifts a color channel by at least 16 in 2% of the pixels', async () => {
    const renderAtGlow = glow =>
      renderPixels(engine, createScene(styleId, glow, PAGES['the texture']), SCALE / 2);

    const [unlit, lit] = [(await renderAtGlow(0)).bytes, (await renderAtGlow(1)).bytes];

    const isShifted = offset =>
      [0, 1, 2].some(channel => Math.abs(lit[offset + channel] - unlit[offset + channel]) >= 16);
    const pixelOffsets = Array.from({ length: lit.length / 4 }, (_pixel, index) => 4 * index);
    expect(pixelOffsets.filter(isShifted).length / pixelOffsets.length).toBeGreaterThan(0.02);
  });
});
