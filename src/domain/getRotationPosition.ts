import { MS_PER_SECOND } from './weekTime';

interface RotationPosition {
  slideIndex: number;
  /** The time until the next slide. Infinite when there is no other slide. */
  remainingMs: number;
}

/**
 * Returns the slide that shows `elapsedMs` after the first slide began. The position depends on elapsed time
 * alone, so late timers and restarts cause no drift. `elapsedMs` is negative if a clock was set back.
 */
export function getRotationPosition(
  slides: readonly { dwellSeconds: number }[],
  elapsedMs: number,
): RotationPosition {
  if (slides.length <= 1) return { slideIndex: 0, remainingMs: Infinity };

  const durationsMs = slides.map(slide => slide.dwellSeconds * MS_PER_SECOND);
  const cycleMs = durationsMs.reduce((total, durationMs) => total + durationMs);
  const offsetMs = ((elapsedMs % cycleMs) + cycleMs) % cycleMs;

  let endMs = 0;
  for (const [slideIndex, durationMs] of durationsMs.entries()) {
    endMs += durationMs;
    if (offsetMs < endMs) return { slideIndex, remainingMs: endMs - offsetMs };
  }
  throw new RangeError(`elapsedMs must be finite, received ${elapsedMs}`);
}
