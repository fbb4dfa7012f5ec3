import { expect, openApp, openScreen, test } from './support/fixtures';

test.use({ viewport: { width: 844, height: 390 } });

test('onboarding shows the choice of hand without scrolling', async ({
  page,
}) => {
  await openApp(page, { seed: 'freshInstall' });

  await expect(page.getByRole('radio', { name: 'Left' })).toBeInViewport({
    ratio: 1,
  });
});

test('Home shows the drill beside the latest round', async ({ page }) => {
  await openApp(page, { seed: 'oneWeek' });

  await expect(
    page.getByRole('button', { name: /^Today’s drill/ }),
  ).toBeInViewport({ ratio: 1 });
});

test('the paywall shows its last plan without scrolling', async ({ page }) => {
  await openApp(page, { seed: 'noRounds' });

  await openScreen(page, 'Paywall');

  await expect(page.getByRole('radio', { name: /^Lifetime/ })).toBeInViewport({
    ratio: 1,
  });
});
