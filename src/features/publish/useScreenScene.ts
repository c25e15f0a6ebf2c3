import { useMemo } from 'react';
import { createWaitingScene } from '../../board/scenes/createWaitingScene';
import type { Scene } from '../../board/scenes/Scene';
import { formatAddress } from '../../network/client/playerAddress';
import { useLibraryQuery } from '../../store/useLibraryQuery';
import { useCurrentTime } from '../../ui/useCurrentTime';
import type { ScreenStatus } from '../status/ScreenStatus';
import { createSnapshotScene } from './createSnapshotScene';

/** Returns the picture on a TV, or null for a black one. */
export function useScreenScene({
  id,
  name,
  address,
  scheduleState,
  isPlayerEmpty,
}: ScreenStatus): Scene | null {
  const snapshot = useLibraryQuery(queries => queries.getSnapshot(id));
  const currentTime = useCurrentTime();
  const addressText = formatAddress(address);
  return useMemo(
    () =>
      snapshot && !isPlayerEmpty
        ? createSnapshotScene(snapshot, scheduleState, currentTime)
        : createWaitingScene(name, addressText),
    [snapshot, isPlayerEmpty, scheduleState, currentTime, name, addressText],
  );
}
