export const FAULT_KINDS = ['error', 'killDuring', 'killAfter'];

/** Leaves what an interrupted operation would: half of the written or copied bytes. */
async function runPartially(fileSystem, operationName, [path, argument]) {
  if (operationName === 'writeText') await fileSystem.writeText(path, argument.slice(0, argument.length / 2));
  if (operationName === 'copyFile')
    await fileSystem.writeBytes(argument, (await fileSystem.readBytes(path)).slice(0, 2));
}

/**
 * Wraps `fileSystem` so that operation number `fault.operationIndex` fails. After a kill, no later operation
 * has any effect. A null `fault` only counts the operations.
 */
export function injectFault(fileSystem, fault) {
  const state = { operationCount: 0, isKilled: false };

  async function runOperation(operationName, args) {
    if (state.isKilled) throw new Error('Process was killed');
    if (state.operationCount++ !== fault?.operationIndex) return fileSystem[operationName](...args);

    state.isKilled = fault.kind !== 'error';
    if (fault.kind === 'killAfter') await fileSystem[operationName](...args);
    else await runPartially(fileSystem, operationName, args);
    throw new Error(`Injected ${fault.kind} in ${operationName}`);
  }

  const entries = Object.entries(fileSystem).map(([name, member]) => [
    name,
    typeof member === 'function' ? (...args) => runOperation(name, args) : member,
  ]);
  return { state, fileSystem: Object.fromEntries(entries) };
}
