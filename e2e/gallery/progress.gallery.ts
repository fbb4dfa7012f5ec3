import { captureState } from '../support/captureState';
import { openApp, openTab, pressButton, test } from '../support/fixtures';

const SEEDS = {
  'progress-empty': 'noRounds',
  'progress-one-round': 'oneRound',
  'progress-two-rounds': 'twoRounds',
  'progress-free': 'fortyDays',
} as const;

for (const [name, seed] of Object.entries(SEEDS)) {
  test(name, async ({ page }) => {
    await openApp(page, { seed });
    await openTab(page, 'Progress');
    await captureState(page, name, { isTall: true });
  });
}

test('progress-all-rounds', async ({ page }) => {
  await openApp(page, { seed: 'fiveThousandRounds', plan: 'lifetime' });
  await openTab(page, 'Progress');
  await page.getByRole('radio', { name: 'All' }).click();
  await captureState(page, 'progress-all-rounds', { isTall: true });

  await pressButton(page, /^Elbow drop/);
  await pressButton(page, /^Rhythm,/);
  await captureState(page, 'progress-metric-charts', { isTall: true });
});

test('progress-old-rounds', async ({ page }) => {
  await openApp(page, { seed: 'oneWeek' });
  await page.clock.setSystemTime(Date.now() + 40 * 86_400_000);
  await page.reload();
  await openTab(page, 'Progress');
  await page.getByText('No rounds in 30 days').waitFor();
  await captureState(page, 'progress-old-rounds');
});
