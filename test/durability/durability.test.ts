import fc from 'fast-check';
import { createAppRuntime } from '../../src/app/createAppRuntime';
import { listImageIds } from '../../src/domain/menuDocument';
import { openLibrary } from '../../src/store/openLibrary';
import { openLibraryWithMenu } from '../factories/library';
import { createFakePlayers } from '../fakes/createFakePlayers';
import { createFakeServices } from '../fakes/fakeServices';
import { commandsArbitrary, runCommand } from './commands';
import { FAULT_KINDS, injectFault } from './injectFault';

const TIMEOUT_MS = 300_000;

function getState(library) {
  return [library.listMenus(), library.exportData().snapshots];
}

/** Returns the files as the fault left them, and every state from the last one reported as saved onwards. */
async function runSession(commands, fault) {
  const { services, library: initialLibrary } = await openLibraryWithMenu();
  const player = createFakePlayers(services).addPlayer().saveTo(initialLibrary);
  await initialLibrary.closeLibrary();
  let acceptableStates = [getState(initialLibrary)];

  const { fileSystem, state } = injectFault(services.fileSystem, fault);
  const { runtime } = await createAppRuntime({ ...services, fileSystem });
  if (runtime) {
    const { library, network } = runtime;
    library.subscribeToSaveStatus(() => {
      if (state.isKilled) return;
      if (library.getSaveStatus() === 'saved') acceptableStates = [];
      acceptableStates.push(getState(library));
    });
    for (const command of commands) {
      if (!state.isKilled) await runCommand(command, { library, network, services, player });
    }
    network.dispose();
  }
  state.isKilled = true;
  return { fileSystem: services.fileSystem, acceptableStates, operationCount: state.operationCount };
}

async function expectIntactRestart({ fileSystem, acceptableStates }) {
  const { status, isRecovered, library } = await openLibrary(createFakeServices({ fileSystem }));

  expect({ status, isRecovered }).toEqual({ status: 'ready', isRecovered: false });
  expect(acceptableStates).toContainEqual(getState(library));
  const { menus, snapshots } = library.exportData();
  for (const imageId of [...menus, ...snapshots.map(snapshot => snapshot.payload.menu)].flatMap(
    listImageIds,
  )) {
    expect(await fileSystem.hashFile(library.getImagePath(imageId))).toBe(imageId);
  }
}

test.each(FAULT_KINDS)(
  'after the fault %s at any file operation, a restart has every saved edit and image',
  async kind => {
    const property = fc.asyncProperty(commandsArbitrary, async commands => {
      const { operationCount } = await runSession(commands, null);

      for (let operationIndex = 0; operationIndex < operationCount; operationIndex++) {
        await expectIntactRestart(await runSession(commands, { kind, operationIndex }));
      }
    });

    await fc.assert(property, { seed: 7, numRuns: 10, endOnFailure: true });
  },
  TIMEOUT_MS,
);
