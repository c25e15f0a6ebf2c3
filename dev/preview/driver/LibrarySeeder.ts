import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { listImageIds } from '../../../src/domain/menuDocument';
import { formatTimestamp } from '../../../src/domain/primitives';
import { buildMenuPayload } from '../../../src/protocol/buildMenuPayload';
import { getDisplayedPayload } from '../../../src/protocol/getDisplayedPayload';
import type { PublishedSnapshot } from '../../../src/protocol/publishedSnapshot';
import { systemClock } from '../../../src/services/Clock';
import type { FileSystem } from '../../../src/services/FileSystem';
import { getPriceFormat } from '../../../src/store/getPriceFormat';
import type { Library } from '../../../src/store/Library';
import { openLibrary } from '../../../src/store/openLibrary';
import type { DeviceState } from '../deviceState';
import type { StandInTv } from '../server/StandInTv';

/** Prepares a library through the real store, before the app starts. */
export interface LibrarySeeder {
  library: Library;
  /** Dates the actions that follow `ageMs` before the phone's time. */
  setAge(ageMs: number): void;
  /** Saves `tv` as a screen, under the TV's name. Returns the screen's id. */
  addScreen(tv: StandInTv): string;
  /** Stores a JPEG and returns its image id. A photo that no menu uses is not kept. */
  addPhoto(jpegBytes: Uint8Array): Promise<string>;
  /** Saves the screen if necessary, puts the menu on the TV and records the publish, without HTTP. */
  publishMenu(menuId: string, tv: StandInTv): Promise<void>;
}

export async function openLibrarySeeder(fileSystem: FileSystem, state: DeviceState): Promise<LibrarySeeder> {
  let currentAgeMs = 0;
  const getTime = (): number => systemClock.getTime() + state.clockOffsetMs - currentAgeMs;
  const appLifecycle = { isInForeground: () => true, subscribe: () => () => undefined };
  // Timers never fire, so the only save is the one made when the library closes.
  const result = await openLibrary({
    fileSystem,
    appLifecycle,
    clock: { getTime, startTimer: () => () => undefined },
  });
  if (result.status !== 'ready') throw new Error(`Expected status "ready", received "${result.status}"`);
  const { library } = result;

  function addScreen({ player: { id, host, port, device } }: StandInTv): string {
    const { hasExtendedMenu } = device;
    library.addScreen({
      id,
      host,
      port,
      hasExtendedMenu,
      name: device.getName(),
      lastSeenAt: formatTimestamp(getTime()),
    });
    return id;
  }

  async function addPhoto(jpegBytes: Uint8Array): Promise<string> {
    const path = `${fileSystem.cacheDirectory}/${randomUUID()}.jpg`;
    const { width, height } = await sharp(jpegBytes).metadata();
    await fileSystem.writeBytes(path, jpegBytes);
    await library.addImage({ path, width, height }, () => undefined);
    return fileSystem.hashFile(path);
  }

  async function publishMenu(menuId: string, tv: StandInTv): Promise<void> {
    const menu = library.getMenu(menuId);
    if (!menu) throw new RangeError(`menuId must name a stored menu, received "${menuId}"`);
    const { device } = tv.player;
    const priceFormat = getPriceFormat(library.getSettings(), state.deviceLocale);
    const displaySettings = library.getDisplaySettings(addScreen(tv), state.deviceLocale.timezone);
    const snapshot: PublishedSnapshot = {
      payload: buildMenuPayload(menu, priceFormat, displaySettings),
      form: device.hasExtendedMenu ? 'extended' : 'basic',
      priceFormat,
    };
    for (const imageId of listImageIds(menu).filter(id => !device.images.hasImage(id))) {
      await device.storeImage(
        imageId,
        Buffer.from(await fileSystem.readBytes(library.getImagePath(imageId))),
      );
    }
    device.applyMenu(getDisplayedPayload(snapshot));
    library.recordPublish(tv.id, snapshot);
  }

  return { library, setAge: ageMs => void (currentAgeMs = ageMs), addScreen, addPhoto, publishMenu };
}
