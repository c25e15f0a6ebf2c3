import path from 'node:path';
import type { Page } from '@playwright/test';
import { waitForBoards } from '../../dev/preview/driver/waitForBoards';
import { PROJECT_DIRECTORY } from '../../dev/preview/vite/directories';
import { findControlViolations } from '../../test/e2e/support/findControlViolations';
import { expect, test } from '../../test/e2e/support/fixtures';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output/screenshots');

/** Every scene starts on this Friday at 9:41 in the phone's zone, Europe/London. */
export const SCENE_TIME_MS = Date.parse('2027-01-15T09:41:00Z');

const SETTLE_DELAY_MS = 300;

/** A looping animation never gives two equal frames, so the number of attempts is limited. */
const MAX_SETTLE_ATTEMPTS = 5;

async function waitForStableFrame(page: Page): Promise<void> {
  let previousFrame: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt++) {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    const frame = await page.screenshot({ type: 'jpeg', scale: 'css' });
    if (previousFrame?.equals(frame)) return;
    previousFrame = frame;
  }
}

interface SceneFixtures {
  /**
   * Writes `output/screenshots/<project>/<scenes file>-<name>.png` once the picture has stopped changing, and fails
   * the scene if a control lacks a role, a label or a full touch target.
   */
  capture(name: string): Promise<void>;
}

/** The end-to-end `test` function, with the phone and the TVs at `SCENE_TIME_MS`. */
export const scene = test.extend<SceneFixtures>({
  async venue({ venue }, provideFixture) {
    await provideFixture({
      ...venue,
      startTv: options => venue.startTv({ startTimeMs: SCENE_TIME_MS, ...options }),
    });
  },

  async initialDeviceState({ initialDeviceState }, provideFixture) {
    await provideFixture({ ...initialDeviceState, clockOffsetMs: SCENE_TIME_MS - Date.now() });
  },

  async capture({ page }, provideFixture, { file, project }) {
    await provideFixture(async name => {
      // The first wait lets a sheet open and mount its boards.
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await waitForBoards(page);
      await waitForStableFrame(page);
      const fileName = `${path.basename(file, '.scenes.ts')}-${name}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, fileName), caret: 'initial' });
      expect.soft(await findControlViolations(page), `controls in ${fileName}`).toEqual([]);
    });
  },
});

export { expect };
