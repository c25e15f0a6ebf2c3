import type { Page } from '@playwright/test';

const UNDRAWN_BOARD_SELECTOR = '[aria-busy=true]:not([role=button]):visible';
const DRAWING_TIMEOUT_MS = 90_000;

/** Waits until every mounted board and thumbnail that is not hidden has its picture. */
export async function waitForBoards(page: Page): Promise<void> {
  await page
    .locator(UNDRAWN_BOARD_SELECTOR)
    .first()
    .waitFor({ state: 'detached', timeout: DRAWING_TIMEOUT_MS });
}
