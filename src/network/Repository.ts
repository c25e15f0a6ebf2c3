import type { MenuDocument } from '../domain/menuDocument';
import type { PriceFormat } from '../domain/priceFormat';
import type { PublishJob } from '../domain/publishJob';
import type { DisplaySettings, Screen } from '../domain/screen';
import type { PublishedSnapshot } from '../protocol/publishedSnapshot';

/** The fields of a screen that contact with its TV determines. */
type ScreenContact = Pick<Screen, 'host' | 'port' | 'lastSeenAt' | 'online' | 'hasExtendedMenu'>;

/** The stored screens. A write for a screen that is not stored does nothing. */
export interface ScreenRepository {
  listScreens(): Screen[];
  getScreen(screenId: string): Screen | undefined;
  addScreen(screen: Pick<Screen, 'id' | 'name'> & ScreenContact): void;
  updateScreen(
    screenId: string,
    changes: Partial<ScreenContact & Pick<Screen, 'name' | 'assignedMenuId'>>,
  ): void;
}

/** The stored data that the network reads and writes. */
export interface Repository extends ScreenRepository {
  getMenu(menuId: string): MenuDocument | undefined;
  getPriceFormat(): PriceFormat;
  getDisplaySettings(screenId: string): DisplaySettings;
  getSnapshot(screenId: string): PublishedSnapshot | undefined;
  setPublishJob(job: PublishJob): void;
  /** Stores what the TV accepted, and assigns that menu to the screen. */
  recordPublish(screenId: string, snapshot: PublishedSnapshot): void;
  /** Keeps the image files until the returned function is called. */
  retainImages(imageIds: string[]): () => void;
  /** Saves at once. Resolves after a failed save too, which the store reports and retries. */
  flushChanges(): Promise<unknown>;
}
