import { DateTime } from 'luxon';
import type { Page } from './page';
import { getRotationPosition } from './getRotationPosition';
import { findNextOpening, getScheduleState, type Schedule, type ScheduleDay } from './schedule';
import type { ClosedMode } from './screen';
import { findNextWindowStart, isInTimeWindow, type TimeWindow } from './timeWindow';
import { MS_PER_MINUTE } from './weekTime';

/** The fields of a menu payload that decide what a TV shows. */
interface PlaybackPayload {
  menu: { pages: Pick<Page, 'dwellSeconds' | 'timeWindow'>[] };
  schedule: ScheduleDay[];
  timezone: string;
  closedMode: ClosedMode;
}

interface Playlist {
  payload: PlaybackPayload;
  /** The laid-out slides of all pages, in order. Every page has at least one. */
  slides: readonly { pageIndex: number }[];
  /** When the TV applied the menu. */
  appliedAtMs: number;
}

type PlaybackContent =
  /** `position` counts only the slides whose pages are in their time windows. */
  | { kind: 'menu'; slideIndex: number; position: { index: number; count: number } }
  | { kind: 'blank' }
  | { kind: 'closed'; nextOpening: DateTime | null }
  | { kind: 'upcoming'; pageIndex: number; startTime: DateTime };

/** The content does not change for at least `remainingMs`. Times are in the schedule's zone. */
export type PlaybackState = PlaybackContent & { remainingMs: number };

/** Returns the window's next start, or the opening time if the window starts before the venue opens. */
function findVisibleStart(timeWindow: TimeWindow, schedule: Schedule, localTime: DateTime): DateTime {
  const windowStart = findNextWindowStart(timeWindow, localTime);
  if (getScheduleState(schedule, windowStart) === 'open') return windowStart;
  const opening = findNextOpening(schedule, windowStart);
  return opening && isInTimeWindow(timeWindow, opening) ? opening : windowStart;
}

function findUpcomingPage(
  payload: PlaybackPayload,
  schedule: Schedule,
  localTime: DateTime,
): PlaybackContent {
  const starts = payload.menu.pages.flatMap(({ timeWindow }, pageIndex) =>
    timeWindow ? [{ pageIndex, startTime: findVisibleStart(timeWindow, schedule, localTime) }] : [],
  );
  const [firstStart] = starts.sort(
    (first, second) => first.startTime.toMillis() - second.startTime.toMillis(),
  );
  return firstStart ? { kind: 'upcoming', ...firstStart } : { kind: 'blank' };
}

function listActiveSlides(
  { payload, slides }: Playlist,
  localTime: DateTime,
): { slideIndex: number; dwellSeconds: number }[] {
  return slides.flatMap(({ pageIndex }, slideIndex) => {
    const page = payload.menu.pages[pageIndex];
    const isActive = page && (page.timeWindow === null || isInTimeWindow(page.timeWindow, localTime));
    return isActive ? [{ slideIndex, dwellSeconds: page.dwellSeconds }] : [];
  });
}

/** Returns what a TV that holds `playlist` shows at `timeMs`. */
export function getPlaybackState(playlist: Playlist, timeMs: number): PlaybackState {
  const { payload, appliedAtMs } = playlist;
  const schedule = { days: payload.schedule, timezone: payload.timezone };
  const localTime = DateTime.fromMillis(timeMs, { zone: payload.timezone });
  // Opening hours and time windows start and end on whole minutes.
  const remainingMs = MS_PER_MINUTE - (timeMs % MS_PER_MINUTE);

  if (getScheduleState(schedule, localTime) === 'closed') {
    return payload.closedMode === 'blank'
      ? { kind: 'blank', remainingMs }
      : { kind: 'closed', nextOpening: findNextOpening(schedule, localTime), remainingMs };
  }

  const activeSlides = listActiveSlides(playlist, localTime);
  const rotation = getRotationPosition(activeSlides, timeMs - appliedAtMs);
  const slide = activeSlides[rotation.slideIndex];
  if (!slide) return { ...findUpcomingPage(payload, schedule, localTime), remainingMs };
  return {
    kind: 'menu',
    slideIndex: slide.slideIndex,
    position: { index: rotation.slideIndex, count: activeSlides.length },
    remainingMs: Math.min(remainingMs, rotation.remainingMs),
  };
}
