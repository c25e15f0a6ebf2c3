import type { Page } from '@playwright/test';
import { createStarterDraft } from '../../src/domain/starters/createStarterDraft';
import { DURATION_MS } from '../../src/ui/tokens';
import { findControlViolations } from './support/findControlViolations';
import { expect, test } from './support/fixtures';

/** The narrowest supported phone, where controls shrink first. */
test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

type Step = [role: Parameters<Page['getByRole']>[0], name: string | RegExp];

/** Each tour presses its steps in order. The controls are checked after every step. */
const TOURS: Record<string, Step[]> = {
  'the menu actions': [
    ['button', 'More actions for Pub'],
    ['button', 'Rename'],
    ['button', 'Close'],
    ['button', 'More actions for Pub'],
    ['button', 'Export'],
    ['button', 'Close'],
    ['button', 'More actions for Pub'],
    ['button', 'Delete menu'],
  ],
  'the new menu sheet': [
    ['button', 'New menu'],
    ['radio', 'Blank'],
    ['radio', 'Starter menu'],
    ['radio', 'Paste or import'],
  ],
  'the publish sheet': [
    ['button', 'Publish Pub'],
    ['button', 'Publish to 1 screen'],
  ],
  'the item form': [
    ['button', 'Edit Pub'],
    ['button', /, £/],
    ['button', 'Remove sizes'],
    ['button', 'Move to another page'],
  ],
  'the editor panels': [
    ['button', 'Edit Pub'],
    ['button', 'Style'],
    ['radio', 'Portrait'],
    ['button', 'Done'],
    ['button', /^Page settings/],
    ['switch', 'Only at certain times'],
    ['button', /^Until/],
    ['button', 'Close'],
    ['button', 'Done'],
    ['button', 'Full-screen preview'],
  ],
  'the screen list': [
    ['tab', 'Screens'],
    ['button', 'Add by address'],
    ['button', 'Close'],
    ['button', 'Set up Window'],
    ['button', 'Save and choose a menu'],
  ],
  'a screen and its opening hours': [
    ['tab', 'Screens'],
    ['button', /^Front Bar/],
    ['button', 'Forget'],
    ['button', 'Keep Front Bar'],
    ['button', /^Opening hours/],
    ['switch', 'Open and close automatically'],
    ['button', /^Friday/],
    ['button', 'Close'],
    ['button', /^Time zone/],
  ],
  'the settings': [
    ['tab', 'Settings'],
    ['button', /^Currency/],
    ['button', 'Close'],
    ['button', /^Back up and restore/],
  ],
  'the about pages': [
    ['tab', 'Settings'],
    ['button', 'About Menu Board'],
    ['button', 'How to set up a TV'],
    ['button', 'Back'],
    ['button', 'Privacy'],
    ['button', 'Back'],
    ['button', 'Open-source licences'],
    ['button', /^Figtree/],
  ],
};

for (const [title, steps] of Object.entries(TOURS)) {
  test(`every control in ${title} has a role, a label and a 44 pt target`, async ({ page, phone, venue }) => {
    const frontBar = await venue.startTv({ name: 'Front Bar' });
    await venue.startTv({ name: 'Window' });
    await phone.launchApp({
      seed: seeder =>
        seeder.publishMenu(seeder.library.createMenu(createStarterDraft('pub', 'GBP')), frontBar),
    });

    for (const [role, name] of steps) {
      await page.getByRole(role, { name, exact: true }).first().click();
      // A sheet that follows another opens once the first has closed.
      await page.waitForTimeout(2 * DURATION_MS.scrim);
      expect(await findControlViolations(page), `after pressing ${name}`).toEqual([]);
    }
  });
}

test('the check reports a small control without a role or a label', async ({ page }) => {
  await page.setContent('<div tabindex="0" style="width: 44px; height: 43px">Go</div>');

  expect(await findControlViolations(page)).toEqual([
    '"Go" has no control role',
    '"Go" has no label',
    '"Go" measures 44 x 43',
  ]);
});
