import { expect, type Locator, type Page } from '@playwright/test';

const LONG_PRESS_MS = 700;
const DRAG_STEP_COUNT = 12;

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** The live board. Its label names the page, the style, and each item with its price. */
export function getPreview(page: Page): Locator {
  return page.getByRole('img', { name: /^Preview of/ });
}

/** Waits until the board has drawn the current slide. */
export async function waitForPreview(page: Page): Promise<void> {
  await expect(getPreview(page)).toHaveAttribute('aria-busy', 'false');
}

export async function openEditor(page: Page, menuName: string): Promise<void> {
  await getButton(page, `Edit ${menuName}`).click();
  await waitForPreview(page);
}

export async function chooseFile(page: Page, buttonName: string, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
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
}
