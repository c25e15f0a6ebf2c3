import { useMemo } from 'react';
import { createSlideScene } from '../../board/scenes/createSlideScene';
import type { Scene } from '../../board/scenes/Scene';
import { getDisplayedPayload } from '../../protocol/getDisplayedPayload';
import { useLibraryQuery } from '../../store/useLibraryQuery';
import type { ScreenStatus } from '../status/ScreenStatus';

/** Returns the picture on a TV, or null for a black one. */
export function useScreenScene(screen: ScreenStatus): Scene | null {
  const snapshot = useLibraryQuery(queries => queries.getSnapshot(screen.id));
  const payload = useMemo(() => snapshot && getDisplayedPayload(snapshot), [snapshot]);
  if (!payload || screen.isPlayerEmpty || screen.scheduleState === 'closed') return null;
  return createSlideScene(payload.menu, payload.locale);
}
