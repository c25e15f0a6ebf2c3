import { createNodePlayerTransport } from '../../dev/node/createNodePlayerTransport';
import { addTestImage, createNewScreen } from '../factories/library';
import { createMenuDraft } from '../factories/menus';
import { createFakeServices } from '../fakes/fakeServices';
import { startFaultProxy } from './startFaultProxy';
import { startTestPlayer } from './startTestPlayer';
import { startTestRuntime } from './startTestRuntime';

export const SCREEN_ID = 'tv-1';

/** Fake services with the real HTTP transport. */
export function createLoopbackServices(overrides = {}) {
  const services = createFakeServices(overrides);
  return { ...services, playerTransport: createNodePlayerTransport(services.fileSystem.readBytes) };
}

/** A real player behind a fault proxy shows "Lunch". The phone is about to send it "Dinner", with three photos. */
export async function createPublishScenario(playerOptions = {}) {
  const player = await startTestPlayer({ id: SCREEN_ID, name: 'Front Bar', ...playerOptions });
  const proxy = await startFaultProxy(player);
  const services = createLoopbackServices();
  const { library, network } = await startTestRuntime(services);
  library.addScreen(createNewScreen({ id: SCREEN_ID, port: proxy.port }));
  const lunchId = library.createMenu(createMenuDraft({ name: 'Lunch' }));
  await network.publishMenu(lunchId, [SCREEN_ID]);

  const items = [{ name: 'Steak' }, { name: 'Pie' }, { name: 'Tart' }];
  const menuId = library.createMenu(createMenuDraft({ pages: [{ title: 'Mains', items }] }));
  const itemIds = library.getMenu(menuId).pages[0].items.map(item => item.id);
  const imageIds = [];
  for (const itemId of itemIds) {
    const attachImage = imageId => library.updateItem(menuId, itemId, { imageId });
    imageIds.push(await addTestImage(library, services.fileSystem, itemId, attachImage));
  }

  return {
    player,
    proxy,
    services,
    library,
    network,
    lunchId,
    menuId,
    itemIds,
    imageIds,
    paths: { info: '/info', image: `/images/${imageIds[1]}`, menu: '/menu' },
    publish: async () => (await network.publishMenu(menuId, [SCREEN_ID]))[0],
    getShownMenu: () => player.device.getAppliedMenu().payload.menu,
    listUploads: () => proxy.requests.filter(request => request.startsWith('PUT /images/')),
    /** Starts a publish and pauses it at the upload of image 2. */
    async startPausedPublish() {
      let resume;
      const arrival = proxy.setFault(`/images/${imageIds[1]}`, ({ forward }) => (resume = () => forward()));
      const outcomes = network.publishMenu(menuId, [SCREEN_ID]);
      await arrival;
      proxy.clearFault();
      return { outcome: outcomes.then(([outcome]) => outcome), resume };
    },
  };
}
