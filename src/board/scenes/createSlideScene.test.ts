import { createTestPayload } from '../../../test/factories/menus';
import { createSlideScene } from './createSlideScene';

const { menu } = createTestPayload();
const [page] = menu.pages;
const scene = createSlideScene(menu, 'en-GB');

const changePage = fields => ({ ...menu, pages: [{ ...page, ...fields }] });

test.each([
  ['a price', changePage({ items: [{ ...page.items[0], priceText: '£1.00' }] })],
  ['the glow', { ...menu, glow: 1 }],
  ['the text scale', { ...menu, textScale: 1.2 }],
])('a change of %s redraws without a transition', (_field, changedMenu) => {
  const changedScene = createSlideScene(changedMenu, 'en-GB');

  expect(changedScene.contentKey).not.toBe(scene.contentKey);
  expect(changedScene.transitionKey).toBe(scene.transitionKey);
});

test.each([
  ['style', { ...menu, styleId: 'chalk' }],
  ['page', changePage({ id: 'another-page' })],
])('a change of %s is a transition', (_field, changedMenu) => {
  expect(createSlideScene(changedMenu, 'en-GB').transitionKey).not.toBe(scene.transitionKey);
});

test('menus that differ only in ids share a content key', () => {
  const copy = changePage({ id: 'another-page', items: [{ ...page.items[0], id: 'another-item' }] });

  expect(createSlideScene(copy, 'en-GB').contentKey).toBe(scene.contentKey);
});

test('the default slide skips an empty first page', () => {
  const pages = [{ ...page, id: 'empty-page', title: '', items: [] }, page];

  expect(createSlideScene({ ...menu, pages }, 'en-GB').contentKey).toBe(scene.contentKey);
});
