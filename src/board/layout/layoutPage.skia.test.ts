import { createNodeBoardEngine } from '../../../dev/node/createNodeBoardEngine';
import { PHOTO_ID } from '../../../test/factories/boardArbitraries';
import {
  createBoardMenu,
  createItems,
  layoutDraft,
  listTextsByRole,
} from '../../../test/support/boardTestHelpers';
import { findOverlaps, findShapesOutsideSafeArea } from '../../../test/support/findLayoutFaults';
import { STYLE_IDS } from '../../domain/menu';
import { createPageInput } from '../engine/PageInput';
import { getCenter, getRight } from './geometry';
import { listSlideItems } from './slideContents';

const DESCRIPTION = 'With buttered greens and new potatoes';
const LONGEST_DESCRIPTION = 'Braised overnight with rosemary and garlic. '.repeat(4).slice(0, 160);

let engine;

beforeAll(async () => {
  engine = await createNodeBoardEngine();
});

const layoutSlides = (pageDraft, settings) => layoutDraft(engine, pageDraft, settings);
const listStrings = (slides, role) => listTextsByRole(slides, role).map(box => box.text);
const createSizes = pricesByLabel =>
  Object.entries(pricesByLabel).map(([label, priceCents]) => ({ label, priceCents }));

async function getNameSize(pageDraft, settings) {
  return listTextsByRole(await layoutSlides(pageDraft, settings), 'name')[0].fontSize;
}

describe('auto-fit', () => {
  test('the size of a single item is capped', async () => {
    expect(await getNameSize({ items: createItems(1) })).toBe(84);
  });

  test('a single item is centered', async () => {
    const [name] = listTextsByRole(await layoutSlides({ items: createItems(1) }), 'name');

    expect(getCenter(name).x).toBeCloseTo(960);
  });

  test.each([
    [3, 1],
    [10, 2],
    [30, 3],
  ])('%i short items take %i columns', async (itemCount, columnCount) => {
    const [slide] = await layoutSlides({ items: createItems(itemCount) });

    expect(slide.list.columns).toHaveLength(columnCount);
  });

  test('a portrait board has at most two columns', async () => {
    const [slide] = await layoutSlides({ items: createItems(30) }, { orientation: 'portrait' });

    expect(slide.list.columns).toHaveLength(2);
  });

  test('30 items with 160-character descriptions continue on more slides, each item once', async () => {
    const items = createItems(30, { description: LONGEST_DESCRIPTION });

    const slides = await layoutSlides({ items });

    expect(slides.length).toBeGreaterThan(1);
    expect(listStrings(slides, 'name')).toEqual(items.map(item => item.name));
  });

  test('continuation slides repeat the title', async () => {
    const slides = await layoutSlides({ items: createItems(30, { description: LONGEST_DESCRIPTION }) });

    expect(listStrings(slides, 'title')).toEqual(slides.map(() => 'Mains'));
  });

  test('60 "W" with a large price at text scale 1.6 in neon stay clear of the price and the edges', async () => {
    const items = [{ name: 'W'.repeat(60), priceCents: 123_450 }, ...createItems(2)];

    const slides = await layoutSlides({ items }, { styleId: 'neon', glow: 1, textScale: 1.6 });

    expect([...findOverlaps(slides), ...findShapesOutsideSafeArea(slides, 'landscape')]).toEqual([]);
  });

  test('an item of glyphs too wide for the minimum size still fits its slide', async () => {
    const items = [{ name: '\uFDFD'.repeat(60), description: '\uFDFD'.repeat(160) }];

    const slides = await layoutSlides({ items });

    expect(findShapesOutsideSafeArea(slides, 'landscape')).toEqual([]);
  });
});

describe.each(STYLE_IDS)('text scale in the %s style', styleId => {
  const PAGES = [
    ['sparse', { items: createItems(3, { description: DESCRIPTION }) }],
    ['dense', { items: createItems(30, { description: DESCRIPTION }) }],
  ];

  test.each(PAGES)('0.8 shrinks the names of a %s page by a fifth', async (_density, page) => {
    const ratio =
      (await getNameSize(page, { styleId, textScale: 0.8 })) / (await getNameSize(page, { styleId }));

    expect(ratio).toBeCloseTo(0.8, 1);
  });

  test.each(PAGES)('1.1 already enlarges the names of a %s page', async (_density, page) => {
    const ratio =
      (await getNameSize(page, { styleId, textScale: 1.1 })) / (await getNameSize(page, { styleId }));

    expect(ratio).toBeGreaterThan(1.04);
  });

  test.each(PAGES)('1.6 enlarges the names of a %s page by over a third', async (_density, page) => {
    const ratio =
      (await getNameSize(page, { styleId, textScale: 1.6 })) / (await getNameSize(page, { styleId }));

    expect(ratio).toBeGreaterThan(4 / 3);
  });
});

describe('prices', () => {
  const COFFEES = [
    { name: 'Latte', sizes: createSizes({ Small: 300, Large: 400 }) },
    { name: 'Mocha', sizes: createSizes({ Small: 320, Medium: 370, Large: 420 }) },
  ];

  test("price columns are labelled in the owner's order", async () => {
    expect(listStrings(await layoutSlides({ items: COFFEES }), 'priceLabel')).toEqual([
      'Small',
      'Medium',
      'Large',
    ]);
  });

  test('a price stands under the label of its size', async () => {
    const slides = await layoutSlides({ items: COFFEES });

    const price = listTextsByRole(slides, 'price').find(box => box.text === '£4.00');
    expect(getCenter(price).x).toBeCloseTo(getCenter(listTextsByRole(slides, 'priceLabel')[2]).x);
  });

  test('a missing size is a dash under its label', async () => {
    const slides = await layoutSlides({ items: COFFEES });

    const [dash] = listSlideItems(slides[0])[0].rules;
    expect(getCenter(dash).x).toBeCloseTo(getCenter(listTextsByRole(slides, 'priceLabel')[1]).x);
  });

  test('sizes form one line when few items have them', async () => {
    const slides = await layoutSlides({ items: [COFFEES[0], ...createItems(3)] });

    expect(listStrings(slides, 'price')[0].replaceAll('\u00A0', ' ')).toBe('Small £3.00 · Large £4.00');
  });

  test('enlarged text gives up price columns that leave the names no room', async () => {
    const slides = await layoutSlides({ items: COFFEES }, { orientation: 'portrait', textScale: 1.6 });

    expect(listStrings(slides, 'priceLabel')).toEqual([]);
  });

  test("a price keeps the phone's characters under another locale", async () => {
    const menu = createBoardMenu({ items: [{ name: 'Steak', priceCents: 123_450 }] }, { locale: 'en-AU' });

    const slides = await engine.layoutPage(createPageInput(menu.pages[0], menu, 'de-DE'));

    expect(listStrings(slides, 'price')).toEqual(['£1,234.50']);
  });

  test('a sold-out item has a badge in place of its price', async () => {
    const slides = await layoutSlides({ items: createItems(1, { soldOut: true }) }, { locale: 'de-DE' });

    expect([...listStrings(slides, 'price'), ...listStrings(slides, 'soldOut')]).toEqual(['Ausverkauft']);
  });
});

test("the legend lists only the slide's own tags", async () => {
  const items = createItems(30, { description: LONGEST_DESCRIPTION });
  items[0].tags = ['spicy', 'vegan'];
  items[29].tags = ['nuts'];

  const [firstSlide] = await layoutSlides({ items });

  expect(firstSlide.footer.legend.map(entry => entry.label.text)).toEqual(['Vegan', 'Spicy']);
});

describe('right-to-left pages', () => {
  const ARABIC_ITEMS = createItems(10, { name: 'شاورما دجاج' });

  test('the price is left of the name', async () => {
    const [name, price] = listSlideItems((await layoutSlides({ items: ARABIC_ITEMS }))[0])[0].texts;

    expect(getRight(price)).toBeLessThan(name.x);
  });

  test('the first column is on the right', async () => {
    const [{ list }] = await layoutSlides({ items: ARABIC_ITEMS });

    expect(list.columns[0].bounds.x).toBeGreaterThan(list.columns[1].bounds.x);
  });

  test.each([
    ['chalk', 'landscape'],
    ['paper', 'landscape'],
    ['slate', 'portrait'],
  ])('the title of the %s style in %s ends where the names do', async (styleId, orientation) => {
    const [{ title, list }] = await layoutSlides(
      { title: 'مشويات', items: ARABIC_ITEMS },
      { styleId, orientation },
    );

    expect(getRight(title.bounds)).toBeCloseTo(getRight(list.area));
  });

  test('the vertical title of the slate style is right of the list', async () => {
    const [{ title, list }] = await layoutSlides(
      { title: 'مشويات', items: ARABIC_ITEMS },
      { styleId: 'slate' },
    );

    expect(title.bounds.x).toBeGreaterThan(getRight(list.area));
  });

  test('the legend is right of the page marks', async () => {
    const items = ARABIC_ITEMS.map(item => ({ ...item, tags: ['vegan'] }));

    const [{ footer }] = await layoutSlides({ items }, { styleId: 'paper' });

    expect(footer.legend[0].badge.x).toBeGreaterThan(footer.pageMarkAnchor.x);
  });

  test('one Arabic name does not mirror an English page', async () => {
    const [{ list }] = await layoutSlides({ items: [ARABIC_ITEMS[0], ...createItems(9)] });

    expect(list.columns[0].bounds.x).toBeLessThan(list.columns[1].bounds.x);
  });
});

describe('photos', () => {
  const FULL_SCREEN_ITEM = { name: 'Paella', imageId: PHOTO_ID, fullScreen: true };

  test.each([
    [3, 'landscape', 'cards'],
    [4, 'landscape', 'rows'],
    [3, 'portrait', 'rows'],
  ])('%i dish photos on a %s board are %s', async (itemCount, orientation, kind) => {
    const [slide] = await layoutSlides(
      { items: createItems(itemCount, { imageId: PHOTO_ID }) },
      { orientation },
    );

    expect(slide.list.kind).toBe(kind);
  });

  test('the prices of cards share a line', async () => {
    const items = createItems(2, { imageId: PHOTO_ID });
    items[0].description = DESCRIPTION;

    const [firstPrice, secondPrice] = listTextsByRole(await layoutSlides({ items }), 'price');

    expect(firstPrice.y).toBeCloseTo(secondPrice.y);
  });

  test.each([
    ['follows the list', [FULL_SCREEN_ITEM, ...createItems(2)], ['list', 'fullScreen']],
    ['replaces the list of a single item', [FULL_SCREEN_ITEM], ['fullScreen']],
    ['is left out when sold out', [{ ...FULL_SCREEN_ITEM, soldOut: true }], ['list']],
    ['is left out without a photo', [{ ...FULL_SCREEN_ITEM, imageId: null }], ['list']],
  ])('the full-screen slide %s', async (_case, items, expectedKinds) => {
    expect((await layoutSlides({ items })).map(slide => slide.kind)).toEqual(expectedKinds);
  });

  test.each([
    ['a short page has a panel', { items: createItems(4) }, 'panel'],
    ['a long page has a scrim', { items: createItems(20, { description: DESCRIPTION }) }, 'scrim'],
    ['a page without text has the photo alone', { title: '', items: [] }, 'photo'],
  ])('over a background photo, %s', async (_case, page, kind) => {
    const [slide] = await layoutSlides({ ...page, backgroundImageId: PHOTO_ID });

    expect(slide.backdrop.kind).toBe(kind);
  });
});

describe('a page without items', () => {
  test('shows its title in the middle of the board', async () => {
    const [slide] = await layoutSlides({ items: [] });

    expect(getCenter(slide.title.bounds)).toEqual({ x: expect.closeTo(960), y: expect.closeTo(540) });
  });

  test('has one slide even without a title', async () => {
    expect(await layoutSlides({ title: '', items: [] })).toMatchObject([{ title: null, list: null }]);
  });
});
