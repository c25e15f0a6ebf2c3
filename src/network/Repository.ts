import type { MenuDocument } from '../domain/menuDocument';
import type { PriceFormat } from '../domain/priceFormat';
import type { PublishJob } from '../domain/publishJob';
import type { DisplaySettings, Screen } from '../domain/screen';
import type { PublishedSnapshot } from '../protocol/publishedSnapshot';

/** The fields of a screen that contact with its TV determines. */
export type ScreenContact = Pick<Screen, 'host' | 'port' | 'lastSeenAt' | 'online' | 'hasExtendedMenu'>;

/** The stored screens. A write for a screen that is not stored does nothing. */
export interface ScreenRepository {
  listScreens(): Screen[];
  getScreen(screenId: string): Screen | null;
  addScreen(screen: Pick<Screen, 'id' | 'name'> & ScreenContact): void;
  updateScreen(screenId: string, changes: Partial<ScreenContact & Pick<Screen, 'name'>>): void;
}

/** The stored data that a publish reads and writes. */
export interface PublishRepository {
  getMenu(menuId: string): MenuDocument | null;
  getPriceFormat(): PriceFormat;
  getDisplaySettings(screenId: string): DisplaySettings;
  getSnapshot(screenId: string): PublishedSnapshot | null;
  saveJob(job: PublishJob): void;
  /** Stores what the TV accepted and, if `shouldAssign` is set, assigns that menu to the screen. */
  recordPublish(screenId: string, snapshot: PublishedSnapshot, shouldAssign: boolean): void;
  /** Keeps the image files until the returned function is called. */
  retainImages(imageIds: string[]): () => void;
  /** Saves pending changes. Resolves after a failed save too, which the store reports and retries. */
  flush(): Promise<void>;
}

export type Repository = ScreenRepository & PublishRepository;
