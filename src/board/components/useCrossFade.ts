import { useEffect, useLayoutEffect, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useServices } from '../../services/ServicesContext';
import type { SceneFrame } from './useSceneFrame';

export const CROSS_FADE_MS = 220;

/** Lets a busy interface finish the animation before the outgoing frame is removed. */
const REMOVAL_MARGIN_MS = 80;

export interface CrossFade {
  /** The previous frame, to be drawn over the current one with `opacity`. */
  outgoingFrame: SceneFrame | null;
  opacity: SharedValue<number>;
}

function shouldFade({ scene: previous }: SceneFrame, { scene: next }: SceneFrame): boolean {
  return previous.transitionKey !== next.transitionKey && previous.orientation === next.orientation;
}

/** Fades out the previous frame when the style or the slide changes. Reduce Motion makes the fade instant. */
export function useCrossFade(frame: SceneFrame | null): CrossFade {
  const { clock } = useServices();
  const opacity = useSharedValue(0);
  const [lastFrame, setLastFrame] = useState(frame);
  const [outgoingFrame, setOutgoingFrame] = useState<SceneFrame | null>(null);

  if (frame !== lastFrame) {
    setLastFrame(frame);
    if (frame && lastFrame && shouldFade(lastFrame, frame)) setOutgoingFrame(lastFrame);
  }

  useLayoutEffect(() => {
    if (!outgoingFrame) return;
    opacity.set(1);
    opacity.set(withTiming(0, { duration: CROSS_FADE_MS }));
  }, [outgoingFrame, opacity]);

  useEffect(() => {
    if (outgoingFrame)
      return clock.startTimer(() => setOutgoingFrame(null), CROSS_FADE_MS + REMOVAL_MARGIN_MS);
  }, [outgoingFrame, clock]);

  return { outgoingFrame, opacity };
}
