import { isPageEmpty } from '../../domain/menuDocument';
import type { PayloadMenu } from '../../protocol/menuPayload';
import type { SlidePosition } from '../drawing/drawFooter';
import { drawSlide, listSlidePhotos } from '../drawing/drawSlide';
import { createPageInput } from '../engine/PageInput';
import type { PageContent } from '../layout/PageContent';
import { listSlideTexts } from '../layout/slideContents';
import { getBoardStyle } from '../styles/getBoardStyle';
import type { Scene } from './Scene';

const EMPTY_PAGE: PageContent = { title: '', backgroundImageId: null, items: [] };

/** Selects a slide. A `BoardSlide` is one. */
interface SlideSelection {
  pageId: string;
  /** An index past the page's last slide selects the last. */
  indexInPage: number;
  /** Without it the slide shows no page marks. */
  position?: SlidePosition;
}

/** Returns the scene of one slide. By default that is the first slide with content, without page marks. */
export function createSlideScene(menu: PayloadMenu, locale: string, selection?: SlideSelection): Scene {
  const page = menu.pages.find(candidate =>
    selection ? candidate.id === selection.pageId : !isPageEmpty(candidate),
  );
  const { indexInPage = 0, position = null } = selection ?? {};
  const { styleId, orientation, glow } = menu;
  const style = getBoardStyle(styleId);
  const input = createPageInput(page ?? EMPTY_PAGE, menu, locale);
  return {
    contentKey: `slide ${indexInPage} ${position?.index}/${position?.count} ${glow} ${input.key}`,
    transitionKey: `slide ${styleId} ${page?.id} ${indexInPage}`,
    orientation,
    fontRequest: input.fontRequest,
    images: [style.textures[orientation], ...style.images],
    compose({ layoutPage }) {
      const slides = layoutPage(input);
      const slide = slides[Math.min(indexInPage, slides.length - 1)];
      if (!slide) throw new RangeError(`indexInPage must not be negative, received ${indexInPage}`);
      return {
        texts: listSlideTexts(slide),
        photos: listSlidePhotos(slide),
        draw: painter => drawSlide(painter, slide, { style, orientation, glow, position }),
      };
    },
  };
}
