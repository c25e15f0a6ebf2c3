import { addTestImage } from '../../../test/factories/library';
import { createMenuDraft } from '../../../test/factories/menus';
import { flushPromises } from '../../../test/fakes/fakeClock';
import { startRuntimeWithFakePlayers } from '../../../test/support/startTestRuntime';

const WEEKDAY_HOURS = { days: [{ weekday: 1, open: '09:00', close: '17:00' }], timezone: 'Europe/London' };

async function startWithMenu(draftOverrides = {}) {
  const context = await startRuntimeWithFakePlayers();
  const { library, services, addPlayer } = context;
  const menuId = library.createMenu(createMenuDraft(draftOverrides));
  const itemId = library.getMenu(menuId).pages[0].items[0]?.id;
  const addPhoto = () =>
    addTestImage(library, services.fileSystem, 1, imageId => library.updateItem(menuId, itemId, { imageId }));
  return { ...context, menuId, itemId, addPhoto, tv: addPlayer().saveTo(library) };
}

test('success assigns the menu and records the published version', async () => {
  const { library, network, menuId, tv } = await startWithMenu();

  await network.publishMenu(menuId, [tv.id]);

  expect(library.getScreen(tv.id)).toMatchObject({ assignedMenuId: menuId, publishedVersion: 1 });
  expect(library.getSnapshot(tv.id).payload).toEqual(tv.payload);
  expect(library.listPublishJobs()).toMatchObject([{ state: 'done', error: null }]);
});

test('pending edits are saved before the first request', async () => {
  const { library, network, menuId, tv } = await startWithMenu();
  const saveStatuses = [];
  tv.intercept = () => void saveStatuses.push(library.getSaveStatus());

  await network.publishMenu(menuId, [tv.id]);

  expect(saveStatuses[0]).toBe('saved');
});

test('publishing to a newly found TV saves it', async () => {
  const { library, network, menuId, addPlayer } = await startWithMenu();
  const newTv = addPlayer({ name: 'Fire TV Stick' });
  await network.refreshPlayers();

  await network.publishMenu(menuId, [newTv.id]);

  expect(library.getScreen(newTv.id)).toMatchObject({ name: 'Fire TV Stick', assignedMenuId: menuId });
});

test('a slow TV delays no other', async () => {
  const { library, network, menuId, tv, addPlayer } = await startWithMenu();
  const fastTv = addPlayer().saveTo(library);
  tv.holdRequests('/info');

  void network.publishMenu(menuId, [tv.id, fastTv.id]);
  await flushPromises();

  expect(network.runs.getValue().get(tv.id).state.status).toBe('sending');
  expect(network.runs.getValue().get(fastTv.id).state.status).toBe('done');
});

test('jobs for one screen run in order', async () => {
  const { library, network, menuId, tv } = await startWithMenu();
  const lunchId = library.createMenu(createMenuDraft({ name: 'Lunch' }));
  const releaseRequests = tv.holdRequests('/menu');
  void network.publishMenu(menuId, [tv.id]);
  await flushPromises();
  tv.intercept = null;

  const secondPublish = network.publishMenu(lunchId, [tv.id]);
  await flushPromises();
  releaseRequests();
  await secondPublish;

  expect(tv.payload.menu.name).toBe('Lunch');
  expect(library.listPublishJobs()).toMatchObject([{ menuId: lunchId, state: 'done' }]);
});

test('stopping ends the job without waiting for the TV', async () => {
  const { network, menuId, tv, addPhoto } = await startWithMenu();
  await addPhoto();
  tv.holdRequests('/images');
  const outcomes = network.publishMenu(menuId, [tv.id]);
  await flushPromises();

  network.stopPublishing([tv.id]);

  expect(await outcomes).toEqual([{ status: 'failed', reason: 'stopped', isPossiblyApplied: false }]);
  expect(tv.payload).toBeNull();
});

test('a retry straight after stopping starts a new job', async () => {
  const { network, menuId, tv } = await startWithMenu();
  void network.publishMenu(menuId, [tv.id]);

  network.stopPublishing([tv.id]);
  const outcomes = await network.publishMenu(menuId, [tv.id]);

  expect(outcomes).toEqual([{ status: 'done' }]);
});

async function listStatesOfPhotoPublish() {
  const { network, menuId, tv, addPhoto } = await startWithMenu();
  await addPhoto();
  tv.intercept = request => void request.onUploadProgress?.(2);
  const states = [];
  network.runs.subscribe(() => states.push(network.runs.getValue().get(tv.id).state));
  await network.publishMenu(menuId, [tv.id]);
  return states;
}

test('progress names each step', async () => {
  const states = await listStatesOfPhotoPublish();

  const steps = states.map(state => state.progress?.step ?? state.status);
  expect(steps).toEqual(['queued', 'connecting', 'image', 'image', 'menu', 'done']);
});

test('progress never decreases', async () => {
  const states = await listStatesOfPhotoPublish();

  const fractions = states.flatMap(state => state.progress?.fraction ?? []);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
});

test('publishing again sends no image', async () => {
  const { network, menuId, tv, addPhoto } = await startWithMenu();
  await addPhoto();
  await network.publishMenu(menuId, [tv.id]);

  await network.publishMenu(menuId, [tv.id]);

  expect(tv.requests.filter(request => request.startsWith('PUT /images'))).toHaveLength(1);
});

test('409 for an image is success', async () => {
  const { network, menuId, tv, addPhoto } = await startWithMenu();
  const imageId = await addPhoto();
  tv.intercept = ({ path }) => {
    if (!path.startsWith('/images')) return undefined;
    tv.images.add(imageId);
    return { kind: 'complete', status: 409, bodyText: '' };
  };

  expect(await network.publishMenu(menuId, [tv.id])).toEqual([{ status: 'done' }]);
});

test('a menu with nothing to show is not sent', async () => {
  const { network, menuId, tv } = await startWithMenu({ pages: [{ title: '', items: [] }] });

  const outcomes = await network.publishMenu(menuId, [tv.id]);

  expect(outcomes).toMatchObject([{ status: 'failed', reason: 'nothingToShow' }]);
  expect(tv.requests).not.toContain('PUT /menu');
});

test('new hours can be sent with the published snapshot, without later edits', async () => {
  const { library, network, menuId, itemId, tv } = await startWithMenu();
  await network.publishMenu(menuId, [tv.id]);
  library.updateItem(menuId, itemId, { name: 'Ribeye' });
  library.setSchedule(tv.id, WEEKDAY_HOURS);

  await network.publishDisplaySettings(tv.id);

  expect(tv.payload.schedule).toEqual(WEEKDAY_HOURS.days);
  expect(tv.payload.menu.pages[0].items[0].name).toBe('Steak');
});

test('sending hours alone keeps the assignment of another menu', async () => {
  const { library, network, menuId, tv } = await startWithMenu();
  await network.publishMenu(menuId, [tv.id]);
  const lunchId = library.createMenu(createMenuDraft({ name: 'Lunch' }));
  library.updateScreen(tv.id, { assignedMenuId: lunchId });

  await network.publishDisplaySettings(tv.id);

  expect(library.getScreen(tv.id).assignedMenuId).toBe(lunchId);
});

test('publishing a menu while its hours are being sent assigns it', async () => {
  const { library, network, menuId, tv } = await startWithMenu();
  await network.publishMenu(menuId, [tv.id]);
  library.updateScreen(tv.id, { assignedMenuId: library.createMenu(createMenuDraft({ name: 'Lunch' })) });
  void network.publishDisplaySettings(tv.id);

  await network.publishMenu(menuId, [tv.id]);

  expect(library.getScreen(tv.id).assignedMenuId).toBe(menuId);
});

test('an /info reply from before a publish does not replace the report that follows it', async () => {
  const { network, menuId, tv, getPlayer } = await startWithMenu();
  const staleInfo = { id: tv.id, name: tv.name, proto: 1, menuVersion: null, images: [], state: 'open' };
  let sendStaleReply;
  const staleReply = new Promise(resolve => (sendStaleReply = resolve));
  tv.intercept = () => staleReply;
  void network.refreshPlayers();
  await flushPromises();
  tv.intercept = null;
  await network.publishMenu(menuId, [tv.id]);
  await flushPromises();

  sendStaleReply({ kind: 'complete', status: 200, bodyText: JSON.stringify(staleInfo) });
  await flushPromises();

  expect(getPlayer(tv.id).report.menuVersion).toBe(1);
});
