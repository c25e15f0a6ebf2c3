import type { BoardSlide } from '../../../board/scenes/BoardSlide';

export interface PreviewSlide extends Omit<BoardSlide, 'position'> {
  /** False for the slide of an empty page, which no TV receives. */
  isPublished: boolean;
}

interface SlideCursor {
  slides: PreviewSlide[];
  pageId: string;
  slideIndex: number;
  activeItemId: string | null;
}

export function listPageSlides({ slides, pageId }: SlideCursor): PreviewSlide[] {
  return slides.filter(slide => slide.pageId === pageId);
}

/** Prefers the active item's slide. A full-screen item is on two, and its own comes last. */
export function findCurrentSlide(cursor: SlideCursor): PreviewSlide | undefined {
  const { activeItemId, slideIndex } = cursor;
  const pageSlides = listPageSlides(cursor);
  const itemSlide = pageSlides.findLast(
    slide => activeItemId !== null && slide.itemIds.includes(activeItemId),
  );
  return itemSlide ?? pageSlides[slideIndex] ?? pageSlides.at(-1);
}

/** Wraps around. While playing, it skips empty pages, as the TV does. */
export function findAdjacentSlide(
  cursor: SlideCursor & { isPlaying: boolean },
  offset: 1 | -1,
): PreviewSlide | undefined {
  const currentSlide = findCurrentSlide(cursor);
  const slides = cursor.slides.filter(
    slide => slide === currentSlide || slide.isPublished || !cursor.isPlaying,
  );
  return currentSlide && slides.at((slides.indexOf(currentSlide) + offset) % slides.length);
}

/** A single slide does not rotate. */
export function hasSeveralPublishedSlides({ slides }: SlideCursor): boolean {
  return slides.filter(slide => slide.isPublished).length > 1;
}
