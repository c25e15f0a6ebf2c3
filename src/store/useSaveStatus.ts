import { useSyncExternalStore } from 'react';
import { useLibrary } from './LibraryContext';
import type { SaveStatus } from './persistence/createAutosave';

export function useSaveStatus(): SaveStatus {
  const library = useLibrary();
  return useSyncExternalStore(library.subscribeToSaveStatus, library.getSaveStatus);
}
