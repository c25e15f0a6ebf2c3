import type { StoredImage } from '../domain/image';
import type { MenuDocument } from '../domain/menuDocument';
import type { PublishJob } from '../domain/publishJob';
import { createDefaultDisplaySettings, type DisplaySettings, type Screen } from '../domain/screen';
import type { Settings } from '../domain/settings';
import type { PublishedSnapshot } from '../protocol/publishedSnapshot';
import type { ActionDependencies } from './ActionDependencies';

/** A record or list keeps its identity until it changes. Do not mutate it. */
export interface Queries {
  getMenu(menuId: string): MenuDocument | undefined;
  /** In order of creation. */
  listMenus(): MenuDocument[];
  getImage(imageId: string): StoredImage | undefined;
  getScreen(screenId: string): Screen | undefined;
  listScreens(): Screen[];
  /** Returns a new object on each call. A screen without a schedule is always open in `defaultTimezone`. */
  getDisplaySettings(screenId: string, defaultTimezone: string): DisplaySettings;
  getSnapshot(screenId: string): PublishedSnapshot | undefined;
  listPublishJobs(): PublishJob[];
  getSettings(): Settings;
  hasUndoStep(menuId: string): boolean;
  hasRedoStep(menuId: string): boolean;
}

export function createQueries({ database, history }: ActionDependencies): Queries {
  const { menus, images, screens, schedules, snapshots, publishJobs } = database.tables;
  return {
    getMenu: menus.getRow,
    listMenus: menus.listRows,
    getImage: images.getRow,
    getScreen: screens.getRow,
    listScreens: screens.listRows,
    getDisplaySettings(screenId, defaultTimezone) {
      const defaults = createDefaultDisplaySettings(defaultTimezone);
      const { days, timezone } = schedules.getRow(screenId) ?? defaults.schedule;
      const { closedMode, portraitRotation } = screens.getRow(screenId) ?? defaults;
      return { schedule: { days, timezone }, closedMode, portraitRotation };
    },
    getSnapshot: snapshots.getRow,
    listPublishJobs: publishJobs.listRows,
    getSettings: database.getSettings,
    hasUndoStep: menuId => history.hasStep(menuId, 'undo'),
    hasRedoStep: menuId => history.hasStep(menuId, 'redo'),
  };
}
