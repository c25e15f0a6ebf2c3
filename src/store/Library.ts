import type { Settings } from '../domain/settings';
import type { EditActions } from './createEditActions';
import type { ImageActions } from './createImageStore';
import type { MenuActions } from './createMenuActions';
import type { Queries } from './createQueries';
import type { ScreenActions } from './createScreenActions';
import type { LibraryData } from './libraryData';
import type { SaveStatus } from './persistence/createAutosave';

/** The owner's data: queries read, actions write, and every write is saved automatically. */
export interface Library extends Queries, MenuActions, EditActions, ScreenActions, ImageActions {
  updateSettings(changes: Partial<Settings>): void;
  /** Returns a number that increases with every change of the data. */
  getRevision(): number;
  /** Reports changes of the data. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  getSaveStatus(): SaveStatus;
  subscribeToSaveStatus(listener: () => void): () => void;
  /** Saves at once. Resolves with whether every change made before the call is on disk. */
  flushChanges(): Promise<boolean>;
  exportData(): LibraryData;
  /** Replaces everything, or rejects and changes nothing. The image files of `data` must be in place. */
  replaceData(data: LibraryData): Promise<void>;
  /** Saves pending changes, stops the autosave and waits for every file operation. */
  closeLibrary(): Promise<void>;
}
