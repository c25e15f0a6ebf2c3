import type { ReactElement } from 'react';
import { createWaitingScene } from '../../board/scenes/createWaitingScene';
import { TvPicture } from '../TvPicture';

export const EXAMPLE_HOST = '192.168.1.57';

const EXAMPLE_SCENE = createWaitingScene('Your TV', EXAMPLE_HOST);

/** An example of the slide on which a TV shows its address. */
export function WaitingTv({ width }: { width: number }): ReactElement {
  return <TvPicture scene={EXAMPLE_SCENE} width={width} />;
}
