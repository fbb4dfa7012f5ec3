import { SAMPLE_SCENE } from '../../dev/synthetic/sampleScene';
import { renderVideo } from '../../dev/synthetic/renderVideo';
import { createScene } from '../../dev/synthetic/scene';
import { captureState } from '../support/captureState';
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  pressButton,
  test,
} from '../support/fixtures';
import {
  recordWholeVideo,
  RESULT_TIMEOUT_MS,
  selectCameraFile,
  startRecording,
  stopAtVideoEnd,
  waitForQuality,
} from '../support/recording';

test('onboarding', async ({ page }) => {
  await openApp(page, { seed: 'freshInstall', permission: 'notDetermined' });
  await captureState(page, 'onboarding-hand');
  await pressButton(page, 'Continue');
  await captureState(page, 'onboarding-focus');
  await pressButton(page, 'Continue');
  await captureState(page, 'onboarding-camera');
});

test('camera permission denied', async ({ page }) => {
  await openApp(page, { seed: 'freshInstall', permission: 'denied' });
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue');
  await captureState(page, 'onboarding-camera-denied');
  await pressButton(page, 'Continue without the camera');
  await pressButton(page, 'Record a round');
  await captureState(page, 'setup-permission-denied');
});

test('camera errors', async ({ page }) => {
  for (const camera of ['busy', 'missing'] as const) {
    await openApp(page, { seed: 'noRounds', camera });
    await pressButton(page, 'Record a round');
    await captureState(page, `setup-camera-${camera}`);
  }
});

test('a camera that is starting', async ({ page }) => {
  await openApp(page, { seed: 'noRounds' });
  await page.route('**/prepareCameraScene', () => {});
  await pressButton(page, 'Record a round');
  await getVisibleText(page, 'Starting the camera').waitFor();
  await captureState(page, 'setup-starting');
});

test('storage warnings', async ({ page }) => {
  for (const freeSpace of ['low', 'full'] as const) {
    await openApp(page, {
      seed: 'noRounds',
      camera: 'noLiveFrames',
      freeSpace,
    });
    await pressButton(page, 'Record a round');
    await pressButton(page, 'Start');
    await captureState(page, `setup-storage-${freeSpace}`);
  }
});

test('a good round', async ({ page }) => {
  await openApp(page, { seed: 'noRounds' });
  await pressButton(page, 'Record a round');
  await page.getByLabel('Wrist in frame').waitFor();
  await captureState(page, 'setup');
  await pressButton(page, 'Back');
  await recordWholeVideo(page);
  await page.getByRole('progressbar', { name: 'Analysis' }).waitFor();
  await captureState(page, 'processing');
  await waitForQuality(page);
  await captureState(page, 'quality-good');
  await pressButton(page, 'Back');
  await captureState(page, 'quality-discard');
  await page.reload();
  await getButton(page, 'Analyse it').waitFor();
  await captureState(page, 'recovered-recording');
});

test('the first badge', async ({ page }) => {
  await openApp(page, { seed: 'noRounds' });
  await recordWholeVideo(page);
  await waitForQuality(page);
  await pressButton(page, /^Save/);
  await getVisibleText(page, 'New badge').waitFor();
  await captureState(page, 'round-first-badge');
});

test('the dart counter', async ({ page }) => {
  await openApp(page, { seed: 'noRounds', cameraSpeed: 'half' });
  await startRecording(page);
  await page.getByLabel('1 of 3 darts').waitFor();
  await page.evaluate(() => document.querySelector('video')?.pause());
  await captureState(page, 'recording');
});

test('a dim room', async ({ page }) => {
  await openApp(page, { seed: 'noRounds', camera: 'dimRoom' });
  await pressButton(page, 'Record a round');
  await getVisibleText(page, 'It’s a bit dark').waitFor();
  await captureState(page, 'setup-low-light');
  await pressButton(page, 'Back');
  await recordWholeVideo(page);
  await waitForQuality(page);
  await captureState(page, 'quality-dim-room');
});

test('an empty room', async ({ page }) => {
  await openApp(page, { seed: 'noRounds', camera: 'emptyRoom' });
  await pressButton(page, 'Record a round');
  await expect(getButton(page, 'Start')).toBeEnabled({ timeout: 60_000 });
  await captureState(page, 'setup-no-player');
  await pressButton(page, 'Start');
  await page.getByRole('timer', { name: /0:0[2-9]/ }).waitFor();
  await pressButton(page, 'Stop');
  await waitForQuality(page);
  await captureState(page, 'quality-out-of-frame');
});

test('a hidden arm and a knocked phone', async ({ page }) => {
  const videoPath = await renderVideo(
    createScene(
      {
        occluder: { leftM: 0.2, rightM: 0.34 },
        camera: { shift: { startMs: 4000, xPx: 24, yPx: 10 } },
      },
      SAMPLE_SCENE,
    ),
  );
  await openApp(page, { seed: 'noRounds' });
  await selectCameraFile(page, videoPath);
  await recordWholeVideo(page);
  await waitForQuality(page);
  await captureState(page, 'quality-arm-and-camera');
});

test('manual trim', async ({ page }) => {
  await openApp(page, { seed: 'noRounds', autoTrimsUsed: 5 });
  await recordWholeVideo(page);
  const endHandle = page.getByRole('slider', { name: 'End' });
  await endHandle.hover();
  await page.mouse.down();
  await page.mouse.move(180, (await endHandle.boundingBox()).y + 20, {
    steps: 8,
  });
  await page.mouse.up();
  await page.getByLabel(/^The video at/).waitFor();
  await page.waitForFunction(() => document.images.length >= 9);
  await captureState(page, 'trim');
  await pressButton(page, 'Analyse');
  await waitForQuality(page);
  await captureState(page, 'quality-failed');
});

test('an unreadable video', async ({ page }) => {
  await openApp(page, { seed: 'noRounds', camera: 'noLiveFrames' });
  await startRecording(page);
  await page.route('**/recordCameraScene', route =>
    route.fulfill({ status: 500, json: { message: 'Camera failure' } }),
  );
  await pressButton(page, 'Stop');
  await getButton(page, 'Record again').waitFor();
  await captureState(page, 'processing-unreadable');
});

test('several rounds', async ({ page }) => {
  // It renders, records and analyses two visits.
  test.slow();
  const { actions } = SAMPLE_SCENE;
  const videoPath = await renderVideo(
    createScene({
      camera: { width: 720, height: 960 },
      actions: [...actions, { type: 'collectDarts' }, ...actions],
    }),
  );
  await openApp(page, { seed: 'noRounds', plan: 'yearly' });
  await selectCameraFile(page, videoPath);
  await pressButton(page, 'Record a round');
  await page.getByRole('radio', { name: 'Several rounds' }).click();
  await pressButton(page, 'Start');
  await stopAtVideoEnd(page);
  await getVisibleText(page, 'Round 1').waitFor({ timeout: RESULT_TIMEOUT_MS });
  await captureState(page, 'processing-several-rounds');
  await waitForQuality(page);
  await captureState(page, 'quality-several-rounds');
  await pressButton(page, 'Save 2 rounds');
  await getButton(page, /day, round 2/).waitFor();
});
