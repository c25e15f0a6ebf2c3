import isEqual from 'fast-deep-equal';
import { useEffect, type ReactElement } from 'react';
import { Board } from '../../../board/components/Board';
import { useMenuSlides } from '../../../board/components/useMenuSlides';
import { createSlideScene } from '../../../board/scenes/createSlideScene';
import { isPageEmpty } from '../../../domain/menuDocument';
import type { PayloadMenu } from '../../../protocol/menuPayload';
import { STYLE_NAMES } from '../../../ui/styleNames';
import { useEditorSession, useEditorState } from '../EditorSessionContext';
import { getPageName } from '../getPageName';
import { findCurrentSlide, type PreviewSlide } from './previewSlides';
import { usePreviewMenu, type PreviewMenu } from './usePreviewMenu';

/** Screen readers cannot read drawn text, so the label lists what the slide shows. */
function describeSlide(menu: PayloadMenu, slide: PreviewSlide | undefined): string {
  const page = slide && menu.pages[slide.pageIndex];
  if (!page) return 'Preview';
  const itemTexts = page.items
    .filter(item => slide.itemIds.includes(item.id))
    .map(item => [item.name, item.soldOut ? 'sold out' : item.priceText].filter(Boolean).join(' '));
  const pageName = getPageName({ title: page.title, order: slide.pageIndex });
  return [`Preview of ${pageName} in ${STYLE_NAMES[menu.styleId]}`, ...itemTexts].join(', ');
}

function SlideBoard({ menu, locale, width }: PreviewMenu & { width: number }): ReactElement {
  const session = useEditorSession();
  const pageId = useEditorState(state => state.pageId);
  const slideIndex = useEditorState(state => state.slideIndex);
  const activeItemId = useEditorState(state => state.activeItemId);
  const emptyPageIds = menu.pages.filter(isPageEmpty).map(page => page.id);
  const slides = useMenuSlides(menu, locale, pageId).map(({ position, ...slide }): PreviewSlide => ({
    ...slide,
    isPublished: !emptyPageIds.includes(slide.pageId),
  }));

  useEffect(() => {
    if (!isEqual(slides, session.getValue().slides)) session.updateState({ slides });
  });

  const slide = findCurrentSlide({ slides, pageId, slideIndex, activeItemId });
  const publishedSlides = slides.filter(candidate => candidate.isPublished);
  const position = slide?.isPublished
    ? { index: publishedSlides.indexOf(slide), count: publishedSlides.length }
    : undefined;
  const scene = createSlideScene(menu, locale, slide && { ...slide, position });
  return <Board scene={scene} width={width} accessibilityLabel={describeSlide(menu, slide)} />;
}

/** Draws the current slide, and reports the menu's slides to the session. */
export function PreviewBoard({ width }: { width: number }): ReactElement | null {
  const preview = usePreviewMenu();
  return preview ? <SlideBoard {...preview} width={width} /> : null;
}
