import type { Page } from '@playwright/test';
import { expect, getButton, pressButton } from './fixtures';

export const RESULT_TIMEOUT_MS = 150_000;

function getQualityHeading(page: Page) {
  return page.getByRole('heading', { name: /^(Good|Usable|Failed)$/ });
}

export async function startRecording(page: Page) {
  await pressButton(page, 'Record a round');
  await pressButton(page, 'Start');
  await expect(getButton(page, 'Stop')).toBeVisible();
}

/** Waits for the stand-in camera's video to end, and taps Stop unless the live counter has stopped it. */
export async function stopAtVideoEnd(page: Page) {
  await page.waitForFunction(
    () => document.querySelector('video')?.ended ?? true,
    null,
    { timeout: 60_000 },
  );
  await page.evaluate(() =>
    document.querySelector<HTMLElement>('[aria-label="Stop"]')?.click(),
  );
}

export async function waitForQuality(page: Page) {
  await getQualityHeading(page).waitFor({ timeout: RESULT_TIMEOUT_MS });
  return getQualityHeading(page).innerText();
}

export async function recordWholeVideo(page: Page) {
  await startRecording(page);
  await stopAtVideoEnd(page);
}

/** Makes a video file the camera, through the dev panel. */
export async function selectCameraFile(page: Page, videoPath: string) {
  await page.locator('#panel input[type=file]').setInputFiles(videoPath);
  await page.waitForURL(/camera=file/, { timeout: 90_000 });
}

/** Polls on every frame, because the full counter shows only briefly. */
export async function waitForDartCount(page: Page, dartCount: number) {
  await page.waitForFunction(
    label => document.querySelector(`[aria-label="${label}"]`),
    `${dartCount} of 3 darts`,
    { timeout: 60_000 },
  );
}
