import type { PayloadPage } from '../../protocol/menuPayload';
import type { SlidePosition } from '../drawing/drawFooter';
import { listSlideItems } from '../layout/slideContents';
import type { SlideLayout } from '../layout/SlideLayout';

/** One step of a menu's rotation. */
export interface BoardSlide {
  pageId: string;
  pageIndex: number;
  /** 0 for a page's first slide. Continuation slides follow, then the full-screen slide. */
  indexInPage: number;
  kind: SlideLayout['kind'];
  itemIds: string[];
  dwellSeconds: number;
  position: SlidePosition;
}

/** What a slide holds, without its geometry. */
export interface SlideOutline {
  kind: SlideLayout['kind'];
  itemIndexes: number[];
}

export function outlineSlide(slide: SlideLayout): SlideOutline {
  return { kind: slide.kind, itemIndexes: listSlideItems(slide).map(item => item.itemIndex) };
}

/** Numbers the slides of all pages in rotation order. */
export function listBoardSlides(
  pages: PayloadPage[],
  getOutlines: (page: PayloadPage) => SlideOutline[],
): BoardSlide[] {
  const slides = pages.flatMap((page, pageIndex) =>
    getOutlines(page).map(({ kind, itemIndexes }, indexInPage) => ({
      pageId: page.id,
      pageIndex,
      indexInPage,
      kind,
      itemIds: itemIndexes.flatMap(itemIndex => page.items[itemIndex]?.id ?? []),
      dwellSeconds: page.dwellSeconds,
    })),
  );
  return slides.map((slide, index) => ({ ...slide, position: { index, count: slides.length } }));
}
