import type { MenuDocument } from '../domain/menuDocument';
import type { ActionDependencies } from './ActionDependencies';

/** Stores a changed menu under its next version. */
export function writeMenuChange({ database, getDraftContext }: ActionDependencies, menu: MenuDocument): void {
  const updatedAt = getDraftContext().timestamp;
  database.runTransaction(() =>
    database.tables.menus.setRow({ ...menu, version: menu.version + 1, updatedAt }),
  );
}
