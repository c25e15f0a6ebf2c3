import type { Page } from '@playwright/test';

/** The duration of a snackbar, and the shortest dwell time. The timers of animations and saves are shorter. */
const MIN_SUSPENDED_DELAY_MS = 5000;

/** Keeps later snackbars and playing slides on screen, since a capture on a slow computer outlasts them. */
export function suspendLongTimers(page: Page): Promise<void> {
  return page.evaluate(minDelayMs => {
    const { clock } = window.previewPhone.services;
    const { startTimer } = clock;
    clock.startTimer = (callback, delayMs) =>
      delayMs < minDelayMs ? startTimer(callback, delayMs) : () => {};
  }, MIN_SUSPENDED_DELAY_MS);
}
