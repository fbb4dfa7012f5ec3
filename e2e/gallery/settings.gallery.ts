import { captureState } from '../support/captureState';
import {
  getButton,
  getVisibleText,
  openApp,
  openScreen,
  pressButton,
  test,
} from '../support/fixtures';

test('settings of a free player', async ({ page }) => {
  await openApp(page, { seed: 'oneWeek', autoTrimsUsed: 2 });
  await openScreen(page, 'Settings');
  await getVisibleText(page, /^3 videos/).waitFor();
  await page.getByRole('switch', { name: 'Weekly goal' }).click();
  await captureState(page, 'settings-free', { isTall: true });

  await pressButton(page, /^Focus/);
  await captureState(page, 'settings-focus');
  await page.getByRole('radio', { name: 'Rushing' }).click();

  await page.getByRole('radio', { name: 'inches' }).click();
  await pressButton(page, /^Height/);
  await page.getByRole('textbox', { name: 'Feet' }).fill('9');
  await pressButton(page, 'Save');
  await captureState(page, 'settings-height-error');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Remove old videos/);
  await page.getByRole('radio', { name: 'All videos' }).click();
  await captureState(page, 'settings-remove-videos');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Delete all data');
  await captureState(page, 'settings-delete-all');
});

test('settings with PRO and failures', async ({ page }) => {
  await openApp(page, {
    seed: 'noRounds',
    plan: 'yearly',
    notifications: 'denied',
  });
  await page.evaluate(() => {
    window.preview.services.files.getFreeBytes = () =>
      Promise.reject(new Error('I/O error'));
  });
  await openScreen(page, 'Settings');
  await captureState(page, 'settings-pro');

  await page.getByRole('switch', { name: 'Weekly goal' }).click();
  await getButton(page, 'Delete all data').scrollIntoViewIfNeeded();
  await captureState(page, 'settings-errors');

  await pressButton(page, 'Licences');
  await captureState(page, 'licenses');

  await pressButton(page, /^MoveNet/);
  await captureState(page, 'licenses-notice');
});
