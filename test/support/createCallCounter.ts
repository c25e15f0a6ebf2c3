import { Session } from 'node:inspector/promises';

/** Counts function calls with V8's precise coverage, which measures work without a clock. */
export async function createCallCounter(sourceDirectory) {
  const session = new Session();
  session.connect();
  await session.post('Profiler.enable');
  await session.post('Profiler.startPreciseCoverage', { callCount: true });

  // Each read also resets the counts.
  async function readCallCount() {
    const { result } = await session.post('Profiler.takePreciseCoverage');
    return result
      .filter(script => script.url.includes(sourceDirectory))
      .flatMap(script => script.functions)
      .reduce((callCount, { ranges }) => callCount + ranges[0].count, 0);
  }

  return {
    async countCalls(operation) {
      await readCallCount();
      operation();
      return readCallCount();
    },
    async stopCounting() {
      await session.post('Profiler.stopPreciseCoverage');
      session.disconnect();
    },
  };
}
