import { openLibrary } from '../../src/store/openLibrary';
import { createFakeServices } from '../fakes/fakeServices';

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
