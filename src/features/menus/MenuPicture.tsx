import { useMemo, type ReactElement } from 'react';
import { BoardThumbnail } from '../../board/components/BoardThumbnail';
import { createSlideScene } from '../../board/scenes/createSlideScene';
import { isPageEmpty, type MenuDocument } from '../../domain/menuDocument';
import { buildPayloadPage } from '../../protocol/buildMenuPayload';
import { BoardFrame } from '../../ui/BoardFrame';
import { useColors } from '../../ui/theme';
import { usePriceFormat } from '../usePriceFormat';

export interface MenuPictureProps {
  menu: MenuDocument;
  width: number;
  hasShadow?: boolean;
}

/** The framed thumbnail of a menu's first slide. */
export function MenuPicture({ menu, width, hasShadow }: MenuPictureProps): ReactElement {
  const colors = useColors();
  const priceFormat = usePriceFormat();
  const scene = useMemo(() => {
    // Formatting prices is slow on a phone, so only the page that is drawn gets them.
    const firstPage = menu.pages.find(page => !isPageEmpty(page));
    const pages = firstPage ? [buildPayloadPage(firstPage, priceFormat)] : [];
    return createSlideScene({ ...menu, pages }, priceFormat.locale);
  }, [menu, priceFormat]);

  return (
    <BoardFrame width={width} hasShadow={hasShadow}>
      <BoardThumbnail scene={scene} width={width} backgroundColor={colors.previewBackground} />
    </BoardFrame>
  );
}
