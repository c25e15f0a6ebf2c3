import type { ReactElement } from 'react';
import { createMessageScene } from '../../board/scenes/createMessageScene';
import { getBoardStrings } from '../../domain/boardStrings/getBoardStrings';
import { useLibraryQuery } from '../../store/useLibraryQuery';
import { useDeviceLocale } from '../../ui/useDeviceLocale';
import { TvPicture } from '../TvPicture';

interface ClosedSlidePreviewProps {
  /** Without a menu, the slide takes the style for new menus. */
  menuId: string | undefined;
  width: number;
}

/** The closed slide's title in the menu's style. Its opening time would be unreadable at this size. */
export function ClosedSlidePreview({ menuId, width }: ClosedSlidePreviewProps): ReactElement {
  const { locale } = useDeviceLocale();
  const appearance = useLibraryQuery(queries => {
    const menu = menuId === undefined ? undefined : queries.getMenu(menuId);
    const styleId = menu?.styleId ?? queries.getSettings().defaultStyleId;
    return { styleId, glow: menu?.glow ?? 0, orientation: menu?.orientation ?? 'landscape' };
  });
  const message = { title: getBoardStrings(locale).closed, caption: '', detail: '' };
  return <TvPicture scene={createMessageScene(message, appearance, locale)} width={width} />;
}
