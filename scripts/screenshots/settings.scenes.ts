import { scene } from './scene';

scene('settings and currency', async ({ page, phone, capture }) => {
  await phone.launchApp({
    seed: async ({ library }) =>
      library.updateSettings({ defaultStyleId: 'chalk', lastBackupAt: '2027-01-03T16:12:00.000Z' }),
  });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await capture('main');

  await page.getByRole('textbox', { name: 'Time per page' }).fill('999');
  await page.getByRole('textbox', { name: 'Time per page' }).blur();
  await capture('invalid-seconds');

  await page.getByRole('button', { name: /^Currency/ }).click();
  await capture('currency');

  await page.getByRole('searchbox').fill('kron');
  await capture('currency-search');

  await page.getByRole('searchbox').fill('doubloon');
  await capture('currency-no-match');
});

scene('about', async ({ page, phone, capture }) => {
  await phone.launchApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'About Menu Board' }).click();
  await capture('about');

  await page.getByRole('button', { name: 'How to set up a TV' }).click();
  await capture('tv-setup');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('button', { name: 'Privacy' }).click();
  await capture('privacy');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('button', { name: 'Open-source licences' }).click();
  await capture('licenses');

  await page.getByRole('button', { name: /^Figtree/ }).click();
  await capture('license');
});
