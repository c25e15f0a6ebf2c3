import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import type { SceneFrame } from './useSceneFrame';

/** Longer than a cross-fade, during which a replaced frame is still drawn. */
const DISPOSAL_DELAY_MS = 1500;

/** Frees a frame's picture once the canvas, which redraws asynchronously, has stopped using it. */
export function useFrameDisposal(frame: SceneFrame | null): void {
  const { clock } = useServices();
  useEffect(() => {
    if (!frame) return;
    // Waiting for an animation frame as well lets any redraw that was queued in the background run first.
    return () =>
      void clock.startTimer(() => requestAnimationFrame(() => frame.picture.dispose()), DISPOSAL_DELAY_MS);
  }, [frame, clock]);
}
