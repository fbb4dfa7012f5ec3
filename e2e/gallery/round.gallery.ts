import type { Page } from '@playwright/test';
import type { Round } from '../../src/storage/schemas';
import { captureState } from '../support/captureState';
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  openScreen,
  openTab,
  pressButton,
  test,
} from '../support/fixtures';

/** Applies `edit` to the stored rounds `round-1` to `round-<roundCount>`, and restarts the app. */
async function editRounds(
  page: Page,
  roundCount: number,
  edit: (round: Round) => Round,
) {
  const keys = Array.from(
    { length: roundCount },
    (_, index) => `round:round-${index + 1}`,
  );
  const stored = await page.evaluate(
    roundKeys => window.preview.services.storage.getMany(roundKeys),
    keys,
  );
  const entries = keys.map(key => [
    key,
    JSON.stringify(edit(JSON.parse(String(stored[key])))),
  ]);
  await page.evaluate(
    edited => window.preview.services.storage.setMany(edited),
    Object.fromEntries(entries),
  );
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Rounds' })).toBeVisible();
}

async function captureRound(page: Page, roundId: string, name: string) {
  await openScreen(page, 'RoundDetail', { roundId });
  await expect(getVisibleText(page, 'Dart by dart')).toBeVisible();
  await captureState(page, name, { isTall: true });
}

test('Round detail for a free player', async ({ page }) => {
  await openApp(page, { seed: 'twoRounds' });
  await captureRound(page, 'sample', 'round-sample');
  await captureRound(page, 'round-2', 'round-free');

  await pressButton(page, /^Elbow movement/);
  await captureState(page, 'round-metric-explained', { isTall: true });

  await openScreen(page, 'RoundDetail', { roundId: 'deleted' });
  await captureState(page, 'round-missing');
});

test('Round detail for a PRO player', async ({ page }) => {
  await openApp(page, { seed: 'fortyDays', plan: 'yearly' });
  await captureRound(page, 'round-74', 'round-pro');
  await captureRound(page, 'round-64', 'round-no-weak-point');
  await captureRound(page, 'round-3', 'round-before-baseline-no-paths');
});

test('Round detail with an unmeasured metric', async ({ page }) => {
  await openApp(page, { seed: 'oneWeek' });
  await editRounds(page, 8, round => ({
    ...round,
    name: 'Tuesday league warm-up with the new 23 g tungsten set',
    metrics: { ...round.metrics, headDrift: null },
    darts: round.darts.map(dart => ({ ...dart, headDriftPx: null })),
  }));
  await captureRound(page, 'round-8', 'round-usable-unmeasured');
});

test('Round detail in inches', async ({ page }) => {
  await openApp(page, { seed: 'twoRounds' });
  await pressButton(page, 'Settings');
  await page.getByRole('radio', { name: 'inches' }).click();
  await openScreen(page, 'RoundDetail', { roundId: 'round-2' });
  // The table restacks on the narrowest phone.
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByLabel(/^Dart 3, /).scrollIntoViewIfNeeded();
  await captureState(page, 'round-inches');
});

test('Round detail while the hand paths load', async ({ page }) => {
  await openApp(page, { seed: 'oneRound' });
  await page.evaluate(() => {
    window.preview.services.storage.getMany = () => new Promise(() => {});
  });
  await openScreen(page, 'RoundDetail', { roundId: 'round-1' });
  await captureState(page, 'round-loading');
});

test('Rename and Delete', async ({ page }) => {
  await openApp(page, { seed: 'twoRounds' });
  await editRounds(page, 2, round => ({
    ...round,
    recordingId: 'recording-1',
  }));
  await openScreen(page, 'RoundDetail', { roundId: 'round-2' });
  await pressButton(page, 'More actions');
  await captureState(page, 'round-menu');

  await pressButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await pressButton(page, 'Save');
  await captureState(page, 'round-rename');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'More actions');
  await pressButton(page, /^Delete whole recording/);
  await expect(getButton(page, 'Delete 2 rounds')).toBeVisible();
  await captureState(page, 'round-delete');
});

test('Rounds, empty', async ({ page }) => {
  await openApp(page, { seed: 'noRounds' });
  await openTab(page, 'Rounds');
  await captureState(page, 'rounds-empty');
});

test('Rounds, with a week of practice', async ({ page }) => {
  await openApp(page, { seed: 'oneWeek' });
  await openTab(page, 'Rounds');
  await captureState(page, 'rounds-week');

  await editRounds(page, 21, round => ({
    ...round,
    localDay: '2026-03-14',
    darts: round.darts.map(dart => ({
      ...dart,
      releaseY: dart.releaseY + (dart.index === 3 ? 10 : 0),
    })),
  }));
  await openTab(page, 'Rounds');
  await captureState(page, 'rounds-recurring-fault');
});
