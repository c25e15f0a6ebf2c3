import { createTestMenu } from '../../test/factories/menus';
import { DEFAULT_GLOW } from './menu';
import { moveItem, movePage, updateAppearance, updateItem } from './menuEdits';

const imageId = 'a'.repeat(64);
const menu = createTestMenu({
  pages: [
    {
      title: 'Mains',
      items: [
        { name: 'Steak', imageId, fullScreen: true },
        { name: 'Pie', imageId },
      ],
    },
    { title: 'Puddings', items: [{ name: 'Tart', imageId, fullScreen: true }] },
  ],
});
const [mains, puddings] = menu.pages;
const [steak, pie] = mains.items;

test('an edited item leaves the other items identical', () => {
  expect(updateItem(menu, pie.id, { name: 'Pasty' }).pages[0].items[0]).toBe(steak);
});

test('text is stored as one trimmed line without reserved characters', () => {
  expect(updateItem(menu, pie.id, { name: '\uFFFD Fish\npie ' }).pages[0].items[1].name).toBe('Fish pie');
});

test("turning full screen on turns it off for the page's other item", () => {
  const { items } = updateItem(menu, pie.id, { fullScreen: true }).pages[0];

  expect(items.map(item => item.fullScreen)).toEqual([false, true]);
});

test('removing the photo turns full screen off', () => {
  expect(updateItem(menu, steak.id, { imageId: null }).pages[0].items[0].fullScreen).toBe(false);
});

test('an item moved within its page is renumbered', () => {
  const { items } = moveItem(menu, steak.id, mains.id, 1).pages[0];

  expect(items).toMatchObject([
    { name: 'Pie', order: 0 },
    { name: 'Steak', order: 1 },
  ]);
});

test('an item moved to a page that has a full-screen item gives up full screen', () => {
  const { items } = moveItem(menu, steak.id, puddings.id).pages[1];

  expect(items).toMatchObject([
    { fullScreen: true },
    { name: 'Steak', pageId: puddings.id, fullScreen: false },
  ]);
});

test('a moved page is renumbered', () => {
  expect(movePage(menu, puddings.id, 0).pages).toMatchObject([
    { title: 'Puddings', order: 0 },
    { title: 'Mains', order: 1 },
  ]);
});

test('an unadjusted glow follows the style', () => {
  expect(updateAppearance(menu, { styleId: 'neon' }).glow).toBe(DEFAULT_GLOW.neon);
});

test('an adjusted glow survives a style change', () => {
  expect(updateAppearance({ ...menu, glow: 0.9 }, { styleId: 'neon' }).glow).toBe(0.9);
});
