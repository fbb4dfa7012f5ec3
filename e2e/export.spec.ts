import type { Page } from '@playwright/test';
import {
  detectWatermarks,
  probeStream,
  readJsonArchive,
} from '../dev/node/inspectExport';
import {
  expect,
  openApp,
  openScreen,
  pressButton,
  test,
} from './support/fixtures';

async function openExport(page: Page, plan?: 'yearly') {
  await openApp(page, { seed: 'oneRound', ...(plan && { plan }) });
  await openScreen(page, 'RoundDetail', { roundId: 'round-1' });
  await pressButton(page, /^Export/);
  // Full speed has the fewest frames to draw.
  await page.getByRole('radio', { name: '1×' }).click();
}

/** The preview downloads a file instead of opening a share sheet. */
async function downloadExport(page: Page, buttonName: string) {
  const download = page.waitForEvent('download', { timeout: 180_000 });
  await pressButton(page, buttonName);
  return (await download).path();
}

async function readStoredRound(page: Page) {
  const records = await page.evaluate(async () => {
    const { storage } = window.preview.services;
    return storage.getMany(await storage.getAllKeys());
  });
  return JSON.parse(records['round:round-1']!);
}

test('a free player’s video has the watermark', async ({ page }) => {
  await openExport(page);

  const videoPath = await downloadExport(page, 'Share video');

  expect(new Set(detectWatermarks(videoPath))).toEqual(new Set([true]));
});

test('acceptance 12: a PRO export has no watermark, and its ZIP holds the round, darts and pose frames', async ({
  page,
}) => {
  await openExport(page, 'yearly');

  const videoPath = await downloadExport(page, 'Share video');
  await page.getByRole('radio', { name: 'Data package' }).click();
  const zipPath = await downloadExport(page, 'Share data package');

  const { darts, ...round } = await readStoredRound(page);
  expect(probeStream(videoPath).codec_name).toBe('h264');
  expect(new Set(detectWatermarks(videoPath))).toEqual(new Set([false]));
  expect(readJsonArchive(zipPath)).toMatchObject({
    'round.json': round,
    'darts.json': darts,
    'pose-frames.json': expect.arrayContaining([
      {
        recordingId: round.recordingId,
        t: expect.any(Number),
        keypoints: expect.any(Array),
      },
    ]),
  });
});
