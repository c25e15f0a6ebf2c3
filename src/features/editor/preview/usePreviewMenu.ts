import { useMemo } from 'react';
import type { Orientation } from '../../../domain/menu';
import type { PayloadMenu } from '../../../protocol/menuPayload';
import { useLibraryQuery } from '../../../store/useLibraryQuery';
import { useMenuStatus } from '../../status/useMenuStatus';
import { usePriceFormat } from '../../usePriceFormat';
import { useEditorSession, useEditorState } from '../EditorSessionContext';
import { buildPreviewMenu, getPreviewOrientation } from './buildPreviewMenu';

export interface PreviewMenu {
  menu: PayloadMenu;
  locale: string;
}

/** Re-renders on every edit. Returns undefined if the menu does not exist. */
export function usePreviewMenu(): PreviewMenu | undefined {
  const { menuId } = useEditorSession();
  const priceFormat = usePriceFormat();
  const { previewForm } = useMenuStatus(menuId);
  const storedMenu = useLibraryQuery(queries => queries.getMenu(menuId));
  const menu = useEditorState(state => state.heldMenu) ?? storedMenu;
  return useMemo(
    () => menu && { menu: buildPreviewMenu(menu, priceFormat, previewForm), locale: priceFormat.locale },
    [menu, priceFormat, previewForm],
  );
}

export function usePreviewOrientation(): Orientation {
  const { menuId } = useEditorSession();
  const orientation = useLibraryQuery(queries => queries.getMenu(menuId)?.orientation ?? 'landscape');
  return getPreviewOrientation(orientation, useMenuStatus(menuId).previewForm);
}
