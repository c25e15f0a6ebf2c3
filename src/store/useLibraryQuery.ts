import isEqual from 'fast-deep-equal';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import type { Queries } from './createQueries';
import { useLibrary } from './LibraryContext';

/**
 * Returns the result of `select`, and re-renders only when that result changes by deep comparison.
 * `select` runs after every change of the library, so it must be cheap. Its result must be plain data.
 */
export function useLibraryQuery<Result>(select: (queries: Queries) => Result): Result {
  const library = useLibrary();
  return useSyncExternalStoreWithSelector(
    library.subscribe,
    library.getRevision,
    null,
    () => select(library),
    isEqual,
  );
}
