import type { Page } from '@playwright/test';
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  openScreen,
  pressButton,
  test,
} from './support/fixtures';

const TRIAL_BUTTON_LABEL = 'Start 14-day free trial';

function getRouteName(page: Page) {
  return page.evaluate(
    () => window.preview.navigationRef.getCurrentRoute()?.name,
  );
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { seed: 'twoRounds' });
  await openScreen(page, 'RoundDetail', { roundId: 'round-2' });
  await pressButton(page, /^Compare/);
});

test('acceptance 8: Compare shows a free player the paywall', async ({
  page,
}) => {
  await expect(getButton(page, TRIAL_BUTTON_LABEL)).toBeVisible();
  await expect(getVisibleText(page, 'Compare any two rounds')).toBeVisible();
});

test('a purchase continues to the feature that opened the paywall', async ({
  page,
}) => {
  await pressButton(page, TRIAL_BUTTON_LABEL);

  await expect.poll(() => getRouteName(page)).toBe('Compare');
});

test('closing the paywall returns to the round', async ({ page }) => {
  await pressButton(page, 'Close');

  await expect.poll(() => getRouteName(page)).toBe('RoundDetail');
});
