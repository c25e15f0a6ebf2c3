import type { ReactElement } from 'react';
import { BoardThumbnail } from '../board/components/BoardThumbnail';
import type { Scene } from '../board/scenes/Scene';
import { useColors } from '../ui/theme';
import { getTvPictureWidth, TvFrame, type TvFrameProps } from '../ui/TvFrame';

interface TvPictureProps extends TvFrameProps {
  /** Null leaves the TV black. */
  scene: Scene | null;
}

/** A scene in a `TvFrame`. `children` are drawn over it. */
export function TvPicture({ scene, width, overlayIcon, children }: TvPictureProps): ReactElement {
  const { tvBezel } = useColors();
  return (
    <TvFrame width={width} overlayIcon={overlayIcon}>
      {scene && <BoardThumbnail scene={scene} width={getTvPictureWidth(width)} backgroundColor={tvBezel} />}
      {children}
    </TvFrame>
  );
}
