import type { Page } from '@playwright/test';
import { captureState } from '../support/captureState';
import {
  expect,
  getVisibleText,
  openApp,
  openScreen,
  pressButton,
  test,
} from '../support/fixtures';

/** In the `oneWeek` seed the last three rounds have a video. */
const ROUND = { roundId: 'round-21' };
const ROUND_WITHOUT_VIDEO = { roundId: 'round-18' };

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function waitForFrames(page: Page) {
  await expect(getVisibleText(page, /Release · /)).toBeVisible();
}

function selectOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name }).click();
}

test('replay', async ({ page }) => {
  await openApp(page, { seed: 'oneWeek' });
  await openScreen(page, 'Replay', ROUND);
  await waitForFrames(page);
  await captureState(page, 'replay-free');

  await pressButton(page, 'Try frame-by-frame on the sample');
  await page
    .getByRole('switch', { name: 'Release marker', exact: true })
    .click();
  await page.getByRole('switch', { name: 'Head drift', exact: true }).click();
  await waitForFrames(page);
  await captureState(page, 'replay-frame-by-frame');

  await page.getByRole('switch', { name: 'Release marker' }).click();
  await page.getByRole('switch', { name: 'Head drift' }).click();
  await selectOption(page, 'All three');
  await captureState(page, 'replay-all-three');

  await pressButton(page, 'Zoom in');
  await captureState(page, 'replay-zoomed');
});

test('replay without its video', async ({ page }) => {
  await openApp(page, { seed: 'fortyDays', plan: 'yearly' });
  await openScreen(page, 'Replay', { roundId: 'round-80' });
  await expect(getVisibleText(page, 'The video was removed')).toBeVisible();
  await captureState(page, 'replay-video-removed');

  await openScreen(page, 'Replay', { roundId: 'round-1' });
  await expect(getVisibleText(page, /can’t be replayed/)).toBeVisible();
  await captureState(page, 'replay-unavailable');

  await page.evaluate(() => {
    window.preview.services.video.extractFrames = () => new Promise(() => {});
  });
  await openScreen(page, 'Replay', { roundId: 'round-90' });
  await expect(getVisibleText(page, 'Loading frames')).toBeVisible();
  await captureState(page, 'replay-loading');

  await page.evaluate(() => {
    window.preview.services.video.extractFrames = () =>
      Promise.reject(new Error('The decoder failed.'));
  });
  await openScreen(page, 'Replay', { roundId: 'round-89' });
  await expect(getVisibleText(page, 'The video can’t be read')).toBeVisible();
  await captureState(page, 'replay-video-unreadable');

  await openScreen(page, 'Replay', { roundId: 'deleted' });
  await captureState(page, 'replay-round-deleted');
});

test('compare', async ({ page }) => {
  await openApp(page, { seed: 'oneWeek', plan: 'yearly' });
  await openScreen(page, 'Compare', ROUND);
  await waitForFrames(page);
  await captureState(page, 'compare', { isTall: true });

  await pressButton(page, /^Change round B/);
  await captureState(page, 'compare-picker');

  await page
    .getByRole('button', { name: /consistency/ })
    .filter({ visible: true })
    .nth(4)
    .click();
  await expect(getVisibleText(page, /The video was removed/)).toBeVisible();
  await captureState(page, 'compare-video-removed');

  await page.evaluate(() => window.preview.services.purchases.expirePlan());
  await expect(getVisibleText(page, 'Compare any two rounds')).toBeVisible();
  await captureState(page, 'compare-locked');
});

test('compare with one round', async ({ page }) => {
  await openApp(page, { seed: 'oneRound', plan: 'yearly' });
  await openScreen(page, 'Compare', { roundId: 'round-1' });
  await captureState(page, 'compare-one-round');
});

test('a round whose motions are lost', async ({ page }) => {
  await openApp(page, { seed: 'fortyDays', plan: 'yearly' });
  await openScreen(page, 'Compare', { roundId: 'round-2' });
  await expect(getVisibleText(page, /can’t be replayed/)).toBeVisible();
  await captureState(page, 'compare-unavailable');

  await openScreen(page, 'Export', { roundId: 'round-2' });
  await expect(getVisibleText(page, /can’t be exported/)).toBeVisible();
  await captureState(page, 'export-unavailable');
});

test('export for a free player', async ({ page }) => {
  await openApp(page, { seed: 'oneWeek', freeSpace: 'full' });
  await openScreen(page, 'Export', ROUND);
  await page.waitForResponse(/readBase64/);
  await captureState(page, 'export-free');

  await pressButton(page, 'Share video');
  await expect(getVisibleText(page, 'Not enough space')).toBeVisible();
  await captureState(page, 'export-disk-full');

  await selectOption(page, /Data package/);
  await captureState(page, 'export-data-locked');
});

test('export for a PRO player', async ({ page }) => {
  await openApp(page, { seed: 'oneWeek', plan: 'yearly' });
  await page.evaluate(() => {
    const { video, share } = window.preview.services;
    video.encodeVideo = () => new Promise(() => {});
    share.shareFile = async () => 'dismissed';
  });
  await openScreen(page, 'Export', ROUND);
  await selectOption(page, '1×');
  await pressButton(page, 'Share video');
  await expect(getVisibleText(page, '90%')).toBeVisible({ timeout: 90_000 });
  await captureState(page, 'export-progress');

  await selectOption(page, 'Data package');
  await pressButton(page, 'Share data package');
  await expect(getVisibleText(page, 'Not shared')).toBeVisible();
  await captureState(page, 'export-dismissed');

  await page.evaluate(() => {
    window.preview.services.share.shareFile = async () => 'shared';
  });
  await pressButton(page, 'Share data package');
  await expect(getVisibleText(page, 'Export shared')).toBeVisible();
  await captureState(page, 'export-shared');

  await openScreen(page, 'Export', ROUND_WITHOUT_VIDEO);
  await expect(getVisibleText(page, 'The video was removed')).toBeVisible();
  await captureState(page, 'export-video-removed');
});
