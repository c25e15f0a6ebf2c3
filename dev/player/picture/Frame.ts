import type { TextRole } from '../../../src/board/layout/SlideLayout';
import type { PlaybackState } from '../../../src/domain/getPlaybackState';
import type { PortraitRotation } from '../../../src/domain/screen';

export type SlideKind = PlaybackState['kind'] | 'waiting' | 'identify';

/** A finished picture of a scene. */
export interface SceneImage {
  width: number;
  height: number;
  /** Rows of RGBA bytes. */
  pixels: Uint8Array;
  /** In reading order. */
  texts: { role: TextRole; text: string }[];
}

export interface Frame {
  kind: SlideKind;
  image: SceneImage;
  /** Clockwise degrees. Null for a landscape slide. */
  rotation: PortraitRotation | null;
}
