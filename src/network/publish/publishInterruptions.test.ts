import { CELLULAR_STATE, WIFI_STATE } from '../../../test/fakes/fakeServices';
import {
  createLoopbackServices,
  createPublishScenario,
  SCREEN_ID,
} from '../../../test/support/createPublishScenario';
import { startTestRuntime } from '../../../test/support/startTestRuntime';

test('losing Wi-Fi ends the job at once, and a retry works when it returns', async () => {
  const { services, startPausedPublish, publish } = await createPublishScenario();
  const { outcome } = await startPausedPublish();

  services.networkStatus.setState(CELLULAR_STATE);
  const firstOutcome = await outcome;
  services.networkStatus.setState(WIFI_STATE);

  expect(firstOutcome).toMatchObject({ status: 'failed', reason: 'networkLost' });
  expect((await publish()).status).toBe('done');
});

describe('a job that the app was killed during', () => {
  async function restartDuringPublish() {
    const scenario = await createPublishScenario();
    await scenario.startPausedPublish();
    const { fileSystem } = scenario.services;
    return { ...scenario, ...(await startTestRuntime(createLoopbackServices({ fileSystem }))) };
  }

  test('is failed at launch', async () => {
    const { library, menuId } = await restartDuringPublish();

    expect(library.listPublishJobs()).toMatchObject([{ menuId, state: 'failed', error: 'interrupted' }]);
  });

  test('can be retried', async () => {
    const { network, menuId, getShownMenu } = await restartDuringPublish();

    await network.publishMenu(menuId, [SCREEN_ID]);

    expect(getShownMenu().name).toBe('Dinner');
  });
});

test('a double tap sends the menu once', async () => {
  const { proxy, publish } = await createPublishScenario();
  proxy.requests.length = 0;

  await Promise.all([publish(), publish()]);

  expect(proxy.requests.filter(request => request === 'PUT /menu')).toHaveLength(1);
});

test('an edit during a publish belongs to the next one', async () => {
  const { library, menuId, itemIds, startPausedPublish, getShownMenu } = await createPublishScenario();
  const expectedVersion = library.getMenu(menuId).version;
  const { outcome, resume } = await startPausedPublish();

  library.updateItem(menuId, itemIds[0], { name: 'Ribeye' });
  resume();
  await outcome;

  expect(getShownMenu().pages[0].items[0].name).toBe('Steak');
  expect(library.getScreen(SCREEN_ID).publishedVersion).toBe(expectedVersion);
});

test('photos deleted with their menu during a publish still reach the TV', async () => {
  const { library, player, menuId, imageIds, startPausedPublish } = await createPublishScenario();
  const { outcome, resume } = await startPausedPublish();

  library.deleteMenu(menuId);
  for (const defaultDwellSeconds of [20, 25, 30, 35]) {
    // Each save retires an older save file, which would keep the photos too.
    library.updateSettings({ defaultDwellSeconds });
    await library.flushChanges();
  }
  resume();

  expect((await outcome).status).toBe('done');
  expect(player.device.getInfo().images.sort()).toEqual([...imageIds].sort());
});

test('a screen forgotten during a publish stays forgotten and keeps its menu', async () => {
  const { library, startPausedPublish, getShownMenu } = await createPublishScenario();
  const { outcome, resume } = await startPausedPublish();

  library.forgetScreen(SCREEN_ID);
  resume();

  expect(await outcome).toMatchObject({ status: 'failed', reason: 'stopped' });
  expect(library.listScreens()).toEqual([]);
  expect(getShownMenu().name).toBe('Lunch');
});

test.each([
  ['missing', (fileSystem, path) => fileSystem.deletePath(path)],
  ['corrupt', (fileSystem, path) => fileSystem.writeText(path, 'not the photo')],
])('a %s image file is not uploaded and fails the job', async (_name, damageFile) => {
  const { services, library, imageIds, publish, listUploads, getShownMenu } = await createPublishScenario();
  await damageFile(services.fileSystem, library.getImagePath(imageIds[0]));

  const outcome = await publish();

  expect(outcome).toMatchObject({ status: 'failed', reason: 'imageMissing' });
  expect(listUploads()).toEqual([]);
  expect(getShownMenu().name).toBe('Lunch');
});

test('a strict player of the basic protocol accepts a menu that uses every addition', async () => {
  const { library, menuId, itemIds, publish, getShownMenu } = await createPublishScenario({
    hasExtendedMenu: false,
  });
  library.updateItem(menuId, itemIds[0], { sizes: [{ label: 'Large', priceCents: 400 }], tags: ['nuts'] });
  library.updateItem(menuId, itemIds[1], { soldOut: true });

  await publish();

  expect(getShownMenu().pages[0].items).toMatchObject([
    { name: 'Steak', description: 'Large £4.00 · Contains nuts' },
    { name: 'Tart' },
  ]);
});
