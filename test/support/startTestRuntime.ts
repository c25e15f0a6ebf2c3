import { createAppRuntime } from '../../src/app/createAppRuntime';
import { flushPromises } from '../fakes/fakeClock';
import { createFakePlayers } from '../fakes/createFakePlayers';
import { createFakeServices } from '../fakes/fakeServices';

const runtimes = [];

afterEach(() => runtimes.splice(0).forEach(runtime => runtime.network.dispose()));

/** Starts the real store and network on `services`. Starting again on the same files is a restart. */
export async function startTestRuntime(services) {
  const { runtime } = await createAppRuntime(services);
  runtimes.push(runtime);
  await flushPromises();
  return runtime;
}

/** Starts the runtime with in-memory TVs. */
export async function startRuntimeWithFakePlayers(services = createFakeServices()) {
  const { addPlayer } = createFakePlayers(services);
  const runtime = await startTestRuntime(services);
  const getPlayer = playerId => runtime.network.players.getValue().get(playerId);
  return { ...runtime, services, clock: services.clock, addPlayer, getPlayer };
}
