import { useRef, useState } from 'react';
import type { PublishContent } from '../../domain/publishJob';
import { usePlayerNetwork } from '../../network/PlayerNetworkContext';
import { isRunActive, type PublishState } from '../../network/publish/publishRun';
import { useServices } from '../../services/ServicesContext';
import type { ScreenStatus } from '../status/ScreenStatus';
import { useObservable } from '../../services/useObservable';
import { useScreenStatuses } from '../status/useScreenStatuses';
import { getDefaultSelection } from './getDefaultSelection';
import { useStableOrder } from './useStableOrder';

/** Stop takes the position of Publish, so the second tap of a double tap must not reach it. */
export const STOP_DELAY_MS = 500;

type PublishPhase = 'choosing' | 'sending' | 'published' | 'failed';

export interface PublishEntry {
  screen: ScreenStatus;
  isSelected: boolean;
  /** Null unless the screen is part of this publish. */
  state: PublishState | null;
}

export interface PublishSession {
  phase: PublishPhase;
  entries: PublishEntry[];
  selectedIds: string[];
  failedIds: string[];
  isNetworkAvailable: boolean;
  toggleScreen(screenId: string): void;
  sendToScreens(screenIds: string[]): void;
  stopSending(): void;
}

function getPhase(entries: PublishEntry[]): PublishPhase {
  const statuses = entries.flatMap(entry => entry.state?.status ?? []);
  if (statuses.length === 0) return 'choosing';
  if (statuses.includes('queued') || statuses.includes('sending')) return 'sending';
  return statuses.includes('failed') ? 'failed' : 'published';
}

/** The state of the Publish sheet. The jobs belong to the network, and continue if the sheet closes. */
export function usePublishSession(
  menuId: string,
  content: PublishContent,
  sourceScreenId?: string,
): PublishSession {
  const { clock } = useServices();
  const network = usePlayerNetwork();
  const runs = useObservable(network.runs);
  const isNetworkAvailable = useObservable(network.isAvailable);
  const screens = useStableOrder(useScreenStatuses());
  const sendTimeRef = useRef(-Infinity);
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const [includedIds, setIncludedIds] = useState(() =>
    [...runs].filter(([, run]) => run.menuId === menuId && isRunActive(run)).map(([screenId]) => screenId),
  );

  const checkedIds = chosenIds ?? getDefaultSelection(screens, menuId, sourceScreenId);
  const entries = screens.map(screen => ({
    screen,
    isSelected: isNetworkAvailable && screen.isCompatible && checkedIds.includes(screen.id),
    state: includedIds.includes(screen.id) ? (runs.get(screen.id)?.state ?? null) : null,
  }));

  return {
    phase: getPhase(entries),
    entries,
    selectedIds: entries.filter(entry => entry.isSelected).map(entry => entry.screen.id),
    failedIds: entries.filter(entry => entry.state?.status === 'failed').map(entry => entry.screen.id),
    isNetworkAvailable,
    toggleScreen(screenId) {
      const otherIds = checkedIds.filter(id => id !== screenId);
      setChosenIds(checkedIds.includes(screenId) ? otherIds : [...otherIds, screenId]);
    },
    sendToScreens(screenIds) {
      sendTimeRef.current = clock.getTime();
      if (content === 'menu') void network.publishMenu(menuId, screenIds);
      else screenIds.forEach(screenId => void network.publishDisplaySettings(screenId));
      setIncludedIds(previousIds => [...new Set([...previousIds, ...screenIds])]);
    },
    stopSending() {
      if (clock.getTime() - sendTimeRef.current >= STOP_DELAY_MS) network.stopPublishing(includedIds);
    },
  };
}
