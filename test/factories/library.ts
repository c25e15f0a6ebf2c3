import { createDefaultDisplaySettings } from '../../src/domain/screen';
import { buildMenuPayload } from '../../src/protocol/buildMenuPayload';
import { openLibrary } from '../../src/store/openLibrary';
import { createFakeServices } from '../fakes/fakeServices';
import { createMenuDraft, PRICE_FORMAT } from './menus';

/** Opens the real store on the services' file system. Opening it again on the same services is a restart. */
export async function openTestLibrary(services = createFakeServices()) {
  const result = await openLibrary(services);
  if (result.status !== 'ready') throw new Error(`Expected status "ready", received "${result.status}"`);
  return result.library;
}

export function createNewScreen(overrides = {}) {
  const address = { host: '127.0.0.1', port: 7420 };
  return {
    id: 'tv-1',
    name: 'Front Bar',
    ...address,
    lastSeenAt: '2027-01-10T09:41:00.000Z',
    hasExtendedMenu: true,
    ...overrides,
  };
}

/** Stores a file with a JPEG signature whose content depends on `seed`, and passes its id to `attachImage`. */
export async function addTestImage(library, fileSystem, seed, attachImage) {
  const path = `${fileSystem.cacheDirectory}/photo-${seed}.jpg`;
  await fileSystem.writeBytes(path, Uint8Array.from([0xff, 0xd8, 0xff, ...Buffer.from(String(seed))]));
  await library.addImage({ path, width: 4, height: 3 }, attachImage);
  return fileSystem.hashFile(path);
}

/** A library that holds "Dinner", with the page "Mains" and the item "Steak". */
export async function openLibraryWithMenu(services = createFakeServices()) {
  const library = await openTestLibrary(services);
  const menuId = library.createMenu(createMenuDraft());
  const [page] = library.getMenu(menuId).pages;
  const getItem = () => library.getMenu(menuId).pages[0].items[0];
  return { services, library, menuId, pageId: page.id, itemId: page.items[0].id, getItem };
}

export function createSnapshot(menu) {
  const payload = buildMenuPayload(menu, PRICE_FORMAT, createDefaultDisplaySettings('Europe/London'));
  return { payload, form: 'extended', priceFormat: PRICE_FORMAT };
}
