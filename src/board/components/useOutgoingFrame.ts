import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { FADE_DURATION_MS } from './FadingPicture';
import type { SceneFrame } from './useSceneFrame';

/** Lets a busy interface finish the fade before the outgoing frame is removed. */
const REMOVAL_MARGIN_MS = 80;

function shouldFade({ scene: previous }: SceneFrame, { scene: next }: SceneFrame): boolean {
  return previous.transitionKey !== next.transitionKey && previous.orientation === next.orientation;
}

/** Returns the previous frame for the duration of a fade after the style or the slide changes. */
export function useOutgoingFrame(frame: SceneFrame | null): SceneFrame | null {
  const { clock } = useServices();
  const [lastFrame, setLastFrame] = useState(frame);
  const [outgoingFrame, setOutgoingFrame] = useState<SceneFrame | null>(null);

  if (frame !== lastFrame) {
    setLastFrame(frame);
    if (frame && lastFrame && shouldFade(lastFrame, frame)) setOutgoingFrame(lastFrame);
  }

  useEffect(() => {
    if (outgoingFrame)
      return clock.startTimer(() => setOutgoingFrame(null), FADE_DURATION_MS + REMOVAL_MARGIN_MS);
  }, [outgoingFrame, clock]);

  return outgoingFrame;
}
