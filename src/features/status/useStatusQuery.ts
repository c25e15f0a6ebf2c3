import isEqual from 'fast-deep-equal';
import { useMemo } from 'react';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { usePlayerNetwork } from '../../network/PlayerNetworkContext';
import type { Observable } from '../../services/createObservable';
import type { Library } from '../../store/Library';
import { useLibrary } from '../../store/LibraryContext';
import { useDeviceLocale } from '../../ui/useDeviceLocale';
import type { StatusSources } from './statusQueries';

type Players = StatusSources['players'];

/** Returns an observable whose value is replaced whenever `library` or `players` changes. */
function combineSources(
  library: Library,
  players: Observable<Players>,
): Observable<{ revision: number; players: Players }> {
  let snapshot = { revision: library.getRevision(), players: players.getValue() };
  return {
    getValue() {
      if (snapshot.revision !== library.getRevision() || snapshot.players !== players.getValue()) {
        snapshot = { revision: library.getRevision(), players: players.getValue() };
      }
      return snapshot;
    },
    subscribe(listener) {
      const unsubscribeFunctions = [library.subscribe(listener), players.subscribe(listener)];
      return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    },
  };
}

/** A `useLibraryQuery` whose selector also reads the TVs' presence and the device locale. */
export function useStatusQuery<Result>(select: (sources: StatusSources) => Result): Result {
  const library = useLibrary();
  const { players } = usePlayerNetwork();
  const deviceLocale = useDeviceLocale();
  const sources = useMemo(() => combineSources(library, players), [library, players]);
  return useSyncExternalStoreWithSelector(
    sources.subscribe,
    sources.getValue,
    null,
    snapshot => select({ queries: library, players: snapshot.players, deviceLocale }),
    isEqual,
  );
}
