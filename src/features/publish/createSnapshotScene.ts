import { DateTime } from 'luxon';
import { createPlaybackScene } from '../../board/scenes/createPlaybackScene';
import { createSlideScene } from '../../board/scenes/createSlideScene';
import type { Scene } from '../../board/scenes/Scene';
import { getPlaybackState } from '../../domain/getPlaybackState';
import { findNextOpening, type ScheduleState } from '../../domain/schedule';
import { getDisplayedPayload } from '../../protocol/getDisplayedPayload';
import type { PublishedSnapshot } from '../../protocol/publishedSnapshot';

/**
 * Returns the picture that stands for a TV at `timeMs`: the first page in its time window, a status slide, or
 * null for black. `scheduleState` overrides the snapshot's hours, since the TV's own report is more reliable.
 */
export function createSnapshotScene(
  snapshot: PublishedSnapshot,
  scheduleState: ScheduleState,
  timeMs: number,
): Scene | null {
  const payload = getDisplayedPayload(snapshot);
  const { menu, locale, schedule: days, timezone } = payload;

  if (scheduleState === 'closed') {
    if (payload.closedMode === 'blank') return null;
    const nextOpening = findNextOpening({ days, timezone }, DateTime.fromMillis(timeMs));
    return createPlaybackScene(payload, [], { kind: 'closed', nextOpening, remainingMs: 0 }, timeMs);
  }

  const slides = menu.pages.map((_page, pageIndex) => ({ pageIndex }));
  const state = getPlaybackState(
    { payload: { ...payload, schedule: [] }, slides, appliedAtMs: timeMs },
    timeMs,
  );
  const page = state.kind === 'menu' ? menu.pages[state.slideIndex] : undefined;
  return page
    ? createSlideScene(menu, locale, { pageId: page.id, indexInPage: 0 })
    : createPlaybackScene(payload, [], state, timeMs);
}
