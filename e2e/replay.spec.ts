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

const SAMPLE = { roundId: 'sample' };

function getPicture(page: Page) {
  return page.getByRole('img', { name: /^Replay of/ });
}

/** Opens the sample paused at the release, and waits for its frames. */
async function openPausedReplay(page: Page) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { seed: 'noRounds' });
  await openScreen(page, 'Replay', SAMPLE);
  await expect(getVisibleText(page, /^Release · /)).toBeVisible();
}

/** Moves two fingers apart, from 60 to 180 pixels. */
async function pinchOpen(page: Page) {
  const box = (await getPicture(page).boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type: 'touchStart' | 'touchMove', radius: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((sign, id) => ({
        id,
        x: box.x + box.width / 2 + sign * radius,
        y: box.y + box.height / 2,
      })),
    });
  await sendTouches('touchStart', 30);
  for (let radius = 40; radius <= 90; radius += 10) {
    await sendTouches('touchMove', radius);
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('Replay runs through the darts by itself', async ({ page }) => {
  await openApp(page, { seed: 'noRounds' });

  await openScreen(page, 'Replay', SAMPLE);

  await expect(page.getByRole('radio', { name: 'Dart 2' })).toBeChecked({
    timeout: 90_000,
  });
});

test('a pinch zooms', async ({ page }) => {
  await openPausedReplay(page);

  await pinchOpen(page);

  await expect(getButton(page, 'Reset zoom')).toBeVisible();
});

test('a drag pans the zoomed picture', async ({ page }) => {
  await openPausedReplay(page);
  await pressButton(page, 'Zoom in');
  await getButton(page, 'Reset zoom').waitFor();
  await getPicture(page).hover();
  const zoomedPicture = await getPicture(page).screenshot();

  await page.mouse.down();
  await page.mouse.move(120, 250, { steps: 5 });
  await page.mouse.up();

  const pannedPicture = await getPicture(page).screenshot();
  expect(pannedPicture.equals(zoomedPicture)).toBe(false);
});

test('a double tap resets the zoom', async ({ page }) => {
  await openPausedReplay(page);
  await pressButton(page, 'Zoom in');
  await getButton(page, 'Reset zoom').waitFor();

  await getPicture(page).dblclick();

  await expect(getButton(page, 'Zoom in')).toBeVisible();
});

test('a tap on the scrubber moves to that part of the throw', async ({
  page,
}) => {
  await openPausedReplay(page);

  await page.getByRole('slider').click({ position: { x: 8, y: 20 } });

  await expect(getVisibleText(page, /^Aim · −/)).toBeVisible();
});

test('a drag on the scrubber follows the finger', async ({ page }) => {
  await openPausedReplay(page);

  await page.getByRole('slider').hover();
  await page.mouse.down();
  await page.mouse.move(380, 740, { steps: 5 });

  await expect(page.getByRole('slider')).toHaveAttribute(
    'aria-valuenow',
    '100',
  );
});
