import fs from 'node:fs';
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  test,
} from './support/fixtures';
import {
  recordWholeVideo,
  selectCameraFile,
  startRecording,
  waitForDartCount,
  waitForQuality,
} from './support/recording';

/** A directory with a manifest.json, as `npm run evaluate` takes. */
const footageDirectory = process.env.FOOTAGE_DIRECTORY;

test('acceptance 1: onboarding leads to the empty Home with the sample link', async ({
  page,
}) => {
  await page.goto('/');

  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: /^Rushing/ }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue');

  await expect(getVisibleText(page, 'No rounds yet')).toBeVisible();
  await expect(getButton(page, 'Open the sample round')).toBeVisible();
});

test('acceptance 2: Record explains a denied camera permission', async ({
  page,
}) => {
  await openApp(page, { seed: 'noRounds', permission: 'denied' });

  await pressButton(page, 'Record a round');

  await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('acceptance 3: a dim room shows the low-light banner', async ({
  page,
}) => {
  await openApp(page, { seed: 'noRounds', camera: 'dimRoom' });

  await pressButton(page, 'Record a round');

  await expect(getVisibleText(page, 'It’s a bit dark')).toBeVisible();
});

test('acceptance 4: three throws become a Good round with three dart rows', async ({
  page,
}) => {
  await openApp(page, { seed: 'noRounds', cameraSpeed: 'half' });

  await startRecording(page);
  await waitForDartCount(page, 3);
  expect(await waitForQuality(page)).toBe('Good');
  await pressButton(page, 'Save');

  await expect(page.getByLabel(/^Dart [123], /)).toHaveCount(3);
  await expect(
    page.getByRole('img', { name: /^Consistency (100|\d\d?) out of 100/ }),
  ).toBeVisible();
});

test('acceptance 5: an empty room fails as person out of frame', async ({
  page,
}) => {
  await openApp(page, { seed: 'noRounds', camera: 'emptyRoom' });

  await startRecording(page);
  await expect(page.getByRole('timer')).toHaveText('0:04');
  await pressButton(page, 'Stop');

  expect(await waitForQuality(page)).toBe('Failed');
  await expect(getVisibleText(page, 'Person out of frame')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('acceptance 6: a free player with no auto-trims left marks the darts by hand', async ({
  page,
}) => {
  await openApp(page, { seed: 'noRounds', autoTrimsUsed: 5 });

  await recordWholeVideo(page);

  await expect(getVisibleText(page, 'Mark your three darts')).toBeVisible();
  await expect(page.getByRole('slider')).toHaveCount(2);
  await pressButton(page, 'Analyse');
  expect(await waitForQuality(page)).toBe('Good');
});

// The fixture blocks every request outside the preview, and the store is unreachable.
test('acceptance 11: a round is recorded and analysed in airplane mode', async ({
  page,
}) => {
  await openApp(page, { seed: 'noRounds', store: 'unreachable' });

  await recordWholeVideo(page);
  expect(await waitForQuality(page)).toBe('Good');
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Replay')).toBeVisible();
});

test('a round recorded without live frames survives a reload', async ({
  page,
}) => {
  await openApp(page, { seed: 'noRounds', camera: 'noLiveFrames' });
  await recordWholeVideo(page);
  await waitForQuality(page);
  await pressButton(page, 'Save');
  await getButton(page, 'Replay').waitFor();

  await page.reload();
  await openTab(page, 'Rounds');

  await expect(getButton(page, /day, round 1/)).toBeVisible();
});

if (footageDirectory) {
  test('a real clip, chosen in the dev panel, fills the counter and is saved', async ({
    page,
  }) => {
    const manifest = JSON.parse(
      fs.readFileSync(`${footageDirectory}/manifest.json`, 'utf8'),
    );
    const clip = manifest.find(
      entry => entry.hand === 'R' && entry.expectedQualities.join() === 'good',
    );
    await openApp(page, { seed: 'noRounds', cameraSpeed: 'half' });
    await selectCameraFile(page, `${footageDirectory}/${clip.file}`);

    await startRecording(page);
    await waitForDartCount(page, 3);
    expect(await waitForQuality(page)).toBe('Good');
    await pressButton(page, 'Save');

    await expect(page.getByLabel(/^Dart [123], /)).toHaveCount(3);
  });
}
