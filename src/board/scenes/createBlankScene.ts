import type { Orientation } from '../../domain/menu';
import { BOARD_BOUNDS } from '../layout/boardGeometry';
import type { Scene } from './Scene';

export function createBlankScene(orientation: Orientation): Scene {
  return {
    contentKey: `blank ${orientation}`,
    transitionKey: 'blank',
    orientation,
    fontRequest: { fonts: [], text: '', locale: 'en' },
    images: [],
    compose: () => ({
      texts: [],
      photos: [],
      draw: painter => painter.drawRect(BOARD_BOUNDS[orientation], { color: 'black' }),
    }),
  };
}
