import type { PayloadMenu, PayloadPage } from '../../protocol/menuPayload';
import type { BoardEngine } from '../engine/BoardEngine';
import { createPageInput } from '../engine/PageInput';
import { listBoardSlides, outlineSlide, type BoardSlide, type SlideOutline } from './BoardSlide';

/** Lays out every page and returns the menu's slides in rotation order. */
export async function loadMenuSlides(
  engine: BoardEngine,
  menu: PayloadMenu,
  locale: string,
): Promise<BoardSlide[]> {
  const outlines = new Map<PayloadPage, SlideOutline[]>();
  for (const page of menu.pages) {
    const layouts = await engine.layoutPage(createPageInput(page, menu, locale));
    outlines.set(page, layouts.map(outlineSlide));
  }
  return listBoardSlides(menu.pages, page => outlines.get(page) ?? []);
}
