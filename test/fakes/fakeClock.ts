const START_TIME = Date.parse('2027-01-10T09:41:00Z');

/** Resolves after every pending promise callback has run. */
export function flushPromises() {
  return new Promise(resolve => jest.requireActual('node:timers').setImmediate(resolve));
}

export function createFakeClock(startTime = START_TIME) {
  let currentTime = startTime;
  const timers = new Set();
  const findDueTimer = endTime =>
    [...timers].filter(timer => timer.time <= endTime).sort((a, b) => a.time - b.time)[0];

  return {
    getTime: () => currentTime,
    startTimer(callback, delayMs) {
      const timer = { callback, time: currentTime + delayMs };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Runs the timers that fall due, in order, with the promise callbacks that they cause. */
    async advanceTime(durationMs) {
      const endTime = currentTime + durationMs;
      await flushPromises();
      for (let timer = findDueTimer(endTime); timer; timer = findDueTimer(endTime)) {
        timers.delete(timer);
        currentTime = timer.time;
        timer.callback();
        await flushPromises();
      }
      currentTime = endTime;
    },
  };
}
