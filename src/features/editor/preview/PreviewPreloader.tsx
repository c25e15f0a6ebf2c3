import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useBoardRuntime } from '../../../board/components/BoardContext';
import { createSlideScene } from '../../../board/scenes/createSlideScene';
import type { MenuDocument } from '../../../domain/menuDocument';
import { useMenuStatus } from '../../status/useMenuStatus';
import { usePriceFormat } from '../../usePriceFormat';
import { buildPreviewMenu } from './buildPreviewMenu';

/**
 * Loads the fonts, images and layout of the slide that the editor opens on, while the current route is focused and
 * idle. The editor then has its board in its first frame.
 */
export function PreviewPreloader({ menu }: { menu: MenuDocument }): null {
  const { engine, idleQueue } = useBoardRuntime();
  const priceFormat = usePriceFormat();
  const { previewForm } = useMenuStatus(menu.id);

  useFocusEffect(
    useCallback(() => {
      async function loadFirstSlide(): Promise<void> {
        const previewMenu = buildPreviewMenu(menu, priceFormat, previewForm);
        const firstSlide = { pageId: menu.pages[0]?.id ?? '', indexInPage: 0 };
        await engine.loadScene(createSlideScene(previewMenu, priceFormat.locale, firstSlide));
      }

      const controller = new AbortController();
      idleQueue
        .runTask(loadFirstSlide, controller.signal)
        .catch((error: unknown) => console.warn(`Could not preload menu "${menu.id}"`, error));
      return () => controller.abort();
    }, [engine, idleQueue, menu, previewForm, priceFormat]),
  );

  return null;
}
