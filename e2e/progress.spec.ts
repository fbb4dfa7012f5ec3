import type { Page } from '@playwright/test';
import { expect, openApp, openTab, test } from './support/fixtures';

const SEEDED_ROUND_COUNT = 90;

function getIndexChart(page: Page) {
  return page.getByRole('img', { name: /^Consistency chart/ });
}

function getCurrentRoute(page: Page) {
  return page.evaluate(() => window.preview.navigationRef.getCurrentRoute());
}

/** Counts the stored rounds of today and the 29 days before. */
function countRecentRounds(page: Page) {
  return page.evaluate(async () => {
    const { storage } = window.preview.services;
    const keys = await storage.getAllKeys();
    const entries = await storage.getMany(
      keys.filter(key => key.startsWith('round:')),
    );
    const start = new Date();
    start.setHours(-29 * 24, 0, 0, 0);
    return Object.values(entries).filter(
      json => new Date(JSON.parse(String(json)).createdAt) >= start,
    ).length;
  });
}

test('acceptance 7: a free player sees 30 days and the longer ranges are locked', async ({
  page,
}) => {
  await openApp(page, { seed: 'fortyDays' });
  const recentRoundCount = await countRecentRounds(page);

  await openTab(page, 'Progress');

  expect(recentRoundCount).toBeLessThan(SEEDED_ROUND_COUNT);
  await expect(page.getByRole('radio', { name: '30 days' })).toBeChecked();
  await expect(getIndexChart(page).locator('circle')).toHaveCount(
    recentRoundCount,
  );
  for (const range of ['90 days', '1 year', 'All']) {
    await expect(
      page.getByRole('radio', { name: `${range}, locked` }),
    ).toBeVisible();
  }

  await page.getByRole('radio', { name: '90 days' }).click();

  await expect
    .poll(() => getCurrentRoute(page))
    .toMatchObject({ name: 'Paywall' });
});

test('a tap on a dot opens its round', async ({ page }) => {
  await openApp(page, { seed: 'twoRounds' });
  await openTab(page, 'Progress');

  // The chart handles the touch, not the dot.
  await getIndexChart(page).locator('circle').first().tap({ force: true });

  await expect
    .poll(() => getCurrentRoute(page))
    .toMatchObject({ name: 'RoundDetail', params: { roundId: 'round-1' } });
});
