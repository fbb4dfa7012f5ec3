import { enlargeText } from './support/enlargeText';
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  openScreen,
  openTab,
  pressButton,
  test,
} from './support/fixtures';

test('a renamed round keeps its name after a restart', async ({ page }) => {
  await openApp(page, { seed: 'oneRound' });
  await openScreen(page, 'RoundDetail', { roundId: 'round-1' });

  await pressButton(page, 'More actions');
  await pressButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('New flights');
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('heading', { name: 'New flights' }),
  ).toBeVisible();
  await page.reload();
  await openTab(page, 'Rounds');

  await expect(getButton(page, /^New flights, consistency/)).toBeVisible();
});

test('a deleted round leaves the list and its day summary', async ({
  page,
}) => {
  await openApp(page, { seed: 'twoRounds' });
  await openTab(page, 'Rounds');
  await pressButton(page, /round 2, consistency/);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete round');
  await pressButton(page, 'Delete');

  await expect(getButton(page, /, consistency \d+/)).toHaveCount(1);
  await expect(getVisibleText(page, /^1 round$/)).toBeVisible();
});

test('every value of a dart stays on screen with 200% text', async ({
  page,
}) => {
  await openApp(page, { seed: 'oneRound' });
  await openScreen(page, 'RoundDetail', { roundId: 'round-1' });
  const lastDart = page.getByLabel(/^Dart 3, /);

  await enlargeText(page);

  await lastDart.scrollIntoViewIfNeeded();
  await expect(lastDart.getByText('Head')).toBeInViewport({ ratio: 1 });
});

test('a long list stays virtualised behind an open round', async ({ page }) => {
  await openApp(page, { seed: 'oneYear' });
  await openTab(page, 'Rounds');

  await getButton(page, /, consistency \d+/)
    .first()
    .click();
  await expect(getVisibleText(page, /^Your hand varied by/)).toBeVisible();

  const mountedRows = page.locator('[aria-label*=", consistency "]');
  expect(await mountedRows.count()).toBeLessThan(40);
});
