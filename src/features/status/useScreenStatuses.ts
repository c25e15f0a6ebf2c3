import { DateTime } from 'luxon';
import { useMemo } from 'react';
import { getScheduleState, type Schedule, type ScheduleState } from '../../domain/schedule';
import { usePlayerNetwork } from '../../network/PlayerNetworkContext';
import { useCurrentTime } from '../../ui/useCurrentTime';
import type { ScreenStatus } from './ScreenStatus';
import { listScreenSummaries, type ScreenSummary, type StatusSources } from './statusQueries';
import { useObservable } from '../../services/useObservable';
import { useStatusQuery } from './useStatusQuery';

/** Evaluating a schedule needs `Intl`, so it happens outside the selector, which runs on every edit. */
interface ScreenEntry {
  summary: ScreenSummary;
  reportedState: ScheduleState | undefined;
  publishedSchedule: Schedule | undefined;
}

function listScreenEntries(sources: StatusSources): ScreenEntry[] {
  return listScreenSummaries(sources).map(summary => {
    const payload = sources.queries.getSnapshot(summary.id)?.payload;
    return {
      summary,
      reportedState: sources.players.get(summary.id)?.report?.state,
      publishedSchedule: payload && { days: payload.schedule, timezone: payload.timezone },
    };
  });
}

function createScreenStatus(
  entry: ScreenEntry,
  isNetworkAvailable: boolean,
  currentTime: number,
): ScreenStatus {
  const { summary, reportedState, publishedSchedule } = entry;
  const { isOnline, ...fields } = summary;
  const knownConnection = isOnline ? 'online' : 'offline';
  const connection = isNetworkAvailable ? knownConnection : 'unknown';
  if (connection === 'online' && reportedState)
    return { ...fields, connection, scheduleState: reportedState };
  const scheduleState =
    publishedSchedule && getScheduleState(publishedSchedule, DateTime.fromMillis(currentTime));
  return { ...fields, connection, scheduleState: scheduleState ?? 'open' };
}

/** Returns the saved screens, then the newly found TVs. */
export function useScreenStatuses(): ScreenStatus[] {
  const entries = useStatusQuery(listScreenEntries);
  const isNetworkAvailable = useObservable(usePlayerNetwork().isAvailable);
  const currentTime = useCurrentTime();
  return useMemo(
    () => entries.map(entry => createScreenStatus(entry, isNetworkAvailable, currentTime)),
    [entries, isNetworkAvailable, currentTime],
  );
}

/** Returns undefined once the screen is forgotten and its TV does not advertise. */
export function useScreenStatus(screenId: string): ScreenStatus | undefined {
  return useScreenStatuses().find(screen => screen.id === screenId);
}
