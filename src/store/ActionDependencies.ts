import type { DraftContext } from '../domain/createMenuDocument';
import type { Database } from './createDatabase';
import type { UndoHistory } from './createUndoHistory';

/** What the actions share. */
export interface ActionDependencies {
  database: Database;
  history: UndoHistory;
  getDraftContext(): DraftContext;
}
