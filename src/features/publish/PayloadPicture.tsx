import type { ReactElement } from 'react';
import { BoardThumbnail } from '../../board/components/BoardThumbnail';
import { createSlideScene } from '../../board/scenes/createSlideScene';
import type { MenuPayload } from '../../protocol/menuPayload';
import { useColors } from '../../ui/theme';

/** The first slide of a payload, without a frame. */
export function PayloadPicture({ payload, width }: { payload: MenuPayload; width: number }): ReactElement {
  const scene = createSlideScene(payload.menu, payload.locale);
  return <BoardThumbnail scene={scene} width={width} backgroundColor={useColors().previewBackground} />;
}
