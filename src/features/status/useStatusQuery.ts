import { usePlayerNetwork } from '../../network/PlayerNetworkContext';
import { useLibraryQuery } from '../../store/useLibraryQuery';
import { useDeviceLocale } from '../../ui/useDeviceLocale';
import type { StatusSources } from './statusQueries';
import { useObservable } from '../../services/useObservable';

/** A `useLibraryQuery` whose selector also reads the TVs' presence and the device locale. */
export function useStatusQuery<Result>(select: (sources: StatusSources) => Result): Result {
  const players = useObservable(usePlayerNetwork().players);
  const deviceLocale = useDeviceLocale();
  return useLibraryQuery(queries => select({ queries, players, deviceLocale }));
}
