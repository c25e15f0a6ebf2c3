import type { FileChooser, Locator, Page } from '@playwright/test';

const LONG_PRESS_MS = 700;
const DRAG_STEP_COUNT = 12;
const SETTLE_FRAME_COUNT = 3;

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

/** Clicks the button that opens the file dialog, and chooses `file` in it. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Holds `target` and moves it by `offset`. The caller releases it with `page.mouse.up()`. */
export async function startDrag(
  page: Page,
  target: Locator,
  offset: { x: number; y: number },
): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('target must be visible, received a locator without a bounding box');
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  const [x, y] = [box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y];
  await page.mouse.move(x, y, { steps: DRAG_STEP_COUNT });
  // A list computes the drop index in animation frames. A person releases after seeing the result.
  for (let frameIndex = 0; frameIndex < SETTLE_FRAME_COUNT; frameIndex++) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}
