import { expect, test } from './support/fixtures';

test('settings survive a restart', async ({ page, phone }) => {
  await phone.launchApp();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await page.getByRole('radio', { name: 'Slate' }).click();
  await page.getByRole('button', { name: 'Increase Time per page' }).click();
  await page.getByRole('button', { name: /^Currency/ }).click();
  await page.getByRole('searchbox').fill('yen');
  await page.getByRole('radio', { name: 'Japanese yen' }).click();
  await expect.poll(async () => (await phone.readSavedData())?.settings.currency).toBe('JPY');
  await phone.restartApp();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await expect(page.getByRole('radio', { name: 'Slate' })).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Time per page' })).toHaveValue('20 sec');
  await expect(page.getByRole('button', { name: 'Currency, Japanese yen (¥)' })).toBeVisible();
});
