import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import type { SceneFrame } from './useSceneFrame';

const DISPOSAL_DELAY_MS = 1500;

const cancelDisposalByFrame = new WeakMap<SceneFrame, () => void>();

/**
 * Frees a frame's picture once no call holds `frame` and the canvas, which redraws asynchronously, has stopped
 * using it. A frame can pass from one call to another, as the current frame does when it fades out.
 */
export function useFrameDisposal(frame: SceneFrame | null): void {
  const { clock } = useServices();
  useEffect(() => {
    if (!frame) return;
    cancelDisposalByFrame.get(frame)?.();
    // Waiting for an animation frame as well lets any redraw that was queued in the background run first.
    const disposePicture = (): void => void requestAnimationFrame(() => frame.picture.dispose());
    return () => void cancelDisposalByFrame.set(frame, clock.startTimer(disposePicture, DISPOSAL_DELAY_MS));
  }, [frame, clock]);
}
