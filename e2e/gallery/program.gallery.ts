import type { Page } from '@playwright/test';
import { captureState } from '../support/captureState';
import {
  expect,
  openApp,
  openTab,
  pressButton,
  test,
} from '../support/fixtures';

async function markSessionDone(page: Page, session: number) {
  const checkbox = page.getByRole('checkbox', { name: `Session ${session}` });
  await checkbox.click();
  await expect(checkbox).toBeChecked();
}

test('program-no-rounds', async ({ page }) => {
  await openApp(page, { seed: 'noRounds' });
  await openTab(page, 'Program');
  await captureState(page, 'program-no-rounds');
});

test('program-free', async ({ page }) => {
  await openApp(page, { seed: 'fortyDays' });
  await openTab(page, 'Program');
  await markSessionDone(page, 1);
  await captureState(page, 'program-week-1', { isTall: true });

  await pressButton(page, /^Session 1:/);
  await captureState(page, 'drill-session-done');
  await pressButton(page, 'Back');
  await pressButton(page, 'Start week 1, session 2');
  await captureState(page, 'drill-session', { isTall: true });
  await pressButton(page, 'Back');

  await page.getByRole('radio', { name: 'Week 2' }).click();
  await captureState(page, 'program-locked');

  await pressButton(page, 'Change goal');
  await captureState(page, 'program-choose-goal');

  await page.getByRole('radio', { name: 'A still head' }).click();
  await captureState(page, 'program-confirm-goal');
});

test('program-complete', async ({ page }) => {
  await openApp(page, { seed: 'fortyDays', plan: 'lifetime' });
  await openTab(page, 'Program');
  for (const week of [1, 2, 3, 4]) {
    await page.getByRole('radio', { name: `Week ${week}` }).click();
    for (const session of [1, 2, 3]) {
      await markSessionDone(page, session);
    }
  }
  await expect(page.getByText('New badge')).toBeVisible();
  await captureState(page, 'program-complete');
});
