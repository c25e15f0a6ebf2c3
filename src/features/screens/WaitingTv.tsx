import type { ReactElement } from 'react';
import { BoardThumbnail } from '../../board/components/BoardThumbnail';
import { createWaitingScene } from '../../board/scenes/createWaitingScene';
import { useColors } from '../../ui/theme';
import { getTvPictureWidth, TvFrame } from '../../ui/TvFrame';

export const EXAMPLE_HOST = '192.168.1.57';

const EXAMPLE_SCENE = createWaitingScene('Your TV', EXAMPLE_HOST);

/** An example of the slide on which a TV shows its address. */
export function WaitingTv({ width }: { width: number }): ReactElement {
  const { tvBezel } = useColors();
  return (
    <TvFrame width={width}>
      <BoardThumbnail scene={EXAMPLE_SCENE} width={getTvPictureWidth(width)} backgroundColor={tvBezel} />
    </TvFrame>
  );
}
