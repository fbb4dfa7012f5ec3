import { captureState } from '../support/captureState';
import { openApp, test } from '../support/fixtures';

const SEEDS = {
  'home-empty': 'noRounds',
  'home-first-round': 'oneRound',
  'home-full': 'fortyDays',
} as const;

for (const [name, seed] of Object.entries(SEEDS)) {
  test(name, async ({ page }) => {
    await openApp(page, { seed });
    await captureState(page, name);
  });
}

test('home-after-a-break', async ({ page }) => {
  await openApp(page, { seed: 'fortyDays' });
  await page.clock.setSystemTime(Date.now() + 45 * 86_400_000);
  await page.reload();
  await page.getByRole('img', { name: 'Streak: 0 days' }).waitFor();
  await captureState(page, 'home-after-a-break');
});
