import { createPublishScenario, SCREEN_ID } from '../../../test/support/createPublishScenario';
import { FAULTS } from '../../../test/support/startFaultProxy';
import { IMAGE_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from '../client/createPlayerClient';

const TIMEOUTS_MS = { info: REQUEST_TIMEOUT_MS, image: IMAGE_TIMEOUT_MS, menu: REQUEST_TIMEOUT_MS };

/** Publishes with `fault` at `step`. A fault that stalls gets the clock advanced to the step's deadline. */
async function publishWithFault({ proxy, paths, publish, services }, step, fault) {
  const arrival = proxy.setFault(paths[step], FAULTS[fault]);
  const outcome = publish();
  await arrival;
  if (fault === 'neverAnswer' || fault === 'trickle') await services.clock.advanceTime(TIMEOUTS_MS[step]);
  await outcome;
  proxy.clearFault();
  return outcome;
}

describe.each([
  ['info', 'neverAnswer', 'unreachable'],
  ['info', 'trickle', 'unreachable'],
  ['info', 'dropConnection', 'unreachable'],
  ['info', 'dropMidReply', 'unreachable'],
  ['info', 'status400', 'invalidReply'],
  ['info', 'status500', 'invalidReply'],
  ['info', 'redirect', 'invalidReply'],
  ['info', 'html', 'invalidReply'],
  ['info', 'oversizedJson', 'invalidReply'],
  ...['image', 'menu'].flatMap(step => [
    [step, 'neverAnswer', 'timeout'],
    [step, 'trickle', 'timeout'],
    [step, 'dropConnection', 'connectionFailed'],
    [step, 'dropMidBody', 'connectionFailed'],
    [step, 'dropMidReply', 'connectionFailed'],
    [step, 'status400', 'rejected'],
    [step, 'status500', 'rejected'],
    [step, 'redirect', 'invalidReply'],
    [step, 'html', 'invalidReply'],
    [step, 'oversizedJson', 'invalidReply'],
  ]),
])('at the %s step, the fault %s', (step, fault, reason) => {
  test(`fails the job as ${reason} and changes neither the TV nor the phone`, async () => {
    const scenario = await createPublishScenario();
    const { library, lunchId, getShownMenu } = scenario;
    const expectedMenus = library.listMenus();

    const outcome = await publishWithFault(scenario, step, fault);

    expect(outcome).toMatchObject({ status: 'failed', reason });
    expect(getShownMenu().name).toBe('Lunch');
    expect(library.listMenus()).toEqual(expectedMenus);
    expect(library.getScreen(SCREEN_ID).assignedMenuId).toBe(lunchId);
  });

  test('allows a retry', async () => {
    const scenario = await createPublishScenario();
    await publishWithFault(scenario, step, fault);

    const outcome = await scenario.publish();

    expect(outcome.status).toBe('done');
    expect(scenario.getShownMenu().name).toBe('Dinner');
  });
});

test('a refused connection is unreachable, and a retry works once the TV is back', async () => {
  const { proxy, publish } = await createPublishScenario();
  await proxy.stop();

  const firstOutcome = await publish();
  await proxy.restart();

  expect(firstOutcome).toMatchObject({ status: 'failed', reason: 'unreachable' });
  expect((await publish()).status).toBe('done');
});

test.each([
  ['image', 0],
  ['menu', 2],
])(
  'a connection refused at the %s step fails the job and keeps the old menu',
  async (_step, lastImageIndex) => {
    const { proxy, imageIds, publish, getShownMenu } = await createPublishScenario();
    void proxy.setFault(`/images/${imageIds[lastImageIndex]}`, ({ forward }) => {
      proxy.refuseConnections();
      forward();
    });

    const outcome = await publish();

    expect(outcome).toMatchObject({ status: 'failed', reason: 'connectionFailed' });
    expect(getShownMenu().name).toBe('Lunch');
  },
);

test('a request that passes its deadline has its connection closed', async () => {
  const { proxy, publish, services } = await createPublishScenario();
  const arrival = proxy.setFault('/menu', FAULTS.trickle);
  void publish();
  const { closed } = await arrival;

  await services.clock.advanceTime(REQUEST_TIMEOUT_MS);

  await expect(closed).resolves.toBeDefined();
});

test.each([
  ['another id', { id: 'tv-2' }, 'unreachable'],
  ['another proto', { proto: 2 }, 'protocolMismatch'],
  [
    'another proto and no known field',
    { proto: 2, id: undefined, images: 7, state: null },
    'protocolMismatch',
  ],
])('a TV that reports %s is sent nothing', async (_name, changes, reason) => {
  const { player, proxy, publish } = await createPublishScenario();
  void proxy.setFault('/info', FAULTS.createJsonReply({ ...player.device.getInfo(), ...changes }));
  proxy.requests.length = 0;

  const outcome = await publish();

  expect(outcome).toMatchObject({ status: 'failed', reason });
  expect(proxy.requests.filter(request => request !== 'GET /info')).toEqual([]);
});

test('a wrong `applied` fails the job', async () => {
  const { proxy, publish } = await createPublishScenario();
  void proxy.setFault('/menu', FAULTS.createJsonReply({ applied: 999 }));

  expect(await publish()).toEqual({ status: 'failed', reason: 'invalidReply', isPossiblyApplied: true });
});

test('a connection that closes during image 2 of 3 leaves no partial image', async () => {
  const scenario = await createPublishScenario();

  await publishWithFault(scenario, 'image', 'dropMidBody');

  expect(scenario.player.device.getInfo().images).toEqual([scenario.imageIds[0]]);
});

test('the retry after a failure at image 2 of 3 sends images 2 and 3 only', async () => {
  const scenario = await createPublishScenario();
  await publishWithFault(scenario, 'image', 'dropMidBody');
  scenario.proxy.requests.length = 0;

  await scenario.publish();

  expect(scenario.listUploads()).toEqual(scenario.imageIds.slice(1).map(id => `PUT /images/${id}`));
});

test('after a lost reply to the menu, the retry succeeds without sending images', async () => {
  const scenario = await createPublishScenario();
  const firstOutcome = await publishWithFault(scenario, 'menu', 'dropReply');
  scenario.proxy.requests.length = 0;

  const outcome = await scenario.publish();

  expect(firstOutcome).toMatchObject({ status: 'failed', isPossiblyApplied: true });
  expect(outcome.status).toBe('done');
  expect(scenario.listUploads()).toEqual([]);
});
