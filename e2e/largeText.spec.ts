import { enlargeText } from './support/enlargeText';
import {
  expect,
  getButton,
  openApp,
  openScreen,
  test,
} from './support/fixtures';
import { createStoredGame, openAppWithGames } from './support/scorer';

test('the paywall shows every price without scrolling', async ({ page }) => {
  await openApp(page, { seed: 'noRounds' });
  await openScreen(page, 'Paywall', { feature: 'multipleRounds' });
  const lastPlan = page.getByRole('radio', { name: /^Lifetime/ });
  await lastPlan.waitFor();

  await enlargeText(page);

  await expect(lastPlan).toBeInViewport({ ratio: 1 });
});

for (const type of ['501', 'cricket', 'atc'] as const) {
  test(`a ${type} game of four shows its last key without scrolling`, async ({
    page,
  }) => {
    const players = ['Alex', 'Sam', 'Jo', 'Kim'];
    await openAppWithGames(page, [
      createStoredGame('game', { type, players, legCount: 3 }),
    ]);
    await openScreen(page, 'Game', { gameId: 'game' });

    await enlargeText(page);

    await expect(getButton(page, 'Miss')).toBeInViewport({ ratio: 1 });
  });
}
