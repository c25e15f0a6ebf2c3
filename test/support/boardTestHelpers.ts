import { createPageInput } from '../../src/board/engine/PageInput';
import { BOARD_BOUNDS } from '../../src/board/layout/boardGeometry';
import { listSlideTexts } from '../../src/board/layout/slideContents';
import { buildPayloadPage } from '../../src/protocol/buildMenuPayload';
import { createTestMenu, PRICE_FORMAT } from '../factories/menus';

/** Returns a one-page `PayloadMenu`. The page is kept even if it is empty, as in the editor. */
export function createBoardMenu(pageDraft, { locale = PRICE_FORMAT.locale, ...appearance } = {}) {
  const menu = createTestMenu({ ...appearance, pages: [{ title: 'Mains', ...pageDraft }] });
  return { ...menu, pages: menu.pages.map(page => buildPayloadPage(page, { ...PRICE_FORMAT, locale })) };
}

/** Returns the slides of a page draft. `settings` holds the menu's appearance and the locale. */
export function layoutDraft(engine, pageDraft, settings = {}) {
  const menu = createBoardMenu(pageDraft, settings);
  return engine.layoutPage(createPageInput(menu.pages[0], menu, settings.locale ?? PRICE_FORMAT.locale));
}

export function createItems(itemCount, fields = {}) {
  return Array.from({ length: itemCount }, (_item, index) => ({
    name: `Dish ${index + 1}`,
    priceCents: 500 + 25 * index,
    ...fields,
  }));
}

export function listTextsByRole(slides, role) {
  return slides.flatMap(listSlideTexts).filter(text => text.role === role);
}

/** Renders a scene and returns its RGBA bytes, with a reader that takes board coordinates. */
export async function renderPixels(engine, scene, scale) {
  const image = await engine.renderScene(scene, scale);
  const bytes = Buffer.from(image.readPixels());
  const width = Math.round(BOARD_BOUNDS[scene.orientation].width * scale);
  image.dispose();
  function getPixel(x, y) {
    const offset = 4 * (Math.floor(y * scale) * width + Math.floor(x * scale));
    return [...bytes.subarray(offset, offset + 3)];
  }
  return { bytes, getPixel };
}
