import { useEffect } from 'react';
import { MS_PER_SECOND } from '../../../domain/weekTime';
import { useServices } from '../../../services/ServicesContext';
import { useEditorSession, useEditorState } from '../EditorSessionContext';
import { findCurrentSlide } from './previewSlides';

/** Identifies the playing slide and its duration. `slideKey` is null while paused. */
export function usePlayingSlide(): { slideKey: string | null; durationMs: number } {
  const slideKey = useEditorState(state =>
    state.isPlaying ? `${state.pageId} ${findCurrentSlide(state)?.indexInPage}` : null,
  );
  const durationMs = useEditorState(state => {
    const slide = findCurrentSlide(state);
    return slide?.isPublished ? slide.dwellSeconds * MS_PER_SECOND : 0;
  });
  return { slideKey, durationMs };
}

/** While playing, steps to the next slide after the current one's dwell time. */
export function useRotation(): void {
  const { clock } = useServices();
  const session = useEditorSession();
  const { slideKey, durationMs } = usePlayingSlide();
  useEffect(() => {
    if (slideKey !== null) return clock.startTimer(() => session.stepSlide(1), durationMs);
  }, [clock, session, slideKey, durationMs]);
}
