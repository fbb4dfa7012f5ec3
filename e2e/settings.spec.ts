import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  pressButton,
  test,
} from './support/fixtures';

test('settings survive a restart', async ({ page }) => {
  await openApp(page, { seed: 'noRounds' });
  await pressButton(page, 'Settings');
  await page.getByRole('radio', { name: 'inches' }).click();
  await pressButton(page, /^Height/);
  await page.getByRole('textbox', { name: 'Feet' }).fill('5');
  await page.getByRole('textbox', { name: 'Inches' }).fill('11');
  await pressButton(page, 'Save');
  await getButton(page, 'Height, 5 ft 11 in').waitFor();

  await page.reload();
  await pressButton(page, 'Settings');

  await expect(getButton(page, 'Height, 5 ft 11 in')).toBeVisible();
});

test('deleting all data returns to onboarding and keeps PRO', async ({
  page,
}) => {
  await openApp(page, { seed: 'oneWeek', plan: 'lifetime' });
  await pressButton(page, 'Settings');

  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');

  await page.waitForFunction(
    () => window.preview.navigationRef.getCurrentRoute()?.name === 'Onboarding',
  );
  await expect(getVisibleText(page, 'Delete all data?')).toBeHidden();
  expect(
    await page.evaluate(() => window.preview.services.storage.getAllKeys()),
  ).toEqual(['schemaVersion', 'subscription:current']);
});
