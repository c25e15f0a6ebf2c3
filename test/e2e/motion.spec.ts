import { createMenuDraft } from '../factories/menus';
import { expect, test } from './support/fixtures';

/** Opens the Style panel and returns the duration and the easing of the animation that it starts. */
async function openStylePanel(page, phone) {
  await phone.launchApp({ seed: ({ library }) => library.createMenu(createMenuDraft()) });
  await page.getByRole('button', { name: 'Edit Dinner' }).click();
  const recording = await page.evaluateHandle(() => ({
    animation: new Promise(resolve =>
      document.addEventListener('animationstart', ({ target }) => {
        if (!target.querySelector('[aria-label="Orientation"]')) return;
        const { animationDuration, animationTimingFunction } = getComputedStyle(target);
        resolve({ animationDuration, animationTimingFunction });
      }),
    ),
  }));
  await page.getByRole('button', { name: 'Style' }).click();
  return recording.evaluate(({ animation }) => animation);
}

test('a panel opens on the sampled spring', async ({ page, phone }) => {
  const { animationTimingFunction } = await openStylePanel(page, phone);

  expect(animationTimingFunction).toMatch(/^linear\(/);
});

test.describe('with Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('a panel opens in 150 ms', async ({ page, phone }) => {
    const { animationDuration } = await openStylePanel(page, phone);

    expect(animationDuration).toBe('0.15s');
  });
});
