import { expect, type Locator, type Page } from '@playwright/test';
import { chooseFile, getButton } from './controls';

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

export function choosePhotoFile(page: Page, buttonName: string, buffer: Buffer): Promise<void> {
  return chooseFile(page, buttonName, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
