import { useEffect, useEffectEvent, useState } from 'react';
import type { PayloadMenu, PayloadPage } from '../../protocol/menuPayload';
import { createPageInput, type PageInput } from '../engine/PageInput';
import type { SlideLayout } from '../layout/SlideLayout';
import { listBoardSlides, outlineSlide, type BoardSlide, type SlideOutline } from '../scenes/BoardSlide';
import { useBoardRuntime } from './BoardContext';

interface PageOutline {
  key: string;
  slides: SlideOutline[];
}

/** Stands in for a page that is not laid out yet: its last outline if that lists every item, else one slide. */
function estimateSlides(page: PayloadPage, lastOutline: PageOutline | undefined): SlideOutline[] {
  const lastItemIndexes = new Set(lastOutline?.slides.flatMap(slide => slide.itemIndexes));
  if (lastOutline && lastItemIndexes.size === page.items.length) return lastOutline.slides;
  return [{ kind: 'list', itemIndexes: page.items.map((_item, itemIndex) => itemIndex) }];
}

/**
 * Returns the menu's slides in rotation order; every page has at least one. The page `activePageId` is laid out
 * during the render. The others are laid out when the owner pauses, and are estimated until then.
 */
export function useMenuSlides(menu: PayloadMenu, locale: string, activePageId: string | null): BoardSlide[] {
  const { engine, idleQueue } = useBoardRuntime();
  const [outlines, setOutlines] = useState<Record<string, PageOutline>>({});
  const pendingInputs = new Map<string, PageInput>();

  const slides = listBoardSlides(menu.pages, page => {
    const input = createPageInput(page, menu, locale);
    const lastOutline = outlines[page.id];
    if (lastOutline?.key === input.key) return lastOutline.slides;
    const layouts = page.id === activePageId ? engine.tryLayoutPage(input) : engine.findPageLayout(input);
    if (layouts) return layouts.map(outlineSlide);
    pendingInputs.set(page.id, input);
    return estimateSlides(page, lastOutline);
  });

  // One page at a time, the active one first. Storing its outline renders again, which selects the next.
  const nextPageId =
    activePageId !== null && pendingInputs.has(activePageId) ? activePageId : [...pendingInputs.keys()][0];
  const nextInput = nextPageId === undefined ? undefined : pendingInputs.get(nextPageId);

  const layoutNextPage = useEffectEvent(async (signal: AbortSignal) => {
    if (nextPageId === undefined || !nextInput) return;
    const layoutPage = (): Promise<SlideLayout[]> => engine.layoutPage(nextInput);
    const layouts = await (nextPageId === activePageId
      ? layoutPage()
      : idleQueue.runTask(layoutPage, signal));
    if (!layouts || signal.aborted) return;
    const outline = { key: nextInput.key, slides: layouts.map(outlineSlide) };
    setOutlines(current => ({ ...current, [nextPageId]: outline }));
  });

  useEffect(() => {
    const controller = new AbortController();
    layoutNextPage(controller.signal).catch((error: unknown) =>
      console.warn('Could not lay out a page', error),
    );
    return () => controller.abort();
  }, [nextPageId, nextInput?.key]);

  return slides;
}
