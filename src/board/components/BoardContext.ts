import { createRequiredContext } from '../../services/createRequiredContext';
import type { BoardEngine } from '../engine/BoardEngine';
import type { ThumbnailCache } from '../thumbnails/createThumbnailCache';
import type { IdleQueue } from '../thumbnails/createIdleQueue';

export interface BoardRuntime {
  engine: BoardEngine;
  thumbnails: ThumbnailCache;
  /** Runs the work that can wait until the owner pauses. */
  idleQueue: IdleQueue;
}

export const [BoardContext, useBoardRuntime] = createRequiredContext<BoardRuntime>('BoardContext');
